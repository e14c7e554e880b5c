import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { readFailed, readSucceeded } from '../core/reads/requests';
import type { StoredFormat } from '../core/storedFormat';

const REMEMBERED = 200;

const loadedSchema = v.object({ key: v.string(), url: v.string() });

type Loaded = v.InferOutput<typeof loadedSchema>;

const initialState = {
  /** Public pictures that have loaded, and so are in the image cache. Newest first. */
  loaded: [] as Loaded[],
  /** Until a read has ended. The first screen is drawn before the first check is sent. */
  isLaunching: true,
};

const picturesSlice = createSlice({
  name: 'pictures',
  initialState,
  reducers: {
    pictureLoaded(state, { payload }: PayloadAction<Loaded>) {
      if (state.loaded.some(({ url }) => url === payload.url)) return;
      state.loaded = [payload, ...state.loaded].slice(0, REMEMBERED);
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
  schema: v.object({ loaded: v.array(loadedSchema) }),
  pick: ({ loaded }) => ({ loaded }),
};

export const { pictureLoaded } = picturesSlice.actions;

export const selectLoadedUrl = (state: { pictures: typeof initialState }, key: string | null): string | undefined =>
  state.pictures.loaded.find((picture) => picture.key === key)?.url;

export const pictureSlices = { pictures: { ...picturesSlice, format } };
