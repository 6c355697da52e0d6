import type { Page } from '@playwright/test';
import { button } from './browser';

/** Taps Library and chooses these files. */
export async function pickPhotos(page: Page, files: Buffer[], format = 'jpeg') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from the photo library').click();
  await (
    await chooser
  ).setFiles(
    files.map((buffer, index) => ({ name: `${index}.${format}`, mimeType: `image/${format}`, buffer })),
  );
}

/** Photos that have arrived, as opposed to their placeholders. */
export const photo = (page: Page, name = 'Photo') => page.getByRole('img', { name, exact: true });

/** The names of the photo files that this phone keeps. */
export function photoFiles(page: Page, userId: string) {
  return page.evaluate(async (name) => {
    const settled = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = (await settled(indexedDB.open(name))) as IDBDatabase;
    return (await settled(database.transaction('files').objectStore('files').getAllKeys())) as string[];
  }, `photos-${userId}`);
}
