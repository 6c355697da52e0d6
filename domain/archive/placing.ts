import { v5 } from 'uuid';
import { definitionOf, type Payload } from '../entities';
import { NEW_BABY, type Destination, type Incoming } from '../imports/incoming';
import { isComputedDay } from '../milestones/source-keys';
import { photoIdsOf } from '../photos';
import { reminderIdOf } from '../reminders/feeds';
import { ANY_ID, idMaskOf } from './ids';

export interface ArchivedFamily {
  familyId: string;
  /** Babies first, and without photos. */
  entries: Incoming[];
  photoIds: string[];
}

export interface Placed extends Incoming {
  /** Its baby is another than in the archive. */
  isMoved: boolean;
  /** Its id is one that the app derives, so the family may have made the entry by itself. */
  isDerived: boolean;
}

export interface Placement {
  entries: Placed[];
  photoIdOf(archivedId: string): string;
}

type Move = (id: string) => string;

function moveBetween(from: string, to: string): Move {
  if (from === to) return (id) => id;
  const [unmask, mask] = [idMaskOf(from), idMaskOf(to)];
  return (id) => mask(unmask(id));
}

/** The id of a child that an import adds. It is new even in its own family, whose baby may be gone for good. */
export function addedBabyId(familyId: string, archivedId: string): string {
  return v5(archivedId, familyId);
}

function withIds(value: unknown, move: Move): unknown {
  if (typeof value === 'string') return value.length < 36 ? value : value.replace(ANY_ID, move);
  const hasParts = typeof value === 'object' && value !== null;
  return hasParts ? JSON.parse(JSON.stringify(value).replace(ANY_ID, move)) : value;
}

/** The id that the app would give the entry by itself, if there is one. */
function derivedIdOf(entry: Incoming, babyId: string, userId: string, move: Move): string | undefined {
  const { entity, payload } = entry;
  if (entity === 'reminder') return reminderIdOf(userId, babyId);
  const sourceKey = entity === 'milestone' ? (payload.sourceKey as string) : null;
  return isComputedDay(sourceKey) ? v5(sourceKey!.replace(ANY_ID, move), babyId) : undefined;
}

/** An archive's entries as they are in a family: in their own with the ids that they have, elsewhere with new ones. */
export function place(archive: ArchivedFamily, to: Destination, userId: string): Placement {
  const babies = new Map<unknown, { id: string; move: Move }>();
  for (const [key, choice] of Object.entries(to.babyIds)) {
    const id = choice === NEW_BABY ? addedBabyId(to.familyId, key) : choice;
    if (id) babies.set(key, { id, move: moveBetween(key, id) });
  }
  // A family that was brought to a new server has another id, and is known by its babies.
  const isSameFamily = [...babies].some(([key, { id }]) => key === id);
  const moveInFamily = moveBetween(archive.familyId, isSameFamily ? archive.familyId : to.familyId);

  const wanted = archive.entries.filter(({ entity, id, payload: { babyId } }) =>
    entity === 'baby' ? babies.has(id) : !babyId || babies.has(babyId),
  );

  /** The ids that do not simply move with their entry's baby or family. */
  const fixed = new Map([[archive.familyId, to.familyId]]);
  const derived = new Set<string>();
  for (const id of archive.photoIds) fixed.set(id, moveInFamily(id));
  for (const [key, { id }] of babies) fixed.set(key as string, id);
  for (const entry of wanted) {
    for (const id of photoIdsOf(entry.payload)) fixed.set(id, moveInFamily(id));
    const baby = babies.get(entry.payload.babyId);
    if (!baby || baby.id === entry.payload.babyId) continue;
    const id = derivedIdOf(entry, baby.id, userId, baby.move);
    if (!id || derived.has(id)) continue;
    derived.add(id);
    fixed.set(entry.id, id);
    const user = definitionOf(entry.entity).privateTo?.(entry.payload);
    if (user) fixed.set(user, userId);
  }

  const entries = wanted.map(({ entity, id, payload }): Placed => {
    const key = entity === 'baby' ? id : payload.babyId;
    const baby = babies.get(key);
    const move: Move = (old) => fixed.get(old) ?? (baby?.move ?? moveInFamily)(old);
    const { typedFields = [] } = definitionOf(entity);
    const placed: Payload = {};
    for (const [field, value] of Object.entries(payload))
      placed[field] = typedFields.includes(field) ? value : withIds(value, move);
    const newId = move(id);
    const isMoved = baby !== undefined && baby.id !== key;
    return { entity, id: newId, payload: placed, isMoved, isDerived: derived.has(newId) };
  });
  return { entries, photoIdOf: moveInFamily };
}
