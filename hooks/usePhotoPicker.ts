import { newId } from '@/lib/device/ids';
import { writeScratchPng } from '@/lib/device/photoFiles';
import { pickPhotos, type PhotoSource } from '@/lib/device/photos';
import { useShowToast } from './useShowToast';

/** Resolves to files that are ready to upload. If there are none for a reason, it says so. */
export function usePhotoPicker(): (source: PhotoSource, room: number) => Promise<string[]> {
  const showToast = useShowToast();
  return async (source, room) => {
    const { jpegs, problem } = await pickPhotos(source, room);
    if (problem) showToast(problem, 'warning');
    return Promise.all(jpegs.map((jpeg) => writeScratchPng(newId(), jpeg)));
  };
}
