import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { change, ownerWithBaby } from '../support/caller';
import { openPhone, press, server, setClock } from './support/phone';

const time = '2024-03-06T10:00:00Z';

test('Home tells the last dose, and a tile is added from the sheet of other records', async () => {
  const owner = await ownerWithBaby(server.url);
  const dose = { type: 'medicine', time: '2024-03-06T08:00:00Z', name: 'Vitamin D', dose: '1 drop' };
  await owner.store([change('record', { babyId: owner.babyId, ...dose })]);
  await openPhone({ email: owner.email, time });
  expect(
    await screen.findByRole('button', { name: /^Last dose: Vitamin D · 1 drop, 2 h/ }),
  ).toBeOnTheScreen();

  await press('Other records');
  await press('Choose tiles for Home');
  await press('Solids', 'checkbox');
  await screen.findByRole('checkbox', { name: 'Solids', checked: true });
  await press('Done');
  const tile = await screen.findByRole('button', { name: 'Solids' });
  const ripple = tile.props.nativeForegroundAndroid ?? tile.props.nativeBackgroundAndroid;
  expect(ripple?.type).toBe(Platform.OS === 'android' ? 'RippleAndroid' : undefined);
});

test("a two-year-old's wide button starts and ends a sleep", async () => {
  const owner = await ownerWithBaby(server.url, { birthDate: '2022-03-01' });
  await openPhone({ email: owner.email, time });
  await press('Start sleep');
  await screen.findByRole('button', { name: 'Woke up' });
  setClock('2024-03-06T11:30:00Z');
  await press('Woke up');
  expect(await screen.findByLabelText(/^Sleep\. Today: 1 h (29|30) min/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start sleep' })).toBeOnTheScreen();
});
