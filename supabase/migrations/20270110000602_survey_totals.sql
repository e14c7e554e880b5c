-- The totals of closed surveys, counted by the first call that asks for them.
create table private.survey_totals (survey_id uuid primary key, totals jsonb not null);

-- Surveys share 64 locks, so that an import of any size fits in the lock table.
create function private.totals_lock(survey uuid) returns bigint
language sql immutable return hashtext('survey_totals')::bigint * 64 + (hashtext(survey::text) & 63);

-- The shared lock lasts until the commit, and until then nobody stores totals that would miss this change.
create function private.forget_totals() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if tg_op = 'TRUNCATE' then
    delete from private.survey_totals where true;
  else
    perform pg_advisory_xact_lock_shared(private.totals_lock(survey)) from unnest(array[old.survey_id, new.survey_id]) survey;
    delete from private.survey_totals where survey_id in (old.survey_id, new.survey_id);
  end if;
  return null;
end $$;

create trigger forget_totals after insert or delete or update of survey_id, answers on public.responses
for each row execute function private.forget_totals();
create trigger forget_totals after insert or delete or update on public.questions
for each row execute function private.forget_totals();
create trigger forget_all_totals after truncate on public.responses execute function private.forget_totals();
create trigger forget_all_totals after truncate on public.questions execute function private.forget_totals();

-- Also for an import that turns triggers off.
alter table public.responses enable always trigger forget_totals, enable always trigger forget_all_totals;
alter table public.questions enable always trigger forget_totals, enable always trigger forget_all_totals;

-- One pass over the responses. A percentage is of those who answered that question.
create function private.count_totals(survey uuid) returns jsonb
language plpgsql stable set search_path = '' set jit = off as $$
declare
  counted constant text[] := array(select id::text from public.questions where survey_id = survey and type <> 'text');
begin
  return (
    with given as (
      select key, value, count(*) people from public.responses, jsonb_each(answers)
      where survey_id = survey and key = any (counted) group by key, value
    ), tallies as (
      select key, jsonb_object_agg(label, people) by_label from (
        select key, label, sum(people) people
        from given, jsonb_array_elements_text(case jsonb_typeof(value) when 'array' then value else jsonb_build_array(value) end) label
        where label is not null group by key, label
      ) chosen group by key
    )
    select jsonb_build_object(
      'id', survey,
      'responses', (select count(*) from public.responses where survey_id = survey),
      'questions', coalesce(jsonb_agg(jsonb_build_object('id', id, 'text', text, 'answered', coalesce(answered, 0), 'options', (
        select coalesce(jsonb_agg(jsonb_build_object(
          'label', label, 'count', people, 'percent', round(100 * people / coalesce(answered, 1))) order by place), '[]')
        from unnest(case type when 'scale' then '{1,2,3,4,5}' else options end) with ordinality choice (label, place),
          coalesce((by_label -> label)::numeric, 0) people
      )) order by "order", id), '[]'))
    from public.questions
    left join (select key, sum(people) answered from given group by key) everyone on everyone.key = id::text
    left join tallies on tallies.key = id::text
    where survey_id = survey and type <> 'text');
end $$;

-- No row when the caller may not see the totals.
create or replace function public.survey_results(survey uuid) returns jsonb
language plpgsql volatile security definer set search_path = '' as $$
declare
  is_closed boolean;
  is_public boolean;
  results jsonb;
begin
  select status = 'closed' or (status = 'open' and closes_at < now()), results_public into is_closed, is_public
  from public.surveys where id = survey;
  if not found or not ((is_closed and is_public) or private.is_editor()) then
    return private.page(null, 2);
  end if;

  select totals into results from private.survey_totals where survey_id = survey;
  if not found and is_closed and pg_try_advisory_xact_lock(private.totals_lock(survey)) then
    insert into private.survey_totals values (survey, private.count_totals(survey)) on conflict do nothing returning totals into results;
  end if;
  return private.page(jsonb_build_array(coalesce(results, private.count_totals(survey))), 2);
end $$;
