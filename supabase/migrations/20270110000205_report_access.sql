-- The API nests rows along every foreign key that a caller can read, to any depth. Without these columns there is no such path.
revoke select on public.reports, public.report_updates from authenticated;
grant select (id, number, category, description, lat, lng, address, photo_keys, status, created_at, updated_at) on public.reports to authenticated;
grant select (id, status, reply, at, signature, new_category, handed_to) on public.report_updates to authenticated;

-- Each of these checks the owner or the department itself.
alter function public.my_reports security definer;
alter function public.my_report security definer;
alter function public.inbox_report security definer;
alter function private.refuse_if_locked security definer;

-- A deleted account's token works until it expires.
create function private.require_account() returns void
language plpgsql stable set search_path = '' as $$
begin
  if not exists (select from public.users where id = auth.uid()) then
    raise insufficient_privilege using message = 'This account has been deleted.';
  end if;
end $$;

-- The id is the caller's, so a repeated call files nothing and answers with the same report.
create or replace function public.file_report(item_id uuid, fields jsonb) returns jsonb
language plpgsql set search_path = '' as $$
declare
  filed jsonb;
begin
  perform private.require_account();
  insert into public.reports (id, category, description, lat, lng, address, photo_keys)
  select item_id, category, description, lat, lng, address, coalesce(photo_keys, '{}')
  from jsonb_populate_record(null::public.reports, fields)
  on conflict (id) do nothing;
  filed := public.my_report(item_id);
  if filed -> 'rows' = '[]' then
    raise insufficient_privilege using message = 'That id is taken.';
  end if;
  return filed;
end $$;

drop function public.edit_report;

-- With seen_version, an edit made elsewhere meanwhile is a conflict, unless it is this same edit.
create function public.edit_report(item_id uuid, fields jsonb, seen_version timestamptz default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  report public.reports;
  edited public.reports;
begin
  select * into report from public.reports where id = item_id and user_id = auth.uid() for update;
  if not found then
    raise exception 'You have no such report.' using hint = 'gone';
  end if;
  perform private.refuse_if_locked(item_id);
  edited := jsonb_populate_record(report, fields);
  if edited is distinct from report then
    perform private.require_version(report.updated_at, coalesce(seen_version, report.updated_at));
    update public.reports set (category, description, lat, lng, address, photo_keys) =
      (edited.category, edited.description, edited.lat, edited.lng, edited.address, edited.photo_keys)
    where id = item_id;
  end if;
  return public.my_report(item_id);
end $$;

revoke all on function public.edit_report from public;
grant execute on function public.edit_report to authenticated;

-- Asked before an upload, so a photo whose reply was lost is not sent again.
create function public.my_stored_photos(item_id uuid) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
begin
  perform private.require_account();
  return (select coalesce(jsonb_agg(key), '[]') from private.photos_of(auth.uid()) key where split_part(key, '/', 2) = item_id::text);
end $$;

revoke all on function public.my_stored_photos from public;
grant execute on function public.my_stored_photos to authenticated;
