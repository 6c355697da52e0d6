import { isAxiosError } from 'axios';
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

/** A bare 404 is believed here, since a wrong one costs only a second upload. */
export async function serverLacksPhoto(api: Api, id: string, signal: AbortSignal): Promise<boolean> {
  try {
    await api({ method: 'HEAD', url: `/photos/${id}`, signal });
    return false;
  } catch (error) {
    if (isAxiosError(error) && error.response?.status === 404) return true;
    throw error;
  }
}
