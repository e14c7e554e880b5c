import * as v from 'valibot';
import { digest, instant } from '../values';

export const eventCategories = ['cultural', 'social', 'sporting'] as const;

export const eventSummarySchema = v.object({
  id: v.string(),
  digest,
  title: v.string(),
  category: v.picklist(eventCategories),
  startsAt: instant,
  endsAt: instant,
  venue: v.string(),
  imageKey: v.nullable(v.string()),
  publishedAt: instant,
  updatedAt: instant,
});

export const eventSchema = v.object({ ...eventSummarySchema.entries, description: v.string() });

export type TownEvent = v.InferOutput<typeof eventSchema>;
export type EventSummary = v.InferOutput<typeof eventSummarySchema>;
export type CategoryFilter = TownEvent['category'] | 'all';
export type Period = 'upcoming' | 'past';
