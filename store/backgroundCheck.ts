import { pushService } from '@/lib/device/pushService';
import { checkNow } from './dashboard/check';
import { fetchAhead } from './dashboard/fetchAhead';
import { sendDueReports } from './outbox/send';
import { feedTaken, followUpFeed } from './push/feed';
import { receivePush } from './push/receive';
import { syncBackgroundSchedule } from './push/schedule';
import { syncRegistration } from './push/subscriptions';
import type { AppStore } from './types';

/**
 * One round of what the open app's listeners do, for when the system wakes a closed app. They may be running too, on
 * this same store. Resolves to whether the server was reached.
 */
export async function checkInBackground({ dispatch, allRestored, saveNow }: AppStore): Promise<boolean> {
  await allRestored();
  const stopReceiving = pushService.onReceive((payload) => dispatch(receivePush(payload)));
  try {
    // Not awaited: alerts must not wait for a session to be renewed.
    void dispatch(syncRegistration());
    // Without the server a report would only use up its attempts.
    if (!(await dispatch(checkNow()))) return false;
    // The system may end the task at any moment, so each step is stored before the next.
    await dispatch(feedTaken());
    await saveNow();
    await dispatch(followUpFeed(checkNow()));
    await saveNow();
    await dispatch(fetchAhead());
    await dispatch(sendDueReports(true));
    await dispatch(syncBackgroundSchedule());
    return true;
  } finally {
    stopReceiving();
    await saveNow();
  }
}
