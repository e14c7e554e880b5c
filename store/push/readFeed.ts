import { pushService } from '@/lib/device/pushService';
import { fetchFeed, type Feed } from '@/lib/queries/push';
import { missedToShow } from '@/lib/rules/push/delivery';
import { selectUserId } from '../account/slice';
import type { Thunk } from '../types';
import { refreshSubjectOf } from './receive';
import { personalCursorMoved, pushChanged } from './slice';

async function fetchToTheEnd(
  deviceId: string,
  userId: string | null,
  after: Parameters<typeof fetchFeed>[2],
): Promise<Feed> {
  const page = await fetchFeed(deviceId, userId, after);
  if (!page.more) return page;
  const rest = await fetchToTheEnd(deviceId, userId, {
    topics: page.topicsCursor,
    personal: page.personalCursor ?? after.personal,
  });
  return {
    ...rest,
    entries: [...page.entries, ...rest.entries],
    personalCursor: rest.personalCursor ?? page.personalCursor,
  };
}

/** Delivers what is new. Resolves to whether the server holds notifications that nobody has sent. */
export const readFeed =
  (isReopening: boolean): Thunk<Promise<boolean>> =>
  async (dispatch, getState, { saveNow }) => {
    const userId = selectUserId(getState());
    const { topicsCursor, personalCursors } = getState().push;
    const feed = await fetchToTheEnd(await pushService.getDeviceToken(), userId, {
      topics: topicsCursor,
      personal: personalCursors[userId ?? ''],
    });
    // Whoever holds the phone now must not get the last user's replies.
    if (userId !== selectUserId(getState())) return false;

    dispatch(
      pushChanged(
        feed.isRegistered
          ? { topicsCursor: feed.topicsCursor }
          : { registeredAs: null, topicsCursor: 0, personalCursors: {} },
      ),
    );
    if (userId && feed.personalCursor !== null) dispatch(personalCursorMoved({ userId, cursor: feed.personalCursor }));

    const shown = new Set(isReopening ? missedToShow(feed.entries, feed.serverTime) : feed.entries);
    for (const payload of feed.entries) {
      if (shown.has(payload)) pushService.deliver(payload);
      else dispatch(refreshSubjectOf(payload));
    }
    await saveNow();
    return feed.isOverdue;
  };
