import type { Page } from '@playwright/test';

/** Headless Chromium shows no notifications, so the page gets a Notification that keeps what it is given. */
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
    };`);
  await page.reload();
  return {
    list: () =>
      page.evaluate<{ title: string }[]>('notified.map(({ at, title, body }) => ({ at, title, body }))'),
    tapLast: () => page.evaluate('notified.at(-1).onclick()'),
  };
}

/** Lets the page do what it has put off, sets its clock, and lets it notice. */
export async function moveClock(page: Page, time: string) {
  await page.clock.runFor(1000);
  await page.clock.setSystemTime(new Date(time));
  await page.clock.runFor(2000);
}
