import * as v from 'valibot';
import { markedKinds, type MarkedKind, type Reading } from '@/lib/rules/marks';
import type { StoredFormat } from '../core/storedFormat';

/** What this phone has shown, read out and opened. It needs no account. */
export type SeenState = {
  readings: Record<MarkedKind, Reading>;
  /** Shown while current. */
  shownAlerts: string[];
  /** Critical alerts that she has been told of. */
  announcedAlerts: string[];
  /** When she first saw each alert as resolved, oldest first. */
  allClearsSeenAt: Record<string, number>;
};

/** As if seen long ago. */
export const DISMISSED = 0;

const unread: Reading = { since: null, opened: {} };

export const nothingSeen: SeenState = {
  readings: { alerts: unread, events: unread, news: unread, surveys: unread, reports: unread },
  shownAlerts: [],
  announcedAlerts: [],
  allClearsSeenAt: {},
};

type FirstVersion = Reading & Pick<SeenState, 'shownAlerts' | 'announcedAlerts'>;

// Version 1 marked only alerts and news, so the other kinds start afresh, as on a new install.
// It dismissed a resolved alert by forgetting that it was shown.
const fromFirstVersion = ({ since, opened, shownAlerts, announcedAlerts }: FirstVersion): SeenState => ({
  ...nothingSeen,
  readings: { ...nothingSeen.readings, alerts: { since, opened }, news: { since, opened } },
  shownAlerts,
  announcedAlerts,
  allClearsSeenAt: Object.fromEntries(
    announcedAlerts.filter((id) => !shownAlerts.includes(id)).map((id) => [id, DISMISSED]),
  ),
});

const reading = v.object({ since: v.nullable(v.number()), opened: v.record(v.string(), v.number()) });

export const seenFormat: StoredFormat<SeenState> = {
  version: 2,
  kind: 'cache',
  schema: v.object({
    readings: v.object(v.entriesFromList(markedKinds, reading)),
    shownAlerts: v.array(v.string()),
    announcedAlerts: v.array(v.string()),
    allClearsSeenAt: v.record(v.string(), v.number()),
  }),
  migrations: { 2: fromFirstVersion },
};
