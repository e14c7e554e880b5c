import { del, get, set } from 'idb-keyval';

export const readPhoto = async (uri: string): Promise<ArrayBuffer> => (await fetch(uri)).arrayBuffer();

export const keepPhoto = async (name: string, uri: string): Promise<void> => set(name, await readPhoto(uri));

export const readKeptPhoto = async (name: string): Promise<ArrayBuffer> =>
  (await get<ArrayBuffer>(name)) ?? Promise.reject(new Error(`No photo ${name}.`));

export const dropKeptPhoto = (name: string): Promise<void> => del(name);
