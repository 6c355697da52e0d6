import { DAY_MS, HOUR_MS } from '../../domain/calendar';
import { blockApi, button, expect, field, test, text } from '../support/browser';
import { coCaregiver, newEmail } from '../support/caller';
import { ledgerEntries } from '../support/growth-and-ledger';
import { becomeMember } from '../support/membership';
import { startServerProcess } from '../support/server-process';

const time = '2024-03-06T10:00:00Z';
const path = '/membership';

test("the owner's purchase reaches their other phone and a co-caregiver, who has no billing", async ({
  openPhone,
  owner,
  server,
}) => {
  const relative = await coCaregiver(server.url, owner.family);
  const relativesPhone = await openPhone({ email: relative.email, path: `${path}?limit=babies` });
  await expect(text(relativesPhone, `Ask the family's owner, ${owner.email}`)).toBeVisible();
  await expect(button(relativesPhone, /Join|Restore/)).toHaveCount(0);
  const tablet = await openPhone({ email: owner.email, path });
  await button(tablet, 'Restore membership').click();
  await expect(text(tablet, 'This account has no running membership.')).toBeVisible();

  const phone = await openPhone({ email: owner.email, path });
  await expect(text(phone, 'No payment is taken')).toBeVisible();
  await button(phone, 'Join for a year').click();
  for (const page of [phone, tablet]) await expect(text(page, /^Member$/)).toBeVisible();
  await expect(text(tablet, 'This account has no running membership.')).toBeHidden();
  await expect(text(relativesPhone, 'Covered by the family')).toBeVisible();
  const { user } = (await owner.send('GET', '/account')).body;
  expect(Date.parse(user.memberUntil) - Date.now()).toBeGreaterThan(360 * DAY_MS);
});

test('membership holds for 7 days offline, and comes back with the server', async ({ openPhone, owner }) => {
  await becomeMember(owner);
  await owner.store(ledgerEntries(owner, 100));
  const page = await openPhone({ email: owner.email, time, path: '/ledger' });
  await expect(page.getByRole('group', { name: 'Expense 100.00' })).toBeVisible();
  const reconnect = await blockApi(page);
  // An answer that is still being stored would be stamped with the moved clock.
  await page.reload();
  await expect(page.getByRole('group', { name: 'Expense 100.00' })).toBeVisible();
  async function addEntryAfter(hours) {
    await page.clock.setSystemTime(Date.parse(time) + hours * HOUR_MS);
    await page.goto('/ledger');
    await button(page, 'Add entry').click();
  }

  await addEntryAfter(7 * 24 - 1);
  await expect(field(page, 'Amount')).toBeVisible();
  await addEntryAfter(7 * 24 + 1);
  await expect(text(page, 'has not reached the server for over 7 days')).toBeVisible();
  await button(page, 'Restore membership').click();
  await expect(text(page, "Can't reach server, try again")).toBeVisible();

  await reconnect();
  await expect(text(page, /^Member$/)).toBeVisible();
});

test('a real server refuses a purchase with a message, and nothing changes', async ({ openPhone }) => {
  const server = await startServerProcess({ HOST: '127.0.0.1' }, ['phone']);
  try {
    const page = await openPhone({ baseURL: server.url });
    await field(page, 'E-mail').fill(newEmail());
    await button(page, 'Send code').click();
    const printedCode = () => /\b\d{6}$/m.exec(server.output())?.[0];
    await expect.poll(printedCode).toBeDefined();
    await field(page, 'Code').fill(printedCode());
    await button(page, 'Sign in').click();
    await field(page, "Baby's name").fill('Mia');
    await page.getByRole('radio', { name: 'Girl' }).click();
    await field(page, 'Birth date').fill('2024-01-01');
    await button(page, 'Create family').click();
    await expect(page.getByRole('heading', { name: 'Mia' })).toBeVisible();

    await page.goto(path);
    await button(page, 'Join for a month').click();
    await expect(text(page, 'This server takes no purchases, so nothing changed.')).toBeVisible();
    await expect(text(page, 'Free plan')).toBeVisible();
  } finally {
    await server.stop();
  }
});
