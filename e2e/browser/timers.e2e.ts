import { button, expect, field, tab, test, text } from '../support/browser';
import { change, coCaregiver } from '../support/caller';
import { figures, fill, record, rows, save, setTime } from '../support/care';

const clock = (page, time) => setTime(page, `2024-03-06T${time}:00Z`);

async function openAtTen(openPhone, { email }) {
  const page = await openPhone({ email, time: '2024-03-06T09:00:00Z' });
  await clock(page, '10:00');
  return page;
}

/** Presses a timer's button, and waits for the one that takes its place. */
async function press(page, name, next) {
  await button(page, name).click();
  await expect(button(page, next)).toBeVisible();
}

const setVisibility = (page, value) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

test('five minutes on screen and two in the background make seven, started and stopped in two taps', async ({
  openPhone,
  owner,
}) => {
  const page = await openAtTen(openPhone, owner);
  await expect(figures(page, 'Breast. Today: 0 min.')).toBeVisible();
  await press(page, 'Start left side', 'Stop');
  await clock(page, '10:05');
  await expect(page.getByRole('timer').first()).toHaveText('5:00');
  await setVisibility(page, 'hidden');
  await clock(page, '10:07');
  await setVisibility(page, 'visible');
  await press(page, 'Stop', 'Start right side');

  await expect(figures(page, 'Breast. Today: 7 min. Last 24 h: 7 min')).toBeVisible();
  await tab(page, 'Timeline').click();
  await expect(rows(page, /^Breastfeeding, 10:00, Left 7 min$/)).toBeVisible();
});

test('a timer that began on an earlier day says which', async ({ openPhone, owner }) => {
  const page = await openAtTen(openPhone, owner);
  await press(page, 'Start left side', 'Stop');
  await expect(text(page, 'Started 10:00')).toBeVisible();
  await setTime(page, '2024-03-07T00:10:00Z');
  await expect(text(page, 'Started yesterday, 10:00')).toBeVisible();
  await setTime(page, '2024-03-08T00:10:00Z');
  await expect(text(page, 'Started 6 Mar 2024, 10:00')).toBeVisible();
});

test('a timer outlives the app, and Save stops it', async ({ openPhone, owner }) => {
  const page = await openAtTen(openPhone, owner);
  await button(page, 'Breastfeeding').click();
  await press(page, 'Start right', 'Pause right');
  await clock(page, '10:12');
  await page.reload();
  await expect(page.getByRole('timer').first()).toHaveText('12:00');
  await save(page);
  await expect.poll(() => owner.entries('record')).toMatchObject([{ leftSec: 0, rightSec: 720 }]);
});

test('after both sides and a pause, Home names the last side and offers the other', async ({
  openPhone,
  owner,
}) => {
  const page = await openAtTen(openPhone, owner);
  await press(page, 'Start left side', 'Pause left');
  await clock(page, '10:05');
  await press(page, 'Pause left', 'Start left');
  await clock(page, '10:08');
  await press(page, 'Start right', 'Pause right');
  await clock(page, '10:12');
  await press(page, 'Stop', 'Start left side');
  await expect(text(page, 'Last side: right')).toBeVisible();
  await expect(text(page, 'Left 5 min · Right 4 min')).toBeVisible();

  await press(page, 'Undo', 'Pause right');
  await expect(figures(page, 'Breast. Today: 0 min.')).toBeVisible();
});

test('a running timer takes a note and a corrected length', async ({ openPhone, owner }) => {
  const page = await openAtTen(openPhone, owner);
  await press(page, 'Start left side', 'Stop');
  await clock(page, '10:12');
  await button(page, 'Breastfeeding').click();
  await button(page, 'Add a note or change the times').click();
  await expect(field(page, 'Left')).toHaveValue('12');
  await fill(page, { Right: '3', Note: 'Hiccups' });
  await save(page);
  await expect(rows(page, /^Breastfeeding, 10:00, Left 12 min · Right 3 min, Hiccups$/)).toBeVisible();
  await expect.poll(() => owner.entries('timer')).toEqual([]);
});

test('a timer left running overnight asks for the real length', async ({ openPhone, owner }) => {
  const from = '2024-03-05T23:00:00.000Z';
  const timer = { babyId: owner.babyId, type: 'breast', stretches: [{ side: 'left', from }] };
  await owner.store([change('timer', timer, { updatedAt: from })]);
  const page = await openAtTen(openPhone, owner);
  await button(page, 'Stop').click();
  await expect(text(page, 'This timer has run for 11 h. How long was it really?')).toBeVisible();
  await button(page, 'Save').click();
  await expect(text(page, 'Fill in at least one side')).toBeVisible();
  expect(await owner.entries('record')).toEqual([]);

  await fill(page, { Left: '20' });
  await save(page);
  await expect
    .poll(() => owner.entries('record'))
    .toMatchObject([{ time: from, leftSec: 1200, authorId: owner.userId }]);
});

test("a sleep timer is stopped from another caregiver's Home", async ({ openPhone, owner, server }) => {
  const other = await openAtTen(openPhone, await coCaregiver(server.url, owner.family));
  const page = await openAtTen(openPhone, owner);
  await button(page, 'Sleep').click();
  await press(page, 'Start timer', 'Pause');
  await button(page, 'Back').click();

  for (const phone of [page, other]) await clock(phone, '11:30');
  await button(other, 'Stop sleep timer').click();
  await expect(figures(page, 'Sleep. Today: 1 h 30 min.')).toBeVisible();
  await expect(button(page, 'Stop sleep timer')).toBeHidden();
});

test("each twin's Home shows only their own timer, and one can be discarded", async ({
  openPhone,
  owner,
}) => {
  const leo = { familyId: owner.family.id, name: 'Leo', sex: 'boy', birthDate: '2024-01-02' };
  await owner.store([
    change('baby', leo),
    record(owner, 'breast', '2024-03-06T07:00:00Z', { leftSec: 60, rightSec: 0 }),
  ]);
  const page = await openAtTen(openPhone, owner);
  await press(page, 'Start right side', 'Pause right');
  await press(page, 'Mia, switch baby', 'Start left side');
  await press(page, 'Start left side', 'Pause left');
  await button(page, 'Breastfeeding').click();
  await button(page, 'Discard timer').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard timer' }).click();
  await expect(text(page, 'No feeds yet')).toBeVisible();
  await press(page, 'Leo, switch baby', 'Pause right');
});
