import { Share } from 'react-native';

export type ShareOutcome = 'offered' | 'copied';

export async function shareText(title: string, text: string): Promise<ShareOutcome> {
  await Share.share({ title, message: text }, { subject: title });
  return 'offered';
}
