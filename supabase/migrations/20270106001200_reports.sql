create type public.report_status as enum ('submitted', 'accepted', 'in_progress', 'resolved', 'rejected');

-- One row. The zone decides when a year's numbers, and a day's allowance, start again.
create table private.town (
  only_row boolean primary key default true check (only_row),
  time_zone text not null check (timestamptz '2000-01-01 00:00Z' at time zone time_zone is not null)
);
insert into private.town (time_zone) values ('UTC');

-- A row, not a sequence: a report that fails gives its number back.
create table private.report_counters (year int primary key, last_number int not null);

-- Apart from the reports, so deleting one does not renew the allowance.
create table private.report_allowances (
  user_id uuid primary key references public.users on delete cascade,
  day date not null,
  used int not null
);

create function private.is_photo_key(key text, owner uuid, report text) returns boolean
language sql immutable return key ~ ('^' || owner::text || '/' || report || '/[A-Za-z0-9_-]{1,64}\.jpg$');

create function private.are_own_photos(keys text[], owner uuid, report uuid) returns boolean
language sql immutable set search_path = '' as $$
  select cardinality(keys) <= 3 and not exists (select from unnest(keys) key where private.is_photo_key(key, owner, report::text) is not true)
$$;

create table public.reports (
  id uuid primary key default gen_random_uuid(),
  number text not null unique check (number ~ '^R-\d{4}-\d{6}$'),
  user_id uuid not null default auth.uid() references public.users on delete cascade,
  category public.report_category not null,
  description text not null check (private.fits(description, 10, 1000)),
  lat float8 check (lat between -90 and 90),
  lng float8 check (lng between -180 and 180),
  address text check (private.fits(address, 0, 200)),
  photo_keys text[] not null default '{}',
  department_id uuid not null references public.departments,
  status public.report_status not null default 'submitted',
  created_at timestamptz(3) not null default now(),
  updated_at timestamptz(3) not null default now(),
  constraint position_is_whole check ((lat is null) = (lng is null)),
  constraint report_has_a_place check (lat is not null or private.fits(coalesce(address, ''), 5, 200)),
  constraint photos_are_its_own check (private.are_own_photos(photo_keys, user_id, id))
);

create table public.report_updates (
  id uuid primary key default gen_random_uuid(),
  report_id uuid not null references public.reports on delete cascade,
  status public.report_status not null,
  reply text check (private.fits(reply, 1, 1000)),
  author_id uuid default auth.uid() references public.users on delete set null,
  at timestamptz(3) not null default clock_timestamp(),
  -- Orders updates made in the same millisecond.
  position bigint generated always as identity
);

create index reports_by_owner on public.reports (user_id, created_at, id);
create index reports_open on public.reports (department_id, created_at, id) where status not in ('resolved', 'rejected');
create index reports_closed on public.reports (department_id, created_at, id) where status in ('resolved', 'rejected');
create index report_history on public.report_updates (report_id);
create index report_updates_by_author on public.report_updates (author_id);

create function private.department_for(category public.report_category) returns uuid
language sql stable set search_path = '' as $$
  select id from public.departments where is_default or category = any (categories) order by is_default limit 1
$$;

create function private.my_department() returns uuid
language sql stable security definer set search_path = '' as $$
  select department_id from public.users where id = auth.uid()
$$;

create function private.register_report() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  today constant date := (select new.created_at at time zone time_zone from private.town);
  used_today int;
begin
  new.department_id := coalesce(new.department_id, private.department_for(new.category));

  -- A repeated insert is about to hit the primary key, and must use no number and no allowance.
  if auth.uid() is not null then
    perform pg_advisory_xact_lock(hashtext(new.id::text));
  end if;
  new.number := coalesce((select number from public.reports where id = new.id), new.number);
  if new.number is not null then
    -- New numbers go on from imported ones.
    insert into private.report_counters as counter values (split_part(new.number, '-', 2)::int, split_part(new.number, '-', 3)::int)
    on conflict (year) do update set last_number = excluded.last_number where counter.last_number < excluded.last_number;
    return new;
  end if;

  if auth.uid() is not null then
    insert into private.report_allowances as allowance values (new.user_id, today, 1)
    on conflict (user_id) do update set day = today, used = case when allowance.day = today then allowance.used + 1 else 1 end
    returning used into used_today;
    if used_today > 20 then
      raise exception 'An account can file at most 20 reports a day.' using hint = 'daily_limit';
    end if;
  end if;

  insert into private.report_counters as counter values (extract(year from today), 1)
  on conflict (year) do update set last_number = counter.last_number + 1
  returning format('R-%s-%s', year, to_char(last_number, 'FM000000')) into new.number;
  return new;
end $$;

-- The reply that goes with a change is handed over in the transaction's app.report_reply setting.
create function private.pending_reply() returns text
language sql stable return nullif(current_setting('app.report_reply', true), '');

create function private.guard_report() returns trigger
language plpgsql set search_path = '' as $$
begin
  if new.category <> old.category then
    new.department_id := private.department_for(new.category);
  end if;
  if new.status = old.status then
    return new;
  elsif (old.status::text, new.status::text) not in
    (('submitted', 'accepted'), ('submitted', 'rejected'), ('accepted', 'in_progress'), ('in_progress', 'resolved'))
  then
    raise exception 'A report cannot go from % to %.', old.status, new.status using hint = 'illegal_move';
  elsif new.status = 'rejected' and private.pending_reply() is null then
    raise exception 'A rejection needs a reply.' using hint = 'reply_needed';
  end if;
  return new;
end $$;

create function private.record_report_update() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if new.status is distinct from old.status or private.pending_reply() is not null then
    insert into public.report_updates (report_id, status, reply, at) values (new.id, new.status, private.pending_reply(), new.updated_at);
  end if;
  return null;
end $$;

create trigger register before insert on public.reports for each row execute function private.register_report();
create trigger guard before update on public.reports for each row execute function private.guard_report();
create trigger touch before update on public.reports for each row execute function private.touch();
create trigger record_update after insert or update of status on public.reports
for each row execute function private.record_report_update();

alter table public.reports enable row level security;
alter table public.report_updates enable row level security;

create policy owner_and_department_read on public.reports for select to authenticated
using (user_id = (select auth.uid()) or department_id = (select private.my_department()));
create policy owner_files on public.reports for insert to authenticated with check (user_id = (select auth.uid()));
create policy owner_edits on public.reports for update to authenticated using (user_id = (select auth.uid()) and status = 'submitted');
create policy owner_deletes on public.reports for delete to authenticated using (user_id = (select auth.uid()) and status = 'submitted');
create policy follows_report on public.report_updates for select to authenticated
using ((select true from public.reports where reports.id = report_id));

grant select on public.reports, public.report_updates to authenticated;
grant insert (id, category, description, lat, lng, address, photo_keys),
  update (category, description, lat, lng, address, photo_keys),
  delete on public.reports to authenticated;
grant all on public.reports, public.report_updates to service_role;
