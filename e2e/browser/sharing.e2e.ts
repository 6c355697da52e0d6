import { blockApi, button, expect, field, signIn, tab, test, text } from '../support/browser';
import { change, ownerWithBaby } from '../support/caller';
import { photoFiles, pickPhotos } from '../support/photos';
import { jpeg } from '../support/pictures';

const dialog = (page) => page.getByRole('dialog');

async function addMilestone(page, title, picture?) {
  await page.goto('/milestones/new');
  await field(page, 'Title').fill(title);
  if (picture) {
    await pickPhotos(page, [picture]);
    await expect(button(page, 'Remove photo')).toBeVisible();
  }
  await button(page, 'Save').click();
  await expect(page).not.toHaveURL('/milestones/new');
}

test('the sync screen shows what waits, and afterwards what gave way to a newer edit', async ({
  openPhone,
  owner,
}) => {
  const fields = { babyId: owner.babyId, title: 'First smile', date: '2024-02-12' };
  const smile = change('milestone', fields, { updatedAt: '2024-02-12T10:00:00.000Z' });
  await owner.store([smile]);
  const page = await openPhone({ email: owner.email, time: '2024-03-06T10:00:00Z' });
  const reconnect = await blockApi(page);
  await page.goto(`/milestones/edit/${smile.id}`);
  await field(page, 'Title').fill('<b>A grin</b>');
  await button(page, 'Save').click();
  await expect(page).not.toHaveURL(/edit/);
  await page.goto('/');
  await button(page, 'pending sync').click();
  await expect(text(page, 'The server cannot be reached')).toBeVisible();
  await expect(text(page, /^Last synced 6 March 2024, 10:0\d/)).toBeVisible();
  await expect(page.getByRole('main')).toContainText('Waiting to be sentMilestones1');

  await owner.store([
    { ...smile, updatedAt: '2024-03-07T10:00:00.000Z', payload: { ...fields, title: 'A laugh' } },
  ]);
  await button(page, 'Back').click();
  await reconnect();
  await expect(page.getByRole('status')).toContainText('A change was not kept.');
  await button(page, 'Synced, 1 not kept').click();
  await expect(text(page, 'Everything is synced')).toBeVisible();
  await expect(text(page, '<b>A grin</b>')).toBeVisible();
  await button(page, 'Dismiss').click();
  await button(page, 'Back').click();
  await expect(button(page, 'Synced')).toBeVisible();
});

test('a new phone shows how far the restore is, and carries on after a restart', async ({
  openPhone,
  owner,
}) => {
  const feed = { babyId: owner.babyId, type: 'formula', time: '2024-03-06T09:00:00.000Z', ml: 90 };
  await owner.store(Array.from({ length: 3999 }, () => change('record', feed)));
  const page = await openPhone();
  const laterPages = /\/sync\?since=[^&]/;
  await page.route(laterPages, (route) => route.abort());
  await signIn(page, owner.email);
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '50');
  await expect(text(page, 'Waiting for the server')).toBeVisible();
  await button(page, 'Use the app meanwhile').click();
  await expect(page.getByRole('heading', { name: 'Mia' })).toBeVisible();

  const fromTheStart = [];
  page.on('request', (request) => request.url().includes('since=&') && fromTheStart.push(request.url()));
  await page.reload();
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '50');
  await page.unroute(laterPages);
  await expect(tab(page, 'Home')).toBeVisible();
  expect(fromTheStart).toEqual([]);
});

test('signing out warns of what is unsent, and the next account sees and sends nothing of it', async ({
  openPhone,
  owner,
  server,
}) => {
  const page = await openPhone({ email: owner.email });
  const reconnect = await blockApi(page);
  await addMilestone(page, 'Private words', await jpeg({ width: 400, height: 300 }));
  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await expect(dialog(page)).toContainText('has not yet sent 1 change and 1 photo, which would be lost');
  await button(page, 'Sign out anyway').click();
  await expect(page).toHaveURL('/sign-in');
  await expect.poll(() => photoFiles(page, owner.userId)).toEqual([]);
  await reconnect();

  const sent = [];
  page.on('request', (request) => sent.push(request.postData()));
  const next = await ownerWithBaby(server.url, { name: 'Leo' });
  for (const [user, baby] of [
    [next, 'Leo'],
    [owner, 'Mia'],
  ] as const) {
    await signIn(page, user.email);
    await expect(page.getByRole('heading', { name: baby })).toBeVisible();
    await expect(button(page, 'Synced')).toBeVisible();
    await tab(page, 'Milestones').click();
    await expect(page.locator('body')).not.toContainText('Private words');
    await tab(page, 'More').click();
    await button(page, /^Settings/).click();
    await button(page, 'Sign out').click();
    await button(dialog(page), 'Sign out').click();
  }
  expect(sent.join()).not.toContain('Private words');
});

test('a sign-in that the server ends keeps unsent changes for the next one', async ({ openPhone, owner }) => {
  const page = await openPhone({ email: owner.email });
  const reconnect = await blockApi(page);
  await addMilestone(page, 'First smile');
  await page.evaluate(() => {
    const stale = { ...JSON.parse(localStorage.credentials), accessToken: 'old', refreshToken: 'old' };
    localStorage.credentials = JSON.stringify(stale);
  });
  await page.reload();
  await reconnect();
  await expect(page).toHaveURL('/sign-in');
  expect(await owner.entries('milestone')).toEqual([]);
  await signIn(page, owner.email);
  await expect.poll(() => owner.entries('milestone')).toMatchObject([{ title: 'First smile' }]);
});

test('a second tab is told to close the first, which keeps working', async ({ openPhone, owner }) => {
  const page = await openPhone({ email: owner.email });
  const second = await page.context().newPage();
  await second.goto('/');
  await expect(text(second, 'If the app is open in another tab, close that one.')).toBeVisible();
  await second.close();
  await addMilestone(page, 'First smile');
  await expect.poll(() => owner.entries('milestone')).toHaveLength(1);
});
