create table public.responses (
  id uuid primary key default gen_random_uuid(),
  survey_id uuid not null references public.surveys on delete cascade,
  user_id uuid default auth.uid() references public.users on delete set null,
  -- By question id: an option, a list of options, a number from 1 to 5, or text.
  answers jsonb not null,
  submitted_at timestamptz(3) not null default now(),
  unique (survey_id, user_id)
);

create index responses_by_user on public.responses (user_id, submitted_at);
create index responses_by_survey on public.responses (survey_id, id);

create function private.is_valid_answer(question public.questions, answer jsonb) returns boolean
language sql immutable set search_path = '' as $$
  select case
    when question.id is null then false
    when answer is null then not question.required
    when question.type = 'scale' then answer::text in ('1', '2', '3', '4', '5')
    when question.type = 'multi' and jsonb_typeof(answer) = 'array' then
      answer <> '[]' and answer <@ to_jsonb(question.options)
      and (select count(distinct choice) = count(*) from jsonb_array_elements(answer) choice)
    when jsonb_typeof(answer) <> 'string' then false
    when question.type = 'single' then answer #>> '{}' = any (question.options)
    else question.type = 'text' and private.fits(answer #>> '{}', 1, 1000)
  end
$$;

create function private.guard_response() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  -- An operator may import responses to a closed survey. The lock lets none slip in as it closes.
  if auth.uid() is not null and not exists (
    select from public.surveys where id = new.survey_id and status = 'open' and now() between opens_at and closes_at for share
  ) then
    raise exception 'This survey has closed.' using hint = 'survey_closed';
  end if;
  if jsonb_typeof(new.answers) <> 'object' or new.answers = '{}' or exists (
    select from (select id, question from public.questions question where survey_id = new.survey_id) asked
    full join jsonb_each(new.answers) answer on answer.key = asked.id::text
    where not private.is_valid_answer(asked.question, answer.value)
  ) then
    raise exception 'The answers do not fit the questions.' using hint = 'invalid';
  end if;
  return new;
end $$;

create trigger guard before insert on public.responses for each row execute function private.guard_response();

alter table public.responses enable row level security;

create policy owner_reads on public.responses for select to authenticated using (user_id = (select auth.uid()));
create policy owner_responds on public.responses for insert to authenticated with check (user_id = (select auth.uid()));

grant select, insert (survey_id, user_id, answers) on public.responses to authenticated;
grant all on public.responses to service_role;

-- Answers as pairs, since their keys are ids and must not be recased as column names are.
create function private.response_json(response public.responses) returns jsonb
language sql stable set search_path = '' as $$
  select jsonb_build_object(
    'id', response.survey_id, 'submitted_at', response.submitted_at,
    'answers', (select jsonb_agg(jsonb_build_array(key, value)) from jsonb_each(response.answers)))
$$;

create function public.my_responses(only_survey uuid default null) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return private.page((
    select jsonb_agg(private.response_json(response)) from (
      select response from public.responses response
      where user_id = auth.uid() and (only_survey is null or survey_id = only_survey)
      order by submitted_at desc, survey_id desc limit 50
    ) picked), 50);
end $$;

-- Safe to repeat, even after the deadline: it answers with the response that counts.
create function public.submit_response(survey uuid, given_answers jsonb) returns jsonb
language plpgsql set search_path = '' as $$
begin
  insert into public.responses (survey_id, answers)
  select survey, given_answers where not exists (select from public.responses where survey_id = survey and user_id = auth.uid())
  on conflict do nothing;
  return public.my_responses(survey);
end $$;

revoke all on function public.my_responses, public.submit_response from public;
grant execute on function public.my_responses, public.submit_response to authenticated;
