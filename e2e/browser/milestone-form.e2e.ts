import { blockApi, button, expect, field, tab, test, text } from '../support/browser';
import { change, coCaregiver } from '../support/caller';
import { storeMilestones } from '../support/milestones';
import { photo, pickPhotos } from '../support/photos';
import { jpeg } from '../support/pictures';

test('a first is saved from Home in 3 taps, is not suggested again, and gives the top to later ones', async ({
  openPhone,
  owner,
}) => {
  const page = await openPhone({ email: owner.email, time: '2024-03-06T10:00:00Z' });
  const inputs = await page.evaluateHandle(() => {
    const seen = [];
    for (const kind of ['pointerdown', 'keydown', 'scroll'])
      addEventListener(kind, () => seen.push(kind), true);
    return seen;
  });
  await button(page, 'Add a milestone').click();
  await button(page, 'First smile').click();
  await button(page, 'Save').click();
  await expect(button(page, 'First smile · 2m 5d · 6 March 2024 · today')).toBeVisible();
  expect(await inputs.jsonValue()).toEqual(['pointerdown', 'pointerdown', 'pointerdown']);
  await expect
    .poll(() => owner.entries('milestone'))
    .toMatchObject([{ title: 'First smile', date: '2024-03-06', sourceKey: 'first:smile' }]);

  await button(page, 'Add a milestone').click();
  await expect(button(page, 'First coo')).toBeVisible();
  await expect(button(page, 'First smile')).toBeHidden();
  for (const title of ['First coo', 'Held head up']) {
    await button(page, title).click();
    await button(page, 'Save and add another').click();
  }
  await expect(field(page, 'Title')).toHaveValue('');
  await button(page, 'Save').click();
  await expect(button(page, /6 March 2024/)).toHaveText([
    /^.?Held head up/,
    /^.?First coo/,
    /^.?First smile/,
  ]);
});

test('a backdated milestone with a photo is saved offline, survives a reload and reaches the second phone', async ({
  openPhone,
  owner,
  server,
}) => {
  const relative = await coCaregiver(server.url, owner.family);
  const page = await openPhone({ email: owner.email, path: '/milestones' });
  const other = await openPhone({ email: relative.email, path: '/milestones' });
  await button(page, 'Add a milestone').click();
  const reconnect = await blockApi(page);
  await field(page, 'Title').fill('First snow');
  await field(page, 'Date').fill('2024/3/6');
  await pickPhotos(page, [await jpeg()]);
  await expect(photo(page)).toBeVisible();
  await button(page, 'Save').click();
  await expect(page).toHaveURL('/milestones');

  await page.reload();
  await expect(button(page, /^First snow · 2m 5d/)).toBeVisible();
  await expect(photo(page, 'First snow')).toBeVisible();
  expect(await owner.entries('milestone')).toEqual([]);

  await reconnect();
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await expect(text(other, '2m 5d')).toBeVisible();
  await expect(photo(other, 'First snow')).toBeVisible();
  await blockApi(other);
  await other.reload();
  await expect(text(other, '2m 5d')).toBeVisible();
  await button(other, /^First snow/).click();
  await expect(text(other, `Added by ${owner.email}`)).toBeVisible();
});

test("a two-year-old's first year is filled in by age, in one sitting", async ({ openPhone, owner }) => {
  const page = await openPhone({ email: owner.email, time: '2026-01-20T10:00:00Z', path: '/milestones/new' });
  await button(page, 'All firsts').click();
  await button(page, 'First laugh').click();
  await button(page, 'At an age').click();
  await button(page, 'At 4 months').click();
  await expect(text(page, /1 May 2024 · 4m$/)).toBeVisible();
  await button(page, 'Save and add another').click();

  // The suggestions now fit the age that was just filled in.
  await button(page, 'Rolled over').click();
  await button(page, 'At an age').click();
  await field(page, 'Any other age').fill('20');
  await button(page, 'Use this age').click();
  await expect(page.getByText('Type an age such as 4 months')).toBeVisible();
  await field(page, 'Any other age').fill('20 weeks');
  await button(page, 'Use this age').click();
  await button(page, 'Save and add another').click();

  await expect(field(page, 'Title')).toHaveValue('');
  await field(page, 'Title').fill('too');
  await button(page, 'First tooth').click();
  await field(page, 'Date').fill('at 7 months');
  await button(page, 'Save').click({ clickCount: 3 });
  await expect(button(page, /^First tooth · 7m/)).toBeAttached();
  await expect
    .poll(async () => (await owner.entries('milestone')).map(({ title, date }) => `${date} ${title}`).sort())
    .toEqual(['2024-05-01 First laugh', '2024-05-20 Rolled over', '2024-08-01 First tooth']);
});

test('the day a photo was taken is offered, and used only when chosen', async ({ openPhone, owner }) => {
  const page = await openPhone({
    email: owner.email,
    time: '2024-06-04T10:00:00Z',
    timezoneId: 'Asia/Tokyo',
    path: '/milestones/new',
  });
  await pickPhotos(page, [await jpeg({ takenAt: '2024:05:04 23:30:00' })]);
  const offer = button(page, 'Use the photo’s day, 4 May 2024');
  await expect(offer).toBeVisible();
  await expect(field(page, 'Date')).toHaveValue('2024-06-04');
  await offer.click();
  await expect(field(page, 'Date')).toHaveValue('2024-05-04');
  await button(page, 'Yesterday').click();
  await expect(field(page, 'Date')).toHaveValue('2024-06-03');
});

test('a draft outlasts leaving, a reload and midnight, with the date that the form showed', async ({
  openPhone,
  owner,
}) => {
  const page = await openPhone({ email: owner.email, time: '2024-03-06T23:00:00Z' });
  await button(page, 'Add a milestone').click();
  await field(page, 'Title').fill('First snow');
  await field(page, 'Note').fill('On the balcony');
  await pickPhotos(page, [await jpeg()]);
  await expect(photo(page)).toBeVisible();
  await page.clock.setSystemTime('2024-03-07T00:01:00Z');
  await button(page, 'Back').click();
  await expect(text(page, '2m 6d · Day 67')).toBeVisible();
  await button(page, 'Add a milestone').click();
  await expect(button(page, 'Start over')).toBeVisible();
  await page.reload();
  await expect(photo(page)).toBeVisible();
  await button(page, 'Save').click();
  await expect
    .poll(() => owner.entries('milestone'))
    .toMatchObject([
      { title: 'First snow', note: 'On the balcony', date: '2024-03-06', photoId: expect.any(String) },
    ]);

  await button(page, 'Add a milestone').click();
  await expect(field(page, 'Title')).toHaveValue('');
  await expect(field(page, 'Date')).toHaveValue('2024-03-07');
});

test('a bad field gets its message and keeps its text, and a far date asks once', async ({
  openPhone,
  owner,
}) => {
  const page = await openPhone({ email: owner.email, time: '2024-03-06T10:00:00Z', path: '/milestones/new' });
  await field(page, 'Title').fill('x'.repeat(52));
  for (const [typed, message] of [
    ['03/06/2024', 'Which day is it?'],
    ['2023-02-29', 'February 2023 has 28 days.'],
  ]) {
    await field(page, 'Date').fill(typed);
    await button(page, 'Save').click();
    await expect(text(page, message)).toBeVisible();
    await expect(field(page, 'Date')).toHaveValue(typed);
  }
  await expect(text(page, '2 characters too long')).toBeVisible();

  await field(page, 'Title').fill('Our wedding');
  await field(page, 'Date').fill('2022-11-01');
  await button(page, 'Save').click();
  await expect(page.getByText('That is 1y 2m before birth.')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Save').click();
  await button(page, 'Yes, save').click();
  await button(page, /^Our wedding · 1y 2m before birth/).click();
  await button(page, 'Edit').click();
  await field(page, 'Note').fill('It rained');
  await button(page, 'Save').click();
  await expect
    .poll(() => owner.entries('milestone'))
    .toMatchObject([{ date: '2022-11-01', note: 'It rained' }]);
});

test("an edit keeps a relative's change, and is not lost when the relative deletes the milestone", async ({
  openPhone,
  owner,
  server,
}) => {
  const [id] = await storeMilestones(owner, { title: 'First snow', date: '2024-03-06' });
  const relative = await coCaregiver(server.url, owner.family);
  const page = await openPhone({ email: owner.email, path: `/milestones/edit/${id}` });
  await field(page, 'Note').fill('On the balcony');

  const other = await openPhone({ email: relative.email });
  await tab(other, 'Milestones').click();
  await button(other, /^First snow/).click();
  await button(other, 'Edit').click();
  await field(other, 'Title').fill('Snow!');
  await button(other, 'Save').click();
  await expect.poll(() => owner.entries('milestone')).toMatchObject([{ title: 'Snow!' }]);
  await button(page, 'Save').click();
  await expect(text(other, 'On the balcony')).toBeVisible();
  await expect(other.getByRole('heading', { name: 'Snow!' })).toBeVisible();

  await page.goto(`/milestones/edit/${id}`);
  await field(page, 'Note').fill('In the garden');
  const heard = page.waitForResponse(async (answer) =>
    (await answer.text().catch(() => '')).includes('"deleted":true'),
  );
  await button(other, 'Delete').click();
  await heard;
  await button(page, 'Save').click();
  await expect
    .poll(() => owner.entries('milestone'))
    .toMatchObject([{ title: 'Snow!', note: 'In the garden' }]);
});

test('a typed birthday counts as that day, and a suggestion that was cleared as nothing', async ({
  openPhone,
  owner,
}) => {
  const page = await openPhone({ email: owner.email, time: '2025-01-01T10:00:00Z', path: '/milestones/new' });
  await button(page, 'All firsts').click();
  await button(page, 'Stood with help').last().click();
  await button(page, 'Clear the title').click();
  await field(page, 'Title').fill('Stood by and helped bake bread');
  await button(page, 'Save and add another').click();
  await expect(field(page, 'Title')).toHaveValue('');
  await field(page, 'Title').fill('1st birthday');
  await button(page, 'Save').click();
  await expect(button(page, '1st birthday · 1 January 2025')).toBeVisible();
  await expect(text(page, '1 year old')).toBeHidden();
  await button(page, /^Coming days/).click();
  await expect(button(page, 'Open the milestone')).toBeVisible();
  await expect
    .poll(() => owner.entries('milestone'))
    .toMatchObject([{ sourceKey: null }, { sourceKey: 'day:birthday:1' }]);
});

test("one Save puts upright photos, with a chosen cover, in both twins' stories", async ({
  openPhone,
  owner,
}) => {
  const leo = change('baby', { familyId: owner.family.id, name: 'Leo', sex: 'boy', birthDate: '2024-01-02' });
  await owner.store([leo]);
  const page = await openPhone({ email: owner.email, time: '2024-03-06T10:00:00Z', path: '/milestones/new' });
  await button(page, 'First smile').click();
  await page.getByRole('checkbox', { name: 'Also for Leo' }).click();
  await pickPhotos(page, [await jpeg(), await jpeg({ width: 240, height: 320 })]);
  await button(page, /photo 2 the cover/).click();
  await button(page, 'Save').click();
  await expect(page.getByText('Saved “First smile” for Mia and Leo')).toBeVisible();
  await button(page, 'Mia, switch baby').click();
  await expect(button(page, /^First smile · 2m 4d/)).toContainText('2 photos');
  const { width, height } = await photo(page, 'First smile').boundingBox();
  expect(width / height).toBeCloseTo(3 / 4);
  await button(page, /^First smile/).click();
  await expect(button(page, /photo \d of 2/i)).toHaveCount(2);
  await expect
    .poll(() => owner.entries('milestone'))
    .toMatchObject([{ babyId: leo.id }, { babyId: owner.babyId }]);
});
