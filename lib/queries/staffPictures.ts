import * as v from 'valibot';
import { removeFiles, uploadJpeg } from './clients/files';
import { queryAs } from './clients/privateClient';
import { PICTURES_BUCKET } from './pictures';

export const uploadPicture = (userId: string, key: string, bytes: ArrayBuffer): Promise<void> =>
  uploadJpeg(userId, PICTURES_BUCKET, key, bytes);

/** Removes the pictures that items have let go of. After a failure the server still lists them. */
export async function removeDroppedPictures(userId: string): Promise<void> {
  const keys = await queryAs(userId)(v.array(v.string()), (client) => client.rpc('pictures_to_remove'));
  if (keys.length > 0) await removeFiles(userId, PICTURES_BUCKET, keys);
}
