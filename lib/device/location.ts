import * as Location from 'expo-location';
import { SECOND } from '@/constants/durations';
import type { Position } from '@/lib/rules/reports/pin';
import { logError } from './log';
import { refusalOf, type Refusal } from './permission';

const SEARCH_LIMIT = 15 * SECOND;

/** `radius` is in metres. It is wide when only approximate location is allowed. */
type Fix = { position: Position; radius: number };

async function search(): Promise<Fix | 'unavailable'> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const found = await Promise.race([
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
    new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), SEARCH_LIMIT))),
  ]).finally(() => clearTimeout(timer));
  if (!found) return 'unavailable';
  const { latitude, longitude, accuracy } = found.coords;
  return { position: { lat: latitude, lng: longitude }, radius: accuracy ?? 0 };
}

export async function devicePosition(): Promise<Fix | Refusal | 'unavailable'> {
  try {
    return refusalOf(await Location.requestForegroundPermissionsAsync()) ?? (await search());
  } catch (error) {
    logError('find the position', error);
    return 'unavailable';
  }
}
