import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { idField } from '@/domain/entities/fields';
import type { StoredPhoto } from '@/domain/protocol';
import type { PhotoRow } from '../db/tables';
import { inTransaction } from '../db/transaction';
import { Refusal } from '../errors';
import { lockFamily } from '../family/queries';
import type { Services } from '../services';
import { findVisiblePhoto, savePhoto } from './rows';
import { objectKeyOf, thumbnailKeyOf, type PhotoFile } from './store';
import { makeThumbnail } from './thumbnail';
import { readUpload } from './upload';

const photoQuery = z.object({ size: z.literal('thumb').optional() });

const noSuchPhoto = (): Refusal => new Refusal('not_found', 'Your family has no such photo.');

export function photoRoutes(app: FastifyInstance, { db, photos }: Services): void {
  async function requireFile(key: string): Promise<PhotoFile> {
    const file = await photos.find(key);
    if (!file) throw noSuchPhoto();
    return file;
  }

  async function thumbnailOf(photo: PhotoRow, userId: string): Promise<PhotoFile> {
    const key = thumbnailKeyOf(photo);
    const kept = await photos.find(key);
    if (kept) return kept;
    const staged = await photos.stage(await makeThumbnail(await requireFile(objectKeyOf(photo))));
    // Under the family's lock, so that no file appears after its deletion.
    await inTransaction(db, async (trx) => {
      if ((await lockFamily(trx, userId)).id === photo.family_id) await staged.keepAs(key);
    }).finally(staged.discard);
    return requireFile(key);
  }

  app.register(async (uploads) => {
    await uploads.register(multipart);
    uploads.post('/photos', async (request): Promise<StoredPhoto> => {
      const upload = await readUpload(request);
      return { id: upload.id, objectKey: await savePhoto(db, photos, request.userId, upload) };
    });
  });

  app.route<{ Params: { id: string } }>({
    method: ['GET', 'HEAD'],
    url: '/photos/:id',
    async handler({ method, userId, params, query }, reply) {
      const { size } = photoQuery.parse(query);
      const { data: id } = idField.safeParse(params.id);
      const photo = id && (await findVisiblePhoto(db, userId, id));
      if (!photo) throw noSuchPhoto();
      const file = size ? await thumbnailOf(photo, userId) : await requireFile(objectKeyOf(photo));
      reply.type(size ? 'image/jpeg' : photo.content_type).header('content-length', file.size);
      return reply.send(method === 'HEAD' ? undefined : file.read());
    },
  });
}
