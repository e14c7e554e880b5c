import {
  eventSchema,
  type CategoryFilter,
  type EventSummary,
  type Period,
  type TownEvent,
} from '@/lib/rules/events/event';
import type { Page, Timed } from '@/lib/rules/listing';
import { cursor, fetchPage } from './pages';

export const fetchEvents = (
  period: Period,
  category: CategoryFilter,
  after?: EventSummary,
): Promise<Timed<Page<TownEvent>>> =>
  fetchPage(eventSchema, `${period}_events`, {
    ...cursor(after, (event) => (period === 'upcoming' ? event.startsAt : event.endsAt)),
    only_category: category === 'all' ? undefined : category,
  });

export const fetchEvent = (id: string): Promise<Timed<Page<TownEvent>>> =>
  fetchPage(eventSchema, 'content_item', { topic: 'events', item_id: id });
