import { zipSync } from 'fflate';
import { expectAccessible } from '../support/accessibility';
import { blockApi, button, expect, field, signIn, tab, test, text } from '../support/browser';
import { coCaregiver, newEmail } from '../support/caller';
import { radio, rows, save, toggle } from '../support/care';
import { chooseFiles, gist, longExport, madeUpFiles, RIGHT_RESULTS, ZONE } from '../support/imports';
import { becomeMember } from '../support/membership';

async function importAll(page, count) {
  await button(page, `Import ${count} entries`).click();
  await expect(text(page, `${count} entries imported`)).toBeVisible();
}

// By key, since a click so soon on the spot of the last one is taken for a double tap.
const seeTimeline = (page) => button(page, 'See the Timeline').press('Enter');

async function typeBaby(page, name) {
  await field(page, "Baby's name").fill(name);
  await radio(page, 'Boy').click();
  await field(page, 'Birth date').fill('2025-01-01');
}

for (const [folder, { app, mia, leo = [], leftOut }] of Object.entries(RIGHT_RESULTS)) {
  test(`${folder} gives its right result on both phones, and nothing the second time`, async ({
    openPhone,
    owner,
    server,
  }) => {
    await becomeMember(owner);
    const files =
      folder === 'baby-tracker-a' ? { 'csv.zip': zipSync(madeUpFiles(folder)) } : madeUpFiles(folder);
    const page = await openPhone({ email: owner.email, path: '/import', timezoneId: ZONE });
    await chooseFiles(page, files);
    await expect(text(page, new RegExp(`^${app}$`))).toBeVisible();
    if (leo.length > 0) {
      await expect(button(page, 'Import')).toBeDisabled();
      await button(page, 'Add a baby').click();
      await typeBaby(page, 'Leo');
      await button(page, 'Save').press('Enter');
    }
    await importAll(page, mia.length + leo.length);
    if (leftOut) await expect(text(page, `${leftOut[0]}, line ${leftOut[1]}${leftOut[2]}`)).toBeVisible();

    const onServer = async (isMias) =>
      [...(await owner.entries('record')), ...(await owner.entries('milestone'))]
        .filter(({ babyId }) => (babyId === owner.babyId) === isMias)
        .map(gist)
        .sort();
    await expect.poll(() => onServer(true)).toEqual([...mia].sort());
    expect(await onServer(false)).toEqual(leo);

    const { email } = await coCaregiver(server.url, owner.family);
    const other = await openPhone({
      email,
      path: '/timeline',
      timezoneId: ZONE,
      viewport: { width: 390, height: 2600 },
    });
    await expect(rows(other)).toHaveCount(mia.filter((line) => !line.startsWith('milestone')).length);
    await tab(other, 'More').click();
    await button(other, /^Import,/).click();
    await chooseFiles(other, files);
    await expect(button(other, 'Nothing new to import')).toBeDisabled();
  });
}

test('Family setup leads on to Import, whose Undo spares an edit and lets another zone be tried', async ({
  openPhone,
}) => {
  const page = await openPhone({ timezoneId: ZONE });
  await signIn(page, newEmail());
  await typeBaby(page, 'Sam');
  await toggle(page, 'Import a history next').click();
  await button(page, 'Create family').click();
  await chooseFiles(page, madeUpFiles('glow'));
  await expect(text(page, '4 new entries for Sam')).toBeVisible();
  await expect(radio(page, '10 March 2025')).toBeChecked();
  await importAll(page, 4);
  await seeTimeline(page);
  await rows(page, /^Formula, 20:34, 115 ml/).click();
  await field(page, 'Amount').fill('100');
  await save(page);

  await page.goto('/import');
  await button(page, /^Undo this import: Glow Baby, 4 entries/).click();
  await button(page, 'Remove its entries').click();
  await expect(page.getByText('3 entries removed. 1 that was edited stays.')).toBeVisible();
  await chooseFiles(page, madeUpFiles('glow'));
  await button(page, /^Time zone: New York/).click();
  await field(page, 'A large city in that zone').fill('chica');
  await radio(page, 'Chicago').press('Enter');
  await importAll(page, 3);
  await seeTimeline(page);
  await expect(rows(page, /^(Formula, 20:34, 100 ml|Diaper, 19:43)/)).toHaveCount(2);
  await expect(rows(page)).toHaveCount(4);
});

test('the preview asks for the baby and the units, and an unknown file is named', async ({
  openPhone,
  owner,
}) => {
  const page = await openPhone({ email: owner.email, path: '/import' });
  const unknown = { 'shopping.csv': 'Item,Price\nWipes,3' };
  await chooseFiles(page, unknown);
  await expect(text(page, 'shopping.csvIts header row is missing')).toBeVisible();

  await chooseFiles(page, { ...madeUpFiles('baby-buddy'), ...unknown });
  const answer = (question, name) =>
    page.getByRole('radiogroup', { name: question }).getByRole('radio', { name, exact: true });
  await answer('Who is Leo?', 'Leave out').click();
  await expect(answer('Weight is in', 'g')).toBeChecked();
  await expect(text(page, '7.03 kg')).toBeVisible();
  await answer('Weight is in', 'kg').click();
  await expect(text(page, 'Its amount is outside 0.5 kg to 35 kg.')).toBeVisible();
  await expectAccessible(page, 'the preview');
  await importAll(page, 5);
  await expectAccessible(page, 'the result');
});

test('a long import can be cancelled, and the same file finishes it after the app is lost', async ({
  openPhone,
  owner,
}) => {
  const page = await openPhone({ email: owner.email, path: '/import' });
  await blockApi(page);
  const files = { 'export.csv': longExport(4100) };
  await chooseFiles(page, files);
  // In the page, so that it is in time on a machine of any speed.
  await page.evaluate(() =>
    new MutationObserver(() => {
      if (Number(document.querySelector('[role=progressbar]')?.ariaValueNow) > 0)
        document.querySelector<HTMLElement>('[aria-label=Cancel]').click();
    }).observe(document, { subtree: true, attributeFilter: ['aria-valuenow'] }),
  );
  await button(page, 'Import 4,100 entries').click();
  await expect(text(page, 'The import was stopped')).toBeVisible();

  await page.reload();
  await expect(text(page, 'It stopped part of the way.')).toBeVisible();
  await chooseFiles(page, files);
  await expect(text(page, 'entries came in before')).toBeVisible();
  await button(page, /^Import [\d,]+ entries$/).click();
  await expect(button(page, /^Undo this import: Huckleberry, 4,100 entries/)).toBeVisible();
  await expect(text(page, 'It stopped part of the way.')).toBeHidden();
});
