import { useEffect } from 'react';
import { alertTexts } from '@/constants/texts/alerts';
import { useAppStore } from '@/hooks/useStore';
import { announce } from '@/lib/device/announce';
import type { AlertSummary } from '@/lib/rules/alerts/alert';
import { areaLabels } from '@/lib/rules/alerts/area';
import { fillsFirstScreen } from '@/lib/rules/alerts/ranking';
import { selectNow } from '@/store/core/clock';
import { watch } from '@/store/core/watch';
import { selectAllClears, selectArrangedAlerts } from '@/store/dashboard/alertGroups';
import { alertsAnnounced, alertsShown, allClearsSeen } from '@/store/seen/slice';
import { selectStreets } from '@/store/streets/slice';
import type { Thunk } from '@/store/types';

const idsOf = (alerts: AlertSummary[]): string[] => alerts.map(({ id }) => id);

const rememberCurrent: Thunk = (dispatch, getState) => {
  const state = getState();
  const { urgent, live, planned } = selectArrangedAlerts(state);
  const current = idsOf([...urgent, ...[...live, ...planned].map(({ alert }) => alert)]);
  const ids = current.filter((id) => !state.seen.shownAlerts.includes(id));
  if (ids.length > 0) dispatch(alertsShown(ids));
};

const rememberAllClears: Thunk = (dispatch, getState) => {
  const state = getState();
  const ids = idsOf(selectAllClears(state).map(({ alert }) => alert)).filter(
    (id) => !(id in state.seen.allClearsSeenAt),
  );
  if (ids.length > 0) dispatch(allClearsSeen({ ids, now: selectNow(state) }));
};

const announceUrgent: Thunk = (dispatch, getState) => {
  const state = getState();
  const unheard = selectArrangedAlerts(state).urgent.filter(({ id }) => !state.seen.announcedAlerts.includes(id));
  if (unheard.length === 0) return;
  dispatch(alertsAnnounced(idsOf(unheard)));
  const sentenceOf = ({ title, area }: AlertSummary): string =>
    alertTexts.announcement(title, areaLabels(area, selectStreets(state)).short);
  announce(unheard.map(sentenceOf).join(' '));
};

/**
 * While the dashboard is in view, remembers what it shows. At its top, reads each critical alert out once;
 * anywhere else a banner does that. It watches the store itself, so nothing is drawn again for it.
 */
export function useSeenAlerts(isInView: boolean, isAtTop: boolean): void {
  const store = useAppStore();
  useEffect(() => {
    if (!isInView) return;
    function look(): void {
      if (!store.getState().appState.isInForeground) return;
      store.dispatch(rememberCurrent);
      if (!isAtTop || !fillsFirstScreen(selectArrangedAlerts(store.getState()))) store.dispatch(rememberAllClears);
      if (isAtTop) store.dispatch(announceUrgent);
    }
    look();
    return watch(store, selectArrangedAlerts, look);
  }, [store, isInView, isAtTop]);
}
