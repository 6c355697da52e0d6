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

const stopwatch = (page) => page.getByRole('timer').first();

async function stopAndSave(page) {
  await button(page, 'Stop and save').click();
  await expect(page).toHaveURL('/timeline');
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
  await expect(stopwatch(page)).toHaveText('5:00');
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

test('a timer outlives the app, and is saved without a Pause', async ({ openPhone, owner }) => {
  const page = await openAtTen(openPhone, owner);
  await button(page, 'Breastfeeding').click();
  await press(page, 'Start right', 'Pause right');
  await clock(page, '10:12');
  await page.reload();
  await expect(stopwatch(page)).toHaveText('12:00');
  await stopAndSave(page);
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

test('a sleep starts from what was typed, takes a new start while it runs, and leaves no draft', async ({
  openPhone,
  owner,
}) => {
  const page = await openAtTen(openPhone, owner);
  await button(page, 'Sleep').click();
  await button(page, '15 min ago').click();
  await fill(page, { Note: 'In the pram' });
  await press(page, 'Start timer', 'Pause');
  await clock(page, '10:30');
  await stopAndSave(page);
  await expect(rows(page, /^Sleep, 09:45, 45 min · until 10:30, In the pram$/)).toBeVisible();

  await setTime(page, '2024-03-07T00:10:00Z');
  await page.goto('/record/new/sleep');
  await expect(field(page, 'Start time')).toHaveValue('00:10');
  await expect(field(page, 'Note')).toHaveValue('');
  await press(page, 'Start timer', 'Pause');
  await field(page, 'Start time').click();
  await page.keyboard.type('2350');
  await expect(text(page, 'Started yesterday, 23:50')).toBeVisible();
  await button(page, '5 min earlier').click();
  await expect(field(page, 'Start time')).toHaveValue('23:45');
  await setTime(page, '2024-03-07T00:20:00Z');
  await expect(stopwatch(page)).toHaveText('35:00');

  await fill(page, { 'Start time': '00:30' });
  await button(page, 'Stop and save').click();
  await expect(
    text(page, 'A timer starts in the past, and counts 14 hours at most. Check the time.'),
  ).toBeVisible();
  await expect(text(page, 'Started yesterday, 23:45')).toBeVisible();
  await expect(button(page, 'Pause')).toBeVisible();
});

test('a feed runs on while it is corrected, has one button to end it, and runs on after Undo', async ({
  openPhone,
  owner,
}) => {
  const page = await openAtTen(openPhone, owner);
  await press(page, 'Start left side', 'Stop');
  await clock(page, '10:03');
  await press(page, 'Add a note or change the times', 'Stop and save');
  await expect(page.getByRole('button', { name: /Stop|Save/ })).toHaveCount(1);
  await expect(field(page, 'Left')).toHaveValue('3');
  await clock(page, '10:15');
  await stopAndSave(page);
  await expect(rows(page, /^Breastfeeding, 10:00, Left 15 min$/)).toBeVisible();

  await button(page, 'Undo').click();
  await tab(page, 'Home').click();
  await clock(page, '10:20');
  await expect(stopwatch(page)).toHaveText('20:00');
  await press(page, 'Add a note or change the times', 'Stop and save');
  await field(page, 'Right').click();
  await page.keyboard.type('500');
  await field(page, 'Left').click();
  await expect(text(page, 'Type from 0 to 120 minutes.')).toBeVisible();
  await expect(text(page, 'Started 10:00')).toBeVisible();
  await page.keyboard.type('12');
  await fill(page, { Right: '3' });
  await expect(stopwatch(page)).toHaveText('15:00');
  await clock(page, '10:22');
  await stopAndSave(page);
  await expect(rows(page, /^Breastfeeding, 10:00, Left 14 min · Right 3 min$/)).toBeVisible();
  await expect.poll(() => owner.entries('timer')).toEqual([]);
});

test('a note shows on every phone as it is typed, and reaches the record also from an offline one', async ({
  openPhone,
  owner,
  server,
}) => {
  const other = await openAtTen(openPhone, await coCaregiver(server.url, owner.family));
  const page = await openAtTen(openPhone, owner);
  await press(page, 'Start left side', 'Stop');
  await press(page, 'Add a note or change the times', 'Stop and save');
  await field(page, 'Note').pressSequentially('Had the hiccups');
  await button(page, 'Back').click();
  await expect(text(other, 'Had the hiccups')).toBeVisible();

  await other.context().setOffline(true);
  await press(other, 'Add a note or change the times', 'Stop and save');
  await fill(other, { Note: 'Had the hiccups twice' });
  await button(other, 'Back').click();
  await clock(page, '10:10');
  await press(page, 'Stop', 'Start right side');
  await expect.poll(() => owner.entries('record')).toMatchObject([{ note: 'Had the hiccups' }]);
  await other.context().setOffline(false);
  for (const phone of [other, page]) {
    await tab(phone, 'Timeline').click();
    await expect(rows(phone, /^Breastfeeding, 10:00, Left 10 min, Had the hiccups twice/)).toBeVisible();
  }
  expect(await owner.entries('conflict')).toEqual([]);
});

test('a feed left paused is saved by the next Start, and a paused sleep as its stretches', async ({
  openPhone,
  owner,
}) => {
  const page = await openAtTen(openPhone, owner);
  await clock(page, '15:10');
  await press(page, 'Start left side', 'Pause left');
  await clock(page, '15:20');
  await press(page, 'Pause left', 'Start left');
  await clock(page, '20:00');
  await press(page, 'Start right', 'Pause right');
  await expect(page.getByText('Saved the feed of 15:10: Left 10 min. A new one has started.')).toBeVisible();
  await expect(text(page, 'Started 20:00')).toBeVisible();

  await clock(page, '21:00');
  await button(page, 'Sleep').click();
  await press(page, 'Start timer', 'Pause');
  await setTime(page, '2024-03-07T01:00:00Z');
  await press(page, 'Pause', 'Resume');
  await setTime(page, '2024-03-07T02:00:00Z');
  await press(page, 'Resume', 'Pause');
  await setTime(page, '2024-03-07T07:00:00Z');
  await stopAndSave(page);
  await expect(page.getByText('Saved: 21:00–01:00, 02:00–07:00')).toBeVisible();
  await expect(rows(page, /^Sleep, 21:00, 4 h · until 01:00$/)).toBeVisible();
  await expect(rows(page, /^Sleep, 02:00, 5 h · until 07:00$/)).toBeVisible();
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

test("a sleep timer is stopped from another caregiver's Home, which says if it overlaps a sleep", async ({
  openPhone,
  owner,
  server,
}) => {
  const other = await openAtTen(openPhone, await coCaregiver(server.url, owner.family));
  const page = await openAtTen(openPhone, owner);
  await button(page, 'Sleep').click();
  await press(page, 'Start timer', 'Pause');

  for (const phone of [page, other]) await clock(phone, '11:30');
  await owner.store([record(owner, 'sleep', '2024-03-06T11:00:00Z', { endTime: '2024-03-06T11:10:00Z' })]);
  await expect(figures(other, 'Sleep. Today: 10 min.')).toBeVisible();
  await button(other, 'Stop sleep timer').click();
  await button(other, 'Save anyway').click();
  await expect(rows(page, /^Sleep, 10:00, 1 h 30 min/)).toBeVisible();
  await tab(page, 'Home').click();
  await expect(figures(page, 'Sleep. Today: 1 h 40 min.')).toBeVisible();
  await expect(button(page, 'Stop sleep timer')).toBeHidden();
});

test('each twin has their own timer, and one can be discarded', async ({ openPhone, owner }) => {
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
