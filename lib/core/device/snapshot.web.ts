import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { redrawn } from './canvas.web';

/** A browser's snapshot draws photos at one pixel to the point, however dense the screen is. */
export function pointsPerPixel(): number {
  return 1;
}

export async function snapshot(view: View, width: number, height: number, quality: number): Promise<string> {
  // The library's own resizing skips pixels, which leaves letters jagged on a dense screen.
  const dense = await captureRef(view, { format: 'jpg', quality, result: 'data-uri' });
  return redrawn(dense, () => ({ width, height }), quality);
}
