-- For the benchmark: ten years of archive, added to the demo town. Triggers are off, so history is written here.
set session_replication_role = replica;
select setseed(0.27);

create function pg_temp.words(count int) returns text language sql as $$
  select string_agg(substr(md5(random()::text), 1, 3 + (random() * 6)::int), ' ') from generate_series(1, count)
$$;

insert into news_items (kind, title, body_html, cover_key, published_at, created_at, updated_at, status)
select (enum_range(null::news_kind))[1 + n % 3], pg_temp.words(6), repeat('<p>' || pg_temp.words(12) || '</p>', 12),
  case when n % 2 = 0 then 'demo/park.jpg' end, at, at, at,
  case n % 20 when 0 then 'draft' when 1 then 'archived' else 'published' end::publication_status
from (select n, now() - random() * interval '3650 days' as at from generate_series(1, 100000) n) item;

insert into events (title, category, description, venue, starts_at, ends_at, updated_at, status)
select pg_temp.words(4), (enum_range(null::event_category))[1 + n % 3], pg_temp.words(25), pg_temp.words(2),
  at, at + case when n % 50 = 0 then interval '40 days' else interval '2 hours' end, least(at, now()),
  case n % 20 when 1 then 'archived' else 'published' end::publication_status
from (select n, now() + interval '30 days' - random() * interval '3650 days' as at from generate_series(1, 20000) n) item;

with added as (
  insert into alerts (type, severity, title, description, area, starts_at, updated_at, resolved_at, status)
  select (enum_range(null::alert_type))[1 + n % 4], (enum_range(null::alert_severity))[1 + n % 3], pg_temp.words(5),
    pg_temp.words(25), pg_temp.words(3), at - interval '5 hours', at, case when n > 5 then at end,
    case when n > 5 then 'resolved' else 'in_progress' end::alert_status
  from (select n, now() - random() * interval '3650 days' as at from generate_series(1, 20000) n) item
  returning *
)
insert into alert_status_changes (alert_id, status, note, at)
select id, 'active', null, starts_at from added union all select id, status, pg_temp.words(8), updated_at from added;

with added as (
  insert into surveys (id, title, opens_at, closes_at, updated_at, status, results_public)
  select md5('survey' || n)::uuid, pg_temp.words(5), at - interval '20 days', at, at, 'closed', true
  from (select n, now() - make_interval(days => 30 + 12 * n) as at from generate_series(1, 300) n) item
  returning id
)
insert into questions (survey_id, "order", type, text, options, required)
select added.id, "order", type, text, options, required from added, questions where survey_id = '5a27e700-0000-4000-8000-000000000001';

insert into responses (survey_id, answers)
select survey_id, jsonb_object_agg(id, case type
  when 'single' then to_jsonb(options[1 + floor(random() * 3)])
  when 'multi' then to_jsonb(options[1 + floor(random() * 2) : 2 + floor(random() * 3)])
  when 'scale' then to_jsonb(1 + floor(random() * 5)::int)
  else to_jsonb(pg_temp.words(10)) end)
from (values ('survey1', 2000), ('survey2', 20000)) size (name, responses), generate_series(1, responses) n, questions
where survey_id = md5(name)::uuid group by survey_id, n;

insert into auth.users (id, email) select md5('user' || n)::uuid, n || '@large.example' from generate_series(1, 5000) n;
insert into users (id, email) select id, email from auth.users on conflict do nothing;

with added as (
  insert into reports (number, user_id, category, department_id, description, address, status, created_at, updated_at)
  select 'R-2000-' || lpad(n::text, 6, '0'), md5(case when n % 300 = 0 then 'neighbour' else 'user' || 1 + n % 5000 end)::uuid,
    category, private.department_for(category), pg_temp.words(10), pg_temp.words(3),
    case when n % 97 = 0 then 'accepted' else 'resolved' end::report_status, at, at
  from (
    select n, (enum_range(null::report_category))[1 + n % 5] category, now() - random() * interval '3650 days' as at
    from generate_series(1, 100000) n
  ) item
  returning *
)
insert into report_updates (report_id, status, reply, at)
select id, 'submitted', null, created_at from added union all select id, status, pg_temp.words(6), created_at from added;

-- Rows without files. They last until the next reset, so no demo account gets any.
with added as (
  update reports set photo_keys = array[format('%s/%s/photo.jpg', user_id, id)]
  where user_id in (select id from users where email like '%@large.example')
  returning photo_keys
)
insert into storage.objects (bucket_id, name) select 'report-photos', photo_keys[1] from added;

insert into devices (id, topics) select md5('device' || n), '{alerts}' from generate_series(1, 50000) n;

insert into private.push_feed (record_id, topic, user_id, payload)
select gen_random_uuid(), case when n % 100 = 0 then 'news' end, case when n % 100 <> 0 then md5('user' || 1 + n % 5000)::uuid end,
  jsonb_build_object('title', pg_temp.words(5), 'item_id', gen_random_uuid(), 'at', now())
from generate_series(1, 20000) n;
