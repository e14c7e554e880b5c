import { newId } from '@/lib/device/ids';
import { keepPhoto, readKeptPhoto } from '@/lib/device/photoFiles';
import { pendingPhotos, pickPhotos, type PhotoSource } from '@/lib/device/photos';
import { fetchStoredPhotoKeys, uploadReportPhoto } from '@/lib/queries/reportPhotos';
import { refuse } from '@/lib/rules/failure';
import { photoKey } from '@/lib/rules/reports/report';
import { linkRequested } from '../core/pendingLink';
import { toastShown } from '../toasts/slice';
import type { Thunk } from '../types';
import { photosRecovered, pickerClosed, pickerOpened } from './pickerVisit';

export const readPhotoNamed = (name: string): Promise<ArrayBuffer> =>
  readKeptPhoto(name).catch((error) => refuse('photo_missing', error));

const keepAll = (jpegs: ArrayBuffer[]): Promise<string[]> =>
  Promise.all(
    jpegs.map(async (jpeg) => {
      const name = newId();
      await keepPhoto(name, jpeg).catch((error) => refuse('not_stored', error));
      return name;
    }),
  );

/** Resolves to the names of the photos now kept on the phone, for the form at that link. */
export const addPhotos =
  (form: string, source: PhotoSource, room: number): Thunk<Promise<{ names: string[]; problem?: string }>> =>
  async (dispatch, _getState, { saveNow }) => {
    dispatch(pickerOpened({ form, room }));
    // Not awaited: a browser opens its picker only straight after a tap.
    void saveNow();
    const { jpegs, problem } = await pickPhotos(source, room);
    dispatch(pickerClosed());
    return { names: await keepAll(jpegs), problem };
  };

/** At launch. Brings her back to her form if the app was ended while she took its photo. */
export const recoverPhotos = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const { form, room, recovered } = getState().pickerVisit;
  if (!form || recovered.length > 0) return;
  const { jpegs, problem } = await pendingPhotos(room);
  const names = await keepAll(jpegs);
  if (getState().pickerVisit.form !== form) return;
  dispatch(names.length > 0 ? photosRecovered(names) : pickerClosed());
  if (problem) dispatch(toastShown({ text: problem, tone: 'warning' }));
  if (names.length > 0 || problem) dispatch(linkRequested(form));
};

/** Uploads those that Storage does not have yet, for as long as `isWanted`. Resolves to the keys of all. */
export async function storePhotos(
  ownerId: string,
  reportId: string,
  names: string[],
  isWanted = (): boolean => true,
): Promise<string[]> {
  const stored = names.length > 0 ? await fetchStoredPhotoKeys(ownerId, reportId) : [];
  for (const name of names) {
    const key = photoKey(ownerId, reportId, name);
    if (!stored.includes(key) && isWanted()) await uploadReportPhoto(ownerId, key, await readPhotoNamed(name));
  }
  return names.map((name) => photoKey(ownerId, reportId, name));
}
