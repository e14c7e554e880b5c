export const isStorageShared = true;

/** Calls the listener whenever another tab may have written the key, for as long as the page lives. */
export function onStorageTouched(key: string, listener: () => void): void {
  addEventListener('storage', (event) => event.key === key && listener());
  // A page that the browser had put to sleep has missed those events.
  addEventListener('pageshow', listener);
  document.addEventListener('visibilitychange', listener);
}
