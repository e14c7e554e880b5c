import type { ReactElement } from 'react';
import { eventTexts } from '@/constants/texts/events';
import { useShowToast } from '@/hooks/useShowToast';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { addToCalendar } from '@/lib/device/calendar';
import { logError } from '@/lib/device/log';
import type { TownEvent } from '@/lib/rules/events/event';
import { eventAdded } from '@/store/calendar/slice';
import { Button } from '../ui/Button';

export function CalendarButton({ event }: { event: TownEvent }): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const earlier = useAppSelector((state) => state.calendar.added.find(({ id }) => id === event.id));

  async function add(): Promise<void> {
    try {
      const outcome = await addToCalendar(event, earlier);
      const isAdded = outcome !== 'refused' && outcome !== 'noCalendar';
      if (isAdded) dispatch(eventAdded(event));
      showToast(eventTexts.calendar[outcome], isAdded ? 'good' : 'warning');
    } catch (error) {
      logError('add to the calendar', error);
      showToast(eventTexts.calendar.failed, 'warning');
    }
  }

  return <Button icon="calendar" label={eventTexts.addToCalendar} onPress={add} />;
}
