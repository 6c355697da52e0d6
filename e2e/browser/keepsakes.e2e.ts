import { AxeBuilder } from '@axe-core/playwright';
import sharp from 'sharp';
import { blockApi, button, expect, field, tab, test, text } from '../support/browser';
import { change } from '../support/caller';
import { downloadedBy, openPrinted } from '../support/exports';
import { photo, pickPhotos } from '../support/photos';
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
  const unsent = change('photo', {
    familyId: owner.family.id,
    width: 320,
    height: 240,
    uploadState: 'pending',
  });
  const added = milestone(owner, { title: 'First smile', photoId: unsent.id });
  await owner.store([unsent, added]);
  const page = await openPhone({ email: owner.email, path: `/milestones/${added.id}` });
  await button(page, 'Share as a card').click();
  await expect(page.getByText('A photo has not reached this phone yet')).toBeVisible();
  await expect(preview(page)).toContainText('DAY66');
  const { bytes } = await downloadedBy(page, () => button(page, 'Share card').click());
  expect(await shareOf(bytes, '#FFFFFF', 400, 300), "the wreath's disc is drawn").toBeGreaterThan(0.3);

  await page.goto('/milestones');
  await button(page, 'Make a book').click();
  const book = await openPrinted(page, () => button(page, 'Make the book').click());
  await expect(book.getByRole('heading', { name: 'First smile' })).toBeVisible();
  await expect(page.getByText('1 photo has not reached this phone yet, and was left out.')).toBeVisible();
});

const BLUE = '#1E3CC8';
const shapeOf = async (locator) => {
  const { width, height } = await locator.boundingBox();
  return width / height;
};

test('upright photos stay whole from the form to the card, under a chosen cover, and the viewer swipes and saves', async ({
  openPhone,
  owner,
}) => {
  const page = await openPhone({ email: owner.email, path: '/milestones/new' });
  await field(page, 'Title').fill('Picnic');
  await pickPhotos(page, [
    await jpeg({ width: 800, height: 600, color: BLUE }),
    await jpeg({ width: 600, height: 800 }),
    await jpeg({ width: 600, height: 800, color: RED }),
  ]);
  await button(page, 'Make photo 3 the cover').click();
  await expect.poll(() => shapeOf(photo(page, 'Photo 1'))).toBeCloseTo(3 / 4, 1);
  await button(page, 'Save').click();
  await expect(text(page, '3 photos')).toBeVisible();

  await page.addInitScript(() => {
    const heights = (globalThis.heights = new Set());
    new MutationObserver(() =>
      heights.add(document.querySelector('[aria-label^="Picnic ·"]')?.clientHeight),
    ).observe(document, { subtree: true, childList: true, attributes: true });
  });
  await page.reload();
  expect(await shapeOf(photo(page, 'Picnic'))).toBeCloseTo(3 / 4, 1);
  expect(
    await page.evaluate(() => [...globalThis.heights].filter(Boolean)),
    'the row never jumps',
  ).toHaveLength(1);

  await photo(page, 'Picnic').click();
  await button(page, 'Share as a card').click();
  const card = await downloadedBy(page, () => button(page, 'Share card').click());
  const [red, blue] = await Promise.all([RED, BLUE].map((color) => shareOf(card.bytes, color, 0, 1350)));
  expect(blue).toBeGreaterThan(0.03);
  expect(red).toBeGreaterThan(blue);

  await button(page, 'Open photo 1 of 3').click();
  await expect(button(page, 'Previous photo')).toBeDisabled();
  await page.mouse.move(340, 400);
  await page.mouse.down();
  await page.mouse.move(60, 410, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'Photo 2 of 3' })).toBeVisible();
  await expect(photo(page, 'Picnic')).toBeInViewport({ ratio: 1 });
  await expect(photo(page, 'Picnic').locator('img')).toHaveCount(2);
  const saved = await downloadedBy(page, () => button(page, 'Save photo').click());
  expect(saved.name).toBe('Mia-Picnic-2.jpg');
  expect(await sharp(saved.bytes).metadata()).toMatchObject({ width: 800, height: 600 });
});

test('an empty month takes a photo, with Undo, and the months are shared as one picture', async ({
  openPhone,
  owner,
  server,
}) => {
  const photoId = await storePhoto(server.url, owner, await jpeg({ color: BLUE }));
  await owner.store([milestone(owner, { title: 'First smile', photoId })]);
  const page = await openPhone({
    email: owner.email,
    time: '2024-06-10T12:00:00Z',
    path: '/milestones/months',
  });
  await expect(button(page, /^Add a photo for/)).toHaveCount(4);
  await expect(button(page, 'Change the photo for 2 months')).toBeVisible();
  async function fill() {
    await button(page, 'Add a photo for 3 months').click();
    await pickPhotos(page, [await jpeg({ color: RED })]);
    await expect(button(page, 'Open 3 months')).toBeVisible();
  }
  await fill();
  await button(page, 'Undo').click();
  await fill();
  await expect
    .poll(async () =>
      (await owner.entries('milestone')).filter(({ sourceKey }) => sourceKey === 'day:months:3'),
    )
    .toMatchObject([{ title: '3 months old', date: '2024-04-01', photoIds: [expect.any(String)] }]);

  await button(page, 'Share as one picture').click();
  await expect(preview(page).locator('img')).toHaveCount(2);
  const { name, bytes } = await downloadedBy(page, () => button(page, 'Share card').click());
  expect(name).toBe('Mias-first-year.jpg');
  for (const color of [RED, BLUE]) expect(await shareOf(bytes, color, 0, 1350)).toBeGreaterThan(0.15);
});

test('a book with a chosen period and cover says that a photo hangs, and goes on with its thumbnail', async ({
  openPhone,
  owner,
  server,
}) => {
  const pictured = async (title, date, width) =>
    milestone(owner, {
      title,
      date,
      photoId: await storePhoto(server.url, owner, await jpeg({ width, height: 1280 })),
    });
  await owner.store([
    await pictured('First smile', '2024-03-06', 960),
    await pictured('First tooth', '2024-08-06', 1280),
    await pictured('First word', '2025-03-06', 1280),
  ]);
  const page = await openPhone({ email: owner.email, time: '2025-06-10T12:00:00Z', path: '/milestones' });
  await page.route(
    ({ pathname, search }) => pathname.startsWith('/photos/') && !search,
    () => {},
  );
  await button(page, 'Make a book').click();
  await page.getByRole('radio', { name: '1st year' }).click();
  await page.getByRole('radio', { name: 'First smile, photo 1' }).click();
  const book = await openPrinted(page, async () => {
    await button(page, 'Make the book').click();
    await expect(button(page, 'Go on without waiting')).toBeVisible();
    await page.clock.fastForward(10_000);
  });
  await expect(book.getByRole('heading', { level: 3 })).toHaveText([
    'Mia is born',
    'First smile',
    'First tooth',
  ]);
  await expect(book.getByRole('img', { name: 'Mia' })).toHaveJSProperty('naturalWidth', 480);
});
