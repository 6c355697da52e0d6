import { definitionOf } from '@/domain/entities';
import { isKnownEntity } from '@/domain/entities/formats';
import type { Change } from '@/domain/protocol';
import { readValue, readValues, writeValue } from './key-values';
import { justAfter, type Queued } from './merge';
import { readLocal, type LocalEntry } from './outbox';
import type { Reader, Transaction } from './store';
import { fingerprintOf, recallWords, textIn, wordsOnlyIn, type Words } from './words';

const SET_ASIDE = 'family.handover.';

/** `seen` is what the field read on the phone that deleted the entry. */
export type WordsAside = Words & { seen: string };

/** Returns whether a deletion has met a living version of an entry that `handsOverWords`. */
export async function setWordsAside(
  tx: Transaction,
  local: LocalEntry | undefined,
  theirs: Change,
): Promise<boolean> {
  if (!local || local.version.deleted === theirs.deleted || !isKnownEntity(theirs.entity)) return false;
  if (!definitionOf(theirs.entity).handsOverWords) return false;
  const { version: ours, queued } = local;
  for (const words of wordsOnlyIn(ours.deleted ? theirs : ours, undefined)) {
    if (ours.deleted && (!queued || (await recallWords(tx, fingerprintOf(words))) !== 'unseen')) continue;
    const name = `${SET_ASIDE}${ours.id}.${words.field}`;
    const shared = queued ? queued.base && { ...ours, ...queued.base } : ours;
    const seen = (await readValue<WordsAside>(tx, name))?.seen ?? textIn(shared, words.field);
    await writeValue(tx, name, { ...words, seen } satisfies WordsAside);
  }
  return true;
}

/** Where two phones each made a record of one timer, its newer words stand, whichever record was made later. */
export async function rankWords(db: Reader, ours: Change, queued: Queued, theirs: Change): Promise<Queued> {
  if (queued.base || ours.entity !== 'record') return queued;
  const [timer] = await readLocal(db, [{ entity: 'timer', id: ours.id }]);
  if (!timer) return queued;
  const touched = { ...queued.touched };
  for (const words of wordsOnlyIn(theirs, ours)) {
    const { field } = words;
    if ((await recallWords(db, fingerprintOf(words))) !== 'unseen')
      touched[field] = justAfter(theirs.updatedAt, ours.updatedAt);
    else if (textIn(ours, field) === timer.queued?.base?.payload?.[field]) delete touched[field];
  }
  return { ...queued, touched };
}

export async function takeWordsAside(tx: Transaction): Promise<WordsAside[]> {
  const waiting = await readValues<WordsAside>(tx, SET_ASIDE);
  for (const name of Object.keys(waiting)) await writeValue(tx, SET_ASIDE + name, undefined);
  return Object.values(waiting);
}
