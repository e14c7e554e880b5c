import type { ReducersMapObject } from '@reduxjs/toolkit';
import { comments, editables, inbox, reports, responses, staffItems, staffResults } from './account/collections';
import { accountFormat, accountSlice } from './account/slice';
import { bodiesFormat, declarationSlice, newsBodiesSlice } from './content/bodies';
import { results } from './content/results';
import { outboxFormat, outboxSlice } from './outbox/slice';
import { persisted, type Disk } from './persistence/persisted';
import { pushFormat, pushSlice } from './push/slice';
import type { LaterState } from './state';
import { toastsSlice } from './toasts';

export const laterSlices = (disk: Disk): ReducersMapObject<LaterState> => ({
  results: persisted(results, results.format, disk),
  newsBodies: persisted(newsBodiesSlice, bodiesFormat, disk),
  declaration: persisted(declarationSlice, bodiesFormat, disk),
  account: persisted(accountSlice, accountFormat, disk),
  outbox: persisted(outboxSlice, outboxFormat, disk),
  push: persisted(pushSlice, pushFormat, disk),
  reports: persisted(reports, reports.format, disk),
  responses: persisted(responses, responses.format, disk),
  staffItems: persisted(staffItems, staffItems.format, disk),
  toasts: toastsSlice.reducer,
  inbox: inbox.reducer,
  editables: editables.reducer,
  staffResults: staffResults.reducer,
  comments: comments.reducer,
});
