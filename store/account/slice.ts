import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import * as v from 'valibot';
import { userSchema, type User } from '@/lib/rules/account/user';
import type { StoredFormat } from '../core/storedFormat';

/** Remembered apart from the session, which reads as null while it cannot be renewed. */
type AccountState = { user: User | null };

const accountSlice = createSlice({
  name: 'account',
  initialState: { user: null } as AccountState,
  reducers: {
    userChanged(state, { payload: user }: PayloadAction<User | null>) {
      if (!isEqual({ ...state.user }, user)) state.user = user;
    },
  },
});

const format: StoredFormat<AccountState> = {
  version: 1,
  kind: 'record',
  schema: v.object({ user: v.nullable(userSchema) }),
};

export const { userChanged } = accountSlice.actions;

/** The payload is the user's id. */
export const accountDeleted = createAction<string>('account/accountDeleted');
export const privateDataWiped = createAction('account/privateDataWiped');

export const staffDataWiped = createAction('account/staffDataWiped');

export const selectUserId = ({ account }: { account: AccountState }): string | null => account.user?.id ?? null;

export const accountSlices = { account: { ...accountSlice, format } };
