-- A body is HTML if it was imported as such. A source whose tags reached residents as tags counts as HTML too.
create function private.editable_body(html text, source text) returns jsonb
language sql immutable set search_path = '' as $$
  select jsonb_build_object('body', case
    when (source is null and html <> '') or (source ~ '</\w+>' and html !~ '&lt;/')
    then jsonb_build_object('text', html, 'is_html', true)
    else jsonb_build_object('text', coalesce(source, ''), 'is_html', false) end)
$$;

-- An item as its form needs it, or null.
create or replace function private.editable_json(topic text, item_id uuid) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  case private.content_table(topic)
    when 'public.alerts'::regclass then
      return (
        select to_jsonb(alert) || jsonb_build_object('timeline', (
          select coalesce(jsonb_agg(to_jsonb(entry) - 'alert_id' - 'position' order by at, position), '[]')
          from public.alert_status_changes entry where alert_id = item_id and status <> 'draft'))
        from public.alerts alert where id = item_id);
    when 'public.events'::regclass then
      return (select to_jsonb(event) from public.events event where id = item_id);
    when 'public.news_items'::regclass then
      return (
        select to_jsonb(item) - 'body_html' - 'body_source' || private.editable_body(body_html, body_source)
        from public.news_items item where id = item_id);
    else
      return (
        select to_jsonb(survey) || jsonb_build_object('questions', (
          select coalesce(jsonb_agg(jsonb_build_object(
            'id', id, 'type', type, 'text', text, 'options', options, 'required', required) order by "order", id), '[]')
          from public.questions where survey_id = item_id))
        from public.surveys survey where id = item_id);
  end case;
end $$;

-- Locks the item. `is_unchanged`: it already holds these fields. Both are null if there is no such item.
create function private.lock_content(topic text, item_id uuid, fields jsonb, out version timestamptz, out is_unchanged boolean)
language plpgsql set search_path = '' as $$
begin
  perform pg_advisory_xact_lock(hashtext(item_id::text));
  execute format('select updated_at, item is not distinct from jsonb_populate_record(item, $2) from %s item where id = $1 for update',
    private.content_table(topic))
  into version, is_unchanged using item_id, fields;
  if is_unchanged and fields ? 'questions' then
    is_unchanged := fields -> 'questions' = private.editable_json(topic, item_id) -> 'questions';
  end if;
end $$;

create function private.column_list(fields jsonb) returns text
language sql immutable set search_path = '' as $$
  select string_agg(quote_ident(name), ', ') from jsonb_object_keys(fields - 'questions') name
$$;

-- For a locked item. A new one starts as a draft, since opening a survey checks its questions.
create function private.write_content(topic text, item_id uuid, fields jsonb, is_new boolean) returns void
language plpgsql set search_path = '' as $$
declare
  target constant regclass := private.content_table(topic);
  changes constant jsonb := case when is_new then jsonb_strip_nulls(jsonb_build_object('status', fields -> 'status')) else fields end;
begin
  if is_new then
    execute format('insert into %1$s (id, %2$s) select $1, %2$s from jsonb_populate_record(null::%1$s, $2)',
      target, private.column_list(fields - 'status'))
    using item_id, fields;
  end if;
  if fields ? 'questions' then
    perform private.replace_questions(item_id, fields -> 'questions');
  end if;
  -- One update, so one save makes one timeline entry and one notification. It always moves the version.
  execute format('update %1$s item set (%2$s) = (select %2$s from jsonb_populate_record(item, $2)) where id = $1',
    target, private.column_list(changes || '{"status": null}'))
  using item_id, changes;
end $$;

-- Creates, edits, publishes or archives in one transaction, under the caller's own grants and policies.
-- The id is the caller's, and a save that changes nothing does nothing, so a retry is harmless.
create or replace function public.save_content(topic text, item_id uuid, fields jsonb, seen_version timestamptz default null)
returns jsonb language plpgsql set search_path = '' as $$
declare
  locked record;
begin
  select * into locked from private.lock_content(topic, item_id, fields);
  if locked.is_unchanged is not true then
    perform private.require_version(locked.version, seen_version);
    perform private.write_content(topic, item_id, fields, locked.version is null);
  end if;
  return public.staff_item(topic, item_id);
end $$;

drop function public.change_alert;

-- As save_content, with a note. The change's id is the caller's, and becomes the id of its timeline entry.
create function public.change_alert(
  item_id uuid,
  change_id uuid,
  fields jsonb default '{}',
  note text default '',
  notify boolean default false,
  seen_version timestamptz default null
) returns jsonb language plpgsql set search_path = '' as $$
declare
  given_note constant text := nullif(private.trimmed(note), '');
  locked record;
  earlier public.alert_status_changes;
begin
  select * into locked from private.lock_content('alerts', item_id, fields);
  select * into earlier from public.alert_status_changes where id = change_id and alert_id = item_id;
  if found then
    -- Success would tell the editor that words typed since the first try are saved.
    if not locked.is_unchanged or earlier.note is distinct from given_note then
      raise exception 'A different change was already saved under this id.' using hint = 'already_saved';
    end if;
  elsif given_note is not null or locked.is_unchanged is not true then
    perform private.require_version(locked.version, seen_version);
    perform set_config('app.alert_note', coalesce(given_note, ''), true),
      set_config('app.alert_notify', (notify is true)::text, true),
      set_config('app.alert_change_id', change_id::text, true);
    perform private.write_content('alerts', item_id, fields, locked.version is null);
    perform set_config(name, '', true) from unnest('{app.alert_note,app.alert_notify,app.alert_change_id}'::text[]) name;
  end if;
  return public.staff_item('alerts', item_id);
end $$;

drop function public.delete_draft;

-- Only the version that the editor saw, so a colleague's later work is not deleted unseen.
create function public.delete_draft(topic text, item_id uuid, seen_version timestamptz) returns jsonb
language plpgsql set search_path = '' as $$
declare
  version constant timestamptz := (private.lock_content(topic, item_id, '{}')).version;
begin
  if version is not null then
    perform private.require_version(version, seen_version);
    execute format('delete from %s where id = $1', private.content_table(topic)) using item_id;
    if private.editable_json(topic, item_id) is not null then
      raise exception 'Only a draft can be deleted.' using hint = 'illegal_move';
    end if;
  end if;
  return public.staff_item(topic, item_id);
end $$;

create or replace function public.staff_page(page_slug text) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  perform private.require_editor();
  return private.page((
    select jsonb_agg(jsonb_build_object('id', slug, 'status', 'published', 'updated_at', updated_at)
      || private.editable_body(body_html, body_source))
    from public.static_pages where slug = page_slug), 2);
end $$;

-- `source` is null for a page that is edited as HTML.
create or replace function public.save_page(page_slug text, source text, html text, seen_version timestamptz default null)
returns jsonb language plpgsql set search_path = '' as $$
declare
  page public.static_pages;
begin
  perform private.require_editor();
  perform pg_advisory_xact_lock(hashtext(page_slug));
  select * into page from public.static_pages where slug = page_slug for update;
  if (source, html) is distinct from (page.body_source, page.body_html) then
    perform private.require_version(page.updated_at, seen_version);
    insert into public.static_pages (slug, body_source, body_html) values (page_slug, source, html)
    on conflict (slug) do update set body_source = source, body_html = html;
  end if;
  return public.staff_page(page_slug);
end $$;

-- Only editors are held to this: an operator may import an item whose text follows later.
create function private.require_body() returns trigger
language plpgsql set search_path = '' as $$
begin
  if current_user = 'authenticated' and new.body_html !~* '<img'
    and not private.fits(regexp_replace(new.body_html, '<[^>]*>|&nbsp;', '', 'g'), 1, 400000)
  then
    raise exception 'Residents would see an empty page.' using hint = 'empty_body';
  end if;
  return new;
end $$;

create trigger require_body before insert or update on public.static_pages
for each row execute function private.require_body();
create trigger require_body_when_created before insert on public.news_items
for each row when (new.status = 'published') execute function private.require_body();
create trigger require_body_when_changed before update on public.news_items
for each row when (new.status = 'published' and (old.status <> 'published' or new.body_html <> old.body_html))
execute function private.require_body();

revoke all on function public.change_alert, public.delete_draft from public;
grant execute on function public.change_alert, public.delete_draft to authenticated;
