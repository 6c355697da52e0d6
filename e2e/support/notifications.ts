import { expect, type Page } from '@playwright/test';

/**
 * Headless Chromium shows no notifications, so the page gets a Notification that keeps what it is given.
 * Calls to SQLite's worker are counted, so that `moveClock` can tell when the scheduler has finished.
 */
export async function catchNotifications(page: Page, answer = 'granted') {
  await page.addInitScript(`
    window.notified = [];
    window.Notification = class {
      static get permission() { return sessionStorage.permission ?? 'default'; }
      static async requestPermission() { return (sessionStorage.permission = '${answer}'); }
      constructor(title, { body }) {
        Object.assign(this, { title, body, at: new Date().toTimeString().slice(0, 5) });
        notified.push(this);
      }
      close() {}
    };
    window.database = { asked: 0, answered: 0 };
    window.Worker = class extends Worker {
      constructor(...given) {
        super(...given);
        this.addEventListener('message', () => database.answered++);
      }
      postMessage(...given) {
        database.asked++;
        super.postMessage(...given);
      }
    };`);
  await page.reload();
  return {
    list: () =>
      page.evaluate<{ title: string }[]>('notified.map(({ at, title, body }) => ({ at, title, body }))'),
    tapLast: () => page.evaluate('notified.at(-1).onclick()'),
  };
}

/** Runs what the page has put off, until a second passes in which it does not touch its database. */
async function settle(page: Page) {
  let calls;
  do {
    await expect.poll(() => page.evaluate('database.asked - database.answered')).toBe(0);
    calls = await page.evaluate('database.asked');
    await page.clock.runFor(1000);
  } while (calls !== (await page.evaluate('database.asked')));
}

/** Sets the clock of a page whose notifications are caught, and lets the page notice. */
export async function moveClock(page: Page, time: string) {
  await settle(page);
  await page.clock.setSystemTime(new Date(time));
  await page.clock.runFor(2000);
}
