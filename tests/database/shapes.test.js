import { randomUUID } from 'node:crypto';
import { addAlert, addSurvey, fileReport, respond } from '../support/content';
import { column, person, sql } from '../support/town';

test('a report with nested photo keys is refused', async () => {
  const [resident, id] = [await person(), randomUUID()];
  const photo_keys = [[`${resident.id}/${id}/a.jpg`]];
  await expect(fileReport(resident, { id, photo_keys })).rejects.toMatchObject({ code: '23514' });
  await fileReport(resident, { id });
  await expect(resident.call('edit_report', { item_id: id, fields: { photo_keys } })).rejects.toMatchObject({
    code: '23514',
  });
});

test('every list takes only one dimension, from 1, without nulls, and answers only what the app can read', async () => {
  const resident = await person();
  await fileReport(resident, { photos: 1 });
  await respond(resident, await addSurvey(), { single: 'Trees' });
  await sql(`insert into devices (id, topics) values ('phone', '{alerts}')`);

  const lists = await sql(`select table_name, column_name from information_schema.columns
    where table_schema = 'public' and data_type = 'ARRAY' and table_name !~ '^_'`);
  expect(lists).toHaveLength(4);
  for (const { table_name: table, column_name: list } of lists)
    for (const shape of [`array[${list}]`, `array_fill(${list}[1], '{1}', '{0}')`, `array_append(${list}, null)`])
      await expect(sql(`update ${table} set ${list} = ${shape} where ${list} <> '{}'`)).rejects.toMatchObject({
        code: '23514',
      });

  for (const answers of [[], 'Trees', { q: null }, { q: true }, { q: {} }, { q: [1] }, { q: [['Trees']] }])
    await expect(sql('update responses set answers = $1', JSON.stringify(answers))).rejects.toMatchObject({
      code: '23514',
    });
});

test('a timeline entry takes only changes with a from and a to', async () => {
  await addAlert();
  for (const changes of [
    [],
    { area: 'Mill Street' },
    { area: [] },
    { area: { to: 'b' } },
    { area: { from: 1, to: 'b' } },
  ])
    await expect(sql('update alert_status_changes set changes = $1', JSON.stringify(changes))).rejects.toMatchObject({
      code: '23514',
    });
});

test('no array or JSON column is without a check', async () => {
  expect(
    await column(`
      select attrelid::regclass || '.' || attname from pg_attribute join pg_class on pg_class.oid = attrelid
      where relkind = 'r' and relnamespace = 'public'::regnamespace and relname !~ '^_' and attnum > 0 and not attisdropped
        and format_type(atttypid, null) ~ '\\[\\]$|^json'
        and not exists (select from pg_constraint where conrelid = attrelid and contype = 'c' and attnum = any (conkey))`),
  ).toEqual([]);
});
