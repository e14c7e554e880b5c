import { Failure } from '@/lib/rules/failure';
import { asUser } from './privateClient';
import { uploadFetch } from './uploadFetch';

const ALREADY_THERE = '409';

// Storage replies 400, with the real code in the body.
export function storageFailure(cause: { statusCode?: string }): Failure {
  if (cause.statusCode === undefined) return new Failure('unreachable', { cause });
  const isRefused = ['413', '415'].includes(cause.statusCode);
  return isRefused ? new Failure('refused', { reason: 'photo_refused', cause }) : new Failure('server', { cause });
}

/** Safe to repeat: a key is random, so a file that is already there is this one. Bytes, since phones upload a Blob as empty. */
export const uploadJpeg = (userId: string, bucket: string, key: string, bytes: ArrayBuffer): Promise<void> =>
  asUser(
    userId,
    async (client) => {
      const { error } = await client.storage.from(bucket).upload(key, bytes, { contentType: 'image/jpeg' });
      if (error && error.statusCode !== ALREADY_THERE) throw storageFailure(error);
    },
    { fetch: uploadFetch },
  );

export const removeFiles = (userId: string, bucket: string, keys: string[]): Promise<void> =>
  asUser(userId, async (client) => {
    const { error } = await client.storage.from(bucket).remove(keys);
    if (error) throw storageFailure(error);
  });
