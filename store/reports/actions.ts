import { newId } from '@/lib/device/ids';
import { readPhoto } from '@/lib/device/photoFiles';
import { uploadReportPhoto } from '@/lib/queries/reportPhotos';
import { fetchMyReport, fetchMyReports, removeReport, updateReport } from '@/lib/queries/reports';
import { Failure, refuse } from '@/lib/rules/failure';
import { fieldsOf, type ReportDraft } from '@/lib/rules/reports/draft';
import { myReports } from '@/lib/rules/reports/listings';
import { photoKey, type Report } from '@/lib/rules/reports/report';
import { isLocked } from '@/lib/rules/reports/transitions';
import { writeItem, type ItemSource } from '../core/collections/items';
import type { ListSource } from '../core/collections/lists';
import type { Thunk } from '../types';
import { photosReleased , reports } from './slice';

export const myReportList = (ownerId: string): ListSource<Report> => ({
  collection: reports,
  listing: myReports,
  ownerId,
  fetch: (after) => fetchMyReports(ownerId, after),
});

export const myReportSource = (ownerId: string): ItemSource<Report> => ({
  collection: reports,
  ownerId,
  fetch: (id) => fetchMyReport(ownerId, id),
});

export const editReport =
  (userId: string, report: Report, draft: ReportDraft): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const photos = draft.photos.map((photo) => ({ key: photoKey(userId, report.id, newId()), ...photo }));
    const keys = photos.map(({ key }) => key);
    try {
      await dispatch(
        writeItem(myReportSource(userId), report.id, async () => {
          for (const photo of photos) {
            if ('uri' in photo)
              await uploadReportPhoto(
                userId,
                photo.key,
                await readPhoto(photo.uri).catch((error) => refuse('photo_missing', error)),
              );
          }
          return updateReport(userId, report.id, fieldsOf(draft), keys);
        }),
      );
    } catch (error) {
      // Storage refuses a locked report's photos without saying why.
      const latest = getState().reports.items[report.id];
      throw latest && isLocked(latest) ? new Failure('refused', { reason: 'report_locked', cause: error }) : error;
    } finally {
      // The server keeps those that the report still names, and removes the rest.
      dispatch(photosReleased([...report.photoKeys, ...keys]));
    }
  };

export const deleteReport =
  (userId: string, { id, photoKeys }: Report): Thunk<Promise<unknown>> =>
  (dispatch) =>
    dispatch(writeItem(myReportSource(userId), id, () => removeReport(userId, id))).finally(() =>
      dispatch(photosReleased(photoKeys)),
    );
