import { removeSystemBanner, rewordSystemBanners } from '@/lib/device/notifications';
import type { AlertSummary } from '@/lib/rules/alerts/alert';
import { isUrgent } from '@/lib/rules/alerts/ranking';
import { earliestFirst } from '@/lib/rules/listing';
import { markOf } from '@/lib/rules/marks';
import { bannerOf, linkOf } from '@/lib/rules/push/banner';
import { phaseOf } from '@/lib/rules/push/delivery';
import { payloadOfAlert } from '@/lib/rules/push/payload';
import { alertRevision } from '@/lib/rules/revisions';
import { selectNow } from '../core/clock';
import { toastClosed } from '../toasts/slice';
import type { Thunk } from '../types';
import { showBanner } from './receive';
import { pushChanged, residentTold } from './slice';

const raiseAlarm =
  (alert: AlertSummary, link: string): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { push, seen } = getState();
    const mayUseTray = push.topics.includes('alerts');
    const isKnown = push.areAlertsInView || markOf(alertRevision(alert), seen) === null;
    if (push.hasCheckedAlerts && (mayUseTray || !isKnown))
      await dispatch(showBanner(payloadOfAlert(alert), { mayUseTray }));
    else dispatch(residentTold({ [link]: { version: alert.updatedAt, phase: 'alarm' } }));
  };

/** A corrected title or area notifies nobody, but a banner that waits in the tray must not keep the mistake. */
const correctBanners = (): Thunk<Promise<void>> => async (_dispatch, getState) => {
  const state = getState();
  const banners = Object.values(state.alerts.items).flatMap((alert) => {
    const told = state.push.told[linkOf({ topic: 'alerts', itemId: alert.id })];
    const isOutdated = told?.phase === phaseOf(alert) && told.version < alert.updatedAt;
    return isOutdated ? bannerOf(payloadOfAlert(alert, told.version), selectNow(state)) : [];
  });
  if (banners.length > 0) await rewordSystemBanners(banners);
};

/**
 * Makes the banners agree with the alerts that the phone now has, whatever the feed brought: a critical alert that she has
 * not been told of gets one, and one that is no longer true is corrected or taken away.
 */
export const matchBannersToAlerts = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  // Oldest first, so that the newest banner ends up on top.
  for (const alert of Object.values(getState().alerts.items).sort(earliestFirst(({ updatedAt }) => updatedAt))) {
    const link = linkOf({ topic: 'alerts', itemId: alert.id });
    const told = getState().push.told[link];
    const phase = phaseOf(alert);
    if (told && (told.phase === phase || told.version >= alert.updatedAt)) continue;
    if (isUrgent(alert, selectNow(getState()))) await dispatch(raiseAlarm(alert, link));
    else if (told && phase !== 'alarm') {
      dispatch(toastClosed(link));
      await removeSystemBanner(link);
      // The version stays, since the feed may still bring a notification of this change.
      dispatch(residentTold({ [link]: { ...told, phase } }));
    }
  }
  dispatch(pushChanged({ hasCheckedAlerts: true }));
  await dispatch(correctBanners());
};
