import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { afterOpening, markedKinds, type Revision } from '@/lib/rules/marks';
import { nothingSeen, seenFormat } from './format';

const ALERTS_REMEMBERED = 2000;

const remembering = (known: string[], ids: string[]): string[] =>
  [...new Set([...ids, ...known])].slice(0, ALERTS_REMEMBERED);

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
      const { kind = 'news' } = revision;
      readings[kind] = afterOpening(readings[kind], revision);
    },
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

export const { firstContentArrived, itemOpened, alertsShown, alertsAnnounced, resolvedAlertDismissed } =
  seenSlice.actions;

export const seenSlices = { seen: { ...seenSlice, format: seenFormat } };
