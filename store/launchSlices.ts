import type { ReducersMapObject } from '@reduxjs/toolkit';
import { activitySlice } from './activity';
import { clockFormat, clockSlice } from './clock';
import { alerts, events, news, surveys } from './content/collections';
import { seenFormat, seenSlice } from './content/seen';
import { persisted, type Disk } from './persistence/persisted';
import { requestsSlice } from './reads/requests';
import type { LaunchState } from './state';

export const launchSlices = (disk: Disk, afterAlerts: () => Promise<void>): ReducersMapObject<LaunchState> => ({
  activity: activitySlice.reducer,
  requests: requestsSlice.reducer,
  clock: persisted(clockSlice, clockFormat, disk),
  alerts: persisted(alerts, alerts.format, disk),
  events: persisted(events, events.format, disk, afterAlerts),
  news: persisted(news, news.format, disk, afterAlerts),
  surveys: persisted(surveys, surveys.format, disk, afterAlerts),
  seen: persisted(seenSlice, seenFormat, disk),
});
