import { Directory, File, Paths } from 'expo-file-system';

// Where the picker and the resizer leave their files.
const SCRATCH_FOLDERS = ['ImagePicker', 'ImageManipulator'];

// Among the documents, since the system clears the cache. The path is worked out anew each time.
const folder = (): Directory => new Directory(Paths.document, 'outbox');
const keptFile = (name: string): File => new File(folder(), `${name}.jpg`);

function remove(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function write(directory: Directory, fileName: string, bytes: ArrayBuffer): Promise<string> {
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  file.create({ overwrite: true });
  await file.write(bytes);
  return file.uri;
}

export const readPhoto = (uri: string): Promise<ArrayBuffer> => new File(uri).arrayBuffer();

export const writeScratchPng = (name: string, bytes: ArrayBuffer): Promise<string> =>
  write(new Directory(Paths.cache, 'ImageManipulator'), `${name}.png`, bytes);

/** Only ever given the app's own copies: the picker hands over a copy in the cache. */
export const dropScratchFile = (uri: string): void => remove(new File(uri));

/** For what a kill, or an earlier release, left behind. */
export function dropScratchFiles(): void {
  for (const name of SCRATCH_FOLDERS) remove(new Directory(Paths.cache, name));
}

export const keepPhoto = async (name: string, bytes: ArrayBuffer): Promise<void> =>
  void (await write(folder(), `${name}.jpg`, bytes));

export const readKeptPhoto = async (name: string): Promise<ArrayBuffer> => keptFile(name).arrayBuffer();

export const useKeptPhotoUrl = (name: string): string | null | undefined => keptFile(name).uri;

export const listKeptPhotos = async (): Promise<string[]> =>
  folder().exists
    ? folder()
        .list()
        .map(({ name }) => name.replace(/\.jpg$/, ''))
    : [];

export const dropKeptPhoto = async (name: string): Promise<void> => remove(keptFile(name));
