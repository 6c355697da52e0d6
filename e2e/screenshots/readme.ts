import sharp from 'sharp';
import { addSampleFamily, SAMPLE_YEAR } from '../../scripts/sample/family';
import { expect, test, text } from '../support/browser';

const SHOTS = [
  { name: 'home', path: '/', shows: '1st birthday' },
  { name: 'milestones', path: '/milestones', shows: 'First steps' },
  { name: 'coming-days', path: '/milestones/upcoming', shows: '1st birthday' },
  { name: 'trends-dark', path: '/trends', shows: 'The rhythm', dark: true },
];

test("the README's screenshots", async ({ openPhone, server }) => {
  const { email } = await addSampleFamily(server.url, 'demo@example.com', { ...SAMPLE_YEAR, timer: true });
  const page = await openPhone({ email, deviceScaleFactor: 2 });
  for (const { name, path, shows, dark } of SHOTS) {
    await page.emulateMedia({ colorScheme: dark ? 'dark' : 'light' });
    await page.goto(path);
    await expect(text(page, shows).first()).toBeVisible();
    if (name === 'milestones') await page.locator('img[src^="blob:"]').nth(1).waitFor({ state: 'attached' });
    await sharp(await page.screenshot())
      .png({ palette: true })
      .toFile(`docs/screenshots/${name}.png`);
  }
});
