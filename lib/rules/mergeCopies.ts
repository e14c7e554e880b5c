import isEqual from 'fast-deep-equal';

type Fields = Record<string, unknown>;

const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const identityOf = (entry: unknown): unknown => (isFields(entry) && 'id' in entry ? entry.id : JSON.stringify(entry));

const byIdentity = (list: unknown): Map<unknown, unknown> =>
  new Map(Array.isArray(list) ? list.map((entry) => [identityOf(entry), entry]) : []);

function mergeLists(base: unknown, mine: unknown[], theirs: unknown[]): unknown[] {
  const [before, own, other] = [byIdentity(base), byIdentity(mine), byIdentity(theirs)];
  return [...new Set([...other.keys(), ...own.keys()])]
    .filter((id) => !before.has(id) || (own.has(id) && other.has(id)))
    .map((id) => mergeCopies(before.get(id), own.get(id), other.get(id)));
}

/**
 * Joins the changes that two copies made to the same stored data. Entries of a list are matched by their `id`, or else
 * by their value. Where both changed one value, the result has theirs.
 */
export function mergeCopies<Value>(base: unknown, mine: Value, theirs: Value): Value {
  if (isEqual(theirs, base) || isEqual(theirs, mine)) return mine;
  if (Array.isArray(mine) && Array.isArray(theirs)) return mergeLists(base, mine, theirs) as Value;
  if (!isFields(mine) || !isFields(theirs) || mine.id !== theirs.id) return theirs;
  const before = isFields(base) ? base : {};
  const merged = Object.keys({ ...mine, ...theirs }).map((name) => [
    name,
    mergeCopies(before[name], mine[name], theirs[name]),
  ]);
  return Object.fromEntries(merged.filter(([, value]) => value !== undefined));
}
