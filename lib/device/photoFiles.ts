import { Directory, File, Paths } from 'expo-file-system';

// Among the documents, since the system clears the picker's cache. The path is worked out anew each time.
const folder = (): Directory => new Directory(Paths.document, 'outbox');
const keptFile = (name: string): File => new File(folder(), `${name}.jpg`);

export const readPhoto = (uri: string): Promise<ArrayBuffer> => new File(uri).arrayBuffer();

export async function keepPhoto(name: string, uri: string): Promise<void> {
  folder().create({ idempotent: true });
  await new File(uri).copy(keptFile(name));
}

export const readKeptPhoto = async (name: string): Promise<ArrayBuffer> => keptFile(name).arrayBuffer();

export async function dropKeptPhoto(name: string): Promise<void> {
  if (keptFile(name).exists) keptFile(name).delete();
}
