import { eventSchema } from '@/lib/rules/events/event';
import { pastEvents, upcomingEvents } from '@/lib/rules/events/listings';
import { createPersistedCollection } from '../core/collections/createCollection';

export const events = createPersistedCollection('events', {
  schema: eventSchema,
  keptLists: [upcomingEvents, pastEvents],
});

export const eventSlices = { events };
