import type { ReducersMapObject } from '@reduxjs/toolkit';
import { comments, editables, inbox, reports, responses, staffItems, staffResults } from './account/collections';
import { accountFormat, accountSlice } from './account/slice';
import { bodiesFormat, declarationSlice, newsBodiesSlice } from './content/bodies';
import { results } from './content/results';
import { outboxFormat, outboxSlice } from './outbox/slice';
import { persisted } from './persistence/persisted';
import { pushFormat, pushSlice } from './push/slice';
import type { LaterState } from './state';
import { toastsSlice } from './toasts';

export const laterSlices = (failedWrites: Set<string>): ReducersMapObject<LaterState> => ({
  results: persisted(results, results.format, failedWrites),
  newsBodies: persisted(newsBodiesSlice, bodiesFormat, failedWrites),
  declaration: persisted(declarationSlice, bodiesFormat, failedWrites),
  account: persisted(accountSlice, accountFormat, failedWrites),
  outbox: persisted(outboxSlice, outboxFormat, failedWrites),
  push: persisted(pushSlice, pushFormat, failedWrites),
  reports: persisted(reports, reports.format, failedWrites),
  responses: persisted(responses, responses.format, failedWrites),
  staffItems: persisted(staffItems, staffItems.format, failedWrites),
  toasts: toastsSlice.reducer,
  inbox: inbox.reducer,
  editables: editables.reducer,
  staffResults: staffResults.reducer,
  comments: comments.reducer,
});
