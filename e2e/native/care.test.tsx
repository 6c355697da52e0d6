import { act, screen, waitFor } from '@testing-library/react-native';
import { ownerWithBaby } from '../support/caller';
import { go, openPhone, press, server, setClock, type } from './support/phone';

test('a timer counts the time in the background, and its feed joins the totals', async () => {
  const owner = await ownerWithBaby(server.url);
  await openPhone({ email: owner.email, time: '2024-03-06T10:00:00Z' });
  await screen.findByLabelText('Breast. Today: 0 min. Last 24 h: 0 min');
  await press('Start left side');
  await screen.findByRole('button', { name: 'Pause left' });
  await waitFor(async () => expect(await owner.entries('timer')).toHaveLength(1));
  const [{ stretches }] = await owner.entries('timer');
  const started = Date.parse(stretches[0].from);

  setClock(started + 5 * 60_000);
  await screen.findAllByText(/^5:\d\d$/);
  // In the background a phone runs no code, and wakes to a later clock.
  setClock(started + 7 * 60_000);
  await press('Stop');

  expect(await screen.findByText('Left 7 min')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Breast. Today: 7 min. Last 24 h: 7 min')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start right side' })).toBeOnTheScreen();
});

test('a weight is typed on the decimal keypad, and shows on the Timeline with its result', async () => {
  const owner = await ownerWithBaby(server.url);
  await openPhone({ email: owner.email, time: '2024-03-06T10:00:00Z' });
  await press('Weight');
  expect(await screen.findByLabelText('Weight')).toHaveProp('inputMode', 'decimal');
  await type('Weight', '3,45');
  await press('Save');

  expect(await screen.findByText('first reading')).toBeOnTheScreen();
  await press(/^Weight, .*, 3.45 kg$/);
  await press('Delete entry');
  await press('Delete');
  expect(await screen.findByText('Nothing logged yet')).toBeOnTheScreen();
});

test("the phone's back button leads from a saved record to Home, not to its form", async () => {
  const owner = await ownerWithBaby(server.url);
  await openPhone({ email: owner.email, time: '2024-03-06T10:00:00Z' });
  await press('Diaper');
  await press('Save');
  await screen.findByRole('button', { name: /^Diaper, .*Wet/ });

  const { router } = jest.requireActual('expo-router');
  await act(async () => router.back());
  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
});

test('solids and a vaccine are added from their lists, and an activity by one of its usual names', async () => {
  const owner = await ownerWithBaby(server.url);
  await openPhone({ email: owner.email, time: '2024-07-06T10:00:00Z', path: '/foods' });
  await press('Log solids');
  await type('Foods', 'Pear, oats, pear');
  await press('Save');
  await screen.findByText('Pear, oats');

  await go('/vaccines');
  await press('Add a vaccine');
  await type('Name', 'Rotavirus');
  await type('Date', '2024-03-01');
  await press('Save');
  await screen.findByRole('button', { name: /^Vaccine, / });

  await go('/record/new/activity');
  await press('Tummy time', 'radio');
  await type('Length', '5');
  await press('Save');
  await screen.findByText('Tummy time · 5 min');

  await go('/foods');
  expect(await screen.findByRole('button', { name: 'Pear, Once, on 6 Jul 2024' })).toBeOnTheScreen();
  await go('/vaccines');
  expect(await screen.findByRole('button', { name: 'Rotavirus, 1 March 2024 · 2m' })).toBeOnTheScreen();
});
