import type { Page } from '@playwright/test';
import { button, expect, field, test, text } from '../support/browser';
import { storeMilestones } from '../support/milestones';

/** Taps Save and then Back in one task, so that the write cannot end between them. */
async function saveThenBack(page: Page) {
  const buttons = [await button(page, 'Save').elementHandle(), await button(page, 'Back').elementHandle()];
  await page.evaluate((both) => both.forEach((one: HTMLElement) => one.click()), buttons);
}

test('Back during the save of an edit goes back one screen, not two', async ({ openPhone, owner }) => {
  await storeMilestones(owner, { title: 'First snow', date: '2024-03-06' });
  const page = await openPhone({ email: owner.email, path: '/milestones' });
  await button(page, /^First snow/).click();
  await button(page, 'Edit').click();
  await field(page, 'Note').fill('In the park');
  await saveThenBack(page);
  await expect(page.getByRole('status')).toContainText('Saved');
  await expect(page.getByRole('status')).toBeEmpty();
  await expect(button(page, 'Share as a card')).toBeVisible();
});

test('a key pressed during a save does not let the next milestone replace the saved one', async ({
  openPhone,
  owner,
}) => {
  const titles = async () => (await owner.entries('milestone')).map(({ title }) => title).sort();
  const page = await openPhone({ email: owner.email, path: '/milestones' });
  await button(page, 'Add a milestone').click();
  await field(page, 'Title').fill('First snow');
  await field(page, 'Note').focus();
  await button(page, 'Save').evaluate(async (save: HTMLElement) => {
    save.click();
    while (save.isConnected) {
      document.execCommand('insertText', false, '!');
      await new Promise((resolve) => setTimeout(resolve));
    }
  });
  await expect.poll(titles).toEqual(['First snow']);

  await button(page, 'Add a milestone').click();
  await expect(field(page, 'Title')).toHaveValue('');
  await field(page, 'Title').fill('First swim');
  await button(page, 'Save').click();
  await expect.poll(titles).toEqual(['First snow', 'First swim']);
});

test('a second tap on "Save and add another" does not fault the empty form, and a third does', async ({
  openPhone,
  owner,
}) => {
  const page = await openPhone({ email: owner.email, path: '/milestones/new' });
  await field(page, 'Title').fill('First snow');
  await button(page, 'Save and add another').click();
  await expect(field(page, 'Title')).toHaveValue('');
  await button(page, 'Save and add another').click();
  await expect.poll(() => owner.entries('milestone')).toHaveLength(1);
  await expect(text(page, 'Fill this in.')).toBeHidden();
  await button(page, 'Save and add another').click();
  await expect(text(page, 'Fill this in.')).toBeVisible();
});
