-- Picks a bounded set of candidates, with spares for a phone that stays offline. The app decides
-- what shows. A caller that already holds this content gets only the time.
create function public.dashboard(known_hash text default null) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  day_ago constant timestamptz := now()::timestamptz(3) - interval '24 hours';
  clock constant jsonb := jsonb_build_object('server_time', now()::timestamptz(3));
  content jsonb;
  hash text;
begin
  content := jsonb_build_object(
    'alerts', jsonb_build_object(
      'total', (select count(*) from public.alerts where status in ('active', 'in_progress')),
      'current', public.current_alerts(100) - 'server_time',
      'resolved', public.resolved_alerts(50, within_hours => 24) - 'server_time'),
    'events', jsonb_build_object(
      'total', (select count(*) from public.events where status = 'published' and ends_at >= now()),
      'running', public.upcoming_events(6, starting_before => day_ago) - 'server_time',
      'starting', public.upcoming_events(12, after_at => day_ago - interval '1 microsecond') - 'server_time'),
    'news', jsonb_build_object(
      'total', (select count(*) from public.news_items where status = 'published' and published_at >= now() - interval '168 hours'),
      'latest', public.latest_news(6) - 'server_time'),
    'surveys', jsonb_build_object(
      'total', (select count(*) from public.surveys where status = 'open' and opens_at <= now() and closes_at >= now()),
      'open', public.open_surveys(10) - 'server_time'));
  hash := md5(content::text);
  return case when hash = known_hash then clock else clock || content || jsonb_build_object('hash', hash) end;
end $$;

-- One item in the shape that its lists use; no row when the caller may not see it.
create function public.content_item(topic text, item_id uuid) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  found_rows jsonb;
begin
  case topic
    when 'alerts' then select jsonb_agg(private.alert_json(item)) into found_rows from public.alerts item where id = item_id;
    when 'events' then select jsonb_agg(item) into found_rows from public.events item where id = item_id;
    when 'news' then select jsonb_agg(private.news_json(item)) into found_rows from public.news_items item where id = item_id;
    when 'surveys' then select jsonb_agg(private.survey_json(item)) into found_rows from public.surveys item where id = item_id;
    else raise exception 'The topic must be alerts, events, news or surveys.';
  end case;
  return private.page(found_rows, 2);
end $$;

revoke all on function public.dashboard, public.content_item from public;
grant execute on function public.dashboard, public.content_item to anon, authenticated, service_role;
