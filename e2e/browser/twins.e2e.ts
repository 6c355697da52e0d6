import { button, expect, field, tab, test, text } from '../support/browser';
import { change } from '../support/caller';
import { fill, record, save, toggle } from '../support/care';
import { catchNotifications, moveClock } from '../support/notifications';

/** Gives Mia a brother, and opens her Home. */
async function openWithLeo(openPhone, owner, time = '2024-03-06T10:00:00Z') {
  const leo = change('baby', { familyId: owner.family.id, name: 'Leo', sex: 'boy', birthDate: '2024-01-02' });
  await owner.store([leo]);
  return { leoId: leo.id, page: await openPhone({ email: owner.email, time }) };
}

async function switchTo(page, from, to) {
  await button(page, `${from}, switch baby`).click();
  await expect(button(page, `${to}, switch baby`)).toBeVisible();
}

test('what was typed under the wrong twin goes along with the switch, and leaves no draft behind', async ({
  openPhone,
  owner,
}) => {
  const { page, leoId } = await openWithLeo(openPhone, owner);
  await button(page, 'Formula').click();
  await fill(page, { Amount: '75', Time: '09:10' });
  await switchTo(page, 'Mia', 'Leo');
  await expect(field(page, 'Amount')).toHaveValue('75');
  await save(page);
  await expect
    .poll(() => owner.entries('record'))
    .toMatchObject([{ babyId: leoId, ml: 75, time: '2024-03-06T09:10:00.000Z' }]);

  await page.goto('/');
  await switchTo(page, 'Leo', 'Mia');
  await button(page, 'Formula').click();
  await expect(field(page, 'Amount')).toHaveValue('');
});

test("a switch never overwrites the other twin's own draft", async ({ openPhone, owner }) => {
  const { page } = await openWithLeo(openPhone, owner);
  await button(page, 'Weight').click();
  await fill(page, { Weight: '4.1' });
  await button(page, 'Back').click();
  await expect(tab(page, 'Home')).toBeVisible();
  await switchTo(page, 'Mia', 'Leo');
  await button(page, 'Weight').click();
  await fill(page, { Weight: '5.2' });
  await switchTo(page, 'Leo', 'Mia');
  await expect(field(page, 'Weight')).toHaveValue('4.1');
  await switchTo(page, 'Mia', 'Leo');
  await expect(field(page, 'Weight')).toHaveValue('5.2');
});

test("one twin's notification does not turn the other's open form into theirs", async ({
  openPhone,
  owner,
}) => {
  const { page } = await openWithLeo(openPhone, owner, '2024-04-02T06:00:00Z');
  await page.goto('/reminders');
  const notifications = await catchNotifications(page);
  await toggle(page, 'Remind me of coming days').click();
  await expect(text(page, /^Next reminder/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Weight').click();
  await fill(page, { Weight: '5.2' });
  await moveClock(page, '2024-04-02T08:01:00Z');
  await expect.poll(notifications.list).toMatchObject([{ title: 'Leo: 3 months old' }]);
  await notifications.tapLast();
  await expect(button(page, 'Save as a milestone')).toBeVisible();

  await button(page, 'Back').click();
  await expect(tab(page, 'Home')).toBeVisible();
  await switchTo(page, 'Leo', 'Mia');
  await button(page, 'Weight').click();
  await expect(field(page, 'Weight')).toHaveValue('5.2');
});

test('a form and a phone keep their baby when an older child is added, and a form outlasts its baby', async ({
  openPhone,
  owner,
}) => {
  const familyId = owner.family.id;
  const page = await openPhone({ email: owner.email, path: '/diary/new' });
  await fill(page, { Text: 'Rain' });
  const ada = change('baby', { familyId, name: 'Ada', sex: 'girl', birthDate: '2021-05-01' });
  await owner.store([ada]);
  await expect(button(page, 'Mia, switch baby')).toBeVisible();
  await button(page, 'Save').click();
  await expect(text(page, 'Rain')).toBeVisible();
  await expect.poll(() => owner.entries('diary')).toMatchObject([{ babyId: owner.babyId }]);

  await button(page, 'Write an entry').last().click();
  await fill(page, { Text: 'Sun' });
  const mia = { familyId, name: 'Mia', sex: 'girl', birthDate: '2024-01-01' };
  const removedAt = new Date().toISOString();
  await owner.store([change('baby', { ...mia, removedAt }, { id: owner.babyId })]);
  await expect(text(page, 'This baby has been deleted.')).toBeVisible();
  await expect(field(page, 'Text')).toHaveValue('Sun');
  await expect(button(page, 'Save')).toBeDisabled();
  await button(page, 'Choose a baby').click();
  await button(page, 'Ada').click();
  await button(page, 'Save').click();
  await expect
    .poll(() => owner.entries('diary'))
    .toContainEqual(expect.objectContaining({ text: 'Sun', babyId: ada.id }));

  // With the last baby, the form goes too.
  await button(page, 'Write an entry').last().click();
  await fill(page, { Text: 'Hail' });
  await owner.store([change('baby', { ...ada.payload, removedAt }, { id: ada.id })]);
  await expect(field(page, 'Text')).toBeHidden();
  await owner.store([change('baby', { ...mia, removedAt: null }, { id: owner.babyId })]);
  await expect(field(page, 'Text')).toHaveValue('');
  await page.goto('/deleted');
  await expect(text(page, 'Hail')).toBeVisible();
});

test('every form names its baby, and a saved entry can be moved to the other', async ({
  openPhone,
  owner,
}) => {
  const { babyId, family } = owner;
  const entries = {
    record: record(owner, 'formula', '2024-03-06T08:00:00Z', { ml: 120 }),
    milestones: change('milestone', { babyId, title: 'Snow', date: '2024-03-05' }),
    diary: change('diary', { familyId: family.id, babyId, date: '2024-03-05T10:00:00Z', text: 'Park' }),
  };
  await owner.store(Object.values(entries));
  const { page, leoId } = await openWithLeo(openPhone, owner);
  await button(page, 'Add a milestone').click();
  await expect(button(page, 'Mia, switch baby')).toBeVisible();

  for (const [path, { entity, id }] of Object.entries(entries)) {
    await page.goto(`/${path}/edit/${id}`);
    await switchTo(page, 'Mia', 'Leo');
    await expect(text(page, 'Saving moves this entry to Leo.')).toBeVisible();
    await button(page, 'Save').click();
    await expect(page.getByRole('status')).toContainText('Moved to Leo');
    await expect.poll(() => owner.entries(entity)).toMatchObject([{ id, babyId: leoId }]);
  }
  await expect(button(page, 'Mia, switch baby')).toBeVisible();
});
