import { DETAILS_PER_REQUEST, fetchDetails, type Details, type WantedDetails } from '@/lib/queries/details';
import type { Alert } from '@/lib/rules/alerts/alert';
import { alerts } from '../alerts/slice';
import { fetchingAheadChanged } from '../core/appState';
import { load, type Read } from '../core/reads/load';
import { events } from '../events/slice';
import { newsBodyRead, selectDashboardNewsIds, selectIsNewsBodyNeeded } from '../news/sources';
import { surveys } from '../surveys/slice';
import type { RootState, Thunk } from '../types';

const KEY = 'fetchAhead';

type Wanted = WantedDetails & { version: string };

function selectWanted(state: RootState, topic: WantedDetails['topic']): Wanted[] {
  const { summary, items, details } = state[topic];
  return (summary?.ids ?? [])
    .filter((id) => id in items && details[id]?.goodUntil !== null)
    .map((id) => ({
      topic,
      id,
      version: `${id} ${items[id]?.digest}`,
      held: state.alerts.details[id]?.whole as Alert | undefined,
    }));
}

/** Critical alerts go alone, so that nothing else delays them. Then the other current ones, events, surveys and resolved ones. */
function selectNextBatch(state: RootState, tried: Set<string>): Wanted[] {
  const untried = (topic: WantedDetails['topic']): Wanted[] =>
    selectWanted(state, topic).filter(({ version }) => !tried.has(version));
  const wantedAlerts = untried('alerts');
  const current = wantedAlerts.filter(({ id }) => state.alerts.items[id]?.status !== 'resolved');
  const critical = current.filter(({ id }) => state.alerts.items[id]?.severity === 'critical');
  const all = [...new Set([...current, ...untried('events'), ...untried('surveys'), ...wantedAlerts])];
  return (critical.length > 0 ? critical : all).slice(0, DETAILS_PER_REQUEST);
}

const detailsRead = (wanted: WantedDetails[]): Read<Details> => ({
  key: 'details',
  fetch: () => fetchDetails(wanted),
  apply:
    ({ serverTime, ...whole }) =>
    (dispatch) => {
      if (whole.alerts.length > 0) dispatch(alerts.delivered({ serverTime, items: whole.alerts }));
      if (whole.events.length > 0) dispatch(events.delivered({ serverTime, items: whole.events }));
      if (whole.surveys.length > 0) dispatch(surveys.delivered({ serverTime, items: whole.surveys }));
    },
});

/** Chosen afresh before each request, so that an alert which arrives meanwhile goes first. */
function selectNextRead(state: RootState, tried: Set<string>): Read | undefined {
  const batch = selectNextBatch(state, tried);
  for (const { version } of batch) tried.add(version);
  if (batch.length > 0) return detailsRead(batch);
  const article = selectDashboardNewsIds(state).find((id) => !tried.has(id) && selectIsNewsBodyNeeded(state, id));
  if (article) tried.add(article);
  return article ? newsBodyRead(article) : undefined;
}

const fetchInTurn = (): Thunk<Promise<boolean>> => async (dispatch, getState) => {
  const tried = new Set<string>();
  try {
    for (let read = selectNextRead(getState(), tried); read; read = selectNextRead(getState(), tried)) {
      dispatch(fetchingAheadChanged(true));
      if (!(await dispatch(load(read)))) return false;
    }
    return true;
  } finally {
    dispatch(fetchingAheadChanged(false));
  }
};

/** Fetches what the dashboard's items need to open offline, one request at a time. Resolves to whether it all came. */
export const fetchAhead =
  (): Thunk<Promise<boolean>> =>
  (dispatch, _getState, { inFlight }) => {
    const work = inFlight.get(KEY) ?? dispatch(fetchInTurn()).finally(() => inFlight.delete(KEY));
    inFlight.set(KEY, work);
    return work;
  };
