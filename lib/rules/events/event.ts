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
});

export type TownEvent = v.InferOutput<typeof eventSchema>;
export type CategoryFilter = TownEvent['category'] | 'all';
export type Period = 'upcoming' | 'past';
