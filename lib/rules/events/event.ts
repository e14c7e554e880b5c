import * as v from 'valibot';
import { instant } from '../values';

export const eventCategories = ['cultural', 'social', 'sporting'] as const;

export const eventSchema = v.object({
  id: v.string(),
  title: v.string(),
  category: v.picklist(eventCategories),
  description: v.string(),
  startsAt: instant,
  endsAt: instant,
  venue: v.string(),
  imageKey: v.nullable(v.string()),
  publishedAt: v.nullish(instant, 0),
  updatedAt: v.optional(instant, 0),
});

export type TownEvent = v.InferOutput<typeof eventSchema>;
export type EventSummary = Omit<TownEvent, 'description'>;
export type CategoryFilter = TownEvent['category'] | 'all';
export type Period = 'upcoming' | 'past';
