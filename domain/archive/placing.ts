import { definitionOf, type Payload } from '../entities';
import { BIRTH_MEASURES, birthRecordIdOf, type BirthMeasure } from '../family/birth';
import type { Destination, Incoming } from '../imports/incoming';
import { dayIdOf, isComputedDay } from '../milestones/source-keys';
import { photoIdsOf } from '../photos';
import { reminderIdOf } from '../reminders/feeds';
import { idMaskOf, withIdsMoved, type Move } from './ids';

export interface ArchivedFamily {
  familyId: string;
  /** Babies first, and without photos. */
  entries: Incoming[];
  photoIds: string[];
}

export interface Placed extends Incoming {
  /** Its baby is another than in the archive. */
  isMoved: boolean;
  /** For when its id is a derived one that the family has used up. */
  spareId: string;
}

export interface Placement {
  entries: Placed[];
  photoIdOf: Move;
}

function moveBetween(from: string, to: string): Move {
  if (from === to) return (id) => id;
  const [unmask, mask] = [idMaskOf(from), idMaskOf(to)];
  return (id) => mask(unmask(id));
}

/** Set for the birth and the computed days, which a baby has once each. */
export function dayKeyOf({ entity, payload }: Incoming): string | undefined {
  const key = payload.sourceKey as string;
  return entity === 'milestone' && isComputedDay(key) ? key : undefined;
}

export function birthMeasureOf({ entity, payload }: Incoming): BirthMeasure | undefined {
  return entity === 'record' && payload.bornAt ? BIRTH_MEASURES.find((name) => name in payload) : undefined;
}

/** The id that every phone would give the entry by itself, if there is one. */
function derivedIdOf(entry: Incoming): string | undefined {
  const { babyId, userId } = entry.payload;
  if (entry.entity === 'reminder') return reminderIdOf(userId as string, babyId!);
  const [key, measure] = [dayKeyOf(entry), birthMeasureOf(entry)];
  return (key && dayIdOf(babyId!, key)) || (measure && birthRecordIdOf(babyId!, measure));
}

export const babyIdOf = ({ entity, id, payload }: Incoming): Payload['babyId'] =>
  entity === 'baby' ? id : payload.babyId;

/** An archive's entries as they are in a family: in their own with the ids that they have, elsewhere with new ones. */
export function place(archive: ArchivedFamily, to: Destination, userId: string): Placement {
  const babies = Object.entries(to.babyIds).filter((pair): pair is [string, string] => pair[1] !== null);
  const moves = new Map<unknown, Move>(babies.map(([key, id]) => [key, moveBetween(key, id)]));
  // A family that was brought to a new server has another id, and is known by its babies.
  const isSameFamily = babies.some(([key, id]) => key === id);
  const moveInFamily = moveBetween(archive.familyId, isSameFamily ? archive.familyId : to.familyId);
  const moveOf = (entry: Incoming): Move => moves.get(babyIdOf(entry)) ?? moveInFamily;
  const wanted = archive.entries.filter((entry) => !babyIdOf(entry) || moves.has(babyIdOf(entry)));

  const newIds = new Map(wanted.map((entry) => [entry.id, moveOf(entry)(entry.id)]));
  for (const id of archive.photoIds.concat(wanted.flatMap(({ payload }) => photoIdsOf(payload))))
    newIds.set(id, moveInFamily(id));
  for (const [key, id] of babies) newIds.set(key, id);

  function payloadOf(entry: Incoming): Payload {
    const payload = withIdsMoved(entry.payload, (id) => newIds.get(id) ?? moveOf(entry)(id));
    for (const field of definitionOf(entry.entity).typedFields ?? [])
      if (field in payload) payload[field] = entry.payload[field];
    if (payload.familyId) payload.familyId = to.familyId;
    if (entry.entity === 'reminder' && payload.babyId !== entry.payload.babyId) payload.userId = userId;
    return payload;
  }

  const spareIds = new Map<string, string>();
  for (const entry of wanted.filter((one) => derivedIdOf(one) === one.id)) {
    const id = derivedIdOf({ ...entry, payload: payloadOf(entry) })!;
    // Two children may go to one baby.
    if (spareIds.has(id)) continue;
    spareIds.set(id, newIds.get(entry.id)!);
    newIds.set(entry.id, id);
  }

  const entries = wanted.map((entry): Placed => {
    const [id, key] = [newIds.get(entry.id)!, babyIdOf(entry)];
    const isMoved = Boolean(key) && to.babyIds[key!] !== key;
    return { entity: entry.entity, id, payload: payloadOf(entry), isMoved, spareId: spareIds.get(id) ?? id };
  });
  return { entries, photoIdOf: moveInFamily };
}
