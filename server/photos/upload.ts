import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { idField } from '@/domain/entities/fields';
import { MOST_PHOTO_BYTES } from '@/domain/protocol';
import { Refusal, systemCodeOf } from '../errors';
import type { Upload } from './rows';

// The type comes from a file's first bytes, never from what the sender calls it.
const SIGNATURES = {
  'image/jpeg': /^ffd8ff/,
  'image/png': /^89504e470d0a1a0a/,
  'image/webp': /^52494646.{8}57454250/,
};

const FORM_LIMITS = { fileSize: MOST_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1024 };

const form = z.object({
  id: idField,
  file: z.instanceof(Buffer, { error: 'must be a file part that holds the photo' }),
});

async function readForm(request: FastifyRequest): Promise<Map<string, unknown>> {
  const parts = new Map<string, unknown>();
  try {
    for await (const part of request.parts({ limits: FORM_LIMITS })) {
      parts.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value);
    }
  } catch (error) {
    throw systemCodeOf(error) === 'FST_REQ_FILE_TOO_LARGE'
      ? new Refusal('too_large', `A photo holds at most ${MOST_PHOTO_BYTES} bytes.`)
      : new Refusal('bad_request', `The form cannot be read: ${(error as Error).message}`);
  }
  return parts;
}

export async function readUpload(request: FastifyRequest): Promise<Upload> {
  if (!request.isMultipart()) {
    throw new Refusal('unsupported_type', 'Send multipart/form-data with `id`, then `file`.');
  }
  const { id, file } = form.parse(Object.fromEntries(await readForm(request)));
  const start = file.toString('hex', 0, 12);
  const [contentType] = Object.entries(SIGNATURES).find(([, signature]) => signature.test(start)) ?? [];
  if (!contentType) throw new Refusal('unsupported_type', 'The file must be a JPEG, PNG or WebP picture.');
  return { id, contentType, bytes: file };
}
