import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import type { Position } from '@/domain/diary/places';

// About a kilometre: enough to find a town, and it keeps the address to itself.
const coarse = (degrees: number): number => Number(degrees.toFixed(2));

/** Asks for permission. Rejects when the phone cannot tell where it is. */
export async function currentPosition(): Promise<Position | 'denied'> {
  if (!(await requestForegroundPermissionsAsync()).granted) return 'denied';
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Low });
  return { lat: coarse(coords.latitude), lng: coarse(coords.longitude) };
}
