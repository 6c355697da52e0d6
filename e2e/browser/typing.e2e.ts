import { button, expect, field, test, text } from '../support/browser';
import { fill, radio, rows, save } from '../support/care';
import { pickPhotos } from '../support/photos';

const US_PHONE = { locale: 'en-US', timezoneId: 'America/New_York', time: '2025-12-27T03:00:00Z' };

test('a form reads other units and orders, and offers the readings of what is ambiguous', async ({
  openPhone,
  owner,
}) => {
  const page = await openPhone({ ...US_PHONE, email: owner.email, path: '/record/new/weight' });
  const half = button(page, /switch between AM and PM/);
  const keyIn = async (name, keys) => {
    await field(page, name).clear();
    await field(page, name).pressSequentially(keys);
    await field(page, 'Note').focus();
  };

  // A number pad has digits only.
  for (const keys of ['20251225', '25122025', '12252025']) {
    await keyIn('Date', keys);
    await expect(field(page, 'Date')).toHaveValue('2025-12-25');
  }
  for (const [keys, clock, shownHalf] of [
    ['0030', '12:30', 'AM'],
    ['130', '1:30', 'AM'],
    ['2145', '9:45', 'PM'],
    ['0930', '9:30', 'PM'],
    ['12:10 am', '12:10', 'AM'],
    ['0:30 pm', '12:30', 'PM'],
  ]) {
    await keyIn('Time', keys);
    await expect(field(page, 'Time')).toHaveValue(clock);
    await expect(half).toHaveText(shownHalf);
  }

  await fill(page, { Weight: '7 lb 8 oz', Date: '03/06/2025' });
  await expect(text(page, 'That is 3.402 kg.')).toBeVisible();
  await keyIn('Time', '13:00 am');
  await button(page, 'Save').click();
  await expect(button(page, 'Use March 6, 2025')).toBeVisible();
  // Each message stays until its own field is mended.
  await button(page, 'Use June 3, 2025').click();
  await expect(button(page, 'Use March 6, 2025')).toBeHidden();
  await button(page, 'Use 1:00 PM').click();
  await save(page);
  await expect(rows(page, /^Weight, 1:00 PM, 3.402 kg$/)).toBeVisible();
  await expect.poll(() => owner.entries('record')).toMatchObject([{ time: '2025-06-03T17:00:00.000Z' }]);

  await page.goto('/ledger/new');
  await radio(page, 'Food').click();
  await fill(page, { Amount: '1.000' });
  await button(page, 'Save').click();
  await expect(button(page, /^Use /)).toHaveText(['Use 1000', 'Use 1.00']);
  await fill(page, { Amount: '1,000' });
  await button(page, 'Save').click();
  await expect.poll(() => owner.entries('ledger')).toMatchObject([{ amount: 1000 }]);

  await page.goto('/diary/new');
  await pickPhotos(page, [Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1')], 'heic');
  await expect(text(page, /HEIC photo.*export it as a JPEG/)).toBeVisible();
});
