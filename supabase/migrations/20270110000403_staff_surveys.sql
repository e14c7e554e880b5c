-- Until it opens, a published survey can go back to draft. It cannot be closed: residents would see a survey that never ran.
create or replace function private.guard_survey() returns trigger
language plpgsql set search_path = '' as $$
declare
  is_scheduled constant boolean := old.status = 'open' and old.opens_at > now();
begin
  -- An operator may still correct a published survey by SQL.
  if old.status <> 'draft' and current_user = 'authenticated'
    and (new.title, new.kind, new.description, new.opens_at, new.closes_at, new.results_public)
      <> (old.title, old.kind, old.description, old.opens_at, old.closes_at, old.results_public)
  then
    raise exception 'Only a draft survey can be edited.' using hint = 'survey_locked';
  end if;
  if old.status = 'draft' and new.status = 'open' then
    perform private.check_survey_can_open(new);
  elsif old.status = 'open' and new.status = 'closed' and not is_scheduled then
    new.closes_at := least(new.closes_at, now());
  elsif new.status <> old.status and not (is_scheduled and new.status = 'draft') then
    raise exception 'A survey cannot go from % to %.', old.status, new.status using hint = 'illegal_move';
  end if;
  return new;
end $$;

-- A draft's questions are part of its version, so nobody publishes questions that they have not seen.
create function private.touch_draft_survey() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update public.surveys set updated_at = updated_at where id in (old.survey_id, new.survey_id) and status = 'draft';
  return null;
end $$;

create trigger touch_draft_survey after insert or update or delete on public.questions
for each row execute function private.touch_draft_survey();

drop function public.survey_comments;

-- Free text, for editors. In the order of random ids and without times, so nothing points to a person.
create function public.survey_comments(
  survey uuid,
  after_id uuid default '00000000-0000-0000-0000-000000000000',
  page_size int default 20
) returns jsonb language plpgsql stable security definer set search_path = '' as $$
declare
  text_questions constant text[] := array(select id::text from public.questions where survey_id = survey and type = 'text');
begin
  perform private.require_editor();
  return private.page((
    with asked as materialized (
      select id::text, text, row_number() over (order by "order", id) number from public.questions where survey_id = survey
    )
    select jsonb_agg(jsonb_build_object('id', picked.id, 'survey_id', survey, 'texts', (
      select jsonb_agg(jsonb_build_object('number', number, 'question', text, 'answer', answers -> asked.id) order by number)
      from asked where asked.id = any (text_questions) and answers ? asked.id)))
    from (
      select id, answers from public.responses
      where survey_id = survey and id > after_id and answers ?| text_questions order by id limit private.page_limit(page_size)
    ) picked), page_size);
end $$;

revoke all on function public.survey_comments from public;
grant execute on function public.survey_comments to authenticated;
