import * as v from 'valibot';
import { links } from '@/constants/links';

export const draftSchema = v.object({
  /** New at every change, so two open copies of one form never replace each other's text. */
  id: v.string(),
  /** Which form it belongs to: the form's link. */
  key: v.string(),
  /** Null while nobody is signed in. */
  ownerId: v.nullable(v.string()),
  values: v.record(v.string(), v.unknown()),
  /** What the form keeps beside its values. */
  data: v.optional(v.unknown()),
  savedAt: v.number(),
});

export type StoredDraft = v.InferOutput<typeof draftSchema>;

export const needsNoAccount = ({ key }: StoredDraft): boolean =>
  key === links.newReport || key.startsWith(links.survey(''));

/** A copy that holds only what storage can. */
export const asStored = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value ?? null));
