import { addSampleFamily } from '../../scripts/sample/family';
import { expectAccessible } from '../support/accessibility';
import { button, expect, signIn, tab, test } from '../support/browser';
import { newEmail, signedInUser } from '../support/caller';
import { everyRoute, LIST_ROUTES } from '../support/routes';

async function visit(page, routes) {
  for (const route of routes) {
    // The app first holds a call open after the screen has read its entries.
    const settled = page.waitForRequest(/\/sync\?.*wait=[1-9]/);
    await page.goto(route);
    await settled;
    await expectAccessible(page, route);
  }
}

test.describe.configure({ timeout: 600_000 });

const SHARDS = 3;

for (let run = 0; run < 2 * SHARDS; run++) {
  const [largeText, shard] = [run >= SHARDS, run % SHARDS];
  test(`every screen is accessible${largeText ? ' with large text' : ''}, part ${shard + 1}`, async ({
    openPhone,
    server,
  }) => {
    const size = {
      ageDays: 363,
      records: 60,
      milestones: 12,
      diary: 3,
      ledger: 30,
      memos: 4,
      photoShare: 1,
      plan: true,
      seed: 1,
    };
    const { email } = await addSampleFamily(server.url, newEmail(), size);
    const page = await openPhone({ email, viewport: { width: 360, height: 740 }, path: '/settings' });
    if (largeText) await page.getByRole('switch', { name: 'Large text' }).click();
    await page.getByRole('switch', { name: 'Large text', checked: largeText }).waitFor();
    if (shard === 0) await expectAccessible(page, '/settings');
    const routes = await everyRoute(await signedInUser(server.url, email));
    await visit(
      page,
      routes.filter((_, index) => index % SHARDS === shard),
    );
  });
}

test('signing in, empty screens and a dialog are accessible', async ({ openPhone, owner }) => {
  const newcomer = await openPhone();
  await button(newcomer, 'Send code').click();
  await expectAccessible(newcomer, '/sign-in');
  await signIn(newcomer, newEmail());
  await button(newcomer, 'Create family').click();
  await expectAccessible(newcomer, '/setup');

  const page = await openPhone({ email: owner.email });
  await visit(page, [...LIST_ROUTES, '/settings/babies/new', '/settings']);
  await button(page, 'Delete account').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectAccessible(page, 'the dialog');
});

test('the keyboard reaches no control of a screen that another covers', async ({ openPhone, owner }) => {
  const page = await openPhone({ email: owner.email });
  async function namesReached() {
    const names = [];
    for (let press = 0; press < 40; press++) {
      await page.keyboard.press('Tab');
      names.push(await page.evaluate(() => document.activeElement.ariaLabel));
    }
    return names;
  }

  await tab(page, 'Milestones').click();
  const onTheTab = await namesReached();
  expect(onTheTab).toContain('Timeline');
  expect(onTheTab).not.toContain('Formula');

  await button(page, 'Add a milestone').click();
  await expect(button(page, 'Save')).toBeVisible();
  const onTheForm = await namesReached();
  expect(onTheForm).toContain('Back');
  for (const name of ['Timeline', 'Formula', 'Add a milestone']) expect(onTheForm).not.toContain(name);
});

test('dark mode is followed while a library keeps reading the setting', async ({ openPhone, owner }) => {
  const page = await openPhone({ email: owner.email });
  await page.addInitScript(() => {
    const make = matchMedia;
    window.matchMedia = (text) => {
      const query = make(text);
      if (!text.includes('dark')) return query;
      // The first is the one that libraries share.
      window.matchMedia = make;
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = () => port2.postMessage(query.matches);
      port2.postMessage(null);
      return query;
    };
  });
  await page.reload();
  await expect(tab(page, 'Home')).toBeVisible();
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.locator('body')).toHaveClass(/t_dark/);
});
