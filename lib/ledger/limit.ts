import type { CalendarDate } from '@/domain/calendar';
import { daysOfMonth, monthOf } from '@/domain/ledger/month';
import { countEntries } from '../db/entries';
import type { Store } from '../db/store';
import { passGate } from '../membership/gate';

/** Whether the month of `date` may take one more entry. If not, the membership screen opens. */
export async function passLedgerGate(store: Store, date: CalendarDate): Promise<boolean> {
  const used = await store.read((db) => countEntries(db, 'ledger', daysOfMonth(monthOf(date))));
  return passGate('ledgerEntries', used);
}
