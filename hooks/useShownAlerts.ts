import { useEffect } from 'react';
import { alertTexts } from '@/constants/texts/alerts';
import { announce } from '@/lib/device/announce';
import type { Alert } from '@/lib/rules/alerts/alert';
import { alertsAnnounced, alertsShown } from '@/store/seen/slice';
import { useAppStore } from './useStore';

/** Remembers that these alerts were on screen, and reads each critical one out once. */
export function useShownAlerts(shown: Alert[]): void {
  const { dispatch, getState } = useAppStore();
  useEffect(() => {
    const { shownAlerts, announcedAlerts } = getState().seen;
    const unseen = shown.filter(({ id }) => !shownAlerts.includes(id));
    const unheard = shown.filter(({ id, severity }) => severity === 'critical' && !announcedAlerts.includes(id));
    if (unseen.length > 0) dispatch(alertsShown(unseen.map(({ id }) => id)));
    if (unheard.length === 0) return;
    dispatch(alertsAnnounced(unheard.map(({ id }) => id)));
    announce(unheard.map(({ title, area }) => alertTexts.announcement(title, area)).join(' '));
  }, [dispatch, getState, shown]);
}
