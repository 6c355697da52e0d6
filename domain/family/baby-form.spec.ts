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
  expect(parseBaby(born('2024-03-07'), '2024-03-06', '2024-03-07').problems).toBeUndefined();
  expect(parseBaby(born('2024-03-08'), '2024-03-06', '2024-03-07').problems).toBeDefined();
});

test.each([
  [' zoe  ann ', 'Zoë-Ann 🌸', true],
  ['👶', '👶', true],
  ['', '👶', false],
  ['Mi', 'Mia', false],
  ['Baby 1', 'Baby 2', false],
  ['小明', '小红', false],
])('takes %j for the name %j: %s', (typed, name, same) => expect(isSameName(typed, name)).toBe(same));
