import { AxeBuilder } from '@axe-core/playwright';
import { addDays } from '../../domain/calendar';
import { button, expect, field, tab, test, text } from '../support/browser';
import { change, ownerWithBaby } from '../support/caller';
import { storeMilestones } from '../support/milestones';
import { photo, pickPhotos } from '../support/photos';
import { jpeg, storePhoto } from '../support/pictures';

for (const timezoneId of ['America/Bogota', 'Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test(`6 March is 6 March in the list, on its page and in its form, in ${timezoneId}`, async ({
    openPhone,
    owner,
  }) => {
    await storeMilestones(owner, { title: 'First snow', date: '2024-03-06' });
    const page = await openPhone({ email: owner.email, timezoneId });
    await tab(page, 'Milestones').click();
    await button(page, /^First snow · 2m 5d · 6 March 2024/).click();
    await expect(text(page, /^Wednesday,? 6 March 2024$/)).toBeVisible();
    await expect(text(page, 'Day 66')).toBeVisible();
    await button(page, 'Edit').click();
    await expect(field(page, 'Date')).toHaveValue('2024-03-06');
  });
}

test('days ago stay the same all day, and move on at midnight with the countdown', async ({
  openPhone,
  owner,
}) => {
  await storeMilestones(owner, { title: 'First snow', date: '2025-01-31' });
  const page = await openPhone({ email: owner.email, time: '2025-02-24T00:05:00Z', path: '/milestones' });
  await expect(text(page, '24 days ago')).toBeVisible();
  await page.clock.setFixedTime('2025-02-24T23:55:00Z');
  await page.reload();
  await expect(text(page, '24 days ago')).toBeVisible();
  await expect(text(page, 'Day 500 in 79 days')).toBeVisible();
  await page.clock.setFixedTime('2025-02-25T00:00:01Z');
  await expect(text(page, '25 days ago')).toBeVisible();
  await expect(text(page, 'Day 500 in 78 days')).toBeVisible();
});

test('a relative in Hawaii sees a baby born today in Tokyo, and can add to the story', async ({
  openPhone,
  server,
}) => {
  const owner = await ownerWithBaby(server.url, { birthDate: '2024-06-15' });
  const page = await openPhone({
    email: owner.email,
    time: '2024-06-15T01:00:00Z',
    timezoneId: 'Pacific/Honolulu',
  });
  await expect(text(page, '0d · Day 1')).toBeVisible();
  await button(page, 'Add a milestone').click();
  await button(page, 'First bath').click();
  await button(page, 'Save').click();
  await expect(button(page, 'First bath · 0d · 15 June 2024 · today')).toBeVisible();
  await expect(text(page, '15 June 2024 · today')).toBeVisible();
});

test('titles stay as typed, inside their cards and in search', async ({ openPhone, owner }) => {
  const titles = ['<b>Tom & "Jerry"</b>', '100% 会走路了', '🎉'.repeat(50), 'W'.repeat(50)];
  await storeMilestones(owner, ...titles.map((title) => ({ title, date: '2024-03-06' })), {
    title: 'First smile',
    date: '2024-02-12',
    note: `${'She looked and looked. '.repeat(20)}At the lamp`,
  });
  const page = await openPhone({ email: owner.email, path: '/milestones' });
  await button(page, 'Search').click();
  for (const [query, title] of [
    ...titles.map((typed) => [typed, typed]),
    ['%', titles[1]],
    ['LAMP', 'First smile'],
  ]) {
    await field(page, 'Search titles and notes').fill(query);
    await expect(text(page, title)).toBeInViewport({ ratio: 1 });
    await expect(button(page, /2024/)).toHaveCount(1);
  }
  await expect(text(page, /^…the lamp$/)).toBeVisible();
  await field(page, 'Search titles and notes').fill('zebra');
  await expect(text(page, 'No milestone matches')).toBeVisible();
});

test('the story scrolls through its pages to the birth and the pregnancy, and follows the baby switcher', async ({
  openPhone,
  owner,
}) => {
  const days = Array.from({ length: 45 }, (_, day) => ({
    title: `Walk ${day}`,
    date: addDays('2024-01-02', day),
  }));
  await storeMilestones(owner, ...days, { title: 'First scan', date: '2023-07-01' });
  await owner.store([
    change('baby', { familyId: owner.family.id, name: 'Leo', sex: 'boy', birthDate: '2024-12-01' }),
  ]);
  const page = await openPhone({ email: owner.email });
  // A busy computer may never be idle, and the list must fill all the same.
  await page.addInitScript('window.requestIdleCallback = () => 1');
  await page.goto('/milestones');
  await button(page, 'Mia, switch baby').click();
  await expect(text(page, 'Leo’s story starts here')).toBeVisible();
  await button(page, 'Leo, switch baby').click();
  await text(page, 'Walk 44').hover();
  await expect(text(page, 'Mia was born')).toBeHidden();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(text(page, 'pregnancy week 14')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await expect(page.getByRole('main')).toContainText(/Walk 0.*Mia was born.*Pregnancy.*First scan/);
});

test('a photo is replaced and removed, and a deleted milestone comes back with Undo', async ({
  openPhone,
  owner,
  server,
}) => {
  const photoId = await storePhoto(server.url, owner);
  await storeMilestones(owner, { title: 'First snow', date: '2024-03-06', photoId });
  const page = await openPhone({ email: owner.email, path: '/milestones' });
  await button(page, /^First snow/).click();
  await button(page, 'Delete').click();
  await expect(text(page, 'Mia’s story starts here')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(photo(page, 'First snow')).toBeVisible();

  await button(page, /^First snow/).click();
  await button(page, 'Edit').click();
  await button(page, 'Remove photo').click();
  await pickPhotos(page, [await jpeg({ color: '#AA5500', takenAt: '2024:03:05 09:00:00' })]);
  await button(page, /^Use the photo’s day/).click();
  await button(page, 'Save').click();
  await expect
    .poll(() => owner.entries('milestone'))
    .toMatchObject([{ date: '2024-03-05', photoId: expect.not.stringContaining(photoId) }]);
  await button(page, 'Edit').click();
  await button(page, 'Remove photo').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Add a photo')).toBeVisible();
  await expect.poll(() => owner.entries('milestone')).toMatchObject([{ photoId: null }]);
});

test("a motor milestone shows WHO's window in the same calm words at any age", async ({
  openPhone,
  owner,
}) => {
  const [id] = await storeMilestones(owner, {
    title: 'Off she goes',
    date: '2025-04-01',
    sourceKey: 'first:crawling',
  });
  const page = await openPhone({ email: owner.email, path: `/milestones/${id}` });
  await expect(text(page, 'Mia, 1y 3m')).toBeVisible();
  await expect(
    text(page, 'crawled on hands and knees between 5.2 and 13.5 months. Some, 4.3%, never do.'),
  ).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText(/late|delay|behind/i);
});

test('each milestone screen passes axe, and a link to nothing says so', async ({ openPhone, owner }) => {
  const [id, plan] = await storeMilestones(
    owner,
    { title: 'First steps', date: '2025-01-10', note: 'Three' },
    { title: 'Dentist', date: '2026-01-09', planned: true },
  );
  const page = await openPhone({ email: owner.email, time: '2026-01-10T10:00:00Z' });
  for (const [path, words] of [
    ['', 'Mia was born'],
    ['/new', 'All firsts'],
    [`/${id}`, 'Day of life'],
    [`/${plan}`, 'It happened'],
    ['/upcoming', 'Day 1,000'],
    ['/passed', '2nd birthday'],
    [`/day?baby=${owner.babyId}&day=day:anniversary:1:${id}`, 'Save as a milestone'],
    [`/day?baby=${owner.babyId}&day=nonsense`, 'Nothing here'],
    ['/nonsense', 'Nothing here'],
  ]) {
    await page.goto(`/milestones${path}`);
    await expect(text(page, words)).toBeVisible();
    expect((await new AxeBuilder({ page }).analyze()).violations, path).toEqual([]);
  }
});
