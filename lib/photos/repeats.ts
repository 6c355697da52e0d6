import { v5 } from 'uuid';
import { readValue, writeValue } from '@/lib/core/db/key-values';
import type { Transaction } from '@/lib/core/db/store';
import type { ChosenImage } from '@/lib/core/device/photo-picker';
import type { PreparedImage } from '@/lib/core/device/photo-resizer';

const CHOSEN = 'family.photos.chosen.';

/**
 * Notes which file a photo came from, and returns the photos that this phone made of it before.
 * Names repeat and a burst shares its second, but two pictures do not also resize to the same lengths.
 */
export async function noteOrigin(
  tx: Transaction,
  id: string,
  { fileName }: ChosenImage,
  { exifTime, versions: { full, thumb } }: PreparedImage,
): Promise<string[]> {
  const key =
    CHOSEN + v5(JSON.stringify([fileName, exifTime, full.bytes.length, thumb.bytes.length]), v5.URL);
  const earlier = (await readValue<string[]>(tx, key)) ?? [];
  await writeValue(tx, key, [...earlier, id]);
  return earlier;
}
