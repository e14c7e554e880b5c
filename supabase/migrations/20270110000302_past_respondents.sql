-- The API nests tables along their foreign keys, and users(responses(users(…))) would multiply at each level.
alter table public.responses drop constraint responses_user_id_fkey,
  add constraint responses_user_id_fkey foreign key (user_id) references auth.users on delete set null;

-- Who answered an open survey and then deleted their account, so that a new account cannot answer again.
-- One sorted list for each survey, so that neither a time nor an order ties a hash to its answers.
create table private.past_respondents (
  survey_id uuid primary key references public.surveys on delete cascade,
  hash_key bytea not null default uuid_send(gen_random_uuid()) || uuid_send(gen_random_uuid()),
  address_hashes bytea[] not null default '{}'
);

create function private.address_hash(hash_key bytea, address text) returns bytea
language sql stable set search_path = '' as $$
  select sha256(hash_key || convert_to(lower(address), 'UTF8'))
$$;

create function private.takes_responses(survey uuid) returns boolean
language sql stable set search_path = '' as $$
  select exists (select from public.surveys where id = survey and status = 'open' and now() <= closes_at)
$$;

create function private.remember_respondent() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  answered constant uuid[] := array(
    select survey_id from public.responses where user_id = old.id and private.takes_responses(survey_id) order by 1);
begin
  insert into private.past_respondents (survey_id) select unnest(answered) on conflict do nothing;
  update private.past_respondents
  set address_hashes = array(select unnest(address_hashes || private.address_hash(hash_key, old.email)) order by 1)
  where survey_id = any (answered);
  return old;
end $$;

create trigger remember_respondent before delete on auth.users
for each row when (old.email is not null) execute function private.remember_respondent();

create function private.refuse_past_respondent() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if exists (
    select from private.past_respondents, public.users
    where survey_id = new.survey_id and users.id = new.user_id
      and private.address_hash(hash_key, email) = any (address_hashes)
  ) then
    raise exception 'You have already responded.' using hint = 'responded_before';
  end if;
  return new;
end $$;

create trigger refuse_past_respondent before insert on public.responses
for each row when (new.user_id is not null) execute function private.refuse_past_respondent();

-- No job runs at a deadline. Instead the feed's reply asks a running app to call `notify`, which drops the hashes.
create function private.has_expired_respondents() returns boolean
language plpgsql stable security definer set search_path = '' as $$
begin
  return exists (select from private.past_respondents where not private.takes_responses(survey_id));
end $$;

create function private.forget_expired_respondents() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  delete from private.past_respondents where not private.takes_responses(survey_id);
  return null;
end $$;

create trigger forget_respondents after update on public.surveys
for each statement execute function private.forget_expired_respondents();

-- Every call of `notify` updates this table, even when it finds nothing to send.
create trigger forget_respondents after update on private.push_records
for each statement execute function private.forget_expired_respondents();
