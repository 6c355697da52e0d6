import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { blockApi, button, expect, field, test, text } from '../support/browser';
import { change, coCaregiver } from '../support/caller';
import { photo, photoFiles, pickPhotos } from '../support/photos';
import { jpeg, servedPhoto, storePhoto } from '../support/pictures';

const openAlbum = (page: Page) => page.getByRole('radio', { name: 'Album' }).click();
const decodedWidths = (picture) =>
  picture.locator('img').evaluateAll((images) => images.map((image) => image.naturalWidth));

async function uploadedPhotos(owner, count) {
  const uploaded = async () => (await owner.entries('photo')).filter((one) => one.uploadState === 'uploaded');
  await expect.poll(uploaded).toHaveLength(count);
  return uploaded();
}

test('a photo is resized, turned upright and stripped of its tags, and a small one is not enlarged', async ({
  server,
  owner,
  openPhone,
}) => {
  const page = await openPhone({ email: owner.email, path: '/diary/new' });
  await pickPhotos(page, [
    await jpeg({ width: 4000, height: 3000, orientation: 6 }),
    Buffer.from('not a picture'),
    await jpeg(),
  ]);
  await expect(text(page, '1.jpeg could not be read as a photo.')).toBeVisible();
  await expect(photo(page, 'Photo 2')).toBeVisible();
  await button(page, 'Save').click();
  await uploadedPhotos(owner, 2);

  const [{ photoIds }] = await owner.entries('diary');
  const stored = await Promise.all(
    photoIds.map(async (id) => sharp(await servedPhoto(server.url, owner, id)).metadata()),
  );
  expect(stored.map(({ format, width, height, exif }) => [format, width, height, exif])).toEqual([
    ['jpeg', 1536, 2048, undefined],
    ['jpeg', 320, 240, undefined],
  ]);
});

test("offline, a draft's photo and then the entry's survive a reload, and upload when the server is back", async ({
  owner,
  openPhone,
}) => {
  const page = await openPhone({ email: owner.email, path: '/diary' });
  await button(page, 'Write an entry').click();
  const reconnect = await blockApi(page);
  await pickPhotos(page, [await jpeg()]);
  await expect(photo(page, 'Photo 1')).toBeVisible();
  await button(page, 'Back').click();
  // The database's work takes turns, so once the album has been read the draft has been written.
  await openAlbum(page);
  await expect(text(page, 'No photos yet')).toBeVisible();
  await page.goto('/diary/new');
  await expect.poll(() => decodedWidths(photo(page, 'Photo 1'))).toEqual([320]);
  await button(page, 'Save').click();
  await expect(page.getByText('Entry saved')).toBeVisible();

  await page.goto('/diary');
  await openAlbum(page);
  await expect.poll(() => decodedWidths(photo(page))).toEqual([320]);
  await button(page, 'Retry upload').click();
  expect(await owner.entries('photo')).toEqual([]);
  await reconnect();
  await uploadedPhotos(owner, 1);
  await expect(button(page, 'Retry upload')).toBeHidden();
});

test('the other phone shows a placeholder, then the photo, and keeps it for when it is offline', async ({
  server,
  owner,
  openPhone,
}) => {
  const sender = await openPhone({ email: owner.email, path: '/diary/new' });
  const partner = await coCaregiver(server.url, owner.family);
  const other = await openPhone({ email: partner.email, path: '/diary' });
  const isUpload = ({ pathname }) => pathname === '/photos';
  await sender.route(isUpload, (route) => route.abort());
  await pickPhotos(sender, [await jpeg({ width: 1600, height: 1200 })]);
  await expect(photo(sender, 'Photo 1')).toBeVisible();
  await button(sender, 'Save').click();
  await openAlbum(sender);
  await expect(button(sender, 'Retry upload')).toBeVisible();

  await openAlbum(other);
  await expect(photo(other, 'Photo on its way')).toBeVisible();
  await expect(button(other, 'Retry upload')).toBeHidden();
  await sender.unroute(isUpload);
  await expect.poll(() => decodedWidths(photo(other))).toEqual([640]);
  expect(await photoFiles(other, partner.userId)).toEqual([expect.stringMatching(/thumb/)]);

  await button(other, /^Open photo 1/).click();
  const whole = other.getByRole('img', { name: /^Photo of/ });
  await expect.poll(() => decodedWidths(whole)).toEqual([640, 1600]);
  await blockApi(other);
  await other.reload();
  await expect.poll(() => decodedWidths(whole)).toEqual([640, 1600]);
});

test('saving three times, deleting and undoing leave one photo and one file of each size', async ({
  server,
  owner,
  openPhone,
}) => {
  const page = await openPhone({ email: owner.email, path: '/diary' });
  await button(page, 'Write an entry').click();
  await pickPhotos(page, [await jpeg()]);
  await expect(photo(page, 'Photo 1')).toBeVisible();
  for (const words of ['One', 'Two', 'Three']) {
    await field(page, 'Text').fill(words);
    await button(page, 'Save').click();
    await button(page, new RegExp(`, ${words}$`)).click();
    await button(page, 'Edit').click();
  }
  await button(page, 'Delete entry').click();
  await expect(text(page, 'No entries yet')).toBeVisible();
  await button(page, 'Undo').click();

  await expect(photo(page)).toBeVisible();
  const [{ id }] = await uploadedPhotos(owner, 1);
  await expect.poll(() => owner.entries('diary')).toMatchObject([{ text: 'Three', photoIds: [id] }]);
  expect(await photoFiles(page, owner.userId)).toEqual([`${id}.full.jpg`, `${id}.thumb.jpg`]);
  expect(await servedPhoto(server.url, owner, id)).not.toBeNull();
});

test("a family's photos leave the phone of a caregiver who is removed", async ({
  server,
  owner,
  openPhone,
}) => {
  const photoIds = [await storePhoto(server.url, owner)];
  const { family, babyId } = owner;
  await owner.store([
    change('diary', { familyId: family.id, babyId, date: '2024-03-06T12:00:00Z', photoIds }),
  ]);
  const partner = await coCaregiver(server.url, family);
  const page = await openPhone({ email: partner.email, path: '/diary' });
  await expect(photo(page)).toBeVisible();
  expect(await photoFiles(page, partner.userId)).toHaveLength(1);

  await owner.send('DELETE', `/family/members/${partner.userId}`);
  await expect.poll(() => photoFiles(page, partner.userId)).toEqual([]);
});
