import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { change } from './caller';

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

const authorized = (user) => ({ authorization: `Bearer ${user.tokens.accessToken}` });

/** Uploads a photo and stores its entry, as another phone would. Returns its id. */
export async function storePhoto(url, owner, bytes?: Buffer, id = randomUUID()) {
  const file = bytes ?? (await jpeg());
  // A form of its own making, since the screen tests replace FormData.
  const body = Buffer.concat([
    Buffer.from(`--part\r\nContent-Disposition: form-data; name="id"\r\n\r\n${id}\r\n`),
    Buffer.from('--part\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n'),
    file,
    Buffer.from('\r\n--part--\r\n'),
  ]);
  const headers = { ...authorized(owner), 'content-type': 'multipart/form-data; boundary=part' };
  const { objectKey } = await (await fetch(`${url}/photos`, { method: 'POST', headers, body })).json();
  const { width, height } = await sharp(file).metadata();
  const payload = { familyId: owner.family.id, objectKey, width, height, uploadState: 'uploaded' };
  await owner.store([change('photo', payload, { id })]);
  return id;
}

/** The bytes that the server has for a photo, or null. */
export async function servedPhoto(url, user, id) {
  const response = await fetch(`${url}/photos/${id}`, { headers: authorized(user) });
  const bytes = Buffer.from(await response.arrayBuffer());
  return response.ok ? bytes : null;
}
