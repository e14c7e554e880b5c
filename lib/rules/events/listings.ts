import { DAY } from '@/constants/durations';
import { earliestFirst, latestFirst, type Listing } from '../listing';
import type { CategoryFilter, Period, EventSummary } from './event';

export const upcomingEvents: Listing<EventSummary> = {
  key: 'events/upcoming',
  includes: (event, now) => event.endsAt >= now,
  compare: earliestFirst((event) => event.startsAt),
};

export const pastEvents: Listing<EventSummary> = {
  key: 'events/past',
  includes: (event, now) => event.endsAt < now && event.endsAt >= now - 90 * DAY,
  compare: latestFirst((event) => event.endsAt),
};

const narrowed = (
  parent: Listing<EventSummary>,
  name: string,
  only: Listing<EventSummary>['includes'],
): Listing<EventSummary> => ({
  key: `${parent.key}/${name}`,
  parentKey: parent.key,
  includes: (event, now) => parent.includes(event, now) && only(event, now),
  compare: parent.compare,
});

export const longRunningEvents = narrowed(upcomingEvents, 'running', (event, now) => event.startsAt < now - DAY);
export const startingEvents = narrowed(
  upcomingEvents,
  'starting',
  (event, now) => !longRunningEvents.includes(event, now),
);

export function eventListing(period: Period, category: CategoryFilter): Listing<EventSummary> {
  const all = period === 'upcoming' ? upcomingEvents : pastEvents;
  return category === 'all' ? all : narrowed(all, category, (event) => event.category === category);
}
