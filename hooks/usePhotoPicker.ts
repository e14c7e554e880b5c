import { photoTexts } from '@/constants/texts/photos';
import { pickPhotos, preparePhoto, type PhotoSource } from '@/lib/device/photos';
import { useShowToast } from './useShowToast';

/** Resolves to files that are ready to upload. If there are none for a reason, it says so. */
export function usePhotoPicker(): (source: PhotoSource, room: number) => Promise<string[]> {
  const showToast = useShowToast();
  return async (source, room) => {
    const prepared: string[] = [];
    try {
      const picked = await pickPhotos(source, room);
      if (picked === 'refused') showToast(photoTexts.cameraRefused, 'warning');
      // Not every picker heeds the limit.
      else if (picked.length > room) showToast(photoTexts.tooMany(room), 'warning');
      // One by one, to spare an old phone's memory.
      else for (const uri of picked) prepared.push(await preparePhoto(uri));
    } catch {
      showToast(photoTexts.unreadable, 'warning');
    }
    return prepared;
  };
}
