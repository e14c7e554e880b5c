import { fetchEvent, fetchEvents } from '@/lib/queries/events';
import type { CategoryFilter, EventSummary, Period } from '@/lib/rules/events/event';
import { eventListing } from '@/lib/rules/events/listings';
import type { ListSource } from '../core/collections/lists';
import { events } from './slice';

export const eventSource = { collection: events, fetch: fetchEvent };

export const eventList = (period: Period, category: CategoryFilter): ListSource<EventSummary> => ({
  collection: events,
  listing: eventListing(period, category),
  fetch: (after) => fetchEvents(period, category, after),
});
