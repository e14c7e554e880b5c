import type { ShareOutcome } from './shareSheet';

export async function shareText(title: string, text: string): Promise<ShareOutcome> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ title, text }).catch((error: Error) => {
    // The person closed the sheet.
    if (error.name !== 'AbortError') throw error;
  });
  return 'offered';
}
