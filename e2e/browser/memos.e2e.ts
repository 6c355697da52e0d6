import { AxeBuilder } from '@axe-core/playwright';
import { blockApi, button, expect, field, test, text } from '../support/browser';
import { change } from '../support/caller';
import { catchNotifications, moveClock } from '../support/notifications';

const time = '2024-03-06T10:20:00Z';
const checkbox = (page, name) => page.getByRole('checkbox', { name, exact: true });
const order = (page) =>
  page.getByRole('checkbox').evaluateAll((boxes) => boxes.map((box) => box.getAttribute('aria-label')));

async function add(page, words) {
  await button(page, 'Add a memo').click();
  await field(page, 'Memo').fill(words);
  await button(page, 'Save').click();
  await expect(checkbox(page, words)).toBeVisible();
}

test('memos are added offline, ticked, edited and deleted, and reach the server', async ({
  openPhone,
  owner,
}) => {
  const page = await openPhone({ email: owner.email, time, path: '/memos' });
  await expect(text(page, 'No memos yet')).toBeVisible();
  const reconnect = await blockApi(page);
  const written = ['Wipes', '<b>Vitamin D</b> & "drops"', 'Ask about the rash', 'Bibs'];
  for (const words of written) await add(page, words);
  expect(await order(page)).toEqual(written);

  await checkbox(page, 'Wipes').click();
  await expect.poll(() => order(page)).toEqual([...written.slice(1), 'Wipes']);
  await expect(checkbox(page, 'Wipes')).toBeChecked();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await button(page, 'Undo').click();
  await expect(checkbox(page, 'Wipes')).not.toBeChecked();

  await button(page, 'Edit Bibs').click();
  await field(page, 'Memo').fill(' Six bibs ');
  await button(page, 'Save').click();
  await button(page, 'Edit Wipes').click();
  await button(page, 'Delete memo').click();
  await expect(checkbox(page, 'Wipes')).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(checkbox(page, 'Wipes')).toBeVisible();
  await button(page, 'Edit Ask about the rash').click();
  await button(page, 'Delete memo').click();

  await reconnect();
  await expect
    .poll(async () => (await owner.entries('memo')).map((memo) => memo.text).sort())
    .toEqual([written[1], 'Six bibs', 'Wipes']);
});

test('bad input is explained, and the draft survives a reload', async ({ openPhone, owner }) => {
  const page = await openPhone({ email: owner.email, time, path: '/memos/new' });
  await button(page, 'Save').click();
  await expect(text(page, 'Fill this in.')).toBeVisible();
  await field(page, 'Memo').fill('🍼'.repeat(201));
  await page.getByRole('switch', { name: 'Due time' }).click();
  await field(page, 'Date').fill('2024-02-30');
  await button(page, 'Save').click();
  await expect(text(page, '1 character too long. The limit is 200.')).toBeVisible();
  await expect(text(page, 'February 2024 has 29 days.')).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

  await page.reload();
  await expect(field(page, 'Memo')).toHaveValue('🍼'.repeat(201));
  await field(page, 'Memo').fill('🍼'.repeat(200));
  await field(page, 'Date').fill('2024-03-05');
  await expect(text(page, 'This time has passed')).toBeVisible();
  await button(page, 'Save').click();
  await expect(text(page, 'Due since yesterday, 11:00')).toBeVisible();
});

test('a due memo notifies unless it is done, and a tap opens the list', async ({ openPhone, owner }) => {
  const dueAt = '2024-03-06T11:00:00.000Z';
  await owner.store([change('memo', { familyId: owner.family.id, text: 'Wipes', dueAt, done: false })]);
  const page = await openPhone({ email: owner.email, time, path: '/memos' });
  const notifications = await catchNotifications(page);
  await button(page, 'Add a memo').click();
  await field(page, 'Memo').fill('Call the midwife');
  await page.getByRole('switch', { name: 'Due time' }).click();
  await expect(field(page, 'Time')).toHaveValue('11:00');
  await button(page, 'Save').click();
  await checkbox(page, 'Wipes').click();
  await expect(checkbox(page, 'Wipes')).toBeChecked();

  await button(page, 'Edit Call the midwife, Due 11:00').click();
  await expect(field(page, 'Memo')).toHaveValue('Call the midwife');
  await moveClock(page, dueAt);
  await expect
    .poll(notifications.list)
    .toEqual([{ at: '11:00', title: 'Call the midwife', body: 'Memo, due at 11:00' }]);
  await notifications.tapLast();
  await expect(text(page, 'Due since 11:00')).toBeVisible();
});

test("an edit keeps another caregiver's tick, and a long list pages through to what is done", async ({
  openPhone,
  owner,
}) => {
  const memo = (words, rest = {}) =>
    change('memo', { familyId: owner.family.id, text: words, done: false, ...rest }, { updatedAt: time });
  const first = memo('Wipes', { dueAt: '2024-03-07T09:00:00.000Z' });
  await owner.store([first, ...Array.from({ length: 40 }, (_, n) => memo(`Memo ${n}`))]);
  const page = await openPhone({ email: owner.email, time, path: '/memos' });
  await button(page, 'Edit Wipes, Due tomorrow, 09:00').click();
  await field(page, 'Memo').fill('Water wipes');
  await owner.store([
    { ...first, updatedAt: '2024-03-06T10:20:01Z', payload: { ...first.payload, done: true } },
  ]);
  await button(page, 'Save').click();
  await expect(async () => {
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 2000);
    await expect(checkbox(page, 'Water wipes')).toBeChecked({ timeout: 500 });
  }).toPass();
});
