import { fireEvent, screen, within } from '@testing-library/react-native';
import { change, ownerWithBaby } from '../support/caller';
import { openPhone, press, server } from './support/phone';

test('Trends averages the logged days, reads as a list, and opens the day under the finger', async () => {
  const owner = await ownerWithBaby(server.url);
  const feed = (time, ml) => change('record', { babyId: owner.babyId, type: 'formula', time, ml });
  await owner.store([
    feed('2024-02-29T12:00:00.000Z', 90),
    feed('2024-03-04T11:00:00.000Z', 120),
    feed('2024-03-04T13:00:00.000Z', 60),
  ]);
  await openPhone({ email: owner.email, time: '2024-03-06T12:00:00Z' });
  await press('Trends', 'tab');
  expect(await screen.findByLabelText('Feeds: 1.5')).toBeOnTheScreen();

  await press('Bottles', 'tab');
  await press('Show Feeds as a list');
  expect(await screen.findByRole('button', { name: /4.*Formula 180\sml$/ })).toBeOnTheScreen();

  const rhythm = within(screen.getByLabelText('The rhythm')).getByRole('img');
  fireEvent(rhythm, 'responderRelease', { nativeEvent: { locationX: 70 } });
  expect(await screen.findByRole('button', { name: /^Formula, .*90\sml/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Formula, .*120\sml/ })).toBeNull();
});
