import { links } from '@/constants/links';
import { newId } from '@/lib/device/ids';
import { removeUnusedPhotos } from '@/lib/queries/reportPhotos';
import { removeReport, updateReport } from '@/lib/queries/reports';
import { asFailure, Failure } from '@/lib/rules/failure';
import { fieldsOf, type ReportDraft } from '@/lib/rules/reports/draft';
import type { Cleanup } from '@/lib/rules/reports/outbox';
import { photoKey, photoName, type Report } from '@/lib/rules/reports/report';
import { isLocked } from '@/lib/rules/reports/transitions';
import { writeItem } from '../core/collections/items';
import { isRestored } from '../core/persistence';
import { discardDraftsOf, myReportSource } from '../reports/actions';
import type { Thunk } from '../types';
import { inTurn } from './inTurn';
import { storePhotos } from './photos';
import { cleanupDone, cleanupPlanned } from './slice';

/** The cleanup is on disk before the work begins, and runs once the work has ended, or at the next launch. */
const withCleanup =
  <Result>(plan: Omit<Cleanup, 'id'>, work: () => Promise<Result>): Thunk<Promise<Result>> =>
  (dispatch, getState, { until, saveNow }) =>
    dispatch(
      inTurn(plan.reportId, async () => {
        const id = newId();
        await until((state) => isRestored(state.outbox));
        dispatch(cleanupPlanned({ ...plan, id }));
        await saveNow();
        // She sees how it went, so a deletion that failed is not tried again behind her back.
        return work().finally(() => {
          if (getState().outbox.cleanups.some((cleanup) => cleanup.id === id))
            dispatch(cleanupPlanned({ ...plan, id, deletesReport: false }));
        });
      }),
    );

const sendDeletion =
  (ownerId: string, reportId: string): Thunk<Promise<void>> =>
  async (dispatch) => {
    await dispatch(writeItem(myReportSource(ownerId), reportId, () => removeReport(ownerId, reportId)));
    dispatch(discardDraftsOf(links.reportEditor(reportId)));
  };

export const deleteReport =
  (ownerId: string, { id, photoKeys }: Report): Thunk<Promise<void>> =>
  (dispatch) =>
    dispatch(
      withCleanup({ ownerId, reportId: id, photos: photoKeys.map(photoName), deletesReport: true }, () =>
        dispatch(sendDeletion(ownerId, id)),
      ),
    );

/** `report` is the version that the draft was last merged with. */
export const editReport =
  (ownerId: string, report: Report, draft: ReportDraft): Thunk<Promise<Report | undefined>> =>
  async (dispatch, getState) => {
    const reportId = report.id;
    const photos = [...new Set([...report.photoKeys.map(photoName), ...draft.photos])];
    const save = writeItem(myReportSource(ownerId), reportId, async () =>
      updateReport(ownerId, report, fieldsOf(draft), await storePhotos(ownerId, reportId, draft.photos)),
    );
    try {
      return await dispatch(withCleanup({ ownerId, reportId, photos, deletesReport: false }, () => dispatch(save)));
    } catch (error) {
      // A photo fails before the database can say why: the report is locked, or another phone took that photo off.
      const latest = getState().reports.items[reportId];
      const reason =
        latest && (isLocked(latest) ? 'report_locked' : latest.updatedAt !== report.updatedAt && 'conflict');
      throw reason ? new Failure('refused', { reason, cause: error }) : error;
    }
  };

/** After a failure it stays planned, for the next wake-up. */
export const runCleanup =
  ({ id, ownerId, reportId }: Cleanup): Thunk<Promise<void>> =>
  (dispatch, getState) =>
    dispatch(
      inTurn(reportId, async () => {
        const cleanup = getState().outbox.cleanups.find((planned) => planned.id === id);
        if (!cleanup) return;
        if (cleanup.deletesReport)
          await dispatch(sendDeletion(ownerId, reportId)).catch((error) => {
            // The town has taken it up meanwhile, so it stays.
            if (asFailure(error).reason !== 'report_locked') throw error;
          });
        const keys = cleanup.photos.map((name) => photoKey(ownerId, reportId, name));
        if (keys.length > 0) await removeUnusedPhotos(ownerId, keys);
        dispatch(cleanupDone(id));
      }),
    );
