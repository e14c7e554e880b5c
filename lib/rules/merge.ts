import isEqual from 'fast-deep-equal';
import type { Identified } from './values';

export type Side = 'mine' | 'theirs';

type Fields = Record<string, unknown>;

/** What two writers made of the same starting point. */
export type Versions<Value> = { base: Value; mine: Value; theirs: Value };

const isIdentifiedList = (value: unknown): value is Identified[] =>
  Array.isArray(value) && value.every((entry) => typeof entry?.id === 'string');

const mapVersions = <From, To>({ base, mine, theirs }: Versions<From>, map: (value: From) => To): Versions<To> => ({
  base: map(base),
  mine: map(mine),
  theirs: map(theirs),
});

// Entries are matched by id, so one writer can add a question while the other rewords another.
function mergeLists(lists: Versions<Identified[]>, winner: Side): Identified[] {
  const ids = mapVersions(lists, (list) => list.map(({ id }) => id));
  const shared = ids.base.filter((id) => ids.mine.includes(id) && ids.theirs.includes(id));
  const orders = mapVersions(ids, (list) => list.filter((id) => shared.includes(id)));
  const leader = isEqual(mergeValue(orders, winner), orders.theirs) ? ids.theirs : ids.mine;
  return [...new Set([...leader, ...ids.theirs, ...ids.mine])].flatMap((id) => {
    const entries = mapVersions(lists, (list) => list.find((entry) => entry.id === id));
    return mergeValue(entries, winner) ?? [];
  });
}

/** Keeps each writer's changes. Where both changed the same thing differently, `winner` decides. */
export function mergeValue<Value>(versions: Versions<Value>, winner: Side): Value {
  const { base, mine, theirs } = versions;
  if (isEqual(mine, base)) return theirs;
  if (isEqual(theirs, base) || isEqual(mine, theirs)) return mine;
  return isIdentifiedList(base) && isIdentifiedList(mine) && isIdentifiedList(theirs)
    ? (mergeLists({ base, mine, theirs }, winner) as Value)
    : versions[winner];
}

export const fieldVersions = (versions: Versions<Fields>, name: string): Versions<unknown> =>
  mapVersions(versions, (fields) => fields[name]);

/** The fields of `after` that differ from `before`. */
export const changedFields = <Value extends Fields>(before: Value | undefined, after: Value): Partial<Value> =>
  Object.fromEntries(
    Object.entries(after).filter(([name, value]) => !before || !isEqual(before[name], value)),
  ) as Partial<Value>;

/**
 * Brings the other writer's changes into mine. A field that needs a choice keeps my value and its old base,
 * so it is exactly the fields whose base still differs from theirs that wait for one.
 */
export function rebase(versions: Versions<Fields>): { base: Fields; taken: Fields } {
  const base = { ...versions.base };
  const taken: Fields = {};
  for (const name of Object.keys(changedFields(versions.base, versions.theirs))) {
    const field = fieldVersions(versions, name);
    const merged = mergeValue(field, 'mine');
    if (!isEqual(merged, mergeValue(field, 'theirs'))) continue;
    base[name] = field.theirs;
    if (!isEqual(merged, field.mine)) taken[name] = merged;
  }
  return { base, taken };
}
