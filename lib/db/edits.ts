import {
  definitionOf,
  differingFields,
  type EntityName,
  type Entry,
  type Payload,
  type PayloadOf,
} from '@/domain/entities';
import { enqueue, readLocal, type LocalEntry } from '../sync/outbox';
import { justAfter } from '../sync/merge';
import { putVersions } from './entries';
import type { Transaction } from './store';

type WithoutAuthor<Fields> = Fields extends unknown ? Omit<Fields, 'authorId'> : never;
export type NewEntry<Name extends EntityName> = WithoutAuthor<PayloadOf<Name>>;

interface Edit {
  entity: EntityName;
  id: string;
  payload: Payload;
  deleted: boolean;
}

/** Stores the user's change and queues it, in the caller's transaction. */
async function commit(tx: Transaction, edit: Edit, local: LocalEntry | undefined): Promise<void> {
  const previous = local?.version;
  const fields = previous?.payload
    ? differingFields(previous.payload, edit.payload)
    : Object.keys(edit.payload);
  if (edit.deleted !== (previous?.deleted ?? false)) fields.push('deleted');
  if (fields.length === 0) return;

  const now = new Date(tx.now).toISOString();
  const updatedAt = previous ? justAfter(previous.updatedAt, now) : now;
  const queued = local?.queued ?? { base: previous ?? null, touched: {} };
  const touched = { ...queued.touched, ...Object.fromEntries(fields.map((field) => [field, updatedAt])) };
  await putVersions(tx, [{ ...edit, updatedAt }], 'always');
  await enqueue(tx, [{ entity: edit.entity, id: edit.id, base: queued.base, touched }]);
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
  await commit(tx, { entity, id, payload, deleted: false }, local);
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
  const touched = Object.fromEntries(differingFields(seen, edited).map((field) => [field, edited[field]]));
  const { schema } = definitionOf(entity);
  // Fields that depend on each other may not survive being mixed; then the user's version stands whole.
  const payload =
    schema.safeParse({ ...(local?.version.payload ?? seen), ...touched }).data ?? schema.parse(edited);
  await commit(tx, { entity, id, payload, deleted: false }, local);
}

export async function deleteEntry(tx: Transaction, entity: EntityName, id: string): Promise<void> {
  const [local] = await readLocal(tx, [{ entity, id }]);
  const payload = local?.version.payload;
  if (payload) await commit(tx, { entity, id, payload, deleted: true }, local);
}
