import type { ReactElement } from 'react';
import { eventTexts } from '@/constants/texts/events';
import { useShowToast } from '@/hooks/useShowToast';
import { addToCalendar } from '@/lib/device/calendar';
import { pictureUrl } from '@/lib/queries/pictures';
import type { TownEvent } from '@/lib/rules/events/event';
import { fullMoment } from '@/lib/rules/timeLabels';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Headline } from '../ui/Headline';
import { Picture } from '../ui/Picture';
import { Pill } from '../ui/Pill';

export function EventDetail({ event }: { event: TownEvent }): ReactElement {
  const showToast = useShowToast();

  async function add(): Promise<void> {
    const outcome = await addToCalendar(event).catch(() => 'failed' as const);
    showToast(eventTexts.calendar[outcome], outcome === 'added' || outcome === 'downloaded' ? 'good' : 'warning');
  }

  return (
    <>
      {!!event.imageKey && <Picture url={pictureUrl(event.imageKey)} shape="cover" icon="calendar" tone="festive" />}
      <Headline
        pills={<Pill text={eventTexts.categories[event.category]} fill="festive" />}
        title={event.title}
        text={event.description}
      />
      <Card divided>
        <Fact icon="clock" name={eventTexts.facts.start} text={fullMoment(event.startsAt)} />
        <Fact icon="flag" name={eventTexts.facts.end} text={fullMoment(event.endsAt)} />
        <Fact icon="map-pin" name={eventTexts.facts.venue} text={event.venue} />
      </Card>
      <Button icon="calendar" label={eventTexts.addToCalendar} onPress={add} />
    </>
  );
}
