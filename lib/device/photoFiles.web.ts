import { del, get, keys, set } from 'idb-keyval';
import { useEffect, useState } from 'react';
import { isId } from '@/lib/rules/values';

const urlOf = (bytes: ArrayBuffer, type: string): string => URL.createObjectURL(new Blob([bytes], { type }));

export const readPhoto = async (uri: string): Promise<ArrayBuffer> => (await fetch(uri)).arrayBuffer();

export const writeScratchPng = async (_name: string, bytes: ArrayBuffer): Promise<string> => urlOf(bytes, 'image/png');

export const dropScratchFile = (uri: string): void => URL.revokeObjectURL(uri);

/** A browser's are in memory, and go with the page. */
export const dropScratchFiles = (): void => undefined;

export const keepPhoto = (name: string, bytes: ArrayBuffer): Promise<void> => set(name, bytes);

export const readKeptPhoto = async (name: string): Promise<ArrayBuffer> =>
  (await get<ArrayBuffer>(name)) ?? Promise.reject(new Error(`No photo ${name}.`));

export function useKeptPhotoUrl(name: string): string | null | undefined {
  const [url, setUrl] = useState<string | null>();
  useEffect(() => {
    const made = readKeptPhoto(name).then(
      (bytes) => urlOf(bytes, 'image/jpeg'),
      () => null,
    );
    void made.then(setUrl);
    return () => void made.then((used) => used && URL.revokeObjectURL(used));
  }, [name]);
  return url;
}

export const listKeptPhotos = async (): Promise<string[]> => (await keys<string>()).filter(isId);

export const dropKeptPhoto = (name: string): Promise<void> => del(name);
