import { AxeBuilder } from '@axe-core/playwright';
import { button, expect, field, tab, test, text } from '../support/browser';
import { figures, fill, radio, record, rows, save, setTime, toggle } from '../support/care';
import { LIMITS } from '../support/record-limits';

const time = '2024-03-06T10:00:00Z';

async function open(page, name) {
  await tab(page, 'Home').click();
  await button(page, name).click();
}

test('jaundice is averaged, and compared with the reading before it', async ({ openPhone, owner }) => {
  const page = await openPhone({ email: owner.email, time });
  const comparison = figures(page, 'Since the previous entry');
  await open(page, 'Jaundice');
  await fill(page, { Forehead: '10', Chest: '12', Cheek: '11' });
  await save(page);
  await expect(text(page, /^11.0 mg\/dL$/)).toBeVisible();
  await expect(comparison).toContainText('first reading');

  await open(page, 'Jaundice');
  await expect(field(page, 'Forehead')).toHaveValue('');
  await fill(page, { Forehead: '8', Chest: '9', Cheek: '10' });
  await save(page);
  await expect(text(page, /^9.0 mg\/dL$/)).toBeVisible();
  await expect(comparison).toContainText('down 2.0 mg/dL');

  await rows(page, /11.0 mg\/dL average/).click();
  await expect(comparison).toContainText('first reading');
});

test('a stool logs its diaper, and deleting it asks about the diaper', async ({ openPhone, owner }) => {
  const page = await openPhone({ email: owner.email, time });
  await open(page, 'Stool');
  await button(page, 'Save').click();
  await expect(text(page, 'Choose one.')).toHaveCount(3);
  for (const choice of ['Green', 'Small', 'Loose']) await radio(page, choice).click();
  await toggle(page, 'Milk curds').click();
  await toggle(page, 'Also log diaper change').click();
  await save(page);
  await expect(rows(page)).toHaveCount(2);
  await expect(rows(page, /^Diaper, .*Dirty · Disposable$/)).toBeVisible();
  await tab(page, 'Home').click();
  await expect(figures(page, 'Diapers. Today: 1.')).toBeVisible();

  const deleteStool = async (answer) => {
    await rows(page, /^Stool, .*Green · Small · Loose · Milk curds$/).click();
    await button(page, 'Delete entry').click();
    await button(page, answer).click();
  };
  await tab(page, 'Timeline').click();
  await deleteStool('Delete both');
  await expect(text(page, 'Nothing logged yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(rows(page)).toHaveCount(2);
  await deleteStool('Delete, but keep the diaper');
  await expect(rows(page)).toHaveText([/Dirty/]);
});

test('one diaper serves urine and stool, one value three jaundice sites, and an overlapping sleep asks', async ({
  openPhone,
  owner,
}) => {
  await owner.store([record(owner, 'sleep', '2024-03-06T07:00:00Z', { endTime: '2024-03-06T09:00:00Z' })]);
  const page = await openPhone({ email: owner.email, time });
  const diapers = rows(page, /^Diaper, /);
  await open(page, 'Urine');
  await radio(page, 'Small').click();
  await toggle(page, 'Also log diaper change').click();
  await save(page);
  await open(page, 'Stool');
  for (const choice of ['Green', 'Small', 'Loose']) await radio(page, choice).click();
  await save(page);
  await expect(diapers).toHaveText([/Wet · Dirty/]);
  await rows(page, /^Stool, /).click();
  await button(page, 'Delete entry').click();
  await button(page, 'Delete, and mark the diaper only wet').click();
  await expect(diapers).toHaveText([/Wet · Disposable/]);
  await button(page, 'Undo').click();
  await expect(diapers).toHaveText([/Wet · Dirty/]);

  await open(page, 'Jaundice');
  await fill(page, { Forehead: '12.5' });
  await button(page, 'Use 12.5 for all three').click();
  await expect(field(page, 'Cheek')).toHaveValue('12.5');
  await save(page);
  await expect(rows(page, /12.5 mg\/dL average$/)).toBeVisible();

  await open(page, 'Sleep');
  await fill(page, { 'Start time': '08:30', 'End time': '09:30' });
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('from 07:00 until 09:00');
  await button(page, 'Cancel').click();
  await expect(field(page, 'Start time')).toHaveValue('08:30');
  await button(page, 'Save').click();
  await button(page, 'Save anyway').click();
  await rows(page, /^Sleep, 08:30/).click();
  await fill(page, { Note: 'Asked once' });
  await save(page);
});

test('each number saves at its limits; just past them the range is named and the text stays', async ({
  openPhone,
  owner,
}) => {
  const page = await openPhone({ email: owner.email, time });
  for (const type of new Set(LIMITS.map((limit) => limit.type))) {
    const limits = LIMITS.filter((limit) => limit.type === type);
    const typed = (limit, stored) => String(stored / (limit.storedPerTyped ?? 1));
    const name = { temp: 'Temperature' }[type] ?? new RegExp(`^${type}[a-z ]*$`, 'i');
    for (const end of [0, 1]) {
      await open(page, name);
      for (const limit of limits) await field(page, limit.label).fill(typed(limit, limit.outside[end]));
      await button(page, 'Save').click();
      await expect(text(page, limits[0].range)).toHaveCount(limits.length);

      const expected = { type };
      for (const [index, limit] of limits.entries()) {
        await expect(field(page, limit.label)).toHaveValue(typed(limit, limit.outside[end]));
        // Fields take opposite limits, since two sides may not both be zero.
        expected[limit.name] = limit.inside[(end + index) % 2];
        await field(page, limit.label).fill(typed(limit, expected[limit.name]));
      }
      await save(page);
      await expect.poll(() => owner.entries('record')).toContainEqual(expect.objectContaining(expected));
    }
  }
});

test('a weight in grams is offered in kg, and is compared with the last entry and month', async ({
  openPhone,
  owner,
}) => {
  await owner.store([record(owner, 'weight', '2024-01-20T09:00:00Z', { kg: 3.25 })]);
  const page = await openPhone({ email: owner.email, time });
  await open(page, 'Weight');
  await fill(page, { Weight: '3500' });
  await button(page, 'Save').click();
  await expect(text(page, 'That looks like grams. Did you mean 3.5 kg?')).toBeVisible();
  await button(page, 'Use 3.5 kg').click();
  await save(page);
  await expect(figures(page, 'Since the previous entry')).toContainText('up 0.25 kg');
  await expect(figures(page, 'Since the previous month')).toContainText('—');

  await rows(page, /3.25 kg/).click();
  await fill(page, { Weight: '3,45', Date: '2024-02-29' });
  await save(page);
  await rows(page, /3.5 kg/).click();
  await expect(figures(page, 'Since the previous month')).toContainText('up 0.05 kg');
});

test('imperial units change what is typed and shown, never what was stored', async ({ openPhone, owner }) => {
  await owner.store([record(owner, 'formula', '2024-03-06T08:00:00Z', { ml: 120 })]);
  const page = await openPhone({ email: owner.email, time, path: '/settings' });
  for (const unit of ['lb and oz', 'fl oz', '°F']) await radio(page, unit).click();
  await button(page, 'Back').click();

  await open(page, 'Weight');
  await fill(page, { Weight: '7', Ounces: '8' });
  await save(page);
  await expect(rows(page, /^Weight, .*7 lb 8 oz$/)).toBeVisible();
  await open(page, 'Temperature');
  await fill(page, { Temperature: '100.4' });
  await save(page);
  await rows(page, /4.1 fl oz/).click();
  await fill(page, { Note: 'Sleepy' });
  await save(page);

  await expect
    .poll(() => owner.entries('record'))
    .toMatchObject([
      { kg: 3.402 },
      { celsius: 38 },
      { ml: 120, note: 'Sleepy', time: '2024-03-06T08:00:00.000Z' },
    ]);
});

test('three quick taps on Save make one record', async ({ openPhone, owner }) => {
  const page = await openPhone({ email: owner.email, time });
  await open(page, 'Urine');
  await radio(page, 'Small').click();
  await toggle(page, 'Also log diaper change').click();
  await button(page, 'Save').evaluate((element: HTMLElement) => [1, 2, 3].forEach(() => element.click()));
  await expect(page).toHaveURL('/timeline');
  await expect(button(page, 'Synced')).toBeVisible();
  await expect(rows(page)).toHaveCount(2);
  await expect
    .poll(() => owner.entries('record'))
    .toMatchObject([{ type: 'urine' }, { type: 'diaper', wet: true }]);
});

test('what was typed is back after leaving the form, with a fresh time', async ({ openPhone, owner }) => {
  const page = await openPhone({ email: owner.email, time });
  await open(page, 'Formula');
  await fill(page, { Amount: '75', Note: 'Half asleep' });
  await button(page, 'Back').click();
  await setTime(page, '2024-03-06T13:20:00Z');
  await open(page, 'Formula');
  await expect(field(page, 'Amount')).toHaveValue('75');
  await expect(field(page, 'Time')).toHaveValue('13:20');
  await button(page, 'Start over').click();
  await expect(field(page, 'Note')).toHaveValue('');
});

test('on a 24-hour phone, a night across the change of clocks needs no end date', async ({
  openPhone,
  owner,
}) => {
  const page = await openPhone({
    email: owner.email,
    time: '2024-10-27T08:00:00Z',
    timezoneId: 'Europe/Berlin',
  });
  await open(page, 'Sleep');
  await field(page, 'Start time').clear();
  await field(page, 'Start time').pressSequentially('2200');
  await expect(field(page, 'Start time')).toHaveValue('22:00');
  await fill(page, { 'End time': '600' });
  await expect(field(page, 'Date')).toHaveValue('2024-10-26');
  await fill(page, { Date: '2024-10-27' });
  await button(page, 'Save').click();
  await expect(text(page, 'That time has not come yet')).toBeVisible();
  await button(page, 'Yesterday').click();
  await expect(text(page, '9 h, ending 27 October 2024')).toBeVisible();
  await save(page);
  await expect(rows(page, /^Sleep, 22:00, 9 h · until 06:00$/)).toBeVisible();
});

test('on a 12-hour phone the time has AM and PM, and a skipped hour is explained', async ({
  openPhone,
  owner,
}) => {
  const page = await openPhone({ email: owner.email, locale: 'en-US', timezoneId: 'America/New_York' });
  await setTime(page, '2024-03-11T01:50:00Z');
  const half = button(page, /switch between AM and PM/);
  await open(page, 'Formula');
  await expect(field(page, 'Time')).toHaveValue('9:50');
  await expect(half).toHaveText('PM');
  await button(page, '15 min ago').click();
  await expect(field(page, 'Time')).toHaveValue('9:35');

  await fill(page, { Amount: '90', Time: '1150' });
  await expect(half).toHaveText('AM');
  await fill(page, { Date: '2024-03-09' });
  await fill(page, { Date: '2024-03-10' });
  await half.click();
  await button(page, 'Save').click();
  await expect(text(page, 'Check AM or PM')).toBeVisible();

  await fill(page, { Time: '230' });
  await half.click();
  await button(page, 'Save').click();
  await expect(text(page, 'The clocks changed')).toBeVisible();

  await field(page, 'Time').clear();
  await field(page, 'Time').pressSequentially('2145');
  await field(page, 'Note').focus();
  await expect(field(page, 'Time')).toHaveValue('9:45');
  await expect(half).toHaveText('PM');
  await save(page);
  await expect(rows(page, /^Formula, 9:45 PM, 90 ml$/)).toBeVisible();
  await tab(page, 'Home').click();
  await expect(figures(page, 'Formula. Today: 90 ml.')).toBeVisible();
});

test('the care screens pass axe, and a link to nothing says so', async ({ openPhone, owner }) => {
  const weight = record(owner, 'weight', '2024-03-06T08:00:00Z', { kg: 5 });
  await owner.store([
    weight,
    record(owner, 'formula', '2024-03-06T08:00:00Z', { ml: 120 }),
    record(owner, 'diaper', '2024-03-06T08:00:00Z', { kind: 'cloth', wet: true, dirty: false }),
  ]);
  const page = await openPhone({ email: owner.email, time });
  const check = async (words) => {
    await expect(text(page, words).first()).toBeVisible();
    expect((await new AxeBuilder({ page }).analyze()).violations, page.url()).toEqual([]);
  };
  await check('Same again');
  for (const [path, words] of [
    ['/timeline', '120 ml formula'],
    ['/diapers', 'Cloth'],
    [`/record/edit/${weight.id}`, 'first reading'],
    ['/record/edit/unknown', 'Nothing here'],
    ['/record/new/constructor', 'Nothing here'],
    ['/record/new/stool', 'Milk curds'],
    ['/record/new/breast', 'Start left'],
  ]) {
    await page.goto(path);
    await check(words);
  }
  await button(page, 'Start left').click();
  await check('Pause left');
});
