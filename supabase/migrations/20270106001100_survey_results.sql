-- A percentage is of those who answered that question. No row when the caller may not see the totals.
create function public.survey_results(survey uuid) returns jsonb
language plpgsql stable security definer set search_path = '' set jit = off as $$
begin
  return private.page((
    select jsonb_build_array(jsonb_build_object(
      'id', survey,
      'responses', (select count(*) from public.responses where survey_id = survey),
      'questions', (
        select coalesce(jsonb_agg(totals order by question."order", question.id), '[]')
        from public.questions question, lateral (
          with given as (
            select answers -> question.id::text answer, count(*) people from public.responses
            where survey_id = survey and answers ? question.id::text group by 1
          ), tally as (
            select label, place, (select coalesce(sum(people), 0) from given where answer ? label or answer::text = label) people
            from unnest(case question.type when 'scale' then '{1,2,3,4,5}' else question.options end) with ordinality choice (label, place)
          )
          select jsonb_build_object('id', question.id, 'text', question.text, 'answered', answered, 'options', (
            select coalesce(jsonb_agg(jsonb_build_object(
              'label', label, 'count', people, 'percent', round(100 * people / greatest(answered, 1))) order by place), '[]')
            from tally)) totals
          from (select coalesce(sum(people), 0) answered from given) everyone
        ) counted
        where question.survey_id = survey and question.type <> 'text')))
    from public.surveys
    where id = survey
      and (private.is_editor() or (results_public and (status = 'closed' or (status = 'open' and closes_at < now()))))
  ), 2);
end $$;

-- Free text, for editors. In the order of random ids and without times, so nothing points to a person.
create function public.survey_comments(survey uuid, after_id uuid default '00000000-0000-0000-0000-000000000000')
returns jsonb language plpgsql stable security definer set search_path = '' as $$
declare
  text_questions constant text[] := array(select id::text from public.questions where survey_id = survey and type = 'text');
begin
  perform private.require_editor();
  return private.page((
    select jsonb_agg(jsonb_build_object('id', picked.id, 'survey_id', survey, 'texts', (
      select jsonb_agg(jsonb_build_object('question', text, 'answer', answers -> id::text) order by "order")
      from public.questions where survey_id = survey and type = 'text' and answers ? id::text)))
    from (
      select id, answers from public.responses
      where survey_id = survey and id > after_id and answers ?| text_questions order by id limit 20
    ) picked), 20);
end $$;

revoke all on function public.survey_results, public.survey_comments from public;
grant execute on function public.survey_results to anon, authenticated;
grant execute on function public.survey_comments to authenticated;
