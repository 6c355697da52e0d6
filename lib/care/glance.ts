import { addDays, localDateOf } from '@/domain/calendar';
import { FEED_TYPES, feedHorizon } from '@/domain/care/feeds';
import {
  mainActionOf,
  recentFever,
  recentMedicines,
  type LastFeeds,
  type MainAction,
  type RecentFever,
  type RecentMedicine,
} from '@/domain/care/glance';
import type { Timer, TimerType } from '@/domain/care/timers';
import { last24Hours, periodOfDays, type Period } from '@/domain/care/totals';
import type { Entry } from '@/domain/entities';
import type { RecordType } from '@/domain/entities/record';
import { latestNight, sleepsAmong, type Night } from '@/domain/trends/sleep';
import type { Reader } from '@/lib/core/db/store';
import { latestOfTypes, openTimer, recordsIn, type CareRecord } from './queries';

/** All that Home tells of a baby's care. */
export interface Glance extends LastFeeds {
  babyId: string;
  mainAction: MainAction;
  timers: Record<TimerType, Timer | null>;
  diaper: CareRecord<'diaper'> | null;
  /** When the last sleep ended. */
  wokeAt: string | null;
  medicines: RecentMedicine[];
  fever: RecentFever | null;
  night: Night | null;
  today: CareRecord[];
  last24Hours: CareRecord[];
}

/** Depends on the topics `record` and `timer`. The last days are read once, and only what they lack is looked for further back. */
export async function readGlance(
  db: Reader,
  { id: babyId, birthDate }: Pick<Entry<'baby'>, 'id' | 'birthDate'>,
  now: number,
): Promise<Glance> {
  const today = localDateOf(now);
  const [recent, breast, sleep] = await Promise.all([
    recordsIn(db, babyId, periodOfDays(addDays(today, -2), addDays(today, 1))),
    openTimer(db, babyId, 'breast'),
    openTimer(db, babyId, 'sleep'),
  ]);
  const within = ({ from, before }: Period): CareRecord[] =>
    recent.filter(({ time }) => time >= from && time < before);
  const before = feedHorizon(now);
  const past = within({ from: '', before });
  const latest = async <Type extends RecordType>(...types: Type[]): Promise<CareRecord<Type> | null> =>
    past.find((record): record is CareRecord<Type> => types.includes(record.type as Type)) ??
    latestOfTypes(db, babyId, types, { before });

  const [feed, breastfeed, meal, diaper, slept] = await Promise.all([
    latest(...FEED_TYPES),
    latest('breast'),
    latest('solids'),
    latest('diaper'),
    latest('sleep'),
  ]);
  const feeds = { feed, breastfeed, meal };
  // Of two sleeps that overlap, the one that began last need not end last.
  const ends = slept ? [slept, ...sleepsAmong(past)].map(({ endTime }) => endTime) : [];
  return {
    ...feeds,
    babyId,
    mainAction: mainActionOf({ ...feeds, slept }, birthDate, now),
    timers: { breast, sleep },
    diaper,
    wokeAt: ends.sort().at(-1) ?? null,
    // A dose or a fever from a phone whose clock runs ahead must not be hidden.
    medicines: recentMedicines(recent, now),
    fever: recentFever(recent, now),
    night: latestNight(past, now),
    today: within(periodOfDays(today)),
    last24Hours: within(last24Hours(now)),
  };
}
