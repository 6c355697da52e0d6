import { definitionOf, type EntityName, type Entry, type Payload, type PayloadOf } from '@/domain/entities';
import type { Change } from '@/domain/protocol';
import { putVersions } from './entries';
import { editedParts, justAfter, layOver, type Queued } from './merge';
import { enqueue, readLocal, type EntryKey, type LocalEntry } from './outbox';
import type { Transaction } from './store';

type WithoutAuthor<Fields> = Fields extends unknown ? Omit<Fields, 'authorId'> : never;
export type NewEntry<Name extends EntityName> = WithoutAuthor<PayloadOf<Name>>;

interface Edit extends EntryKey {
  payload: Payload;
  deleted: boolean;
  local: LocalEntry | undefined;
}

const allParts = (payload: Payload): string[] => [...Object.keys(payload), ...editedParts({}, payload)];

/** The version and the queue item that an edit makes, or nothing if it changes nothing. */
function stamp({ local, ...edit }: Edit, now: string): { version: Change; item: EntryKey & Queued }[] {
  const previous = local?.version;
  const fields = previous?.payload ? editedParts(previous.payload, edit.payload) : allParts(edit.payload);
  if (edit.deleted !== (previous?.deleted ?? false)) fields.push('deleted');
  if (fields.length === 0) return [];

  const updatedAt = previous ? justAfter(previous.updatedAt, now) : now;
  const { base, touched: earlier } = local?.queued ?? { base: previous ?? null, touched: {} };
  const touched = { ...earlier, ...Object.fromEntries(fields.map((field) => [field, updatedAt])) };
  return [{ version: { ...edit, updatedAt }, item: { entity: edit.entity, id: edit.id, base, touched } }];
}

/** Stores the user's changes and queues them, in the caller's transaction. */
async function commit(tx: Transaction, edits: Edit[]): Promise<void> {
  const now = new Date(tx.now).toISOString();
  const stamped = edits.flatMap((edit) => stamp(edit, now));
  if (stamped.length === 0) return;
  await putVersions(
    tx,
    stamped.map(({ version }) => version),
    'always',
  );
  await enqueue(
    tx,
    stamped.map(({ item }) => item),
  );
  tx.announce('queued');
}

/** Saving twice under one id makes one entry. */
export async function createEntry<Name extends EntityName>(
  tx: Transaction,
  entity: Name,
  id: string,
  fields: NewEntry<Name>,
): Promise<void> {
  const [local] = await readLocal(tx, [{ entity, id }]);
  const authorId = local?.version.payload?.authorId ?? tx.userId;
  const payload = definitionOf(entity).schema.parse({ ...fields, authorId });
  await commit(tx, [{ entity, id, payload, deleted: false, local }]);
}

/**
 * Lays the fields that differ from `opened`, the entry as the user saw it, over the newest version.
 * An entry that was deleted meanwhile comes back, so editing with no changes is Undo.
 */
export async function editEntry<Name extends EntityName>(
  tx: Transaction,
  entity: Name,
  opened: Entry<Name>,
  changes: Partial<PayloadOf<Name>> = {},
): Promise<void> {
  const { id, ...seen } = opened as Payload & { id: string };
  const [local] = await readLocal(tx, [{ entity, id }]);
  const edited: Payload = { ...seen, ...changes };
  const laid = layOver(local?.version.payload ?? seen, edited, editedParts(seen, edited));
  const { schema } = definitionOf(entity);
  // Fields that depend on each other may not survive being mixed; then the user's version stands whole.
  const payload = schema.safeParse(laid).data ?? schema.parse(edited);
  await commit(tx, [{ entity, id, payload, deleted: false, local }]);
}

export async function deleteEntries(tx: Transaction, keys: EntryKey[]): Promise<void> {
  const edits = (await readLocal(tx, keys)).flatMap((local) => {
    const { entity, id, payload } = local.version;
    return payload ? [{ entity, id, payload, deleted: true, local }] : [];
  });
  await commit(tx, edits);
}

export function deleteEntry(tx: Transaction, entity: EntityName, id: string): Promise<void> {
  return deleteEntries(tx, [{ entity, id }]);
}
