-- One row, declared as a set: Postgres then folds it into its caller's query instead of starting one per alert.
create function private.alert_with_timeline(alert public.alerts) returns setof jsonb
language sql stable as $$
  select to_jsonb(alert) || jsonb_build_object('timeline',
    coalesce(jsonb_agg(jsonb_build_object('status', status, 'note', note, 'at', at) order by at, position), '[]'))
  from public.alert_status_changes where alert_id = alert.id
$$;

create or replace function private.alert_json(alert public.alerts) returns jsonb
language sql stable return (select * from private.alert_with_timeline(alert));

create or replace function public.current_alerts(
  page_size int default 100,
  after_severity text default 'critical',
  after_at timestamptz default 'infinity',
  after_id uuid default null
) returns jsonb language plpgsql stable set search_path = '' as $$
begin
  return private.page((
    select jsonb_agg((select * from private.alert_with_timeline(alert))) from (
      select alert from public.alerts alert
      where status in ('active', 'in_progress')
        and (severity, starts_at, id) < (after_severity::public.alert_severity, after_at, after_id)
      order by severity desc, starts_at desc, id desc limit private.page_limit(page_size)
    ) picked), page_size);
end $$;

create or replace function public.resolved_alerts(
  page_size int default 20,
  after_at timestamptz default 'infinity',
  after_id uuid default null,
  within_hours int default 720
) returns jsonb language plpgsql stable set search_path = '' as $$
begin
  return private.page((
    select jsonb_agg((select * from private.alert_with_timeline(alert))) from (
      select alert from public.alerts alert
      where status = 'resolved' and resolved_at >= now() - make_interval(hours => least(within_hours, 720))
        and (resolved_at, id) < (after_at, after_id)
      order by resolved_at desc, id desc limit private.page_limit(page_size)
    ) picked), page_size);
end $$;
