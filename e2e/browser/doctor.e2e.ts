import { AxeBuilder } from '@axe-core/playwright';
import { blockApi, button, expect, field, tab, test, text } from '../support/browser';
import { change } from '../support/caller';
import { downloadedBy, openPrinted } from '../support/exports';

const NOW = '2024-03-06T15:00:00Z';

async function openDoctor(openPhone, owner, records, options = {}) {
  await owner.store(records.map((record) => change('record', { babyId: owner.babyId, ...record })));
  const page = await openPhone({ email: owner.email, time: NOW, ...options });
  await tab(page, 'More').click();
  await button(page, /^For the doctor/).click();
  return page;
}

test("the PDF and the spreadsheet are made offline, on the phone's clock, with notes as text", async ({
  openPhone,
  owner,
}) => {
  const note = '=1+1 <b>Tom & "Jerry"</b> 发烧';
  const records = [
    { type: 'formula', time: '2024-03-05T02:50:00.000Z', ml: 90 },
    { type: 'temp', time: '2024-03-05T14:00:00.000Z', celsius: 38, note },
  ];
  const page = await openDoctor(openPhone, owner, records, { timezoneId: 'America/New_York' });
  await expect(text(page, '29 February 2024 – 6 March 2024')).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await blockApi(page);

  const paper = await openPrinted(page, () => button(page, 'Share PDF summary').click());
  const cells = (table) => paper.getByRole('table', { name: table }).getByRole('cell');
  await expect(paper.getByText('Girl, born 1 January 2024 · 2m 5d on 6 March 2024')).toBeVisible();
  await expect(cells('Daily totals')).toHaveText(['4 Mar 2024', '1', '90 ml']);
  await expect(paper.getByRole('img', { name: 'The rhythm' })).toBeVisible();
  await expect(cells('Temperature')).toHaveText(['5 Mar 2024', '09:00', '38.0 °C', note]);

  const { name, bytes } = await downloadedBy(page, () => button(page, 'Share spreadsheet').click());
  expect(name).toBe('Mia-care-2024-02-29-to-2024-03-06.csv');
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(String(bytes)).toContain(`09:00,Temperature,38.0 °C,"'=1+1 <b>Tom & ""Jerry""</b> 发烧"`);
});

test('an empty period says what to do, and typed dates are checked before they are used', async ({
  openPhone,
  owner,
}) => {
  const weight = { type: 'weight', time: '2024-01-10T09:00:00.000Z', kg: 3.45 };
  const page = await openDoctor(openPhone, owner, [weight], { locale: 'de-DE' });
  await expect(text(page, 'Nothing logged in this period')).toBeVisible();
  await expect(button(page, 'Share spreadsheet')).toBeHidden();

  await page.getByRole('radio', { name: 'Pick dates' }).click();
  await field(page, 'To').fill('2024/1/10');
  await button(page, 'Share spreadsheet').click();
  await expect(text(page, 'This is before 29 February 2024, where the period starts.')).toBeVisible();
  await expect(field(page, 'To')).toHaveValue('2024-01-10');

  await field(page, 'From').fill('2024-01-10');
  await expect(text(page, 'This is before')).toBeHidden();
  const { bytes } = await downloadedBy(page, () => button(page, 'Share spreadsheet').click());
  expect(String(bytes)).toMatch(/2024-01-10;09:00;Weight;3.45 kg;+3,45;/);
});
