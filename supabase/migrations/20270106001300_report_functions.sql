create function private.report_json(report public.reports) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return to_jsonb(report) - 'user_id' || jsonb_build_object(
    'department', (select name from public.departments where id = report.department_id),
    'history', (
      select coalesce(jsonb_agg(jsonb_build_object('status', status, 'reply', reply, 'at', at) order by at, position), '[]')
      from public.report_updates where report_id = report.id));
end $$;

create function private.require_department() returns uuid
language plpgsql stable set search_path = '' as $$
declare
  department constant uuid := private.my_department();
begin
  if department is null then
    raise insufficient_privilege using message = 'Only a dispatcher can do this.';
  end if;
  return department;
end $$;

create function public.my_reports(after_at timestamptz default 'infinity', after_id uuid default null) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return private.page((
    select jsonb_agg(private.report_json(report)) from (
      select report from public.reports report
      where user_id = auth.uid() and (created_at, id) < (after_at, after_id)
      order by created_at desc, id desc limit 20
    ) picked), 20);
end $$;

create function public.my_report(item_id uuid) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return private.page((select jsonb_agg(private.report_json(report)) from public.reports report where id = item_id and user_id = auth.uid()), 2);
end $$;

-- The id is the caller's, so a repeated call files nothing and answers with the same report.
create function public.file_report(item_id uuid, fields jsonb) returns jsonb
language plpgsql set search_path = '' as $$
begin
  insert into public.reports (id, category, description, lat, lng, address, photo_keys)
  select item_id, category, description, lat, lng, address, coalesce(photo_keys, '{}')
  from jsonb_populate_record(null::public.reports, fields)
  on conflict (id) do nothing;
  if not exists (select from public.reports where id = item_id and user_id = auth.uid()) then
    raise insufficient_privilege using message = 'That id is taken.';
  end if;
  return public.my_report(item_id);
end $$;

-- A row policy refuses by touching no row. This says why.
create function private.refuse_if_locked(item_id uuid) returns void
language plpgsql set search_path = '' as $$
begin
  if exists (select from public.reports where id = item_id and user_id = auth.uid() and status <> 'submitted') then
    raise exception 'This report is locked.' using hint = 'report_locked';
  end if;
end $$;

create function public.edit_report(item_id uuid, fields jsonb) returns jsonb
language plpgsql set search_path = '' as $$
begin
  update public.reports report set (category, description, lat, lng, address, photo_keys) =
    (select category, description, lat, lng, address, photo_keys from jsonb_populate_record(report, fields))
  where id = item_id;
  if not found then
    perform private.refuse_if_locked(item_id);
    raise exception 'You have no such report.' using hint = 'gone';
  end if;
  return public.my_report(item_id);
end $$;

create function public.delete_report(item_id uuid) returns jsonb
language plpgsql set search_path = '' as $$
begin
  delete from public.reports where id = item_id;
  perform private.refuse_if_locked(item_id);
  return public.my_report(item_id);
end $$;

-- Two branches, so that each can use its partial index.
create function public.inbox(is_open boolean, after_at timestamptz default 'infinity', after_id uuid default null) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  department constant uuid := private.require_department();
begin
  return private.page((
    select jsonb_agg(private.report_json(report)) from (
      (select report from public.reports report
        where is_open and status not in ('resolved', 'rejected') and department_id = department and (created_at, id) < (after_at, after_id)
        order by created_at desc, id desc limit 20)
      union all
      (select report from public.reports report
        where not is_open and status in ('resolved', 'rejected') and department_id = department and (created_at, id) < (after_at, after_id)
        order by created_at desc, id desc limit 20)
    ) picked), 20);
end $$;

create function public.inbox_report(item_id uuid) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  department constant uuid := private.require_department();
begin
  return private.page((select jsonb_agg(private.report_json(report)) from public.reports report where id = item_id and department_id = department), 2);
end $$;

-- A dispatcher's status and reply, saved together. Repeating the last call changes nothing.
create function public.answer_report(item_id uuid, new_status text, new_reply text, seen_version timestamptz) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  department constant uuid := private.require_department();
  given_reply constant text := nullif(private.trimmed(new_reply), '');
  report public.reports;
begin
  select * into report from public.reports where id = item_id and department_id = department for update;
  if not found then
    raise exception 'This report is not in your inbox.' using hint = 'gone';
  end if;
  if report.status::text = new_status and (given_reply is null
    or given_reply = (select reply from public.report_updates where report_id = item_id order by position desc limit 1))
  then
    return public.inbox_report(item_id);
  end if;
  perform private.require_version(report.updated_at, seen_version);
  perform set_config('app.report_reply', coalesce(given_reply, ''), true);
  update public.reports set status = new_status::public.report_status where id = item_id;
  perform set_config('app.report_reply', '', true);
  return public.inbox_report(item_id);
end $$;

revoke all on function public.my_reports, public.my_report, public.file_report, public.edit_report, public.delete_report,
  public.inbox, public.inbox_report, public.answer_report from public;
grant execute on function public.my_reports, public.my_report, public.file_report, public.edit_report, public.delete_report,
  public.inbox, public.inbox_report, public.answer_report to authenticated;
