import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Share } from 'react-native';
import { change, ownerWithBaby } from '../support/caller';
import { fillDisk } from '../support/full-disk';
import { connect } from '../support/sqlite';
import { BackgroundTaskResult, registeredTasks } from './stand-ins/expo-background-task';
import { system } from './stand-ins/expo-notifications';
import { AFTER_FIRST_UNLOCK, getItemAsync, items, setItemAsync } from './stand-ins/expo-secure-store';
import { folder, opened } from './stand-ins/expo-sqlite';
import { definedTasks } from './stand-ins/expo-task-manager';
import { openPhone, press, server, setClock, type } from './support/phone';

// The entry file would otherwise mount the app.
jest.mock('expo-router/entry', () => ({}));

const sessionState = () => jest.requireActual('@/lib/core/session/state').useSessionState;
const databaseOf = ({ userId }) => path.join(folder, `${userId}.db`);

/** Leaves on the phone what an earlier run of the app would have, with no session open. */
async function signedInEarlier(owner) {
  const { headlessPhone } = jest.requireActual('../support/headless-phone');
  const phone = await headlessPhone(server.url, owner, connect(databaseOf(owner)));
  await phone.sync();
  items.set('credentials', JSON.stringify({ userId: owner.userId, ...owner.tokens }));
  sessionState().setState({ phase: 'starting' });
  return phone;
}

test('tokens live in the secure store, readable while locked, and leave with the data at sign-out', async () => {
  const owner = await ownerWithBaby(server.url);
  await openPhone({ email: owner.email, path: '/settings' });
  const [, stored, options] = setItemAsync.mock.calls.find(([key]) => key === 'credentials');
  expect(JSON.parse(stored)).toMatchObject({ accessToken: owner.tokens.accessToken });
  expect(options).toEqual({ keychainAccessible: AFTER_FIRST_UNLOCK });
  expect([...registeredTasks.values()]).toEqual([{ minimumInterval: 15 }]);

  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await press('Share the code');
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(owner.family.inviteCode) });

  await press('Sign out');
  await screen.findByText('Sign out?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await screen.findByLabelText('E-mail');
  await waitFor(() => expect([...items.keys()]).toEqual([]));
  await waitFor(() => expect(existsSync(databaseOf(owner))).toBe(false));
  expect(registeredTasks.size).toBe(0);
});

test("with no screen, the background task sends what waits and moves the reminder to the partner's feed", async () => {
  setClock('2024-03-06T11:30:00Z');
  system.permission = 'granted';
  const owner = await ownerWithBaby(server.url);
  const { babyId, userId } = owner;
  const phone = await signedInEarlier(owner);
  await phone.create('reminder', { babyId, userId, intervalMin: 120, enabled: true });
  await phone.store.close();
  await owner.store([
    change('record', { babyId, type: 'formula', time: '2024-03-06T11:00:00.000Z', ml: 90 }),
  ]);

  jest.requireActual('@/index');
  const [[name, run]] = definedTasks;
  expect(await run()).toBe(BackgroundTaskResult.Success);
  const due = [...system.pending.values()].map(({ trigger }) => trigger.date);
  expect(due).toEqual([Date.parse('2024-03-06T13:00:00Z')]);
  expect(await owner.entries('reminder')).toHaveLength(1);
  expect(registeredTasks.has(name)).toBe(true);

  await openPhone();
  await screen.findByText(/reminder: 13:00/);
});

test("an account deleted elsewhere takes this phone's copy with it", async () => {
  const owner = await ownerWithBaby(server.url);
  await openPhone({ email: owner.email });
  await owner.send('DELETE', '/account');
  await screen.findByText('Your account has been deleted.');
  expect(existsSync(databaseOf(owner))).toBe(false);
  expect([...items.keys()]).toEqual([]);
});

test('tokens that outlived a reinstall lead to sign-in', async () => {
  const owner = await ownerWithBaby(server.url);
  items.set('credentials', JSON.stringify({ userId: owner.userId, ...owner.tokens }));
  sessionState().setState({ phase: 'starting' });
  await openPhone();
  await screen.findByLabelText('E-mail');
  expect(items.has('credentials')).toBe(false);
});

test('on a full disk Save says so, keeps what was typed, and works once there is room', async () => {
  const owner = await ownerWithBaby(server.url);
  await openPhone({ email: owner.email, path: '/milestones/new' });
  const database = opened.at(-1);
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const free = fillDisk(database);
  await type('Title', 'First smile');
  await type('Note', '🍼'.repeat(2000));
  await press('Save');
  await screen.findByText(/^That could not be saved/);
  logged.mockRestore();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('First smile');

  free();
  await press('Save');
  await waitFor(async () =>
    expect(await owner.entries('milestone')).toMatchObject([{ title: 'First smile' }]),
  );
});

test('a database from a newer release is left untouched, with a message', async () => {
  const owner = await ownerWithBaby(server.url);
  const phone = await signedInEarlier(owner);
  phone.connection.database.pragma('user_version = 99');
  await phone.store.close();
  const before = readFileSync(databaseOf(owner));

  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await openPhone();
  await screen.findByText(/saved by a newer version of the app/);
  logged.mockRestore();
  expect(readFileSync(databaseOf(owner)).equals(before)).toBe(true);
});

test('a keychain that does not answer offers another try', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await (await signedInEarlier(await ownerWithBaby(server.url))).store.close();
  getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed.'));
  await openPhone();
  await screen.findByText(/secure storage did not answer/);
  await press('Try again');
  await screen.findByRole('heading', { name: 'Mia' });
});

test('damage that a screen runs into is named, and fetching everything again keeps what was unsent', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation();
  const owner = await ownerWithBaby(server.url);
  const phone = await signedInEarlier(owner);
  await phone.create('memo', { familyId: owner.family.id, text: 'Unsent', done: false });
  const { database } = phone.connection;
  const size = database.pragma('page_size', { simple: true });
  const { rootpage } = database
    .prepare("SELECT rootpage FROM sqlite_schema WHERE name = 'entries_by_kind'")
    .get();
  await phone.store.close();
  const damaged = readFileSync(databaseOf(owner)).fill(7, (rootpage - 1) * size, rootpage * size);
  writeFileSync(databaseOf(owner), damaged);

  await openPhone();
  await press('Fetch everything again');
  await screen.findByRole('heading', { name: 'Mia' });
  await waitFor(async () => expect(await owner.entries('memo')).toMatchObject([{ text: 'Unsent' }]));
  expect(existsSync(databaseOf(owner))).toBe(true);
  quiet.mockRestore();
});
