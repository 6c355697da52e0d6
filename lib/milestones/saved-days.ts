import { localDateOf, type CalendarDate } from '@/domain/calendar';
import { followsItsDay } from '@/domain/entities/milestone';
import { babyDaysIn } from '@/domain/milestones/days';
import { BIRTH_KEY, DAY_PREFIX } from '@/domain/milestones/source-keys';
import { correctEntry } from '@/lib/core/db/edits';
import { listEntries } from '@/lib/core/db/entries';
import { readRefusals } from '@/lib/core/db/outbox';
import type { Reader, Store } from '@/lib/core/db/store';
import { listBabies } from '@/lib/family/removal';
import type { BabyDates, Milestone } from './coming-days';
import { computeDate } from './queries';
import { ownDayTitled } from './words';

// A birth date or a milestone's date may be corrected on any phone, by any release.
// So every phone looks after each change for saved days that were left behind.

type Correction = [saved: Milestone, changes: Partial<Milestone>];

/** Nobody saves a day and changes its date within this time. */
const ONE_WRITE_MS = 1000;

/** Formats 1 and 2 kept no computed date, but their ids tell when a day was saved. */
function wasNeverEdited(id: string, updatedAt: string): boolean {
  const savedAt = parseInt(id.slice(0, 13).replace('-', ''), 16);
  return Math.abs(Date.parse(updatedAt) - savedAt) < ONE_WRITE_MS;
}

async function findLeftBehind(db: Reader, baby: BabyDates, today: CalendarDate): Promise<Correction[]> {
  const saved = `SELECT id, updated_at, payload FROM entries INDEXED BY entries_by_kind
    WHERE entity = 'milestone' AND deleted = 0 AND baby_id = ?`;
  const rows = await db.all<{ id: string; updated_at: string; payload: string }>(
    `${saved} AND kind GLOB '${DAY_PREFIX}*' UNION ALL ${saved} AND kind = '${BIRTH_KEY}'`,
    baby.id,
    baby.id,
  );
  const found = rows.map(async ({ id, updated_at, payload }): Promise<Correction[]> => {
    const day: Milestone & { sourceKey: string } = { ...JSON.parse(payload), id };
    const date = await computeDate(db, baby, day.sourceKey);
    if (!date || date === day.computedDate) return [];
    if (date === day.date) return day.computedDate ? [] : [[day, { computedDate: date }]];
    const isBirth = day.sourceKey === BIRTH_KEY;
    const follows = isBirth || (day.computedDate ? followsItsDay(day) : wasNeverEdited(id, updated_at));
    return follows ? [[day, { date, computedDate: date, planned: !isBirth && date > today }]] : [];
  });
  return (await Promise.all(found)).flat();
}

/** Ordinary milestones whose title and date are those of one of the baby's own days. */
async function findTypedDays(db: Reader, baby: BabyDates, today: CalendarDate): Promise<Correction[]> {
  const dates = babyDaysIn(baby, { from: baby.birthDate, until: today }).map(({ date }) => date);
  const onOwnDays = await listEntries(db, 'milestone', {
    babyId: baby.id,
    where: ['kind IS NULL AND sort_key IN (SELECT value FROM json_each(?))', JSON.stringify(dates)],
  });
  return onOwnDays.flatMap((typed): Correction[] => {
    const day = ownDayTitled(baby.birthDate, typed);
    return day ? [[typed, { sourceKey: day.key, computedDate: day.date }]] : [];
  });
}

async function findCorrections(db: Reader, today: CalendarDate): Promise<Correction[]> {
  const [babies, refusals] = await Promise.all([listBabies(db), readRefusals(db)]);
  const found = babies.flatMap((baby) => [findLeftBehind(db, baby, today), findTypedDays(db, baby, today)]);
  // Phones that cannot agree on a date would move its days to and fro for ever.
  const isDisputed = ({ babyId, sourceKey }: Milestone): boolean =>
    Object.keys(refusals).some((id) => id === babyId || sourceKey?.endsWith(id));
  return (await Promise.all(found)).flat().filter(([saved]) => !isDisputed(saved));
}

export async function settleSavedDays(store: Store): Promise<void> {
  const today = localDateOf(store.now());
  if ((await store.read((db) => findCorrections(db, today))).length === 0) return;
  await store.write(async (tx) => {
    for (const [saved, changes] of await findCorrections(tx, today))
      await correctEntry(tx, 'milestone', saved, changes);
  });
}
