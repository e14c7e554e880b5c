-- "like" with a variable prefix reads the whole bucket. Storage indexes this range of bytes, in which "0" follows "/".
create function private.photos_of(account uuid) returns setof text
language sql stable set search_path = '' as $$
  select name from storage.objects
  where bucket_id = 'report-photos' and name ~>=~ (account::text || '/') and name ~<~ (account::text || '0')
$$;

revoke all on function private.photos_of from public;

create or replace function public.photo_keys_of(account uuid) returns jsonb
language sql stable security definer set search_path = '' as $$
  select coalesce(jsonb_agg(key), '[]') from private.photos_of(account) key
$$;

-- The daily limit on reports bounds the photos that they name. This bounds the rest, above a full outbox's 300.
create function private.has_room_for_photo() returns boolean
language sql stable security definer set search_path = '' as $$
  select count(*) < 320 from private.photos_of(auth.uid()) key where not private.is_photo_in_use(key)
$$;

alter policy owner_adds_report_photos on storage.objects
with check (bucket_id = 'report-photos' and private.may_add_photo(name) and private.has_room_for_photo());
