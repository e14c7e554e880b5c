export type Mark = 'new' | 'updated';

export const markedKinds = ['alerts', 'events', 'news', 'surveys', 'reports'] as const;

export type MarkedKind = (typeof markedKinds)[number];

export type Revision = { kind: MarkedKind; id: string; appearedAt: number; changedAt: number };

/** How far she has read one kind of item. */
export type Reading = {
  /** Whatever is older counts as read. Null until the first content arrives. */
  since: number | null;
  /** The revision at which each item was last opened. */
  opened: Record<string, number>;
};

const REMEMBERED = 500;

export function markOf(revision: Revision, { readings }: { readings: Record<MarkedKind, Reading> }): Mark | null {
  const { kind, id, appearedAt, changedAt } = revision;
  const { since, opened } = readings[kind];
  const openedAt = opened[id];
  if (since === null || changedAt <= Math.max(since, openedAt ?? 0)) return null;
  return openedAt === undefined && appearedAt > since ? 'new' : 'updated';
}

/** Stays bounded: the oldest entry is folded into `since`, so its mark does not come back. */
export function afterOpening(reading: Reading, { id, changedAt }: Revision): Reading {
  const entries = Object.entries({ ...reading.opened, [id]: changedAt }).sort((first, second) => second[1] - first[1]);
  const forgotten = entries[REMEMBERED]?.[1];
  return {
    since: forgotten === undefined ? reading.since : Math.max(reading.since ?? 0, forgotten),
    opened: Object.fromEntries(entries.slice(0, REMEMBERED)),
  };
}
