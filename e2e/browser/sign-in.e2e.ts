import { blockApi, button, expect, field, signIn, test, text } from '../support/browser';
import { coCaregiver, newEmail, signedInUser } from '../support/caller';

test('a new parent signs in, creates a family and finds it again with the server unreachable', async ({
  openPhone,
  server,
}) => {
  const page = await openPhone({ time: '2024-03-06T10:00:00Z' });
  const email = newEmail();
  await expect(page).toHaveURL('/sign-in');
  await signIn(page, ` ${email.toUpperCase()} `);
  await expect(page).toHaveURL('/setup');

  await field(page, 'Birth date').fill('2023-02-29');
  await button(page, 'Create family').click();
  await expect(text(page, 'February 2023 has 28 days.')).toBeVisible();
  await expect(field(page, 'Birth date')).toHaveValue('2023-02-29');

  await field(page, "Baby's name").fill('Mia');
  await page.getByRole('radio', { name: 'Girl' }).click();
  await field(page, 'Birth date').clear();
  await field(page, 'Birth date').pressSequentially('20240101');
  await expect(field(page, 'Birth date')).toHaveValue('2024-01-01');
  await button(page, 'Create family').click();
  await expect(text(page, '2m 5d · Day 66')).toBeVisible();

  const user = await signedInUser(server.url, email);
  await expect.poll(() => user.entries('baby')).toMatchObject([{ name: 'Mia', birthDate: '2024-01-01' }]);
  await blockApi(page);
  await page.reload();
  await expect(text(page, '2m 5d · Day 66')).toBeVisible();
});

test('an unreachable server and a wrong code are explained, and what was typed stays', async ({
  openPhone,
}) => {
  const page = await openPhone();
  const email = newEmail();
  await field(page, 'E-mail').fill(email);
  const reconnect = await blockApi(page);
  await button(page, 'Send code').click();
  await expect(text(page, "Can't reach server, try again")).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveValue(email);

  await reconnect();
  await button(page, 'Send code').click();
  await field(page, 'Code').fill('123456');
  await button(page, 'Sign in').click();
  await expect(text(page, 'That code is wrong or has expired')).toBeVisible();
  await expect(field(page, 'Code')).toHaveValue('123456');
});

test('a sign-in that the server ended, and one that is cut short, leave no trace once the user is in', async ({
  openPhone,
  owner,
}) => {
  const page = await openPhone({ email: owner.email });
  const refuse = (code) => (route) => route.fulfill({ status: 401, json: { error: { code } } });
  await page.route('**/account', refuse('unauthorized'));
  await page.route('**/auth/refresh', refuse('refresh_refused'));
  // The snackbar's own time never runs out.
  await page.addInitScript(() => {
    const wait = window.setTimeout;
    window.setTimeout = (run, ms, ...rest) => wait(run, ms === 8000 ? 600_000 : ms, ...rest);
  });
  await page.reload();
  await expect(page.getByRole('status')).toContainText('Sign in again');

  await page.unrouteAll();
  await page.route('**/account', (route) => route.abort(), { times: 1 });
  await signIn(page, owner.email);
  await expect(text(page, "Can't reach server, try again")).toBeVisible();
  await page.route('**/auth/verify', (route) => route.abort());
  await button(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'Mia' })).toBeVisible();
  await expect(page.getByRole('status')).toBeEmpty();
});

async function join(page, inviteCode) {
  await signIn(page, newEmail());
  await page.getByRole('radio', { name: 'I have a code' }).click();
  await field(page, 'Invite code').fill(inviteCode);
  await button(page, 'Join family').click();
}

test('an invite code, however it is typed, leads to the same baby', async ({ openPhone, owner }) => {
  const page = await openPhone();
  await join(page, ` ${owner.family.inviteCode.toLowerCase()} `);
  await expect(page.getByRole('heading', { name: 'Mia' })).toBeVisible();
});

test('a seventh co-caregiver is told that the family is full', async ({ openPhone, owner, server }) => {
  for (let joined = 0; joined < 6; joined++) await coCaregiver(server.url, owner.family);
  const page = await openPhone();
  await join(page, owner.family.inviteCode);
  await expect(text(page, 'Family is full')).toBeVisible();
});

test('signing in and reloading never pass through the address of another screen', async ({
  openPhone,
  owner,
}) => {
  const page = await openPhone();
  const visited = new Set();
  page.on('framenavigated', (frame) => visited.add(new URL(frame.url()).pathname));
  await field(page, 'E-mail').waitFor();
  await signIn(page, owner.email);
  await expect(page.getByRole('heading', { name: 'Mia' })).toBeVisible();
  visited.delete('/sign-in');
  expect([...visited]).toEqual(['/']);

  for (const [path, name] of [
    ['/timeline', 'Timeline'],
    ['/settings', 'Settings'],
  ]) {
    visited.clear();
    await page.goto(path);
    await expect(page.getByRole('heading', { name })).toBeVisible();
    expect([...visited]).toEqual([path]);
  }
});

test('Create family adds no baby to a family that the user has joined on another phone', async ({
  openPhone,
  owner,
  server,
}) => {
  const [page, email] = [await openPhone(), newEmail()];
  await signIn(page, email);
  await field(page, "Baby's name").fill('Leo');
  await page.getByRole('radio', { name: 'Boy' }).click();
  await field(page, 'Birth date').fill('2024-01-01');
  await (
    await signedInUser(server.url, email)
  ).send('POST', '/family/join', { inviteCode: owner.family.inviteCode });
  await button(page, 'Create family').click();
  await expect(page.getByRole('status')).toContainText('Leo was not added');
  await expect(button(page, 'Synced')).toBeVisible();
  expect(await owner.entries('baby')).toMatchObject([{ name: 'Mia' }]);
});
