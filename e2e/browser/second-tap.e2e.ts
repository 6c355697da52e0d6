import type { Locator } from '@playwright/test';
import { DAY_MS } from '../../domain/calendar';
import { button, expect, field, test, text } from '../support/browser';
import { change } from '../support/caller';

/** Taps twice in one place, the second time once the screen has changed. The page's clock stands still between them. */
async function tapTwice(control: Locator, changed: () => Promise<unknown>, across = 0.5) {
  const page = control.page();
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const tap = () => page.touchscreen.tap(x + width * across, y + height / 2);
  await page.evaluate(() => {
    const now = performance.now();
    performance.now = () => now;
    addEventListener(
      'click',
      (window.freeze = (event) => Object.defineProperty(event, 'timeStamp', { value: now })),
      true,
    );
  });
  await tap();
  await changed();
  await tap();
  // Again as on a phone, where nothing covers the spot.
  await page.evaluate(() =>
    document.querySelector('body > div[style*="2147483647"]')?.setAttribute('hidden', ''),
  );
  await tap();
  await page.evaluate(() => {
    delete performance.now;
    removeEventListener('click', window.freeze, true);
  });
}

test('a second tap does nothing to what the first one moved under the finger', async ({
  openPhone,
  owner,
}) => {
  const memo = (words, hour) =>
    change('memo', {
      familyId: owner.family.id,
      text: words,
      done: false,
      dueAt: `2099-01-01T0${hour}:00:00Z`,
    });
  await owner.store(['Wipes', 'Bibs', 'Drops'].map(memo));
  const page = await openPhone({ email: owner.email, path: '/memos', hasTouch: true });
  const boxes = page.getByRole('checkbox');
  await tapTwice(boxes.first(), () => expect(boxes.first()).toHaveAccessibleName('Bibs'));
  await page.getByRole('checkbox', { name: 'Drops' }).click();
  await expect(page.getByRole('checkbox', { name: 'Drops' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Bibs' })).not.toBeChecked();

  await page.goto('/record/new/formula');
  await field(page, 'Amount').fill('90');
  const timeline = page.getByRole('heading', { name: 'Timeline' });
  await tapTwice(button(page, 'Save'), () => expect(timeline).toBeVisible(), 0.95);
  await expect(page).toHaveURL('/timeline');

  await page.goto('/membership');
  await tapTwice(button(page, 'Join for a month'), () => expect(text(page, /^Member$/)).toBeVisible());
  await page.goto('/settings');
  const { user } = (await owner.send('GET', '/account')).body;
  expect(Date.parse(user.memberUntil) - Date.now()).toBeLessThan(32 * DAY_MS);

  const dialog = page.getByRole('dialog');
  await button(page, /^Mia, Born/).click();
  await tapTwice(button(page, 'Delete Mia'), () => expect(dialog).toBeVisible());
  await field(page, 'Type Mia to confirm').fill('Mi');
  await expect(dialog).toBeVisible();
});
