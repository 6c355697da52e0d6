import ical, { type VEvent } from 'node-ical';
import { addDays } from '../../domain/calendar';
import { button, expect, field, tab, test, text } from '../support/browser';
import { change } from '../support/caller';
import { storeMilestones } from '../support/milestones';

test('Home counts down to Day 100, which one tap saves, and which follows the birth date', async ({
  openPhone,
  owner,
}) => {
  const page = await openPhone({ email: owner.email, time: '2024-04-08T12:00:00Z' });
  await button(page, /^Day 100 · tomorrow/).click();
  await expect(button(page, '4 months old · 1 May 2024 · in 23 days')).toBeVisible();
  await expect(button(page, 'Save as a milestone')).toBeHidden();

  await page.clock.setSystemTime('2024-04-09T00:00:01Z');
  await button(page, 'Save as a milestone').click();
  await button(page, 'Open the milestone').click();
  await expect(text(page, '3m 8d')).toBeVisible();
  await expect(page.getByRole('switch')).toBeHidden();
  await expect
    .poll(() => owner.entries('milestone'))
    .toMatchObject([{ title: 'Day 100', date: '2024-04-09', anniversary: false }]);

  await page.clock.setSystemTime('2024-05-01T12:00:00Z');
  await page.goto(`/settings/babies/edit/${owner.babyId}`);
  await field(page, 'Birth date').fill('2024-01-04');
  await button(page, 'Save').click();
  await expect.poll(() => owner.entries('milestone')).toMatchObject([{ date: '2024-04-12', planned: false }]);
});

test('passed days are saved or dismissed, and stay so', async ({ openPhone, owner }) => {
  const page = await openPhone({
    email: owner.email,
    time: '2024-04-20T12:00:00Z',
    path: '/milestones/upcoming',
  });
  await button(page, 'Days to fill in, 4 to save or dismiss').click();
  await button(page, 'Dismiss 3 months old').click();
  await button(page, 'Dismiss all').click();
  await expect(button(page, /^Save /)).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(button(page, /^Save /)).toHaveCount(3);
  await button(page, 'Save Day 100').click();
  await expect(button(page, 'Day 100 · 9 Apr 2024 · Saved')).toBeVisible();
  await expect.poll(() => owner.entries('milestone')).toMatchObject([{ title: 'Day 100' }]);

  await page.goto('/milestones/upcoming');
  await button(page, 'Days to fill in, 2 to save or dismiss').click();
  await button(page, 'Dismiss all').click();
  await button(page, 'Back').click();
  await button(page, 'Bring back 3 dismissed days').click();
  await expect(button(page, 'Days to fill in, 3 to save or dismiss')).toBeVisible();
});

test('with no day to fill in, the list offers to add a milestone', async ({ openPhone, owner }) => {
  const page = await openPhone({
    email: owner.email,
    time: '2024-01-05T12:00:00Z',
    path: '/milestones/passed',
  });
  await button(page, 'Add a milestone').click();
  await expect(page).toHaveURL('/milestones/new');
});

test("a leap day's anniversary is listed, remembered on Home, and can be switched off", async ({
  openPhone,
  owner,
}) => {
  await storeMilestones(owner, { title: 'First snow', date: '2024-02-29' });
  const page = await openPhone({
    email: owner.email,
    time: '2025-02-01T12:00:00Z',
    path: '/milestones/upcoming',
  });
  await expect(button(page, 'First snow, 1st anniversary · 28 Feb 2025 · in 27 days')).toBeVisible();

  await page.clock.setSystemTime('2025-02-28T12:00:00Z');
  await page.goto('/');
  await button(page, 'First snow · A year ago today').click();
  await page.getByRole('switch', { name: 'Yearly anniversary' }).click();
  await expect(text(page, 'Left out of Coming days')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^Day 500 · in 75 days/)).toBeVisible();
});

test('40 anniversaries do not bury a birthday, which follows a corrected birth date', async ({
  openPhone,
  owner,
}) => {
  await storeMilestones(
    owner,
    ...Array.from({ length: 40 }, (_, day) => ({ title: `Walk ${day}`, date: addDays('2024-11-10', day) })),
  );
  const page = await openPhone({
    email: owner.email,
    time: '2025-11-01T12:00:00Z',
    path: '/milestones/upcoming',
  });
  await expect(page.getByRole('heading', { name: '2nd birthday' })).toBeInViewport();
  await expect(text(page, 'in 61 days')).toBeVisible();
  await page.getByRole('radio', { name: 'Mia’s own days' }).click();
  await expect(button(page, /^Day 1,000 · 26 Sept? 2026/)).toBeInViewport();

  const corrected = { familyId: owner.family.id, name: 'Mia', sex: 'girl', birthDate: '2024-01-03' };
  await owner.store([change('baby', corrected, { id: owner.babyId })]);
  await expect(text(page, 'in 63 days')).toBeVisible();
  await expect(button(page, /^Day 1,000 · 28 Sept? 2026/)).toBeVisible();
});

test('a plan counts down, goes to a calendar, is moved, and joins the story in one tap', async ({
  openPhone,
  owner,
}) => {
  const page = await openPhone({ email: owner.email, time: '2024-12-10T12:00:00Z' });
  await button(page, 'Add a milestone').click();
  await field(page, 'Title').fill('Christening');
  await field(page, 'Date').fill('2025-01-12');
  await expect(text(page, 'A planned day, in 33 days.')).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, 'Christening · 12 Jan 2025 · in 33 days')).toBeVisible();

  const download = page.waitForEvent('download');
  await button(page, 'Add to a calendar').click();
  const events = Object.values(ical.sync.parseFile(await (await download).path())) as VEvent[];
  expect(events.slice(0, 2).map(({ summary }) => summary)).toEqual(['Mia: 1st birthday', 'Mia: Christening']);

  await button(page, 'Back').click();
  await expect(button(page, /^Christening · in 33 days/)).toBeVisible();
  await page.clock.setSystemTime('2025-01-12T12:00:00Z');
  await button(page, 'Christening · today · Did it happen?').click();
  await button(page, 'Next week').click();
  await expect(text(page, 'in 7 days')).toBeVisible();

  await page.clock.setSystemTime('2025-01-20T12:00:00Z');
  await button(page, 'Back').click();
  await tab(page, 'Milestones').click();
  await expect(text(page, 'Mia’s story starts here')).toBeVisible();
  await expect(button(page, /^(Fill in from photos|Days to fill in)/)).toHaveCount(2);
  await button(page, /^Coming days/).click();
  await button(page, 'Save Christening').click();
  await expect(button(page, /^Christening, 1st anniversary · 19 Jan 2026/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Christening · 1y 18d · 19 January 2025 · yesterday')).toBeVisible();
});
