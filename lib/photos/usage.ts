import { readValues } from '@/lib/core/db/key-values';
import type { Reader } from '@/lib/core/db/store';
import type { PhotoFolder } from '@/lib/core/device/photo-files';
import { idOfFile, fileNameOf } from './file-names';

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/**
 * Every id in a live entry, whatever its field, since a later release may keep photos in one that this does not know.
 * Of the many records, only those that speak of a photo are looked into.
 */
export async function idsInEntries(db: Reader): Promise<Set<string>> {
  const rows = await db.all<{ id: string }>(
    `SELECT DISTINCT part.atom AS id FROM entries, json_tree(payload) AS part
     WHERE deleted = 0 AND entity <> 'photo' AND (entity <> 'record' OR payload LIKE '%photo%')
       AND length(part.atom) = 36`,
  );
  return new Set(rows.map(({ id }) => id));
}

/** Every id in a draft or in an edit that sync set aside, whatever its form calls the field. */
export async function idsInUnsavedWork(db: Reader): Promise<Set<string>> {
  const rows = await db.all<{ value: string }>(
    "SELECT value FROM facts WHERE name GLOB 'family.draft.*' UNION ALL SELECT change FROM notices",
  );
  return new Set(rows.flatMap(({ value }) => value.match(UUID) ?? []));
}

/** Every id in Recently deleted. */
export async function idsInDeleted(db: Reader): Promise<Set<string>> {
  return new Set(JSON.stringify(await readValues(db, 'family.deleted.')).match(UUID));
}

/** The photos of which this phone has the full size. */
export async function idsHeld(folder: PhotoFolder): Promise<string[]> {
  return (await folder.keys()).filter((key) => key === fileNameOf(idOfFile(key), 'full')).map(idOfFile);
}

export async function idsUploaded(db: Reader): Promise<Set<string>> {
  const rows = await db.all<{ id: string }>(
    "SELECT id FROM entries WHERE entity = 'photo' AND baby_id IS NULL AND kind = 'uploaded' AND deleted = 0",
  );
  return new Set(rows.map(({ id }) => id));
}

/** How many photos in use, a draft's included, are on this phone alone. */
export async function countUnsent(db: Reader, folder: PhotoFolder): Promise<number> {
  const uploaded = await idsUploaded(db);
  const unsent = (await idsHeld(folder)).filter((id) => !uploaded.has(id));
  if (unsent.length === 0) return 0;
  const [saved, unsaved] = [await idsInEntries(db), await idsInUnsavedWork(db)];
  return unsent.filter((id) => saved.has(id) || unsaved.has(id)).length;
}
