import { DAY_MS } from '@/domain/calendar';
import { DATA_FORMAT } from '@/domain/entities/formats';
import { expectAccessible } from '../support/accessibility';
import { blockApi, button, expect, field, test, text } from '../support/browser';
import { change, coCaregiver } from '../support/caller';
import { fill, record, rows, save } from '../support/care';
import { downloadedBy } from '../support/exports';
import { storeMilestones } from '../support/milestones';

test('a feed from a clock that is 3 days ahead stays, marked, and goes out once its time is mended', async ({
  openPhone,
  owner,
}) => {
  const page = await openPhone({ email: owner.email, time: new Date(Date.now() + 3 * DAY_MS).toISOString() });
  await expect(text(page, "This phone's clock is 3 days ahead of the server's")).toBeVisible();
  await button(page, 'Formula').click();
  await fill(page, { Amount: '120' });
  await save(page);
  await expect(rows(page, /120 ml, Not sent$/)).toBeVisible();
  await button(page, '1 not sent').click();
  await expect(text(page, 'is in the future')).toBeVisible();
  await expectAccessible(page, 'an entry that is not sent');

  await button(page, 'Back').click();
  await rows(page, /120 ml/).click();
  await fill(page, { Date: '2024-03-06' });
  await save(page);
  await expect(button(page, 'Synced')).toBeVisible();
  expect(await owner.entries('record')).toMatchObject([{ ml: 120 }]);
});

test('two caregivers who edit one note are both told, and either can put the other text back', async ({
  openPhone,
  owner,
  server,
}) => {
  const [id] = await storeMilestones(owner, { title: 'First smile', date: '2024-02-12' });
  const path = `/milestones/edit/${id}`;
  const mum = await openPhone({ email: owner.email, path });
  const dad = await openPhone({ email: (await coCaregiver(server.url, owner.family)).email, path });
  const reconnect = await blockApi(dad);
  for (const [page, note] of [
    [mum, 'At the lamp'],
    [dad, 'At me'],
  ] as const) {
    await field(page, 'Note').fill(note);
    await button(page, 'Save').click();
    await expect(page).not.toHaveURL(/edit/);
  }
  await expect.poll(() => owner.entries('milestone')).toMatchObject([{ note: 'At the lamp' }]);
  await reconnect();

  for (const page of [dad, mum]) {
    await page.goto('/sync-status');
    await expect(text(page, 'At the lamp')).toBeVisible();
    await expect(text(page, 'At me')).toBeVisible();
  }
  await expectAccessible(mum, 'words that gave way');
  await button(mum, 'Put it back').click();
  await expect.poll(() => owner.entries('milestone')).toMatchObject([{ note: 'At the lamp' }]);
  await expect.poll(() => owner.entries('conflict')).toEqual([]);
  await button(mum, 'Undo').click();
  await expect.poll(() => owner.entries('milestone')).toMatchObject([{ note: 'At me' }]);
  await expect(button(mum, 'Put it back')).toBeVisible();
});

test("a later release's record is a plain row, and its choices outlast an edit", async ({
  openPhone,
  owner,
}) => {
  const { babyId, family } = owner;
  await owner.store(
    [
      record(owner, 'bath', '2024-03-06T08:00:00.000Z', { waterCelsius: 37 }),
      record(owner, 'diaper', '2024-03-06T09:00:00.000Z', { wet: true, dirty: false, kind: 'swim' }),
      change('diary', { familyId: family.id, babyId, date: '2024-03-06T09:00:00.000Z', mood: 'proud' }),
    ],
    DATA_FORMAT + 1,
  );
  const page = await openPhone({ email: owner.email, time: '2024-03-06T10:00:00Z' });
  await button(page, 'Diaper').click();
  await save(page);
  await rows(page, /swim/).click();
  await fill(page, { Note: 'At the pool' });
  await save(page);
  await expect
    .poll(() => owner.entries('record'))
    .toContainEqual(expect.objectContaining({ kind: 'swim', note: 'At the pool' }));
  await rows(page, /^New kind of entry, 08:00, Update the app/).click();
  await expect(text(page, 'Update the app to see it')).toBeVisible();

  await page.goto('/doctor');
  const { bytes } = await downloadedBy(page, () => button(page, /spreadsheet/i).click());
  expect(bytes.toString()).toContain('08:00,New kind of entry,Update the app to see it');
  await page.goto('/diary');
  await expect(text(page, 'proud')).toBeVisible();
});
