import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, onTestFinished } from 'vitest';
import { DAY_MS } from '@/domain/calendar';
import { createEntry } from '@/lib/core/db/edits';
import { attachPhotos } from '@/lib/photos/entries';
import { PhotoService } from '@/lib/photos/service';
import { sweepDaily } from '@/lib/photos/sweep';
import { countUnsent } from '@/lib/photos/usage';
import { coCaregiver, ownerWithBaby } from './caller';
import { syncAll, syncedPhone } from './headless-phone';
import { servedPhoto } from './pictures';
import { noisyJpeg } from './uploads';

function memoryFolder(files: Map<string, Buffer>) {
  return {
    keys: async () => [...files.keys()],
    has: async (key) => files.has(key),
    open: async (key) => (files.has(key) ? { uri: key, close() {} } : null),
    measure: (key) => sharp(files.get(key)).metadata(),
    read: async (key) => files.get(key),
    readBase64: async (key) => files.get(key).toString('base64'),
    formPart: async (key) => new Blob([files.get(key)]),
    write: async (key, bytes) => void files.set(key, Buffer.from(bytes)),
    remove: async (key) => void files.delete(key),
    erase: async () => files.clear(),
  };
}

export const eventually = (read) => expect.poll(read, { timeout: 50_000, interval: 10 });

/** A phone without screens that runs the app's photo code. It syncs entries only when it is told to. */
export async function photoPhone(url, owner, user = owner) {
  const phone = await syncedPhone(url, user);
  const files = new Map<string, Buffer>();
  const folder = memoryFolder(files);
  const photos = new PhotoService(phone, folder);
  await sweepDaily(phone, folder);
  photos.start();
  onTestFinished(() => photos.stop());

  async function pick() {
    const id = randomUUID();
    const version = async (width, height) => ({ bytes: await noisyJpeg(width, height), width, height });
    await photos.keep(id, { full: await version(32, 24), thumb: await version(16, 12) });
    return id;
  }

  return Object.assign(phone, {
    files,
    photos,
    pick,
    /** Saves a milestone with a new photo. */
    async addMilestone() {
      const [id, photoId] = [randomUUID(), await pick()];
      const fields = { babyId: owner.babyId, title: 'First smile', date: '2024-02-12', photoId };
      await phone.store.write(async (tx) => {
        await attachPhotos(tx, [photoId]);
        await createEntry(tx, 'milestone', id, fields);
      });
      return { id, photoId };
    },
    stateOf: async (id) => (await phone.find('photo', id))?.uploadState,
    unsent: () => phone.store.read((db) => countUnsent(db, folder)),
    /** Moves the phone's clock on, and runs that day's sweep. */
    async sweepAfter(days) {
      const { now } = phone;
      phone.now = () => now() + days * DAY_MS;
      await sweepDaily(phone, folder);
    },
  });
}

/** Two phones that both have a milestone, whose photo the first has uploaded. */
export async function familyWithPhoto(url) {
  const owner = await ownerWithBaby(url);
  const ann = await photoPhone(url, owner);
  const ben = await photoPhone(url, owner, await coCaregiver(url, owner.family));
  const { id, photoId } = await ann.addMilestone();
  await eventually(() => ann.stateOf(photoId)).toBe('uploaded');
  await syncAll(ann, ben);
  const served = (which = photoId) => servedPhoto(url, owner, which);
  return { owner, ann, ben, id, photoId, served, bytes: await served() };
}
