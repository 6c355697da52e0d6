import { v5 } from 'uuid';
import { ANY_ID } from '@/domain/archive/ids';
import { place, type Placed } from '@/domain/archive/placing';
import { unpackArchive, type Unpacked, type UnpackedPhoto } from '@/domain/archive/unpacking';
import type { ZipEntry } from '@/domain/archive/zip-reader';
import type { PayloadOf } from '@/domain/entities';
import {
  NEW_BABY,
  type Child,
  type Contents,
  type Destination,
  type Incoming,
  type LeftOut,
} from '@/domain/imports/incoming';
import type { Parsed } from '@/domain/input/parsed';
import { describeRecord, recordName } from '@/lib/care/describe';
import { FIRST_STAMP } from '@/lib/core/db/imported';
import { readLocal } from '@/lib/core/db/outbox';
import type { Reader, Store, Transaction } from '@/lib/core/db/store';
import { formatBornOrDue } from '@/lib/family/ages';
import { unitsChoice } from '@/lib/kit/text/units';
import { saveWhole } from './entries';
import { findOverlap } from './overlap';
import { findLacking, takeIn, type Storage } from './photo-intake';

function describe({ entity, payload }: Incoming): string {
  if (entity === 'baby') return `${payload.name}: ${formatBornOrDue(payload as PayloadOf<'baby'>)}`;
  if (entity !== 'record') return [payload.title, payload.note].filter(Boolean).join(': ');
  const record = payload as PayloadOf<'record'>;
  return `${recordName(record.type)}: ${describeRecord(record, unitsChoice.get())}`;
}

const addedBabyId = (familyId: string, key: string): string => v5(key, familyId);

/** The same on every phone. A baby that was added and then deleted is passed over, or it would hide the import. */
async function freeBabyId(db: Reader, familyId: string, key: string): Promise<string> {
  const id = addedBabyId(familyId, key);
  const [local] = await readLocal(db, [{ entity: 'baby', id }]);
  return local?.version.deleted || local?.version.payload?.removedAt ? freeBabyId(db, familyId, id) : id;
}

interface InFamily {
  entries: Placed[];
  photos: Map<string, UnpackedPhoto>;
}

/** One of the app's own exports, on its way back in. */
export class OpenedArchive {
  readonly children: Child[];
  readonly photoCount: number;
  /** The id that a child gets as a new baby of that family. */
  readonly babyIdIn = addedBabyId;
  private placed?: InFamily & { key: string };
  /** Several entries may show one photo, which is read and listed once. */
  private readonly settledPhotos = new Set<string>();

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
    const { entries } = await this.placedIn(store, to);
    const { fresh, overruled } = await store.read((db) => findOverlap(db, store.userId, entries));
    const problem = { code: 'archive.problems.ownStands' };
    const passedOver = overruled.map((entry) => ({ file: this.name, text: describe(entry), problem }));
    return { entries: fresh, leftOut: [...passedOver, ...this.unpacked.leftOut] };
  }

  /** Part of `prepare`. Call it again with the first entries, for a day that was saved while the photos came in. */
  readonly completeOwn = async (tx: Transaction): Promise<void> => {
    const { additions } = await findOverlap(tx, tx.userId, this.placed?.entries ?? []);
    // Timed as `correctEntry` does, so that they beat no edit or deletion which this phone has yet to hear of.
    for (const entry of additions) await saveWhole({ ...tx, now: FIRST_STAMP }, entry);
  };

  /** Call it before writing the contents. It completes what the family has already. */
  async prepare(
    storage: Storage,
    to: Destination,
    signal = new AbortController().signal,
  ): Promise<LeftOut[]> {
    const { photos } = await this.placedIn(storage.store, to);
    await storage.store.write(this.completeOwn);
    this.settledPhotos.clear();
    return this.bring(storage, to, await findLacking(storage, [...photos.keys()], signal), signal);
  }

  /** Call it just before writing these entries. Gives the photos that the archive lacks. */
  async bringPhotos(storage: Storage, to: Destination, entries: Incoming[]): Promise<LeftOut[]> {
    const keys = (JSON.stringify(entries).match(ANY_ID) ?? []).map((id) => ({
      entity: 'photo' as const,
      id,
    }));
    const known = await storage.store.read((db) => readLocal(db, keys));
    for (const { version } of known)
      if (version.payload?.uploadState === 'uploaded' && !version.deleted) this.settledPhotos.add(version.id);
    return this.bring(
      storage,
      to,
      keys.map(({ id }) => id),
    );
  }

  private async bring(
    storage: Storage,
    to: Destination,
    ids: string[],
    signal?: AbortSignal,
  ): Promise<LeftOut[]> {
    const { photos } = await this.placedIn(storage.store, to);
    const leftOut: LeftOut[] = [];
    for (const id of ids) {
      if (!photos.has(id) || this.settledPhotos.has(id) || signal?.aborted) continue;
      this.settledPhotos.add(id);
      leftOut.push(...(await takeIn(storage, to.familyId, photos.get(id)!)));
    }
    return leftOut;
  }

  private async placedIn(store: Store, to: Destination): Promise<InFamily> {
    const key = JSON.stringify([store.userId, to]);
    if (this.placed?.key === key) return this.placed;
    const { familyId } = to;
    const babyIds: Destination['babyIds'] = {};
    for (const child of this.children) {
      const choice = to.babyIds[child.key] ?? null;
      babyIds[child.key] =
        choice === NEW_BABY ? await store.read((db) => freeBabyId(db, familyId, child.key)) : choice;
    }
    const { entries, photoIdOf } = place(this.unpacked, { familyId, babyIds }, store.userId);
    const photos = this.unpacked.photos.map((photo) => ({ ...photo, id: photoIdOf(photo.id) }));
    this.placed = { key, entries, photos: new Map(photos.map((photo) => [photo.id, photo])) };
    return this.placed;
  }
}

/** Null for a ZIP that is not this app's. */
export async function openArchive(name: string, files: ZipEntry[]): Promise<Parsed<OpenedArchive> | null> {
  const unpacked = await unpackArchive(files);
  if (!unpacked || unpacked.problem) return unpacked;
  return { value: new OpenedArchive(name, unpacked.value) };
}
