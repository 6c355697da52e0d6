import type { Payload } from '@/domain/entities';
import type { Change } from '@/domain/protocol';
import { putVersions } from './entries';
import { isImported } from './imported';
import { editedParts, justAfter, type Queued } from './merge';
import { enqueue, type EntryKey, type LocalEntry } from './outbox';
import type { Transaction } from './store';
import { rememberWords, wordsOnlyIn } from './words';

export interface Edit extends EntryKey {
  payload: Payload;
  deleted: boolean;
  local: LocalEntry | undefined;
}

interface Stamped {
  previous: Change | undefined;
  version: Change;
  item: EntryKey & Queued;
}

const allParts = (payload: Payload): string[] => [...Object.keys(payload), ...editedParts({}, payload)];

/** The version and the queue item that an edit makes, or nothing if it changes nothing. */
function stamp({ local, ...edit }: Edit, now: string): Stamped[] {
  const previous = local?.version;
  const fields = previous?.payload ? editedParts(previous.payload, edit.payload) : allParts(edit.payload);
  if (edit.deleted !== (previous?.deleted ?? false)) fields.push('deleted');
  if (fields.length === 0) return [];

  const updatedAt = previous ? justAfter(previous.updatedAt, now) : now;
  const first = { ...local?.queued, base: previous ?? null, touched: {} };
  // An edit starts from the imported row even while that is unsent, since another phone may have sent the same row.
  const queued = previous && isImported(previous) ? first : (local?.queued ?? first);
  const touched = { ...queued.touched, ...Object.fromEntries(fields.map((field) => [field, updatedAt])) };
  const item = { ...queued, entity: edit.entity, id: edit.id, touched };
  return [{ previous, version: { ...edit, updatedAt }, item }];
}

/** Stores the user's changes and queues them, in the caller's transaction. */
export async function commit(tx: Transaction, edits: Edit[]): Promise<void> {
  const now = new Date(tx.now).toISOString();
  const stamped = edits.flatMap((edit) => stamp(edit, now));
  if (stamped.length === 0) return;
  await putVersions(
    tx,
    stamped.map(({ version }) => version),
  );
  await enqueue(
    tx,
    stamped.map(({ item }) => item),
  );
  await rememberWords(tx, {
    typed: stamped.flatMap(({ previous, version }) => wordsOnlyIn(version, previous)),
    passed: stamped.flatMap(({ previous, version }) => wordsOnlyIn(previous, version)),
  });
  tx.announce('queued');
}
