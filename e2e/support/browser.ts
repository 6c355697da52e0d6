import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { call, ownerWithBaby } from './caller';
import { startServerProcess } from './server-process';

export { expect };

const API_PATHS = /^https?:\/\/[^/]+\/(auth|account|family|sync|photos|places|membership|health)(\/|\?|$)/;

export const button = (page: Page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });
export const field = (page: Page, name) => page.getByRole('textbox', { name, exact: true });
export const tab = (page: Page, name) => page.getByRole('tab', { name, exact: true });
/** Screens behind the open one stay in the page, so text is looked for among what shows. */
export const text = (page: Page, words) => page.getByRole('main').getByText(words).filter({ visible: true });

export async function signIn(page: Page, email) {
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send code').click();
  await field(page, 'Code').fill('000000');
  await button(page, 'Sign in').click();
}

/** Cuts the phone off from the API, held calls included. The page itself still reloads. */
export async function blockApi(page: Page) {
  await page.context().route(API_PATHS, (route) => route.abort());
  await page.evaluate(() => window.stop());
  return () => page.context().unroute(API_PATHS);
}

/** The storage of a phone that was closed just after its code was accepted, and so finishes signing in as it starts. */
async function verifiedStorage(origin, email) {
  const { body: tokens } = await call(origin, 'POST', '/auth/verify', { email, code: '000000' });
  return {
    cookies: [],
    origins: [{ origin, localStorage: [{ name: 'verified', value: JSON.stringify(tokens) }] }],
  };
}

type PhoneOptions = BrowserContextOptions & { email?: string; time?: string; path?: string };

export const test = base.extend<
  { openPhone(options?: PhoneOptions): Promise<Page>; owner: Awaited<ReturnType<typeof ownerWithBaby>> },
  { server: Awaited<ReturnType<typeof startServerProcess>> }
>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern to find dependencies
    async ({}, use) => {
      const server = await startServerProcess();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  owner: async ({ server }, use) => use(await ownerWithBaby(server.url)),

  // Each phone is a browser context of its own. With `email` it starts signed in; with `time` its clock is controlled.
  openPhone: async ({ browser, server }, use) => {
    const contexts = [];
    const crashes = [];
    await use(async ({ email, time, path = '/', baseURL = server.url, ...options } = {}) => {
      const storageState = email && (await verifiedStorage(baseURL, email));
      const context = await browser.newContext({ baseURL, storageState, ...options });
      contexts.push(context);
      if (time) await context.clock.install({ time: new Date(time) });
      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error.stack));
      // A phone holds a call open only once it has the family's history.
      const hasHistory = email && page.waitForRequest(/\/sync\?.*wait=[1-9]/, { timeout: 60_000 });
      await Promise.all([page.goto(path), hasHistory]);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});
