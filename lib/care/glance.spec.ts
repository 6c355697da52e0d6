import { expect, it, vi } from 'vitest';
import { HOUR_MS } from '@/domain/calendar';
import { baby, phoneWith } from '@/e2e/support/doctor';
import { readGlance } from './glance';

vi.mock('expo-localization', () => import('@/e2e/native/stand-ins/expo-localization'));

const NOW = Date.parse('2024-09-06T10:00');
const ago = (hours) => new Date(NOW - hours * HOUR_MS).toISOString();
const breast = (hours) => ({ type: 'breast', time: ago(hours), leftSec: 300, rightSec: 0 });
const bottle = (hours) => ({ type: 'formula', time: ago(hours), ml: 90 });
const meal = (hours) => ({ type: 'solids', time: ago(hours), foods: ['Pear'] });
const dose = (hours, name) => ({ type: 'medicine', time: ago(hours), name });
const temp = (hours, celsius) => ({ type: 'temp', time: ago(hours), celsius });
const sleep = (from, until) => ({ type: 'sleep', time: ago(from), endTime: ago(until) });

async function glanceAt(records, birthDate: string = baby.birthDate) {
  return (await phoneWith(records)).read((db) => readGlance(db, { ...baby, birthDate }, NOW));
}

it.each([
  ['a baby with nothing logged', 'breast', [], undefined],
  ['a bottle among breastfeeds', 'breast', [breast(20), bottle(2)], undefined],
  ['a weaned baby', 'bottle', [breast(60), bottle(2)], undefined],
  ['a baby on bottles and solids', 'bottle', [bottle(14), meal(1)], undefined],
  ['a family back from a week without logging', 'breast', [breast(170), meal(169)], undefined],
  ['a two-year-old who is nursed', 'breast', [breast(14), meal(1)], '2022-09-01'],
  ['a two-year-old whose meals are logged', 'meal', [breast(4000), meal(1)], '2022-09-01'],
  ['one back from a week without logging', 'meal', [meal(170), sleep(169, 168)], '2022-09-01'],
  ['one whose meals are no longer logged', 'sleep', [meal(2000), sleep(14, 3)], '2022-09-01'],
  ['any other two-year-old', 'sleep', [breast(4000)], '2022-09-01'],
])('the main action for %s is %s', async (_, action, records, birthDate) => {
  expect((await glanceAt(records, birthDate)).mainAction).toBe(action);
});

it('shows each medicine once however it is spelled, also from a clock that runs ahead', async () => {
  const { medicines } = await glanceAt([
    dose(-0.5, 'Paracetamol'),
    dose(7, 'paracetamol'),
    dose(25, 'Paracetamol'),
    dose(26, 'Vitamin D'),
    dose(37, 'Ibuprofen'),
  ]);
  expect(medicines).toMatchObject([
    { dose: dose(-0.5, 'Paracetamol'), count: 2 },
    { dose: dose(26, 'Vitamin D'), count: 0 },
  ]);
});

it('keeps a fever for 24 hours, with the reading that came after it', async () => {
  const { fever } = await glanceAt([temp(9, 39), temp(5, 38), temp(3, 37.9), temp(1, 37)]);
  expect(fever).toMatchObject({ reading: temp(5, 38), since: temp(1, 37) });
  expect((await glanceAt([temp(25, 39), temp(1, 37.9)])).fever).toBeNull();
});

it('counts the time awake from the sleep that ended last', async () => {
  expect((await glanceAt([sleep(12, 2), sleep(6, 5)])).wokeAt).toBe(ago(2));
});
