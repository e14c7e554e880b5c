import { addAlert, addEvent, addNews, addSurvey, inDays } from '../../content';
import { aDraft, rpc, sqlFunction } from '../attempts';
import { ANYONE, EDITOR, NOBODY, idOf } from '../scene';

const resultsOf = (who, ...state) =>
  rpc('survey_results', who, async (scene) => ({ survey: await idOf(scene.answeredSurvey(...state)) }));
const detailsOf = async (alert) => ({ wanted: [{ topic: 'alerts', id: await idOf(alert) }] });
const listing = (name, add) => sqlFunction(name, ANYONE, () => add().then(() => ({})));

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
    'a draft': rpc('content_item', NOBODY, aDraft),
    'a live one': rpc('content_item', ANYONE, async () => ({ topic: 'news', item_id: await idOf(addNews()) })),
  },
  'function content_details': {
    'a draft': rpc('content_details', NOBODY, () => detailsOf(addAlert({ status: 'draft' }))),
    'a live one': rpc('content_details', ANYONE, () => detailsOf(addAlert())),
  },
  'function survey_results': {
    'closed and public': resultsOf(ANYONE, 'closed'),
    'closed and not public': resultsOf(EDITOR, 'closed', false),
    'still open': resultsOf(EDITOR, 'open'),
  },
};
