import { newId } from '@/lib/device/ids';
import { readPhoto } from '@/lib/device/photoFiles';
import { uploadReportPhoto } from '@/lib/queries/reportPhotos';
import { fetchMyReport, fetchMyReports, removeReport, updateReport } from '@/lib/queries/reports';
import { Failure, refuse } from '@/lib/rules/failure';
import { fieldsOf, type ReportDraft } from '@/lib/rules/reports/draft';
import { myReports } from '@/lib/rules/reports/listings';
import { photoKey, type Report } from '@/lib/rules/reports/report';
import { isLocked } from '@/lib/rules/reports/transitions';
import { writeItem, type ItemSource } from '../collections/items';
import type { ListSource } from '../collections/lists';
import { photosAbandoned } from '../outbox/slice';
import type { Thunk } from '../types';
import { reports } from './collections';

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
                await readPhoto(photo.uri).catch(() => refuse('photo_missing')),
              );
          }
          return updateReport(userId, report.id, fieldsOf(draft), keys);
        }),
      );
    } catch (error) {
      // Storage refuses a locked report's photos without saying why.
      const latest = getState().reports.items[report.id];
      throw latest && isLocked(latest) ? new Failure('refused', 'report_locked') : error;
    } finally {
      // Whichever set the report ends up naming, the server keeps it and lets the rest go.
      dispatch(photosAbandoned([...report.photoKeys, ...keys]));
    }
  };

export const deleteReport =
  (userId: string, { id, photoKeys }: Report): Thunk<Promise<unknown>> =>
  (dispatch) =>
    dispatch(writeItem(myReportSource(userId), id, () => removeReport(userId, id))).finally(() =>
      dispatch(photosAbandoned(photoKeys)),
    );
