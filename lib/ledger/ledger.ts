import type { CalendarDate } from '@/domain/calendar';
import { daysOfMonth, type CategoryTotal, monthOf } from '@/domain/ledger/month';
import { countEntries } from '@/lib/core/db/entries';
import type { Reader, Store } from '@/lib/core/db/store';
import { t } from '@/lib/kit/text/i18n';
import { passGate } from '@/lib/membership/gate';

/** The ledger has no currency: a family keeps it in its own. */
export function formatMoney(cents: number, sign: 'whenNegative' | 'always' = 'whenNegative'): string {
  const amount = t('ledger.money', { amount: Math.abs(cents) / 100 });
  if (cents < 0) return `−${amount}`;
  return sign === 'always' ? `+${amount}` : amount;
}

/** Whether the month of `date` may take one more entry. If not, the membership screen opens. */
export async function passLedgerGate(store: Store, date: CalendarDate): Promise<boolean> {
  const used = await store.read((db) => countEntries(db, 'ledger', daysOfMonth(monthOf(date))));
  return passGate('ledgerEntries', used);
}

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
