-- Riverton on the night of a storm: three critical alerts, twelve lesser ones and a planned one.
-- It follows supabase/seed.sql. Times are minutes from the moment of loading.

delete from public.alerts;

create function pg_temp.storm_id(n int) returns uuid language sql
return ('57021000-0000-4000-8000-' || lpad(n::text, 12, '0'))::uuid;

create function pg_temp.storm_time(minutes int) returns timestamptz language sql
return date_bin('5 minutes', now(), date_trunc('day', now())) + make_interval(mins => minutes);

create temporary table storm_entries (n, minutes, status, note) as values
  (1, -260, 'active', null),
  (1, -200, 'active', 'The river is at 4.1 m and still rising. Move cars and valuables to higher ground now.'),
  (1, -140, 'active', 'Water is coming over the wall by the lock. The rest centre at St Anne’s School is open.'),
  (1, -80, 'active', 'Boats are going door to door in Tanners Row and Ferry Road. Put a light in an upstairs window if you need one.'),
  (1, -10, 'active', 'St Anne’s is full. Go to the Leisure Centre, Quarry Lane, instead. It has beds, hot food and room for pets. For a lift, call 0808 157 0142.'),
  (2, -205, 'active', null),
  (2, -145, 'active', 'Engineers are waiting for the wind to drop before they can climb.'),
  (2, -85, 'active', 'The Eastfield substation has flooded, and the Station Quarter is off too.'),
  (2, -25, 'active', 'Keep away from fallen cables, which may still be live. Report them on 0808 157 0105.'),
  (3, -55, 'active', null),
  (4, -330, 'active', null),
  (4, -20, 'active', 'St Anne’s stays shut the day after too, while it is a rest centre.'),
  (5, -95, 'active', null),
  (5, -35, 'in_progress', null),
  (6, -240, 'active', null),
  (6, -180, 'active', 'The diversion is by Station Road and the ring road.'),
  (6, -120, 'active', 'The footway is now closed as well.'),
  (6, -60, 'active', 'The bridge cannot be inspected until it is light. Allow 25 minutes more for the diversion.'),
  (7, -190, 'active', null),
  (7, -70, 'active', 'Routes 1 and 7 have stopped too. Timetables: https://riverton.example/buses'),
  (8, -170, 'active', null),
  (8, -110, 'in_progress', 'Two crews are cutting. Orchard Lane should be clear first.'),
  (9, -130, 'active', null),
  (10, -150, 'active', null),
  (11, -300, 'active', null),
  (11, -100, 'active', 'Another 2,000 bags have arrived. Bring gloves.'),
  (12, -280, 'active', null),
  (13, -310, 'active', null),
  (14, -115, 'active', null),
  (15, -1560, 'active', 'A new cable has been ordered.'),
  (16, -4000, 'active', null);

insert into public.alerts (id, type, severity, title, description, area, starts_at, expected_end_at, status, updated_at)
select pg_temp.storm_id(n), type::public.alert_type, severity::public.alert_severity, title, description, area,
  coalesce(planned, pg_temp.storm_time(first)), coalesce(planned + interval '8 hours', pg_temp.storm_time(ends)),
  status::public.alert_status, pg_temp.storm_time(last)
from (values
  (1, 'other', 'critical', 'Evacuate now: the river has topped the flood wall at Millbrook',
    E'Leave now and go to the rest centre at St Anne’s School. Take medicines, warm clothes and your phone. Turn off gas and electricity if you can do so safely.\n\nDo not walk or drive through flood water. Need help to leave? Call 0808 157 0142. River levels: https://riverton.example/flood',
    E'Mill Lane, Weir Street 1–47, Tanners Row, Ferry Road\nOsier Close, Brewery Yard, Lock Cottages', null::int),
  (2, 'outage', 'critical', 'Power cut: about 4,200 homes',
    E'Falling trees have brought down two overhead lines. Keep fridges closed, and look in on older neighbours.\n\nIf you rely on powered medical equipment, call 0808 157 0105 now.',
    'Eastfield, Station Quarter', 210),
  (3, 'outage', 'critical', 'Boil all tap water before drinking',
    E'Flood water has reached the treatment works. Boil water for drinking, cooking, baby formula and brushing teeth, and let it cool. It is safe for washing.\n\nFor bottled water at home, write to water@riverton.example or call 0808 157 0177.',
    'Eastfield, Hillside, Station Quarter, Old Town, Harbour View, Millbrook, Quayside, King’s Meadow, St John’s Park, Upper and Lower Ashcombe, and the farms along Northfield Road', null),
  (4, 'disruption', 'warning', 'All schools and nurseries closed for the next school day',
    'Buildings have to be checked before children return. Schools will write to parents about lessons at home.', 'Whole town', null),
  (5, 'disruption', 'warning', 'Railway underpass flooded', 'The water is over a metre deep. Do not drive in.', 'Station Road', null),
  (6, 'disruption', 'warning', 'North bridge closed to all traffic after a barge struck a pier',
    'Emergency vehicles are using the south bridge. Please keep it clear.', 'Quay Road, Bridge Street', null),
  (7, 'disruption', 'warning', 'Buses 2, 4 and 9 are not running', 'The last buses have returned to the depot.', 'Whole town', 480),
  (8, 'fault', 'warning', 'Fallen trees block three roads in Hillside',
    'Do not try to move branches: some are lying on cables.', 'Orchard Lane, Hill Road 20–88, Windmill Street', 120),
  (9, 'fault', 'warning', 'Sewers are overflowing: avoid flushing if you can',
    'The pumping station is running on a generator. Wash your hands after any contact with flood water.', 'Market Square, Mill Street 1–47, Café Passage', null),
  (10, 'outage', 'warning', 'Mobile signal is weak or down east of the river',
    'Emergency calls use any network that is working. Texts get through more often than calls.', 'Eastfield', null),
  (11, 'other', 'info', 'Free sandbags at the depot, ten for each household',
    'The depot in Gasworks Lane is open all night. If you cannot collect, call 01632 960 214.', 'Weir Street, Mill Lane, Quayside', 540),
  (12, 'disruption', 'info', 'No bin collections until the roads are clear', 'Please keep bins indoors or tie them down.', 'Whole town', null),
  (13, 'disruption', 'info', 'Parks, the towpath and the cemetery are closed', 'Branches may fall for some time after the wind drops.', 'Linden Park, Towpath', null),
  (14, 'fault', 'info', 'Traffic lights out at the Market Square crossing', 'Nobody has priority. Go slowly.', 'Market Square', null),
  (15, 'fault', 'info', 'Street lights out in the park', 'A damaged cable has put out the lamps along the pond.', 'Linden Park', null),
  (16, 'outage', 'critical', 'Water off for a new main', 'Fill a kettle and some bottles the evening before.', 'Westbrook', null)
) alert (n, type, severity, title, description, area, ends)
join (
  select n, min(minutes) as first, max(minutes) as last, max(status) as status from storm_entries group by n
) story using (n),
lateral (select case when n = 16 then date_trunc('day', now()) + interval '6 days 8 hours' end) plan (planned);

delete from public.alert_status_changes;

insert into public.alert_status_changes (alert_id, status, note, at, changes)
select pg_temp.storm_id(n), status::public.alert_status, note, pg_temp.storm_time(minutes), coalesce(changes, '{}')
from storm_entries left join (values
  (1, -140, jsonb_build_object(
    'severity', jsonb_build_object('from', 'warning', 'to', 'critical'),
    'area', jsonb_build_object(
      'from', 'Mill Lane, Weir Street 1–47, Tanners Row, Ferry Road',
      'to', (select area from public.alerts where id = pg_temp.storm_id(1))))),
  (2, -85, jsonb_build_object('area', jsonb_build_object('from', 'Eastfield', 'to', 'Eastfield, Station Quarter'))),
  (2, -25, jsonb_build_object(
    'severity', jsonb_build_object('from', 'warning', 'to', 'critical'),
    'expected_end_at', jsonb_build_object('from', pg_temp.storm_time(30), 'to', pg_temp.storm_time(210))))
) change (n, minutes, changes) using (n, minutes)
order by minutes;

drop table storm_entries;
drop function pg_temp.storm_id, pg_temp.storm_time;

delete from private.push_records;
