import { blockApi, button, expect, field, signIn, test, text } from '../support/browser';
import { call, change, coCaregiver } from '../support/caller';
import { lapseMembership } from '../support/membership';

const dialog = (page) => page.getByRole('dialog');
const snackbar = (page) => page.getByRole('status');

async function fillBaby(page, name) {
  await field(page, "Baby's name").fill(name);
  await page.getByRole('radio', { name: 'Boy' }).click();
  await field(page, 'Birth date').fill('2024-01-02');
  await button(page, 'Save').click();
}

async function deleteForGood(page, what) {
  await button(page, what).click();
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete for good').click();
}

test('a second baby needs membership, and stays, editable, when it lapses', async ({ openPhone, owner }) => {
  const page = await openPhone({ email: owner.email, path: '/settings' });
  await button(page, 'Add a baby').click();
  await expect(text(page, 'A second baby needs membership.')).toBeVisible();

  // A link straight to the form meets the same limit at Save, and the draft waits.
  await page.goto('/settings/babies/new');
  await fillBaby(page, 'Leo');
  await button(page, 'Join for a month').click();
  await button(page, 'Continue').click();
  await expect(field(page, "Baby's name")).toHaveValue('Leo');
  await button(page, 'Save').click();
  await expect
    .poll(() => owner.entries('baby'))
    .toMatchObject([{ name: 'Mia' }, { name: 'Leo', sex: 'boy' }]);

  await lapseMembership(page);
  await page.goto('/settings');
  await button(page, /^Leo, Born 2 January 2024/).click();
  await field(page, "Baby's name").fill('L'.repeat(31));
  await button(page, 'Save').click();
  await expect(text(page, '1 character too long')).toBeVisible();
  await field(page, "Baby's name").fill('Leon');
  await button(page, 'Save').click();
  await expect(button(page, /^Leon, Born/)).toBeVisible();
  await button(page, 'Add a baby').click();
  await expect(text(page, 'A second baby needs membership.')).toBeVisible();
});

test('deleting a baby takes its name, tells the family, and any caregiver can bring it back', async ({
  openPhone,
  owner,
  server,
}) => {
  const leo = { familyId: owner.family.id, name: 'Leo', sex: 'boy', birthDate: '2024-01-02' };
  await owner.store([
    change('baby', leo),
    change('milestone', { babyId: owner.babyId, title: 'First smile', date: '2024-02-12' }),
  ]);
  const page = await openPhone({ email: owner.email, path: '/settings' });
  const theirs = await openPhone({ email: (await coCaregiver(server.url, owner.family)).email });
  async function deleteBaby(name) {
    await button(page, new RegExp(`^${name}, Born`)).click();
    await button(page, `Delete ${name}`).click();
    await field(page, `Type ${name} to confirm`).fill('DELETE');
    await expect(button(dialog(page), 'Delete')).toBeDisabled();
    await field(page, `Type ${name} to confirm`).fill(name.toLowerCase());
    await button(dialog(page), 'Delete').click();
    await expect(snackbar(page)).toContainText(`${name} was deleted.`);
    await expect(text(page, `You deleted ${name}`)).toBeVisible();
    await expect(text(theirs, `${owner.email} deleted ${name}`)).toBeVisible();
  }

  await deleteBaby('Mia');
  await expect(theirs.getByRole('heading', { name: 'Leo' })).toBeVisible();
  await expect(button(theirs, /switch baby/)).toHaveCount(0);
  await button(theirs, 'Got it').click();
  await expect(button(theirs, 'Bring back Mia')).toHaveCount(0);

  // Without membership: deleted babies do not count against the limit, and no limit keeps one from coming back.
  await deleteBaby('Leo');
  await expect(page.getByRole('heading', { name: 'Add a baby' })).toBeVisible();
  await button(theirs, 'Bring back Leo').click();
  await expect(theirs.getByRole('heading', { name: 'Leo' })).toBeVisible();
  await deleteBaby('Leo');
  await fillBaby(page, 'Noah');
  await expect(button(page, /^Noah, Born/)).toBeVisible();
  await button(page, 'Bring back Mia').click();
  await expect(button(page, /^Mia, Born/)).toBeVisible();
  expect(await owner.entries('milestone')).toMatchObject([{ title: 'First smile' }]);

  await page.route('**/account', async (route) => {
    const account = await (await route.fetch()).json();
    await route.fulfill({ json: { ...account, format: undefined } });
  });
  await page.goto(`/settings/babies/edit/${owner.babyId}`);
  await expect(text(page, 'once your server is updated')).toBeVisible();
  await expect(button(page, 'Delete Mia')).toHaveCount(0);
});

test('the owner shares and renews the code, sees who joins, and removes them', async ({
  openPhone,
  owner,
  server,
}) => {
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await openPhone({ email: owner.email, path: '/settings', permissions });
  await button(page, 'Share the code').click();
  await expect(snackbar(page)).toContainText('copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(owner.family.inviteCode);

  const partner = await coCaregiver(server.url, owner.family);
  await expect(text(page, partner.email)).toBeVisible();
  await button(page, 'Get a new code').click();
  await button(dialog(page), 'Get a new code').click();
  await expect(text(page, owner.family.inviteCode)).toBeHidden();
  await expect(text(page, (await owner.send('GET', '/account')).body.family.inviteCode)).toBeVisible();

  const theirs = await openPhone({ email: partner.email });
  await button(page, `Remove ${partner.email}`).click();
  await button(dialog(page), 'Remove').click();
  await expect(text(page, partner.email)).toBeHidden();
  await expect(theirs).toHaveURL('/setup');
});

test("a co-caregiver has none of the owner's controls, and can leave once online", async ({
  openPhone,
  owner,
  server,
}) => {
  const partner = await coCaregiver(server.url, owner.family);
  const page = await openPhone({ email: partner.email, path: '/settings' });
  await expect(text(page, 'Co-caregiver · you')).toBeVisible();
  await expect(button(page, /Delete family|Get a new code|^Remove/)).toHaveCount(0);

  const leave = async () => {
    await button(page, 'Leave family').click();
    await button(dialog(page), 'Leave family').click();
  };
  const reconnect = await blockApi(page);
  await leave();
  await expect(snackbar(page)).toContainText("Can't reach server, try again");
  await reconnect();
  await leave();
  await expect(page).toHaveURL('/setup');
  expect((await owner.send('GET', '/account')).body.family.members).toHaveLength(1);
});

test('deleting the family keeps the account, which can start another', async ({ openPhone, owner }) => {
  const page = await openPhone({ email: owner.email, path: '/settings' });
  await deleteForGood(page, 'Delete family');
  await expect(page).toHaveURL('/setup');
  await field(page, "Baby's name").fill('Noah');
  await page.getByRole('radio', { name: 'Boy' }).click();
  await field(page, 'Birth date').fill('2024-01-02');
  await button(page, 'Create family').click();
  await expect(page.getByRole('heading', { name: 'Noah' })).toBeVisible();
  await expect.poll(() => owner.entries('baby')).toMatchObject([{ name: 'Noah' }]);
});

test('acceptance check 11: deleting the account signs out every phone, and the e-mail starts afresh', async ({
  openPhone,
  owner,
  server,
}) => {
  const partner = await coCaregiver(server.url, owner.family);
  const [page, tablet, theirs] = [
    await openPhone({ email: owner.email, path: '/settings' }),
    await openPhone({ email: owner.email }),
    await openPhone({ email: partner.email }),
  ];
  await button(page, 'Delete account').click();
  const confirmation = field(page, 'Type DELETE to confirm');
  await confirmation.fill('DELET');
  await expect(button(page, 'Delete for good')).toBeDisabled();
  await confirmation.fill('DELETE');

  const reconnect = await blockApi(page);
  await button(page, 'Delete for good').click();
  await expect(dialog(page)).toContainText("Can't reach server, try again");
  await reconnect();
  await button(page, 'Delete for good').click();

  await expect(page).toHaveURL('/sign-in');
  await expect(tablet).toHaveURL('/sign-in');
  await expect(theirs).toHaveURL('/setup');
  expect((await call(server.url, 'GET', '/account', undefined, owner.tokens.accessToken)).status).toBe(401);
  await signIn(page, owner.email);
  await expect(page).toHaveURL('/setup');

  await button(page, 'Sign out or delete this account').click();
  await deleteForGood(page, 'Delete account');
  await expect(page).toHaveURL('/sign-in');
});

test('large text is kept across a restart', async ({ openPhone, owner }) => {
  const page = await openPhone({ email: owner.email, path: '/settings' });
  await page.getByRole('switch', { name: 'Large text' }).click();
  await expect(text(page, 'Large text')).toHaveCSS('font-size', '21px');
  // Writes take turns, so once this one shows, the choice before it is stored.
  await button(page, /^Mia, Born/).click();
  await button(page, 'Save').click();
  await expect(snackbar(page)).toContainText('Mia is saved.');
  await expect(page).toHaveURL('/settings');
  await page.reload();
  await expect(text(page, 'Large text')).toHaveCSS('font-size', '21px');
});
