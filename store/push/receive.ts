import { logError } from '@/lib/device/log';
import { showSystemBanner } from '@/lib/device/notifications';
import { bannerOf, linkOf } from '@/lib/rules/push/banner';
import { isSilenced } from '@/lib/rules/push/delivery';
import type { PushPayload } from '@/lib/rules/push/payload';
import { alertsAnnounced } from '../seen/slice';
import { toastShown } from '../toasts/slice';
import type { Thunk } from '../types';
import { residentTold } from './slice';

const tones = { alarm: 'critical', live: 'info', over: 'good' } as const;

/** In the system's tray if it may go there, and otherwise in the app. */
export const showBanner =
  (payload: PushPayload, { mayUseTray }: { mayUseTray: boolean }): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const banner = bannerOf(payload, Date.now() + getState().clock.offset);
    const { link, version, phase, title, subtitle, text } = banner;
    const isInTray = mayUseTray && (await showSystemBanner(banner).catch((error) => logError('show a banner', error)));
    if (!isInTray)
      dispatch(toastShown({ link, title, subtitle, text, tone: tones[phase], isUrgent: payload.isCritical }));
    // The banner reads itself out, so the dashboard need not.
    if (!isInTray && phase === 'alarm') dispatch(alertsAnnounced([payload.itemId]));
    dispatch(residentTold({ [link]: { version, phase } }));
  };

/** Safe to repeat: a payload that is no newer than its item's last banner is dropped. */
export const receivePush =
  (payload: PushPayload): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { told, hasQuietHours } = getState().push;
    if (payload.version <= (told[linkOf(payload)]?.version ?? 0)) return;
    if (!isSilenced(payload, hasQuietHours, Date.now())) await dispatch(showBanner(payload, { mayUseTray: true }));
  };
