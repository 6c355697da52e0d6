import { button, expect, field, signIn, test, text } from '../support/browser';
import { ownerWithBaby, signedInUser } from '../support/caller';
import { freshData } from '../support/fresh-data';
import { pickPhotos } from '../support/photos';
import { jpeg, servedPhoto } from '../support/pictures';
import { runCommand, startServerProcess } from '../support/server-process';

test('an owner who signed up after the backup signs in again, and the family comes back with its photos', async ({
  openPhone,
}) => {
  const data = await freshData();
  let server = await startServerProcess(data.env);
  try {
    const { url } = server;
    const backup = data.newFolder();
    expect(runCommand(['backup', backup], data.env).status).toBe(0);
    const { email, entries } = await ownerWithBaby(url);
    const page = await openPhone({ baseURL: url, email, path: '/milestones/new' });
    await field(page, 'Title').fill('First smile');
    await pickPhotos(page, [await jpeg()]);
    await page.locator('img[src^="blob:"]').waitFor();
    await button(page, 'Save').click();
    await expect.poll(() => entries('photo')).toMatchObject([{ uploadState: 'uploaded' }]);

    await server.stop();
    expect(runCommand(['restore', backup, '--replace'], data.env).status).toBe(0);
    server = await startServerProcess({ ...data.env, PORT: new URL(url).port });
    await signIn(page, email);
    await page.getByRole('tab', { name: 'Milestones' }).click();
    await expect(text(page, 'First smile')).toBeVisible();

    const owner = await signedInUser(url, email);
    await expect.poll(async () => (await owner.send('GET', '/account')).body.family).not.toBeNull();
    await expect.poll(() => owner.entries('milestone')).toMatchObject([{ title: 'First smile' }]);
    const [{ photoId }] = await owner.entries('milestone');
    await expect.poll(() => servedPhoto(url, owner, photoId)).not.toBeNull();
  } finally {
    await server.stop();
    await data.remove();
  }
});
