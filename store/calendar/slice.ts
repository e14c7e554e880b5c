import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { StoredFormat } from '../core/storedFormat';

const REMEMBERED = 200;

const addedSchema = v.object({ id: v.string(), title: v.string(), startsAt: v.number(), endsAt: v.number() });
const schema = v.object({ added: v.array(addedSchema) });

type CalendarState = v.InferOutput<typeof schema>;

/** The events put in the phone's calendar, so that an entry can be found after its event has moved. */
const calendarSlice = createSlice({
  name: 'calendar',
  initialState: { added: [] } as CalendarState,
  reducers: {
    eventAdded(state, { payload: { id, title, startsAt, endsAt } }: PayloadAction<v.InferOutput<typeof addedSchema>>) {
      const others = state.added.filter((event) => event.id !== id);
      state.added = [{ id, title, startsAt, endsAt }, ...others].slice(0, REMEMBERED);
    },
  },
});

const format: StoredFormat<CalendarState> = { version: 1, kind: 'cache', schema };

export const { eventAdded } = calendarSlice.actions;

export const calendarSlices = { calendar: { ...calendarSlice, format } };
