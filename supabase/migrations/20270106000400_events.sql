create type public.publication_status as enum ('draft', 'published', 'archived');
create type public.event_category as enum ('cultural', 'social', 'sporting');

create table public.events (
  id uuid primary key default gen_random_uuid(),
  title text not null check (private.fits(title, 1, 120)),
  category public.event_category not null,
  description text not null default '' check (private.fits(description, 0, 5000)),
  starts_at timestamptz(3) not null check (isfinite(starts_at)),
  ends_at timestamptz(3) not null check (isfinite(ends_at)),
  venue text not null check (private.fits(venue, 1, 200)),
  image_key text check (private.fits(image_key, 1, 200)),
  status public.publication_status not null default 'draft',
  updated_at timestamptz(3) not null default now(),
  constraint event_ends_after_start check (ends_at >= starts_at)
);

create index events_published on public.events (ends_at, id) include (starts_at, category) where status = 'published';

create trigger touch before update on public.events for each row execute function private.touch();

alter table public.events enable row level security;

create policy anyone_reads on public.events for select to anon, authenticated using (status = 'published');
create policy editor_reads on public.events for select to authenticated using ((select private.is_editor()));
create policy editor_creates on public.events for insert to authenticated with check ((select private.is_editor()));
create policy editor_edits on public.events for update to authenticated using ((select private.is_editor()));
create policy editor_deletes_drafts on public.events for delete to authenticated
using ((select private.is_editor()) and status = 'draft');

grant select on public.events to anon, authenticated;
grant insert (id, title, category, description, starts_at, ends_at, venue, image_key, status),
  update (title, category, description, starts_at, ends_at, venue, image_key, status),
  delete on public.events to authenticated;
grant all on public.events to service_role;

-- Found by ends_at and then sorted: an index on starts_at would walk the whole archive first.
create function public.upcoming_events(
  page_size int default 50,
  after_at timestamptz default '-infinity',
  after_id uuid default null,
  only_category text default null,
  starting_before timestamptz default 'infinity'
) returns jsonb language plpgsql stable set search_path = '' as $$
begin
  return private.page((
    select jsonb_agg(picked) from (
      select * from public.events
      where status = 'published' and ends_at >= now() and starts_at < starting_before
        and (only_category is null or category::text = only_category)
        and (starts_at, id) > (after_at, after_id)
      order by starts_at, id limit private.page_limit(page_size)
    ) picked), page_size);
end $$;

create function public.past_events(
  page_size int default 20,
  after_at timestamptz default 'infinity',
  after_id uuid default null,
  only_category text default null
) returns jsonb language plpgsql stable set search_path = '' as $$
begin
  return private.page((
    select jsonb_agg(picked) from (
      select * from public.events
      where status = 'published' and ends_at < now() and ends_at >= now() - interval '2160 hours'
        and (only_category is null or category::text = only_category)
        and (ends_at, id) < (after_at, after_id)
      order by ends_at desc, id desc limit private.page_limit(page_size)
    ) picked), page_size);
end $$;

revoke all on function public.upcoming_events, public.past_events from public;
grant execute on function public.upcoming_events, public.past_events to anon, authenticated, service_role;
