/** `refusedForGood`: the system no longer asks, so only its settings can allow it. */
export type Refusal = 'refused' | 'refusedForGood';

export function refusalOf({ granted, canAskAgain }: { granted: boolean; canAskAgain: boolean }): Refusal | null {
  if (granted) return null;
  return canAskAgain ? 'refused' : 'refusedForGood';
}
