-- An item is announced once, when residents can first see it. An imported archive is not.
create or replace function private.announce_content() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  title constant jsonb := jsonb_build_object('title', new.title);
  is_published constant boolean := tg_op <> 'DELETE' and new.status::text in ('published', 'open');
begin
  -- What has not gone out is taken back, so a survey that is withdrawn or moved is announced when it really opens.
  if tg_op <> 'INSERT' then
    delete from private.push_records
    where payload ->> 'item_id' = old.id::text and (not is_published or (payload ->> 'at')::timestamptz > clock_timestamp());
    if found then
      delete from private.announced_items where id = old.id;
    elsif new.status = old.status then
      return null;
    end if;
  end if;
  if not is_published then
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
    when 'surveys' then
      perform private.record_push('surveys', null, new.id, title, greatest(new.opens_at, now())) where new.closes_at > now();
    else
      raise exception 'The table % has no notification topic.', tg_table_name;
  end case;
  return null;
end $$;

create or replace trigger announce after insert or update of status, opens_at, title or delete on public.surveys
for each row execute function private.announce_content();
