import { z } from 'zod';
import { startsLikeImage, type PhotoSize } from '@/domain/photos';
import { CALL_TIMEOUT_MS, type Api } from '@/lib/core/api/client';

// Enough for a megabyte on a poor mobile connection.
const TRANSFER_TIMEOUT_MS = 120_000;

const uploadAnswer = z.object({ objectKey: z.string() });

/** Returns the server's key for the photo. */
export async function sendPhoto(
  api: Api,
  familyId: string,
  id: string,
  file: Blob,
  signal: AbortSignal,
): Promise<string> {
  const data = new FormData();
  data.append('id', id);
  data.append('file', file);
  const answer = await api({
    method: 'POST',
    url: '/photos',
    // The user may be in another family by now, which must not get this one's photo.
    params: { familyId },
    data,
    timeout: TRANSFER_TIMEOUT_MS,
    signal,
  });
  return uploadAnswer.parse(answer).objectKey;
}

export async function fetchPhoto(
  api: Api,
  id: string,
  size: PhotoSize,
  signal: AbortSignal,
): Promise<Uint8Array<ArrayBuffer>> {
  const answer = await api<ArrayBuffer>({
    url: `/photos/${id}`,
    params: size === 'thumb' ? { size } : undefined,
    responseType: 'arraybuffer',
    timeout: size === 'thumb' ? CALL_TIMEOUT_MS : TRANSFER_TIMEOUT_MS,
    signal,
  });
  const bytes = new Uint8Array(answer);
  if (!startsLikeImage(bytes)) throw new Error('The answer is not a picture.');
  return bytes;
}

const PHOTO_TYPE = /^image\/(jpeg|png|webp)\b/;

/** The answer has no body, so it is known for the server's own by its type. Any other is a failure. */
export async function serverLacksPhoto(api: Api, id: string, signal: AbortSignal): Promise<boolean> {
  const { status, type } = await api<{ status?: number; type: string }>({
    method: 'HEAD',
    url: `/photos/${id}`,
    signal,
    validateStatus: (found) => found === 200 || found === 404,
    transformResponse: (_body, headers, found) => ({ status: found, type: String(headers['content-type']) }),
  });
  if (status === 200 && PHOTO_TYPE.test(type)) return false;
  if (status === 404 && type.startsWith('application/json')) return true;
  throw new Error("The answer is not the server's.");
}
