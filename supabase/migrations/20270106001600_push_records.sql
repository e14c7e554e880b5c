-- Written in the same transaction as the change, so no notification is lost and none is false.
create table private.push_records (
  id uuid primary key default gen_random_uuid(),
  topic text,
  user_id uuid references public.users on delete cascade,
  payload jsonb not null,
  due_at timestamptz not null default clock_timestamp(),
  check (num_nonnulls(topic, user_id) = 1)
);
create index push_records_due on private.push_records (due_at);

create table private.announced_items (id uuid primary key);

create function private.record_push(topic text, owner uuid, item uuid, details jsonb, due_at timestamptz default clock_timestamp())
returns void language sql set search_path = '' as $$
  insert into private.push_records (topic, user_id, payload, due_at)
  values (case when owner is null then topic end, owner,
    details || jsonb_build_object('topic', topic, 'item_id', item, 'at', due_at::timestamptz(3)), due_at)
$$;

create function private.announce_alert() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  -- An alert imported as resolved is history, not news.
  if new.status <> old.status or (tg_op = 'INSERT' and new.status in ('active', 'in_progress')) then
    perform private.record_push('alerts', null, new.id, jsonb_build_object(
      'title', new.title, 'detail', new.area, 'status', new.status, 'is_critical', new.severity = 'critical'));
  end if;
  return null;
end $$;

create function private.announce_report() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if new.status <> old.status or private.pending_reply() is not null then
    perform private.record_push('reports', new.user_id, new.id, jsonb_build_object(
      'title', new.number, 'detail', private.pending_reply(), 'status', new.status));
  end if;
  return null;
end $$;

-- Only first publishing notifies, and an imported archive does not.
create function private.announce_content() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  title constant jsonb := jsonb_build_object('title', new.title);
begin
  if new.status::text not in ('published', 'open') then
    delete from private.push_records where tg_op = 'UPDATE' and payload ->> 'item_id' = new.id::text;
    return null;
  end if;
  insert into private.announced_items values (new.id) on conflict do nothing;
  if not found then
    return null;
  end if;
  case tg_table_name
    when 'events' then
      perform private.record_push('events', null, new.id, title || jsonb_build_object('detail', new.venue)) where new.ends_at >= now();
    when 'news_items' then
      perform private.record_push('news', null, new.id, title) where tg_op = 'UPDATE' or new.published_at > now() - interval '1 day';
    else
      perform private.record_push('surveys', null, new.id, title, greatest(new.opens_at, now())) where new.closes_at > now();
  end case;
  return null;
end $$;

create trigger announce after insert or update of status on public.alerts for each row execute function private.announce_alert();
create trigger announce after update of status on public.reports for each row execute function private.announce_report();
create trigger announce after insert or update of status on public.events for each row execute function private.announce_content();
create trigger announce after insert or update of status on public.news_items for each row execute function private.announce_content();
create trigger announce after insert or update of status on public.surveys for each row execute function private.announce_content();

-- A claim is a lease: if the sender dies, the record falls due again.
create function public.claim_push_records() returns jsonb
language sql security definer set search_path = '' as $$
  with claimed as (
    update private.push_records set due_at = now() + interval '20 seconds'
    where id = any (array(select id from private.push_records where due_at <= now() order by due_at limit 25 for update skip locked))
    returning id, topic, user_id, payload || jsonb_build_object('id', id) payload
  )
  select coalesce(jsonb_agg(claimed order by (payload ->> 'at')::timestamptz), '[]') from claimed
$$;

create function public.finish_push_record(record_id uuid) returns void
language sql security definer set search_path = '' as $$
  delete from private.push_records where id = record_id
$$;

revoke all on function private.record_push, public.claim_push_records, public.finish_push_record from public;
grant execute on function public.claim_push_records, public.finish_push_record to service_role;
