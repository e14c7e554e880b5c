import * as v from 'valibot';
import { instant } from '../values';

/** The long text of a news item, under its id, or of a static page, under its slug. */
export const bodySchema = v.object({ id: v.string(), bodyHtml: v.string(), updatedAt: instant });

export type Body = v.InferOutput<typeof bodySchema>;
