import { NIL, v5 } from 'uuid';
import { definitionOf } from '@/domain/entities';
import { isKnownEntity } from '@/domain/entities/formats';
import type { Change } from '@/domain/protocol';
import type { Reader, Transaction } from './store';

/** The text in one typed field of one version of an entry. */
export interface Words {
  version: Change;
  field: string;
  text: string;
}

export function textIn(version: Change | null | undefined, field: string): string {
  return version && !version.deleted ? String(version.payload?.[field] ?? '') : '';
}

/** The words of `version` that `other` does not have. */
export function wordsOnlyIn(version: Change | undefined, other: Change | undefined): Words[] {
  if (!version || !isKnownEntity(version.entity)) return [];
  return (definitionOf(version.entity).typedFields ?? [])
    .map((field) => ({ version, field, text: textIn(version, field) }))
    .filter(({ field, text }) => text !== '' && text !== textIn(other, field));
}

/** Tells words again without keeping them readable. The characters are escaped, since a text may hold half an emoji. */
export function fingerprintOf({ version, field, text }: Words): string {
  return v5(JSON.stringify([version.id, field, text]), NIL);
}

/** Notes words that were typed on this phone, and words that it has shown and no longer does. */
export async function rememberWords(
  tx: Transaction,
  { typed = [], passed = [] }: { typed?: Words[]; passed?: Words[] },
): Promise<void> {
  const rows = [
    ...typed.map((words) => [fingerprintOf(words), 1]),
    ...passed.map((words) => [fingerprintOf(words), 0]),
  ];
  if (rows.length === 0) return;
  await tx.run(
    `INSERT INTO words SELECT value ->> 0, value ->> 1 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET typed_here = max(typed_here, excluded.typed_here)`,
    JSON.stringify(rows),
  );
}

export async function recallWords(
  db: Reader,
  fingerprint: string | null,
): Promise<'typed' | 'passed' | 'unseen'> {
  const [row] = await db.all<{ typed_here: number }>(
    'SELECT typed_here FROM words WHERE fingerprint = ?',
    fingerprint,
  );
  if (!row) return 'unseen';
  return row.typed_here ? 'typed' : 'passed';
}

/** The fields in which `theirs` has words that this phone once had, and `ours` no longer does. */
export async function rewrittenFields(db: Reader, ours: Change, theirs: Change): Promise<string[]> {
  const fields: string[] = [];
  for (const words of wordsOnlyIn(theirs, ours)) {
    if ((await recallWords(db, fingerprintOf(words))) !== 'unseen') fields.push(words.field);
  }
  return fields;
}
