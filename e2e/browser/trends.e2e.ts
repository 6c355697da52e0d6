import { DATA_FORMAT } from '@/domain/entities/formats';
import { button, expect, tab, test, text } from '../support/browser';
import { record, rows } from '../support/care';

test('Trends shows the week against the one before, reads as a list, and opens a day', async ({
  owner,
  openPhone,
}) => {
  const page = await openPhone({
    email: owner.email,
    time: '2024-03-06T12:00:00Z',
    timezoneId: 'UTC',
    locale: 'en-GB',
  });
  const card = (name) => page.getByRole('region', { name, exact: true });
  const at = (time) => `2024-${time}:00.000Z`;
  await tab(page, 'Trends').click();
  await expect(text(page, 'Nothing logged in these 7 days')).toBeVisible();

  // They arrive from another phone while Trends is covered.
  await tab(page, 'Timeline').click();
  await owner.store(
    [
      record(owner, 'sleep', at('02-25T20:00'), { endTime: at('02-26T05:00') }),
      record(owner, 'sleep', at('03-03T20:00'), { endTime: at('03-04T06:00') }),
      record(owner, 'sleep', at('03-03T13:00'), { endTime: at('03-03T14:30') }),
      record(owner, 'formula', at('03-03T09:00'), { ml: 120 }),
      record(owner, 'bottle', at('03-03T15:00'), { ml: 90, milk: 'breast' }),
      record(owner, 'temp', at('03-05T08:00'), { celsius: 38.4 }),
      record(owner, 'medicine', at('03-05T08:10'), { name: '<b>Paracetamol', dose: '2.5 ml' }),
    ],
    DATA_FORMAT,
  );
  await expect(rows(page, /^Temperature, /)).toBeVisible();
  await tab(page, 'Trends').click();
  await expect(page.getByRole('group', { name: 'Sleep: 11 h 30 min, up 2 h 30 min' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Diapers: not logged' })).toBeVisible();
  await expect(card('Jaundice')).toHaveCount(0);

  await tab(page, 'Bottles').click();
  for (const chart of ['Feeds', 'Temperature']) await button(page, `Show ${chart} as a list`).click();
  await expect(button(page, /3 Mar\. Formula 120 ml\. Breast milk 90 ml$/)).toBeVisible();
  await expect(
    button(page, /Yesterday\. 08:00 · 38\.4 °C\. 08:10 · <b>Paracetamol · 2\.5 ml$/),
  ).toBeVisible();

  const nap = card('The rhythm').getByTestId('naps');
  await nap.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await nap.boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
  await expect(page).toHaveURL('/timeline');
  await expect(rows(page).first()).toHaveAccessibleName(/^Sleep, 20:00/);

  await tab(page, 'Trends').click();
  await tab(page, '14 days').click();
  await expect(page.getByRole('group', { name: 'Sleep: 10 h 15 min', exact: true })).toBeVisible();
});
