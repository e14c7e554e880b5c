import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { readFailed, readSucceeded } from '../core/reads/requests';
import type { StoredFormat } from '../core/storedFormat';

const REMEMBERED = 200;

const initialState = {
  /** Public pictures that have loaded, and so are in the image cache. Newest first. */
  loadedUrls: [] as string[],
  /** Until a read has ended. The first screen is drawn before the first check is sent. */
  isLaunching: true,
};

const picturesSlice = createSlice({
  name: 'pictures',
  initialState,
  reducers: {
    pictureLoaded(state, { payload: url }: PayloadAction<string>) {
      if (!state.loadedUrls.includes(url)) state.loadedUrls = [url, ...state.loadedUrls].slice(0, REMEMBERED);
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(readSucceeded, readFailed), (state) => {
      state.isLaunching = false;
    }),
});

const format: StoredFormat<typeof initialState> = {
  version: 1,
  kind: 'cache',
  schema: v.object({ loadedUrls: v.array(v.string()) }),
  pick: ({ loadedUrls }) => ({ loadedUrls }),
};

export const { pictureLoaded } = picturesSlice.actions;

export const pictureSlices = { pictures: { ...picturesSlice, format } };
