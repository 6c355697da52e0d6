import { expect, test } from 'vitest';
import { parseBaby } from './baby-form';

const born = (birthDate) => ({ name: ' Mia ', sex: 'girl' as const, birthDate });

test('a birth date may not be after today', () => {
  expect(parseBaby(born('2024-03-06'), '2024-03-06').values).toMatchObject({ name: 'Mia' });
  expect(parseBaby(born('2024-03-07'), '2024-03-06').problems).toEqual({ birthDate: { code: 'dateFuture' } });
});

test('a relative who is still on the day before the birth can edit the baby', () => {
  expect(parseBaby(born('2024-03-07'), '2024-03-06', '2024-03-07').problems).toBeUndefined();
  expect(parseBaby(born('2024-03-08'), '2024-03-06', '2024-03-07').problems).toBeDefined();
});
