-- Local use only: removes all content and accounts. The departments and the one-row tables of the migrations stay.
do $$
begin
  execute (
    select 'truncate ' || string_agg(oid::regclass::text, ', ') || ' cascade' from pg_class
    where relkind = 'r' and relnamespace in ('public'::regnamespace, 'private'::regnamespace)
      and relname not in ('departments', 'users') and relname !~ '^_'
      and not exists (select from pg_attribute where attrelid = pg_class.oid and attname = 'only_row'));
end $$;
delete from auth.users;
