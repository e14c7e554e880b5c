import { showSystemBanner } from '@/lib/device/notifications';
import { isSilenced } from '@/lib/rules/push/delivery';
import { bannerOf, type PushPayload } from '@/lib/rules/push/payload';
import { myReportSource } from '../account/reports';
import { selectUserId } from '../account/slice';
import { wokeUp } from '../activity';
import { itemRead } from '../collections/items';
import { dashboardRead } from '../content/dashboard';
import { toastShown } from '../toasts';
import { loadAfresh } from '../reads/load';
import type { Thunk } from '../types';

export const refreshSubjectOf =
  ({ topic, itemId }: PushPayload): Thunk =>
  (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (topic === 'reports') return void (userId && dispatch(loadAfresh(itemRead(myReportSource(userId), itemId))));
    void dispatch(loadAfresh(dashboardRead));
    dispatch(wokeUp());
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
