import { memo, type ReactElement } from 'react';
import { useCollection } from '@/hooks/useCollection';
import { nextEvents } from '@/lib/rules/events/nextEvents';
import { events } from '@/store/events/slice';
import { EventRow } from '../events/EventRow';
import { RowsBlock } from './Block';

export const EventsBlock = memo(function EventsBlock(): ReactElement {
  const next = useCollection(events, nextEvents);
  return (
    <RowsBlock
      topic="events"
      rows={next.map((event) => (
        <EventRow key={event.id} event={event} />
      ))}
    />
  );
});
