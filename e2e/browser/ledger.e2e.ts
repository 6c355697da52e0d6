import type { Page } from '@playwright/test';
import { blockApi, button, expect, field, test, text } from '../support/browser';
import { ledgerEntries, ledgerEntry } from '../support/growth-and-ledger';
import { becomeMember, lapseMembership } from '../support/membership';

const time = '2024-03-06T10:00:00Z';
const LIMIT_REACHED = 'More than 100 ledger entries in a month need membership.';

const choose = (page: Page, name) => page.getByRole('radio', { name }).click();
const expectTotal = (page: Page, name) =>
  expect(page.getByRole('group', { name, exact: true })).toBeVisible();
const legend = (page: Page) => page.getByRole('list', { name: /by category/ }).getByRole('listitem');

async function fillEntry(page: Page, amount, category = 'Food') {
  await button(page, 'Add entry').click();
  await field(page, 'Amount').fill(amount);
  await choose(page, category);
}

test('acceptance 8: an expense of 100 and income of 500 leave a balance of 400', async ({
  openPhone,
  owner,
}) => {
  const page = await openPhone({ email: owner.email, time, path: '/ledger' });
  await expect(text(page, 'Nothing in March 2024')).toBeVisible();
  await fillEntry(page, '100', 'Medical');
  await button(page, 'Save').click();
  await fillEntry(page, '500', 'Gift money');
  await choose(page, 'Income');
  await button(page, 'Save').click();

  for (const total of ['Expense 100.00', 'Income 500.00', 'Balance 400.00']) await expectTotal(page, total);
  await expect(legend(page)).toHaveText(['Medical100%100.00']);
  await button(page, 'Show income').click();
  await expect(legend(page)).toHaveText(['Gift money100%500.00']);
  await expect
    .poll(() => owner.entries('ledger'))
    .toMatchObject([
      { kind: 'expense', amount: 100, category: 'medical', date: '2024-03-06' },
      { kind: 'income', amount: 500, category: 'gift money', date: '2024-03-06' },
    ]);
});

test('bad input is explained and kept, and a backdated entry made offline lands in its month', async ({
  openPhone,
  owner,
}) => {
  const page = await openPhone({ email: owner.email, time, path: '/ledger' });
  await expect(button(page, 'Next month')).toBeDisabled();
  const reconnect = await blockApi(page);
  await fillEntry(page, '1.234');
  await field(page, 'Date').fill('2024-03-07');
  await field(page, 'Note').fill('x'.repeat(201));
  await button(page, 'Save').click();
  for (const message of ['Which amount is it?', 'That day has not come yet', '1 character too long']) {
    await expect(text(page, message)).toBeVisible();
  }
  await expect(field(page, 'Amount')).toHaveValue('1.234');

  await field(page, 'Amount').fill('1.234,50');
  await field(page, 'Date').fill('2024-01-31');
  await field(page, 'Note').fill('<b>Cot</b> & {{mattress}}');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'January 2024' })).toBeVisible();
  await expectTotal(page, 'Balance −1,234.50');
  await expect(button(page, 'Food, Expense 1,234.50, 31 Jan 2024 · <b>Cot</b> & {{mattress}}')).toBeVisible();
  await button(page, 'Next month').click();
  await expect(text(page, 'Nothing in February 2024')).toBeVisible();

  await reconnect();
  await expect.poll(() => owner.entries('ledger')).toMatchObject([{ amount: 1234.5, date: '2024-01-31' }]);
});

test('an entry is edited, deleted and brought back', async ({ openPhone, owner }) => {
  await owner.store([
    ledgerEntry(owner, { amount: 0.1 }),
    ledgerEntry(owner, { amount: 0.2, category: 'other' }),
  ]);
  const page = await openPhone({ email: owner.email, time, path: '/ledger' });
  await expect(legend(page)).toHaveText(['Other67%0.20', 'Food33%0.10']);
  await button(page, /^Food/).click();
  await field(page, 'Amount').fill('12,5');
  await button(page, 'Save').click();
  await expectTotal(page, 'Expense 12.70');

  await button(page, /^Food/).click();
  await button(page, 'Delete entry').click();
  await button(page, 'Delete').click();
  await button(page, 'Undo').click();
  await expect(button(page, /^Food, Expense 12.50/)).toBeVisible();

  await button(page, /^Other/).click();
  await button(page, 'Delete entry').click();
  await button(page, 'Delete').click();
  await expectTotal(page, 'Expense 12.50');
  await expect.poll(() => owner.entries('ledger')).toMatchObject([{ amount: 12.5 }]);
});

test("a month's 100th entry is free, and its 101st waits as a draft for membership", async ({
  openPhone,
  owner,
}) => {
  await owner.store(ledgerEntries(owner, 99));
  const page = await openPhone({ email: owner.email, time, path: '/ledger' });
  await expectTotal(page, 'Expense 99.00');
  await fillEntry(page, '1');
  await button(page, 'Save').click();
  await expectTotal(page, 'Expense 100.00');

  await button(page, 'Add entry').click();
  await expect(text(page, LIMIT_REACHED)).toBeVisible();
  await button(page, 'Back').click();

  // February has room, so the form opens; the limit is met again when its date moves to March.
  await button(page, 'Previous month').click();
  await fillEntry(page, '7');
  await field(page, 'Date').fill('2024-03-02');
  await button(page, 'Save').click();
  await expect(text(page, LIMIT_REACHED)).toBeVisible();
  await button(page, 'Join for a month').click();
  await button(page, 'Continue').click();
  await expect(field(page, 'Amount')).toHaveValue('7');
  await button(page, 'Save').click();
  await expectTotal(page, 'Expense 107.00');
});

test('after a lapse all entries stay and can be edited, but a full month takes no more', async ({
  openPhone,
  owner,
}) => {
  await becomeMember(owner);
  await owner.store([
    ...ledgerEntries(owner, 100),
    ledgerEntry(owner, { category: 'medical', date: '2024-03-05' }),
    ledgerEntry(owner, { category: 'other', date: '2024-02-05' }),
  ]);
  const page = await openPhone({ email: owner.email, time });
  await lapseMembership(page);
  await page.goto('/ledger');
  await expectTotal(page, 'Expense 101.00');
  await button(page, /^Medical/).click();
  await field(page, 'Amount').fill('5');
  await button(page, 'Save').click();
  await expectTotal(page, 'Expense 105.00');
  await button(page, 'Add entry').click();
  await expect(text(page, LIMIT_REACHED)).toBeVisible();

  await page.goto('/ledger?month=2024-02-01');
  await button(page, /^Other/).click();
  await field(page, 'Date').fill('2024-03-02');
  await button(page, 'Save').click();
  await expect(text(page, LIMIT_REACHED)).toBeVisible();
});
