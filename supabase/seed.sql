-- Riverton, an invented town for local use only. Every date is relative to the moment of loading.

insert into public.alerts (id, type, severity, title, description, area, starts_at, expected_end_at, status, updated_at)
select ('a1e27000-0000-4000-8000-00000000000' || n)::uuid, type::public.alert_type, severity::public.alert_severity,
  title, description, area, starts_at, expected_end_at, status::public.alert_status, updated_at
from (select date_bin('10 minutes', now(), date_trunc('day', now())) as lately, date_trunc('day', now()) as today) clock,
lateral (values
  (1, 'outage', 'critical', 'No water in the Old Town',
    E'A main has burst under Mill Street, and the supply is off while it is repaired.\n\nWhen the water returns it may run cloudy. Let the cold tap run until it clears.',
    'Market Square, Mill Street', lately - interval '2 hours', lately + interval '3 hours', 'in_progress', lately - interval '80 minutes'),
  (2, 'disruption', 'warning', 'North bridge closed to cars',
    'The deck is being resurfaced. The footway stays open, and bus 4 goes by Station Road.',
    'Quay Road', today + interval '2 days 8 hours', null, 'active', lately - interval '1 day'),
  (3, 'fault', 'info', 'Street lights out in the park',
    'A damaged cable has put out the lamps along the pond. After dark, please use the path by the school.',
    'Linden Park', lately - interval '26 hours', null, 'active', lately - interval '25 hours'),
  (4, 'outage', 'warning', 'Power cut in Hillside',
    'A fallen branch brought down the line on Orchard Lane.',
    'Orchard Lane, Hill Road', today - interval '3 days 15 hours', today - interval '3 days 9 hours', 'resolved', today - interval '3 days 10 hours')
) alert (n, type, severity, title, description, area, starts_at, expected_end_at, status, updated_at);

update public.alert_status_changes set note = case right(alert_id::text, 1)
  when '1' then 'The crew has found the break and started digging.'
  when '2' then 'The diversion will be signposted the evening before.'
  when '3' then 'A new cable has been ordered.'
  else 'Power is back in every home.' end
where alert_id::text like 'a1e27000-%';

insert into public.alert_status_changes (alert_id, status, note, at)
select id, change.status::public.alert_status, note, starts_at + delay
from public.alerts join (values
  ('No water in the Old Town', 'active', 'A repair crew is on its way.', interval '5 minutes'),
  ('No water in the Old Town', 'in_progress', 'A water tanker stands by the school gate.', interval '90 minutes'),
  ('Power cut in Hillside', 'active', 'The grid operator has been called.', interval '10 minutes')
) change (title, status, note, delay) using (title);

insert into public.events (title, category, description, starts_at, ends_at, venue, image_key, status)
select title, category::public.event_category, description, starts_at, starts_at + length, venue, 'demo/' || picture || '.jpg', 'published'
from (select date_trunc('day', now()) as today) clock,
lateral (values
  ('Winter concert', 'cultural', 'The town band and the school choir share the stage. Entry is free, and the hall has a hearing loop.', date_trunc('hour', now()), interval '3 hours', 'Town hall', 'concert'),
  ('Seniors’ coffee morning', 'social', 'Coffee, cake and company. Volunteers can help with phones and forms.', today + interval '1 day 10 hours', interval '2 hours', 'Library', 'mill'),
  ('Riverside 5 km run', 'sporting', 'A flat, timed course along the towpath. Numbers are handed out from 09:00. Walkers are welcome.', today + interval '3 days 9.5 hours', interval '90 minutes', 'Boathouse', 'river'),
  ('Town fair', 'social', 'Stalls, rides and music fill the square from morning to night.', today + interval '6 days', interval '1 day', 'Market Square', 'town-hall'),
  ('Repair café', 'social', 'Bring a broken lamp, toy or jacket, and mend it with a neighbour who knows how.', today + interval '8 days 14 hours', interval '3 hours', 'Community centre', null),
  ('Riverton in old photographs', 'cultural', 'A century of streets, floods and fairs, from residents’ own albums.', today + interval '12 days 10 hours', interval '30 days 7 hours', 'Mill gallery', 'mill'),
  ('Junior football cup', 'sporting', 'Eight school teams play over two days. The final starts at 15:00 on the second.', today + interval '17 days 9 hours', interval '32 hours', 'Sports hall', 'park'),
  ('Farmers’ market', 'social', 'Bread, cheese and vegetables from the valley.', today + interval '24 days 8 hours', interval '5 hours', 'Market Square', 'town-hall'),
  ('Lantern walk', 'social', 'A family walk from the square to the river.', today - interval '5 days 7 hours', interval '2 hours', 'Market Square', 'river'),
  ('Table tennis open', 'sporting', 'Singles and doubles for all ages.', today - interval '19 days 14 hours', interval '6 hours', 'Sports hall', null),
  ('Organ recital', 'cultural', 'The first recital on the restored organ.', today - interval '40 days 5 hours', interval '90 minutes', 'St Anne’s church', 'concert')
) event (title, category, description, starts_at, length, venue, picture);

insert into public.news_items (kind, title, body_html, cover_key, published_at, created_at, updated_at, status)
select kind::public.news_kind, title, body, 'demo/' || picture || '.jpg', now() - age, now() - age, now() - age, 'published'
from (
  values
  ('announcement', 'New waste collection days from next month',
    '<p>Collection moves to new days so that the lorries avoid the school run.</p><h2>Your new day</h2><table><tr><th>District</th><th>Waste</th><th>Recycling</th></tr><tr><td>Old Town</td><td>Monday</td><td>Thursday</td></tr><tr><td>Hillside</td><td>Tuesday</td><td>Friday</td></tr></table><p>Put bins out by <strong>06:30</strong>. See the <a href="https://example.org/waste">full calendar</a>.</p>',
    'river', interval '2 hours'),
  ('news', 'Council adopts this year’s budget',
    '<p>The council passed the budget by 14 votes to 3. Local taxes stay as they are.</p><h2>The largest projects</h2><ul><li>New water mains in the Old Town</li><li>A roof for the primary school</li><li>Renewal of Linden Park</li></ul>',
    'town-hall', interval '1 day'),
  ('article', 'How the old mill became a library',
    '<p>The wheel stopped in 1962, and for forty years the mill held only pigeons.</p><p>Then residents raised the money for a roof. Today the grain loft is the reading room, and the millstones flank the door.</p>',
    null, interval '4 days')
  union all
  select kind, format(title, place), format(body, place), picture, make_interval(days => 5 + 3 * (district.n::int * 7 - 7 + story.n))
  from (values
    (1, 'news', 'Forty new trees for %s', '<p>Limes and field maples have been planted in %s. Neighbours can adopt one and water it through its first summer.</p>', 'park'),
    (2, 'announcement', 'Street cleaning in %s', '<p>Please move cars off the streets of %s between 07:00 and 12:00 on the signposted day.</p>', null),
    (3, 'article', 'A walk through %s', '<p>An hour on foot takes in the oldest houses of %s. The library has a free map.</p>', 'mill'),
    (4, 'news', 'Safer crossings open in %s', '<p>Two raised, lit crossings are now in use on the school route through %s.</p>', 'town-hall'),
    (5, 'announcement', 'Bulky waste pick-up in %s', '<p>Furniture and mattresses are collected free of charge in %s this month. Paint and batteries go to the depot.</p>', null),
    (6, 'article', 'The volunteers who look after %s', '<p>Every other Saturday a dozen neighbours clear the paths of %s. Gloves and tea are provided.</p>', 'river'),
    (7, 'announcement', 'Meet your councillors in %s', '<p>Councillors hold an open evening for %s. No appointment is needed.</p>', 'town-hall')
  ) story (n, kind, title, body, picture),
  unnest(array['Hillside', 'the Old Town', 'Quayside', 'Millbrook', 'Eastfield', 'the Station Quarter']) with ordinality district (place, n)
) item (kind, title, body, picture, age);

insert into public.static_pages (slug, body_source, body_html)
select slug,
  string_agg(concat('## ' || heading || E'\n\n', paragraph), E'\n\n' order by position),
  string_agg(concat('<h2>' || heading || '</h2>', '<p>', paragraph, '</p>'), '' order by position)
from (values
  ('accessibility', 1, null, 'Riverton is an invented town, and this is a sample of a declaration. The town wants everyone to be able to use this app.'),
  ('accessibility', 2, 'What you can do', 'Text follows the size set on your phone, up to twice the usual. Every button has a spoken name, and the app follows your choice of light or dark.'),
  ('accessibility', 3, 'What is not accessible yet', 'Some pictures in older articles have no description. The pin on the report form is easier to place by sight; you can type an address instead.'),
  ('accessibility', 4, 'Tell us about a barrier', 'Write to access@riverton.example or call 0808 157 0142. We answer within ten working days, and can send any content in another form.'),
  ('privacy', 1, null, 'Riverton is an invented town, and this is a sample of a notice. Riverton Town Council is responsible for the data that this app stores.'),
  ('privacy', 2, 'Reading', 'You need no account to read, and the app has no advertising or tracking. My streets and unsent drafts stay on your phone. If you turn on notifications or sign in, we keep a random number for your installation and the topics you chose.'),
  ('privacy', 3, 'Reports and surveys', 'When you sign in we keep your e-mail address. The text, photos and place of a report go to the department that handles it, and are deleted two years after it is closed. Editors see survey answers without names.'),
  ('privacy', 4, 'Deleting your account', 'Open More, then Account, then Delete account. Your reports and photos go with it, and your survey answers stay with no link to you. While a survey that you answered is open, we keep a keyed hash of your address so that it cannot answer twice. The hash has no link to your answers, and goes when the survey closes.'),
  ('privacy', 5, 'Your rights', 'For a copy of your data, a correction or a complaint, write to privacy@riverton.example or call 0808 157 0142.')
) section (slug, position, heading, paragraph)
group by slug;

insert into public.surveys (id, title, kind, description, opens_at, closes_at, status, results_public) values
  ('5a27e700-0000-4000-8000-000000000001', 'What should Linden Park get first?', 'consultation',
    'The budget has money for one large improvement to the park this year. Your answers go to the council before it decides.',
    now() - interval '12 days', date_trunc('day', now()) + interval '2 days 23:59', 'open', true),
  ('5a27e700-0000-4000-8000-000000000002', 'How do you get around town?', 'survey',
    'The answers shaped the new bus timetable.',
    now() - interval '50 days', date_trunc('day', now()) - interval '20 days 1 minute', 'closed', true);

insert into public.questions (survey_id, "order", type, text, options, required) values
  ('5a27e700-0000-4000-8000-000000000001', 1, 'single', 'What should come first?', '{A playground,More trees,A cycle path}', true),
  ('5a27e700-0000-4000-8000-000000000001', 2, 'multi', 'When do you use the park?', '{Mornings,Afternoons,Evenings,Weekends}', false),
  ('5a27e700-0000-4000-8000-000000000001', 3, 'scale', 'How do you rate the park today?', '{}', true),
  ('5a27e700-0000-4000-8000-000000000001', 4, 'text', 'Anything else the council should know?', '{}', false),
  ('5a27e700-0000-4000-8000-000000000002', 1, 'single', 'How do you usually travel?', '{On foot,By bicycle,By bus,By car}', true),
  ('5a27e700-0000-4000-8000-000000000002', 2, 'scale', 'How do you rate the buses?', '{}', true);

insert into public.responses (survey_id, answers, submitted_at)
select survey_id,
  jsonb_object_agg(id, case type when 'scale' then to_jsonb(least(5, 1 + n % 3 + n % 4)) else to_jsonb(options[1 + n % 13 % 7 % 4]) end),
  now() - interval '30 days'
from public.questions, generate_series(1, 64) n
where survey_id = '5a27e700-0000-4000-8000-000000000002' group by survey_id, n;

-- Auth reads the token columns as text, and fails on null.
insert into auth.users (id, instance_id, aud, role, email, email_confirmed_at, created_at, updated_at,
  raw_app_meta_data, raw_user_meta_data, confirmation_token, recovery_token, email_change, email_change_token_new)
select md5(name)::uuid, '00000000-0000-0000-0000-000000000000', 'authenticated', 'authenticated', name || '@riverton.example',
  now(), now(), now(), '{"provider": "email", "providers": ["email"]}', '{}', '', '', '', ''
from unnest(array['resident', 'neighbour', 'editor', 'roads', 'lighting']) name;

insert into auth.identities (user_id, provider, provider_id, identity_data, created_at, updated_at)
select id, 'email', id::text, jsonb_build_object('sub', id, 'email', email), now(), now() from auth.users;

select private.set_role('editor@riverton.example', 'editor'),
  private.set_role('roads@riverton.example', 'dispatcher', 'Roads'),
  private.set_role('lighting@riverton.example', 'dispatcher', 'Street lighting');

insert into public.reports (user_id, category, description, address, status, created_at, updated_at)
select md5(owner)::uuid, category::public.report_category, description, address, status::public.report_status, now() - age, now() - age
from (
  values
  ('resident', 'road', 'A deep pothole in the cycle lane, just before the crossing.', '14 Station Road', 'submitted', interval '3 days'),
  ('resident', 'lighting', 'The lamp by the bus stop flickers and then goes out.', 'Hill Road, by the school', 'submitted', interval '5 hours')
  union all
  select 'neighbour', 'lighting',
    (array['The lamp is dark all night.', 'The lamp stays on in daylight.', 'The cover at the foot of the post is loose.'])[1 + n % 3],
    n || (array[' Quay Road', ' Orchard Lane', ' Mill Street', ' Station Road'])[1 + n % 4],
    case when n < 5 then 'submitted' when n < 14 then 'accepted' when n < 22 then 'in_progress' else 'resolved' end,
    make_interval(days => n)
  from generate_series(1, 42) n
) report (owner, category, description, address, status, age)
order by age desc;

do $$ begin
  perform set_config('app.report_reply', 'Thank you. A crew is booked for next week.', true);
  update public.reports set status = 'accepted' where category = 'road';
  perform set_config('app.report_reply', '', true);
end $$;

-- The town starts with this content; none of it is news to push.
delete from private.push_records;
