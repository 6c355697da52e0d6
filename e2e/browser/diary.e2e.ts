import type { Page } from '@playwright/test';
import { button, expect, field, test, text } from '../support/browser';
import { change } from '../support/caller';
import { becomeMember, lapseMembership } from '../support/membership';
import { photo, pickPhotos } from '../support/photos';
import { jpeg } from '../support/pictures';

const radio = (page: Page, name) => page.getByRole('radio', { name, exact: true });
const removeButtons = (page: Page) => button(page, /^Remove photo/);
const pictures = async (count) => Array(count).fill(await jpeg());

const diaryEntry = ({ family, babyId }, fields) =>
  change('diary', { familyId: family.id, babyId, date: '2024-03-06T12:00:00.000Z', ...fields });

test('2,001 characters turn the counter red and disable Save; 2,000 are saved whole', async ({
  owner,
  openPhone,
}) => {
  const page = await openPhone({ email: owner.email, path: '/diary/new' });
  await field(page, 'Text').fill('a'.repeat(2001));
  await expect(text(page, '2,001 / 2,000')).toHaveCSS('color', 'rgb(174, 51, 43)');
  await expect(text(page, '1 character too long')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
  await expect(field(page, 'Text')).toHaveValue('a'.repeat(2001));

  await field(page, 'Text').fill('👶'.repeat(2000));
  await expect(text(page, '2,000 / 2,000')).toHaveCSS('color', 'rgb(83, 100, 95)');
  await button(page, 'Save').click();
  await expect.poll(() => owner.entries('diary')).toMatchObject([{ text: '👶'.repeat(2000) }]);
});

test("a backdated entry shows the baby's age on its day, and can be edited, deleted and brought back", async ({
  owner,
  openPhone,
}) => {
  const page = await openPhone({ email: owner.email, path: '/diary', timezoneId: 'Pacific/Kiritimati' });
  await expect(text(page, 'No entries yet')).toBeVisible();
  await button(page, 'Write an entry').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Write something, or add a mood or a photo.')).toBeVisible();

  await field(page, 'Text').fill('<b>Tom & "Jerry"</b>');
  await radio(page, 'Calm').click();
  await radio(page, 'Family').click();
  await field(page, 'Date').fill('2024-03-06');
  await button(page, 'Save').click();
  await expect(text(page, /^2m 5d$/)).toBeVisible();
  await button(page, /2m 5d, Calm, <b>Tom & "Jerry"<\/b>, Family$/).click();
  await button(page, 'Edit').click();

  await field(page, 'Date').fill('2023-12-18');
  await radio(page, 'Calm').click();
  await button(page, 'Save').click();
  const card = button(page, /pregnancy week 38, <b>Tom/);
  await card.click();
  await button(page, 'Edit').click();
  await button(page, 'Delete entry').click();
  await expect(text(page, 'No entries yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(card).toBeVisible();
});

test('a card opens its entry to read, and the viewer turns through the album', async ({
  owner,
  openPhone,
}) => {
  const [a, b, c] = [1, 2, 3].map(() => crypto.randomUUID());
  const story = `${'We went to the sea. '.repeat(60)}\nThe end.`;
  const sea = diaryEntry(owner, { text: story, photoIds: [a, b] });
  const older = diaryEntry(owner, { text: 'Older', photoIds: [c], date: '2024-02-01T12:00:00.000Z' });
  await owner.store([sea, older, diaryEntry(owner, { text: 'Between', date: '2024-02-15T12:00:00.000Z' })]);
  const page = await openPhone({ email: owner.email, path: '/diary' });
  await button(page, /We went to the sea/).click();
  await expect(text(page, /The end\.$/)).toHaveText(story);
  await expect(page.getByRole('textbox')).toHaveCount(0);

  await button(page, /^Open photo 1/).click();
  await expect(button(page, 'Previous photo')).toBeDisabled();
  for (const [name, id, date] of [
    ['Next photo', b, '6 March'],
    ['Next photo', c, '1 February'],
    ['Previous photo', b, '6 March'],
    ['Next photo', c, '1 February'],
  ]) {
    await button(page, name).click();
    await expect(page).toHaveURL(new RegExp(`/diary/photo/${id}`));
    await expect(page.getByRole('heading', { name: date })).toBeVisible();
  }
  await expect(button(page, 'Next photo')).toBeDisabled();
  await button(page, 'Open the entry').click();
  await expect(page).toHaveURL(`/diary/${older.id}`);
  await button(page, 'Edit').click();
  await expect(field(page, 'Text')).toHaveValue('Older');
});

test('Quick mood saves a mood alone in two taps', async ({ owner, openPhone }) => {
  const page = await openPhone({ email: owner.email, path: '/diary' });
  await button(page, 'Quick mood').click();
  await button(page, 'Tired').click();
  await expect(button(page, /, Tired$/)).toBeVisible();
  await expect.poll(() => owner.entries('diary')).toMatchObject([{ mood: 'tired', text: '', photoIds: [] }]);
});

test('what is typed survives another phone deleting the entry', async ({ owner, openPhone }) => {
  const entry = diaryEntry(owner, { text: 'A' });
  await owner.store([entry]);
  const page = await openPhone({ email: owner.email, path: '/diary' });
  await button(page, /, A$/).click();
  await button(page, 'Edit').click();
  await field(page, 'Text').fill('AB');
  await owner.store([{ ...entry, deleted: true, updatedAt: new Date().toISOString() }]);
  await expect(page.getByText('No entries yet')).toBeAttached();

  await button(page, 'Save').click();
  await expect.poll(() => owner.entries('diary')).toMatchObject([{ id: entry.id, text: 'AB' }]);
});

test('a chosen place keeps its position, and typed text is the place when search or location fails', async ({
  owner,
  openPhone,
}) => {
  const page = await openPhone({ email: owner.email, path: '/diary/new', permissions: [] });
  await radio(page, 'Happy').click();
  await button(page, 'Search near me').click();
  await expect(text(page, 'The app may not use your location')).toBeVisible();
  await field(page, 'Place').fill('par');
  await expect(button(page, 'Sydney, Australia')).toBeInViewport();
  await button(page, 'Paris, France').click();
  await button(page, 'Save').click();
  await expect
    .poll(() => owner.entries('diary'))
    .toMatchObject([{ placeName: 'Paris, France', lat: 48.8534, lng: 2.3488 }]);

  await page.route(/\/places\?/, (route) => route.abort());
  await page.goto('/diary');
  await button(page, /Paris, France$/).click();
  await button(page, 'Edit').click();
  await field(page, 'Place').fill("Grandma's & co");
  await expect(text(page, 'Places cannot be searched right now')).toBeVisible();
  await button(page, 'Save').click();
  await expect
    .poll(() => owner.entries('diary'))
    .toMatchObject([{ placeName: "Grandma's & co", lat: null, lng: null }]);
});

test('nine photos are free; the tenth leads to membership and back to the draft', async ({
  owner,
  openPhone,
}) => {
  const page = await openPhone({ email: owner.email, path: '/diary/new' });
  await field(page, 'Text').fill('A long day out');
  await pickPhotos(page, await pictures(9));
  await expect(removeButtons(page)).toHaveCount(9);

  await button(page, 'Choose from the photo library').click();
  await expect(text(page, 'More than 9 photos in a diary entry need membership.')).toBeVisible();
  await button(page, 'Join for a month').click();
  await button(page, 'Continue').click();
  await expect(field(page, 'Text')).toHaveValue('A long day out');
  await pickPhotos(page, await pictures(1));
  await expect(photo(page, 'Photo 10')).toBeVisible();
  await button(page, 'Save').click();
  await expect(text(page, '10 photos')).toBeVisible();
});

test('of ten photos chosen at once, nine are kept and the tenth leads to membership', async ({
  owner,
  openPhone,
}) => {
  const page = await openPhone({ email: owner.email, path: '/diary/new' });
  await pickPhotos(page, await pictures(10));
  await expect(text(page, 'More than 9 photos in a diary entry need membership.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, '1 photo did not fit and was left out.')).toBeVisible();
  await expect(removeButtons(page)).toHaveCount(9);
});

test('after a lapse an entry keeps its ten photos and can be edited, but takes no more', async ({
  owner,
  openPhone,
}) => {
  await becomeMember(owner);
  const page = await openPhone({ email: owner.email, path: '/diary/new' });
  await pickPhotos(page, await pictures(10));
  await expect(photo(page, 'Photo 10')).toBeVisible();
  await button(page, 'Save').click();
  await expect.poll(() => owner.entries('diary')).toHaveLength(1);

  await lapseMembership(page);
  await page.goto('/diary');
  await button(page, /10 photos$/).click();
  await button(page, 'Edit').click();
  await field(page, 'Text').fill('Still ours');
  await button(page, 'Take a photo with the camera').click();
  await expect(text(page, 'More than 9 photos in a diary entry need membership.')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Save').click();
  await expect(button(page, /Still ours, 10 photos$/)).toBeVisible();
  await radio(page, 'Album').click();
  await expect(photo(page)).toHaveCount(10);
});
