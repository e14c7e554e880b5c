import { randomUUID } from 'node:crypto';
import { limits } from '@/constants/limits';
import { OUTBOX_SIZE } from '@/lib/rules/reports/outbox';
import { fileReport, setStatus, uploadPhoto } from '../support/content';
import { anonymous, column, local, person, photoKeysOf, sql, storedPhoto } from '../support/town';

const serials = (reports) =>
  reports.map(({ number }) => Number(number.slice(-6))).sort((first, second) => first - second);

const importReport = ({ id }, createdAt, number = null) =>
  column(
    `insert into reports (user_id, category, description, address, created_at, number) values ($1, 'road', 'A deep pothole', 'Mill Street', $2, $3) returning number`,
    id,
    createdAt,
    number,
  );

test('50 reports filed at once from several accounts get 50 consecutive numbers', async () => {
  const people = await Promise.all(Array.from({ length: 5 }, () => person()));
  const reports = await Promise.all(Array.from({ length: 50 }, (_, index) => fileReport(people[index % 5])));
  expect(serials(reports)).toEqual(Array.from({ length: 50 }, (_, index) => index + 1));
});

test('neither a repeated nor a refused report uses a number', async () => {
  const [resident, id] = [await person(), randomUUID()];
  const repeats = await Promise.all([1, 2, 3, 4].map(() => fileReport(resident, { id })));
  await expect(fileReport(resident, { description: 'short' })).rejects.toMatchObject({ code: '23514' });
  expect(serials([...repeats, await fileReport(resident)])).toEqual([1, 1, 1, 1, 2]);
  expect(await sql('select from report_updates')).toHaveLength(2);
});

test('numbers restart at the town’s own new year, and go on from imported ones', async () => {
  const resident = await person();
  await sql(`update private.town set time_zone = 'Europe/Prague'`);
  const numbers = [
    ...(await importReport(resident, '2025-06-01T10:00Z', 'R-2025-000122')),
    ...(await importReport(resident, '2025-12-31T22:59Z')),
    ...(await importReport(resident, '2025-12-31T23:01Z')),
  ];
  await sql(`update private.town set time_zone = 'UTC'`);
  expect(numbers).toEqual(['R-2025-000122', 'R-2025-000123', 'R-2026-000001']);
  await expect(sql(`update private.town set time_zone = 'Europe/Praha'`)).rejects.toThrow('not recognized');
});

test('each category reaches its department, and an edit routes the report again', async () => {
  const resident = await person();
  const { id } = await fileReport(resident);
  const departments = [];
  for (const category of ['road', 'lighting', 'waste', 'greenery', 'other']) {
    departments.push((await resident.call('edit_report', { item_id: id, fields: { category } })).rows[0].department);
    expect((await fileReport(resident, { category })).department).toBe(departments.at(-1));
  }
  expect(departments).toEqual(['Roads', 'Street lighting', 'Waste and greenery', 'Waste and greenery', 'Town office']);
});

test.each([
  [`update departments set categories = '{road,lighting}' where name = 'Roads'`, 'one department only'],
  [`update departments set is_default = true where name = 'Roads'`, 'Exactly one'],
  ['delete from departments where is_default', 'Exactly one'],
])('routing cannot be made ambiguous: %s', async (statement, message) => {
  await expect(sql(statement)).rejects.toThrow(message);
});

test('the day’s allowance is not renewed by deleting, and does not stop a retry', async () => {
  const resident = await person();
  const filed = await Promise.all(Array.from({ length: limits.reportsPerDay }, () => fileReport(resident)));
  await resident.call('delete_report', { item_id: filed[0].id });
  await expect(fileReport(resident)).rejects.toMatchObject({ hint: 'daily_limit' });
  expect(await fileReport(resident, { id: filed[1].id })).toEqual(filed[1]);
  await sql('update private.report_allowances set day = day - 1');
  expect(serials([await fileReport(resident)])).toEqual([21]);
});

test('a report can name at most three photos, all its own', async () => {
  const [resident, id] = [await person(), randomUUID()];
  const theirs = (await fileReport(await person(), { photos: 1 })).photo_keys;
  for (const fields of [
    { photos: 4 },
    { photo_keys: theirs },
    { id, photo_keys: [`${resident.id}/${id}/../../${theirs[0]}`] },
  ]) {
    await expect(fileReport(resident, fields)).rejects.toMatchObject({ code: '23514' });
  }
});

test('an account can hold 320 photos that no report names, which is more than a full outbox', async () => {
  const [resident, neighbour, id] = [await person(), await person(), randomUUID()];
  await fileReport(resident, { photos: 3 });
  const keyOf = (name, owner = resident) => `${owner.id}/${id}/${name}.jpg`;
  let held = 0;
  while (held < 400 && !(await uploadPhoto(resident.client, keyOf(held))).error) held += 1;
  expect(held).toBe(320);
  expect(held).toBeGreaterThan(OUTBOX_SIZE * limits.photos);
  expect((await uploadPhoto(neighbour.client, keyOf(0, neighbour))).error).toBeNull();

  await fileReport(resident, { id, photo_keys: [keyOf(0)] });
  expect((await uploadPhoto(resident.client, keyOf(held))).error).toBeNull();
});

test('the photo bucket takes only JPEGs within the size limit', async () => {
  const resident = await person();
  const upload = async (...file) =>
    (await uploadPhoto(resident.client, `${resident.id}/${randomUUID()}/a.jpg`, ...file)).error?.statusCode;
  expect(await upload(Buffer.alloc(limits.photoBytes))).toBeUndefined();
  expect(await upload('<script>', 'text/html')).toBe('415');
  expect(await upload(Buffer.alloc(limits.photoBytes + 1))).toBe('413');
  // The Docker-free build fails the request after an oversized upload.
  await anonymous.rpc('dashboard');
});

test('an upload link that was signed earlier meets the rules as they are when it is used', async () => {
  const [resident, editor, id] = [await person(), await person('editor'), randomUUID()];
  async function sign({ client }, key, bucket = 'report-photos') {
    // By hand, since the SDK looks for the token where the Docker-free build does not put it.
    const headers = { apikey: local.key, authorization: `Bearer ${await client.accessToken()}` };
    const reply = await fetch(`${local.url}/storage/v1/object/upload/sign/${bucket}/${key}`, {
      method: 'POST',
      headers,
    });
    const { token } = await reply.json();
    expect(token).toEqual(expect.any(String));
    const file = [new ArrayBuffer(4), { contentType: 'image/jpeg' }];
    return async () => !(await anonymous.storage.from(bucket).uploadToSignedUrl(key, token, ...file)).error;
  }
  const keyOf = (name, report = randomUUID()) => `${resident.id}/${report}/${name}.jpg`;
  const [added, replaced] = [await sign(resident, keyOf('added', id)), await sign(resident, keyOf('shown', id))];
  const loose = await Promise.all([1, 2, 3, 4, 5].map((name) => sign(resident, keyOf(name))));
  const [orphan, picture] = [await sign(resident, keyOf('orphan')), await sign(editor, 'late.jpg', 'content-pictures')];

  await uploadPhoto(resident.client, keyOf('shown', id), 'the lamp');
  await setStatus('reports', await fileReport(resident, { id, photo_keys: [keyOf('shown', id)] }), 'accepted');
  expect([await added(), await replaced()]).toEqual([false, false]);
  expect(String(await storedPhoto(keyOf('shown', id)))).toBe('the lamp');
  expect((await uploadPhoto(resident.client, keyOf('shown', id))).error.statusCode).toBe('409');
  // What hosted Storage does for a link that was signed with "upsert".
  await expect(sql(`update storage.objects set version = 'next' where name = $1`, keyOf('shown', id))).rejects.toThrow(
    'cannot be replaced',
  );

  const filler = keyOf('filler').slice(0, -4);
  await sql(
    `insert into storage.objects (bucket_id, name) select 'report-photos', $1 || n || '.jpg' from generate_series(1, 318) n`,
    filler,
  );
  expect((await Promise.all(loose.map((use) => use()))).filter(Boolean)).toHaveLength(2);

  await resident.client.functions.invoke('delete-account');
  await sql(`select private.set_role($1, 'resident')`, editor.email);
  expect([await orphan(), await picture(), await photoKeysOf(resident)]).toEqual([false, false, []]);
});
