-- Names, not ids: an entry stays as it was written, wherever the report goes later.
alter table public.report_updates
  add column signature text,
  add column new_category public.report_category,
  add column handed_to text;

-- Only a submitted report could change department, so only then can the author's be another than the report's.
update public.report_updates entry set signature = (
  select name from public.departments where id = coalesce(
    (select department_id from public.users where id = entry.author_id and entry.status = 'submitted'),
    (select department_id from public.reports where id = entry.report_id)))
where reply is not null;

create function private.department_name(department uuid) returns text
language sql stable set search_path = '' as $$
  select name from public.departments where id = department
$$;

-- For entries that are imported.
create function private.sign_report_update() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  new.signature := private.department_name((select department_id from public.reports where id = new.report_id));
  return new;
end $$;

create trigger sign before insert on public.report_updates
for each row when (new.signature is null) execute function private.sign_report_update();

-- One change makes one entry and one notification. The entry's id comes in the transaction's app.report_update_id setting.
create or replace function private.record_report_update() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  chosen_id constant uuid := nullif(current_setting('app.report_update_id', true), '');
  -- The owner's own edits are not history.
  is_corrected constant boolean := new.category <> old.category and (chosen_id is not null or auth.uid() is distinct from new.user_id);
  entry public.report_updates;
begin
  if new.status is distinct from old.status or private.pending_reply() is not null or is_corrected then
    insert into public.report_updates (id, report_id, status, reply, at, signature, new_category, handed_to)
    values (coalesce(chosen_id, gen_random_uuid()), new.id, new.status, private.pending_reply(), new.updated_at,
      private.department_name(coalesce(old.department_id, new.department_id)),
      case when is_corrected then new.category end,
      case when new.department_id <> old.department_id then private.department_name(new.department_id) end)
    returning * into entry;
    perform private.record_push('reports', new.user_id, new.id, jsonb_build_object(
      'title', new.number, 'status', entry.status,
      'detail', nullif(concat_ws(' ', 'Handed on to ' || entry.handed_to || '.', entry.reply), '')))
    where tg_op = 'UPDATE';
  end if;
  return null;
end $$;

drop trigger announce on public.reports;
drop function private.announce_report;
create or replace trigger record_update after insert or update of status, category on public.reports
for each row execute function private.record_report_update();

create or replace function private.report_json(report public.reports) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  department constant text := private.department_name(report.department_id);
begin
  return to_jsonb(report) - '{user_id,words}'::text[] || jsonb_build_object(
    'department', department,
    'history', (
      select coalesce(jsonb_agg(jsonb_build_object('status', status, 'reply', reply, 'at', at,
        'signature', coalesce(signature, department), 'new_category', new_category, 'handed_to', handed_to) order by at, position), '[]')
      from public.report_updates where report_id = report.id));
end $$;

drop function public.answer_report;

-- A dispatcher's status, reply and corrected category, saved together. Null leaves a status or category as it is.
-- update_id is the caller's, so a repeated call adds nothing. The reply has no row once the report is handed on.
create function public.answer_report(
  item_id uuid, seen_version timestamptz, update_id uuid default gen_random_uuid(),
  new_status public.report_status default null, new_reply text default null, new_category public.report_category default null
) returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  department constant uuid := private.require_department();
  given_reply constant text := nullif(private.trimmed(new_reply), '');
  report public.reports;
  earlier public.report_updates;
begin
  select * into report from public.reports where id = item_id for update;
  select * into earlier from public.report_updates where id = update_id and report_id = item_id and author_id = auth.uid();
  if found then
    if earlier.reply is distinct from given_reply or earlier.status <> new_status or report.category <> new_category then
      raise exception 'Something else was already saved under this id.' using hint = 'conflict';
    end if;
    return public.inbox_report(item_id);
  elsif report.department_id is distinct from department then
    raise exception 'This report is not in your inbox.' using hint = 'gone';
  end if;
  perform private.require_version(report.updated_at, seen_version);
  if new_category <> report.category and coalesce(new_status, report.status) in ('resolved', 'rejected') then
    raise exception 'Only an open report can be handed on.' using hint = 'illegal_move';
  end if;

  perform set_config('app.report_reply', coalesce(given_reply, ''), true), set_config('app.report_update_id', update_id::text, true);
  update public.reports set status = coalesce(new_status, status), category = coalesce(new_category, category) where id = item_id;
  perform set_config('app.report_reply', '', true), set_config('app.report_update_id', '', true);
  return public.inbox_report(item_id);
end $$;

revoke all on function public.answer_report from public;
grant execute on function public.answer_report to authenticated;
