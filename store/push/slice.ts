import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { topics } from '@/lib/rules/topics';
import type { StoredFormat } from '../core/storedFormat';

const schema = v.object({
  topics: v.array(v.picklist(topics)),
  hasQuietHours: v.boolean(),
  /** Set by the first report. */
  wantsReportUpdates: v.boolean(),
  /** The user and topics that the server last accepted for this device. */
  registeredAs: v.nullable(v.string()),
  topicsCursor: v.optional(v.number()),
  /** By user id. */
  personalCursors: v.record(v.string(), v.number()),
});

type PushState = v.InferOutput<typeof schema>;

const initialState: PushState = {
  topics: [],
  hasQuietHours: false,
  wantsReportUpdates: false,
  registeredAs: null,
  personalCursors: {},
};

const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    pushChanged: (state, { payload }: PayloadAction<Partial<PushState>>) => void Object.assign(state, payload),
    personalCursorMoved(state, { payload }: PayloadAction<{ userId: string; cursor: number }>) {
      state.personalCursors[payload.userId] = payload.cursor;
    },
  },
});

const format: StoredFormat<PushState> = { version: 1, kind: 'record', schema };

export const { pushChanged, personalCursorMoved } = pushSlice.actions;

export const pushSlices = { push: { ...pushSlice, format } };
