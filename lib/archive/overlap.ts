import { withIdsMoved } from '@/domain/archive/ids';
import { babyIdOf, birthMeasureOf, dayKeyOf, type Placed } from '@/domain/archive/placing';
import { differingFields, type Payload, type PayloadOf } from '@/domain/entities';
import { parsePayload } from '@/domain/entities/formats';
import { joinedNotes } from '@/domain/entities/milestone';
import type { Incoming } from '@/domain/imports/incoming';
import { findEntry } from '@/lib/core/db/entries';
import { isImported } from '@/lib/core/db/imported';
import { readStates, type EntryState } from '@/lib/core/db/outbox';
import type { Reader } from '@/lib/core/db/store';
import { findBirthRecord } from '@/lib/family/birth-records';
import { findSavedDay } from '@/lib/milestones/queries';

// A family has a baby before it can import, and may have saved the birth, its weight or Day 100 too.
// Each of those exists once only.

type Day = PayloadOf<'milestone'>;

/** A difference in these is not worth a word. */
const UNSHOWN = ['portrait', 'time', 'bornAt'];

export interface Overlap {
  /** What is left to write as new entries. */
  fresh: Incoming[];
  /** The family's own entries, with what the archive adds to them. */
  additions: Incoming[];
  /** The archive's versions of entries in which the family's own stands. */
  overruled: Incoming[];
}

const isUndone = (state: EntryState): boolean => state.deleted === 1 && isImported(state);

const existsOnce = (entry: Incoming): boolean =>
  ['baby', 'reminder'].includes(entry.entity) || Boolean(dayKeyOf(entry) ?? birthMeasureOf(entry));

/** The babies that have none of their entries from the archive yet. After that, a difference may be an edit. */
async function findNewcomers(db: Reader, moved: Placed[]): Promise<Set<unknown>> {
  const ordinary = moved.filter((entry) => !existsOnce(entry));
  const withOrdinary = new Set(ordinary.map(babyIdOf));
  // The family may have made any of the others by itself, so they tell only where nothing else can.
  const others = moved.filter(({ payload }) => payload.babyId && !withOrdinary.has(payload.babyId));
  const telling = new Map(ordinary.concat(others).map((entry) => [entry.id, entry]));
  const newcomers = new Set(moved.map(babyIdOf));
  for (const state of await readStates(db, [...telling.values()]))
    if (!isUndone(state)) newcomers.delete(babyIdOf(telling.get(state.id)!));
  return newcomers;
}

async function findOwn(db: Reader, entry: Incoming): Promise<Incoming | undefined> {
  const [key, measure] = [dayKeyOf(entry), birthMeasureOf(entry)];
  const baby = await findEntry(db, 'baby', babyIdOf(entry)!);
  if (!baby) return undefined;
  const found = await (key
    ? findSavedDay(db, baby.id, key)
    : measure
      ? findBirthRecord(db, baby, measure)
      : baby);
  if (!found) return undefined;
  const { id, ...payload } = found as Payload & { id: string };
  return measure && !payload.bornAt ? undefined : { entity: entry.entity, id, payload };
}

/** A day that the family had saved and deleted before the import must not stand in the way of the archive's. */
async function freeIdOf(db: Reader, { entity, id, spareId }: Placed, isFirst: boolean): Promise<string> {
  const used = await readStates(
    db,
    [id, spareId].map((one) => ({ entity, id: one })),
  );
  const needsSpare = used.some((state) => state.id === spareId || (isFirst && !isUndone(state)));
  return needsSpare ? spareId : id;
}

const isEmpty = (value: unknown): boolean => (value ?? '') === '';

/** A day gains the note and the photos, and anything else what it leaves empty. */
function enriched(own: Payload, { entity, payload }: Incoming): Payload {
  const [ours, theirs] = [own as Day, payload as Day];
  const gains =
    entity === 'milestone'
      ? {
          note: joinedNotes(ours.note, theirs.note) ?? ours.note,
          photoIds: [...ours.photoIds, ...theirs.photoIds],
        }
      : Object.fromEntries(Object.entries(payload).filter(([field]) => isEmpty(own[field])));
  const { known } = parsePayload(entity, { ...own, ...gains });
  return known ? { ...own, ...gains, ...known } : own;
}

function holdsAllOf(own: Payload, { entity, payload }: Incoming): boolean {
  if (entity !== 'milestone')
    return differingFields(own, payload).every((field) => UNSHOWN.includes(field) || isEmpty(payload[field]));
  const [ours, theirs] = [own as Day, payload as Day];
  return ours.note.includes(theirs.note) && theirs.photoIds.every((photo) => ours.photoIds.includes(photo));
}

export async function findOverlap(db: Reader, userId: string, entries: Placed[]): Promise<Overlap> {
  const moved = entries.filter(({ isMoved }) => isMoved);
  const newcomers = await findNewcomers(db, moved);

  const owned = new Map<Placed, Incoming>();
  const finalIds = new Map<string, string>();
  for (const entry of moved.filter((one) => one.entity !== 'reminder' && existsOnce(one))) {
    const own = await findOwn(db, entry);
    if (own) owned.set(entry, own);
    finalIds.set(entry.id, own?.id ?? (await freeIdOf(db, entry, newcomers.has(babyIdOf(entry)))));
  }
  const finalIdOf = (id: string): string => finalIds.get(id) ?? id;
  // Only a portrait points to such a day.
  const finalOf = ({ entity, id, payload }: Placed): Incoming => ({
    entity,
    id: finalIdOf(id),
    payload: entity === 'baby' ? withIdsMoved(payload, finalIdOf) : payload,
  });

  // Undo does not take additions back, so a baby who was born on another day gets none.
  const gaining = new Set(newcomers);
  const additions = new Map<string, Incoming>();
  const overruled: Incoming[] = [];
  for (const [placed, own] of owned) {
    const entry = finalOf(placed);
    if (own.payload.birthDate !== entry.payload.birthDate) gaining.delete(own.id);
    const held = (additions.get(own.id) ?? own).payload;
    const payload = gaining.has(babyIdOf(entry)) ? enriched(held, entry) : held;
    if (differingFields(held, payload).length > 0) additions.set(own.id, { ...own, payload });
    if (!holdsAllOf(payload, entry)) overruled.push(entry);
  }

  // A reminder is one person's, so a partner who imports the same file does not get it.
  const isAnothers = ({ entity, isMoved, payload }: Placed): boolean =>
    entity === 'reminder' && (isMoved ? !newcomers.has(payload.babyId) : payload.userId !== userId);
  const fresh = entries.filter((entry) => !owned.has(entry) && !isAnothers(entry)).map(finalOf);
  return { fresh, additions: [...additions.values()], overruled };
}
