import type { ReducersMapObject } from '@reduxjs/toolkit';
import { activitySlice } from './activity';
import { clockFormat, clockSlice } from './clock';
import { alerts, events, news, surveys } from './content/collections';
import { seenFormat, seenSlice } from './content/seen';
import { persisted, type Disk } from './persistence/persisted';
import { requestsSlice } from './reads/requests';
import type { LaunchState } from './state';

export const launchSlices = (disk: Disk): ReducersMapObject<LaunchState> => ({
  activity: activitySlice.reducer,
  requests: requestsSlice.reducer,
  clock: persisted(clockSlice, clockFormat, disk),
  alerts: persisted(alerts, alerts.format, disk),
  events: persisted(events, events.format, disk),
  news: persisted(news, news.format, disk),
  surveys: persisted(surveys, surveys.format, disk),
  seen: persisted(seenSlice, seenFormat, disk),
});
