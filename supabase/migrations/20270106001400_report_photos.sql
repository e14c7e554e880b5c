insert into storage.buckets (id, name, public, file_size_limit, allowed_mime_types)
values ('report-photos', 'report-photos', false, 1500000, '{image/jpeg}');

-- Keys are <user>/<report>/<random>.jpg.
create function private.report_of_photo(key text) returns uuid
language sql immutable return substring(key from '^[^/]+/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})/')::uuid;

-- Photos go up before their report exists, and lock with it. A deleted account's token has no user row.
create function private.may_add_photo(key text) returns boolean
language sql stable security definer set search_path = '' as $$
  select private.is_photo_key(key, auth.uid(), private.report_of_photo(key)::text)
    and exists (select from public.users where id = auth.uid())
    and not exists (
      select from public.reports where id = private.report_of_photo(key) and (status <> 'submitted' or user_id <> auth.uid()))
$$;

-- Under the caller's row policies, so it is true only for the report's owner and its department.
create function private.is_photo_in_use(key text) returns boolean
language sql stable set search_path = '' as $$
  select exists (select from public.reports where id = private.report_of_photo(key) and key = any (photo_keys))
$$;

create policy owner_adds_report_photos on storage.objects for insert to authenticated
with check (bucket_id = 'report-photos' and private.may_add_photo(name));

create policy owner_and_department_see_report_photos on storage.objects for select to authenticated
using (bucket_id = 'report-photos' and (split_part(name, '/', 1) = (select auth.uid())::text or private.is_photo_in_use(name)));

-- So tidying up after a failed edit or a discarded draft can never take a report's photo away.
create policy owner_removes_unused_report_photos on storage.objects for delete to authenticated
using (bucket_id = 'report-photos' and split_part(name, '/', 1) = (select auth.uid())::text and not private.is_photo_in_use(name));

-- For account deletion. It also finds photos whose report was never filed.
create function public.photo_keys_of(account uuid) returns jsonb
language sql stable security definer set search_path = '' as $$
  select coalesce(jsonb_agg(name), '[]') from storage.objects where bucket_id = 'report-photos' and name like account::text || '/%'
$$;

revoke all on function public.photo_keys_of from public;
grant execute on function public.photo_keys_of to service_role;
