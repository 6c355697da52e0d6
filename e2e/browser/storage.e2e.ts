import { blockApi, button, expect, test, text } from '../support/browser';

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

/** Runs in a page of the same origin, while the app is closed. The store keeps 4,096 bytes of its own before each file's. */
async function overwriteStart() {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const handle of (
    folder as unknown as { values(): AsyncIterable<FileSystemFileHandle> }
  ).values()) {
    if (!/\.db(-wal)?\0/.test(await (await handle.getFile()).slice(0, 512).text())) continue;
    const file = await handle.createWritable({ keepExistingData: true });
    await file.write({ type: 'write', position: 4096, data: 'x'.repeat(200) });
    await file.close();
  }
}

test('a damaged database is named, set aside and fetched again', async ({ openPhone, owner }) => {
  const page = await openPhone({ email: owner.email });
  await page.goto('/health');
  await expect(() => page.evaluate(overwriteStart)).toPass();
  await page.goto('/');
  await expect(text(page, 'is damaged')).toBeVisible();

  const reconnect = await blockApi(page);
  await button(page, 'Fetch everything again').click();
  await expect(page.getByRole('status')).toContainText("Can't reach server");
  await reconnect();
  await button(page, 'Fetch everything again').click();
  await expect(page.getByRole('heading', { name: 'Mia' })).toBeVisible();
  await page.goto('/settings');
  expect((await page.evaluate(databaseFiles)).filter((ending) => ending === 'db')).toHaveLength(2);

  await button(page, 'Sign out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Sign out/ })
    .click();
  await expect.poll(() => page.evaluate(databaseFiles)).toEqual([]);
});
