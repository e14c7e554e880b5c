import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { bodySchema, type Body } from '@/lib/rules/richText/body';
import type { PageSlug } from '@/lib/rules/staticPages';
import type { StoredFormat } from '../core/storedFormat';

/** `body` is null while the town has not written the page. */
const pageSchema = v.object({ body: v.nullable(bodySchema), checkedAt: v.nullable(v.number()) });
const schema = v.object({ accessibility: pageSchema, privacy: pageSchema });

type SavedPage = v.InferOutput<typeof pageSchema>;
type PagesState = Record<PageSlug, SavedPage>;

const unchecked: SavedPage = { body: null, checkedAt: null };

const pagesSlice = createSlice({
  name: 'pages',
  initialState: { accessibility: unchecked, privacy: unchecked } as PagesState,
  reducers: {
    pageArrived(state, { payload: { slug, ...page } }: PayloadAction<SavedPage & { slug: PageSlug }>) {
      state[slug] = page;
    },
  },
});

const format: StoredFormat<PagesState> = {
  version: 2,
  kind: 'cache',
  key: 'declaration',
  schema,
  migrations: {
    2: ({ bodies, checkedAt }: { bodies: Body[]; checkedAt: number | null }) => ({
      accessibility: { body: bodies[0] ?? null, checkedAt },
      privacy: unchecked,
    }),
  },
};

export const { pageArrived } = pagesSlice.actions;

export const pageSlices = { pages: { ...pagesSlice, format } };
