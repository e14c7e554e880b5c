import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { links } from '@/constants/links';
import { phases, remembering, type Told } from '@/lib/rules/push/delivery';
import { topics } from '@/lib/rules/topics';
import { accountDeleted, privateDataWiped } from '../account/slice';
import type { StoredFormat } from '../core/storedFormat';

const schema = v.object({
  topics: v.array(v.picklist(topics)),
  hasQuietHours: v.boolean(),
  hasAskedForReports: v.boolean(),
  isInvitationDismissed: v.boolean(),
  /** The user and topics that the server last accepted for this device, and when by the phone's clock. */
  registeredAs: v.nullable(v.string()),
  registeredAt: v.number(),
  deviceId: v.nullable(v.string()),
  topicsCursor: v.optional(v.number()),
  /** By user id. */
  personalCursors: v.record(v.string(), v.number()),
  /** The feed's end when it last said that personal entries wait. Null once they are fetched. */
  personalWaitingAt: v.nullable(v.number()),
  told: v.record(v.string(), v.object({ version: v.number(), phase: v.picklist(phases) })),
  /** False until the first check, whose critical alerts did not arrive but were already there. */
  hasCheckedAlerts: v.boolean(),
  isTaskScheduled: v.boolean(),
});

type PushState = v.InferOutput<typeof schema> & {
  areAlertsInView: boolean;
  /** A new object after every check. */
  lastCheck: { hadFeed: boolean; isOverdue: boolean } | null;
};

const initialState: PushState = {
  topics: [],
  hasQuietHours: false,
  hasAskedForReports: false,
  isInvitationDismissed: false,
  registeredAs: null,
  registeredAt: 0,
  deviceId: null,
  personalCursors: {},
  personalWaitingAt: null,
  told: {},
  hasCheckedAlerts: false,
  isTaskScheduled: false,
  areAlertsInView: false,
  lastCheck: null,
};

const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    pushChanged: (state, { payload }: PayloadAction<Partial<PushState>>) => void Object.assign(state, payload),
    personalCursorMoved(state, { payload }: PayloadAction<{ userId: string; cursor: number }>) {
      state.personalCursors[payload.userId] = payload.cursor;
    },
    residentTold(state, { payload }: PayloadAction<Told>) {
      state.told = remembering(state.told, payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(privateDataWiped, (state) => {
        for (const link of Object.keys(state.told)) if (link.startsWith(links.reports)) delete state.told[link];
      })
      .addCase(accountDeleted, (state, { payload: userId }) => {
        delete state.personalCursors[userId];
      }),
});

const format: StoredFormat<PushState> = {
  version: 2,
  kind: 'record',
  schema,
  migrations: {
    2: (previous: { wantsReportUpdates: boolean }) => ({
      ...initialState,
      ...previous,
      hasAskedForReports: previous.wantsReportUpdates,
    }),
  },
  pick: (state) => ({ ...state, areAlertsInView: undefined, lastCheck: undefined }),
};

export const { pushChanged, personalCursorMoved, residentTold } = pushSlice.actions;

export const pushSlices = { push: { ...pushSlice, format } };
