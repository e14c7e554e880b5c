import { showSystemBanner } from '@/lib/device/notifications';
import { isSilenced } from '@/lib/rules/push/delivery';
import { bannerOf, type PushPayload } from '@/lib/rules/push/payload';
import { myReportSource } from '../reports/actions';
import { selectUserId } from '../account/slice';
import { refetchRequested } from '../core/appState';
import { itemRead } from '../core/collections/items';
import { dashboardRead } from '../dashboard/read';
import { toastShown } from '../toasts/slice';
import { reload } from '../core/reads/load';
import type { Thunk } from '../types';

export const refreshSubjectOf =
  ({ topic, itemId }: PushPayload): Thunk =>
  (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (topic === 'reports') return void (userId && dispatch(reload(itemRead(myReportSource(userId), itemId))));
    void dispatch(reload(dashboardRead));
    dispatch(refetchRequested());
  };

export const receivePush =
  (payload: PushPayload): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    dispatch(refreshSubjectOf(payload));
    if (isSilenced(payload, getState().push.hasQuietHours, Date.now())) return;
    const banner = bannerOf(payload);
    const isShown = await showSystemBanner(banner).catch(() => false);
    if (!isShown) dispatch(toastShown({ ...banner, tone: banner.isCritical ? 'critical' : 'info' }));
  };
