import dayjs from 'dayjs';
import type { PushPayload } from './payload';

/** What a banner claims of its alert. Only a critical alert that is still current is an alarm. */
export const phases = ['alarm', 'live', 'over'] as const;

export type Phase = (typeof phases)[number];

/** The last banner that this phone showed for each item, by the item's link. */
export type Told = Record<string, { version: number; phase: Phase }>;

const ITEMS_REMEMBERED = 500;

export function phaseOf({ status, severity }: { status: string; severity?: string }): Phase {
  if (status === 'resolved') return 'over';
  return severity === 'critical' ? 'alarm' : 'live';
}

/** 22:00 to 07:00 on the phone's own clock. */
export function isSilenced(payload: PushPayload, hasQuietHours: boolean, phoneTime: number): boolean {
  const hour = dayjs(phoneTime).hour();
  return hasQuietHours && !payload.isCritical && (hour >= 22 || hour < 7);
}

/** Stays bounded. Alarms go last, since a forgotten one would sound again. */
export const remembering = (told: Told, news: Told): Told =>
  Object.fromEntries(
    Object.entries({ ...told, ...news })
      .sort(
        ([, first], [, second]) =>
          Number(second.phase === 'alarm') - Number(first.phase === 'alarm') || second.version - first.version,
      )
      .slice(0, ITEMS_REMEMBERED),
  );
