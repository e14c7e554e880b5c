alter table public.events add column published_at timestamptz(3) check (isfinite(published_at));
alter table public.surveys add column published_at timestamptz(3) check (isfinite(published_at));

-- A row that was live before it had this date takes the time of its last change.
create function private.stamp_publication() returns trigger
language plpgsql set search_path = '' as $$
begin
  if tg_op = 'INSERT' then
    new.published_at := coalesce(new.published_at, case when new.status <> 'draft' then new.updated_at end);
  elsif tg_table_name = 'surveys' and new.status = 'draft' then
    -- Only a survey that nobody has seen yet can go back to draft.
    new.published_at := null;
  else
    new.published_at := coalesce(
      new.published_at, case when old.status <> 'draft' then old.updated_at when new.status <> 'draft' then now() end);
  end if;
  return new;
end $$;

-- Triggers run in the order of their names: after `guard`, which would take the date for an edit.
create trigger stamp_publication before insert or update on public.events for each row execute function private.stamp_publication();
create trigger stamp_publication before insert or update on public.surveys for each row execute function private.stamp_publication();

create index alert_timeline_in_order on public.alert_status_changes (alert_id, at, position);
drop index public.alert_timeline;

-- A phone names the rows that it holds by their digests, and is sent only the others.
create function private.with_digest(summary jsonb) returns jsonb
language plpgsql immutable as $$
begin
  return summary || jsonb_build_object('digest', left(encode(decode(md5(summary::text), 'hex'), 'base64'), 8));
end $$;

-- One row, declared as a set: Postgres then folds it into its caller's query instead of starting one per item.
create function private.alert_summary(alert public.alerts) returns setof jsonb
language sql stable as $$
  select private.with_digest(jsonb_build_object(
    'id', alert.id, 'type', alert.type, 'severity', alert.severity, 'title', alert.title, 'area', alert.area,
    'starts_at', alert.starts_at, 'expected_end_at', alert.expected_end_at, 'status', alert.status, 'resolved_at', alert.resolved_at,
    'published_at', coalesce((select at from public.alert_status_changes where alert_id = alert.id order by at limit 1), alert.updated_at),
    'updated_at', greatest(alert.updated_at, (select at from public.alert_status_changes where alert_id = alert.id order by at desc limit 1)),
    'latest_note', (
      select jsonb_build_object('text', note, 'at', at, 'status', status) from public.alert_status_changes
      where alert_id = alert.id and note is not null and status <> 'draft' order by at desc, position desc limit 1)))
$$;

create function private.event_summary(event public.events) returns jsonb
language sql stable as $$
  select private.with_digest(jsonb_build_object(
    'id', event.id, 'title', event.title, 'category', event.category, 'starts_at', event.starts_at, 'ends_at', event.ends_at,
    'venue', event.venue, 'image_key', event.image_key,
    'published_at', coalesce(event.published_at, event.updated_at), 'updated_at', event.updated_at))
$$;

create function private.news_summary(item public.news_items) returns jsonb
language sql stable as $$
  select private.with_digest(jsonb_build_object(
    'id', item.id, 'kind', item.kind, 'title', item.title, 'cover_key', item.cover_key,
    'published_at', item.published_at, 'created_at', item.created_at, 'updated_at', item.updated_at))
$$;

-- To residents a scheduled survey is new when it opens.
create function private.survey_summary(survey public.surveys) returns setof jsonb
language sql stable as $$
  select private.with_digest(jsonb_build_object(
    'id', survey.id, 'title', survey.title, 'kind', survey.kind, 'opens_at', survey.opens_at, 'closes_at', survey.closes_at,
    'status', survey.status, 'results_public', survey.results_public,
    'published_at', greatest(coalesce(survey.published_at, survey.updated_at), survey.opens_at),
    'updated_at', greatest(survey.updated_at, survey.opens_at),
    'question_count', (select count(*) from public.questions where survey_id = survey.id)))
$$;

create function private.whole_event(event public.events) returns jsonb
language sql stable as $$
  select private.event_summary(event) || jsonb_build_object('description', event.description)
$$;

create function private.whole_survey(survey public.surveys) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return (select * from private.survey_summary(survey)) || jsonb_build_object('description', survey.description, 'questions', (
    select coalesce(jsonb_agg(
      jsonb_build_object('id', id, 'type', type, 'text', text, 'options', options, 'required', required) order by "order", id), '[]')
    from public.questions where survey_id = survey.id));
end $$;

create function private.text_mark(description text, entries jsonb[]) returns text
language sql immutable as $$
  select cardinality(entries) || ':' || left(md5(description || to_jsonb(entries)::text), 16)
$$;

-- A caller whose mark still fits the description and the start of the timeline gets only the later entries.
create function private.whole_alert(alert public.alerts, held_mark text default null) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  held constant int := substring(held_mark from '^(\d{1,6}):')::int;
  entries constant jsonb[] := array(
    select jsonb_build_object('status', status, 'note', note, 'at', at, 'changes', changes)
    from public.alert_status_changes where alert_id = alert.id and status <> 'draft' order by at, position);
begin
  return (select * from private.alert_summary(alert))
    || jsonb_build_object('text_mark', private.text_mark(alert.description, entries))
    || case when private.text_mark(alert.description, entries[:held]) = held_mark
      then jsonb_build_object('later_entries', entries[held + 1:])
      else jsonb_build_object('description', alert.description, 'timeline', entries) end;
end $$;

-- With both ends of a foreign key readable, a short URL can nest them without bound. Residents read these through functions.
drop policy follows_alert on public.alert_status_changes;
drop policy follows_survey on public.questions;
create policy editor_reads on public.alert_status_changes for select to authenticated using ((select private.is_editor()));
create policy editor_reads on public.questions for select to authenticated using ((select private.is_editor()));
revoke select on public.alert_status_changes, public.questions from anon;
