import { act, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { AppState, Linking, Platform } from 'react-native';
import { change, coCaregiver, ownerWithBaby } from '../support/caller';
import { startActivityAsync } from './stand-ins/expo-intent-launcher';
import { requestPermissionsAsync, scheduleNotificationAsync, system } from './stand-ins/expo-notifications';
import { go, openPhone, press, server, setClock, type } from './support/phone';

const at = (clock) => `2024-03-06T${clock}:00.000Z`;
const old = { updatedAt: '2024-01-01T00:00:00.000Z' };
const feed = (babyId, clock) => change('record', { babyId, type: 'formula', time: at(clock), ml: 90 }, old);
const memo = ({ family }, text, dueAt) =>
  change('memo', { familyId: family.id, text, dueAt, done: false }, old);
const everyTwoHours = ({ userId }, babyId) =>
  change('reminder', { babyId, userId, intervalMin: 120, enabled: true }, old);
const edited = (entry, fields, rest = {}) => ({
  ...entry,
  updatedAt: at('00:00'),
  payload: { ...entry.payload, ...fields },
  ...rest,
});

const reschedule = () => act(jest.requireActual('@/lib/reminders/scheduler').rescheduleReminders);
const comeToForeground = () =>
  act(async () => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, tell]) => tell('active')));

/** What waits on the phone, soonest first, as [time in UTC, title]. */
const pending = () =>
  [...system.pending.values()]
    .sort((a, b) => a.trigger.date - b.trigger.date)
    .map(({ trigger, content }) => [new Date(trigger.date).toISOString().slice(0, 16), content.title]);
const expectPending = (expected) => waitFor(() => expect(pending()).toEqual(expected));
const expectFeedAt = (clock) => expectPending([[`2024-03-06T${clock}`, 'Time to feed Mia']]);

/** A phone at 10:30 whose reminder counts two hours from a feed at 10:00. */
async function phoneWithReminder(more = (_owner) => []) {
  const owner = await ownerWithBaby(server.url);
  const lastFeed = feed(owner.babyId, '10:00');
  await owner.store([lastFeed, everyTwoHours(owner, owner.babyId), ...more(owner)]);
  await openPhone({ email: owner.email, time: at('10:30') });
  await screen.findByText('Next feed reminder: 12:00');
  return { ...owner, lastFeed };
}

beforeEach(() => {
  system.reset();
  system.permission = 'granted';
});

test('a 2 h reminder follows a feed at 10:00 to 12:00, and one at 11:00 to 13:00', async () => {
  system.permission = 'undetermined';
  const owner = await ownerWithBaby(server.url);
  await openPhone({ email: owner.email, time: at('09:00') });
  await press('Set a feeding reminder');
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  await press('Feeding reminder', 'switch');
  await press('2 h', 'radio');

  for (const [clock, due] of [
    ['10:00', '12:00'],
    ['11:00', '13:00'],
  ]) {
    setClock(at(clock));
    await go('/record/new/formula');
    await type('Amount', '120');
    await press('Save');
    await expectFeedAt(due);
  }
  expect(system.pending.get(`feed:${owner.babyId}`)).toMatchObject({
    content: {
      body: 'The last feed that this phone knows of began at 11:00.',
      sound: true,
      interruptionLevel: 'timeSensitive',
    },
    trigger: { type: 'date', channelId: 'feeds' },
  });
  expect(await system.handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test("the reminder follows the family's latest feed, and no other", async () => {
  const owner = await phoneWithReminder();
  const partner = await coCaregiver(server.url, owner.family);
  const { babyId } = owner;
  const breastfeed = change(
    'record',
    { babyId, type: 'breast', time: at('10:05'), endTime: at('10:30'), leftSec: 1500, rightSec: 0 },
    old,
  );
  await partner.store([feed(babyId, '08:00'), feed(babyId, '23:00'), breastfeed]);
  await expectFeedAt('12:05');
  await partner.store([edited(breastfeed, {}, { deleted: true })]);
  await expectFeedAt('12:00');
  await partner.store([
    change('timer', { babyId, type: 'breast', stretches: [{ side: 'left', from: at('10:29') }] }),
  ]);
  await expectFeedAt('12:29');

  await press('Next feed reminder: 12:29');
  await press('Feeding reminder', 'switch');
  await expectPending([]);
});

test('a delayed alarm is left to ring, nothing is set late, and a feed takes the shown reminder away', async () => {
  const owner = await phoneWithReminder();
  await expectFeedAt('12:00');
  setClock(at('12:10'));
  await reschedule();
  await expectFeedAt('12:00');
  system.deliver();
  await reschedule();
  expect([system.pending.size, system.shown.size]).toEqual([0, 1]);
  await screen.findByText('Feed due since 12:00');

  await owner.store([feed(owner.babyId, '12:05')]);
  await expectFeedAt('14:05');
  await waitFor(() => expect(system.shown.size).toBe(0));
});

test('coming days are off until switched on, and follow edits and a corrected birth date', async () => {
  const owner = await ownerWithBaby(server.url, { birthDate: '2022-06-10' });
  const steps = change('milestone', { babyId: owner.babyId, title: 'First steps', date: '2023-05-20' }, old);
  await owner.store([steps]);
  await openPhone({ email: owner.email, time: at('10:00'), path: '/reminders' });
  await reschedule();
  expect(pending()).toEqual([]);

  await press('Remind me of coming days', 'switch');
  await press('An hour later');
  await press('1 day', 'checkbox');
  // London is on UTC+1 in summer.
  await expectPending([
    ['2024-05-19T09:00', 'Mia: First steps, 1st anniversary'],
    ['2024-05-20T09:00', 'Mia: First steps, 1st anniversary'],
    ['2024-06-09T09:00', 'Mia: 2nd birthday'],
    ['2024-06-10T09:00', 'Mia: 2nd birthday'],
    ['2025-03-04T10:00', 'Mia: Day 1,000'],
    ['2025-03-05T10:00', 'Mia: Day 1,000'],
  ]);
  expect([...system.pending.values()].map(({ content }) => content.body)).toEqual(
    expect.arrayContaining(['Tomorrow, 10 June 2024', 'Today, 10 June 2024']),
  );

  await press('1 day', 'checkbox');
  const [{ id, ...baby }] = await owner.entries('baby');
  await owner.store([
    edited(steps, { anniversary: false }),
    change('baby', { ...baby, name: 'Mila', birthDate: '2022-07-10' }, { id }),
  ]);
  await expectPending([['2024-07-10T09:00', 'Mila: 2nd birthday']]);
});

test('a deleted baby has no reminders until it is brought back', async () => {
  const owner = await phoneWithReminder();
  await waitFor(() => expect(pending()).toHaveLength(1));
  const [{ id, ...baby }] = await owner.entries('baby');
  await owner.store([change('baby', { ...baby, removedAt: at('10:30') }, { id, updatedAt: at('10:30') })]);
  await expectPending([]);
  await press('Bring back Mia');
  await waitFor(() => expect(pending()).toMatchObject([[expect.any(String), 'Time to feed Mia']]));
});

test('of more than 64, the feed and the soonest are kept, and a new feed sets only one again', async () => {
  const minutesOn = (minutes) => new Date(Date.parse(at('10:40')) + minutes * 60_000).toISOString();
  const owner = await phoneWithReminder((user) =>
    Array.from({ length: 70 }, (_, n) => memo(user, `Memo ${n}`, minutesOn(n))),
  );
  const titles = () => pending().map(([, title]) => title);
  const memos = (from, to) => Array.from({ length: to - from }, (_, n) => `Memo ${from + n}`);
  await waitFor(() => expect(titles()).toEqual([...memos(0, 63), 'Time to feed Mia']));

  scheduleNotificationAsync.mockClear();
  await owner.store([feed(owner.babyId, '10:20')]);
  await waitFor(() => expect(pending().at(-1)).toEqual(['2024-03-06T12:20', 'Time to feed Mia']));
  expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1);

  setClock('2024-03-06T10:49:05Z');
  system.deliver();
  await comeToForeground();
  await waitFor(() => expect(titles()).toEqual([...memos(10, 70), 'Time to feed Mia']));
});

test('a Save does not wait for the scheduler, and a failed call is tried again', async () => {
  const owner = await ownerWithBaby(server.url);
  await openPhone({ email: owner.email, time: at('10:00'), path: '/memos/new' });
  let fail;
  scheduleNotificationAsync.mockImplementationOnce(() => new Promise((_, reject) => (fail = reject)));
  await type('Memo', 'Call the midwife');
  await press('Due time', 'switch');
  await press('Save');
  await waitFor(() => expect(fail).toBeDefined());
  await screen.findByRole('checkbox', { name: 'Call the midwife', checked: false });

  fail(new Error('The system is busy.'));
  await expectPending([['2024-03-06T11:00', 'Call the midwife']]);
  await press('Call the midwife', 'checkbox');
  await expectPending([]);
});

test('a refusal shows the banner, which leads to the settings and goes once they allow it', async () => {
  Object.assign(system, { permission: 'undetermined', answer: 'denied' });
  await phoneWithReminder();
  await press('Allow notifications');
  await press('Open settings');
  expect(screen.getByText(/^Notifications are off for this app/)).toBeOnTheScreen();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(pending()).toEqual([]);

  system.permission = 'granted';
  await comeToForeground();
  await expectFeedAt('12:00');
  expect(screen.queryByText(/^Notifications are off/)).toBeNull();
});

test('Android 14 is led to the alarm setting, and the reminder is then set again', async () => {
  Constants.expoConfig.android = { package: 'app.babygrowthlog' };
  const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34 as never);
  await phoneWithReminder();
  await expectFeedAt('12:00');
  await press('Next feed reminder: 12:00');
  await screen.findByText('Interval');
  if (Platform.OS === 'android') {
    await press('Allow alarms and reminders');
    await waitFor(() => expect(scheduleNotificationAsync).toHaveBeenCalledTimes(2));
    expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
      data: 'package:app.babygrowthlog',
    });
    await press('Cancel');
    await press('Allow alarms and reminders');
    await press('Yes, it is on');
  }
  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Allow alarms and reminders' })).toBeNull(),
  );
  version.mockRestore();
});

test("a tap opens its own baby's screen, also when it launches the app", async () => {
  const owner = await ownerWithBaby(server.url);
  const twin = change(
    'baby',
    { familyId: owner.family.id, name: 'Noah', sex: 'boy', birthDate: '2024-01-02' },
    old,
  );
  await owner.store([twin, feed(twin.id, '10:00'), everyTwoHours(owner, twin.id)]);
  await openPhone({ email: owner.email, time: at('10:30'), path: '/reminders' });
  await press('Remind me of coming days', 'switch');
  const find = (title) =>
    waitFor(() => {
      const request = [...system.pending.values()].find(({ content }) => content.title === title);
      expect(request).toBeDefined();
      return request;
    });
  const [feedNoah, dayOfMia] = [await find('Time to feed Noah'), await find('Mia: Day 100')];

  await act(async () => system.tap(feedNoah));
  await screen.findByText('2m 4d · Day 65');

  screen.unmount();
  system.tap(dayOfMia);
  await openPhone();
  await screen.findByText(/9 April 2024/);
  await press('Back');
  await screen.findByText('2m 5d · Day 66');
  expect(system.lastResponse).toBeNull();
});

test('signing out removes what waits and what shows', async () => {
  await phoneWithReminder((owner) => [memo(owner, 'Wipes', at('10:45'))]);
  await waitFor(() => expect(system.pending.size).toBe(2));
  setClock(at('10:46'));
  system.deliver();
  await act(jest.requireActual('@/lib/startup/lifecycle').signOut);
  await reschedule();
  expect([system.pending.size, system.shown.size]).toEqual([0, 0]);
});

test("when the owner deletes the account, the co-caregiver's notifications go", async () => {
  const owner = await ownerWithBaby(server.url);
  const partner = await coCaregiver(server.url, owner.family);
  await partner.store([
    feed(owner.babyId, '10:00'),
    everyTwoHours(partner, owner.babyId),
    memo(owner, 'Wipes', at('10:45')),
  ]);
  await openPhone({ email: partner.email, time: at('10:30') });
  await waitFor(() => expect(system.pending.size).toBe(2));
  setClock(at('10:46'));
  system.deliver();

  await owner.send('DELETE', '/account');
  await screen.findByRole('button', { name: 'Create family' });
  await waitFor(() => expect([system.pending.size, system.shown.size]).toEqual([0, 0]));
});

test("a partner's daily dose reminds this phone, until the next dose moves it or it is turned off", async () => {
  const owner = await ownerWithBaby(server.url);
  const partner = await coCaregiver(server.url, owner.family);
  const dose = { babyId: owner.babyId, type: 'medicine', name: 'Vitamin D', remind: 'daily' };
  await partner.store([change('record', { ...dose, time: '2024-03-05T08:00:00.000Z' }, old)]);
  await openPhone({ email: owner.email, time: at('07:00') });
  await waitFor(() => expect(pending()).toHaveLength(7));
  expect(pending()[0]).toEqual(['2024-03-06T08:00', 'Reminder for Mia: Vitamin D']);
  expect(system.channels.has('doses')).toBe(Platform.OS === 'android');

  setClock(at('10:00'));
  system.deliver();
  await reschedule();
  expect(system.shown.size).toBe(1);
  await go('/record/new/medicine');
  await screen.findByRole('radio', { name: 'Vitamin D' });
  await type('Name', 'vitamin d');
  await screen.findByText('Last dose: 26 h ago');
  await press('Save');
  await waitFor(() => expect(system.shown.size).toBe(0));
  expect(pending()[0]).toEqual(['2024-03-07T10:00', 'Reminder for Mia: vitamin d']);

  await go('/reminders');
  await press('Turn off the reminder of vitamin d');
  await expectPending([]);
  await press('Undo');
  await waitFor(() => expect(pending()).toHaveLength(7));
});
