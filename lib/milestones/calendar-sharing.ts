import type { CalendarDate } from '@/domain/calendar';
import { planOf } from '@/domain/milestones/days';
import type { Reader } from '@/lib/core/db/store';
import { shareText } from '@/lib/core/device/share';
import { currentSession } from '@/lib/core/session/state';
import type { Baby } from '@/lib/family/babies';
import { t } from '@/lib/kit/text/i18n';
import { calendarFile } from './calendar-file';
import { describeDays, type ComingDay, type Milestone } from './coming-days';
import { readCountdown } from './countdown';

async function share(title: string, baby: Baby, read: (db: Reader) => Promise<ComingDay[]>): Promise<void> {
  const { store } = currentSession();
  await shareText(title, 'ics', calendarFile(baby, await store.read(read), store.now()));
}

/** The whole of one of the lists of Coming days, however little of it has been scrolled through. */
export function shareComingDays(baby: Baby, today: CalendarDate, list: 'all' | 'own'): Promise<void> {
  return share(t('milestones.calendar.file', { name: baby.name }), baby, async (db) => {
    const days = await readCountdown(db, baby, today, Infinity);
    return [days.due.filter(({ date }) => date === today), days.next ?? [], days[list]].flat();
  });
}

export function sharePlan(baby: Baby, plan: Milestone): Promise<void> {
  return share(plan.title, baby, (db) => describeDays(db, baby.id, [planOf(plan)]));
}
