import * as v from 'valibot';
import { payloadSchema } from '@/lib/rules/push/payload';
import type { Topic } from '@/lib/rules/topics';
import { callFunction } from './clients/functions';
import { queryAs } from './clients/privateClient';
import { readableRows } from './pages';

/** The feed's part of the dashboard's request, as the database reads it. */
export type FeedRequest = { device: string; after?: number; after_personal?: number };

const entriesSchema = v.object({
  cursor: v.number(),
  entries: v.pipe(
    v.array(v.unknown()),
    v.transform((rows) => readableRows(payloadSchema, rows)),
  ),
});

const feedSchema = v.object({
  ...entriesSchema.entries,
  isRegistered: v.boolean(),
  hasPersonal: v.boolean(),
  isOverdue: v.boolean(),
});

export type Feed = v.InferOutput<typeof feedSchema>;

/** The feed's part of the dashboard's reply. Null when there is nothing new. */
export const parseFeed = (part: unknown): Feed | null => v.parse(v.nullable(feedSchema), part ?? null);

/** Null unless the device is registered to this user. */
export const fetchPersonalFeed = (
  userId: string,
  { device, after_personal }: FeedRequest,
): Promise<v.InferOutput<typeof entriesSchema> | null> =>
  queryAs(userId)(v.nullable(entriesSchema), (client) =>
    client.rpc('read_personal_feed', { device_id: device, after_position: after_personal }),
  );

export const registerDevice = (id: string, userId: string | null, topics: Topic[]): Promise<void> =>
  callFunction('register-device', userId, { id, topics });

/** Resolves to whether it got through. If not, the next device to read the feed calls again. */
export const sendDueNotifications = (): Promise<boolean> =>
  callFunction('notify', null).then(
    () => true,
    () => false,
  );
