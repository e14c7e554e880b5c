import { Platform } from 'react-native';
import type { Position } from '@/lib/rules/reports/pin';
import { openOutside } from './links';

export const HAS_MAPS_APP: boolean = true;

/** In the phone's own maps app. False when it has none. */
export function passOnPosition({ lat, lng }: Position): Promise<boolean> {
  const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return openOutside(
    Platform.OS === 'ios' ? `https://maps.apple.com/?ll=${point}&q=${point}` : `geo:${point}?q=${point}`,
  );
}
