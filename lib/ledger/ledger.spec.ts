import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { LEDGER_CATEGORIES, LEDGER_KINDS } from '@/domain/entities/ledger';
import { slicesOf, totalsOf } from '@/domain/ledger/month';
import { connect } from '@/e2e/support/sqlite';
import { createEntry, deleteEntry } from '@/lib/core/db/edits';
import { migrate } from '@/lib/core/db/migrations';
import { Store } from '@/lib/core/db/store';
import { readCategoryTotals } from './ledger';

vi.mock('@/lib/membership/gate', () => ({}));

const familyId = crypto.randomUUID();

async function februaryOf(entries) {
  const connection = connect();
  await migrate(connection);
  const store = new Store(connection, 'user');
  await store.write(async (tx) => {
    for (const { cents, deleted, ...fields } of entries) {
      const id = crypto.randomUUID();
      await createEntry(tx, 'ledger', id, { familyId, date: '2024-02-10', amount: cents / 100, ...fields });
      if (deleted) await deleteEntry(tx, 'ledger', id);
    }
  });
  return store.read((db) => readCategoryTotals(db, '2024-02-01'));
}

test("a month's totals are exact, and leave out other months and deleted entries", async () => {
  const entry = fc.record({
    kind: fc.constantFrom(...LEDGER_KINDS),
    category: fc.constantFrom(...LEDGER_CATEGORIES),
    cents: fc.integer({ min: 1, max: 99_999_999 }),
    date: fc.constantFrom('2024-01-31', '2024-02-01', '2024-02-29', '2024-03-01'),
    deleted: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(entry, { maxLength: 60, size: 'max' }), async (entries) => {
      const [expense, income] = LEDGER_KINDS.map((kind) =>
        entries
          .filter((one) => one.kind === kind && one.date.startsWith('2024-02') && !one.deleted)
          .reduce((sum, { cents }) => sum + cents, 0),
      );
      expect(totalsOf(await februaryOf(entries))).toEqual({ income, expense, balance: income - expense });
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('the pie holds one kind, by category, largest first', async () => {
  const categories = await februaryOf([
    { kind: 'expense', category: 'food', cents: 10 },
    { kind: 'expense', category: 'food', cents: 20 },
    { kind: 'expense', category: 'medical', cents: 90 },
    { kind: 'income', category: 'food', cents: 500 },
  ]);
  expect(slicesOf(categories, 'expense')).toMatchObject([
    { category: 'medical', cents: 90, start: 0, share: 0.75 },
    { category: 'food', cents: 30, start: 0.75, share: 0.25 },
  ]);
});

test("the pie's percentages add up to 100, each within a point of its share", () => {
  const amounts = fc.array(fc.integer({ min: 1, max: 2000 }), { minLength: 1, maxLength: 7 });
  fc.assert(
    fc.property(amounts, (all) => {
      const totals = all.map((cents, index) => ({
        kind: 'expense' as const,
        category: LEDGER_CATEGORIES[index],
        cents,
      }));
      const slices = slicesOf(totals, 'expense');
      expect(slices.reduce((sum, { percent }) => sum + percent, 0)).toBe(100);
      for (const { percent, share } of slices) expect(Math.abs(percent - share * 100)).toBeLessThan(1);
    }),
    { seed: 1, examples: [[[1, 1, 6]]] },
  );
});
