import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { fittedWithin, PHOTO_FORMATS } from '@/domain/photos';

/** A smaller copy of a JPEG, from data URI to data URI. */
export async function shrinkPicture(uri: string, longestSide: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const resized = await context.resize(fittedWithin(original, longestSide)).renderAsync();
  try {
    const compress = PHOTO_FORMATS.thumb.quality;
    const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    new File(saved.uri).delete();
    return `data:image/jpeg;base64,${saved.base64}`;
  } finally {
    // The garbage collector does not see the decoded pixels, and would let hundreds of them pile up.
    [resized, original, context].forEach((native) => native.release());
  }
}
