import type { Page } from '@playwright/test';
import { button, expect, field } from './browser';
import { change } from './caller';

export const radio = (page: Page, name) => page.getByRole('radio', { name, exact: true });
export const toggle = (page: Page, name) => page.getByRole('switch', { name, exact: true });

/** Timeline rows, whose names read "Formula, 10:00, 120 ml". */
export const rows = (page: Page, name = /^[\w ]+, \d+:\d\d/) => page.getByRole('button', { name });

/** A row of Home's totals or of Diaper use, such as "Formula. Today: 120 ml. Last 24 h: 120 ml". */
export const figures = (page: Page, name) => page.getByRole('group', { name });

/** A record for `owner.store`, last changed at its own time. */
export const record = (owner, type, time, fields = {}) =>
  change('record', { babyId: owner.babyId, type, time, ...fields }, { updatedAt: time });

export async function fill(page: Page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
}

export async function save(page: Page) {
  await button(page, 'Save').click();
  await expect(page).toHaveURL('/timeline');
}

/** Stops the phone's date and time at an instant, while its timeouts run on. */
export const setTime = (page: Page, time) => page.clock.setFixedTime(new Date(time));
