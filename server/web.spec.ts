import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { freshData } from '@/e2e/support/fresh-data';
import { buildServer } from './app';
import { readSettings } from './settings';

const SCRIPT = `entry-${'a'.repeat(32)}.js`;

let app, data;
beforeAll(async () => {
  data = await freshData();
  const webDir = data.newFolder();
  mkdirSync(webDir);
  for (const name of ['index.html', SCRIPT]) writeFileSync(path.join(webDir, name), name);
  app = await buildServer({ ...readSettings('phone', { ...data.env, TRUST_PROXY: '127.0.0.1' }), webDir });
});
afterAll(() => app.close().then(data.remove));

const open = (url, headers = {}) => app.inject({ url, headers: { accept: 'text/html', ...headers } });

it("answers each of the app's routes with its page, which no other site may frame or feed scripts", async () => {
  for (const route of ['/', '/milestones/new', '/record/new/weight']) {
    const { body, headers } = await open(route);
    expect([body, headers['cache-control']]).toEqual(['index.html', 'no-cache']);
    expect(headers['content-security-policy']).toMatch(
      /script-src 'self' 'wasm-unsafe-eval';.*frame-ancestors 'none'/,
    );
    expect(headers['x-content-type-options']).toBe('nosniff');
  }
});

it('lets files with a hash in their name be cached for good, and calls never', async () => {
  expect((await open(`/${SCRIPT}`)).headers['cache-control']).toContain('immutable');
  const { statusCode, headers } = await open('/account');
  expect([statusCode, headers['cache-control']]).toEqual([401, 'no-store']);
  expect((await open('/missing.js', { accept: '*/*' })).statusCode).toBe(404);
});

it('asks for TLS from then on only when reached through it', async () => {
  expect((await open('/')).headers).not.toHaveProperty('strict-transport-security');
  expect((await open('/', { 'x-forwarded-proto': 'https' })).headers).toHaveProperty(
    'strict-transport-security',
  );
});

it.each([
  '/%00',
  '/a%00.js',
  `/${'a'.repeat(5000)}`,
  `/${SCRIPT}/below`,
  '/..%2f..%2fserver.db',
  '//',
  '/%5c',
])('refuses the odd path %#', async (url) => {
  const { statusCode } = await open(url, { accept: '*/*' });
  expect([400, 404]).toContain(statusCode);
});
