import { screen } from '@testing-library/react-native';
import { ownerWithBaby } from '../support/caller';
import { ledgerEntry, measured } from '../support/growth-and-ledger';
import { go, openPhone, press, server, type } from './support/phone';

test('the growth curve, the membership screen and the ledger show their data', async () => {
  const owner = await ownerWithBaby(server.url, { sex: 'boy' });
  await owner.store([
    measured(owner, 'weight', '2024-03-31', 6.4),
    ledgerEntry(owner, { kind: 'income', category: 'gift money', amount: 500 }),
  ]);
  await openPhone({ email: owner.email, time: '2024-03-31T12:00:00Z', path: '/growth' });

  expect(await screen.findByText('P53')).toBeOnTheScreen();
  expect(
    await screen.findByRole('img', { name: /among boys\. 1 measurement from 0 to 6 months/ }),
  ).toBeOnTheScreen();

  await press('Export as PDF');
  expect(await screen.findByText('Exporting the growth curves needs membership.')).toBeOnTheScreen();
  await press('Join for a month');
  expect(await screen.findByText('Member')).toBeOnTheScreen();

  await go('/ledger');
  await screen.findByText('Income by category');
  await press('Add entry');
  await type('Amount', '1.234,50');
  await press('Medical', 'radio');
  await press('Save');
  expect(await screen.findByLabelText('Balance −734.50')).toBeOnTheScreen();

  await press(/^Medical, Expense 1,234.50/);
  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('1234.50');
});
