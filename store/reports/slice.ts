import { createAction } from '@reduxjs/toolkit';
import { myReports } from '@/lib/rules/reports/listings';
import { reportSchema, type Report } from '@/lib/rules/reports/report';
import { privateDataWiped, staffDataWiped } from '../account/slice';
import { createCollection, createPersistedCollection } from '../core/collections/createCollection';

export const reports = createPersistedCollection('reports', { schema: reportSchema, keptLists: [myReports] }, [
  privateDataWiped.type,
]);

// Other people's data is held in memory only.
export const inbox = createCollection<Report>('inbox', [privateDataWiped.type, staffDataWiped.type]);

/** Storage keys that a report may no longer name. */
export const photosReleased = createAction<string[]>('reports/photosReleased');

export const reportSlices = { reports, inbox };
