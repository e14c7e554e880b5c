import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import {
  comments,
  editables,
  inbox,
  reports,
  responses,
  staffItems,
  staffResults,
  type PrivateState,
} from './account/collections';
import { accountFormat, accountSlice, type AccountState } from './account/slice';
import { activitySlice, type ActivityState } from './activity';
import { clockFormat, clockSlice, type ClockState } from './clock';
import { bodiesFormat, declarationSlice, newsBodiesSlice, type BodiesState } from './content/bodies';
import { alerts, events, news, results, surveys, type ContentState } from './content/collections';
import { seenFormat, seenSlice, type SeenState } from './content/seen';
import { noticesSlice, type NoticesState } from './notices';
import { outboxFormat, outboxSlice, type OutboxState } from './outbox/slice';
import { isRestored, persisted, type Disk } from './persistence/persisted';
import { pushFormat, pushSlice, type PushState } from './push/slice';
import { requestsSlice, type RequestsState } from './reads/requests';

export type RootState = ContentState &
  PrivateState & {
    activity: ActivityState;
    notices: NoticesState;
    requests: RequestsState;
    clock: ClockState;
    seen: SeenState;
    newsBodies: BodiesState;
    declaration: BodiesState;
    account: AccountState;
    outbox: OutboxState;
    push: PushState;
  };

export const createRootReducer = (disk: Disk): Reducer<RootState> =>
  combineReducers({
    clock: persisted(clockSlice, clockFormat, disk),
    alerts: persisted(alerts, alerts.format, disk),
    events: persisted(events, events.format, disk),
    news: persisted(news, news.format, disk),
    surveys: persisted(surveys, surveys.format, disk),
    seen: persisted(seenSlice, seenFormat, disk),
    results: persisted(results, results.format, disk),
    newsBodies: persisted(newsBodiesSlice, bodiesFormat, disk),
    declaration: persisted(declarationSlice, bodiesFormat, disk),

    account: persisted(accountSlice, accountFormat, disk),
    outbox: persisted(outboxSlice, outboxFormat, disk),
    push: persisted(pushSlice, pushFormat, disk),
    reports: persisted(reports, reports.format, disk),
    responses: persisted(responses, responses.format, disk),
    staffItems: persisted(staffItems, staffItems.format, disk),

    activity: activitySlice.reducer,
    notices: noticesSlice.reducer,
    requests: requestsSlice.reducer,
    inbox: inbox.reducer,
    editables: editables.reducer,
    staffResults: staffResults.reducer,
    comments: comments.reducer,
  });

export const selectIsDashboardRestored = (state: RootState): boolean =>
  [state.clock, state.alerts, state.events, state.news, state.surveys, state.seen].every(isRestored);

export const selectAreCachesRestored = (state: RootState): boolean =>
  selectIsDashboardRestored(state) &&
  [state.results, state.newsBodies, state.declaration, state.reports, state.responses, state.staffItems].every(
    isRestored,
  );
