import { expect, onTestFinished, test } from 'vitest';
import { call, coCaregiver, ownerWithBaby, signedInUser, change } from '@/e2e/support/caller';
import { dropConnections, syncAll, syncedPhone } from '@/e2e/support/headless-phone';
import { startDurableServer } from '@/e2e/support/server';

async function durableServer() {
  const server = await startDurableServer();
  onTestFinished(server.stop);
  return { ...server, restore: (backup) => server.restore(backup).then(dropConnections) };
}

test('a family that is younger than the backup comes back from its owner’s phones', async () => {
  const server = await durableServer();
  await ownerWithBaby(server.url);
  const owner = await signedInUser(server.url);
  const backup = await server.backUp();
  const { body: family } = await owner.send('POST', '/family', {});
  const baby = change('baby', { familyId: family.id, name: 'Mia', sex: 'girl', birthDate: '2024-01-01' });
  await owner.store([baby, change('memo', { familyId: family.id, text: 'Sent', done: false })]);
  const phones = [await syncedPhone(server.url, owner), await syncedPhone(server.url, owner)];
  await phones[1].create('milestone', { babyId: baby.id, title: 'Unsent', date: '2024-02-12' });

  await server.restore(backup);
  await syncAll(...phones);

  for (const phone of [...phones, await syncedPhone(server.url, owner)]) {
    expect(await phone.list('baby')).toMatchObject([{ id: baby.id, name: 'Mia' }]);
    expect(await phone.list('memo')).toMatchObject([{ text: 'Sent' }]);
    expect(await phone.list('milestone', baby.id)).toMatchObject([{ title: 'Unsent' }]);
    expect([await phone.waiting(), await phone.notices()]).toEqual([0, []]);
  }

  await phones[0].api({ method: 'DELETE', url: '/family' });
  await phones[1].sync();
  expect(await phones[1].list('baby')).toEqual([]);
});

test('a family that is deleted after a restore still leaves every phone', async () => {
  const server = await durableServer();
  const owner = await ownerWithBaby(server.url);
  const relative = await coCaregiver(server.url, owner.family);
  const phones = [await syncedPhone(server.url, owner), await syncedPhone(server.url, relative)];

  await server.restore(await server.backUp());
  await phones[0].api({ method: 'DELETE', url: '/family' });
  await syncAll(...phones);

  for (const phone of phones) expect(await phone.list('baby')).toEqual([]);
});

test('naming a living account’s id at sign-in does not open that account', async () => {
  const { url } = await durableServer();
  const owner = await ownerWithBaby(url);
  const asked = { email: 'other@example.com', code: '000000', formerId: owner.userId };
  const { accessToken } = (await call(url, 'POST', '/auth/verify', asked)).body;
  const { body: account } = await call(url, 'GET', '/account', undefined, accessToken);
  expect(account.user.id).not.toBe(owner.userId);
  expect(account.family).toBeNull();
});
