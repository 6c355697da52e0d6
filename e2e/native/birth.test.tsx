import { screen, waitFor } from '@testing-library/react-native';
import { ownerWithBaby } from '../support/caller';
import { jpeg } from '../support/pictures';
import { chosen, launchImageLibraryAsync } from './stand-ins/expo-image-picker';
import { go, openPhone, press, server, type } from './support/phone';

test('an expected baby comes early, and the birth gets a photo, a time and a weight', async () => {
  const dueDate = '2025-04-26';
  const owner = await ownerWithBaby(server.url, { sex: null, born: false, birthDate: dueDate, dueDate });
  await openPhone({ email: owner.email, time: '2025-03-02T12:00:00Z' });
  expect(await screen.findByText('55 days to go')).toBeOnTheScreen();
  await press('Baby is here');
  await press('Girl', 'radio');
  await type('Birth date', '2025-03-01');
  await press('Save');

  await press('Fill in the birth');
  launchImageLibraryAsync.mockResolvedValueOnce(chosen({ bytes: await jpeg() }));
  await press('Choose from the photo library');
  await screen.findByRole('button', { name: 'Remove photo' });
  await type('Time', '0412');
  await type('Weight', '1,8');
  await press('Save');
  expect(await screen.findByText('1.8 kg')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await Promise.all(['baby', 'milestone', 'record'].map(owner.entries))).toMatchObject([
      [{ born: true, sex: 'girl', birthDate: '2025-03-01', birthTime: '04:12', dueDate }],
      [{ sourceKey: 'birth', photoId: expect.any(String) }],
      [{ type: 'weight', kg: 1.8 }],
    ]),
  );

  await go('/growth');
  expect(await screen.findByText('no percentile')).toBeOnTheScreen();
});
