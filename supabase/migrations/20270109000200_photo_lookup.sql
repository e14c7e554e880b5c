-- While a town has few reports Postgres scans them, and without the subquery it parses the key again for each.
create or replace function private.is_photo_in_use(key text) returns boolean
language sql stable set search_path = '' as $$
  select exists (select from public.reports where id = (select private.report_of_photo(key)) and key = any (photo_keys))
$$;
