import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { rmSync } from 'node:fs';
import { startServerProcess } from '../../support/server-process';
import { folder } from '../stand-ins/expo-sqlite';

/** Importing this file gives a test file the real server, and signs its phone out after each test. */
export const server = { url: '' };
let stopServer;

// The app's modules read the server's address as they load, so they load after it has started.
const app = () => ({
  ...jest.requireActual('expo-router/testing-library'),
  ...jest.requireActual('expo-router'),
  ...jest.requireActual('@/lib/startup/lifecycle'),
  ...jest.requireActual('@/lib/core/session/state'),
});

beforeAll(async () => {
  const started = await startServerProcess();
  process.env.TEST_SERVER_URL = server.url = started.url;
  stopServer = started.stop;
});

afterEach(async () => {
  const { signOut, useSessionState } = app();
  if (useSessionState.getState().phase === 'signedIn') await act(signOut);
  jest.useRealTimers();
  jest.clearAllMocks();
});

afterAll(async () => {
  await stopServer();
  rmSync(folder, { recursive: true });
});

/** Sets the phone's clock, which then runs on. Timers stay real. */
export function setClock(time) {
  const timers = [
    'setTimeout',
    'clearTimeout',
    'setInterval',
    'clearInterval',
    'setImmediate',
    'clearImmediate',
  ];
  const others = [
    'nextTick',
    'queueMicrotask',
    'hrtime',
    'performance',
    'requestAnimationFrame',
    'cancelAnimationFrame',
  ];
  jest.useFakeTimers({
    now: new Date(time),
    advanceTimers: true,
    doNotFake: [...timers, ...others] as never,
  });
}

export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
export const go = (path) => act(async () => app().router.push(path));

/** Renders the whole app. With `email` it starts signed in and waits for Home; with `path` it goes on from there. */
export async function openPhone({
  email,
  time,
  path,
}: { email?: string; time?: string; path?: string } = {}) {
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  const { ExpoRoot, getMockContext, signIn } = app();
  if (time) setClock(time);
  if (email) await signIn(email, '000000');
  render(<ExpoRoot context={getMockContext('./app')} location="/" />);
  if (!email) return;
  await screen.findByRole('tab', { name: 'Home' });
  if (path) await go(path);
}
