import { fittedWithin, PHOTO_FORMATS } from '@/domain/photos';
import { redrawn } from './canvas.web';

export function shrinkPicture(uri: string, longestSide: number): Promise<string> {
  return redrawn(uri, (size) => fittedWithin(size, longestSide), PHOTO_FORMATS.thumb.quality);
}
