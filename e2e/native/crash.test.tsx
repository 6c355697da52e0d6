import RedeliveryLoop from '@bugsnag/delivery-expo/redelivery';
import { screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { ownerWithBaby } from '../support/caller';
import { outside } from './stand-ins/@react-native-community+netinfo';
import { go, openPhone, press, server } from './support/phone';

// Bugsnag's own library runs here. It needs these few calls beyond those that the app makes.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  CryptoDigestAlgorithm: {},
  digestStringAsync: async () => 'digest',
}));
jest.mock('expo-secure-store', () => ({
  ...jest.requireActual('expo-secure-store'),
  getItem: () => null,
  setItem() {},
}));

const mockNote = 'Mia spat up\n  at Grandma 10:30';
jest.mock('@/lib/memos/memos', () => ({
  ...jest.requireActual('@/lib/memos/memos'),
  useMemos() {
    throw new RangeError(mockNote, { cause: { note: mockNote } });
  },
}));

const reports = [];
const bugsnag = createServer(async (request, response) => {
  reports.push({ key: request.headers['bugsnag-api-key'], body: await json(request) });
  response.end();
});

beforeAll(() => once(bugsnag.listen(0, '127.0.0.1'), 'listening'));
beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation();
});
// Bugsnag looks for undelivered reports for ever, which would keep the process alive.
jest.spyOn(RedeliveryLoop.prototype, 'start').mockImplementation();
afterAll(() => void bugsnag.close());

async function crashAndReturn() {
  await go('/memos');
  await screen.findByText('This screen ran into a problem');
  await press('Go to Home');
  await screen.findByRole('heading', { name: 'Mia' });
}

test('without a key, Bugsnag stays off and a crashed screen leads back', async () => {
  await openPhone({ email: (await ownerWithBaby(server.url)).email });
  await crashAndReturn();
  expect(jest.requireActual('@bugsnag/expo').isStarted()).toBe(false);
});

test('a report names the user and the place, holds nothing that was typed, and blocks nothing', async () => {
  const address = `http://127.0.0.1:${(bugsnag.address() as AddressInfo).port}`;
  const apiKey = 'a'.repeat(32);
  Constants.expoConfig.extra = { bugsnag: { apiKey, endpoints: { notify: address, sessions: address } } };
  jest.requireActual('@/lib/core/device/crash-reports').startCrashReports();
  const owner = await ownerWithBaby(server.url);
  await openPhone({ email: owner.email });
  await crashAndReturn();

  await waitFor(() => expect(reports).toHaveLength(1));
  const [event] = reports[0].body.events;
  expect(reports[0].key).toBe(apiKey);
  expect(event.user).toEqual({ id: owner.userId });
  expect(outside.calls).toBe(0);
  expect(event.breadcrumbs).toEqual([]);
  expect(event.exceptions[0].errorClass).toBe('RangeError');
  expect(event.exceptions[0].stacktrace[0].method).toContain('useMemos');
  expect(JSON.stringify(reports)).not.toMatch(new RegExp(`Mia|spat|Grandma|${owner.email}`));

  bugsnag.close();
  bugsnag.closeAllConnections();
  await crashAndReturn();
});
