create index alerts_by_change on public.alerts (updated_at, id);
create index events_by_change on public.events (updated_at, id);
create index news_by_change on public.news_items (updated_at, id);
create index surveys_by_change on public.surveys (updated_at, id);

-- For operators, in SQL only: select private.set_role('ann@example.org', 'dispatcher', 'Roads');
create function private.set_role(address text, new_role public.user_role, department_name text default null) returns text
language plpgsql set search_path = '' as $$
declare
  department constant uuid := (select id from public.departments where lower(name) = lower(private.trimmed(department_name)));
begin
  if new_role = 'dispatcher' and department is null then
    raise exception 'A dispatcher needs one of these departments: %.', (select string_agg(name, ', ' order by name) from public.departments);
  elsif new_role <> 'dispatcher' and department_name is not null then
    raise exception 'Only a dispatcher has a department.';
  end if;
  update public.users set role = new_role, department_id = department
  where email = lower(private.trimmed(address)) and id in (select id from auth.users where email_confirmed_at is not null);
  if not found then
    raise exception 'Nobody has signed in as %. Ask them to sign in once first.', address;
  end if;
  return format('%s is now: %s', address, concat_ws(', ', new_role, department_name));
end $$;

revoke all on function private.set_role from public;

create function private.content_table(topic text) returns regclass
language plpgsql stable set search_path = '' as $$
begin
  perform private.require_editor();
  if topic not in ('alerts', 'events', 'news', 'surveys') then
    raise exception 'The topic must be alerts, events, news or surveys.';
  end if;
  return ('public.' || replace(topic, 'news', 'news_items'))::regclass;
end $$;

create function public.staff_items(topic text, after_at timestamptz default 'infinity', after_id uuid default null) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  items jsonb;
begin
  execute format(
    'select jsonb_agg(picked) from (
      select id, $1 as topic, title, %s as status, updated_at from %s
      where (updated_at, id) < ($2, $3) order by updated_at desc, id desc limit 20) picked',
    case topic when 'surveys' then $q$case when status = 'open' and closes_at < now() then 'closed' else status end$q$ else 'status' end,
    private.content_table(topic))
  into items using topic, after_at, after_id;
  return private.page(items, 20);
end $$;

-- An item as its form needs it, or null.
create function private.editable_json(topic text, item_id uuid) returns jsonb
language sql stable set search_path = '' as $$
  select (public.content_item(topic, item_id) -> 'rows' -> 0) || coalesce(
    (select jsonb_build_object('status', status, 'body_source', coalesce(body_source, body_html))
      from public.news_items where topic = 'news' and id = item_id), '{}')
$$;

create function public.staff_item(topic text, item_id uuid) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  perform private.require_editor();
  return private.page(nullif(jsonb_build_array(private.editable_json(topic, item_id)), '[null]'), 2);
end $$;

create function private.replace_questions(survey uuid, questions jsonb) returns void
language plpgsql set search_path = '' as $$
begin
  if not private.may_edit_questions(survey) then
    raise exception 'Only a draft survey can be edited.' using hint = 'survey_locked';
  end if;
  delete from public.questions where survey_id = survey;
  insert into public.questions (id, survey_id, "order", type, text, options, required)
  select id, survey, ordinality, type, text, options, required
  from jsonb_populate_recordset(null::public.questions, questions) with ordinality;
end $$;

-- Creates, edits, publishes or archives in one transaction, under the caller's own grants and policies.
-- The id is the caller's, and a save that changes nothing does nothing, so a retry is harmless.
create function public.save_content(topic text, item_id uuid, fields jsonb, seen_version timestamptz default null) returns jsonb
language plpgsql set search_path = '' as $$
declare
  target constant regclass := private.content_table(topic);
  columns constant text := (select string_agg(quote_ident(name), ', ') from jsonb_object_keys(fields - 'questions' - 'status') name);
  actual_version timestamptz;
  is_unchanged boolean;
begin
  perform pg_advisory_xact_lock(hashtext(item_id::text));
  execute format('select updated_at, item is not distinct from jsonb_populate_record(item, $2) from %s item where id = $1 for update', target)
  into actual_version, is_unchanged using item_id, fields;
  if is_unchanged and (not fields ? 'questions' or fields -> 'questions' = private.editable_json(topic, item_id) -> 'questions') then
    return public.staff_item(topic, item_id);
  end if;
  perform private.require_version(actual_version, seen_version);

  if actual_version is null then
    execute format('insert into %1$s (id, %2$s) select $1, %2$s from jsonb_populate_record(null::%1$s, $2)', target, columns)
    using item_id, fields;
  elsif columns is not null then
    execute format('update %1$s set (%2$s) = (select %2$s from jsonb_populate_record(null::%1$s, $2)) where id = $1', target, columns)
    using item_id, fields;
  end if;
  if fields ? 'questions' then
    perform private.replace_questions(item_id, fields -> 'questions');
  end if;
  -- Last, since opening a survey checks its questions. It also moves the version when only they changed.
  execute format('update %s item set status = (jsonb_populate_record(item, $2)).status where id = $1', target) using item_id, fields;
  return public.staff_item(topic, item_id);
end $$;

create function public.delete_draft(topic text, item_id uuid) returns jsonb
language plpgsql set search_path = '' as $$
begin
  execute format('delete from %s where id = $1', private.content_table(topic)) using item_id;
  if private.editable_json(topic, item_id) is not null then
    raise exception 'Only a draft can be deleted.' using hint = 'illegal_move';
  end if;
  return public.staff_item(topic, item_id);
end $$;

-- Moves a live alert on, or adds a note to its timeline, or both. Repeating the last call changes nothing.
create function public.change_alert(item_id uuid, new_status text, new_note text, seen_version timestamptz) returns jsonb
language plpgsql set search_path = '' as $$
declare
  given_note constant text := nullif(private.trimmed(new_note), '');
  alert public.alerts;
begin
  perform private.require_editor();
  select * into alert from public.alerts where id = item_id for update;
  if alert.status::text = new_status and (given_note is null
    or given_note = (select note from public.alert_status_changes where alert_id = item_id order by position desc limit 1))
  then
    return public.staff_item('alerts', item_id);
  end if;
  perform private.require_version(alert.updated_at, seen_version);
  perform set_config('app.alert_note', coalesce(given_note, ''), true);
  update public.alerts set status = new_status::public.alert_status where id = item_id;
  perform set_config('app.alert_note', '', true);
  return public.staff_item('alerts', item_id);
end $$;

create function public.staff_page(page_slug text) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  perform private.require_editor();
  return private.page((
    select jsonb_agg(jsonb_build_object('id', slug, 'status', 'published', 'body_source', coalesce(body_source, body_html), 'updated_at', updated_at))
    from public.static_pages where slug = page_slug), 2);
end $$;

create function public.save_page(page_slug text, source text, html text, seen_version timestamptz default null) returns jsonb
language plpgsql set search_path = '' as $$
declare
  page public.static_pages;
begin
  perform private.require_editor();
  perform pg_advisory_xact_lock(hashtext(page_slug));
  select * into page from public.static_pages where slug = page_slug for update;
  if source is distinct from coalesce(page.body_source, page.body_html) then
    perform private.require_version(page.updated_at, seen_version);
    insert into public.static_pages (slug, body_source, body_html) values (page_slug, source, html)
    on conflict (slug) do update set body_source = source, body_html = html;
  end if;
  return public.staff_page(page_slug);
end $$;

revoke all on function public.staff_items, public.staff_item, public.save_content, public.delete_draft,
  public.change_alert, public.staff_page, public.save_page from public;
grant execute on function public.staff_items, public.staff_item, public.save_content, public.delete_draft,
  public.change_alert, public.staff_page, public.save_page to authenticated;
