import * as v from 'valibot';
import { payloadSchema } from '@/lib/rules/push/payload';
import type { Topic } from '@/lib/rules/topics';
import { instant } from '@/lib/rules/values';
import { callFunction } from './clients/functions';
import { queryAs } from './clients/privateClient';
import { queryPublic } from './clients/publicClient';
import type { Query } from './clients/reply';
import { readableRows } from './pages';

const feedSchema = v.object({
  serverTime: instant,
  isRegistered: v.boolean(),
  entries: v.pipe(
    v.array(v.unknown()),
    v.transform((rows) => readableRows(payloadSchema, rows)),
  ),
  more: v.boolean(),
  topicsCursor: v.number(),
  personalCursor: v.nullable(v.number()),
  isOverdue: v.boolean(),
});

export type Feed = v.InferOutput<typeof feedSchema>;

export function fetchFeed(
  deviceId: string,
  userId: string | null,
  after: { topics?: number; personal?: number },
): Promise<Feed> {
  const query: Query = (client) =>
    client.rpc('read_push_feed', { device_id: deviceId, after_topics: after.topics, after_personal: after.personal });
  // Alerts must get through even while the session cannot be renewed.
  return userId
    ? queryAs(userId)(feedSchema, query).catch(() => queryPublic(feedSchema, query))
    : queryPublic(feedSchema, query);
}

export const registerDevice = (id: string, userId: string | null, topics: Topic[]): Promise<void> =>
  callFunction('register-device', userId, { id, topics });

/** Resolves to whether it got through. If not, the next device to read the feed calls again. */
export const sendDueNotifications = (): Promise<boolean> =>
  callFunction('notify', null).then(
    () => true,
    () => false,
  );
