import { expect, test, text } from '../support/browser';
import { change } from '../support/caller';
import { figures, record } from '../support/care';

test("at 360 px, Home's totals stay apart, and a long name leaves the Diary's title on one line", async ({
  openPhone,
  owner,
}) => {
  const twin = {
    familyId: owner.family.id,
    name: 'Maximiliana Wilhelmina Rosalie',
    sex: 'girl',
    birthDate: '2024-01-01',
  };
  await owner.store([
    change('baby', twin),
    record(owner, 'sleep', '2024-03-06T00:10:00Z', { endTime: '2024-03-06T10:58:00Z' }),
  ]);
  const page = await openPhone({
    email: owner.email,
    time: '2024-03-06T12:00:00Z',
    viewport: { width: 360, height: 740 },
  });
  const switcher = page.getByRole('button', { name: /switch/i });
  const show = async (isTwin) => {
    if ((await switcher.textContent()).includes(twin.name) !== isTwin) await switcher.click();
  };

  await show(false);
  const sleep = figures(page, 'Sleep. Today: 10 h 48 min');
  await expect(sleep).toBeVisible();
  const [today, last24Hours] = await sleep.getByText('48 min').evaluateAll((cells) =>
    cells.map((cell) => {
      const words = document.createRange();
      words.selectNodeContents(cell);
      return words.getBoundingClientRect().toJSON();
    }),
  );
  expect(last24Hours.left - today.right).toBeGreaterThanOrEqual(12);

  await page.goto('/diary');
  await show(true);
  await expect(text(page, twin.name)).toBeVisible();
  expect((await page.getByRole('heading', { name: 'Diary' }).boundingBox()).height).toBeLessThan(40);
});
