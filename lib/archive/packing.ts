import {
  ARCHIVE_APP,
  ARCHIVE_VERSION,
  MANIFEST_FILE,
  PAGE_FILE,
  type ArchivedEntry,
  type Manifest,
} from '@/domain/archive/format';
import { ANY_ID } from '@/domain/archive/ids';
import { ZipWriter } from '@/domain/archive/zip-writer';
import { localDateOf } from '@/domain/calendar';
import { definitionOf, type EntityName, type Entry } from '@/domain/entities';
import { DATA_FORMAT, isKnownEntity } from '@/domain/entities/formats';
import { photoIdsOf } from '@/domain/photos';
import type { Store } from '@/lib/core/db/store';
import { listBabies } from '@/lib/family/removal';
import { t } from '@/lib/kit/text/i18n';
import { countExported, readInPages } from './entries';
import { pageOf } from './page';
import { extensionOf, pathNamer, photoTitleOf } from './paths';
import type { PhotoSource } from './photo-source';
import { careSheetOf, sheetOf, type SheetStyle } from './sheets';

export interface Packing {
  store: Store;
  familyId: string;
  photos: PhotoSource;
  style: SheetStyle;
  /** Takes the ZIP piece by piece. Throwing ends the packing. */
  append(bytes: Uint8Array): Promise<void>;
  onProgress(progress: Progress): void;
}

export interface Progress {
  /** From 0 to 1. */
  share: number;
  photos?: { done: number; total: number };
}

export interface Packed {
  entries: number;
  photos: number;
  missingPhotos: number;
}

/** About how many entries are packed in the time of one photo. */
const PHOTO_WORK = 500;

/** These fields of a photo hold for one server only. */
const WITHOUT_UPLOAD = { familyId: undefined, objectKey: undefined, uploadState: undefined };

function oldestFirst(entity: string, entries: ArchivedEntry[]): ArchivedEntry[] {
  if (!isKnownEntity(entity)) return entries;
  const { sortKey } = definitionOf(entity as EntityName);
  return entries.sort((a, b) => (`${sortKey(a)} ${a.id}` < `${sortKey(b)} ${b.id}` ? -1 : 1));
}

class Packer {
  readonly packed: Packed = { entries: 0, photos: 0, missingPhotos: 0 };
  private readonly zip: ZipWriter;
  private readonly listPathOf = pathNamer('entries');
  private readonly listPaths: Manifest['entries'] = {};
  /** Every entity but the records, which are too many to hold. */
  private readonly held = new Map<string, ArchivedEntry[]>();
  private readonly photoEntries = new Map<string, ArchivedEntry>();
  /** The photos that the exported entries show. */
  private readonly photoTitles = new Map<string, string>();
  private readonly photoPaths = new Map<string, string>();
  private workDone = 0;

  constructor(
    private readonly packing: Packing,
    private readonly babies: Entry<'baby'>[],
    private readonly work: number,
  ) {
    this.zip = new ZipWriter(packing.append);
  }

  async pack(entities: string[]): Promise<void> {
    await this.read('photo', (page) => page.forEach((photo) => this.photoEntries.set(photo.id, photo)));
    for (const entity of entities) if (entity !== 'photo') await this.addEntries(entity);
    // A photo in both takes the milestone's title rather than the diary's first words.
    for (const entity of new Set(['milestone', ...this.held.keys()]))
      this.notePhotosOf(this.held.get(entity) ?? []);
    await this.addPhotos();
    await this.addSheets();
    await this.addPage();
    await this.addManifest();
    await this.zip.end();
  }

  private read(entity: string, take: (page: ArchivedEntry[]) => Promise<void> | void): Promise<void> {
    const babyIds = this.babies.map(({ id }) => id);
    return readInPages(this.packing.store, entity, babyIds, take);
  }

  private advance(work: number, photos?: Progress['photos']): void {
    this.workDone += work;
    this.packing.onProgress({ share: Math.min(1, this.workDone / this.work), photos });
  }

  /** A JSON array with a line for each entry. */
  private addList(
    entity: string,
    fill: (add: (page: object[]) => Promise<void>) => Promise<void>,
  ): Promise<void> {
    const path = `${this.listPathOf(entity)}.json`;
    this.listPaths[entity] = path;
    return this.zip.addText(path, async (write) => {
      let count = 0;
      const lineOf = (entry: object): string => `${count++ > 0 ? ',' : ''}\n${JSON.stringify(entry)}`;
      await write('[');
      await fill((page) => write(page.map(lineOf).join('')));
      await write('\n]\n');
    });
  }

  private async addEntries(entity: string): Promise<void> {
    const held: ArchivedEntry[] = [];
    await this.addList(entity, (add) =>
      this.read(entity, async (page) => {
        await add(page);
        if (entity === 'record') this.notePhotosOf(page);
        else held.push(...page);
        this.packed.entries += page.length;
        this.advance(page.length);
      }),
    );
    if (held.length > 0) this.held.set(entity, oldestFirst(entity, held));
  }

  /** In any field, since a later release may keep photos in one that this does not know. */
  private notePhotosOf(entries: ArchivedEntry[]): void {
    for (const entry of entries) {
      // A portrait shows only while its milestone holds the photo.
      const named = JSON.stringify({ ...entry, portrait: null }).match(ANY_ID) ?? [];
      for (const id of [...photoIdsOf(entry), ...named.filter((one) => this.photoEntries.has(one))]) {
        if (!this.photoTitles.has(id)) this.photoTitles.set(id, photoTitleOf(entry));
      }
    }
  }

  private async addPhotos(): Promise<void> {
    const pathOf = pathNamer('photos');
    const list: object[] = [];
    await this.packing.photos.forEach([...this.photoTitles.keys()], async (id, bytes) => {
      const file = `${pathOf(this.photoTitles.get(id)!)}.${extensionOf(bytes)}`;
      const crc32 = bytes && (await this.zip.addAsItIs(file, bytes));
      list.push({
        id,
        file,
        ...this.photoEntries.get(id),
        ...WITHOUT_UPLOAD,
        bytes: bytes?.length ?? null,
        crc32,
      });
      if (bytes) this.photoPaths.set(id, file);
      this.packed[bytes ? 'photos' : 'missingPhotos'] += 1;
      this.advance(PHOTO_WORK, { done: list.length, total: this.photoTitles.size });
    });
    await this.addList('photo', (add) => add(list));
  }

  private async addSheets(): Promise<void> {
    const { store, style } = this.packing;
    const pathOf = pathNamer('spreadsheets');
    for (const { id, name } of this.babies) {
      const sheet = await careSheetOf(store, id, style);
      if (sheet) await this.zip.addText(`${pathOf(t('archive.sheets.record', { name }))}.csv`, sheet);
    }
    const names = new Map([...this.photoPaths, ...this.babies.map(({ id, name }) => [id, name] as const)]);
    for (const [entity, entries] of this.held) {
      const title = t([`archive.sheets.${entity}`, `sync.entity.${entity}`], { defaultValue: entity });
      await this.zip.addText(`${pathOf(title)}.csv`, sheetOf(entries, names, style));
    }
  }

  private addPage(): Promise<void> {
    const page = pageOf({
      babies: this.babies,
      milestones: (this.held.get('milestone') ?? []) as Entry<'milestone'>[],
      diary: (this.held.get('diary') ?? []) as Entry<'diary'>[],
      photoPaths: this.photoPaths,
      today: localDateOf(this.packing.store.now()),
    });
    return this.zip.addText(PAGE_FILE, page);
  }

  private addManifest(): Promise<void> {
    const manifest: Manifest = {
      app: ARCHIVE_APP,
      version: ARCHIVE_VERSION,
      dataFormat: DATA_FORMAT,
      exportedAt: new Date(this.packing.store.now()).toISOString(),
      familyId: this.packing.familyId,
      entries: this.listPaths,
    };
    return this.zip.addText(MANIFEST_FILE, `${JSON.stringify(manifest, null, 2)}\n`);
  }
}

/** Writes all that the family has as a ZIP. */
export async function packArchive(packing: Packing): Promise<Packed> {
  const [babies, counts] = await packing.store.read((db) => Promise.all([listBabies(db), countExported(db)]));
  const work = counts.reduce(
    (sum, { entity, count }) => sum + count * (entity === 'photo' ? PHOTO_WORK : 1),
    1,
  );
  const packer = new Packer(packing, babies, work);
  await packer.pack(counts.map(({ entity }) => entity));
  return packer.packed;
}
