import type { Incoming } from '@/domain/imports/incoming';
import { photoIdsOf } from '@/domain/photos';
import { putVersions } from '@/lib/core/db/entries';
import { importStamp, isImported, overEarlierImports } from '@/lib/core/db/imported';
import { readValue, readValues, writeValue } from '@/lib/core/db/key-values';
import {
  enqueueImported,
  entryKeyOf,
  readStates,
  type EntryKey,
  type EntryState,
} from '@/lib/core/db/outbox';
import type { Reader, Store, Transaction } from '@/lib/core/db/store';
import { readAccount } from '@/lib/core/sync/account';

const BATCH_SIZE = 2000;

const MADE = 'family.import.made.';
const batchName = (id: string, index: number): string => `family.import.added.${id}.${index}`;

/** An import that was made on this phone, and can be undone. */
export interface PastImport {
  /** The same for the same entries, so an import that was stopped goes on as one. */
  id: string;
  source: string;
  at: number;
  added: number;
  batches: number;
  finished: boolean;
}

export interface ImportPlan {
  /** The app's name. */
  source: string;
  entries: Incoming[];
}

interface ImportOptions {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(share: number): void;
  /** Awaited for each entry with photos that is about to be added. */
  before?(entry: Incoming): Promise<unknown>;
  /** Runs ahead of the first entries, in their transaction. */
  first?(tx: Transaction): Promise<void>;
}

/** Newest first. */
export async function listImports(db: Reader): Promise<PastImport[]> {
  return Object.values(await readValues<PastImport>(db, MADE)).sort((a, b) => b.at - a.at);
}

/** Of these entries, those that the phone has never had, and those that an Undo took away. */
async function findMissing(
  db: Reader,
  entries: Incoming[],
): Promise<{ missing: Incoming[]; undone: EntryState[] }> {
  const elsewhere = ({ entity, otherIds = [] }: Incoming): EntryKey[] =>
    otherIds.map((id) => ({ entity, id }));
  const states = await readStates(db, [...entries, ...entries.flatMap(elsewhere)]);
  if (states.length === 0) return { missing: entries, undone: [] };
  const known = new Map(states.map((state) => [entryKeyOf(state), state]));
  function isHeld(key: EntryKey): boolean {
    const state = known.get(entryKeyOf(key));
    return state !== undefined && !(state.deleted && isImported(state));
  }
  const missing = entries.filter((entry) => ![entry, ...elsewhere(entry)].some(isHeld));
  return { missing, undone: missing.flatMap((entry) => known.get(entryKeyOf(entry)) ?? []) };
}

/** The entries that importing would add. */
export async function findNew(store: Store, entries: Incoming[]): Promise<Incoming[]> {
  const found: Incoming[] = [];
  for (let start = 0; start < entries.length; start += BATCH_SIZE) {
    const { missing } = await store.read((db) => findMissing(db, entries.slice(start, start + BATCH_SIZE)));
    found.push(...missing);
  }
  return found;
}

async function addBatch(tx: Transaction, id: string, { source, entries }: ImportPlan): Promise<number> {
  const { missing, undone } = await findMissing(tx, entries);
  if (missing.length === 0) return 0;
  const updatedAt = importStamp(tx.now, undone);
  await putVersions(
    tx,
    missing.map((entry) => ({
      ...entry,
      updatedAt,
      deleted: false,
      payload: { ...entry.payload, authorId: tx.userId },
    })),
  );
  await enqueueImported(tx, missing, null);
  await enqueueImported(tx, undone, overEarlierImports(updatedAt));

  const { added = 0, batches = 0 } = (await readValue<PastImport>(tx, MADE + id)) ?? {};
  const made = {
    id,
    source,
    at: tx.now,
    added: added + missing.length,
    batches: batches + 1,
    finished: false,
  };
  await writeValue(tx, MADE + id, made satisfies PastImport);
  await writeValue(
    tx,
    batchName(id, batches),
    missing.map((entry): EntryKey => ({ entity: entry.entity, id: entry.id })),
  );
  return missing.length;
}

const hasPhotos = ({ entity, payload }: Incoming): boolean =>
  entity !== 'record' && photoIdsOf(payload).length > 0;

/** By its records where it has any, since an archive's babies and days drop out once the family has them. */
function importIdOf(entries: Incoming[]): string {
  const records = entries.filter(({ entity }) => entity === 'record');
  const telling = records.length > 0 ? records : entries;
  return `${telling[0]?.id}.${telling.at(-1)?.id}.${telling.length}`;
}

const readFamilyId = async (db: Reader): Promise<string | undefined> => (await readAccount(db))?.family?.id;

/** Adds the entries that the phone lacks, and returns how many. Other writes take their turns between the batches. */
export async function writeImport(
  store: Store,
  { source, entries }: ImportPlan,
  { signal, onProgress, before, first }: ImportOptions = {},
): Promise<number> {
  const id = importIdOf(entries);
  const familyId = await store.read(readFamilyId);
  const steps = Math.ceil(entries.length / BATCH_SIZE) + (before ? entries.filter(hasPhotos).length : 0);
  let [added, done] = [0, 0];
  const advance = (by: number): void => onProgress?.((done += by) / steps);

  try {
    for (let start = 0; start < entries.length; start += BATCH_SIZE) {
      const batch = entries.slice(start, start + BATCH_SIZE);
      const pictured = before ? batch.filter(hasPhotos) : [];
      const waiting = await findNew(store, pictured);
      for (const entry of waiting) {
        if (signal?.aborted) return added;
        await before?.(entry);
        advance(1);
      }
      if (signal?.aborted) return added;
      added += await store.write(async (tx) => {
        if ((await readFamilyId(tx)) !== familyId) throw new Error('The family has left this phone.');
        if (start === 0) await first?.(tx);
        return addBatch(tx, id, { source, entries: batch });
      });
      advance(1 + pictured.length - waiting.length);
    }
    await store.write(async (tx) => {
      const made = await readValue<PastImport>(tx, MADE + id);
      await writeValue(tx, MADE + id, made && { ...made, finished: true });
    });
    return added;
  } finally {
    await startSending(store);
  }
}

/** Only at the end, so that syncing does not take turns with the batches. */
function startSending(store: Store): Promise<void> {
  return store.write(async (tx) => tx.announce('imports', 'queued'));
}

export interface Undone {
  removed: number;
  /** Those that someone has edited. */
  spared: number;
}

async function undoLastBatch(tx: Transaction, id: string): Promise<Undone | undefined> {
  const made = await readValue<PastImport>(tx, MADE + id);
  if (!made) return undefined;
  const batches = made.batches - 1;
  const keys = (await readValue<EntryKey[]>(tx, batchName(id, batches))) ?? [];
  // Deleting a baby would take along all that was logged for it since.
  const living = (await readStates(tx, keys)).filter(({ entity, deleted }) => !deleted && entity !== 'baby');
  const unedited = living.filter(isImported);
  const updatedAt = importStamp(tx.now, unedited);
  await putVersions(
    tx,
    unedited.map((state) => ({ ...state, updatedAt, deleted: true, payload: null })),
  );
  await enqueueImported(tx, unedited, overEarlierImports(updatedAt));

  const rest: PastImport = { ...made, batches, added: made.added - keys.length, finished: false };
  await writeValue(tx, MADE + id, batches > 0 ? rest : undefined);
  await writeValue(tx, batchName(id, batches), undefined);
  return { removed: unedited.length, spared: living.length - unedited.length };
}

/** Takes away what an import added and nobody has edited. None of it goes to Recently deleted: the files still have it. */
export async function undoImport(store: Store, id: string): Promise<Undone> {
  const total: Undone = { removed: 0, spared: 0 };
  try {
    for (let batch; (batch = await store.write((tx) => undoLastBatch(tx, id)));) {
      total.removed += batch.removed;
      total.spared += batch.spared;
    }
    return total;
  } finally {
    await startSending(store);
  }
}
