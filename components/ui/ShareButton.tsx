import type { ReactElement } from 'react';
import { settings } from '@/constants/settings';
import { sharingTexts } from '@/constants/texts/sharing';
import { useShowToast } from '@/hooks/useShowToast';
import { logError } from '@/lib/device/log';
import { shareText } from '@/lib/device/shareSheet';
import { sharedText, type SharedMessage } from '@/lib/rules/sharing';
import { Button } from './Button';

export function ShareButton({ message }: { message: SharedMessage }): ReactElement {
  const showToast = useShowToast();

  async function share(): Promise<void> {
    try {
      const outcome = await shareText(message.title, sharedText(message, settings.townName));
      if (outcome === 'copied') showToast(sharingTexts.copied, 'good');
    } catch (error) {
      logError('share', error);
      showToast(sharingTexts.failed, 'warning');
    }
  }

  return <Button look="round" icon="share-2" label={sharingTexts.share} onPress={share} />;
}
