alter table public.alerts drop constraint alerts_area_check,
  add constraint alerts_area_check check (private.fits(area, 1, 1000));

alter table public.alert_status_changes
  -- By column of the alert: {"severity": {"from": "warning", "to": "critical"}}.
  add column changes jsonb not null default '{}',
  add column notified boolean not null default false;

-- Until now residents were told of publishing and of each change of status.
update public.alert_status_changes entry set notified = true
from (
  select id, lag(status) over (partition by alert_id order by at, position) status from public.alert_status_changes
) previous
where previous.id = entry.id and (entry.status <> previous.status or previous.status is null and entry.status in ('active', 'in_progress'));

-- What a banner says: the alert as it is now, and its newest note since residents were last notified.
create function private.alert_payload(alert public.alerts) returns jsonb
language sql stable set search_path = '' as $$
  select jsonb_build_object(
    'title', alert.title,
    'status', alert.status,
    'severity', alert.severity,
    'detail', alert.area,
    'starts_at', alert.starts_at,
    'expected_end_at', alert.expected_end_at,
    'note', (
      select note from public.alert_status_changes
      where alert_id = alert.id and position >= told.position and note is not null order by position desc limit 1),
    'changed', array(select jsonb_object_keys(told.changes)),
    'version', told.at,
    'is_critical', alert.severity = 'critical' or told.changes @> '{"severity": {"from": "critical"}}')
  from public.alert_status_changes told
  where told.alert_id = alert.id and told.notified order by told.position desc limit 1
$$;

-- One update makes at most one timeline entry and one notification. The transaction's settings add what a row cannot:
-- app.alert_note, app.alert_notify ('true' or 'false') and app.alert_change_id (the entry's id).
create function private.record_alert_change() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  given_note constant text := nullif(private.trimmed(current_setting('app.alert_note', true)), '');
  given_choice constant boolean := nullif(current_setting('app.alert_notify', true), '');
  given_id constant uuid := nullif(current_setting('app.alert_change_id', true), '');
  is_first constant boolean := tg_op = 'INSERT' or old.status = 'draft';
  is_live constant boolean := new.status <> 'resolved';
  changed jsonb;
  notifies boolean;
begin
  select coalesce(jsonb_object_agg(field, jsonb_build_object('from', to_jsonb(old) -> field, 'to', to_jsonb(new) -> field)), '{}')
  into changed from unnest(array['severity', 'area', 'starts_at', 'expected_end_at']) field
  where not is_first and to_jsonb(old) -> field <> to_jsonb(new) -> field;
  if new.status = old.status and changed = '{}' and given_note is null then
    return null;
  end if;

  notifies := case
    -- An alert imported as resolved is history, not news.
    when is_first then is_live
    when new.status <> old.status or (is_live and new.severity > old.severity) then true
    else coalesce(given_choice, is_live and old.severity = 'critical')
  end;
  insert into public.alert_status_changes (id, alert_id, status, note, at, changes, notified)
  values (coalesce(given_id, gen_random_uuid()), new.id, new.status, given_note, new.updated_at, changed, notifies);
  if notifies then
    perform private.record_push('alerts', null, new.id, private.alert_payload(new));
  end if;
  return null;
end $$;

drop trigger record_status on public.alerts;
drop trigger announce on public.alerts;
drop function private.record_alert_status, private.announce_alert;

create trigger record_change after insert or update on public.alerts
for each row when (new.status <> 'draft') execute function private.record_alert_change();

revoke all on function private.alert_payload from public;
