import * as ImagePicker from 'expo-image-picker';
import { photoTexts } from '@/constants/texts/photos';
import { logError } from './log';
import { refusalOf } from './permission';
import { encodePhoto, type PickedPhoto } from './photoEncoding';
import { dropScratchFile } from './photoFiles';

export type PhotoSource = 'camera' | 'library';

/** JPEGs that are ready to upload, and why any that were wanted are missing. */
export type Photos = { jpegs: ArrayBuffer[]; problem?: string };

async function encodeAll(picked: PickedPhoto[], room: number): Promise<Photos> {
  // Not every picker heeds the limit.
  if (picked.length > room) {
    for (const { uri } of picked) dropScratchFile(uri);
    return { jpegs: [], problem: photoTexts.tooMany(room) };
  }
  const jpegs: ArrayBuffer[] = [];
  // One by one, to spare an old phone's memory.
  for (const photo of picked)
    await encodePhoto(photo).then(
      (jpeg) => jpegs.push(jpeg),
      (error) => logError('read a photo', error),
    );
  const lost = picked.length - jpegs.length;
  if (lost === 0) return { jpegs };
  return { jpegs, problem: jpegs.length > 0 ? photoTexts.someUnreadable(lost, picked.length) : photoTexts.unreadable };
}

/** The system's own picker needs no permission. There are no photos and no problem when the person cancels. */
export async function pickPhotos(source: PhotoSource, room: number): Promise<Photos> {
  try {
    const refusal = source === 'camera' && refusalOf(await ImagePicker.requestCameraPermissionsAsync());
    if (refusal) return { jpegs: [], problem: photoTexts[refusal] };
    const { assets } = await (source === 'camera'
      ? ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
      : ImagePicker.launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: room > 1,
          selectionLimit: room,
        }));
    return await encodeAll(assets ?? [], room);
  } catch (error) {
    logError('pick photos', error);
    return { jpegs: [], problem: photoTexts.unreadable };
  }
}

/** What was picked while Android had ended the app behind the camera or the picker. */
export async function pendingPhotos(room: number): Promise<Photos> {
  const result = await ImagePicker.getPendingResultAsync();
  return encodeAll((result && 'assets' in result && result.assets) || [], room);
}
