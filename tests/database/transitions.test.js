import { randomUUID } from 'node:crypto';
import { alertMoves } from '@/lib/rules/alerts/transitions';
import { reportMoves } from '@/lib/rules/reports/transitions';
import { addAlert, answerReport } from '../support/content';
import { column, person, sql } from '../support/town';

/** Tries every pair, and gives the moves that the database took. Each must have joined the history. */
async function movesTaken(statuses, tryMove) {
  const taken = Object.fromEntries(statuses.map((from) => [from, []]));
  for (const from of statuses) {
    for (const to of statuses.filter((status) => status !== from)) {
      const history = await tryMove(from, to).catch((error) =>
        error.hint === 'illegal_move' ? [] : Promise.reject(error),
      );
      if (history.at(-1)?.status === to) taken[from].push(to);
    }
  }
  return taken;
}

test('every pair of alert statuses', async () => {
  const editor = await person('editor');
  const taken = await movesTaken(await column('select unnest(enum_range(null::alert_status))'), async (status, to) => {
    const { id, updated_at } = await addAlert({ status });
    return (
      await editor.call('change_alert', {
        item_id: id,
        change_id: randomUUID(),
        fields: { status: to },
        seen_version: updated_at,
      })
    ).rows[0].timeline;
  });
  expect(taken).toEqual({
    draft: ['active'],
    active: ['in_progress', 'resolved'],
    in_progress: ['resolved'],
    resolved: [],
  });
  expect(alertMoves).toEqual(taken);
  expect(await column(`select count(*)::int from alerts where status = 'draft'`)).toEqual([2]);
});

test('every pair of report statuses', async () => {
  const dispatcher = await person('dispatcher', 'Roads');
  const taken = await movesTaken(await column('select unnest(enum_range(null::report_status))'), async (status, to) => {
    const [report] = await sql(
      `insert into reports (user_id, category, description, address, status) values ($1, 'road', 'A deep pothole', 'Mill Street', $2) returning id`,
      dispatcher.id,
      status,
    );
    return (await answerReport(dispatcher, report, to, 'Because.')).rows[0].history;
  });
  expect(taken).toEqual({
    submitted: ['accepted', 'rejected'],
    accepted: ['in_progress'],
    in_progress: ['resolved'],
    resolved: [],
    rejected: [],
  });
  expect(reportMoves).toEqual(taken);
});
