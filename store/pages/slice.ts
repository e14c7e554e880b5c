import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { bodySchema } from '@/lib/rules/richText/body';
import type { StoredFormat } from '../core/storedFormat';

const schema = v.object({ bodies: v.array(bodySchema), checkedAt: v.nullable(v.number()) });

type PageState = v.InferOutput<typeof schema>;

const declarationSlice = createSlice({
  name: 'declaration',
  initialState: { bodies: [], checkedAt: null } as PageState,
  reducers: { declarationArrived: (_state, { payload }: PayloadAction<PageState>) => payload },
});

const format: StoredFormat<PageState> = { version: 1, kind: 'cache', schema };

export const { declarationArrived } = declarationSlice.actions;

export const pageSlices = { declaration: { ...declarationSlice, format } };
