create type public.survey_kind as enum ('survey', 'consultation');
create type public.survey_status as enum ('draft', 'open', 'closed');
create type public.question_type as enum ('single', 'multi', 'scale', 'text');

create table public.surveys (
  id uuid primary key default gen_random_uuid(),
  title text not null check (private.fits(title, 1, 120)),
  kind public.survey_kind not null default 'survey',
  description text not null default '' check (private.fits(description, 0, 5000)),
  -- Cut, not rounded, so a survey that opens now is open at once.
  opens_at timestamptz(3) not null default date_trunc('milliseconds', now()) check (isfinite(opens_at)),
  closes_at timestamptz(3) not null check (isfinite(closes_at)),
  status public.survey_status not null default 'draft',
  results_public boolean not null default false,
  updated_at timestamptz(3) not null default now(),
  constraint survey_closes_after_opening check (closes_at >= opens_at)
);

create function private.options_fit(options text[]) returns boolean
language sql immutable set search_path = '' as $$
  select cardinality(options) <= 20
    and not exists (select from unnest(options) choice where private.fits(choice, 1, 200) is not true)
$$;

create table public.questions (
  id uuid primary key default gen_random_uuid(),
  survey_id uuid not null references public.surveys on delete cascade,
  "order" int not null default 0,
  type public.question_type not null,
  text text not null check (private.fits(text, 1, 1000)),
  options text[] not null default '{}' check (private.options_fit(options)),
  required boolean not null default false
);

create index surveys_by_deadline on public.surveys (closes_at, id);
create index survey_questions on public.questions (survey_id, "order");

create function private.limit_questions() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform from public.surveys where id = new.survey_id for no key update;
  if (select count(*) from public.questions where survey_id = new.survey_id) > 50 then
    raise exception 'A survey can have at most 50 questions.' using hint = 'too_many_questions';
  end if;
  return null;
end $$;

create function private.check_survey_can_open(survey public.surveys) returns void
language plpgsql set search_path = '' as $$
begin
  if survey.closes_at <= now() then
    raise exception 'A survey needs a deadline in the future.' using hint = 'deadline_passed';
  elsif not exists (select from public.questions where survey_id = survey.id) then
    raise exception 'A survey needs at least one question.' using hint = 'no_questions';
  elsif exists (
    select from public.questions where survey_id = survey.id and type in ('single', 'multi')
      and (select count(distinct private.trimmed(choice)) from unnest(options) choice) < greatest(cardinality(options), 2)
  ) then
    raise exception 'A choice question needs two or more options, all different.' using hint = 'too_few_options';
  end if;
end $$;

create function private.guard_survey() returns trigger
language plpgsql set search_path = '' as $$
begin
  -- An operator may still correct a published survey by SQL.
  if old.status <> 'draft' and current_user = 'authenticated' and to_jsonb(new) - 'status' <> to_jsonb(old) - 'status' then
    raise exception 'Only a draft survey can be edited.' using hint = 'survey_locked';
  end if;
  if old.status = 'draft' and new.status = 'open' then
    perform private.check_survey_can_open(new);
  elsif old.status = 'open' and new.status = 'closed' then
    new.closes_at := least(new.closes_at, now());
    new.opens_at := least(new.opens_at, new.closes_at);
  elsif new.status <> old.status then
    raise exception 'A survey cannot go from % to %.', old.status, new.status using hint = 'illegal_move';
  end if;
  return new;
end $$;

create trigger guard before update on public.surveys for each row execute function private.guard_survey();
create trigger touch before update on public.surveys for each row execute function private.touch();
create trigger limit_questions after insert or update of survey_id on public.questions
for each row execute function private.limit_questions();

-- Locks the survey, so its questions cannot change while it is being opened.
create function private.may_edit_questions(survey uuid) returns boolean
language sql security definer set search_path = '' as $$
  select private.is_editor() and exists (select from public.surveys where id = survey and status = 'draft' for no key update)
$$;

alter table public.surveys enable row level security;
alter table public.questions enable row level security;

create policy anyone_reads on public.surveys for select to anon, authenticated
using (status = 'closed' or (status = 'open' and opens_at <= now()));
create policy editor_reads on public.surveys for select to authenticated using ((select private.is_editor()));
create policy editor_creates on public.surveys for insert to authenticated
with check ((select private.is_editor()) and status = 'draft');
create policy editor_edits on public.surveys for update to authenticated using ((select private.is_editor()));
create policy editor_deletes_drafts on public.surveys for delete to authenticated
using ((select private.is_editor()) and status = 'draft');

create policy follows_survey on public.questions for select to anon, authenticated
using ((select true from public.surveys where surveys.id = survey_id));
create policy editor_creates on public.questions for insert to authenticated with check (private.may_edit_questions(survey_id));
create policy editor_edits on public.questions for update to authenticated using (private.may_edit_questions(survey_id));
create policy editor_deletes on public.questions for delete to authenticated using (private.may_edit_questions(survey_id));

grant select on public.surveys, public.questions to anon, authenticated;
grant insert (id, title, kind, description, opens_at, closes_at, status, results_public),
  update (title, kind, description, opens_at, closes_at, status, results_public),
  delete on public.surveys to authenticated;
grant insert, update, delete on public.questions to authenticated;
grant all on public.surveys, public.questions to service_role;

create function private.survey_json(survey public.surveys) returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  return to_jsonb(survey) || jsonb_build_object('questions', (
    select coalesce(jsonb_agg(to_jsonb(question) - 'survey_id' - 'order' order by "order", id), '[]')
    from public.questions question where survey_id = survey.id));
end $$;

create function public.open_surveys(
  page_size int default 20,
  after_at timestamptz default '-infinity',
  after_id uuid default null
) returns jsonb language plpgsql stable set search_path = '' as $$
begin
  return private.page((
    select jsonb_agg(private.survey_json(survey)) from (
      select survey from public.surveys survey
      where status = 'open' and opens_at <= now() and closes_at >= now() and (closes_at, id) > (after_at, after_id)
      order by closes_at, id limit private.page_limit(page_size)
    ) picked), page_size);
end $$;

-- Past its deadline a survey reads as closed, with no job to close it.
create function public.closed_surveys(
  page_size int default 10,
  after_at timestamptz default 'infinity',
  after_id uuid default null
) returns jsonb language plpgsql stable set search_path = '' as $$
begin
  return private.page((
    select jsonb_agg(private.survey_json(survey)) from (
      select survey from public.surveys survey
      where status <> 'draft' and (status = 'closed' or closes_at < now()) and (closes_at, id) < (after_at, after_id)
      order by closes_at desc, id desc limit private.page_limit(page_size)
    ) picked), page_size);
end $$;

revoke all on function public.open_surveys, public.closed_surveys from public;
grant execute on function public.open_surveys, public.closed_surveys to anon, authenticated, service_role;
