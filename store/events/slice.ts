import { eventSchema, eventSummarySchema } from '@/lib/rules/events/event';
import { pastEvents, upcomingEvents } from '@/lib/rules/events/listings';
import { createPersistedCollection } from '../core/collections/createCollection';
import { fromVersion1 } from '../core/collections/fromVersion1';

export const events = createPersistedCollection('events', {
  schema: eventSummarySchema,
  details: { schema: eventSchema, field: 'description' },
  keptLists: [upcomingEvents, pastEvents],
  version: 2,
  migrations: {
    2: fromVersion1({ addedFields: () => ({ publishedAt: 0, updatedAt: 0 }), wholeListKey: upcomingEvents.key }),
  },
});

export const eventSlices = { events };
