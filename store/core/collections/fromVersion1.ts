type Version1<Old> = {
  items: Record<string, Old>;
  checkedAt: Record<string, number>;
  summary: { isComplete: boolean } | null;
};

/**
 * Version 1 of a public topic held whole items. Each becomes a summary, which the schema cuts down, and
 * its details. `wholeListKey` names the list that the dashboard had in full if its summary was complete.
 */
export const fromVersion1 =
  <Old>({ addedFields, wholeListKey }: { addedFields?: (old: Old) => object; wholeListKey?: string }) =>
  ({ items, checkedAt, summary }: Version1<Old>): object => {
    const wholes = Object.entries(items).map(([id, old]) => [id, { ...old, ...addedFields?.(old) }] as const);
    return {
      items: Object.fromEntries(wholes),
      details: addedFields ? Object.fromEntries(wholes.map(([id, whole]) => [id, { whole, goodUntil: null }])) : {},
      checkedAt,
      reach: wholeListKey && summary?.isComplete ? { [wholeListKey]: null } : {},
      summary: summary && { hasUnreadable: false, ...summary, edition: null, changedAt: 0 },
    };
  };
