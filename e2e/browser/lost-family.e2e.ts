import { expectAccessible } from '../support/accessibility';
import { blockApi, button, expect, field, signIn, test as browserTest, text } from '../support/browser';
import { change, coCaregiver, ownerWithBaby, signedInUser } from '../support/caller';
import { freshData } from '../support/fresh-data';
import { pickPhotos } from '../support/photos';
import { jpeg, servedPhoto } from '../support/pictures';
import { steadyPort } from '../support/ports';
import { runCommand, startServerProcess } from '../support/server-process';
import { forgetDepartures } from '../support/stored-data';

const test = browserTest.extend<{
  restorable: { url: string; backUp(): void; restore(): Promise<void>; startOver(): Promise<void> };
}>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern to find dependencies
  restorable: async ({}, use) => {
    const data = await freshData();
    const backup = data.newFolder();
    const PORT = await steadyPort();
    let server = await startServerProcess({ ...data.env, PORT });
    await use({
      url: server.url,
      backUp: () => expect(runCommand(['backup', backup], data.env).status).toBe(0),
      async restore() {
        await server.stop();
        await forgetDepartures(data.env);
        expect(runCommand(['restore', backup, '--replace'], data.env).status).toBe(0);
        server = await startServerProcess({ ...data.env, PORT });
      },
      async startOver() {
        await server.stop();
        server = await startServerProcess({ PORT });
      },
    });
    await server.stop();
    await data.remove();
  },
});

test('an owner whose server starts over signs in again, under another id, and the family comes back with its photos', async ({
  openPhone,
  restorable,
}) => {
  const { url } = restorable;
  const { email, entries } = await ownerWithBaby(url);
  const page = await openPhone({ baseURL: url, email, path: '/milestones/new' });
  await field(page, 'Title').fill('First smile');
  await pickPhotos(page, [await jpeg()]);
  await page.locator('img[src^="blob:"]').waitFor();
  await button(page, 'Save').click();
  await expect.poll(() => entries('photo')).toMatchObject([{ uploadState: 'uploaded' }]);

  await restorable.startOver();
  const owner = await signedInUser(url, email);
  await signIn(page, email);
  await page.getByRole('tab', { name: 'Milestones' }).click();
  await expect(text(page, 'First smile')).toBeVisible();

  await expect.poll(async () => (await owner.send('GET', '/account')).body.family).not.toBeNull();
  await expect.poll(() => owner.entries('milestone')).toMatchObject([{ title: 'First smile' }]);
  const [{ photoId }] = await owner.entries('milestone');
  await expect.poll(() => servedPhoto(url, owner, photoId)).not.toBeNull();
});

test('a co-caregiver who signed up after the backup is told to join again, and their unsent photo then arrives', async ({
  openPhone,
  restorable,
}) => {
  const { url } = restorable;
  const owner = await ownerWithBaby(url);
  restorable.backUp();
  const { email } = await coCaregiver(url, owner.family);
  const page = await openPhone({ baseURL: url, email, path: '/milestones/new' });
  await field(page, 'Title').fill('First smile');
  await pickPhotos(page, [await jpeg()]);
  await page.locator('img[src^="blob:"]').waitFor();
  const unblock = await blockApi(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('tab', { name: 'Milestones' })).toBeVisible();

  await restorable.restore();
  await unblock();
  await signIn(page, email);
  await page.getByRole('tab', { name: 'Milestones' }).click();
  await expect(text(page, 'First smile')).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  await button(page, 'Not shared').click();
  const advice = text(page, `Ask ${owner.email}`);
  await expect(advice).toBeVisible();
  await page.reload();
  await expect(advice).toBeVisible();
  await expectAccessible(page, 'a detached family');
  await button(page, 'Go on without these entries').click();
  await button(page, 'Cancel').click();

  const stranger = await ownerWithBaby(url);
  await field(page, 'Invite code').fill(stranger.family.inviteCode);
  await button(page, 'Join family').click();
  await expect(text(page, `a different family, that of ${stranger.email}`)).toBeVisible();
  await button(page, 'Leave family').click();
  await page
    .getByRole('alertdialog')
    .or(page.getByRole('dialog'))
    .getByRole('button', { name: 'Leave family' })
    .click();
  await expect(text(page, 'a different family')).toBeHidden();

  await field(page, 'Invite code').fill((await owner.send('GET', '/account')).body.family.inviteCode);
  await button(page, 'Join family').click();
  await expect(text(page, 'Everything is synced')).toBeVisible();
  await expect.poll(() => owner.entries('milestone')).toMatchObject([{ title: 'First smile' }]);
  const [{ photoId }] = await owner.entries('milestone');
  await expect.poll(() => servedPhoto(url, owner, photoId)).not.toBeNull();
});

test('a phone whose server loses the family during the first fetch offers the way back in', async ({
  openPhone,
  restorable,
}) => {
  const { url } = restorable;
  const owner = await ownerWithBaby(url);
  const { email, send } = await signedInUser(url);
  restorable.backUp();
  await send('POST', '/family/join', { inviteCode: owner.family.inviteCode });
  const page = await openPhone({ baseURL: url });
  await page.route(/\/sync(\?|$)/, (route) => route.abort());
  await signIn(page, email);
  await expect(text(page, "Fetching your family's entries")).toBeVisible();

  await restorable.restore();
  await page.unrouteAll();
  await field(page, 'Invite code').fill((await owner.send('GET', '/account')).body.family.inviteCode);
  await button(page, 'Join family').click();
  await expect(page.getByRole('heading', { name: 'Mia' })).toBeVisible();
});

test('an owner whom the backup puts in an earlier family leaves it, and their own comes back', async ({
  openPhone,
  restorable,
}) => {
  const { url } = restorable;
  const earlier = await ownerWithBaby(url, { name: 'Noah' });
  const owner = await coCaregiver(url, earlier.family);
  restorable.backUp();
  await owner.send('DELETE', `/family/members/${owner.userId}`);
  const { body: family } = await owner.send('POST', '/family', {});
  await owner.store([
    change('baby', { familyId: family.id, name: 'Mia', sex: 'girl', birthDate: '2024-01-01' }),
  ]);
  const page = await openPhone({ baseURL: url, email: owner.email });

  await restorable.restore();
  await button(page, 'Not shared').click();
  await button(page, 'Leave family').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Leave/ })
    .click();
  await expect(text(page, 'Everything is synced')).toBeVisible();
  await expect.poll(() => owner.entries('baby')).toMatchObject([{ name: 'Mia' }]);
});
