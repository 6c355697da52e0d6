import type { Page } from '@playwright/test';
import { expect, text } from './browser';

/** Buys a month for an owner, through the API. Do it before the phone signs in. */
export async function becomeMember(owner) {
  const { status } = await owner.send('POST', '/membership', { plan: 'monthly' });
  expect(status).toBe(200);
}

/** From here on this phone hears that the owner's membership has ended. Leaves it on /membership. */
export async function lapseMembership(page: Page) {
  await page.context().route(/^https?:\/\/[^/]+\/account$/, async (route) => {
    // A reload may cut the call off.
    const response = await route.fetch().catch(() => undefined);
    const account = await response?.json().catch(() => undefined);
    if (!account) return;
    const { user, family } = account;
    const ended = { isMember: false, memberUntil: user.memberUntil && '2020-01-01T12:00:00.000Z' };
    await route.fulfill({ json: { user: { ...user, ...ended }, family: { ...family, premium: false } } });
  });
  await page.goto('/membership');
  await expect(text(page, 'Free plan')).toBeVisible();
}
