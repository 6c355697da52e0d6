import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** A browser's snapshot draws photos at one pixel to the point, however dense the screen is. */
export function pointsPerPixel(): number {
  return 1;
}

export function snapshot(view: View, width: number, height: number, quality: number): Promise<string> {
  return captureRef(view, { format: 'jpg', quality, width, height, result: 'data-uri' });
}
