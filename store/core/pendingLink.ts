import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Lower layers never navigate: they leave a link here for app/ to open. */
export const pendingLinkSlice = createSlice({
  name: 'pendingLink',
  initialState: null as string | null,
  reducers: {
    linkRequested: (_state, { payload }: PayloadAction<string>) => payload,
    linkTaken: () => null,
  },
});

export const { linkRequested, linkTaken } = pendingLinkSlice.actions;
