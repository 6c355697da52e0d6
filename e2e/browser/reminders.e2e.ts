import { AxeBuilder } from '@axe-core/playwright';
import { button, expect, field, tab, test, text } from '../support/browser';
import { change, coCaregiver } from '../support/caller';
import { catchNotifications, moveClock } from '../support/notifications';

const at = (clock) => `2024-03-06T${clock}:00.000Z`;
const toggle = (page, name) => page.getByRole('switch', { name, exact: true });
const feed = (babyId, clock) => change('record', { babyId, type: 'formula', time: at(clock), ml: 90 });

async function remindEveryTwoHours(page) {
  await button(page, 'Set a feeding reminder').click();
  await toggle(page, 'Feeding reminder').click();
  await page.getByRole('radio', { name: '2 h' }).click();
  await expect(page.getByRole('radio', { name: '2 h' })).toBeChecked();
  await button(page, 'Back').click();
}

async function logFormula(page) {
  await button(page, 'Formula').click();
  await field(page, 'Amount').fill('120');
  await button(page, 'Save').click();
  await expect(page).toHaveURL('/timeline');
  await tab(page, 'Home').click();
}

test('a feed at 10:00 with a 2 h reminder notifies at 12:00', async ({ openPhone, owner }) => {
  const page = await openPhone({ email: owner.email, time: at('09:00') });
  const notifications = await catchNotifications(page);
  await remindEveryTwoHours(page);
  await expect(text(page, 'Reminder starts with the first feed')).toBeVisible();
  await moveClock(page, at('10:00'));
  await logFormula(page);
  await expect(text(page, 'Next feed reminder: 12:00')).toBeVisible();

  await moveClock(page, at('11:59'));
  await tab(page, 'More').click();
  expect(await notifications.list()).toEqual([]);
  await moveClock(page, at('12:01'));
  await expect.poll(notifications.list).toEqual([
    {
      at: '12:01',
      title: 'Time to feed Mia',
      body: 'The last feed that this phone knows of began at 10:00.',
    },
  ]);
  await notifications.tapLast();
  await expect(text(page, 'Feed due since 12:00')).toBeVisible();
});

test('another feed at 11:00 moves the reminder to 13:00', async ({ openPhone, owner }) => {
  await owner.store([feed(owner.babyId, '10:00')]);
  const page = await openPhone({ email: owner.email, time: at('10:30') });
  const notifications = await catchNotifications(page);
  await remindEveryTwoHours(page);
  await expect(text(page, 'Next feed reminder: 12:00')).toBeVisible();
  await moveClock(page, at('11:00'));
  await logFormula(page);
  await expect(text(page, 'Next feed reminder: 13:00')).toBeVisible();

  await moveClock(page, at('12:01'));
  await moveClock(page, at('13:01'));
  await expect.poll(notifications.list).toMatchObject([{ at: '13:01', title: 'Time to feed Mia' }]);
});

test("the reminder is the user's own, follows the family's feeds, and never fires late", async ({
  openPhone,
  owner,
  server,
}) => {
  const partner = await coCaregiver(server.url, owner.family);
  const page = await openPhone({ email: owner.email, time: at('10:30') });
  const notifications = await catchNotifications(page);
  await remindEveryTwoHours(page);
  await partner.store([feed(owner.babyId, '10:15')]);
  await expect(text(page, 'Next feed reminder: 12:15')).toBeVisible();
  await expect.poll(() => owner.entries('reminder')).toMatchObject([{ intervalMin: 120, enabled: true }]);
  expect(await partner.entries('reminder')).toEqual([]);

  await moveClock(page, at('14:00'));
  await expect(text(page, 'Feed due since 12:15')).toBeVisible();
  expect(await notifications.list()).toEqual([]);
});

test('the interval moves in steps of 15 minutes, from 1 to 6 hours', async ({ openPhone, owner }) => {
  const page = await openPhone({ email: owner.email, path: '/reminders' });
  await toggle(page, 'Feeding reminder').click();
  await toggle(page, 'Remind me of coming days').click();
  const interval = page.getByRole('group', { name: 'Interval' });
  await button(page, '15 minutes shorter').click();
  await expect(interval).toContainText('2 h 45 min');
  await button(page, '15 minutes shorter').click({ clickCount: 7 });
  await expect(button(page, '15 minutes shorter')).toBeDisabled();
  await expect(interval.getByText('1 h', { exact: true })).toBeVisible();
  await page.getByRole('radio', { name: '4 h' }).click();
  await button(page, '15 minutes longer').click({ clickCount: 8 });
  await expect(button(page, '15 minutes longer')).toBeDisabled();
  await expect.poll(() => owner.entries('reminder')).toMatchObject([{ intervalMin: 360 }]);
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});

test('with permission refused, a banner says so and the page itself reminds', async ({
  openPhone,
  owner,
}) => {
  await owner.store([feed(owner.babyId, '10:00')]);
  const page = await openPhone({ email: owner.email, time: at('11:50') });
  const notifications = await catchNotifications(page, 'denied');
  await expect(button(page, 'Set a feeding reminder')).toBeVisible();
  await expect(text(page, 'Notifications are off')).toHaveCount(0);
  await remindEveryTwoHours(page);
  await expect(text(page, 'Notifications are off in your browser')).toBeVisible();

  await moveClock(page, at('12:00'));
  await expect(page.getByRole('status').getByText('Time to feed Mia')).toBeVisible();
  expect(await notifications.list()).toEqual([]);
});

test("a coming day is announced at the chosen hour of the phone's new zone, and a tap opens it", async ({
  openPhone,
  owner,
}) => {
  const page = await openPhone({
    email: owner.email,
    time: at('10:00'),
    path: '/reminders',
    timezoneId: undefined,
  });
  const devtools = await page.context().newCDPSession(page);
  const travelTo = (timezoneId) => devtools.send('Emulation.setTimezoneOverride', { timezoneId });
  await travelTo('Europe/London');
  const notifications = await catchNotifications(page);
  await toggle(page, 'Remind me of coming days').click();
  await button(page, 'An hour earlier').click();
  await page.getByRole('checkbox', { name: '7 days' }).click();
  await expect(text(page, 'Next reminder: 25 Mar 2024, 08:00')).toBeVisible();
  await moveClock(page, at('11:00'));

  await travelTo('Asia/Tokyo');
  await page.clock.runFor(61_000);
  await expect(text(page, 'Next reminder: 25 Mar 2024, 08:00')).toBeVisible();
  await moveClock(page, '2024-03-25T08:00:00+09:00');
  await expect
    .poll(notifications.list)
    .toEqual([{ at: '08:00', title: 'Mia: 3 months old', body: 'In 7 days, on 1 April 2024' }]);
  await notifications.tapLast();
  await expect(page).toHaveURL(/\/milestones\/day/);
  await expect(text(page, '3 months old').first()).toBeVisible();
});
