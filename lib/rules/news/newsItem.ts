import * as v from 'valibot';
import type { Revision } from '../marks';
import { digest, instant } from '../values';

export const newsKinds = ['article', 'announcement', 'news'] as const;

export const newsItemSchema = v.object({
  id: v.string(),
  digest,
  kind: v.fallback(v.picklist(newsKinds), 'news'),
  title: v.string(),
  coverKey: v.nullable(v.string()),
  publishedAt: instant,
  createdAt: instant,
  updatedAt: instant,
});

export type NewsItem = v.InferOutput<typeof newsItemSchema>;

export const newsRevision = ({ id, publishedAt, createdAt, updatedAt }: NewsItem): Revision => ({
  id,
  // An imported item can be dated before it appeared.
  appearedAt: Math.max(publishedAt, createdAt),
  changedAt: updatedAt,
});
