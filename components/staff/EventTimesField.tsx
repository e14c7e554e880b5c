import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { MINUTE } from '@/constants/durations';
import { eventTexts } from '@/constants/texts/events';
import { staffTexts } from '@/constants/texts/staff';
import { spanOfDays, wholeDaysOf, type Span } from '@/lib/rules/events/wholeDays';
import { zoneHelp } from '@/lib/rules/staff/labels';
import { TimeInput } from '../form/TimeField';
import { Toggle } from '../ui/Toggle';

const USUAL_HOURS = { start: 10, end: 16 };

const atHour = (day: number, hour: number): number => dayjs(day).startOf('day').hour(hour).valueOf();

/** An event is all day when its times say so: the switch only sets them. */
export function EventTimesField(): ReactElement {
  const start = useController<Span>({ name: 'startsAt' });
  const end = useController<Span>({ name: 'endsAt' });
  // A stored draft has null where a date was half typed.
  const [startsAt, endsAt] = [start.field.value ?? NaN, end.field.value ?? NaN];
  const days = wholeDaysOf({ startsAt, endsAt });
  const lastDay = endsAt - 1;

  // While a date is half typed, or the two are in the wrong order, the switch stays as it was.
  const [isAllDay, setIsAllDay] = useState(!!days);
  if (endsAt >= startsAt && isAllDay !== !!days) setIsAllDay(!!days);

  function setSpan(span: Span): void {
    start.field.onChange(span.startsAt);
    end.field.onChange(span.endsAt);
  }

  function setDays(first: number, last: number): void {
    const span = spanOfDays({ firstDay: first, lastDay: last });
    // A last day just before the first would pass as an event of no length.
    setSpan(span.endsAt === span.startsAt ? { ...span, endsAt: span.endsAt - MINUTE } : span);
  }

  function flip(isOn: boolean): void {
    if (isOn) setDays(startsAt, Math.max(startsAt, lastDay));
    else setSpan({ startsAt: atHour(startsAt, USUAL_HOURS.start), endsAt: atHour(lastDay, USUAL_HOURS.end) });
    setIsAllDay(isOn);
  }

  const moveFirstDay = (day: number): void =>
    setDays(day, day && days && days.firstDay === days.lastDay ? day : lastDay);
  const { facts } = eventTexts;
  return (
    <>
      <Toggle label={staffTexts.fields.allDay} isOn={isAllDay} onChange={flip} />
      <TimeInput
        label={isAllDay ? facts.firstDay : facts.start}
        help={zoneHelp()}
        error={start.fieldState.error?.message}
        isDay={isAllDay}
        value={startsAt}
        onChange={isAllDay ? moveFirstDay : start.field.onChange}
      />
      <TimeInput
        label={isAllDay ? facts.lastDay : facts.end}
        error={end.fieldState.error?.message}
        isDay={isAllDay}
        value={isAllDay ? lastDay : endsAt}
        onChange={isAllDay ? (day) => setDays(startsAt, day) : end.field.onChange}
      />
    </>
  );
}
