import { pass, reopenApp } from '../support/app';
import { addAlert, inHours } from '../support/content';
import { openAsEditor, pickTime, publish } from '../support/editor';
import { faults, network } from '../support/network';
import { phone } from '../support/phone';
import { flip, see, seeLabels, seeSwitch, seeTexts, tap, type, typed } from '../support/resident';
import { column, sql } from '../support/town';

const MOVES = /^(Draft|Active|In progress|Resolved)$/;
const UNREACHABLE = /^Couldn’t reach the town’s server/;

const timeline = () => sql('select status, note, notified from alert_status_changes order by position offset 1');

async function save(outcome) {
  await tap('Save');
  await see(`Saved. Residents were ${outcome}.`);
  await see('Manage alerts');
}

test('one Save stores status, note and fields together, and says whether residents were notified', async () => {
  await addAlert({ expected_end_at: inHours(1) });
  await openAsEditor('/staff/alerts');
  await tap(/^No water, Active/);
  await seeLabels(MOVES, ['Active', 'In progress', 'Resolved']);
  expect(await seeSwitch(/^Notify residents/)).not.toBeChecked();
  await type('Note', 'Still no water');
  await save('not notified');

  await tap(/^No water, Active/);
  await tap('Critical');
  await pickTime('Expected end', '2031-07-01T18:05');
  await type('Area', 'Mill Street\nQuay Road');
  await type('Note', 'Still no water');
  await save('notified');
  expect(await sql('select severity, area, expected_end_at from alerts')).toEqual([
    { severity: 'critical', area: 'Mill Street\nQuay Road', expected_end_at: new Date('2031-07-01T16:05Z') },
  ]);

  await tap(/^No water, Active, Critical/);
  await seeTexts('Still no water', ['Still no water', 'Still no water']);
  expect(await typed('Note')).toBe('');
  expect(await seeSwitch(/^Notify residents/)).toBeChecked();
  await flip(/^Notify residents/);
  await type('Note', 'Still no water');
  await save('not notified');

  await tap(/^No water, Active/);
  await tap('Resolved');
  await tap('Save');
  await see(/It has no closing note/);
  await tap('Cancel');
  await type('Note', 'Water is back');
  await tap('Save');
  await see(/Closing note: Water is back$/);
  await tap('Resolve now');
  await see('Saved. Residents were notified.');
  await tap(/^No water, Resolved/);
  await seeLabels(MOVES, ['Resolved']);
  expect(await timeline()).toEqual([
    { status: 'active', note: 'Still no water', notified: false },
    { status: 'active', note: 'Still no water', notified: true },
    { status: 'active', note: 'Still no water', notified: false },
    { status: 'resolved', note: 'Water is back', notified: true },
  ]);
  await pass(500);
  expect(JSON.stringify([...phone.storage].filter(([key]) => key.includes('drafts')))).not.toContain('water');
});

test('a save that is retried after a lost reply and a restart happens once, and later words are not dropped', async () => {
  await openAsEditor('/staff/alerts/new');
  await type('Title', 'Burst main');
  await type('Area', 'Old Town');
  network.spoil('change_alert', faults.loseReply, 1);
  await publish();
  await see(UNREACHABLE);
  await reopenApp({ link: '/staff/alerts/new' });
  expect(await typed('Title')).toBe('Burst main');
  await publish();
  await see('Published. Residents were notified.');
  await pass(500);
  const tables = ['alerts', 'alert_status_changes', 'private.push_feed', 'private.push_records'];
  const counts = tables.map((table) => `select count(*)::int from ${table}`).join(' union all ');
  expect(await column(counts)).toEqual([1, 1, 1, 0]);

  await tap(/^Burst main, Active/);
  await type('Note', 'Digging');
  network.spoil('change_alert', faults.loseReply, 1);
  await tap('Save');
  await see(UNREACHABLE);
  await tap('In progress');
  await tap('Save');
  await see(/^Your earlier try did arrive/);
  await save('notified');
  expect(await timeline()).toEqual([
    { status: 'active', note: 'Digging', notified: false },
    { status: 'in_progress', note: null, notified: true },
  ]);
});
