import { button, expect, test, text } from '../support/browser';
import { change } from '../support/caller';
import { figures, record, toggle } from '../support/care';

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

test("at 360 px with large text, Home's pencil stays beside a feed of over an hour", async ({
  openPhone,
  owner,
}) => {
  const stretches = [{ side: 'left', from: '2024-03-06T10:12:00Z', to: null }];
  await owner.store([change('timer', { babyId: owner.babyId, type: 'breast', stretches })]);
  const page = await openPhone({
    email: owner.email,
    time: '2024-03-06T12:00:00Z',
    viewport: { width: 360, height: 740 },
    path: '/settings',
  });
  await toggle(page, 'Large text').click();
  await page.goto('/');
  const stopwatch = await page.getByRole('timer').first().boundingBox();
  const pencil = await button(page, 'Add a note or change the times').boundingBox();
  expect(pencil.x).toBeGreaterThanOrEqual(stopwatch.x + stopwatch.width);
  expect(pencil.y).toBeLessThan(stopwatch.y + stopwatch.height);
});
