import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Offers the text as a file in the system's share sheet. The file is deleted once the sheet has closed. */
export async function exportCsv(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  try {
    await file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  } finally {
    if (file.exists) file.delete();
  }
}
