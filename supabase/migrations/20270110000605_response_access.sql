-- The API nests rows along every foreign key that a caller can read. Without survey_id, no path leads from a survey
-- to its responses and back.
revoke select on public.responses from authenticated;
grant select (id, answers, submitted_at) on public.responses to authenticated;

-- It picks the caller's own rows itself.
alter function public.my_responses security definer;

-- Safe to repeat, even after the deadline: it answers with the response that counts.
create or replace function public.submit_response(survey uuid, given_answers jsonb) returns jsonb
language plpgsql set search_path = '' as $$
begin
  insert into public.responses (survey_id, answers)
  select survey, given_answers where survey is null or public.my_responses(survey) -> 'rows' = '[]'
  on conflict do nothing;
  return public.my_responses(survey);
end $$;
