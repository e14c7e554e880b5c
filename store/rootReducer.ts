import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { activitySlice, type ActivityState } from './activity';
import { clockFormat, clockSlice, type ClockState } from './clock';
import { bodiesFormat, declarationSlice, newsBodiesSlice, type BodiesState } from './content/bodies';
import { alerts, events, news, surveys, type ContentState } from './content/collections';
import { seenFormat, seenSlice, type SeenState } from './content/seen';
import { noticesSlice, type NoticesState } from './notices';
import { isRestored, persisted, type Disk } from './persistence/persisted';
import { requestsSlice, type RequestsState } from './reads/requests';

export type RootState = ContentState & {
  activity: ActivityState;
  notices: NoticesState;
  requests: RequestsState;
  clock: ClockState;
  seen: SeenState;
  newsBodies: BodiesState;
  declaration: BodiesState;
};

export const createRootReducer = (disk: Disk): Reducer<RootState> =>
  combineReducers({
    activity: activitySlice.reducer,
    notices: noticesSlice.reducer,
    requests: requestsSlice.reducer,
    clock: persisted(clockSlice, clockFormat, disk),
    alerts: persisted(alerts, alerts.format, disk),
    events: persisted(events, events.format, disk),
    news: persisted(news, news.format, disk),
    surveys: persisted(surveys, surveys.format, disk),
    seen: persisted(seenSlice, seenFormat, disk),
    newsBodies: persisted(newsBodiesSlice, bodiesFormat, disk),
    declaration: persisted(declarationSlice, bodiesFormat, disk),
  });

export const selectIsDashboardRestored = (state: RootState): boolean =>
  [state.clock, state.alerts, state.events, state.news, state.surveys, state.seen].every(isRestored);

export const selectAreCachesRestored = (state: RootState): boolean =>
  selectIsDashboardRestored(state) && [state.newsBodies, state.declaration].every(isRestored);
