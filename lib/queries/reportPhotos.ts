import { removeFiles, storageFailure, uploadJpeg } from './clients/files';
import { asUser } from './clients/privateClient';

const BUCKET = 'report-photos';
const LINK_SECONDS = 3600;

export const uploadReportPhoto = (userId: string, key: string, bytes: ArrayBuffer): Promise<void> =>
  uploadJpeg(userId, BUCKET, key, bytes);

/** The server keeps any of them that a report still names. */
export const removeUnusedPhotos = (userId: string, keys: string[]): Promise<void> => removeFiles(userId, BUCKET, keys);

export const fetchPhotoUrl = (userId: string, key: string): Promise<string> =>
  asUser(userId, async (client) => {
    const { data, error } = await client.storage.from(BUCKET).createSignedUrl(key, LINK_SECONDS);
    if (error) throw storageFailure(error);
    return data.signedUrl;
  });
