import type { Page } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { blockApi, button, expect, field, tab, test, text } from '../support/browser';
import { chooseRoll, MONTHLY, ROLL_PATH, takenOn } from '../support/from-photos';
import { photoFiles } from '../support/photos';

const time = '2025-01-10T12:00:00Z';
const changeDay = (page: Page, title) => button(page, new RegExp(`^Change ${title}`)).click();

async function storyOf(owner) {
  const milestones = await owner.entries('milestone');
  return milestones.map(({ date, title, photoIds }) => `${date} ${title} (${photoIds.length})`).sort();
}

test('twelve monthly photos take four taps besides the picker, and one Undo takes them back', async ({
  owner,
  openPhone,
}) => {
  const page = await openPhone({ email: owner.email, time });
  const taps = await page.evaluateHandle(() => {
    const counted = { count: 0 };
    addEventListener('pointerdown', () => counted.count++, { capture: true });
    return counted;
  });
  await tab(page, 'Milestones').click();
  await button(page, /^Fill in from photos/).click();
  await chooseRoll(page, await takenOn(...MONTHLY));
  await button(page, 'Save 12 days').click();
  await expect(page.getByText('Saved 12 days')).toBeVisible();
  expect(await taps.jsonValue()).toEqual({ count: 4 });

  await button(page, 'Undo').click();
  await expect(button(page, 'Save 12 days')).toBeVisible();
  await expect(text(page, 'Adds to this milestone')).toHaveCount(0);
  await expect.poll(() => storyOf(owner)).toEqual([]);
  await button(page, 'Save 12 days').click();
  const titles = [
    '1 month old',
    ...[2, 3, 4, 5, 6, 7, 8, 9, 10, 11].map((months) => `${months} months old`),
    '1st birthday',
  ];
  await expect
    .poll(() => storyOf(owner))
    .toEqual(MONTHLY.map((date, index) => `${date.slice(0, 8)}01 ${titles[index]} (1)`));
});

test('offline, days are retitled, skipped and dated, and all of it survives a reload', async ({
  owner,
  openPhone,
}) => {
  const page = await openPhone({ email: owner.email, time, path: ROLL_PATH });
  const reconnect = await blockApi(page);
  const notes = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('no picture') };
  await chooseRoll(page, [
    notes,
    ...(await takenOn('2024-02-22', '2024-05-18', '2024-05-18', '2024-05-18', '2024-06-15', null)),
  ]);
  await expect(text(page, 'notes.jpg could not be read as a photo.')).toBeVisible();
  await page.getByRole('checkbox', { name: /^Keep A Saturday in June/ }).click();
  await expectAccessible(page, 'the days');
  await button(page, 'First smile').click();

  await changeDay(page, 'A Saturday in May');
  await button(page, 'Remove photo 2').click();
  await field(page, 'Title').fill('At the <b>zoo</b>');
  await page.keyboard.press('Escape');

  await changeDay(page, 'When was this');
  await field(page, 'Date').fill('2025-07-01');
  await button(page, 'Done').click();
  await expect(page.getByText('That day has not come yet.')).toBeVisible();
  await field(page, 'Date').fill('2024-07-01');
  await button(page, 'Done').click();

  // The database's work takes turns, so once the story has been read the draft has been written.
  await button(page, 'Back').click();
  await tab(page, 'Milestones').click();
  await expect(text(page, 'Mia was born')).toBeVisible();
  await page.goto(ROLL_PATH);
  await button(page, 'Save 3 days').click();
  await reconnect();
  await expect
    .poll(() => storyOf(owner), { timeout: 60_000 })
    .toEqual([
      '2024-02-22 First smile (1)',
      '2024-05-18 At the <b>zoo</b> (2)',
      '2024-07-01 6 months old (1)',
    ]);
});

test('an undated photo waits after Save, and a photo that is chosen again is not added twice', async ({
  owner,
  openPhone,
}) => {
  const page = await openPhone({ email: owner.email, time, path: ROLL_PATH });
  const files = await takenOn('2024-02-01', null, '2024-02-01');
  await chooseRoll(page, files.slice(0, 2));
  await button(page, 'Save 1 day').click();
  await chooseRoll(page, files);
  await expect(text(page, '2 photos were already here or in the story.')).toBeVisible();
  await expect(text(page, 'Adds to this milestone')).toBeVisible();
  await button(page, 'Save 1 day').click();
  await expect.poll(() => storyOf(owner)).toEqual(['2024-02-01 1 month old (2)']);
  await expect(text(page, 'The photo has no date.')).toBeVisible();
  expect(await photoFiles(page, owner.userId)).toHaveLength(6);
});
