import { randomUUID } from 'node:crypto';
import { reportFields } from '../../content';
import { sql } from '../../town';
import { rpc, sqlFunction } from '../attempts';
import { DISPATCHER, NOBODY, OWNER, SIGNED_IN } from '../scene';

const withReport = (extra) => async (scene) => {
  const report = await scene.report();
  return extra(report, { item_id: report.id });
};
const aReport = withReport((_report, id) => id);

export const functions = {
  ...sqlFunction(
    'my_reports',
    OWNER,
    withReport(() => ({})),
  ),
  ...sqlFunction('my_report', OWNER, aReport),
  'function file_report': {
    'a new one': rpc('file_report', SIGNED_IN, () => ({ item_id: randomUUID(), fields: reportFields })),
    'the owner’s again': rpc(
      'file_report',
      OWNER,
      withReport((_report, id) => ({ ...id, fields: reportFields })),
    ),
  },
  ...sqlFunction(
    'edit_report',
    OWNER,
    withReport((_report, id) => ({ ...id, fields: { address: 'Elsewhere' } })),
  ),
  'function delete_report': {
    call: [
      OWNER,
      async (client, scene) => {
        const { id } = await scene.report();
        await client.rpc('delete_report', { item_id: id });
        return { data: await sql('select where not exists (select from reports where id = $1)', id) };
      },
    ],
  },
  ...sqlFunction(
    'inbox',
    DISPATCHER,
    withReport(() => ({ search: 'lamp' })),
  ),
  ...sqlFunction('open_report_count', [...DISPATCHER, 'otherDispatcher']),
  ...sqlFunction('my_stored_photos', OWNER, async (scene) => ({ item_id: (await scene.report('submitted', 1)).id })),
  ...sqlFunction('inbox_report', DISPATCHER, aReport),
  ...sqlFunction(
    'answer_report',
    DISPATCHER,
    withReport((report, id) => ({ ...id, new_status: 'accepted', new_reply: '', seen_version: report.updated_at })),
  ),
  ...sqlFunction('photo_keys_of', NOBODY, (scene) =>
    scene.report('submitted', 1).then(() => ({ account: scene.owner.id })),
  ),
};
