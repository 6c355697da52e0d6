import { screen, waitFor } from '@testing-library/react-native';
import { ownerWithBaby } from '../support/caller';
import { openPhone, press, server, type } from './support/phone';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', languageTag: 'en-US', measurementSystem: 'us' }],
  getCalendars: () => [{ uses24hourClock: false }],
}));

test('a phone set to US measures takes a first bottle in fl oz, and stores it in ml', async () => {
  const owner = await ownerWithBaby(server.url);
  await openPhone({ email: owner.email, time: '2024-03-06T10:00:00Z' });
  await press('Formula');
  await type('Amount', '4');
  await press('Save');

  expect(await screen.findByRole('button', { name: /^Formula, .* [AP]M, 4 fl oz$/ })).toBeOnTheScreen();
  await waitFor(async () => expect(await owner.entries('record')).toMatchObject([{ ml: 118 }]));
});
