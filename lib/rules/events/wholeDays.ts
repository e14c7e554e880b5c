import dayjs from 'dayjs';

export type Span = { startsAt: number; endsAt: number };

/** The moments at which the first and the last day begin, in the phone's zone. */
export type WholeDays = { firstDay: number; lastDay: number };

const startOfDay = (time: number): number => dayjs(time).startOf('day').valueOf();

/** From 00:00 to a later 00:00, or to 23:59. Null for any other span. */
export function wholeDaysOf({ startsAt, endsAt }: Span): WholeDays | null {
  const endsWithADay = endsAt === startOfDay(endsAt) || dayjs(endsAt).format('HH:mm') === '23:59';
  const isWhole = startsAt === startOfDay(startsAt) && endsAt > startsAt && endsWithADay;
  return isWhole ? { firstDay: startsAt, lastDay: startOfDay(endsAt - 1) } : null;
}

/** Takes any moment of the first and of the last day. */
export const spanOfDays = ({ firstDay, lastDay }: WholeDays): Span => ({
  startsAt: startOfDay(firstDay),
  endsAt: dayjs(lastDay).endOf('day').valueOf() + 1,
});
