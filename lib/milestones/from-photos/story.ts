import type { CalendarDate } from '@/domain/calendar';
import type { Entry } from '@/domain/entities';
import { ownDaysIn } from '@/domain/milestones/days';
import type { First } from '@/domain/milestones/firsts';
import {
  fillingsOf,
  photoDays,
  waitingIn,
  type Filling,
  type NamedDay,
  type PhotoDay,
} from '@/domain/milestones/from-photos/days';
import { keepPhotos, type Roll } from '@/domain/milestones/from-photos/roll';
import { BIRTH_KEY } from '@/domain/milestones/source-keys';
import { countEntries, findEntry, listEntries } from '@/lib/core/db/entries';
import type { Reader, Transaction } from '@/lib/core/db/store';
import { t } from '@/lib/kit/text/i18n';
import { detachPhotos } from '@/lib/photos/entries';
import type { Milestone } from '../coming-days';
import { changeMilestone, saveMilestone, unsaveMilestone, type SavedMilestone } from '../edits';
import { dayTitle } from '../words';

type Baby = Entry<'baby'>;

function ownDaysOf(baby: Baby, today: CalendarDate): NamedDay[] {
  const { born, birthDate, name } = baby;
  if (!born) return [];
  const days = ownDaysIn(birthDate, { from: birthDate, until: today });
  return [
    { sourceKey: BIRTH_KEY, date: birthDate, title: t('milestones.story.born', { name }) },
    ...days.map((day) => ({ sourceKey: day.key, date: day.date, title: dayTitle(day) })),
  ];
}

export function datesIn(roll: Roll): CalendarDate[] {
  return [...new Set(Object.values(roll.takenOn))];
}

/** The milestones that photos of these dates could join: those of the same dates, and the own days. */
export function readJoinable(
  db: Reader,
  baby: Baby,
  dates: CalendarDate[],
  today: CalendarDate,
): Promise<Milestone[]> {
  const ownDays = ownDaysOf(baby, today);
  return listEntries(db, 'milestone', {
    babyId: baby.id,
    where: [
      // An own day may have been saved under another date.
      `sort_key IN (
         SELECT value FROM json_each(?) UNION
         SELECT sort_key FROM entries INDEXED BY entries_by_kind
         WHERE deleted = 0 AND entity = 'milestone' AND baby_id = ? AND kind IN (SELECT value FROM json_each(?)))`,
      JSON.stringify([...dates, ...ownDays.map(({ date }) => date)]),
      baby.id,
      JSON.stringify(ownDays.map(({ sourceKey }) => sourceKey)),
    ],
  });
}

export async function isInStory(db: Reader, babyId: string, photoIds: string[]): Promise<boolean> {
  const showsOne = 'EXISTS (SELECT 1 FROM json_each(?) WHERE instr(payload, value))';
  return (await countEntries(db, 'milestone', { babyId, where: [showsOne, JSON.stringify(photoIds)] })) > 0;
}

export function daysOfRoll(
  roll: Roll,
  baby: Baby,
  milestones: Milestone[],
  today: CalendarDate,
  unsavedFirsts: First[] = [],
): PhotoDay[] {
  return photoDays(roll, {
    baby,
    today,
    milestones,
    ownDays: ownDaysOf(baby, today),
    unsavedFirsts,
    plainTitle: (date) => t('fromPhotos.plainTitle', { date: new Date(date) }),
  });
}

async function fill(
  tx: Transaction,
  babyId: string,
  { saved, plain, ...fields }: Filling,
): Promise<SavedMilestone> {
  // Days with no name of their own would bury Coming days under their anniversaries.
  if (!saved) return saveMilestone(tx, babyId, { ...fields, anniversary: !plain });
  const changes = { photoIds: [...saved.photoIds, ...fields.photoIds], planned: false };
  await changeMilestone(tx, saved, changes);
  return { id: saved.id, before: saved, after: { ...saved, ...changes } };
}

export interface SavedRoll {
  milestones: SavedMilestone[];
  /** How many of them are in the first baby's story. */
  count: number;
  photoIds: string[];
  /** The photos that still lack a date, or room. */
  waiting: Roll;
  /** How many photos a twin's milestones had no room for. */
  notForTwins: number;
}

/** The days are worked out again, so that one which a partner has just saved is added to. */
export async function saveRoll(
  tx: Transaction,
  roll: Roll,
  [baby, ...twins]: [Baby, ...Baby[]],
  today: CalendarDate,
): Promise<SavedRoll> {
  const milestones: SavedMilestone[] = [];
  async function saveFor(whose: Baby, photos: Roll): Promise<PhotoDay[]> {
    const days = daysOfRoll(photos, whose, await readJoinable(tx, whose, datesIn(photos), today), today);
    for (const filling of fillingsOf(days)) milestones.push(await fill(tx, whose.id, filling));
    return days;
  }

  const days = await saveFor(baby, roll);
  const count = milestones.length;
  const [photoIds, waiting] = [days.flatMap(({ saving }) => saving), waitingIn(days)];
  const shared = keepPhotos(roll, (id) => photoIds.includes(id));
  let notForTwins = 0;
  for (const twin of twins) notForTwins += waitingIn(await saveFor(twin, shared)).length;
  return {
    milestones,
    count,
    photoIds,
    waiting: keepPhotos(roll, (id) => waiting.includes(id)),
    notForTwins,
  };
}

/** Takes back `saveRoll`. A new milestone that has gained someone's note or photo since stays, with those. */
export async function unsaveRoll(tx: Transaction, { milestones, photoIds }: SavedRoll): Promise<void> {
  for (const saved of milestones) {
    const now = await findEntry(tx, 'milestone', saved.id);
    const hasGained = now && (now.note !== '' || now.photoIds.some((id) => !photoIds.includes(id)));
    const before = saved.before ?? (hasGained ? { ...saved.after, photoIds: [] } : null);
    await unsaveMilestone(tx, { ...saved, before });
  }
  await detachPhotos(tx, photoIds);
}
