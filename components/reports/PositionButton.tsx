import type { ReactElement } from 'react';
import { commonTexts } from '@/constants/texts/common';
import { pinTexts } from '@/constants/texts/reports';
import { useShowToast } from '@/hooks/useShowToast';
import { HAS_MAPS_APP, passOnPosition } from '@/lib/device/maps';
import type { Position } from '@/lib/rules/reports/pin';
import { Button } from '../ui/Button';

export function PositionButton({ position }: { position: Position }): ReactElement {
  const showToast = useShowToast();

  async function press(): Promise<void> {
    const isDone = await passOnPosition(position);
    if (!isDone) showToast(HAS_MAPS_APP ? commonTexts.noAppForLink : pinTexts.notCopied, 'warning');
    else if (!HAS_MAPS_APP) showToast(pinTexts.copied, 'good');
  }

  return HAS_MAPS_APP ? (
    <Button look="outline" icon="map" label={pinTexts.openInMaps} onPress={press} />
  ) : (
    <Button look="outline" icon="copy" label={pinTexts.copy} onPress={press} />
  );
}
