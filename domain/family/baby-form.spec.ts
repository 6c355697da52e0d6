import { expect, test } from 'vitest';
import { isSameName, parseBaby } from './baby-form';

const born = (birthDate, dueDate = '') => ({
  name: ' Mia ',
  sex: 'girl' as const,
  born: true,
  birthDate,
  dueDate,
});

test('a birth date may not be after today', () => {
  expect(parseBaby(born('2024-03-06'), '2024-03-06').values).toMatchObject({ name: 'Mia' });
  expect(parseBaby(born('2024-03-07'), '2024-03-06').problems).toEqual({ birthDate: { code: 'dateFuture' } });
});

test('a relative who is still on the day before the birth can edit the baby', () => {
  const stored = { born: true, birthDate: '2024-03-07', dueDate: null };
  expect(parseBaby(born('2024-03-07'), '2024-03-06', stored).problems).toBeUndefined();
  expect(parseBaby(born('2024-03-08'), '2024-03-06', stored).problems).toBeDefined();
});

const expected = (dueDate) => ({ name: 'Bean', sex: null, born: false, birthDate: '', dueDate });

test('an expected baby needs no sex, and has the due date for a birth date', () => {
  expect(parseBaby(expected('26 April 2025'), '2025-01-01').values).toEqual({
    name: 'Bean',
    sex: null,
    born: false,
    birthDate: '2025-04-26',
    dueDate: '2025-04-26',
  });
  expect(parseBaby({ ...born('2025-01-01'), sex: null }, '2025-01-01').problems).toHaveProperty('sex');
});

test.each([
  ['2025-10-28', undefined],
  ['2025-10-29', 'birth.problems.tooFar'],
  ['2024-12-18', undefined],
  ['2024-04-26', 'birth.problems.longPast'],
])('on 2025-01-01, a baby who is due on %s gets the message %s', (dueDate, code) =>
  expect(parseBaby(expected(dueDate), '2025-01-01').problems?.dueDate.code).toBe(code),
);

test('a baby who is long overdue can still be renamed, and stays unborn', () => {
  const stored = { born: false, birthDate: '2024-04-26', dueDate: '2024-04-26' };
  expect(parseBaby(expected('2024-04-26'), '2025-01-01', stored).values).toMatchObject(stored);
});

test.each([
  ['2025-07-19', undefined],
  ['2025-07-20', 'birth.problems.tooEarly'],
  ['2025-02-15', undefined],
  ['2024-04-26', 'birth.problems.tooLate'],
])('a baby born on 2025-03-01 and due on %s gets the message %s', (dueDate, code) =>
  expect(parseBaby(born('2025-03-01', dueDate), '2025-03-02').problems?.dueDate.code).toBe(code),
);

test.each([
  [' zoe  ann ', 'Zoë-Ann 🌸', true],
  ['👶', '👶', true],
  ['', '👶', false],
  ['Mi', 'Mia', false],
  ['Baby 1', 'Baby 2', false],
  ['小明', '小红', false],
])('takes %j for the name %j: %s', (typed, name, same) => expect(isSameName(typed, name)).toBe(same));
