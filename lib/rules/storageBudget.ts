// Android cannot read back a stored value of about 2 MB. This leaves each key well under 1 MB.
const BYTES_PER_KEY = 900_000;

/** As many items as one storage key holds, the earlier ones first. */
export function withinStorageBudget<Item>(items: Item[]): Item[] {
  const encoder = new TextEncoder();
  let room = BYTES_PER_KEY;
  return items.filter((item) => {
    const size = encoder.encode(JSON.stringify(item)).length;
    if (size > room) return false;
    room -= size;
    return true;
  });
}
