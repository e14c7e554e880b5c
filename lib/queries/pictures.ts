import { publicClient } from './clients/publicClient';

export const PICTURES_BUCKET = 'content-pictures';

export const pictureUrl = (key: string): string =>
  publicClient().storage.from(PICTURES_BUCKET).getPublicUrl(key).data.publicUrl;
