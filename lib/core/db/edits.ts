import { definitionOf, type EntityName, type Entry, type Payload, type PayloadOf } from '@/domain/entities';
import { parsePayload } from '@/domain/entities/formats';
import { commit } from './commit';
import { reportConflict } from './conflicts';
import { FIRST_STAMP } from './imported';
import { editedParts, layOver } from './merge';
import { readLocal, type EntryKey } from './outbox';
import type { Transaction } from './store';
import { wordsOnlyIn } from './words';

type WithoutAuthor<Fields> = Fields extends unknown ? Omit<Fields, 'authorId'> : never;
export type NewEntry<Name extends EntityName> = WithoutAuthor<PayloadOf<Name>>;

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
 * Words that it replaces unseen are reported to both people.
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
  const newest = local?.version.payload ?? seen;
  const laid = layOver(newest, edited, editedParts(seen, edited));
  // Fields that depend on each other may not survive being mixed; then the user's version stands whole.
  const { known, error } = parsePayload(entity, laid);
  const fields = known ?? parsePayload(entity, edited).known;
  // An entry that only a later release's rules allow is left for the server to judge.
  if (!fields && parsePayload(entity, newest).known) throw error;
  const payload = { ...newest, ...(fields ?? laid) };
  await commit(tx, [{ entity, id, payload, deleted: false, local }]);

  if (!local) return;
  const saved = { ...local.version, payload, deleted: false };
  for (const words of wordsOnlyIn(local.version, saved)) {
    if (words.text !== seen[words.field]) await reportConflict(tx, words, saved, 'replaced');
  }
}

/**
 * An edit that the app makes by itself. It is timed just after the version that it corrects,
 * so it never beats a person's edit or deletion, and an imported entry still counts as unedited.
 */
export function correctEntry<Name extends EntityName>(
  tx: Transaction,
  entity: Name,
  entry: Entry<Name>,
  changes: Partial<PayloadOf<Name>>,
): Promise<void> {
  return editEntry({ ...tx, now: FIRST_STAMP }, entity, entry, changes);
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
