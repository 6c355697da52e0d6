import { button, expect, tab, test, text } from '../support/browser';
import { change } from '../support/caller';

/** Makes every screen that shows a clock time throw while it renders, until the returned function is called. */
async function breakClockTimes(page) {
  await page.evaluate(`
    window.getHours = Date.prototype.getHours;
    Date.prototype.getHours = () => { throw new Error('broken'); }; undefined`);
  return () => page.evaluate('Date.prototype.getHours = window.getHours; undefined');
}

test('a crashed screen offers a way back, and works again afterwards', async ({ openPhone, owner }) => {
  const memo = { familyId: owner.family.id, text: 'Wipes', dueAt: '2024-03-01T09:00:00Z', done: false };
  await owner.store([change('memo', memo)]);
  const page = await openPhone({ email: owner.email, time: '2024-03-06T10:00:00Z' });
  const mend = await breakClockTimes(page);
  async function crash() {
    await tab(page, 'More').click();
    await button(page, /^Memos/).click();
    await expect(text(page, 'This screen ran into a problem')).toBeVisible();
  }

  await crash();
  await button(page, 'Go to Home').click();
  await expect(text(page, '2m 5d · Day 66')).toBeVisible();

  await crash();
  await mend();
  await button(page, 'Try again').click();
  await expect(page.getByRole('checkbox', { name: 'Wipes' })).toBeVisible();
});

test('a crash outside any one screen offers the way back too', async ({ openPhone, owner }) => {
  const page = await openPhone({ email: owner.email, time: '2024-03-06T10:00:00Z', path: '/memos' });
  await expect(text(page, 'No memos yet')).toBeVisible();
  // The family's layout reads the babies again when one changes.
  await page.evaluate(`
    window.parse = JSON.parse;
    JSON.parse = (json) => { if (json.startsWith('{"familyId"')) throw new Error('broken'); return parse(json); };
    undefined`);
  await owner.store([
    change('baby', { familyId: owner.family.id, name: 'Noah', sex: 'boy', birthDate: '2024-01-02' }),
  ]);
  await expect(text(page, 'This screen ran into a problem')).toBeVisible();

  await page.evaluate('JSON.parse = window.parse; undefined');
  await button(page, 'Go to Home').click();
  await expect(text(page, '2m 5d · Day 66')).toBeVisible();
});
