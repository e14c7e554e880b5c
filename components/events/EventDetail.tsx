import type { ReactElement } from 'react';
import { eventTexts } from '@/constants/texts/events';
import { useClearMark } from '@/hooks/useClearMark';
import { useClock } from '@/hooks/useClock';
import type { EventSummary, TownEvent } from '@/lib/rules/events/event';
import { eventTimeFacts, isOver } from '@/lib/rules/events/labels';
import { eventRevision } from '@/lib/rules/revisions';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Headline } from '../ui/Headline';
import { TownPicture } from '../ui/TownPicture';
import { Pill } from '../ui/Pill';
import { CalendarButton } from './CalendarButton';

/** Takes a summary while the description has not arrived. */
export function EventDetail({ event }: { event: EventSummary | TownEvent }): ReactElement {
  const hasDetails = 'description' in event;
  useClearMark(hasDetails ? eventRevision(event) : null);
  const hasEnded = useClock((now) => isOver(event, now));
  return (
    <>
      {hasEnded && <Callout icon="clock" tone="warning" text={eventTexts.over} />}
      {!!event.imageKey && <TownPicture pictureKey={event.imageKey} shape="cover" icon="calendar" tone="festive" />}
      <Headline
        pills={<Pill text={eventTexts.categories[event.category]} fill="festive" />}
        title={event.title}
        townText={hasDetails ? event.description : undefined}
      />
      <Card divided>
        {eventTimeFacts(event).map((fact, index) => (
          <Fact key={fact.name} icon={index === 0 ? 'clock' : 'flag'} {...fact} />
        ))}
        <Fact icon="map-pin" name={eventTexts.facts.venue} text={event.venue} isLinked />
      </Card>
      {hasDetails && !hasEnded && <CalendarButton event={event} />}
    </>
  );
}
