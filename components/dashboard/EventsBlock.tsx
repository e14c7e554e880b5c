import { memo, type ReactElement } from 'react';
import { useSaved } from '@/hooks/useSaved';
import { nextEvents } from '@/lib/rules/events/nextEvents';
import { events } from '@/store/content/collections';
import { EventRow } from '../events/EventRow';
import { RowsBlock } from './Block';

export const EventsBlock = memo(function EventsBlock(): ReactElement {
  const next = useSaved(events, nextEvents);
  return (
    <RowsBlock
      topic="events"
      rows={next.map((event) => (
        <EventRow key={event.id} event={event} />
      ))}
    />
  );
});
