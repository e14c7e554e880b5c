create type public.user_role as enum ('resident', 'editor', 'dispatcher');
create type public.report_category as enum ('road', 'lighting', 'waste', 'greenery', 'other');

create table public.departments (
  id uuid primary key default gen_random_uuid(),
  name text not null unique check (private.fits(name, 1, 120)),
  categories public.report_category[] not null default '{}',
  is_default boolean not null default false,
  constraint other_goes_to_default check (is_default or not 'other' = any (categories))
);

create function private.check_departments() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform pg_advisory_xact_lock(hashtext('departments'));
  if (select count(*) from public.departments where is_default) <> 1 then
    raise exception 'Exactly one department must be the default.';
  end if;
  if exists (
    select from public.departments, unnest(categories) category
    group by category having count(distinct id) > 1
  ) then
    raise exception 'A category can belong to one department only.';
  end if;
  return null;
end $$;

-- Deferred, so one transaction can move a category or the default between departments.
create constraint trigger check_departments after insert or update or delete on public.departments
deferrable initially deferred for each row execute function private.check_departments();

create table public.users (
  id uuid primary key references auth.users on delete cascade,
  email text,
  role public.user_role not null default 'resident',
  department_id uuid references public.departments,
  created_at timestamptz(3) not null default now(),
  constraint dispatchers_have_a_department check ((role = 'dispatcher') = (department_id is not null))
);

-- Metadata is the caller's own claim, so none of it is read.
create function private.mirror_account() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into public.users (id, email) values (new.id, lower(new.email))
  on conflict (id) do update set email = excluded.email;
  return null;
end $$;

create trigger mirror_account after insert or update of email on auth.users
for each row execute function private.mirror_account();

-- Auth lets anyone sign up any address with a password, which would open the account once its owner confirmed it.
create function private.forget_password() returns trigger language plpgsql set search_path = '' as $$
begin
  new.encrypted_password := '';
  return new;
end $$;

create trigger forget_password before update on auth.users
  for each row when (old.email_confirmed_at is null and new.email_confirmed_at is not null)
  execute function private.forget_password();

-- Read from the table on every request, so a revoked role ends at once, whatever the token says.
create function private.is_editor() returns boolean
language sql stable security definer set search_path = '' as $$
  select exists (select from public.users where id = auth.uid() and role = 'editor')
$$;

create function private.require_editor() returns void
language plpgsql stable set search_path = '' as $$
begin
  if not private.is_editor() then
    raise insufficient_privilege using message = 'Only an editor can do this.';
  end if;
end $$;

alter table public.departments enable row level security;
alter table public.users enable row level security;

create policy anyone_reads on public.departments for select to anon, authenticated using (true);
create policy owner_reads on public.users for select to authenticated using (id = (select auth.uid()));

grant select on public.departments to anon, authenticated;
grant select on public.users to authenticated;
grant all on public.departments, public.users to service_role;

insert into public.departments (name, categories, is_default) values
  ('Roads', '{road}', false),
  ('Street lighting', '{lighting}', false),
  ('Waste and greenery', '{waste,greenery}', false),
  ('Town office', '{other}', true);
