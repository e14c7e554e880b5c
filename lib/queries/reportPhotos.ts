import * as v from 'valibot';
import { removeFiles, storageFailure, uploadJpeg } from './clients/files';
import { asUser, queryAs } from './clients/privateClient';

const BUCKET = 'report-photos';
const LINK_SECONDS = 3600;

export const uploadReportPhoto = (userId: string, key: string, bytes: ArrayBuffer): Promise<void> =>
  uploadJpeg(userId, BUCKET, key, bytes);

export const fetchStoredPhotoKeys = (userId: string, reportId: string): Promise<string[]> =>
  queryAs(userId)(v.array(v.string()), (client) => client.rpc('my_stored_photos', { item_id: reportId }));

/** The server keeps any of them that a report still names. */
export const removeUnusedPhotos = (userId: string, keys: string[]): Promise<void> => removeFiles(userId, BUCKET, keys);

export const fetchPhotoUrl = (userId: string, key: string): Promise<string> =>
  asUser(userId, async (client) => {
    const { data, error } = await client.storage.from(BUCKET).createSignedUrl(key, LINK_SECONDS);
    if (error) throw storageFailure(error);
    return data.signedUrl;
  });
