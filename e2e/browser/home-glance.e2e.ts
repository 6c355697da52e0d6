import { expectAccessible } from '../support/accessibility';
import { button, expect, tab, test, text } from '../support/browser';
import { change } from '../support/caller';
import { figures, record, setTime } from '../support/care';

const time = '2024-03-06T10:00:00Z';
const at = (clock, day = 6) => `2024-03-0${day}T${clock}:00.000Z`;
const twinOf = (owner) =>
  change('baby', { familyId: owner.family.id, name: 'Leo', sex: 'boy', birthDate: '2024-01-02' });
const tiles = (page) => page.getByRole('group', { name: 'Add a record' }).getByRole('button');

test('whoever takes over learns the feed, diaper, sleep, doses and fever without scrolling', async ({
  openPhone,
  owner,
}) => {
  await owner.store([
    record(owner, 'sleep', at('20:00', 5), { endTime: at('02:00') }),
    record(owner, 'medicine', at('02:10'), { name: 'Paracetamol', dose: '2.5 ml' }),
    record(owner, 'breast', at('02:15'), { leftSec: 600, rightSec: 0 }),
    record(owner, 'diaper', at('02:30'), { kind: 'cloth', wet: true, dirty: true }),
    record(owner, 'sleep', at('03:00'), { endTime: at('07:30') }),
    record(owner, 'medicine', at('07:45'), { name: 'Vitamin D', dose: '1 drop' }),
    record(owner, 'temp', at('08:00'), { celsius: 38.4 }),
    record(owner, 'medicine', at('08:10'), { name: 'Paracetamol', dose: '2.5 ml' }),
    record(owner, 'formula', at('08:30'), { ml: 120 }),
    record(owner, 'diaper', at('09:20'), { kind: 'cloth', wet: true, dirty: false }),
  ]);
  const page = await openPhone({ email: owner.email, time });
  await setTime(page, time);
  for (const shown of [
    text(page, '1 h 30 min ago'),
    button(page, 'Last change: Wet diaper, 40 min ago'),
    button(page, 'Awake, 2 h 30 min'),
    button(page, 'Last dose: Paracetamol · 2.5 ml, 1 h 50 min ago, 2 doses in 24 h'),
    button(page, 'Last dose: Vitamin D · 1 drop, 2 h 15 min ago'),
    button(page, 'Fever · 38.4 °C, 2 h ago'),
    text(page, /doctor/),
    button(page, 'Start right side'),
    button(page, 'Diaper'),
  ])
    await expect(shown).toBeInViewport({ ratio: 1 });
  for (const line of [
    'Feeds. Today: 2.',
    'Wet. Today: 2.',
    'Dirty. Today: 1.',
    "Last night's sleep: 10 h 30 min",
  ])
    await expect(figures(page, line)).toBeVisible();
  await expectAccessible(page, 'Home on a day of fever');

  await setTime(page, at('21:00', 7));
  await expect(button(page, /^Last sleep, /)).toBeVisible();
  await expect(button(page, /^(Last dose|Fever)/)).toHaveCount(0);
});

test("a bottle-fed baby's wide button logs the same milk again", async ({ openPhone, owner }) => {
  await owner.store([record(owner, 'bottle', at('07:00'), { ml: 90, milk: 'breast' })]);
  const page = await openPhone({ email: owner.email, time });
  await button(page, /^Same again/).click();
  await expect(figures(page, 'Breast milk. Today: 180 ml.')).toBeVisible();
  await expect(figures(page, 'Formula. Today: 0 ml.')).toBeVisible();
  await expect(button(page, /^Start/)).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(figures(page, 'Breast milk. Today: 90 ml.')).toBeVisible();
});

test('tiles are hidden and added for one baby, and the rest stay one tap further', async ({
  openPhone,
  owner,
}) => {
  await owner.store([twinOf(owner)]);
  const page = await openPhone({ email: owner.email, time });
  await expect(tiles(page)).toHaveCount(12);
  await button(page, 'Other records').click();
  await button(page, 'Choose tiles for Home').click();
  for (const [name, shown] of Object.entries({ Jaundice: false, Urine: false, Medicine: true })) {
    await page.getByRole('checkbox', { name }).click();
    await expect(page.getByRole('checkbox', { name })).toBeChecked({ checked: shown });
  }
  await button(page, 'Done').click();
  await button(page, 'Other records').click();
  await button(page, 'Jaundice').click();
  await expect(page).toHaveURL('/record/new/jaundice');

  await page.goto('/');
  await expect(tiles(page)).toHaveCount(11);
  await expect(tiles(page).last()).toHaveAccessibleName('Medicine');
  await button(page, 'Mia, switch baby').click();
  await expect(tiles(page)).toHaveCount(12);
});

test("a twin's timer shows on the other's Home, and is saved for the twin", async ({ openPhone, owner }) => {
  const leo = twinOf(owner);
  const timer = { babyId: leo.id, type: 'sleep', stretches: [{ from: at('09:20') }] };
  await owner.store([leo, change('timer', timer, { updatedAt: at('09:20') })]);
  const page = await openPhone({ email: owner.email, time });
  await expect(button(page, /^Leo is asleep, 4\d min$/)).toBeInViewport({ ratio: 1 });
  await button(page, "Stop Leo's sleep").click();
  await expect.poll(() => owner.entries('record')).toMatchObject([{ babyId: leo.id, time: at('09:20') }]);
  await expect(button(page, 'Last sleep, None yet')).toBeVisible();
  await button(page, 'Mia, switch baby').click();
  await expect(button(page, /^Awake, /)).toBeVisible();
});

test("the Timeline's day totals wrap only between figures", async ({ openPhone, owner }) => {
  await owner.store([
    record(owner, 'sleep', at('00:10'), { endTime: at('06:45') }),
    record(owner, 'breast', at('07:00'), { leftSec: 900, rightSec: 600 }),
    record(owner, 'formula', at('08:00'), { ml: 120 }),
    record(owner, 'bottle', at('09:00'), { ml: 90, milk: 'breast' }),
  ]);
  const page = await openPhone({ email: owner.email, time });
  await tab(page, 'Timeline').click();
  for (const width of [320, 360, 390]) {
    await page.setViewportSize({ width, height: 740 });
    const tops = await text(page, '120 ml formula').evaluate(({ firstChild: words }) =>
      [...words.textContent.matchAll(/\d[^·]*\w/g)].map(({ 0: figure, index }) => {
        const range = document.createRange();
        range.setStart(words, index);
        range.setEnd(words, index + figure.length);
        return [...range.getClientRects()].map(({ top }) => top);
      }),
    );
    expect(tops.map((lines) => lines.length)).toEqual([1, 1, 1, 1]);
    expect(new Set(tops.flat()).size).toBeGreaterThan(1);
  }
});

test('a tile gives under the finger, unless motion is reduced', async ({ openPhone, owner }) => {
  const page = await openPhone({ email: owner.email, time });
  const tile = button(page, 'Diaper');
  await expect(text(page, 'No feeds yet')).toBeVisible();
  await tile.hover();
  await page.mouse.down();
  await expect(tile).toHaveCSS('transform', /^matrix\(0\.97/);
  await page.mouse.move(0, 0);
  await page.mouse.up();

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect(tile).toHaveCSS('transform', 'none');
  await tile.hover();
  await page.mouse.down();
  await expect(tile).toHaveCSS('opacity', '0.65');
  await expect(tile).toHaveCSS('transform', 'none');
});

test("a twin's dose never shows under the other's name, even while Home is being read", async ({
  openPhone,
  owner,
}) => {
  await owner.store([twinOf(owner), record(owner, 'medicine', at('08:10'), { name: 'Paracetamol' })]);
  const page = await openPhone({ email: owner.email, time });
  const dose = button(page, /^Last dose/);
  const seen = await dose.evaluateHandle((shown) => {
    const moments = { underLeo: 0 };
    new MutationObserver(() => {
      const isLeo = document.querySelector('[aria-label="Leo, switch baby"]');
      if (isLeo && shown.checkVisibility({ opacityProperty: true })) moments.underLeo++;
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
    return moments;
  });
  await button(page, 'Mia, switch baby').click();
  await expect(dose).toBeHidden();
  await expect(button(page, 'Start left side')).toBeVisible();
  expect(await seen.jsonValue()).toEqual({ underLeo: 0 });
});
