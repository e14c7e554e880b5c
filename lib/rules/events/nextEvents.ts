import { listed } from '../listing';
import type { EventSummary } from './event';
import { longRunningEvents, startingEvents } from './listings';

const SLOTS = 3;

/** Exhibitions must not crowd out tonight's concert: they take one slot, and any that would stay empty. */
export function nextEvents<Event extends EventSummary>(events: Event[], now: number): Event[] {
  const starting = listed(startingEvents, events, now);
  const running = listed(longRunningEvents, events, now).slice(0, Math.max(1, SLOTS - starting.length));
  return [...running, ...starting].slice(0, SLOTS);
}
