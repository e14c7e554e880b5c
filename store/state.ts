import type { Results } from '@/lib/rules/surveys/results';
import type { PrivateState } from './account/collections';
import type { AccountState } from './account/slice';
import type { ActivityState } from './activity';
import type { ClockState } from './clock';
import type { CollectionState } from './collections/state';
import type { BodiesState } from './content/bodies';
import type { ContentState } from './content/collections';
import type { SeenState } from './content/seen';
import type { OutboxState } from './outbox/slice';
import { isRestored } from './persistence/persisted';
import type { PushState } from './push/slice';
import type { RequestsState } from './reads/requests';
import type { ToastMessage } from './toasts';

/** What the dashboard needs. */
export type LaunchState = ContentState & {
  activity: ActivityState;
  requests: RequestsState;
  clock: ClockState;
  seen: SeenState;
};

/** Joins the store with the rest of the app. */
export type LaterState = PrivateState & {
  toasts: ToastMessage[];
  results: CollectionState<Results>;
  newsBodies: BodiesState;
  declaration: BodiesState;
  account: AccountState;
  outbox: OutboxState;
  push: PushState;
};

export type RootState = LaunchState & LaterState;

export const selectAreAlertsRestored = (state: RootState): boolean =>
  [state.clock, state.alerts, state.seen].every(isRestored);

/** The saved alerts are on screen, or there are none. Any other work at launch waits for this. */
export const selectAlertsHadTheirTurn = (state: RootState): boolean =>
  selectAreAlertsRestored(state) && (state.activity.isFirstScreenUp || !state.alerts.summary);

export const selectIsDashboardRestored = (state: RootState): boolean =>
  selectAreAlertsRestored(state) && [state.events, state.news, state.surveys].every(isRestored);

export const selectAreCachesRestored = (state: RootState): boolean =>
  selectIsDashboardRestored(state) &&
  [state.results, state.newsBodies, state.declaration, state.reports, state.responses, state.staffItems].every(
    isRestored,
  );
