import { button, expect, test } from '../support/browser';

/** Runs in the page: the names of SQLite's files, which the browser's store keeps at the start of each. */
async function databaseFiles() {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  const names = [];
  for await (const handle of (
    folder as unknown as { values(): AsyncIterable<FileSystemFileHandle> }
  ).values()) {
    const header = await (await handle.getFile()).slice(0, 512).text();
    names.push(header.split('\0')[0].replace(/^.*\./, ''));
  }
  return names.filter(Boolean).sort();
}

test('the database keeps a write-ahead log, and signing out leaves no file of it', async ({
  openPhone,
  owner,
}) => {
  const page = await openPhone({ email: owner.email, path: '/settings' });
  await expect(button(page, 'Sign out')).toBeVisible();
  await expect.poll(() => page.evaluate(databaseFiles)).toEqual(['db', 'db-wal']);

  await button(page, 'Sign out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Sign out/ })
    .click();
  await expect.poll(() => page.evaluate(databaseFiles)).toEqual([]);
});
