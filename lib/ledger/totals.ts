import type { CalendarDate } from '@/domain/calendar';
import { daysOfMonth, type CategoryTotal } from '@/domain/ledger/month';
import type { Reader } from '../db/store';

/** Each amount becomes whole cents before it is added, so the sums are exact. */
export function readCategoryTotals(db: Reader, month: CalendarDate): Promise<CategoryTotal[]> {
  const { from, before } = daysOfMonth(month);
  return db.all<CategoryTotal>(
    `SELECT kind, payload ->> 'category' AS category,
            total(round((payload ->> 'amount') * 100)) AS cents
     FROM entries INDEXED BY entries_in_order
     WHERE deleted = 0 AND entity = 'ledger' AND baby_id IS NULL AND sort_key >= ? AND sort_key < ?
     GROUP BY kind, category`,
    from,
    before,
  );
}
