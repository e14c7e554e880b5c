import { randomUUID } from 'node:crypto';
import { addAlert, addEvent, addNews, addPicture, addSurvey, inDays, reportFields } from '../content';
import { call, service, sql } from '../town';
import { ANYONE, DISPATCHER, EDITOR, NOBODY, OWNER, SIGNED_IN, draft, eventFields, idOf } from './scene';

const rpc = (name, who, parameters = () => ({})) => [
  who,
  async (client, scene) => client.rpc(name, await parameters(scene)),
];
const sqlFunction = (name, ...rest) => ({ [`function ${name}`]: { call: rpc(name, ...rest) } });

const withReport = (extra) => async (scene) => {
  const report = await scene.report();
  return extra(report, { item_id: report.id });
};
const aReport = withReport((_report, id) => id);
const aDraft = async () => ({ topic: 'events', item_id: await idOf(addEvent(draft)) });
const resultsOf = (who, ...state) =>
  rpc('survey_results', who, async (scene) => ({ survey: await idOf(scene.answeredSurvey(...state)) }));
const listing = (name, add) => sqlFunction(name, ANYONE, () => add().then(() => ({})));

/** By object and attempt: who may, and how to try. */
export const functions = {
  ...sqlFunction('dashboard', ANYONE),
  ...listing('current_alerts', addAlert),
  ...listing('resolved_alerts', () => addAlert({ status: 'resolved' })),
  ...listing('upcoming_events', addEvent),
  ...listing('past_events', () => addEvent({ starts_at: inDays(-2) })),
  ...listing('latest_news', addNews),
  ...listing('open_surveys', addSurvey),
  ...listing('closed_surveys', () => addSurvey({ status: 'closed' })),
  'function content_item': {
    'a draft': rpc('content_item', EDITOR, aDraft),
    'a live one': rpc('content_item', ANYONE, async () => ({ topic: 'news', item_id: await idOf(addNews()) })),
  },
  'function survey_results': {
    'closed and public': resultsOf(ANYONE, 'closed'),
    'closed and not public': resultsOf(EDITOR, 'closed', false),
    'still open': resultsOf(EDITOR, 'open'),
  },
  ...sqlFunction('survey_comments', EDITOR, async (scene) => ({ survey: await idOf(scene.answeredSurvey()) })),
  ...sqlFunction('my_responses', OWNER, (scene) => scene.answeredSurvey().then(() => ({}))),
  ...sqlFunction('submit_response', SIGNED_IN, () =>
    addSurvey().then(({ id, answers }) => ({ survey: id, given_answers: answers({ single: 'Trees' }) })),
  ),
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
    withReport(() => ({ is_open: true })),
  ),
  ...sqlFunction('inbox_report', DISPATCHER, aReport),
  ...sqlFunction(
    'answer_report',
    DISPATCHER,
    withReport((report, id) => ({ ...id, new_status: 'accepted', new_reply: '', seen_version: report.updated_at })),
  ),
  ...sqlFunction('staff_items', EDITOR, () => addEvent().then(() => ({ topic: 'events' }))),
  ...sqlFunction('staff_item', EDITOR, aDraft),
  // A deleted draft leaves no row to answer with, so success is the lack of an error.
  'function delete_draft': {
    call: [EDITOR, async (client) => ({ error: (await client.rpc('delete_draft', await aDraft())).error })],
  },
  ...sqlFunction('save_content', EDITOR, () => ({ topic: 'events', item_id: randomUUID(), fields: eventFields })),
  ...sqlFunction('change_alert', EDITOR, () =>
    addAlert().then(({ id, updated_at }) => ({
      item_id: id,
      new_status: 'resolved',
      new_note: '',
      seen_version: updated_at,
    })),
  ),
  ...sqlFunction('pictures_to_remove', EDITOR, async () => {
    await sql('delete from events where id = $1', await idOf(addEvent({ image_key: await addPicture() })));
    return {};
  }),
  ...sqlFunction('staff_page', EDITOR, async (scene) => ({ page_slug: await idOf(scene.declaration()) })),
  ...sqlFunction('save_page', EDITOR, () =>
    sql('delete from static_pages').then(() => ({ page_slug: 'accessibility', source: 'x', html: 'x' })),
  ),
  ...sqlFunction('photo_keys_of', NOBODY, (scene) =>
    scene.report('submitted', 1).then(() => ({ account: scene.owner.id })),
  ),
  ...sqlFunction('claim_push_records', NOBODY, () => addAlert().then(() => ({}))),
  ...sqlFunction('finish_push_record', NOBODY, () => ({ record_id: randomUUID() })),
  ...sqlFunction('append_to_push_feed', NOBODY, () => ({ message: { id: randomUUID() }, to_topic: 'alerts' })),
  'function read_push_feed': {
    call: rpc('read_push_feed', ANYONE, () => ({ device_id: randomUUID() })),
    'the owner’s personal entries': [
      OWNER,
      async (client, scene) => {
        const device = await scene.device();
        await call(service, 'append_to_push_feed', { message: { id: randomUUID() }, to_user: scene.owner.id });
        return { data: (await call(client, 'read_push_feed', { device_id: device.id })).entries };
      },
    ],
  },
  'edge function notify': { call: [ANYONE, (client) => client.functions.invoke('notify')] },
  'edge function register-device': {
    call: [
      [...SIGNED_IN, 'anonymous'],
      (client) => client.functions.invoke('register-device', { body: { id: randomUUID(), topics: [] } }),
    ],
  },
  'edge function delete-account': {
    'their own': [[...SIGNED_IN, 'deleted'], (client) => client.functions.invoke('delete-account')],
  },
};
