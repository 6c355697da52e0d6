import { blockApi, button, expect, field, signIn, tab, test, text } from '../support/browser';
import { coCaregiver, newEmail } from '../support/caller';
import { figures, fill, radio, record, rows, save, setTime } from '../support/care';

const time = '2024-03-06T10:00:00Z';
const hoursAgo = (hours) => new Date(Date.parse(time) - hours * 3_600_000).toISOString();
const diaper = (owner, hours, kind) =>
  record(owner, 'diaper', hoursAgo(hours), { kind, wet: true, dirty: false });
const breastfeed = (owner) => record(owner, 'breast', hoursAgo(20), { leftSec: 0, rightSec: 300 });

test('from Home, the same bottle takes one tap, a wet diaper two, and a sleep of 15 minutes ago three', async ({
  openPhone,
  owner,
}) => {
  await owner.store([
    record(owner, 'formula', hoursAgo(3), { ml: 120, note: 'Fussy' }),
    diaper(owner, 3, 'cloth'),
    breastfeed(owner),
  ]);
  const page = await openPhone({ email: owner.email, time });
  await expect(figures(page, 'Formula. Today: 120 ml.')).toBeVisible();
  await page.evaluate(() => addEventListener('pointerdown', () => sessionStorage.taps++, true));
  async function tapsFor(...names) {
    await page.evaluate(() => (sessionStorage.taps = 0));
    for (const name of names) {
      await expect(button(page, name)).toBeInViewport({ ratio: 1 });
      await button(page, name).click();
    }
    return page.evaluate(() => Number(sessionStorage.taps));
  }

  expect(await tapsFor(/^Same again/)).toBe(1);
  await expect(figures(page, 'Formula. Today: 240 ml.')).toBeVisible();
  await expect(button(page, /^Same again/)).toBeDisabled();
  expect(await tapsFor('Start left side', 'Stop')).toBe(2);
  await expect(text(page, 'Last side: left')).toBeVisible();
  expect(await tapsFor('Formula', 'Save')).toBe(2);
  await expect(rows(page, /^Formula, 10:\d\d, 120 ml$/)).toHaveCount(2);
  await tab(page, 'Home').click();
  expect(await tapsFor('Diaper', 'Save')).toBe(2);
  await expect(rows(page, /^Diaper, 10:\d\d, Wet · Cloth$/)).toBeVisible();
  await tab(page, 'Home').click();
  expect(await tapsFor('Sleep', '15 min ago', 'Start timer')).toBe(3);
  await expect(page.getByRole('timer')).toHaveText(/^1[56]:\d\d$/);
});

test('Home stays right as the night passes, without a reload', async ({ openPhone, owner }) => {
  await owner.store([
    record(owner, 'formula', '2024-03-05T23:45:00Z', { ml: 60 }),
    record(owner, 'formula', '2024-03-06T21:15:00Z', { ml: 90 }),
  ]);
  const page = await openPhone({ email: owner.email, time });
  await setTime(page, '2024-03-06T23:30:00Z');
  await expect(text(page, '2 h 15 min ago')).toBeVisible();
  await expect(figures(page, 'Formula. Today: 90 ml. Last 24 h: 150 ml')).toBeVisible();

  await setTime(page, '2024-03-07T00:01:00Z');
  await expect(text(page, '2 h 46 min ago')).toBeVisible();
  await expect(text(page, 'Yesterday, 21:15')).toBeVisible();
  await expect(figures(page, 'Formula. Today: 0 ml. Last 24 h: 90 ml')).toBeVisible();
});

test('the Timeline pages, filters and jumps, and a new record is never hidden by that', async ({
  openPhone,
  owner,
}) => {
  const bottles = Array.from({ length: 80 }, (_, index) =>
    record(owner, 'formula', hoursAgo(1 + index * 3), { ml: 100 + index }),
  );
  await owner.store([...bottles, diaper(owner, 2, 'cloth')]);
  const page = await openPhone({ email: owner.email, time });
  await tab(page, 'Timeline').click();
  await expect(text(page, '406 ml formula · 1 diaper')).toBeVisible();
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(rows(page, /179 ml$/)).toBeVisible({ timeout: 250 });
  }).toPass();

  await page
    .getByRole('main')
    .locator('input[type=date]')
    .evaluate((input: HTMLInputElement) => {
      Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value').set.call(input, '2024-03-01');
      input.dispatchEvent(new Event('input', { bubbles: true }));
    });
  await expect(page.getByRole('heading', { name: /^Friday,? 1 March 2024$/ })).toBeInViewport();
  await expect(rows(page).first()).toHaveAccessibleName('Formula, 21:00, 136 ml');
  await radio(page, 'Diaper').click();
  await expect(text(page, 'Nothing logged by that day')).toBeVisible();
  await button(page, 'Back to today').click();
  await expect(rows(page)).toHaveText([/Wet · Cloth/]);

  await radio(page, 'Temperature').click();
  await button(page, 'Add a record').click();
  await fill(page, { Temperature: '37' });
  await save(page);
  await expect(radio(page, 'All')).toBeChecked();
  await expect(rows(page).first()).toContainText('37.0 °C');
});

test('a swipe deletes a record, but only after a confirmation', async ({ openPhone, owner }) => {
  await owner.store([record(owner, 'formula', hoursAgo(1), { ml: 120 })]);
  const page = await openPhone({ email: owner.email, time });
  await tab(page, 'Timeline').click();
  async function swipe() {
    await expect.poll(async () => (await rows(page).boundingBox()).x).toBe(18);
    const { y } = await rows(page).boundingBox();
    await page.mouse.move(330, y + 30);
    await page.mouse.down();
    await page.mouse.move(150, y + 30, { steps: 10 });
    await page.mouse.up();
    await expect(page.getByRole('dialog')).toContainText('Formula, 09:00: 120 ml');
  }

  await swipe();
  await button(page, 'Cancel').click();
  await expect(page).toHaveURL('/timeline');
  await swipe();
  await button(page, 'Delete').click();
  await expect.poll(() => owner.entries('record')).toEqual([]);
  await button(page, 'Add a record').click();
  await button(page, 'Diaper').click();
  await expect(page).toHaveURL('/record/new/diaper');
});

test('totals follow the unit, and agree with their rows', async ({ openPhone, owner }) => {
  await owner.store(Array.from({ length: 6 }, () => record(owner, 'formula', time, { ml: 118 })));
  const page = await openPhone({ email: owner.email, time });
  await expect(figures(page, 'Formula. Today: 708 ml.')).toBeVisible();
  await tab(page, 'More').click();
  await button(page, /^Settings/).click();
  await radio(page, 'fl oz').click();
  await button(page, 'Back').click();
  await tab(page, 'Home').click();
  await expect(figures(page, 'Formula. Today: 24 fl oz. Last 24 h: 24 fl oz')).toBeVisible();
  await tab(page, 'Timeline').click();
  await expect(rows(page, /, 4 fl oz$/)).toHaveCount(6);
  await expect(text(page, '24 fl oz formula')).toBeVisible();
});

test('diaper use is counted by kind, with daily averages', async ({ openPhone, owner }) => {
  const disposables = [1, 2, 30, 200, 400, 800].map((hours) => diaper(owner, hours, 'disposable'));
  await owner.store([...disposables, diaper(owner, 50, 'cloth')]);
  const page = await openPhone({ email: owner.email, time, path: '/diapers' });
  const line = (period, name) => page.getByRole('region', { name: period }).getByRole('group', { name });
  await expect(line('Today', 'Disposable. Used: 2')).toBeVisible();
  await expect(line('Today', 'Cloth. Used: 0')).toBeVisible();
  await expect(line('Last 7 days', 'All. Used: 4. Per day: 1.3')).toBeVisible();
  await expect(line('Last 30 days', 'Disposable. Used: 5. Per day: 1.0')).toBeVisible();
});

test('a height added offline waits under the badge, then reaches a second device', async ({
  openPhone,
  owner,
}) => {
  const second = await openPhone({ email: owner.email });
  await tab(second, 'Timeline').click();
  const page = await openPhone({ email: owner.email });
  await page.context().setOffline(true);
  await button(page, 'Height').click();
  await fill(page, { Height: '61.5' });
  await save(page);
  await expect(rows(page, /^Height, .*61.5 cm$/)).toBeVisible();
  await expect(button(page, 'pending sync')).toBeVisible();
  expect(await owner.entries('record')).toEqual([]);

  await page.context().setOffline(false);
  await expect(button(page, 'Synced')).toBeVisible();
  await expect(rows(second, /^Height, .*61.5 cm$/)).toBeVisible();
});

test('a co-caregiver joins by code, sees the same records, and adds their own', async ({
  openPhone,
  owner,
}) => {
  await owner.store([record(owner, 'formula', hoursAgo(1), { ml: 120 })]);
  const page = await openPhone({ email: owner.email, time });
  await tab(page, 'Timeline').click();
  const [joiner, email] = [await openPhone({ time }), newEmail()];
  await signIn(joiner, email);
  await radio(joiner, 'I have a code').click();
  await field(joiner, 'Invite code').fill(owner.family.inviteCode);
  await button(joiner, 'Join family').click();
  await expect(joiner.getByRole('heading', { name: 'Mia' })).toBeVisible();

  await button(joiner, 'Diaper').click();
  await save(joiner);
  await expect(rows(joiner, /^Formula/)).toContainText(`by ${owner.email.split('@')[0]}`);
  await expect(rows(page, /^Diaper/)).toContainText(`by ${email.split('@')[0]}`);
  await expect(rows(page, /^Formula/)).toContainText('by you');

  await blockApi(page);
  await page.reload();
  await expect(rows(page)).toHaveCount(2);
});

test("an open form keeps what was typed through another phone's edit", async ({
  openPhone,
  owner,
  server,
}) => {
  const bottle = record(owner, 'formula', hoursAgo(1), { ml: 120 });
  await owner.store([bottle]);
  const page = await openPhone({ email: owner.email, time });
  await tab(page, 'Timeline').click();
  await rows(page).click();
  await fill(page, { Note: 'Spat up' });
  const other = await coCaregiver(server.url, owner.family);
  await other.store([{ ...bottle, updatedAt: time, payload: { ...bottle.payload, ml: 80 } }]);
  await save(page);
  await expect.poll(() => owner.entries('record')).toMatchObject([{ ml: 80, note: 'Spat up' }]);
});

test('opening a record that was just saved takes away the Undo that would delete it', async ({
  openPhone,
  owner,
}) => {
  const page = await openPhone({ email: owner.email, time });
  await button(page, 'Diaper').click();
  await save(page);
  await rows(page).click();
  await expect(button(page, 'Delete entry')).toBeVisible();
  // Counted at once, since waiting would let the snackbar go by itself.
  expect(await button(page, 'Undo').count()).toBe(0);
});

test("a feed logged on Home is not hidden by the Timeline's old filter and result card", async ({
  openPhone,
  owner,
}) => {
  await owner.store([record(owner, 'formula', '2024-03-06T07:00:00Z', { ml: 90 }), breastfeed(owner)]);
  const page = await openPhone({ email: owner.email, time });
  await button(page, 'Weight').click();
  await fill(page, { Weight: '5' });
  await save(page);
  await expect(text(page, 'first reading')).toBeVisible();
  await tab(page, 'Home').click();
  await button(page, /^Same again/).click();
  await tab(page, 'Timeline').click();
  await expect(rows(page, /^Formula, /)).toHaveCount(2);
  await expect(text(page, 'first reading')).toBeHidden();

  await radio(page, 'Weight').click();
  await tab(page, 'Home').click();
  await button(page, 'Start left side').click();
  await button(page, 'Stop').click();
  await tab(page, 'Timeline').click();
  await expect(rows(page, /^Breastfeeding, 10:/)).toBeVisible();
});

test('back in front after a journey, the Timeline shows the times of the new zone', async ({
  openPhone,
  owner,
}) => {
  await owner.store([record(owner, 'formula', hoursAgo(3), { ml: 120 })]);
  const page = await openPhone({ email: owner.email, time, timezoneId: undefined });
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/London' });
  await page.goto('/timeline');
  await expect(rows(page, /^Formula, 07:00/)).toBeVisible();

  await devtools.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(rows(page, /^Formula, 16:00/)).toBeVisible();
});

test("far down the Timeline, another phone's entry does not move the rows being read", async ({
  openPhone,
  owner,
}) => {
  const feed = (ml) => record(owner, 'formula', hoursAgo(ml / 10), { ml });
  await owner.store(Array.from({ length: 200 }, (_, index) => feed(index + 2)));
  const page = await openPhone({ email: owner.email, time, path: '/timeline' });
  const read = rows(page, /, 150 ml$/);
  for (let ml = 5; ml <= 150; ml += 5) {
    await rows(page, new RegExp(`, ${ml} ml$`)).evaluate((row) => row.scrollIntoView({ block: 'center' }));
  }
  await expect(read).toBeInViewport();

  await owner.store([feed(1)]);
  await tab(page, 'Home').click();
  await expect(text(page, /^1 ml$/)).toBeVisible();
  await tab(page, 'Timeline').click();
  await expect(read).toBeInViewport();
});

test('with large text on a small phone, the pending badge leaves the title on one line', async ({
  openPhone,
  owner,
}) => {
  const page = await openPhone({
    email: owner.email,
    path: '/settings',
    viewport: { width: 360, height: 740 },
  });
  await page.getByRole('switch', { name: 'Large text' }).click();
  await button(page, 'Back').click();
  await tab(page, 'Timeline').click();
  const title = page.getByRole('heading', { name: 'Timeline' });
  const { height } = await title.boundingBox();

  await blockApi(page);
  await tab(page, 'Home').click();
  await button(page, 'Diaper').click();
  await save(page);
  await expect(text(page, 'pending sync')).toBeVisible();
  expect((await title.boundingBox()).height).toBe(height);
});
