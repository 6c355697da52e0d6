import { AxeBuilder } from '@axe-core/playwright';
import { expect } from './browser';

const CONTROLS =
  ':is(button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]):visible';

export async function expectAccessible(page, name) {
  await expect(page.getByRole('main').getByRole('heading').first()).toBeVisible();
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('body')).toHaveClass(new RegExp(`t_${colorScheme}`));
    const { violations, passes } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    const found = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
    );
    expect.soft(found, `${name}, ${colorScheme}`).toEqual([]);
    // axe gives no verdict on text under another element, even a clear one.
    expect
      .soft(
        passes.map(({ id }) => id),
        `${name}, ${colorScheme}`,
      )
      .toContain('color-contrast');
  }

  const tooSmall = await page.locator(CONTROLS).evaluateAll((controls) =>
    controls
      .filter((control) => !control.closest('[aria-hidden=true]'))
      .map((control) => control.closest('label') ?? control)
      .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 48)
      .map((control) => `${control.ariaLabel}: ${control.offsetWidth}×${control.offsetHeight}`),
  );
  expect.soft(tooSmall, `targets on ${name}`).toEqual([]);
}
