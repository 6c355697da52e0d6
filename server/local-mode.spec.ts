import { once } from 'node:events';
import { get } from 'node:http';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { call, signedInUser } from '@/e2e/support/caller';
import { freshData } from '@/e2e/support/fresh-data';
import { startServer } from '@/e2e/support/server';
import { readSettings } from './settings';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

async function statusWith(headers) {
  const [response] = await once(get(`${server.url}/health`, { headers }), 'response');
  return response.resume().statusCode;
}

describe('local mode', () => {
  it('takes any address with code 000000, and gives an account the same tokens each time', async () => {
    const verify = (email, code) => call(server.url, 'POST', '/auth/verify', { email, code });
    expect((await verify('ann@example.com', '123456')).status).toBe(400);
    const { body: first } = await verify('ann@example.com', '000000');
    expect(first.isNewUser).toBe(true);
    expect((await verify(' Ann@Example.com ', '000000')).body).toEqual({ ...first, isNewUser: false });
    expect(first).toMatchObject((await call(server.url, 'POST', '/auth/refresh', first)).body);
    expect((await verify('bo@example.com', '000000')).body.accessToken).not.toBe(first.accessToken);
  });

  it('listens on loopback whatever HOST says, and has a folder of its own', () => {
    expect(readSettings('local', { HOST: '0.0.0.0' }).host).toBe('127.0.0.1');
    const folders = (['local', 'phone', 'serve'] as const).map((mode) => readSettings(mode, {}).dataDir);
    expect(new Set(folders).size).toBe(3);
  });

  it.each([
    [{ host: 'localhost:8080' }, 200],
    [{ host: '[::1]:8080' }, 200],
    [{ host: 'example.com' }, 403],
    [{ host: '127.0.0.1.example.com' }, 403],
    [{ host: 'localhost.example.com:8080' }, 403],
    [{ 'x-forwarded-for': '127.0.0.1' }, 403],
    [{ 'x-forwarded-host': 'localhost' }, 403],
    [{ forwarded: 'for=127.0.0.1' }, 403],
    [{ 'x-real-ip': '127.0.0.1' }, 403],
    [{ via: '1.1 proxy' }, 403],
  ])('answers %j with %i', async (headers, status) => expect(await statusWith(headers)).toBe(status));

  it('hands its database to a real server, which refuses its tokens, and never gets it back', async () => {
    const { env, remove } = await freshData();
    onTestFinished(remove);
    const local = await startServer(env);
    const { tokens } = await signedInUser(local.url);
    await local.stop();

    const real = await startServer(env, 'phone');
    expect((await call(real.url, 'GET', '/account', undefined, tokens.accessToken)).status).toBe(401);
    await real.stop();
    await expect(startServer(env)).rejects.toThrow('A real server has opened this database');
  });
});
