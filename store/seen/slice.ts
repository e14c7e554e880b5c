import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { afterOpening, type Reading, type Revision } from '@/lib/rules/marks';
import type { StoredFormat } from '../core/storedFormat';

const ALERTS_REMEMBERED = 2000;

/** What this phone has shown, read out and opened. It needs no account. */
type SeenState = Reading & { shownAlerts: string[]; announcedAlerts: string[] };

const initialState: SeenState = { since: null, opened: {}, shownAlerts: [], announcedAlerts: [] };

const remembering = (known: string[], ids: string[]): string[] =>
  [...new Set([...ids, ...known])].slice(0, ALERTS_REMEMBERED);

const seenSlice = createSlice({
  name: 'seen',
  initialState,
  reducers: {
    firstContentArrived(state, { payload: serverTime }: PayloadAction<number>) {
      state.since ??= serverTime;
    },
    itemOpened: (state, { payload }: PayloadAction<Revision>) => ({ ...state, ...afterOpening(state, payload) }),
    alertsShown(state, { payload: ids }: PayloadAction<string[]>) {
      state.shownAlerts = remembering(state.shownAlerts, ids);
    },
    alertsAnnounced(state, { payload: ids }: PayloadAction<string[]>) {
      state.announcedAlerts = remembering(state.announcedAlerts, ids);
    },
    resolvedAlertDismissed(state, { payload: dismissedId }: PayloadAction<string>) {
      state.shownAlerts = state.shownAlerts.filter((id) => id !== dismissedId);
    },
  },
});

const format: StoredFormat<SeenState> = {
  version: 1,
  kind: 'cache',
  schema: v.object({
    since: v.nullable(v.number()),
    opened: v.record(v.string(), v.number()),
    shownAlerts: v.array(v.string()),
    announcedAlerts: v.array(v.string()),
  }),
};

export const { firstContentArrived, itemOpened, alertsShown, alertsAnnounced, resolvedAlertDismissed } =
  seenSlice.actions;

export const seenSlices = { seen: { ...seenSlice, format } };
