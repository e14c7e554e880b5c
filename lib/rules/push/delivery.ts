import dayjs from 'dayjs';
import { HOUR } from '@/constants/durations';
import type { PushPayload } from './payload';

/** 22:00 to 07:00 on the phone's own clock. */
export function isSilenced(payload: PushPayload, hasQuietHours: boolean, phoneTime: number): boolean {
  const hour = dayjs(phoneTime).hour();
  return hasQuietHours && !payload.isCritical && (hour >= 22 || hour < 7);
}

/** Of what was missed, only the last word on each item shows, and public news only while it is news. */
export function missedToShow(missed: PushPayload[], now: number): PushPayload[] {
  const oldestFirst = [...missed].sort((first, second) => first.at - second.at);
  const lastWords = new Map(oldestFirst.map((payload) => [payload.itemId, payload]));
  return [...lastWords.values()].filter(({ topic, at }) => topic === 'reports' || now - at <= HOUR);
}
