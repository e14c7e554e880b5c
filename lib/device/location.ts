import * as Location from 'expo-location';
import type { Position } from '@/lib/rules/reports/pin';

export async function devicePosition(): Promise<Position | 'refused'> {
  if (!(await Location.requestForegroundPermissionsAsync()).granted) return 'refused';
  const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
  return { lat: coords.latitude, lng: coords.longitude };
}
