import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { change } from './caller';
import { downloadPhoto, uploadPhoto } from './uploads';

/** A camera's JPEG, with a location tag. `takenAt` is EXIF's local time, such as `2024:05:04 23:30:00`. */
export function jpeg({ width = 320, height = 240, color = '#6FB39B', takenAt = '', orientation = 1 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .withExif({
      IFD2: takenAt ? { DateTimeOriginal: takenAt } : {},
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' },
    })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

/** Uploads a photo and stores its entry, as another phone would. Returns its id. */
export async function storePhoto(url, owner, bytes?: Buffer, id = randomUUID()) {
  const file = bytes ?? (await jpeg());
  const { objectKey } = (await uploadPhoto(url, owner, file, id)).body;
  const { width, height } = await sharp(file).metadata();
  const payload = { familyId: owner.family.id, objectKey, width, height, uploadState: 'uploaded' };
  await owner.store([change('photo', payload, { id })]);
  return id;
}

/** The bytes that the server has for a photo, or null. */
export async function servedPhoto(url, user, id) {
  const { status, bytes } = await downloadPhoto(url, user, id);
  return status === 200 ? bytes : null;
}
