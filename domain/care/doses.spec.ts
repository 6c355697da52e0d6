import { expect, test } from 'vitest';
import { chosenDose, namedDose, siblingsReminder, type Dose } from './doses';

const EMPTY: Dose = { name: '', dose: '', remind: null };
const paracetamol: Dose = { name: 'Paracetamol', dose: '2.5 ml', remind: '6h' };
const vitamin: Dose = { name: 'Vitamin D', dose: '1 drop', remind: 'daily' };
const latest = [paracetamol, vitamin];
const tapped = chosenDose(latest, EMPTY, 'Paracetamol');

test("a filled-in dose leaves with its name, also after a partner's dose has arrived", () => {
  const synced: Dose[] = [{ ...paracetamol, dose: '2 ml', remind: null }, vitamin];
  expect(chosenDose(synced, tapped, 'Vitamin D')).toMatchObject(vitamin);
  expect(namedDose(synced, tapped, 'Ibuprofen')).toMatchObject({ dose: '', remind: null });
});

test("another baby's form has that baby's dose, unless one was typed", () => {
  const theirs: Dose[] = [{ ...paracetamol, dose: '5 ml', remind: null }];
  expect(namedDose(theirs, tapped, 'Paracetamol')).toMatchObject(theirs[0]);
  const typed = { ...namedDose(latest, EMPTY, 'Paracetamol'), dose: '2.5 ml' };
  expect(namedDose(theirs, typed, 'Paracetamol')).toMatchObject({ dose: '2.5 ml', remind: null });
});

test("a No ends its own medicine's reminder, and no other's", () => {
  const refused = { ...tapped, remind: null };
  expect(namedDose(latest, refused, 'paracetamol ').remind).toBeNull();
  expect(namedDose(latest, refused, 'Vitamin D')).toMatchObject({ dose: '', remind: 'daily' });
});

test("a dose for both ends a sibling's reminder only by a No that was chosen", () => {
  const without = { ...vitamin, remind: null };
  expect(siblingsReminder([without], [vitamin], without)).toBe('daily');
  expect(siblingsReminder([vitamin], [vitamin], without)).toBeNull();
  expect(siblingsReminder([vitamin], [], vitamin)).toBe('daily');
});
