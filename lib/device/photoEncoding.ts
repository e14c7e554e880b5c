import { ImageManipulator, SaveFormat, type ImageRef, type SaveOptions } from 'expo-image-manipulator';
import { limits } from '@/constants/limits';
import { onWhite } from '@/lib/rules/transparency';
import { newId } from './ids';
import { dropScratchFile, readPhoto, writeScratchPng } from './photoFiles';

const QUALITIES = [0.8, 0.6, 0.4, 0.2];
const OPAQUE_TYPES = /^image\/(jpeg|hei[cf])$/;

export type PickedPhoto = { uri: string; mimeType?: string };

/** Upright and no larger than the limit. The file is deleted afterwards. */
async function withImage<Result>(uri: string, read: (image: ImageRef) => Promise<Result>): Promise<Result> {
  try {
    const context = ImageManipulator.manipulate(uri, { maxWidth: limits.photoEdge, maxHeight: limits.photoEdge });
    const image = await context.renderAsync().finally(() => context.release());
    return await read(image).finally(() => image.release());
  } finally {
    dropScratchFile(uri);
  }
}

async function bytesOf(image: ImageRef, options: SaveOptions): Promise<ArrayBuffer> {
  const { uri } = await image.saveAsync(options);
  return readPhoto(uri).finally(() => dropScratchFile(uri));
}

async function jpegOf(image: ImageRef): Promise<ArrayBuffer> {
  for (const compress of QUALITIES) {
    const bytes = await bytesOf(image, { format: SaveFormat.JPEG, compress });
    if (bytes.byteLength <= limits.photoBytes) return bytes;
  }
  throw new Error('The photo does not fit the size limit.');
}

/** Always encodes anew, however small the photo: that turns it upright and leaves its metadata behind. No file remains. */
export const encodePhoto = ({ uri, mimeType = '' }: PickedPhoto): Promise<ArrayBuffer> =>
  withImage(uri, async (image) => {
    // JPEG turns what is transparent black, and on a phone the resizer cannot paint a background.
    const flattened = OPAQUE_TYPES.test(mimeType) ? null : onWhite(await bytesOf(image, { format: SaveFormat.PNG }));
    return flattened ? withImage(await writeScratchPng(newId(), flattened), jpegOf) : jpegOf(image);
  });
