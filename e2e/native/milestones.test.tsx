import { screen, waitFor } from '@testing-library/react-native';
import { ownerWithBaby } from '../support/caller';
import { jpeg } from '../support/pictures';
import { File } from './stand-ins/expo-file-system';
import { chosen, launchImageLibraryAsync } from './stand-ins/expo-image-picker';
import { system } from './stand-ins/expo-notifications';
import { shareAsync } from './stand-ins/expo-sharing';
import { go, openPhone, press, server, setClock, type } from './support/phone';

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

test('a plan reaches the share sheet and the reminders, whose tap leads to confirming it', async () => {
  const owner = await ownerWithBaby(server.url);
  await openPhone({ email: owner.email, time: '2024-03-06T10:00:00Z', path: '/milestones/upcoming' });
  await press('Plan a day');
  await type('Title', 'Check-up');
  await press('Save');
  await press('Open the plan');
  await press('Add to a calendar');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [uri, options] = shareAsync.mock.calls[0];
  expect(options).toMatchObject({ mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' });
  expect(await new File(uri).text()).toContain('SUMMARY:Mia: Check-up\r\nDTSTART;VALUE=DATE:20240307\r\n');

  await press(/^Remind me/);
  await press('Remind me of coming days', 'switch');
  const reminder = () =>
    [...system.pending.values()].find(({ content }) => content.title === 'Mia: Check-up');
  await waitFor(() => expect(new Date(reminder()?.trigger.date)).toEqual(new Date('2024-03-07T09:00:00Z')));

  screen.unmount();
  setClock('2024-03-07T09:05:00Z');
  system.tap(reminder());
  await openPhone();
  await press('It happened');
  expect(await screen.findByText('Day 67')).toBeOnTheScreen();
  await press('Undo');
  expect(await screen.findByRole('button', { name: 'Next week' })).toBeOnTheScreen();
});
