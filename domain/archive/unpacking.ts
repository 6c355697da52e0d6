import { strFromU8 } from 'fflate';
import { ENTITY_NAMES, type EntityName, type Payload } from '../entities';
import { idField } from '../entities/fields';
import { isKnownEntity, parsePayload } from '../entities/formats';
import type { Incoming, LeftOut } from '../imports/incoming';
import { refuse, type Parsed, type Problem } from '../input/parsed';
import { describeIssues } from '../protocol';
import { ARCHIVE_VERSION, archivedPhotoSchema, MANIFEST_FILE, manifestSchema } from './format';
import type { ArchivedFamily } from './placing';
import { ZipError, type ZipEntry } from './zip-reader';

const MOST_TEXT_BYTES = 100 * 1024 * 1024;
const LONGEST_QUOTE = 300;

// A reminder comes only with the first import of its baby, so it must be written before that can be cut short.
const WRITTEN_FIRST: EntityName[] = ['baby', 'reminder', 'milestone', 'diary'];
const ENTITY_ORDER = [...new Set([...WRITTEN_FIRST, ...ENTITY_NAMES])].filter((name) => name !== 'conflict');

export interface UnpackedPhoto {
  id: string;
  file: string;
  /** Those of its entry. */
  fields: Payload;
  /** Undefined if the ZIP lacks it. */
  source: ZipEntry | undefined;
}

export interface Unpacked extends ArchivedFamily {
  photos: UnpackedPhoto[];
  leftOut: LeftOut[];
}

class Unreadable extends Error {
  readonly problem: Problem;

  constructor(code: string, values?: Problem['values']) {
    super(code);
    this.problem = { code: `archive.problems.${code}`, values };
  }
}

async function readJson(file: ZipEntry): Promise<unknown> {
  try {
    return JSON.parse(strFromU8(await file.bytes()));
  } catch (error) {
    if (error instanceof ZipError && ['encrypted', 'unknownMethod'].includes(error.reason))
      throw new Unreadable(error.reason);
    if (error instanceof ZipError || error instanceof SyntaxError)
      throw new Unreadable('damaged', { file: file.name });
    throw error;
  }
}

function parseEntry(entity: EntityName, item: unknown): Parsed<Incoming> {
  const { id: givenId, authorId: _, ...given } = { ...(item as Payload) };
  const { data: id } = idField.safeParse(givenId);
  if (!id) return refuse('archive.problems.noId');
  const { known, error } = parsePayload(entity, given);
  if (!known) return refuse('archive.problems.brokenRule', { rule: describeIssues(error!) });
  return { value: { entity, id, payload: { ...given, ...known } } };
}

async function unpack(files: ZipEntry[], manifestFile: ZipEntry): Promise<Unpacked> {
  if (manifestFile.size > MOST_TEXT_BYTES) throw new Unreadable('tooLarge');
  const given = await readJson(manifestFile);
  const { version } = { ...(given as { version?: number }) };
  if (Number(version) > ARCHIVE_VERSION) throw new Unreadable('newer');
  const { data: manifest } = manifestSchema.safeParse(given);
  if (!manifest) throw new Unreadable('damaged', { file: manifestFile.name });

  // Whoever unpacks an archive and packs it again usually adds a folder around it.
  const root = manifestFile.name.slice(0, -MANIFEST_FILE.length);
  const byName = new Map(files.map((file) => [file.name, file]));
  const byContent = new Map(files.map((file) => [`${file.size} ${file.crc32}`, file]));
  const lists = new Map<string, ZipEntry>();
  for (const [entity, path] of Object.entries(manifest.entries)) {
    const file = byName.get(root + path);
    if (!file) throw new Unreadable('lacksFile', { file: path });
    lists.set(entity, file);
  }
  const textBytes = [...lists.values()].reduce((sum, { size }) => sum + size, 0);
  if (textBytes > MOST_TEXT_BYTES) throw new Unreadable('tooLarge');

  const leftOut: LeftOut[] = [...lists]
    .filter(([entity]) => !isKnownEntity(entity))
    .map(([, { name }]) => ({ file: name, problem: { code: 'archive.problems.laterKind' } }));
  const photos: UnpackedPhoto[] = [];
  const kept = new Map<string, Incoming>();

  function takePhoto(item: unknown): Problem | undefined {
    const { data, error } = archivedPhotoSchema.safeParse(item);
    if (error) return { code: 'archive.problems.brokenRule', values: { rule: describeIssues(error) } };
    const { id, file, bytes, crc32, ...fields } = data;
    photos.push({ id, file, fields, source: byName.get(root + file) ?? byContent.get(`${bytes} ${crc32}`) });
  }

  function takeEntry(entity: EntityName, item: unknown): Problem | undefined {
    const { value: entry, problem } = parseEntry(entity, item);
    if (problem) return problem;
    const { babyId } = entry.payload;
    if (babyId && !kept.has(`baby/${babyId}`)) return { code: 'archive.problems.noBaby' };
    if (kept.has(`${entity}/${entry.id}`)) return { code: 'archive.problems.sameId' };
    kept.set(`${entity}/${entry.id}`, entry);
  }

  for (const entity of ENTITY_ORDER) {
    const file = lists.get(entity);
    if (!file) continue;
    const items = await readJson(file);
    if (!Array.isArray(items)) throw new Unreadable('damaged', { file: file.name });
    items.forEach((item, index) => {
      const problem = entity === 'photo' ? takePhoto(item) : takeEntry(entity, item);
      if (!problem) return;
      // Each entry has a line to itself, below the opening bracket.
      const text = JSON.stringify(item).slice(0, LONGEST_QUOTE);
      leftOut.push({ file: file.name, line: index + 2, text, problem });
    });
  }
  const photoIds = photos.map(({ id }) => id);
  return { familyId: manifest.familyId, entries: [...kept.values()], photoIds, photos, leftOut };
}

/** Null for a ZIP that is not this app's. Its photos stay unread. */
export async function unpackArchive(files: ZipEntry[]): Promise<Parsed<Unpacked> | null> {
  const [manifestFile, another] = files.filter(({ name }) => `/${name}`.endsWith(`/${MANIFEST_FILE}`));
  if (!manifestFile) return null;
  if (another) return refuse('archive.problems.several');
  try {
    return { value: await unpack(files, manifestFile) };
  } catch (error) {
    if (error instanceof Unreadable) return { problem: error.problem };
    throw error;
  }
}
