import { useEffect } from 'react';
import type { AlertSummary } from '@/lib/rules/alerts/alert';
import { alertsShown } from '@/store/seen/slice';
import { useIsInView } from './useIsInView';
import { useAppStore } from './useStore';

/** Remembers that she was shown these current alerts, so that the dashboard tells her when they are over. */
export function useShownAlerts(shown: AlertSummary[]): void {
  const { dispatch, getState } = useAppStore();
  const isInView = useIsInView();
  useEffect(() => {
    const { shownAlerts } = getState().seen;
    const ids = shown.map(({ id }) => id).filter((id) => !shownAlerts.includes(id));
    if (isInView && ids.length > 0) dispatch(alertsShown(ids));
  }, [dispatch, getState, isInView, shown]);
}
