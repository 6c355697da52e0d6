import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Lay a view out at this many points to the pixel, and its snapshot needs no scaling. */
export function pointsPerPixel(): number {
  return 1 / PixelRatio.get();
}

/** The URI of a temporary JPEG of the view, with exactly that many pixels. */
export async function snapshot(view: View, width: number, height: number, quality: number): Promise<string> {
  // iOS takes the size in points and answers with a bare path; Android takes pixels and answers with a URI.
  const unit = Platform.OS === 'ios' ? pointsPerPixel() : 1;
  const path = await captureRef(view, { format: 'jpg', quality, width: width * unit, height: height * unit });
  return Platform.OS === 'ios' ? `file://${path}` : path;
}
