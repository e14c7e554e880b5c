import type { ReducersMapObject } from '@reduxjs/toolkit';
import { activitySlice } from './activity';
import { clockFormat, clockSlice } from './clock';
import { alerts, events, news, surveys } from './content/collections';
import { seenFormat, seenSlice } from './content/seen';
import { persisted } from './persistence/persisted';
import { requestsSlice } from './reads/requests';
import type { LaunchState } from './state';

export const launchSlices = (failedWrites: Set<string>): ReducersMapObject<LaunchState> => ({
  activity: activitySlice.reducer,
  requests: requestsSlice.reducer,
  clock: persisted(clockSlice, clockFormat, failedWrites),
  alerts: persisted(alerts, alerts.format, failedWrites),
  events: persisted(events, events.format, failedWrites),
  news: persisted(news, news.format, failedWrites),
  surveys: persisted(surveys, surveys.format, failedWrites),
  seen: persisted(seenSlice, seenFormat, failedWrites),
});
