create table private.push_feed (
  position bigint primary key generated always as identity,
  record_id uuid not null unique,
  topic text,
  user_id uuid references public.users on delete cascade,
  payload jsonb not null,
  created_at timestamptz not null default now()
);
create index push_feed_public on private.push_feed (position) where topic is not null;
create index push_feed_personal on private.push_feed (user_id, position);
create index push_feed_age on private.push_feed (created_at);

create function private.feed_end() returns bigint
language sql stable security definer set search_path = '' as $$
  select coalesce(max(position), 0) from private.push_feed
$$;

create table public.devices (
  id text primary key check (char_length(id) between 1 and 200),
  user_id uuid references public.users on delete set null,
  topics text[] not null default '{}' check (topics <@ '{alerts,events,news,surveys}'),
  -- Where the feed ended when the device subscribed, and when its user was linked.
  topics_from bigint not null default 0,
  personal_from bigint not null default 0
);
create index devices_by_user on public.devices (user_id);

create function private.start_at_feed_end() returns trigger
language plpgsql set search_path = '' as $$
begin
  if tg_op = 'INSERT' or old.topics = '{}' then
    new.topics_from := private.feed_end();
  end if;
  if new.user_id is distinct from old.user_id then
    new.personal_from := private.feed_end();
  end if;
  return new;
end $$;

create trigger start_at_feed_end before insert or update on public.devices for each row execute function private.start_at_feed_end();

alter table public.devices enable row level security;
grant all on public.devices to service_role;

create function public.append_to_push_feed(message jsonb, to_topic text default null, to_user uuid default null) returns void
language plpgsql security definer set search_path = '' as $$
begin
  -- Entries must commit in the order of their positions, or a reader's cursor could pass one by.
  perform pg_advisory_xact_lock(hashtext('push_feed'));
  insert into private.push_feed (record_id, topic, user_id, payload)
  select (message ->> 'id')::uuid, to_topic, to_user, message
  where to_user is null or exists (select from public.users where id = to_user)
  on conflict do nothing;
  delete from private.push_feed where created_at < now() - interval '7 days';
end $$;

-- The personal cursor is null, and so stays where it was, unless the caller has the linked user's session.
create function public.read_push_feed(device_id text, after_topics bigint default null, after_personal bigint default null) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  page_size constant int := 100;
  device public.devices;
  topics_from bigint;
  personal_from bigint;
  entries jsonb;
  read_to bigint;
begin
  select * into device from public.devices where id = device_id;
  topics_from := greatest(after_topics, device.topics_from);
  personal_from := case when device.user_id = auth.uid() then coalesce(after_personal, device.personal_from) end;

  select coalesce(jsonb_agg(payload order by position) filter (where created_at >= now() - interval '7 days'), '[]'),
    case when count(*) = page_size then max(position) else private.feed_end() end
  into entries, read_to
  from (
    (select * from private.push_feed where topic = any (device.topics) and topic is not null and position > topics_from order by position limit page_size)
    union all
    (select * from private.push_feed where user_id = device.user_id and position > personal_from order by position limit page_size)
    order by position limit page_size
  ) picked;

  return jsonb_build_object(
    'server_time', now()::timestamptz(3),
    'is_registered', device.id is not null,
    'entries', entries,
    'more', read_to < private.feed_end(),
    'topics_cursor', greatest(topics_from, read_to),
    'personal_cursor', case when personal_from is not null then greatest(personal_from, read_to) end,
    -- Any device that sees this calls notify, so no scheduler is needed.
    'is_overdue', exists (select from private.push_records where due_at < now() - interval '3 seconds'));
end $$;

revoke all on function public.append_to_push_feed, public.read_push_feed from public;
grant execute on function public.append_to_push_feed to service_role;
grant execute on function public.read_push_feed to anon, authenticated;
