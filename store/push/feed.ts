import { pushService } from '@/lib/device/pushService';
import { fetchPersonalFeed, parseFeed, sendDueNotifications, type Feed, type FeedRequest } from '@/lib/queries/push';
import { selectUserId } from '../account/slice';
import { itemRead } from '../core/collections/items';
import { reload } from '../core/reads/load';
import { myReportSource } from '../reports/actions';
import type { RootState, Thunk } from '../types';
import { matchBannersToAlerts } from './alertBanners';
import { inTurn } from './inTurn';
import { personalCursorMoved, pushChanged } from './slice';
import { selectIsPushRestored, selectRegistration, syncRegistration } from './subscriptions';

// Banners are decided one at a time, so the open app and a background check never both show one.
const SHOW_BANNERS = 'show notifications';
const FOLLOW_UP = 'follow up the feed';

/** Null for a device that wants nothing, or is not registered yet. */
export function selectFeedRequest(state: RootState): FeedRequest | null {
  const { deviceId, registeredAs, topicsCursor, personalCursors } = state.push;
  if (!selectIsPushRestored(state) || !deviceId || !registeredAs || !selectRegistration(state)) return null;
  return { device: deviceId, after: topicsCursor, after_personal: personalCursors[selectUserId(state) ?? ''] };
}

const takeEntries =
  ({ isRegistered, entries, cursor, hasPersonal }: Feed): Thunk<Promise<void>> =>
  async (dispatch) => {
    // The cursor stays, so a device that the server has forgotten misses nothing.
    if (!isRegistered) return void dispatch(pushChanged({ registeredAt: 0 }));
    for (const payload of entries) await pushService.deliver(payload);
    dispatch(pushChanged({ topicsCursor: cursor, ...(hasPersonal && { personalWaitingAt: cursor }) }));
  };

/** For every successful check, once its alerts are in the store. Safe to repeat, and uses no network. */
export const takeFeed =
  (request: FeedRequest | null, reply: unknown): Thunk =>
  (dispatch, getState) => {
    if (!selectIsPushRestored(getState())) return;
    let feed: Feed | null = null;
    void dispatch(
      inTurn(SHOW_BANNERS, async () => {
        feed = parseFeed(reply);
        if (feed) await dispatch(takeEntries(feed));
      }),
    );
    // A turn of its own, so that a critical alert shows even if the feed cannot be read.
    void dispatch(
      inTurn(SHOW_BANNERS, async () => {
        await dispatch(matchBannersToAlerts());
        const hadFeed = feed?.isRegistered ?? request !== null;
        dispatch(pushChanged({ lastCheck: { hadFeed, isOverdue: feed?.isOverdue ?? false } }));
      }),
    );
  };

/** Resolves once the banners of every check so far are shown. */
export const feedTaken = (): Thunk<Promise<unknown>> => inTurn(SHOW_BANNERS, async () => undefined);

const readPersonalFeed = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const userId = selectUserId(getState());
  const request = selectFeedRequest(getState());
  const waitingAt = getState().push.personalWaitingAt;
  if (!userId || !request || waitingAt === null) return;
  const feed = await fetchPersonalFeed(userId, request);
  if (!feed) return void dispatch(pushChanged({ registeredAt: 0 }));

  await dispatch(
    inTurn(SHOW_BANNERS, async () => {
      for (const payload of feed.entries) {
        // Whoever holds the phone now must not get the last user's replies.
        if (userId !== selectUserId(getState())) return;
        await pushService.deliver(payload);
      }
      dispatch(personalCursorMoved({ userId, cursor: feed.cursor }));
      if (getState().push.personalWaitingAt === waitingAt) dispatch(pushChanged({ personalWaitingAt: null }));
    }),
  );
  await Promise.all(feed.entries.map(({ itemId }) => dispatch(reload(itemRead(myReportSource(userId), itemId)))));
};

/** Does what the last check left to do, which is usually nothing. `check` is repeated if that brings more to read. */
export const followUpFeed = (check: Thunk<Promise<unknown>>): Thunk<Promise<boolean>> =>
  inTurn(FOLLOW_UP, async (dispatch, getState) => {
    const { lastCheck } = getState().push;
    const [isRegistered, hasSent] = await Promise.all([
      dispatch(syncRegistration()),
      lastCheck?.isOverdue && sendDueNotifications(),
    ]);
    const canNowRead = !lastCheck?.hadFeed && isRegistered && selectFeedRequest(getState()) !== null;
    if (hasSent || canNowRead) await dispatch(check).then(() => dispatch(feedTaken()));
    await dispatch(readPersonalFeed());
  });
