import type { Page } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { button, expect, field, signIn, tab, test, text } from '../support/browser';
import { change, newEmail, ownerWithBaby, signedInUser } from '../support/caller';
import { printedBy } from '../support/exports';
import { becomeMember } from '../support/membership';
import { storeMilestones } from '../support/milestones';
import { pickPhotos } from '../support/photos';
import { jpeg, storePhoto } from '../support/pictures';

const DUE = '2025-04-26';
const EXPECTED = { name: 'Bean', sex: null, born: false, birthDate: DUE, dueDate: DUE };
const EARLY = { name: 'Leo', sex: 'boy', birthDate: '2025-03-01' };

const choice = (page: Page, name) => page.getByRole('radio', { name, exact: true });
const weighed = ({ babyId }, date, kg) =>
  change('record', { babyId, type: 'weight', kg, time: `${date}T09:00:00.000Z` });

test('an expecting parent starts with a due date, and is offered the firsts before birth', async ({
  openPhone,
  server,
}) => {
  const email = newEmail();
  const page = await openPhone({ time: '2025-02-10T10:00:00Z' });
  await signIn(page, email);
  await field(page, "Baby's name").fill('Bean');
  await field(page, 'Birth date').fill('2026-04-26');
  await button(page, 'Create family').click();
  await expect(text(page, 'If it is the due date, tap “Not born yet”.')).toBeVisible();
  await button(page, 'Not born yet').click();
  await button(page, 'Create family').click();
  await expect(text(page, 'That is more than 300 days ahead.')).toBeVisible();
  await field(page, 'Due date').fill(DUE);
  await button(page, 'Create family').click();

  await expect(text(page, /^Week 30$/)).toBeVisible();
  await expect(text(page, '75 days to go')).toBeVisible();
  await expect(text(page, /feed/i)).toHaveCount(0);
  await expectAccessible(page, 'Home before the birth');
  await button(page, 'First kick').click();
  await button(page, 'Save').click();
  await expect(button(page, /^First kick · pregnancy week 30/)).toBeVisible();
  await tab(page, 'Home').click();
  await expect(text(page, /^Week 30$/)).toBeVisible();
  await expect(button(page, 'First kick')).toHaveCount(0);
  const parent = await signedInUser(server.url, email);
  await expect.poll(() => parent.entries('milestone')).toMatchObject([{ title: 'First kick' }]);
  expect(await parent.entries('baby')).toMatchObject([EXPECTED]);
});

test('an earlier server is named as the reason why a baby cannot be expected', async ({ openPhone }) => {
  const page = await openPhone({ time: '2025-02-10T10:00:00Z' });
  await page.route(/^https?:\/\/[^/]+\/account$/, async (route) =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), format: 2 } }),
  );
  await signIn(page, newEmail());
  await field(page, "Baby's name").fill('Bean');
  await button(page, 'Not born yet').click();
  await field(page, 'Due date').fill(DUE);
  await button(page, 'Create family').click();
  await expect(text(page, 'Your server needs an update')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('an overdue baby is taken for born on no screen and no paper', async ({ openPhone, server }) => {
  const BORN = /\bDay \d|\b\d+[ymd]\b|(days?|weeks?|months?) old|newborn|was born|born \d|birthday/i;
  const owner = await ownerWithBaby(server.url, EXPECTED);
  const [id] = await storeMilestones(owner, { title: 'Bag packed', date: '2025-04-30' });
  const page = await openPhone({ email: owner.email, time: '2025-05-05T10:00:00Z' });
  for (const [path, words] of [
    ['/', '9 days past the due date'],
    ['/timeline', 'Bean is not born yet'],
    ['/trends', 'Bean'],
    ['/growth', 'Bean is not born yet'],
    ['/doctor', 'Bean is not born yet'],
    ['/diary/new', 'pregnancy week 42'],
    ['/milestones/birth/edit', 'Bean is not born yet'],
    ['/milestones/new', 'pregnancy week 42'],
    [`/milestones/${id}`, 'pregnancy week 41'],
    ['/milestones/upcoming', 'Bag packed'],
    ['/milestones', 'pregnancy week 41'],
  ]) {
    await page.goto(path);
    await expect.soft(text(page, words).first(), path).toBeVisible();
    expect.soft(await page.getByRole('main').innerText(), path).not.toMatch(BORN);
  }

  await button(page, 'Make a book').click();
  const book = await printedBy(page, () => button(page, 'Make the book').click());
  const printed = book.replace(/<style.*?<\/style>|<[^>]+>/gs, ' ');
  expect(printed).toContain('pregnancy week 41');
  expect(printed).not.toMatch(BORN);
});

test('twins who come early are announced one after the other, and a slip is undone', async ({
  openPhone,
  server,
}) => {
  const owner = await ownerWithBaby(server.url, EXPECTED);
  await becomeMember(owner);
  const page = await openPhone({ email: owner.email, time: '2025-03-02T10:00:00Z', path: '/settings' });
  await button(page, 'Add a baby').click();
  await button(page, 'Twin of Bean').click();
  await field(page, "Baby's name").fill('Pea');
  await button(page, 'Save').click();
  await expect(button(page, /^Pea/)).toBeVisible();

  await page.goto('/');
  await button(page, 'Baby is here').click();
  await field(page, "Baby's name").fill('Leo');
  await text(page, 'Yesterday').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Choose one.')).toBeVisible();
  await expectAccessible(page, 'Baby is here');
  await choice(page, 'Boy').click();
  await button(page, 'Save').click();
  await expect(text(page, /^At 32 weeks$/)).toBeVisible();

  await button(page, 'Pea is here too').click();
  await expect(field(page, 'Birth date')).toHaveValue('2025-03-01');
  await choice(page, 'Girl').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Pea was born')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(text(page, 'Pea is not born yet')).toBeVisible();
  await expect
    .poll(async () => (await owner.entries('baby')).sort((a, b) => a.name.localeCompare(b.name)))
    .toMatchObject([
      { ...EARLY, born: true, dueDate: DUE },
      { ...EXPECTED, name: 'Pea' },
    ]);
});

test('the birth is filled in from the story, and gives Home a portrait until another is picked', async ({
  openPhone,
  owner,
  server,
}) => {
  const photoId = await storePhoto(server.url, owner, await jpeg({ width: 300, height: 300 }));
  const page = await openPhone({ email: owner.email, time: '2024-03-06T10:00:00Z', path: '/milestones' });
  const portraitShapes = () =>
    page
      .getByRole('main')
      .locator('img')
      .evaluateAll((images: HTMLImageElement[]) => images.map((one) => one.naturalWidth / one.naturalHeight));

  await button(page, /^Mia was born/).click();
  await button(page, 'Fill in the birth').click();
  await pickPhotos(page, [await jpeg({ width: 240, height: 320 })]);
  await field(page, 'Time').fill('0412');
  await field(page, 'Weight').fill('3450');
  await field(page, 'Length').fill('51');
  await field(page, 'Note').fill('Snow outside');
  await button(page, 'Save').click();
  await button(page, /3\.45/).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Share as a card')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^Mia was born/)).toHaveAccessibleName(/04:12 · 3.45 kg · 51 cm/);
  await expect
    .poll(async () => (await owner.entries('record')).map(({ type, time }) => `${type} ${time}`).sort())
    .toEqual(['height 2024-01-01T04:12:00.000Z', 'weight 2024-01-01T04:12:00.000Z']);
  await tab(page, 'Home').click();
  await expect.poll(portraitShapes).toEqual([3 / 4]);

  const [smile] = await storeMilestones(owner, { title: 'First smile', date: '2024-02-12', photoId });
  await page.goto(`/milestones/${smile}`);
  await button(page, /^Open photo/).click();
  await button(page, 'Use as portrait').click();
  await expect.poll(() => owner.entries('baby')).toMatchObject([{ portrait: { photoId } }]);
  await page.goto('/');
  await expect.poll(portraitShapes).toEqual([1]);
});

test('a due date corrects the percentiles, both PDFs, the suggestions and the motor window', async ({
  openPhone,
  server,
}) => {
  const owner = await ownerWithBaby(server.url, EARLY);
  await becomeMember(owner);
  await owner.store([weighed(owner, '2025-03-15', 2)]);
  const page = await openPhone({ email: owner.email, time: '2025-07-25T12:00:00Z', path: '/growth' });
  await expect(text(page, /^below P1$/)).toBeVisible();
  await button(page, 'Born early? Add the due date').click();
  await field(page, 'Due date').fill('2026-04-26');
  await button(page, 'Save').click();
  await expect(text(page, 'The due date would mean a birth before week 20.')).toBeVisible();
  await field(page, 'Due date').fill(DUE);
  await button(page, 'Save').click();
  await expect(button(page, /^2 kg · no percentile.*14d \(34 weeks of pregnancy\)/)).toBeVisible();

  await owner.store([weighed(owner, '2025-07-25', 6.4)]);
  const meaning = 'P53 means that about 53 in 100 boys of this corrected age weigh less.';
  await expect(text(page, meaning)).toBeVisible();
  expect(await printedBy(page, () => button(page, 'Export as PDF').click())).toContain(meaning);
  await page.goto('/doctor');
  expect(await printedBy(page, () => button(page, 'Share PDF summary').click())).toContain(
    'born 1 March 2025 at 32 weeks · 4m 24d (2m 29d corrected)',
  );

  await page.goto('/milestones/new');
  await expect(text(page, 'Suggested for 2m 29d corrected')).toBeVisible();
  await expect(button(page, 'First smile')).toBeVisible();
  await expect(button(page, 'First solid food')).toHaveCount(0);
  const [sat] = await storeMilestones(owner, {
    title: 'Sat without support',
    date: '2025-07-25',
    sourceKey: 'first:sitting',
  });
  await page.goto(`/milestones/${sat}`);
  await expect(text(page, 'Leo, 2m 29d corrected')).toBeVisible();
});
