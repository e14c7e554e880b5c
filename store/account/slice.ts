import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import * as v from 'valibot';
import { userSchema, type User } from '@/lib/rules/account/user';
import type { StoredFormat } from '../core/storedFormat';
import { signInStep } from './signInStep';

const endedSessionSchema = v.variant('reason', [
  v.object({ reason: v.literal('expired'), userId: v.string(), email: v.string() }),
  // What she wrote from `keptSince` on stays, without an owner, since she is still at the phone.
  v.object({ reason: v.literal('deleted'), userId: v.string(), keptSince: v.number() }),
]);

const schema = v.object({
  /** Remembered apart from the session, which reads as null while it cannot be renewed. */
  user: v.nullable(userSchema),
  /** Why the last user left without signing out, until someone signs in. */
  endedSession: v.nullable(endedSessionSchema),
  /** A deletion of the user's account that this phone asked for. `unconfirmed`: it failed, or only its reply did. */
  deletion: v.nullable(v.picklist(['underWay', 'unconfirmed'])),
});

type AccountState = v.InferOutput<typeof schema>;
export type EndedSession = v.InferOutput<typeof endedSessionSchema>;

const initialState: AccountState = { user: null, endedSession: null, deletion: null };

const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    userChanged(state, { payload: user }: PayloadAction<User | null>) {
      if (state.user?.id !== user?.id) return { ...initialState, user };
      if (!isEqual({ ...state.user }, user)) state.user = user;
    },
    sessionEnded: (_state, { payload }: PayloadAction<EndedSession>) => ({ ...initialState, endedSession: payload }),
    deletionChanged(state, { payload }: PayloadAction<AccountState['deletion']>) {
      state.deletion = payload;
    },
  },
});

const format: StoredFormat<AccountState> = {
  version: 2,
  kind: 'record',
  migrations: { 2: ({ user }: { user: unknown }) => ({ ...initialState, user }) },
  schema,
};

export const { userChanged, sessionEnded, deletionChanged } = accountSlice.actions;

/** The payload of these two is the user's id. */
export const signedOut = createAction<string>('account/signedOut');
export const accountDeleted = createAction<string>('account/accountDeleted');

export const privateDataWiped = createAction('account/privateDataWiped');
export const staffDataWiped = createAction('account/staffDataWiped');

export const selectUserId = ({ account }: { account: AccountState }): string | null => account.user?.id ?? null;

export const accountSlices = { account: { ...accountSlice, format }, signInStep };
