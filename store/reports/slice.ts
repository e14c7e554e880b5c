import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { myReports, type InboxReport } from '@/lib/rules/reports/listings';
import { reportSchema, type Report } from '@/lib/rules/reports/report';
import { privateDataWiped, staffDataWiped } from '../account/slice';
import { createCollection, createPersistedCollection } from '../core/collections/createCollection';

const withSignatures = (report: Report): Report => ({
  ...report,
  history: report.history.map((update) => ({
    ...update,
    signature: report.department,
    newCategory: null,
    handedTo: null,
  })),
});

export const reports = createPersistedCollection(
  'reports',
  {
    schema: reportSchema,
    keptLists: [myReports],
    version: 2,
    migrations: {
      2: (saved: { items: Record<string, Report> }) => ({
        ...saved,
        items: Object.fromEntries(Object.entries(saved.items).map(([id, report]) => [id, withSignatures(report)])),
      }),
    },
  },
  [privateDataWiped.type],
);

// Other people's data is held in memory only.
const wipes = [privateDataWiped.type, staffDataWiped.type];
export const inbox = createCollection<InboxReport>('inbox', wipes);
export const inboxMatches = createCollection<InboxReport>('inboxMatches', wipes);

const openCountSlice = createSlice({
  name: 'openReportCount',
  initialState: null as number | null,
  reducers: { openReportsCounted: (_state, { payload }: PayloadAction<number>) => payload },
  extraReducers: (builder) => builder.addMatcher(isAnyOf(privateDataWiped, staffDataWiped), () => null),
});

export const { openReportsCounted } = openCountSlice.actions;

export const reportSlices = { reports, inbox, inboxMatches, openReportCount: openCountSlice };
