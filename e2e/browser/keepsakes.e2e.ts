import { AxeBuilder } from '@axe-core/playwright';
import sharp from 'sharp';
import { blockApi, button, expect, tab, test, text } from '../support/browser';
import { change } from '../support/caller';
import { downloadedBy, openPrinted } from '../support/exports';
import { jpeg, storePhoto } from '../support/pictures';

const TITLES = ['<b>Tom & "Jerry"</b>', '100% 会走路了', '🎉'.repeat(50), 'W'.repeat(50)];
const RED = '#C81E1E';

const milestone = (owner, fields) =>
  change('milestone', { babyId: owner.babyId, date: '2024-03-06', ...fields });
const preview = (page) => page.getByRole('img', { name: /^Card: / });
const hasPhoto = (page, width) =>
  expect(preview(page).locator('img')).toHaveJSProperty('naturalWidth', width);

/** The share of a picture's pixels, within a band of its rows, that are close to a colour. */
async function shareOf(bytes, color, top, height) {
  const wanted = Buffer.from(color.slice(1), 'hex');
  const pixels = await sharp(bytes).extract({ left: 0, top, width: 1080, height }).raw().toBuffer();
  let close = 0;
  for (let at = 0; at < pixels.length; at += 3) {
    if (wanted.every((level, channel) => Math.abs(pixels[at + channel] - level) < 16)) close++;
  }
  return close / (1080 * height);
}

for (const [timezoneId, deviceScaleFactor, colorScheme] of [
  ['America/Bogota', 1, 'light'],
  ['Pacific/Kiritimati', 2.625, 'dark'],
  ['Pacific/Pago_Pago', 3, 'light'],
] as const) {
  test(`card and book say 6 March in ${timezoneId}, offline, and the card is 1080×1350 at ${deviceScaleFactor}×`, async ({
    openPhone,
    owner,
    server,
  }) => {
    const photoId = await storePhoto(server.url, owner, await jpeg({ width: 800, height: 600, color: RED }));
    await owner.store([milestone(owner, { title: 'First smile', photoId })]);
    const page = await openPhone({ email: owner.email, timezoneId, deviceScaleFactor, colorScheme });
    await tab(page, 'Milestones').click();
    await text(page, /^First smile$/).click();
    await button(page, 'Share as a card').click();
    await hasPhoto(page, 800);
    await expect(preview(page)).toHaveAccessibleName(
      'Card: First smile, Mia · 2 months, 5 days old, 6 March 2024',
    );
    await blockApi(page);

    const { name, bytes } = await downloadedBy(page, () => button(page, 'Share card').click());
    expect(name).toBe('Mia-First-smile.jpg');
    expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 1080, height: 1350 });
    expect(await shareOf(bytes, RED, 300, 400)).toBeCloseTo(884 / 1080, 1);
    expect(await shareOf(bytes, '#1B7361', 950, 200), 'the title is drawn').toBeGreaterThan(0.02);
    expect(await shareOf(bytes, '#DDF1EC', 1250, 100), 'the ground is light').toBeGreaterThan(0.9);

    await button(page, 'Back').click();
    await button(page, 'Make a book').click();
    const book = await openPrinted(page, () => button(page, 'Make the book').click());
    await expect(book.getByRole('article').last()).toContainText('6 March 2024');
    await expect(book.getByRole('img', { name: 'First smile' })).toHaveJSProperty('naturalWidth', 800);
  });
}

test('any title stays as typed and inside the card', async ({ openPhone, owner, server }) => {
  const photoId = await storePhoto(server.url, owner, await jpeg({ width: 240, height: 320 }));
  const milestones = TITLES.map((title) => milestone(owner, { title, photoId }));
  await owner.store(milestones);
  const page = await openPhone({ email: owner.email, viewport: { width: 360, height: 640 } });
  for (const { id, payload } of milestones) {
    await page.goto(`/milestones/${id}`);
    await button(page, 'Share as a card').click();
    await hasPhoto(page, 240);
    await expect(preview(page).getByText(payload.title, { exact: true })).toBeInViewport({ ratio: 1 });
    await expect(preview(page).getByText('2 months, 5 days old')).toBeInViewport({ ratio: 1 });
  }
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});

test('the book tells the story from its start, with every word as typed and within the page', async ({
  openPhone,
  owner,
  server,
}) => {
  const photoId = await storePhoto(server.url, owner);
  const notes = ['Line one\n<i>Line two</i>', '会'.repeat(2000), '', 'x'.repeat(2000)];
  await owner.store([
    ...TITLES.map((title, index) =>
      milestone(owner, { title, note: notes[index], photoId, date: `2024-03-0${index + 1}` }),
    ),
    milestone(owner, { title: 'Heartbeat', date: '2023-06-20' }),
    { ...milestone(owner, { title: 'Deleted' }), deleted: true },
  ]);
  const page = await openPhone({ email: owner.email });
  await tab(page, 'Milestones').click();
  await button(page, 'Make a book').click();
  await expect(page.getByText('a cover, then 5 milestones')).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

  const book = await openPrinted(page, () => button(page, 'Make the book').click());
  await expect(book).toHaveTitle('Mia’s story');
  await expect(book.getByRole('heading')).toHaveText([
    'Mia',
    'Pregnancy',
    'Heartbeat',
    'Newborn',
    'Mia is born',
    '2 months old',
    ...TITLES,
  ]);
  expect(await book.locator('.typed').allInnerTexts()).toEqual(notes.filter(Boolean));
  // The width of A4 inside its margins.
  await book.setViewportSize({ width: 681, height: 1010 });
  expect(await book.evaluate(() => document.documentElement.scrollWidth)).toBe(681);
});

test('a photo that has not arrived is left out, and the parent is told', async ({ openPhone, owner }) => {
  const photo = change('photo', {
    familyId: owner.family.id,
    width: 320,
    height: 240,
    uploadState: 'pending',
  });
  const added = milestone(owner, { title: 'First smile', photoId: photo.id });
  await owner.store([photo, added]);
  const page = await openPhone({ email: owner.email, path: `/milestones/${added.id}` });
  await button(page, 'Share as a card').click();
  await expect(page.getByText('The photo has not reached this phone yet')).toBeVisible();
  await expect(preview(page)).toContainText('DAY66');
  const { bytes } = await downloadedBy(page, () => button(page, 'Share card').click());
  expect(await shareOf(bytes, '#FFFFFF', 400, 300), "the wreath's disc is drawn").toBeGreaterThan(0.3);

  await page.goto('/milestones');
  await button(page, 'Make a book').click();
  const book = await openPrinted(page, () => button(page, 'Make the book').click());
  await expect(book.getByRole('heading', { name: 'First smile' })).toBeVisible();
  await expect(page.getByText('1 photo has not reached this phone yet, and was left out.')).toBeVisible();
});
