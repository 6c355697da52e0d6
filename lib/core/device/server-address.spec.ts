import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test, vi } from 'vitest';
import { serverAddress } from './server-address';

const constants = vi.hoisted(() => ({ expoConfig: {} }));
vi.mock('expo-constants', () => ({ default: constants }));

const PRINT_CONFIG = `console.log(JSON.stringify(require('expo/config').getConfig('.', { isPublicConfig: true }).exp))`;

/** The address that the app gets from the real app config. Expo's development server adds `hostUri`. */
async function addressWith(settings, hostUri?) {
  const env = { ...process.env, SERVER_URL: '', PORT: '', ...settings };
  const { stdout } = await promisify(execFile)(process.execPath, ['-e', PRINT_CONFIG], { env });
  constants.expoConfig = { ...JSON.parse(stdout), hostUri };
  return serverAddress();
}

test("in development the server is on the computer that serves the app, at the server's own port", async () => {
  expect(await addressWith({}, '192.168.1.20:8081')).toBe('http://192.168.1.20:8080');
  expect(await addressWith({ PORT: '9000' }, '[fd00::1]:8081')).toBe('http://[fd00::1]:9000');
});

test('SERVER_URL comes first', async () => {
  const SERVER_URL = 'https://baby.example.org';
  expect(await addressWith({ SERVER_URL }, '192.168.1.20:8081')).toBe(SERVER_URL);
});

test('a SERVER_URL that is no address stops the build', async () => {
  await expect(addressWith({ SERVER_URL: 'baby.example.org:8080' })).rejects.toThrow('SERVER_URL must be');
});
