import { button, expect, field, tab, test, text } from '../support/browser';
import { change, coCaregiver } from '../support/caller';
import { figures, fill, radio, record, rows, save, toggle } from '../support/care';
import { catchNotifications, moveClock } from '../support/notifications';

const at = (clock, day = '03-06') => `2024-${day}T${clock}:00.000Z`;
const time = at('10:00');
const checkbox = (page, name) => page.getByRole('checkbox', { name, exact: true });
const PARACETAMOL = { name: 'Paracetamol', dose: '2.5 ml' };

async function addLeo(owner) {
  const leo = change('baby', { familyId: owner.family.id, name: 'Leo', sex: 'boy', birthDate: '2024-01-02' });
  await owner.store([leo]);
  return { babyId: leo.id };
}

/** Counts what reaches the page, so that a step added to a path fails its test. */
async function countTaps(page) {
  await page.evaluate("window.taps = 0; addEventListener('pointerdown', () => taps++, { capture: true })");
  return () => page.evaluate('taps');
}

test("the same medicine again takes two taps, with the partner's dose in sight before Save", async ({
  openPhone,
  owner,
  server,
}) => {
  const partner = await coCaregiver(server.url, owner.family);
  await partner.store([record(owner, 'medicine', at('04:00'), PARACETAMOL)]);
  const page = await openPhone({ email: owner.email, time });
  const taps = await countTaps(page);
  await button(page, /^Last dose: Paracetamol/).click();
  const last = figures(page, 'Last dose');
  await expect(last).toHaveText(
    `Last dose: 6 h ago2.5 ml · Today, 04:00 · by ${partner.email.split('@')[0]}`,
  );
  await expect(last).toBeInViewport({ ratio: 1 });

  await partner.store([record(owner, 'medicine', at('09:50'), { name: 'paracetamol ', dose: '2 ml' })]);
  await expect(last).toContainText('2 ml · Today, 09:50');
  await save(page);
  await expect(rows(page, /^Medicine, 10:0\d, Paracetamol · 2.5 ml/)).toBeVisible();
  expect(await taps()).toBe(2);
});

test("a dose is never filled in from another medicine's, a draft's or a sibling's", async ({
  openPhone,
  owner,
}) => {
  await addLeo(owner);
  await owner.store([record(owner, 'medicine', at('04:00'), { ...PARACETAMOL, remind: '8h' })]);
  const page = await openPhone({ email: owner.email, time, path: '/record/new/medicine' });
  await expect(field(page, 'Dose')).toHaveValue('');
  await radio(page, 'Paracetamol').click();
  await expect(field(page, 'Dose')).toHaveValue('2.5 ml');
  await expect(radio(page, 'After 8 h')).toBeChecked();
  await fill(page, { Name: 'Ibuprofen' });
  await expect(field(page, 'Dose')).toHaveValue('');
  await expect(radio(page, 'No')).toBeChecked();

  await button(page, 'Back').click();
  await tab(page, 'Home').click();
  await button(page, /^Last dose: Paracetamol/).click();
  await expect(page.getByRole('heading', { name: 'Paracetamol' })).toBeVisible();
  await expect(field(page, 'Name')).toBeHidden();
  await button(page, 'Mia, switch baby').click();
  await expect(field(page, 'Dose')).toHaveValue('');
  await checkbox(page, 'Also for Mia').click();
  await expect(figures(page, 'Last dose for Mia')).toContainText('6 h ago');
  await button(page, 'Another medicine').click();
  await expect(field(page, 'Name')).toHaveValue('');
});

test("a filled-in dose follows a switch of baby and a newer dose, and a twin's reminder goes on", async ({
  openPhone,
  owner,
}) => {
  const leo = await addLeo(owner);
  await owner.store([record(owner, 'medicine', at('04:00'), { ...PARACETAMOL, remind: '8h' })]);
  const page = await openPhone({ email: owner.email, time, path: '/record/new/medicine' });
  await radio(page, 'Paracetamol').click();
  await owner.store([record(owner, 'medicine', at('05:00'), { ...PARACETAMOL, dose: '2 ml', remind: '6h' })]);
  await expect(figures(page, 'Last dose')).toContainText('2 ml');
  await page.reload();
  await expect(field(page, 'Dose')).toHaveValue('2 ml');

  await button(page, 'Mia, switch baby').click();
  await expect(field(page, 'Dose')).toHaveValue('');
  await expect(field(page, 'Name')).toHaveValue('Paracetamol');
  await expect(radio(page, 'No')).toBeChecked();
  await fill(page, { Dose: '1 ml' });
  await checkbox(page, 'Also for Mia').click();
  await save(page);
  await expect
    .poll(async () => (await owner.entries('record')).filter(({ dose }) => dose === '1 ml'))
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ babyId: owner.babyId, remind: '6h' }),
        expect.objectContaining({ ...leo, remind: null }),
      ]),
    );
});

test("a dose's reminder opens its form, filled in", async ({ openPhone, owner }) => {
  const page = await openPhone({ email: owner.email, time, path: '/record/new/medicine' });
  const notifications = await catchNotifications(page);
  await fill(page, { Name: 'Amoxicillin', Dose: '5 ml', Time: '09:30' });
  await radio(page, 'After 8 h').click();
  await save(page);
  await moveClock(page, at('17:30'));
  await expect.poll(notifications.list).toEqual([
    {
      at: '17:30',
      title: 'Reminder for Mia: Amoxicillin',
      body: 'The last dose that this phone knows of: 09:30.',
    },
  ]);
  await notifications.tapLast();
  await expect(field(page, 'Dose')).toHaveValue('5 ml');
});

test('a diaper for both twins takes three taps, and one Undo takes back both', async ({
  openPhone,
  owner,
}) => {
  const leo = await addLeo(owner);
  const page = await openPhone({ email: owner.email, time });
  const taps = await countTaps(page);
  await button(page, 'Diaper').click();
  await checkbox(page, 'Also for Leo').click();
  await save(page);
  expect(await taps()).toBe(3);
  const babies = async () => (await owner.entries('record')).map(({ babyId }) => babyId).sort();
  await expect.poll(babies).toEqual([owner.babyId, leo.babyId].sort());
  await button(page, 'Undo').click();
  await expect.poll(babies).toEqual([]);
});

test("a sleep for both twins asks about the other's overlap, and a timer starts for each", async ({
  openPhone,
  owner,
}) => {
  const leo = await addLeo(owner);
  await owner.store([record(leo, 'sleep', at('08:00'), { endTime: at('09:00') })]);
  const page = await openPhone({ email: owner.email, time, path: '/record/new/sleep' });
  await checkbox(page, 'Also for Leo').click();
  await fill(page, { 'Start time': '08:30', 'End time': '09:30' });
  await button(page, 'Save').click();
  await expect(page.getByText('This overlaps a sleep of Leo')).toBeVisible();
  await button(page, 'Save anyway').click();
  await expect.poll(() => owner.entries('record')).toHaveLength(3);

  await page.goto('/record/new/sleep');
  await checkbox(page, 'Also for Leo').click();
  await button(page, 'Start timer').click();
  await expect.poll(() => owner.entries('timer')).toMatchObject([{ babyId: owner.babyId }, leo]);
});

test('the formula form starts from the last bottle, and its milk settles the type', async ({
  openPhone,
  owner,
}) => {
  await owner.store([record(owner, 'formula', at('06:00'), { ml: 120 })]);
  const page = await openPhone({ email: owner.email, time, path: '/record/new/formula' });
  await expect(radio(page, 'Formula')).toBeChecked();
  await radio(page, 'Breast milk').click();
  await fill(page, { Amount: '12.5' });
  await save(page);
  await expect
    .poll(() => owner.entries('record'))
    .toMatchObject([{}, { type: 'bottle', milk: 'breast', ml: 12.5 }]);

  await tab(page, 'Home').click();
  await button(page, 'Formula').click();
  await expect(radio(page, 'Breast milk')).toBeChecked();
  await expect(field(page, 'Amount')).toHaveValue('12.5');

  await page.goto('/timeline');
  await rows(page, /^Bottle/).click();
  await radio(page, 'Formula').click();
  await button(page, 'Save').click();
  await expect(text(page, 'take whole ml')).toBeVisible();
  await fill(page, { Amount: '13' });
  await save(page);
  await expect(text(page, /133\sml\sformula/)).toBeVisible();
});

test('foods are typed or tapped, and their list tells the first day and any reaction', async ({
  openPhone,
  owner,
}) => {
  await owner.store([
    record(owner, 'solids', at('12:00', '03-01'), { foods: ['Banana', 'Sweet potato'] }),
    record(owner, 'solids', at('12:00', '03-02'), { foods: ['banana'], reaction: 'liked' }),
  ]);
  const page = await openPhone({ email: owner.email, time, path: '/foods' });
  await button(page, 'Log solids').click();
  await fill(page, { Foods: 'Egg, pot' });
  await checkbox(page, 'Sweet potato').click();
  await expect(field(page, 'Foods')).toHaveValue('Egg, Sweet potato');
  await radio(page, 'Possible allergy').click();
  await save(page);
  await tab(page, 'More').click();
  await button(page, /^Foods/).click();
  await expect(button(page, /Mar 2024/)).toHaveText([
    /^EggOnce, on 6 Mar 2024\sPossible allergy on 6 Mar 2024/,
    /^Sweet potato2 times, first on 1 Mar 2024\sPossible allergy/,
    /^banana2 times, first on 1 Mar 2024\sLiked it/,
  ]);
});

test('a total alone is enough, and a length that falls in a sleep asks nothing', async ({
  openPhone,
  owner,
}) => {
  await owner.store([record(owner, 'sleep', at('08:00'), { endTime: at('09:30') })]);
  const page = await openPhone({ email: owner.email, time, path: '/record/new/pump' });
  await fill(page, { Left: '40', Total: '90', Length: '20', Time: '08:30' });
  await button(page, 'Save').click();
  await expect(text(page, 'the sides or the total, not both')).toBeVisible();
  await fill(page, { Left: '' });
  await save(page);
  await expect(rows(page, /^Pumping, 08:30, 90 ml · 20 min$/)).toBeVisible();

  await page.goto('/record/new/breast');
  await fill(page, { Total: '12' });
  await button(page, 'Start left').click();
  await expect(text(page, 'A timer counts by side')).toBeVisible();
  await save(page);
  await expect(rows(page, /^Breastfeeding, .*, 12 min$/)).toBeVisible();
});

test('only a dirty diaper takes a color', async ({ openPhone, owner }) => {
  const page = await openPhone({ email: owner.email, time, path: '/record/new/diaper' });
  await radio(page, 'Disposable').click();
  await expect(radio(page, 'Green')).toBeHidden();
  await toggle(page, 'Dirty').click();
  await radio(page, 'Green').click();
  await save(page);
  await rows(page, /Wet · Dirty · Green · Disposable$/).click();
  await toggle(page, 'Dirty').click();
  await save(page);
  await expect.poll(() => owner.entries('record')).toMatchObject([{ dirty: false, color: null }]);
});

test("a newborn's weight is set beside the birth weight, and a fever gets its one line", async ({
  openPhone,
  owner,
}) => {
  await owner.store([record(owner, 'weight', at('09:00', '01-01'), { kg: 3.4 })]);
  const page = await openPhone({
    email: owner.email,
    time: at('10:00', '01-04'),
    path: '/record/new/weight',
  });
  await fill(page, { Weight: '3.2' });
  await save(page);
  await expect(figures(page, 'Since birth')).toContainText('down 0.2 kg (5.9%)');

  const line = text(page, 'In a baby under 3 months, 38.0 °C or more is a reason to call a doctor now.');
  await page.goto('/record/new/temp');
  await fill(page, { Temperature: '38' });
  await expect(line).toBeVisible();
  await fill(page, { Temperature: '37.9' });
  await expect(line).toBeHidden();
  await fill(page, { Temperature: '100.4 F' });
  await save(page);
  await expect(line).toBeVisible();
});
