import { pass } from '../support/app';
import { addAlert, inHours } from '../support/content';
import { openAsEditor, pickTime } from '../support/editor';
import { notify } from '../support/feed';
import { bannersEverShown, subscribe, tray } from '../support/notifications';
import { onAnotherPhone } from '../support/otherPhone';
import { emit, phone } from '../support/phone';
import { eventually, see, seeLabel, tap, type } from '../support/resident';
import { sql } from '../support/town';

const tapBanner = () => emit('bannerTap', { notification: { request: phone.banners.at(-1) } });
const seeTray = (banners) => eventually(() => expect(tray()).toEqual(banners));

/** She subscribes once the alert is out, and so has no banner for it yet. */
async function residentKnowing(row) {
  const alert = await addAlert(row);
  await notify();
  await subscribe('Alerts');
  return alert;
}

const editorSaves = ({ id }, edit, outcome) =>
  onAnotherPhone(async () => {
    await openAsEditor(`/staff/alerts/${id}`);
    await edit();
    await see(`Saved. Residents were ${outcome}.`);
  });

test('a rise to critical, a note and an all-clear each notify, and each banner replaces the last', async () => {
  const alert = await residentKnowing({ title: 'Gas leak: evacuate' });

  async function raise() {
    await tap('Critical');
    await tap('Save');
  }
  await editorSaves(alert, raise, 'notified');
  await seeTray([['Gas leak: evacuate', 'Critical alert · Mill Street']]);
  tapBanner();
  await see(/Raised from Warning to Critical\./);

  async function addNote() {
    await type('Note', 'The shelter is full, go to the Leisure Centre');
    await tap('Save');
  }
  await editorSaves(alert, addNote, 'notified');
  await seeTray([['Gas leak: evacuate', 'The shelter is full, go to the Leisure Centre']]);

  async function resolve() {
    await tap('Resolved');
    await type('Note', 'There is no leak');
    await tap('Save');
    await tap('Resolve now');
  }
  await editorSaves(alert, resolve, 'notified');
  await seeTray([['Resolved: Gas leak: evacuate', 'There is no leak']]);
  expect(phone.bannersEverShown.map(({ trigger }) => trigger.channelId)).toEqual(['critical', 'critical', 'general']);
});

test('a warning’s end moved by 12 hours is in the timeline, from when to when, and wakes nobody', async () => {
  const end = new Date(inHours(24).setHours(6, 0, 0, 0));
  const alert = await residentKnowing({ expected_end_at: end });

  async function moveEnd() {
    await pickTime('Expected end', new Date(end).setHours(18));
    await seeLabel(/^Expected end,.*18:00/);
    await tap('Save');
  }
  await editorSaves(alert, moveEnd, 'not notified');
  await tap(/No water/);
  await see(/Expected end moved from tomorrow 06:00 to tomorrow 18:00\./);
  await pass(1000);
  expect([bannersEverShown(), await sql('select from private.push_records')]).toEqual([[], []]);
});
