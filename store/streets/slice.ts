import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { StoredFormat } from '../core/storedFormat';

/** The streets and districts that she cares about, as she typed them. They never leave the phone. */
type StreetsState = { names: string[]; isInvitationClosed: boolean };

const initialState: StreetsState = { names: [], isInvitationClosed: false };

const streetsSlice = createSlice({
  name: 'streets',
  initialState,
  reducers: {
    streetsAdded(state, { payload: names }: PayloadAction<string[]>) {
      state.names.push(...names);
      state.isInvitationClosed = true;
    },
    streetRemoved(state, { payload: removed }: PayloadAction<string>) {
      state.names = state.names.filter((name) => name !== removed);
    },
    streetsInvitationDismissed(state) {
      state.isInvitationClosed = true;
    },
  },
});

const format: StoredFormat<StreetsState> = {
  version: 1,
  kind: 'record',
  schema: v.object({ names: v.array(v.string()), isInvitationClosed: v.boolean() }),
};

export const { streetsAdded, streetRemoved, streetsInvitationDismissed } = streetsSlice.actions;

export const streetSlices = { streets: { ...streetsSlice, format } };

export const selectStreets = (state: { streets: StreetsState }): string[] => state.streets.names;
