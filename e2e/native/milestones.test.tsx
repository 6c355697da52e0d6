import { screen, waitFor } from '@testing-library/react-native';
import { ownerWithBaby } from '../support/caller';
import { jpeg } from '../support/pictures';
import { chosen, launchImageLibraryAsync } from './stand-ins/expo-image-picker';
import { go, openPhone, press, server } from './support/phone';

test("a first is picked, dated by its photo, and shown on WHO's window", async () => {
  const owner = await ownerWithBaby(server.url);
  await openPhone({ email: owner.email, time: '2025-01-20T10:00:00Z' });
  await press('Add a milestone');
  await press('First steps');
  launchImageLibraryAsync.mockResolvedValueOnce(
    chosen({ bytes: await jpeg(), exif: { DateTimeOriginal: '2025:01:10 23:30:00' } }),
  );
  await press('Choose from the photo library');
  await press('Use the photo’s day, 10 Jan 2025');
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: ['images'], exif: true }),
  );
  await press('Save');

  await press('First steps · 1y 9d · 10 January 2025 · 10 days ago');
  expect(await screen.findByText(/walked alone between 8.2 and 17.6 months/)).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await owner.entries('milestone')).toMatchObject([
      { date: '2025-01-10', photoId: expect.any(String) },
    ]),
  );
});

test('a day that has come is saved in one tap, and deleted with Undo', async () => {
  const owner = await ownerWithBaby(server.url);
  await openPhone({ email: owner.email, time: '2024-04-09T10:00:00Z' });
  await go('/milestones/upcoming');
  await press('Save as a milestone');
  await press('Open the milestone');
  await press('Delete');
  expect(await screen.findByRole('button', { name: 'Save as a milestone' })).toBeOnTheScreen();
  await press('Undo');
  expect(await screen.findByRole('button', { name: 'Open the milestone' })).toBeOnTheScreen();
});
