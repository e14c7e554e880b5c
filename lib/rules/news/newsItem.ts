import * as v from 'valibot';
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
