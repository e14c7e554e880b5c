-- Helpers live outside the API's schema, so nobody can call them over HTTP.
create schema private;
grant usage on schema private to anon, authenticated, service_role;

-- Some projects grant every new object to the API's roles. Here each grant is explicit.
alter default privileges in schema public revoke all on tables from anon, authenticated;
alter default privileges in schema public revoke all on sequences from anon, authenticated;
alter default privileges in schema public revoke all on functions from anon, authenticated;

-- The same characters as `trimmed` in lib/rules/typedText.ts.
create function private.trimmed(value text) returns text
language sql immutable set search_path = '' as $$
  select btrim(value, U&'\0009\000A\000B\000C\000D\0020\00A0\1680\2000\2001\2002\2003\2004\2005\2006\2007\2008\2009\200A\200B\2028\2029\202F\205F\3000\FEFF')
$$;

create function private.fits(value text, shortest int, longest int) returns boolean
language plpgsql immutable set search_path = '' as $$
begin
  return char_length(value) <= longest and char_length(private.trimmed(value)) >= shortest;
end $$;

-- Strictly increasing, so updated_at also serves as the row's version.
create function private.touch() returns trigger
language plpgsql set search_path = '' as $$
begin
  new.updated_at := greatest(clock_timestamp(), old.updated_at + interval '1 millisecond');
  return new;
end $$;

-- The shape of every list reply. Times are kept to the millisecond, as the app keeps them,
-- so a row's time comes back exact as a cursor.
create function private.page(items jsonb, page_size int) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return jsonb_build_object(
    'server_time', now()::timestamptz(3),
    'rows', coalesce(items, '[]'),
    'more', coalesce(jsonb_array_length(items), 0) >= private.page_limit(page_size));
end $$;

create function private.page_limit(page_size int) returns int
language sql immutable return least(greatest(page_size, 1), 200);

-- Of two people saving the same row, the second is told.
create function private.require_version(actual timestamptz, seen timestamptz) returns void
language plpgsql immutable set search_path = '' as $$
begin
  if actual is null and seen is not null then
    raise exception 'This item has been deleted.' using hint = 'gone';
  elsif actual is distinct from seen then
    raise exception 'This item has changed since it was read.' using hint = 'conflict';
  end if;
end $$;
