import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

/** The page that `act` sends to the browser's print view, as HTML. */
export async function printedBy(page: Page, act): Promise<string> {
  const printer = await page.evaluateHandle(() => ({
    printed: new Promise<string>((resolve) => {
      const listen = ({ target }) => {
        if (target.srcdoc) target.contentWindow.print = () => resolve(target.srcdoc);
      };
      document.addEventListener('load', listen, { capture: true });
    }),
  }));
  await act();
  return printer.evaluate(({ printed }) => printed);
}

/** That page, laid out for paper in a tab of its own. */
export async function openPrinted(page: Page, act): Promise<Page> {
  const html = await printedBy(page, act);
  const sheet = await page.context().newPage();
  await sheet.emulateMedia({ media: 'print' });
  await sheet.setContent(html);
  return sheet;
}

export async function downloadedBy(page: Page, act) {
  const [download] = await Promise.all([page.waitForEvent('download'), act()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
