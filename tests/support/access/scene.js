import { randomUUID } from 'node:crypto';
import { addDeclaration, addSurvey, fileReport, inDays, respond, setStatus } from '../content';
import { sql } from '../town';

export const SIGNED_IN = ['owner', 'neighbour', 'editor', 'dispatcher', 'otherDispatcher'];
export const ANYONE = [...SIGNED_IN, 'anonymous', 'deleted'];
export const [NOBODY, OWNER, EDITOR, DISPATCHER] = [[], ['owner'], ['editor'], ['dispatcher']];

export const idOf = async (row) => (await row).id;

/** Makes a fresh target for each attempt, so one caller's success cannot hide another's. */
export const buildScene = (owner, caller) => ({
  owner,
  caller,
  async report(status = 'submitted', photos = 0) {
    await sql('delete from private.report_allowances');
    const report = await fileReport(owner, { photos });
    if (status !== 'submitted') await setStatus('reports', report, status);
    return report;
  },
  async answeredSurvey(status = 'open', isPublic = true) {
    const survey = await addSurvey({ results_public: isPublic });
    await respond(owner, survey, { single: 'Trees', text: 'Benches' });
    await setStatus('surveys', survey, status);
    return survey;
  },
  async declaration() {
    await sql('delete from static_pages');
    return { id: (await addDeclaration('<p>Text</p>')).slug };
  },
  device: async () =>
    (await sql(`insert into devices (id, user_id) values ($1, $2) returning id`, randomUUID(), owner.id))[0],
});

export const draft = { status: 'draft' };
export const eventFields = {
  title: 'New',
  category: 'social',
  venue: 'Hall',
  starts_at: inDays(1),
  ends_at: inDays(2),
};
