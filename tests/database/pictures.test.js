import { randomUUID } from 'node:crypto';
import { addDeclaration, addEvent, addNews, addPicture } from '../support/content';
import { column, person, service, sql } from '../support/town';

const bucket = service.storage.from('content-pictures');
const inText = (key) => `<img src="${bucket.getPublicUrl(key).data.publicUrl}">`;
const toRemove = async () => (await person('editor')).call('pictures_to_remove');

const holders = [
  ['events', 'image_key', addEvent],
  ['news_items', 'cover_key', addNews],
];

test.each(holders)('a picture that %s let go of is listed until its file is gone', async (table, name, add) => {
  const dropped = [];
  for (const change of [
    `update ${table} set ${name} = null`,
    `update ${table} set ${name} = '${await addPicture()}'`,
    `delete from ${table}`,
  ]) {
    const item = await add({ [name]: await addPicture() });
    await sql(`${change} where id = $1`, item.id);
    dropped.push(item[name]);
  }
  expect((await toRemove()).sort()).toEqual(dropped.toSorted());
  await bucket.remove(dropped.slice(1));
  expect(await toRemove()).toEqual([dropped[0]]);
});

test.each(holders)('%s that are saved or archived keep their picture', async (table, name, add) => {
  await add({ [name]: await addPicture() });
  await sql(`update ${table} set ${name} = ${name}, status = 'archived'`);
  expect(await toRemove()).toEqual([]);
});

test.each([
  ['a draft event', (key) => addEvent({ image_key: key, status: 'draft' })],
  ['a news cover', (key) => addNews({ cover_key: key })],
  ['a news text', (key) => addNews({ body_html: inText(key) })],
  ['the declaration', (key) => addDeclaration(inText(key))],
])('a picture stays while %s shows it', async (_place, show) => {
  const event = await addEvent({ image_key: await addPicture() });
  await show(event.image_key);
  await sql('delete from events where id = $1', event.id);
  expect(await toRemove()).toEqual([]);
});

test('a picture in an unsaved form stays, and so does an operator’s own file', async () => {
  await addPicture();
  await addEvent({ image_key: await addPicture(`crests/${randomUUID()}.jpg`) });
  await sql('delete from events');
  expect(await toRemove()).toEqual([]);
});

test.each(holders)('%s cannot take a picture that is gone or about to go', async (table, name, add) => {
  const editor = await person('editor');
  const item = await add({ [name]: await addPicture() });
  const topic = table.replace('_items', '');
  async function save(key) {
    const [version] = await column(`select updated_at::text from ${table} where id = $1`, item.id);
    await editor.call('save_content', { topic, item_id: item.id, fields: { [name]: key }, seen_version: version });
  }
  await save(null);
  await expect(save(item[name])).rejects.toMatchObject({ hint: 'picture_gone' });
  await bucket.remove(await toRemove());
  expect(await toRemove()).toEqual([]);
  await expect(save(item[name])).rejects.toMatchObject({ hint: 'picture_gone' });

  const fresh = await addPicture();
  await save(fresh);
  expect(await column(`select ${name} from ${table}`)).toEqual([fresh]);
});
