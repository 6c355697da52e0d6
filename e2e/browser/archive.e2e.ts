import { unzipSync } from 'fflate';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { expectAccessible } from '../support/accessibility';
import { blockApi, button, expect, field, tab, test, text } from '../support/browser';
import { change, coCaregiver, signedInUser } from '../support/caller';
import { downloadedBy } from '../support/exports';
import { jpeg, servedPhoto, storePhoto } from '../support/pictures';

const TYPED = '<img src=x onerror="document.title=1"> & café';
const exported = (page, name = 'Export everything') => downloadedBy(page, () => button(page, name).click());

async function addStory(url, owner) {
  const [{ babyId, family }, picture] = [owner, await jpeg()];
  const photoId = await storePhoto(url, owner, picture);
  await owner.store([
    change('milestone', { babyId, title: 'Zoë’s 100% smile', date: '2024-02-12', note: TYPED, photoId }),
    change('diary', { familyId: family.id, babyId, date: '2024-03-06T12:00:00Z', text: 'To the sea' }),
    change('record', { babyId, type: 'formula', time: '2024-03-06T09:00:00Z', ml: 120 }),
  ]);
  return picture;
}

test("a co-caregiver's export shows the story and the diary with no app", async ({
  server,
  owner,
  openPhone,
}) => {
  await addStory(server.url, owner);
  const page = await openPhone({ email: (await coCaregiver(server.url, owner.family)).email });
  await tab(page, 'More').click();
  await button(page, /^Export/).click();
  const { name, bytes } = await exported(page);
  expect(name).toMatch(/^Baby-Growth-Log-\d{4}-\d\d-\d\d\.zip$/);
  await expect(text(page, '4 entries · 1 photo')).toBeVisible();

  for (const [file, content] of Object.entries(unzipSync(bytes))) {
    mkdirSync(path.dirname(test.info().outputPath(file)), { recursive: true });
    writeFileSync(test.info().outputPath(file), content);
  }
  await page.goto(pathToFileURL(test.info().outputPath('index.html')).href);
  await expect(page.getByRole('article')).toContainText([`12 February 2024 · 1m 11d ${TYPED}`, 'To the sea']);
  await expect(page.getByRole('img')).toHaveJSProperty('naturalWidth', 320);
  await expect(page).toHaveTitle('Mia');
});

test('photos that cannot be fetched are counted before anything is shared', async ({
  server,
  owner,
  openPhone,
}) => {
  await addStory(server.url, owner);
  const page = await openPhone({ email: owner.email, path: '/export' });
  let downloads = 0;
  page.on('download', () => downloads++);
  const unblock = await blockApi(page);
  await button(page, 'Export everything').click();
  await expect(text(page, '1 photo could not be fetched')).toBeVisible();
  await expectAccessible(page, 'an export that lacks a photo');
  expect(downloads).toBe(0);
  const photosIn = ({ bytes }) => Object.keys(unzipSync(bytes)).filter((name) => name.endsWith('.jpg'));
  expect(photosIn(await exported(page, 'Share without it'))).toEqual([]);

  await unblock();
  expect(photosIn(await exported(page, 'Export again'))).toEqual(['photos/2024-02-12-Zoës-100-smile.jpg']);
});

test('an export can be cancelled, and goes on while the app is used', async ({
  server,
  owner,
  openPhone,
}) => {
  await addStory(server.url, owner);
  const page = await openPhone({ email: owner.email, path: '/export' });
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route(/\/photos\/[^?]+$/, (route) => held.then(() => route.continue()));
  await button(page, 'Export everything').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await button(page, 'Cancel').press('Enter');
  await button(page, 'Export everything').press('Enter');
  await button(page, 'Back').click();
  await expect(tab(page, 'Home')).toBeVisible();

  release();
  await button(page, 'Open').click();
  await expect(text(page, '4 entries · 1 photo')).toBeVisible();
  expect(unzipSync((await exported(page, 'Share the file')).bytes)).toHaveProperty(['index.html']);
});

test('a family exports before it is deleted, and comes back from Family setup', async ({
  server,
  owner,
  openPhone,
}) => {
  const picture = await addStory(server.url, owner);
  const page = await openPhone({ email: owner.email, path: '/settings' });
  await button(page, 'Delete family').click();
  await button(page, 'Export a copy first').click();
  const { name, bytes } = await exported(page);
  await button(page, 'Back').click();
  await button(page, 'Delete family').click();
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete for good').click();

  await field(page, "Baby's name").fill('Mia');
  await page.getByRole('radio', { name: 'Girl' }).click();
  await field(page, 'Birth date').fill('2024-01-01');
  await text(page, 'Import a history next').click();
  await button(page, 'Create family').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose files').press('Enter');
  await (await chooser).setFiles({ name, mimeType: 'application/zip', buffer: bytes });
  await button(page, /^Import( 3 entries)?$/)
    .and(page.locator(':enabled'))
    .press('Enter');
  await expect(text(page, '3 entries imported')).toBeVisible();
  await button(page, 'Back').click();
  await tab(page, 'Milestones').click();
  await expect(text(page, 'Zoë’s 100% smile')).toBeVisible();
  const served = async () => servedPhoto(server.url, owner, (await owner.entries('milestone'))[0]?.photoId);
  await expect.poll(served).toEqual(picture);
});

test('a family without a baby is offered its memos before the account is deleted', async ({
  server,
  openPhone,
}) => {
  const user = await signedInUser(server.url);
  const { body: family } = await user.send('POST', '/family', {});
  await user.store([change('memo', { familyId: family.id, text: 'Buy a cot', done: false })]);
  const page = await openPhone({ email: user.email });
  await button(page, 'Delete account').click();
  await button(page, 'Export a copy first').click();
  expect(unzipSync((await exported(page)).bytes)).toHaveProperty(['spreadsheets/Memos.csv']);
});
