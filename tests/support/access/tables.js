import { randomUUID } from 'node:crypto';
import { addAlert, addEvent, addNews, addSurvey, inDays, reportFields } from '../content';
import { sql } from '../town';
import { ANYONE, DISPATCHER, EDITOR, NOBODY, OWNER, SIGNED_IN, draft, eventFields, idOf } from './scene';

/** Reading, updating and deleting the row that `make` makes. */
const onRow = (table, kind, make, change, [readers, updaters = NOBODY, deleters = NOBODY], key = 'id') => ({
  [`read ${kind}`]: [
    readers,
    async (client, scene) =>
      client
        .from(table)
        .select(key)
        .eq(key, await idOf(make(scene))),
  ],
  [`update ${kind}`]: [
    updaters,
    async (client, scene) =>
      client
        .from(table)
        .update(change)
        .eq(key, await idOf(make(scene)))
        .select(key),
  ],
  [`delete ${kind}`]: [
    deleters,
    async (client, scene) =>
      client
        .from(table)
        .delete()
        .eq(key, await idOf(make(scene)))
        .select(key),
  ],
});

const insert = (table, who, row) => [who, async (client, scene) => client.from(table).insert(await row(scene))];

const aResponse = async (scene) =>
  (await sql('select id from responses where survey_id = $1', await idOf(scene.answeredSurvey())))[0];

const title = { title: 'Changed' };

const content = (table, add, hidden, fields) => ({
  [`table ${table}`]: {
    ...onRow(table, 'a live one', () => add(), title, [ANYONE, table === 'surveys' ? NOBODY : EDITOR]),
    ...onRow(table, 'a hidden one', () => add(hidden), title, [EDITOR, table === 'surveys' ? NOBODY : EDITOR]),
    ...onRow(table, 'a draft', () => add(draft), title, [EDITOR, EDITOR, EDITOR]),
    insert: insert(table, EDITOR, () => fields),
  },
});

const ownedFields = (scene) => ({
  number: 'R-2030-000001',
  status: 'accepted',
  user_id: scene.caller.id,
  department_id: randomUUID(),
});

/** By object and attempt: who may, and how to try. */
export const tables = {
  ...content(
    'alerts',
    addAlert,
    { status: 'resolved', updated_at: inDays(-31) },
    { title: 'New', type: 'fault', severity: 'info', area: 'Here' },
  ),
  ...content('events', addEvent, { status: 'archived' }, eventFields),
  ...content('news_items', addNews, { status: 'archived' }, { title: 'New', kind: 'news' }),
  ...content('surveys', addSurvey, { opens_at: inDays(1) }, { title: 'New', closes_at: inDays(1) }),
  'table alert_status_changes': {
    ...onRow('alert_status_changes', 'a live alert’s', () => addAlert(), { note: 'x' }, [EDITOR], 'alert_id'),
    ...onRow(
      'alert_status_changes',
      'an old alert’s',
      () => addAlert({ status: 'resolved', updated_at: inDays(-31) }),
      { note: 'x' },
      [EDITOR],
      'alert_id',
    ),
    insert: insert('alert_status_changes', NOBODY, async () => ({
      alert_id: await idOf(addAlert()),
      status: 'resolved',
    })),
  },
  'table questions': {
    ...onRow('questions', 'an open survey’s', () => addSurvey(), { text: 'x' }, [EDITOR], 'survey_id'),
    ...onRow('questions', 'a draft’s', () => addSurvey(draft), { text: 'x' }, [EDITOR, EDITOR, EDITOR], 'survey_id'),
    'insert in a draft': insert('questions', EDITOR, async () => ({
      survey_id: await idOf(addSurvey(draft)),
      type: 'text',
      text: 'x',
    })),
    'insert in an open survey': insert('questions', NOBODY, async () => ({
      survey_id: await idOf(addSurvey()),
      type: 'text',
      text: 'x',
    })),
  },
  'table responses': {
    ...onRow('responses', 'one', aResponse, { answers: {} }, [OWNER]),
    'insert as the owner': insert('responses', OWNER, async ({ owner }) => {
      const survey = await addSurvey();
      return { survey_id: survey.id, user_id: owner.id, answers: survey.answers({ single: 'Trees' }) };
    }),
  },
  'table reports': {
    ...onRow('reports', 'a submitted one', (scene) => scene.report(), { address: 'Elsewhere' }, [
      [...OWNER, ...DISPATCHER],
      OWNER,
      OWNER,
    ]),
    ...onRow('reports', 'an accepted one', (scene) => scene.report('accepted'), { address: 'Elsewhere' }, [
      [...OWNER, ...DISPATCHER],
    ]),
    insert: insert('reports', SIGNED_IN, () => reportFields),
    ...Object.fromEntries(
      ['number', 'status', 'user_id', 'department_id'].flatMap((name) => [
        [
          `insert with ${name}`,
          insert('reports', NOBODY, (scene) => ({ ...reportFields, [name]: ownedFields(scene)[name] })),
        ],
        [
          `set ${name}`,
          [
            NOBODY,
            async (client, scene) =>
              client
                .from('reports')
                .update({ [name]: ownedFields(scene)[name] })
                .eq('id', await idOf(scene.report()))
                .select('id'),
          ],
        ],
      ]),
    ),
  },
  'table report_updates': {
    ...onRow(
      'report_updates',
      'one',
      async (scene) => (await sql('select id from report_updates where report_id = $1', await idOf(scene.report())))[0],
      { reply: 'x' },
      [[...OWNER, ...DISPATCHER]],
    ),
    insert: insert('report_updates', NOBODY, async (scene) => ({
      report_id: await idOf(scene.report()),
      status: 'resolved',
    })),
  },
  'table static_pages': {
    ...onRow('static_pages', 'one', (scene) => scene.declaration(), { body_html: 'x' }, [ANYONE, EDITOR], 'slug'),
    insert: insert('static_pages', EDITOR, () =>
      sql('delete from static_pages').then(() => ({ slug: 'accessibility', body_html: 'x' })),
    ),
  },
  'table departments': {
    ...onRow('departments', 'one', async () => (await sql('select id from departments'))[0], { name: 'x' }, [ANYONE]),
    insert: insert('departments', NOBODY, () => ({ name: 'New' })),
  },
  'table users': {
    ...onRow('users', 'the owner’s', ({ owner }) => owner, { email: 'x@example.org' }, [OWNER]),
    ...onRow('users', 'their own', ({ caller }) => caller, { role: 'editor', department_id: null }, [SIGNED_IN]),
    insert: insert('users', NOBODY, ({ caller }) => ({ id: caller.id, role: 'editor' })),
  },
  'table devices': {
    ...onRow('devices', 'one', (scene) => scene.device(), { user_id: null }, [NOBODY]),
    insert: insert('devices', NOBODY, () => ({ id: randomUUID() })),
  },
};
