-- For the benchmark: the storm night, grown to 40 current alerts of 3,000 characters with 20 notes each.
-- Its texts are the night's own words in random order, which compress no better than real prose.
set session_replication_role = replica;
select setseed(0.15);

create temporary table vocabulary as
select array_agg(word) words from (
  select concat_ws(' ', title, description, area) from alerts union all select note from alert_status_changes
) written (prose), regexp_split_to_table(prose, '\s+') word;

create function pg_temp.prose(characters int) returns text language sql as $$
  select left(string_agg(words[1 + floor(random() * cardinality(words))], ' '), characters - 1) || '.'
  from vocabulary, generate_series(1, characters / 3)
$$;

insert into alerts (type, severity, title, area, starts_at, status)
select (enum_range(null::alert_type))[1 + n % 4], (enum_range(null::alert_severity))[1 + n % 2], pg_temp.prose(70), pg_temp.prose(150),
  now() - make_interval(mins => 300 + n), 'active'
from generate_series(1, 40 - (select count(*)::int from alerts where status <> 'resolved')) n;

update alerts set description = pg_temp.prose(3000) where status <> 'resolved';

delete from alert_status_changes using alerts where alerts.id = alert_id and alerts.status <> 'resolved';
insert into alert_status_changes (alert_id, status, note, at)
select id, status, pg_temp.prose(160), now() - make_interval(mins => 15 * n)
from alerts, generate_series(1, 20) n where status <> 'resolved';
