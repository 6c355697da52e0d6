import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { idField } from '@/domain/entities/fields';
import type { StoredPhoto } from '@/domain/protocol';
import type { PhotoRow } from '../db/tables';
import { inTransaction } from '../db/transaction';
import { loggable, Refusal } from '../errors';
import { lockFamily } from '../family/queries';
import type { Services } from '../services';
import { findVisiblePhoto, savePhoto } from './rows';
import { fileOf, objectKeyOf, thumbnailKeyOf, type PhotoFile } from './store';
import { makeThumbnail } from './thumbnail';
import { readUpload } from './upload';

const uploadQuery = z.object({ familyId: idField.optional() });
const photoQuery = z.object({ size: z.literal('thumb').optional() });

const noSuchPhoto = (): Refusal => new Refusal('not_found', 'Your family has no such photo.');

export function photoRoutes(app: FastifyInstance, { db, photos }: Services): void {
  async function requireFile(key: string): Promise<PhotoFile> {
    const file = await photos.find(key);
    if (!file) throw noSuchPhoto();
    return file;
  }

  async function keepThumbnail(photo: PhotoRow, userId: string, bytes: Buffer): Promise<void> {
    const staged = await photos.stage(bytes);
    // Under the family's lock, so that no file appears after its deletion.
    await inTransaction(db, async (trx) => {
      if ((await lockFamily(trx, userId)).id === photo.family_id) await staged.keepAs(thumbnailKeyOf(photo));
    }).finally(staged.discard);
  }

  async function thumbnailOf(photo: PhotoRow, userId: string): Promise<PhotoFile> {
    const kept = await photos.find(thumbnailKeyOf(photo));
    if (kept) return kept;
    const bytes = await makeThumbnail(await requireFile(objectKeyOf(photo)));
    // A full disk must not hide the photos that are already stored.
    await keepThumbnail(photo, userId, bytes).catch((error: unknown) =>
      app.log.warn(loggable(error), 'thumbnail not kept'),
    );
    return fileOf(bytes);
  }

  app.register(async (uploads) => {
    await uploads.register(multipart);
    uploads.post('/photos', async (request): Promise<StoredPhoto> => {
      const upload = await readUpload(request);
      const { familyId } = uploadQuery.parse(request.query);
      return { id: upload.id, objectKey: await savePhoto(db, photos, request.userId, upload, familyId) };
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
