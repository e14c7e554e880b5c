create type public.alert_type as enum ('outage', 'fault', 'disruption', 'other');
create type public.alert_severity as enum ('info', 'warning', 'critical');
create type public.alert_status as enum ('draft', 'active', 'in_progress', 'resolved');

create table public.alerts (
  id uuid primary key default gen_random_uuid(),
  type public.alert_type not null,
  severity public.alert_severity not null,
  title text not null check (private.fits(title, 1, 120)),
  description text not null default '' check (private.fits(description, 0, 5000)),
  area text not null check (private.fits(area, 1, 200)),
  starts_at timestamptz(3) not null default now() check (isfinite(starts_at)),
  expected_end_at timestamptz(3) check (isfinite(expected_end_at)),
  status public.alert_status not null default 'draft',
  resolved_at timestamptz(3),
  updated_at timestamptz(3) not null default now(),
  constraint alert_ends_after_start check (expected_end_at >= starts_at),
  constraint resolved_alerts_have_a_time check ((status = 'resolved') = (resolved_at is not null))
);

create table public.alert_status_changes (
  id uuid primary key default gen_random_uuid(),
  alert_id uuid not null references public.alerts on delete cascade,
  status public.alert_status not null,
  note text check (private.fits(note, 1, 1000)),
  at timestamptz(3) not null default now(),
  -- Orders changes made in the same millisecond.
  position bigint generated always as identity
);

-- Partial, because row policies keep the planner from using an index on an enum.
create index alerts_current on public.alerts (severity, starts_at, id) where status in ('active', 'in_progress');
create index alerts_resolved on public.alerts (resolved_at, id) where status = 'resolved';
create index alert_timeline on public.alert_status_changes (alert_id);

create function private.guard_alert() returns trigger
language plpgsql set search_path = '' as $$
begin
  if tg_op = 'INSERT' then
    -- An imported alert was resolved when it last changed.
    new.resolved_at := case when new.status = 'resolved' then coalesce(new.resolved_at, new.updated_at) end;
  elsif new.status <> old.status then
    if (old.status::text, new.status::text) not in
      (('draft', 'active'), ('active', 'in_progress'), ('active', 'resolved'), ('in_progress', 'resolved'))
    then
      raise exception 'An alert cannot go from % to %.', old.status, new.status using hint = 'illegal_move';
    end if;
    new.resolved_at := case when new.status = 'resolved' then now() end;
  end if;
  return new;
end $$;

-- The note that goes with a change is handed over in the transaction's app.alert_note setting.
create function private.record_alert_status() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  given_note constant text := nullif(current_setting('app.alert_note', true), '');
begin
  if new.status <> 'draft' and (new.status is distinct from old.status or given_note is not null) then
    insert into public.alert_status_changes (alert_id, status, note, at)
    values (new.id, new.status, given_note, new.updated_at);
  end if;
  return null;
end $$;

create trigger guard before insert or update on public.alerts for each row execute function private.guard_alert();
create trigger touch before update on public.alerts for each row execute function private.touch();
create trigger record_status after insert or update of status on public.alerts
for each row execute function private.record_alert_status();

alter table public.alerts enable row level security;
alter table public.alert_status_changes enable row level security;

create policy anyone_reads on public.alerts for select to anon, authenticated
using (status in ('active', 'in_progress') or resolved_at >= now() - interval '720 hours');
create policy editor_reads on public.alerts for select to authenticated using ((select private.is_editor()));
create policy editor_creates on public.alerts for insert to authenticated
with check ((select private.is_editor()) and status in ('draft', 'active'));
create policy editor_edits on public.alerts for update to authenticated using ((select private.is_editor()));
create policy editor_deletes_drafts on public.alerts for delete to authenticated
using ((select private.is_editor()) and status = 'draft');

-- A scalar subquery looks up one alert; with EXISTS the planner may hash the whole archive.
create policy follows_alert on public.alert_status_changes for select to anon, authenticated
using (status <> 'draft' and (select true from public.alerts where alerts.id = alert_id));

grant select on public.alerts, public.alert_status_changes to anon, authenticated;
grant insert (id, type, severity, title, description, area, starts_at, expected_end_at, status),
  update (type, severity, title, description, area, starts_at, expected_end_at, status),
  delete on public.alerts to authenticated;
grant all on public.alerts, public.alert_status_changes to service_role;

create function private.alert_json(alert public.alerts) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return to_jsonb(alert) || jsonb_build_object('timeline', (
    select coalesce(jsonb_agg(jsonb_build_object('status', status, 'note', note, 'at', at) order by at, position), '[]')
    from public.alert_status_changes where alert_id = alert.id));
end $$;

create function public.current_alerts(
  page_size int default 100,
  after_severity text default 'critical',
  after_at timestamptz default 'infinity',
  after_id uuid default null
) returns jsonb language plpgsql stable set search_path = '' as $$
begin
  return private.page((
    select jsonb_agg(private.alert_json(alert)) from (
      select alert from public.alerts alert
      where status in ('active', 'in_progress')
        and (severity, starts_at, id) < (after_severity::public.alert_severity, after_at, after_id)
      order by severity desc, starts_at desc, id desc limit private.page_limit(page_size)
    ) picked), page_size);
end $$;

create function public.resolved_alerts(
  page_size int default 20,
  after_at timestamptz default 'infinity',
  after_id uuid default null,
  within_hours int default 720
) returns jsonb language plpgsql stable set search_path = '' as $$
begin
  return private.page((
    select jsonb_agg(private.alert_json(alert)) from (
      select alert from public.alerts alert
      where status = 'resolved' and resolved_at >= now() - make_interval(hours => least(within_hours, 720))
        and (resolved_at, id) < (after_at, after_id)
      order by resolved_at desc, id desc limit private.page_limit(page_size)
    ) picked), page_size);
end $$;

revoke all on function public.current_alerts, public.resolved_alerts from public;
grant execute on function public.current_alerts, public.resolved_alerts to anon, authenticated, service_role;
