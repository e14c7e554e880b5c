import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { HOUR } from '@/constants/durations';
import type { StoredFormat } from '../core/storedFormat';

// As long as Auth accepts a code by default.
const KEPT_FOR = HOUR;

const schema = v.object({
  /** The address that a code went to. */
  email: v.string(),
  isCodeSent: v.boolean(),
  /** The link of the form whose Submit led to the sign-in. */
  waitingForm: v.nullable(v.string()),
  /** The same, from the sign-in until she is back on that form. */
  resumedForm: v.nullable(v.string()),
  changedAt: v.number(),
});

type SignInStep = v.InferOutput<typeof schema>;

const initialState: SignInStep = { email: '', isCodeSent: false, waitingForm: null, resumedForm: null, changedAt: 0 };

const unlessStale = (step: SignInStep, now: number): SignInStep =>
  now - step.changedAt < KEPT_FOR ? step : initialState;

/** How far a sign-in has got. Stored, since the system may end the app while she fetches her code. */
const signInStepSlice = createSlice({
  name: 'signInStep',
  initialState,
  reducers: {
    signInStepChanged: {
      prepare: (change: Partial<SignInStep>) => ({ payload: { ...change, changedAt: Date.now() } }),
      reducer: (state, { payload }: PayloadAction<Partial<SignInStep> & { changedAt: number }>) => ({
        ...unlessStale(state, payload.changedAt),
        ...payload,
      }),
    },
  },
});

// A cache, so that it is not shared between browser tabs: only the tab that asked sends its form.
const format: StoredFormat<SignInStep> = {
  version: 1,
  kind: 'cache',
  schema: v.pipe(
    schema,
    v.transform((step) => unlessStale(step, Date.now())),
  ),
};

export const signInStep = { ...signInStepSlice, format };
export const { signInStepChanged } = signInStepSlice.actions;
