import { resumedIdOf, withLateWords, type Timer } from '@/domain/care/timers';
import { RECORD_NOTE } from '@/domain/entities/record';
import { parseText } from '@/domain/input/text';
import { reportConflict } from '@/lib/core/db/conflicts';
import { editEntry } from '@/lib/core/db/edits';
import { findEntry } from '@/lib/core/db/entries';
import { readValues, writeValue } from '@/lib/core/db/key-values';
import { readLocal } from '@/lib/core/db/outbox';
import type { Reader, Store, Transaction } from '@/lib/core/db/store';
import { fingerprintOf, recallWords, type Words } from '@/lib/core/db/words';
import { DRAFTS } from '@/lib/kit/forms/draft-store';
import { isStopped, type CareRecord } from './queries';

/** Where a timer's note lives now. */
export type NoteHolder = { entity: 'timer'; entry: Timer } | { entity: 'record'; entry: CareRecord };

/** The timer itself, the record that it became, or what went on from it after Undo. Null if it was thrown away. */
export async function noteHolderOf(db: Reader, timerId: string): Promise<NoteHolder | null> {
  if (!(await isStopped(db, timerId))) {
    const entry = await findEntry(db, 'timer', timerId);
    return entry && { entity: 'timer', entry };
  }
  const entry = await findEntry(db, 'record', timerId);
  return entry ? { entity: 'record', entry } : noteHolderOf(db, resumedIdOf(timerId));
}

export async function wasTypedHere(db: Reader, words: Words): Promise<boolean> {
  return (await recallWords(db, fingerprintOf(words))) === 'typed';
}

async function noteOf(db: Reader, { entity, entry }: NoteHolder, text: string): Promise<Words> {
  const [local] = await readLocal(db, [{ entity, id: entry.id }]);
  return { version: local!.version, field: 'note', text };
}

/** Words that a record has no room for are kept as a notice. */
export async function addLateWords(
  tx: Transaction,
  holder: NoteHolder,
  text: string,
  replaced = '',
): Promise<void> {
  const note = withLateWords(holder.entry.note, text, replaced);
  if (holder.entity === 'timer' || !parseText(note, RECORD_NOTE).problem)
    return editEntry(tx, holder.entity, holder.entry, { note });
  const { version, ...words } = await noteOf(tx, holder, text);
  const lost = { ...version, payload: { ...version.payload, note: text } };
  await reportConflict(tx, { ...words, version: lost }, version, 'lost');
}

/** `shown` is the timer as the user saw it. A key that comes after another phone's Stop goes to the record. */
export async function noteTimer(tx: Transaction, shown: Timer, note: string): Promise<void> {
  const holder = await noteHolderOf(tx, shown.id);
  if (!holder) return;
  // The screen may be a key or two behind what it has stored, and those are not someone else's words.
  const isOwn = await wasTypedHere(tx, await noteOf(tx, holder, holder.entry.note));
  const seen = isOwn ? holder.entry.note : shown.note;
  if (holder.entity === 'timer') await editEntry(tx, 'timer', { ...holder.entry, note: seen }, { note });
  else await addLateWords(tx, holder, note, seen);
}

/** Release 0.1.1 kept a running timer's note in a draft of the form that ended it. */
export async function takeNotesFromOldDrafts({ store }: { store: Store }): Promise<void> {
  const prefix = `${DRAFTS}record.timer.`;
  const drafts = await store.read((db) => readValues<{ note?: string }>(db, prefix));
  for (const [id, { note, ...rest }] of Object.entries(drafts)) {
    if (!note) continue;
    await store.write(async (tx) => {
      const holder = await noteHolderOf(tx, id);
      if (holder?.entity !== 'timer') return;
      await addLateWords(tx, holder, note);
      await writeValue(tx, prefix + id, rest);
    });
  }
}
