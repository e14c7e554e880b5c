import { randomUUID } from 'node:crypto';
import { service, sql } from './town';

export const inHours = (hours) => new Date(Date.now() + hours * 3_600_000);
export const inDays = (days) => inHours(days * 24);

async function insert(table, row) {
  const names = Object.keys(row);
  const places = names.map((_, index) => `$${index + 1}`);
  return (
    await sql(`insert into ${table} ("${names.join('", "')}") values (${places}) returning *`, ...Object.values(row))
  )[0];
}

export const addAlert = (row) =>
  insert('alerts', {
    title: 'No water',
    type: 'outage',
    severity: 'warning',
    area: 'Mill Street',
    starts_at: inHours(-1),
    status: 'active',
    ...row,
  });

export const addEvent = ({ starts_at = inDays(2), ...row } = {}) =>
  insert('events', {
    title: 'Concert',
    category: 'cultural',
    venue: 'Town hall',
    starts_at,
    ends_at: new Date(+starts_at + 7_200_000),
    status: 'published',
    ...row,
  });

export const addNews = (row) =>
  insert('news_items', {
    title: 'Budget adopted',
    kind: 'news',
    body_html: '<p>By 14 votes to 3.</p>',
    status: 'published',
    ...row,
  });

export const addPicture = async (key = `${randomUUID()}.jpg`) =>
  (await service.storage.from('content-pictures').upload(key, new ArrayBuffer(4), { contentType: 'image/jpeg' })).data
    .path;

export const addDeclaration = (html) => insert('static_pages', { slug: 'accessibility', body_html: html });

const QUESTIONS = [
  { type: 'single', text: 'What first?', options: ['Trees', 'Playground'], required: true },
  { type: 'multi', text: 'When do you come?', options: ['Mornings', 'Evenings', 'Weekends'] },
  { type: 'scale', text: 'Rate the park' },
  { type: 'text', text: 'Anything else?' },
];

export async function addSurvey({ questions = QUESTIONS, ...row } = {}) {
  const survey = await insert('surveys', {
    title: 'The park',
    opens_at: inDays(-9),
    closes_at: inDays(3),
    status: 'open',
    ...row,
  });
  const ids = {};
  for (const [order, question] of questions.entries())
    ids[question.type] = (await insert('questions', { survey_id: survey.id, order, ...question })).id;
  /** Turns answers by question type into answers by question id. */
  const answers = (byType) =>
    Object.fromEntries(Object.entries(byType).map(([type, answer]) => [ids[type] ?? type, answer]));
  return { ...survey, answers };
}

export const respond = (resident, survey, byType) =>
  resident.call('submit_response', { survey: survey.id, given_answers: survey.answers(byType) });

export const reportFields = {
  category: 'lighting',
  description: 'The lamp is dark all night.',
  address: '12 Mill Street',
};

export const uploadPhoto = (client, key, content = 'a photo', contentType = 'image/jpeg') =>
  client.storage.from('report-photos').upload(key, Uint8Array.from(Buffer.from(content)).buffer, { contentType });

export async function fileReport(resident, { id = randomUUID(), photos = 0, ...fields } = {}) {
  const keys = Array.from({ length: photos }, () => `${resident.id}/${id}/${randomUUID()}.jpg`);
  for (const key of keys) await uploadPhoto(resident.client, key);
  return (await resident.call('file_report', { item_id: id, fields: { ...reportFields, photo_keys: keys, ...fields } }))
    .rows[0];
}

export async function answerReport(dispatcher, { id }, status, reply = '') {
  const [{ updated_at }] = await sql('select updated_at from reports where id = $1', id);
  return dispatcher.call('answer_report', {
    item_id: id,
    new_status: status,
    new_reply: reply,
    seen_version: updated_at,
  });
}

export const setStatus = (table, { id }, status) => sql(`update ${table} set status = $1 where id = $2`, status, id);

export const addNote = ({ id, status }, note) => insert('alert_status_changes', { alert_id: id, status, note });
