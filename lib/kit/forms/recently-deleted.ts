import { DAY_MS } from '@/domain/calendar';
import type { EntityName, Entry, Payload } from '@/domain/entities';
import { photoIdsOf } from '@/domain/photos';
import { deleteEntry, editEntry } from '@/lib/core/db/edits';
import { findEntry } from '@/lib/core/db/entries';
import { readValue, readValues, writeValue } from '@/lib/core/db/key-values';
import type { Reader, Store, Transaction } from '@/lib/core/db/store';
import { newOrderedId } from '@/lib/core/device/ids';
import { currentSession } from '@/lib/core/session/state';
import { DRAFTS, isWorthKeeping, readDraft, showDraft, storeDraft, type StoredDraft } from './draft-store';

export const KEPT_DAYS = 30;
const DELETED = 'family.deleted.';

type AnyEntry = Payload & { id: string };

/** A change to another entry of the same entity, which is made with a deletion and taken back with it. */
export interface SideEdit {
  entry: AnyEntry;
  changes: Payload;
}

/** What one tap deleted: entries of one entity, or a draft. */
interface Deletion {
  at: number;
  entity: EntityName;
  entries: AnyEntry[];
  /** Other phones sweep these after a week, and the server then keeps their bytes for 30 days more. */
  photos: Entry<'photo'>[];
  discarded?: { key: string; draft: StoredDraft };
  sideEdit?: SideEdit;
}

/** A card of Recently deleted. */
export interface DeletedItem extends Pick<Deletion, 'entity' | 'entries' | 'discarded'> {
  id: string;
  /** Absent for a draft that lost its entry or its baby to another phone's deletion. */
  at?: number;
  babyId?: string;
  /** What was typed into the entries and never saved, by the drafts' keys. */
  drafts: Record<string, StoredDraft>;
}

const entityOfDraft = (key: string): EntityName => key.replace(/\..*/, '') as EntityName;

const readDrafts = (db: Reader): Promise<Record<string, StoredDraft>> => readValues(db, DRAFTS);

async function findAll<Name extends EntityName>(
  db: Reader,
  entity: Name,
  ids: string[],
): Promise<Entry<Name>[]> {
  const found: (Entry<Name> | null)[] = await Promise.all(ids.map((id) => findEntry(db, entity, id)));
  return found.filter((entry) => entry !== null);
}

async function keep(tx: Transaction, deletion: Omit<Deletion, 'at' | 'photos'>): Promise<string> {
  const id = newOrderedId();
  const photos = await findAll(tx, 'photo', deletion.entries.flatMap(photoIdsOf));
  await writeValue(tx, DELETED + id, { ...deletion, photos, at: tx.now } satisfies Deletion);
  tx.announce(deletion.entity);
  return id;
}

async function editIfThere(tx: Transaction, entity: EntityName, { entry, changes }: SideEdit): Promise<void> {
  if (await findEntry(tx, entity, entry.id)) await editEntry(tx, entity, entry as Entry<EntityName>, changes);
}

/** Deletes entries and keeps a copy, whose id it returns. Their drafts stay, and so come back with them. */
export async function deleteKeeping(
  tx: Transaction,
  entity: EntityName,
  ids: string[],
  sideEdit?: SideEdit,
): Promise<string> {
  const id = await keep(tx, { entity, entries: await findAll(tx, entity, ids), sideEdit });
  for (const entryId of ids) await deleteEntry(tx, entity, entryId);
  if (sideEdit) await editIfThere(tx, entity, sideEdit);
  return id;
}

function keepDraft(tx: Transaction, key: string, draft: StoredDraft): Promise<string> {
  return keep(tx, { entity: entityOfDraft(key), entries: [], discarded: { key, draft } });
}

/** Returns the id of the copy, if the draft was worth one. */
export async function discardDraft(key: string, draft: StoredDraft): Promise<string | undefined> {
  // At once, so that the next key starts from an empty form.
  showDraft(key, undefined);
  try {
    return await currentSession().store.write(async (tx) => {
      await storeDraft(tx, key, undefined);
      return isWorthKeeping(draft) ? keepDraft(tx, key, draft) : undefined;
    });
  } catch (error) {
    showDraft(key, draft);
    throw error;
  }
}

async function revive(tx: Transaction, entity: EntityName, entry: AnyEntry, changes = {}): Promise<void> {
  if (!(await findEntry(tx, entity, entry.id)))
    await editEntry(tx, entity, entry as Entry<EntityName>, changes);
}

/** A draft that has taken the place of a returning one goes to Recently deleted in its turn. */
export async function bringBack(tx: Transaction, id: string): Promise<void> {
  const deletion = await readValue<Deletion>(tx, DELETED + id);
  if (!deletion) return;
  const { entity, entries, photos, discarded, sideEdit } = deletion;
  await writeValue(tx, DELETED + id, undefined);
  tx.announce(entity);
  for (const entry of entries) await revive(tx, entity, entry);
  if (sideEdit) {
    const { id: _, ...before } = sideEdit.entry;
    await editIfThere(tx, entity, { entry: { ...sideEdit.entry, ...sideEdit.changes }, changes: before });
  }
  // As a pending photo it is sent again by any phone that holds it, in case the server has let go of the bytes.
  for (const photo of photos) await revive(tx, 'photo', photo, { uploadState: 'pending' });
  if (!discarded) return;
  const { key, draft } = discarded;
  if (draft.opened) await revive(tx, entity, draft.opened);
  const newer = readDraft(key);
  if (isWorthKeeping(newer)) await keepDraft(tx, key, newer);
  await storeDraft(tx, key, draft);
  showDraft(key, draft);
}

export async function restore(tx: Transaction, { id, entity, entries }: DeletedItem): Promise<void> {
  await bringBack(tx, id);
  for (const entry of entries) await revive(tx, entity, entry);
}

const babyOfDraft = (draft?: StoredDraft): string | undefined =>
  draft?.babyId ?? draft?.opened?.babyId ?? undefined;

/** Newest first. An entry that is back, as by another caregiver's edit, is left out. */
async function readDeletions(db: Reader): Promise<DeletedItem[]> {
  const deletions = Object.entries(await readValues<Deletion>(db, DELETED));
  const drafts = Object.entries(await readDrafts(db));
  const listed = new Set<string>();
  const items: DeletedItem[] = [];
  for (const [id, deletion] of deletions.sort(([a], [b]) => (a < b ? 1 : -1))) {
    const entries: AnyEntry[] = [];
    for (const entry of deletion.entries) {
      if (!listed.has(entry.id) && !(await findEntry(db, deletion.entity, entry.id))) entries.push(entry);
      listed.add(entry.id);
    }
    const own = drafts.filter(([key]) => entries.some((entry) => key.includes(entry.id)));
    const babyId = entries[0]?.babyId ?? babyOfDraft(deletion.discarded?.draft);
    items.push({ ...deletion, id, babyId, entries, drafts: Object.fromEntries(own) });
  }
  return items;
}

/** The drafts that no form leads to any more, since their entry or their baby is gone. */
async function readStranded(db: Reader, babyIds: string[]): Promise<DeletedItem[]> {
  const items: DeletedItem[] = [];
  for (const [key, draft] of Object.entries(await readDrafts(db))) {
    const { opened, content } = draft;
    const [entity, babyId] = [entityOfDraft(key), babyOfDraft(draft)];
    const entries = opened && !(await findEntry(db, entity, opened.id)) ? [opened] : [];
    if (content && (entries.length > 0 || (babyId && !babyIds.includes(babyId))))
      items.push({ id: key, entity, babyId, entries, drafts: { [key]: draft } });
  }
  return items;
}

const hasExpired = ({ at = Infinity }: DeletedItem, now: number): boolean => now - at >= KEPT_DAYS * DAY_MS;

export async function listDeleted(db: Reader, babyIds: string[], now: number): Promise<DeletedItem[]> {
  const deletions = await readDeletions(db);
  const stranded = await readStranded(db, babyIds);
  return [
    ...stranded.filter(({ id }) => !deletions.some(({ drafts }) => id in drafts)),
    ...deletions.filter((item) => !hasExpired(item, now) && (item.entries.length > 0 || item.discarded)),
  ];
}

export async function deleteForGood(tx: Transaction, item: DeletedItem): Promise<void> {
  const { id, entity, entries, drafts } = item;
  await writeValue(tx, DELETED + id, undefined);
  // An entry that came back and was deleted again has an earlier copy, which would take this one's place.
  const isEnded = (copy: AnyEntry): boolean => entries.some((entry) => entry.id === copy.id);
  for (const [otherId, other] of Object.entries(await readValues<Deletion>(tx, DELETED))) {
    if (!other.entries.some(isEnded)) continue;
    const left = other.entries.filter((copy) => !isEnded(copy));
    await writeValue(tx, DELETED + otherId, left.length > 0 ? { ...other, entries: left } : undefined);
  }
  for (const key of Object.keys(drafts)) {
    await storeDraft(tx, key, undefined);
    showDraft(key, undefined);
  }
  tx.announce(entity);
}

export async function eraseExpired(store: Store): Promise<void> {
  const expired = await store.read((db) =>
    db.all(
      "SELECT 1 FROM facts WHERE name GLOB ? AND value ->> 'at' <= ? LIMIT 1",
      `${DELETED}*`,
      store.now() - KEPT_DAYS * DAY_MS,
    ),
  );
  if (expired.length === 0) return;
  await store.write(async (tx) => {
    for (const item of await readDeletions(tx)) if (hasExpired(item, tx.now)) await deleteForGood(tx, item);
  });
}
