import { v5 } from 'uuid';
import type { EntityName, PayloadOf } from '@/domain/entities';
import { isKnownEntity, withDefaults } from '@/domain/entities/formats';
import type { Change } from '@/domain/protocol';
import { commit } from './commit';
import { addNotice } from './notices';
import { readLocal, type EntryKey } from './outbox';
import type { Transaction } from './store';
import { fingerprintOf, recallWords, textIn, type Words } from './words';

/** The same on every phone that finds the same loss. */
export function conflictKeyOf(words: Words): EntryKey {
  return { entity: 'conflict', id: v5(words.version.updatedAt, fingerprintOf(words)) };
}

/**
 * Keeps words that gave way to `winner` unseen, and sends them to the other person.
 * `tell` is the notice for this phone's user, if they are one of the two.
 */
export async function reportConflict(
  tx: Transaction,
  words: Words,
  winner: Change,
  tell: 'lost' | 'replaced' | null,
): Promise<void> {
  const { version, field } = words;
  const key = conflictKeyOf(words);
  if (!version.payload || (await readLocal(tx, [key])).length > 0) return;
  const payload = withDefaults('conflict', {
    familyId: version.payload.familyId,
    babyId: version.entity === 'baby' ? version.id : version.payload.babyId,
    entity: version.entity,
    entryId: version.id,
    field,
    lost: version.payload,
    lostAt: version.updatedAt,
    replacedBy: fingerprintOf({ version: winner, field, text: textIn(winner, field) }),
    authorId: tx.userId,
  });
  await commit(tx, [{ ...key, payload, deleted: false, local: undefined }]);
  if (tell) await addNotice(tx, { reason: tell, change: version, fields: [field] });
}

/** Tells the user of a conflict that another phone found, if either text was typed on this one. */
export async function hearOfConflict(tx: Transaction, conflict: PayloadOf<'conflict'>): Promise<void> {
  const { entity, entryId: id, field, lost, lostAt, replacedBy } = conflict;
  if (!isKnownEntity(entity)) return;
  const payload = withDefaults(entity as EntityName, lost);
  const change: Change = { entity: entity as EntityName, id, updatedAt: lostAt, deleted: false, payload };
  const sides = {
    lost: fingerprintOf({ version: change, field, text: textIn(change, field) }),
    replaced: replacedBy,
  };
  for (const reason of ['lost', 'replaced'] as const) {
    if ((await recallWords(tx, sides[reason])) === 'typed')
      return addNotice(tx, { reason, change, fields: [field] });
  }
}
