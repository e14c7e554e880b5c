-- The morning after scripts/sql/storm-night.sql: every alert that has begun is resolved, as an editor would do it.

do $$
declare
  alert record;
begin
  for alert in
    select id, note from public.alerts left join (values
      (1, 'You can go home. The water has dropped. Have your wiring checked before you switch on: call 0808 157 0142.'),
      (2, 'Power is back in every home.'),
      (3, 'Tests are clear. Tap water is safe to drink.'),
      (5, 'The underpass has been pumped out and is open.'),
      (6, 'Divers found no damage. The bridge is open.'),
      (7, 'All routes are running to the timetable.'),
      (8, 'All three roads are clear.')
    ) closing (n, note) on right(id::text, 2) = lpad(n::text, 2, '0')
    where id::text like '57021000-%' and status <> 'resolved' and starts_at <= now()
    order by id desc
  loop
    perform set_config('app.alert_note', coalesce(alert.note, ''), true);
    update public.alerts set status = 'resolved' where id = alert.id;
  end loop;
end $$;
