import { positionLabel } from '@/lib/rules/reports/labels';
import type { Position } from '@/lib/rules/reports/pin';
import { logError } from './log';

export const HAS_MAPS_APP: boolean = false;

/** To the clipboard. False when the browser does not allow it. */
export async function passOnPosition(position: Position): Promise<boolean> {
  try {
    await navigator.clipboard.writeText(positionLabel(position));
    return true;
  } catch (error) {
    logError('copy a position', error);
    return false;
  }
}
