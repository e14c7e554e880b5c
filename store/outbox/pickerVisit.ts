import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { privateDataWiped } from '../account/slice';
import type { StoredFormat } from '../core/storedFormat';

const schema = v.object({
  /** The link of the form that opened the camera or the picker. Android may end the app meanwhile. */
  form: v.nullable(v.string()),
  /** How many photos that form has room for. */
  room: v.number(),
  /** What came back after such an end, until the form takes it. */
  recovered: v.array(v.string()),
});

type PickerVisit = v.InferOutput<typeof schema>;

const initialState: PickerVisit = { form: null, room: 0, recovered: [] };

const slice = createSlice({
  name: 'pickerVisit',
  initialState,
  reducers: {
    pickerOpened: (_state, { payload }: PayloadAction<{ form: string; room: number }>) => ({
      ...payload,
      recovered: [],
    }),
    photosRecovered(state, { payload: names }: PayloadAction<string[]>) {
      state.recovered = names;
    },
    pickerClosed: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(privateDataWiped, () => initialState),
});

const format: StoredFormat<PickerVisit> = { version: 1, kind: 'record', schema };

export const { pickerOpened, photosRecovered, pickerClosed } = slice.actions;

export const pickerVisit = { ...slice, format };
