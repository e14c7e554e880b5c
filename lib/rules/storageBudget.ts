// Android cannot read back a stored value of about 2 MB. This leaves each key well under 1 MB.
export const BYTES_PER_KEY = 900_000;

// Saved items never change, and the same ones are measured at every save.
const sizes = new WeakMap<object, number>();

function sizeOf(item: object): number {
  const size = sizes.get(item) ?? new TextEncoder().encode(JSON.stringify(item)).length;
  sizes.set(item, size);
  return size;
}

export const storedSize = (items: object[]): number => items.reduce((sum, item) => sum + sizeOf(item), 0);

/** As many items as one storage key holds, the earlier ones first. */
export function withinStorageBudget<Item extends object>(items: Item[], room = BYTES_PER_KEY): Item[] {
  return items.filter((item) => {
    if (sizeOf(item) > room) return false;
    room -= sizeOf(item);
    return true;
  });
}
