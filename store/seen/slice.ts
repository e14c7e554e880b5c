import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { afterOpening, markedKinds, type Revision } from '@/lib/rules/marks';
import { DISMISSED, nothingSeen, seenFormat } from './format';

const ALERTS_REMEMBERED = 1000;

const remembering = (known: string[], ids: string[]): string[] =>
  [...new Set([...ids, ...known])].slice(0, ALERTS_REMEMBERED);

const stamping = (known: Record<string, number>, ids: string[], time: number): Record<string, number> =>
  Object.fromEntries([...Object.entries(known), ...ids.map((id) => [id, time])].slice(-ALERTS_REMEMBERED));

const seenSlice = createSlice({
  name: 'seen',
  initialState: nothingSeen,
  reducers: {
    firstContentArrived({ readings }, { payload: serverTime }: PayloadAction<number>) {
      for (const kind of markedKinds) {
        if (readings[kind].since === null) readings[kind] = { since: serverTime, opened: {} };
      }
    },
    itemOpened({ readings }, { payload: revision }: PayloadAction<Revision>) {
      readings[revision.kind] = afterOpening(readings[revision.kind], revision);
    },
    alertsShown(state, { payload: ids }: PayloadAction<string[]>) {
      state.shownAlerts = remembering(state.shownAlerts, ids);
    },
    alertsAnnounced(state, { payload: ids }: PayloadAction<string[]>) {
      state.announcedAlerts = remembering(state.announcedAlerts, ids);
    },
    allClearsSeen(state, { payload: { ids, now } }: PayloadAction<{ ids: string[]; now: number }>) {
      state.allClearsSeenAt = stamping(state.allClearsSeenAt, ids, now);
    },
    allClearsDismissed(state, { payload: ids }: PayloadAction<string[]>) {
      state.allClearsSeenAt = stamping(state.allClearsSeenAt, ids, DISMISSED);
    },
  },
});

export const { firstContentArrived, itemOpened, alertsShown, alertsAnnounced, allClearsSeen, allClearsDismissed } =
  seenSlice.actions;

export const seenSlices = { seen: { ...seenSlice, format: seenFormat } };
