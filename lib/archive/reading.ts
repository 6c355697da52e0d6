import { ANY_ID } from '@/domain/archive/ids';
import { addedBabyId, place, type Placed } from '@/domain/archive/placing';
import { unpackArchive, type Unpacked, type UnpackedPhoto } from '@/domain/archive/unpacking';
import { ZipError, type ZipEntry } from '@/domain/archive/zip-reader';
import type { Entry, EntityName, PayloadOf } from '@/domain/entities';
import type { Child, Contents, Destination, Incoming, LeftOut } from '@/domain/imports/incoming';
import type { Parsed } from '@/domain/input/parsed';
import { startsLikeImage } from '@/domain/photos';
import { MOST_PHOTO_BYTES } from '@/domain/protocol';
import { describeRecord, recordName } from '@/lib/care/describe';
import { editEntry } from '@/lib/core/db/edits';
import { findEntry } from '@/lib/core/db/entries';
import type { Store } from '@/lib/core/db/store';
import type { PhotoFolder } from '@/lib/core/device/photo-files';
import { formatBornOrDue } from '@/lib/family/ages';
import { unitsChoice } from '@/lib/kit/text/units';
import { addPhotoEntry } from '@/lib/photos/entries';
import { fileNameOf } from '@/lib/photos/file-names';
import { idsInEntries, idsUploaded } from '@/lib/photos/usage';
import { findOverlap, type Overlap } from './overlap';

export interface Storage {
  store: Store;
  folder: PhotoFolder;
}

function describe({ entity, payload }: Incoming): string {
  if (entity === 'baby') return `${payload.name}: ${formatBornOrDue(payload as PayloadOf<'baby'>)}`;
  if (entity !== 'record') return [payload.title, payload.note].filter(Boolean).join(': ');
  const record = payload as PayloadOf<'record'>;
  return `${recordName(record.type)}: ${describeRecord(record, unitsChoice.get())}`;
}

async function readPicture({ source }: UnpackedPhoto): Promise<Uint8Array<ArrayBuffer> | null> {
  if (!source || source.size > MOST_PHOTO_BYTES) return null;
  try {
    const bytes = await source.bytes();
    return startsLikeImage(bytes) ? bytes : null;
  } catch (error) {
    if (error instanceof ZipError) return null;
    throw error;
  }
}

/** Puts the photo on the phone as one that waits to be uploaded, unless the server has it. */
async function bringPhoto({ store, folder }: Storage, id: string, photo: UnpackedPhoto): Promise<boolean> {
  const entry = await store.read((db) => findEntry(db, 'photo', id));
  if (entry?.uploadState === 'uploaded') return true;
  const key = fileNameOf(id, 'full');
  if (!(await folder.has(key))) {
    const bytes = await readPicture(photo);
    if (!bytes) return false;
    await folder.write(key, bytes);
  }
  await store.write((tx) => addPhotoEntry(tx, id, photo));
  return true;
}

/** One of the app's own exports, on its way back in. */
export class OpenedArchive {
  readonly children: Child[];
  readonly photoCount: number;
  /** The id that a child gets as a new baby of that family. */
  readonly babyIdIn = addedBabyId;
  private placed?: { key: string; entries: Placed[]; photos: Map<string, UnpackedPhoto> };

  constructor(
    private readonly name: string,
    private readonly unpacked: Unpacked,
  ) {
    this.children = unpacked.entries
      .filter(({ entity }) => entity === 'baby')
      .map(({ id, payload }) => ({ key: id, name: payload.name as string }));
    this.photoCount = unpacked.photos.filter(({ source }) => source).length;
  }

  async contents(store: Store, to: Destination): Promise<Contents> {
    const { fresh, overruled } = await this.overlapIn(store, to);
    const problem = { code: 'archive.problems.ownStands' };
    const passedOver = overruled.map((entry) => ({ file: this.name, text: describe(entry), problem }));
    return { entries: fresh, leftOut: [...passedOver, ...this.unpacked.leftOut] };
  }

  /** Call it before writing the contents. It completes what the family has already. */
  async prepare(storage: Storage, to: Destination, signal?: AbortSignal): Promise<LeftOut[]> {
    const { store } = storage;
    for (const { entity, own, payload } of (await this.overlapIn(store, to)).additions) {
      const { id: _, ...changes } = payload;
      await store.write((tx) => editEntry(tx, entity, own as Entry<EntityName>, changes as object));
    }
    const [shown, uploaded] = await store.read((db) => Promise.all([idsInEntries(db), idsUploaded(db)]));
    const lacking = [...shown].filter((id) => !uploaded.has(id));
    return this.bring(storage, to, lacking, signal);
  }

  /** Call it just before writing these entries. Gives the photos that the archive lacks. */
  bringPhotos(storage: Storage, to: Destination, entries: Incoming[]): Promise<LeftOut[]> {
    const ids = entries.flatMap(({ payload }) => JSON.stringify(payload).match(ANY_ID) ?? []);
    return this.bring(storage, to, ids);
  }

  private async bring(
    storage: Storage,
    to: Destination,
    ids: string[],
    signal?: AbortSignal,
  ): Promise<LeftOut[]> {
    const { photos } = this.placedIn(storage.store, to);
    const leftOut: LeftOut[] = [];
    for (const id of new Set(ids)) {
      const photo = photos.get(id);
      if (!photo || signal?.aborted || (await bringPhoto(storage, id, photo))) continue;
      const code = `archive.problems.${photo.source ? 'badPhoto' : 'lacksPhoto'}`;
      leftOut.push({ file: photo.file, problem: { code } });
    }
    return leftOut;
  }

  private overlapIn(store: Store, to: Destination): Promise<Overlap> {
    const { entries } = this.placedIn(store, to);
    return store.read((db) => findOverlap(db, store.userId, entries));
  }

  private placedIn({ userId }: Store, to: Destination): NonNullable<typeof this.placed> {
    const key = JSON.stringify([userId, to]);
    if (this.placed?.key !== key) {
      const { entries, photoIdOf } = place(this.unpacked, to, userId);
      const photos = new Map(this.unpacked.photos.map((photo) => [photoIdOf(photo.id), photo]));
      this.placed = { key, entries, photos };
    }
    return this.placed;
  }
}

/** Null for a ZIP that is not this app's. */
export async function openArchive(name: string, files: ZipEntry[]): Promise<Parsed<OpenedArchive> | null> {
  const unpacked = await unpackArchive(files);
  if (!unpacked || unpacked.problem) return unpacked;
  return { value: new OpenedArchive(name, unpacked.value) };
}
