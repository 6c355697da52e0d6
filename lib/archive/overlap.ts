import type { Placed } from '@/domain/archive/placing';
import { differingFields, type Entry, type Payload, type PayloadOf } from '@/domain/entities';
import { parsePayload } from '@/domain/entities/formats';
import { joinedNotes } from '@/domain/entities/milestone';
import type { Incoming } from '@/domain/imports/incoming';
import { findEntry } from '@/lib/core/db/entries';
import type { Reader } from '@/lib/core/db/store';
import { findSavedDay } from '@/lib/milestones/queries';

// A family has a baby before it can import, and may have saved the birth or Day 100 too. Those exist once only.

type Own = Payload & { id: string };

/** What the archive adds to an entry that the family made by itself. */
export interface Addition extends Incoming {
  own: Own;
}

export interface Overlap {
  /** What is left to write as new entries. */
  fresh: Incoming[];
  additions: Addition[];
  /** The archive's versions of entries in which the family's own stands. */
  overruled: Incoming[];
}

/** The babies that have none of their entries from the archive yet. After that, a difference may be an edit. */
async function findNewcomers(db: Reader, entries: Placed[]): Promise<Set<unknown>> {
  const ordinary = entries.filter(
    ({ isMoved, isDerived, payload }) => isMoved && !isDerived && payload.babyId,
  );
  const newcomers = new Set<unknown>(ordinary.map(({ payload }) => payload.babyId));
  const known = await db.all<{ baby_id: string }>(
    `SELECT DISTINCT baby_id FROM json_each(?) CROSS JOIN entries
     WHERE entity = value ->> 0 AND entries.id = value ->> 1 AND deleted = 0`,
    JSON.stringify(ordinary.map(({ entity, id }) => [entity, id])),
  );
  for (const { baby_id } of known) newcomers.delete(baby_id);
  return newcomers;
}

function findOwn(db: Reader, { entity, id, payload }: Incoming): Promise<Own | null> {
  if (entity !== 'milestone') return findEntry(db, entity, id);
  return findSavedDay(db, payload.babyId!, payload.sourceKey as string);
}

/** A day gains the note and the photos, and anything else what it leaves empty. */
function enriched(own: Own, { entity, payload }: Incoming): Own {
  if (entity !== 'milestone') {
    const filled = Object.entries(payload).filter(([field]) => (own[field] ?? '') === '');
    return { ...own, ...Object.fromEntries(filled) };
  }
  const [ours, theirs] = [own as Entry<'milestone'>, payload as PayloadOf<'milestone'>];
  return {
    ...own,
    note: joinedNotes(ours.note, theirs.note) ?? ours.note,
    photoIds: [...new Set([...ours.photoIds, ...theirs.photoIds])],
  };
}

function holdsAllOf(own: Own, { entity, id, payload }: Incoming): boolean {
  if (entity !== 'milestone') {
    const differing = differingFields(own, { ...payload, id });
    return differing.every((field) => field === 'portrait' || (payload[field] ?? '') === '');
  }
  const [ours, theirs] = [own as Entry<'milestone'>, payload as PayloadOf<'milestone'>];
  return ours.note.includes(theirs.note) && theirs.photoIds.every((photo) => ours.photoIds.includes(photo));
}

export async function findOverlap(db: Reader, userId: string, entries: Placed[]): Promise<Overlap> {
  const newcomers = await findNewcomers(db, entries);
  const overlap: Overlap = { fresh: [], additions: [], overruled: [] };
  for (const { entity, id, payload, isMoved, isDerived } of entries) {
    const entry = { entity, id, payload };
    const isFirst = newcomers.has(entity === 'baby' ? id : payload.babyId);
    if (entity === 'reminder') {
      // It is one person's, so a partner who imports the same file does not get it.
      if (isMoved ? isFirst : payload.userId === userId) overlap.fresh.push(entry);
      continue;
    }
    const own = isMoved && (isDerived || entity === 'baby') && (await findOwn(db, entry));
    if (!own) {
      overlap.fresh.push(entry);
      continue;
    }
    const wanted = enriched(own, entry);
    const result = isFirst && parsePayload(entity, wanted).known ? wanted : own;
    if (differingFields(own, result).length > 0)
      overlap.additions.push({ entity, id: own.id, payload: result, own });
    if (!holdsAllOf(result, entry)) overlap.overruled.push(entry);
  }
  return overlap;
}
