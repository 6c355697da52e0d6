import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';

/** A JPEG of noise, so that no two are alike. */
export function noisyJpeg(width = 32, height = 24) {
  return sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } })
    .jpeg()
    .toBuffer();
}

const signed = (user) => ({ authorization: `Bearer ${user.tokens.accessToken}` });

export async function uploadPhoto(url, user, bytes, id: string = randomUUID()) {
  const form = new FormData();
  form.set('id', id);
  form.set('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  const response = await fetch(`${url}/photos`, { method: 'POST', headers: signed(user), body: form });
  return { status: response.status, body: await response.json() };
}

export async function downloadPhoto(url, user, idAndQuery, method = 'GET') {
  const response = await fetch(`${url}/photos/${idAndQuery}`, { method, headers: signed(user) });
  return {
    status: response.status,
    headers: response.headers,
    bytes: Buffer.from(await response.arrayBuffer()),
  };
}
