import type { Page } from '@playwright/test';
import { addDays } from '../../domain/calendar';
import { button, expect, field, tab, test, text } from '../support/browser';
import { ownerWithBaby } from '../support/caller';
import { openPrinted } from '../support/exports';
import { measured } from '../support/growth-and-ledger';
import { becomeMember, lapseMembership } from '../support/membership';

// 90 days after 1 January 2024.
const time = '2024-03-31T12:00:00Z';

/** How far the drawn point is from the drawn median, as a share of the picture's height. */
function distanceFromMedian(page: Page) {
  return page.getByRole('img', { name: /1 measurement from/ }).evaluate((chart) => {
    const [median, dots] = ['median', 'dots'].map((id) =>
      chart.querySelector<SVGPathElement>(`[data-testid=${id}]`),
    );
    const { x, y, width, height } = dots.getBBox();
    const distances = Array.from({ length: median.getTotalLength() }, (_, length) => {
      const point = median.getPointAtLength(length);
      return Math.hypot(point.x - x - width / 2, point.y - y - height / 2);
    });
    return Math.min(...distances) / median.ownerSVGElement.viewBox.baseVal.height;
  });
}

test('acceptance 7: 6.4 kg at 90 days puts a boy near P50', async ({ openPhone, server }) => {
  const owner = await ownerWithBaby(server.url, { sex: 'boy' });
  const page = await openPhone({ email: owner.email, time, path: '/growth' });
  await expect(text(page, 'Add a measurement to see the curve')).toBeVisible();
  await button(page, 'Add weight').click();
  await field(page, 'Weight').fill('6.4');
  await button(page, 'Save').click();
  await expect.poll(() => owner.entries('record')).toMatchObject([{ kg: 6.4 }]);

  await page.goto('/growth');
  await expect(text(page, /^P53$/)).toBeVisible();
  await expect(text(page, 'P53 means that about 53 in 100 boys of this age weigh less.')).toBeVisible();
  expect(await distanceFromMedian(page)).toBeLessThan(0.01);

  await button(page, /^6.4 kg · P53/).click();
  await expect(field(page, 'Weight')).toHaveValue('6.4');
});

test("each tab ranks by the baby's sex, and the range widens to 60 months", async ({ openPhone, owner }) => {
  await owner.store([
    measured(owner, 'weight', '2024-03-31', 6.4),
    measured(owner, 'height', '2024-01-01', 49.1),
    measured(owner, 'height', '2024-03-31', 50),
  ]);
  const page = await openPhone({ email: owner.email, time, path: '/growth' });
  await expect(button(page, '6.4 kg · P78, 31 Mar 2024 · 2m 30d')).toBeVisible();
  expect(await distanceFromMedian(page)).toBeGreaterThan(0.03);

  await tab(page, 'Height').click();
  await expect(button(page, /^50 cm · below P1/)).toBeVisible();
  await expect(button(page, '49.1 cm · P49, 1 Jan 2024 · 0d')).toBeVisible();
  await expect(text(page, 'fewer than 1 in 100 girls of this age are shorter')).toBeVisible();
  await expect(text(page, 'Height (cm) by month of age')).toBeVisible();
  await button(page, 'Show fewer months').click();
  await expect(
    page.getByRole('img', { name: /among girls\. 1 measurement from 0 to 2 months/ }),
  ).toBeVisible();
  for (let step = 0; step < 5; step++) await button(page, 'Show more months').click();
  await expect(page.getByRole('img', { name: /2 measurements from 0 to 60 months/ })).toBeVisible();
  await expect(button(page, 'Show more months')).toBeDisabled();

  await tab(page, 'Head').click();
  await expect(text(page, 'Add a measurement to see the curve')).toBeVisible();
});

test('export needs membership, works with it, and stops when it lapses', async ({ openPhone, server }) => {
  const owner = await ownerWithBaby(server.url, { sex: 'boy', name: '<b>Tom & "J"</b>' });
  await owner.store([
    measured(owner, 'weight', '2024-03-31', 6.4),
    measured(owner, 'head', '2024-01-01', 34.5),
  ]);
  const page = await openPhone({ email: owner.email, time, path: '/growth' });
  const limitReached = text(page, 'Exporting the growth curves needs membership.');
  await button(page, 'Export as PDF').click();
  await expect(limitReached).toBeVisible();
  await button(page, 'Join for a year').click();
  await button(page, 'Continue').click();

  const sheet = await openPrinted(page, () => button(page, 'Export as PDF').click());
  await expect(sheet.getByRole('heading')).toHaveText([
    'Growth curves of <b>Tom & "J"</b>',
    'Weight',
    'Head circumference',
    'Measurements',
  ]);
  await expect(sheet.getByRole('img')).toHaveCount(2);
  await expect(sheet.getByRole('cell')).toHaveText([
    ...['1 Jan 2024', '0d', '', '34.5 cm · P51'],
    ...['31 Mar 2024', '2m 30d', '6.4 kg · P53', ''],
  ]);
  await expect(sheet.getByText('WHO Child Growth Standards')).toBeVisible();
  await expect(sheet.getByText('P53 means that about 53 in 100 boys of this age weigh less.')).toBeVisible();
  await sheet.close();

  await lapseMembership(page);
  await page.goto('/growth');
  await expect(text(page, /^P53$/)).toBeVisible();
  await button(page, 'Export as PDF').click();
  await expect(limitReached).toBeVisible();
});

test('a year of measurements takes two pages, on A4 and on Letter', async ({ openPhone, owner }) => {
  const days = Array.from({ length: 26 }, (_, index) => addDays('2024-01-01', index * 14));
  await becomeMember(owner);
  await owner.store(
    days.flatMap((day, index) => [
      measured(owner, 'weight', day, 3.25 + index / 4),
      measured(owner, 'height', day, 50 + index),
      measured(owner, 'head', day, 34 + index / 2),
    ]),
  );
  const page = await openPhone({ email: owner.email, time: '2024-12-31T12:00:00Z', path: '/growth' });
  const sheet = await openPrinted(page, () => button(page, 'Export as PDF').click());
  await expect(sheet.getByRole('row')).toHaveCount(27);
  for (const size of ['A4', 'Letter']) {
    await sheet.addStyleTag({ content: `@page { size: ${size} }` });
    const pdf = await sheet.pdf({ preferCSSPageSize: true });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(2);
  }
});
