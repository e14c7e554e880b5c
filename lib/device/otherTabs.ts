/** Whether another running copy of the app can write to the same storage. */
export const isStorageShared: boolean = false;

export function onStorageTouched(_key: string, _listener: () => void): void {}
