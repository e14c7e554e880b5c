import { pass, reopenApp } from '../support/app';
import { fileReport, setStatus } from '../support/content';
import { faults, network } from '../support/network';
import { phone } from '../support/phone';
import { openAppAs, refresh, see, seeLabel, seeNo, seeTexts, tap, type, typed } from '../support/resident';
import { column, person, sql } from '../support/town';

const search = (text) => type(/^Search by/, text);
let resident, lamp;

beforeEach(async () => {
  resident = await person();
  lamp = await fileReport(resident, {
    description: 'Lamp: older, open',
    photos: 1,
    address: null,
    lat: 50.08,
    lng: 14.42,
  });
});

const openInbox = async (link = '/staff/inbox') => openAppAs(await person('dispatcher', 'Street lighting'), link);

test('the inbox counts, places, filters and finds its reports, and a row that cannot be read blocks nothing', async () => {
  const closed = await fileReport(resident, { description: 'Lamp: newer, closed', address: '3 Quay Road' });
  for (const status of ['accepted', 'in_progress', 'resolved']) await setStatus('reports', closed, status);
  await openInbox();
  await seeTexts(/^Lamp/, ['Lamp: older, open', 'Lamp: newer, closed']);
  await see('1 open report');
  await seeTexts(/^(50\.08|3 Quay)/, ['50.08000, 14.42000', '3 Quay Road']);

  await tap('Resolved');
  await seeTexts(/^Lamp/, ['Lamp: newer, closed']);
  await tap('All');
  for (const [text, found] of [
    ['quay rd', []],
    [lamp.number, ['Lamp: older, open']],
    ['2', ['Lamp: newer, closed']],
    ['OLD lamp', ['Lamp: older, open']],
    ['quay', ['Lamp: newer, closed']],
  ]) {
    await search(text);
    await pass(500);
    await seeTexts(/^Lamp/, found);
  }

  await search('');
  await fileReport(resident, { description: 'Lamp: unreadable' });
  network.spoil(
    'rpc/inbox',
    faults.rewrite(({ rows }) => (rows[0].photo_keys = [['nested']])),
  );
  await pass(500);
  await refresh();
  await see('2 open reports');
  await seeTexts(/^Lamp/, ['Lamp: older, open', 'Lamp: newer, closed']);
});

test('a reply is a stored draft without the resident’s data, and a lost reply posts it once', async () => {
  const link = `/staff/inbox/${lamp.id}`;
  await openInbox(link);
  await tap('Rejected');
  await tap('Post update');
  await see('A rejection needs a reply.');
  await tap('Keep: Submitted');
  await type('Public reply', 'Which post is it?');
  network.spoil('answer_report', faults.loseReply, 1);
  await tap('Post update');
  await see(/^Couldn’t reach/);

  await reopenApp({ link });
  expect(await typed('Public reply')).toBe('Which post is it?');
  expect([...phone.storage.values()].join()).not.toMatch(/lamp|50\.08/i);
  await tap('Post update');
  await see('Saved.');
  expect(await column('select reply from report_updates where reply is not null')).toHaveLength(1);

  await type('Public reply', 'Which post is it?');
  await tap('Post update');
  await seeTexts('Which post is it?', ['Which post is it?', 'Which post is it?']);
});

test('a report is handed on by correcting its category', async () => {
  await openInbox();
  await tap(/older/);
  await tap('Road damage');
  await tap('Post update');
  await see('The report is handed on, and the resident is told.');
  await see('0 open reports');
  await seeNo(/^Lamp/);
  await seeLabel(/^Search by/);
  expect(await sql('select number, category from reports')).toEqual([{ number: lamp.number, category: 'road' }]);
});
