import { expect, test } from 'vitest';
import { parseDuration, parseQuantity } from './quantity';

const inKg = (typed) => parseQuantity(typed, 'weight', 'kg');

test.each([
  '3.45',
  '3,45',
  ' 3.45 kg',
  '3.45KG',
  '３．４５',
  '３，４５',
  '3。45',
  '\u200e3.45\u00a0kg',
  '03.450',
  '٣٫٤٥',
  '३.४५',
  '๓.๔๕',
  '3450 g',
  '3,450 g',
  '3 450 grams',
  '3 kg 450 g',
])('%j is 3.45 kg', (typed) => expect(inKg(typed)).toEqual({ value: { value: 3.45, unit: 'kg' } }));

test.each([
  ['.5', 0.5],
  [',5', 0.5],
  ['4.', 4],
  ['−2', -2],
  ['½', 0.5],
  ['4¹⁄₂', 4.5],
  ['4-3/4', 4.75],
])('%j is %d', (typed, value) => expect(inKg(typed).value.value).toBe(value));

test.each([
  ['weight', 'kg', '7 lbs., 8 oz.', 7.5, 'lb'],
  ['weight', 'kg', '7 pounds and 8½ ounces', 7.53125, 'lb'],
  ['weight', 'kg', '120 oz', 7.5, 'lb'],
  ['length', 'cm', `1' 8"`, 20, 'in'],
  ['length', 'in', '0.52 m', 52, 'cm'],
  ['volume', 'ml', '4 fl. oz.', 4, 'floz'],
  ['temperature', 'celsius', '100.4° F', 100.4, 'fahrenheit'],
  ['temperature', 'fahrenheit', '100.4°', 100.4, 'fahrenheit'],
] as const)('%s in %s: %j is %d %s', (measure, usual, typed, value, unit) => {
  expect(parseQuantity(typed, measure, usual)).toEqual({ value: { value, unit } });
});

test.each([
  ['', 'required'],
  ['  ', 'required'],
  ['abc', 'number'],
  ['3.4.5', 'number'],
  ['1,234.5', 'number'],
  ['3 45', 'number'],
  ['3 450 g 2', 'number'],
  ['3 kg 5', 'number'],
  ['3 kg 8 oz', 'number'],
  ['8 oz 7 lb', 'number'],
  ['3-4', 'number'],
  ['41/2', 'number'],
  ['1/0', 'number'],
  ['1e3', 'number'],
  ['Infinity', 'number'],
  ['7 lb 1/2', 'number'],
  ['7 cm', 'unit'],
  ['7 lb 16 oz', 'parts'],
  ['7.5 lb 8 oz', 'parts'],
])('%j is refused as %s', (typed, code) => expect(inKg(typed).problem?.code).toBe(code));

test.each([
  ['7:30', 450],
  ['1 h 5 min', 3900],
  ['1h05', 3900],
  ['1:05:00', 3900],
  ['7,5', 450],
  ['7½ minutes', 450],
  ['7m 30s', 450],
  ['٧:٣٠', 450],
  ['half an hour', 1800],
])('%j lasts %d seconds', (typed, value) => expect(parseDuration(typed)).toEqual({ value }));

test.each([
  ['7:75', 'parts'],
  ['7:3', 'duration'],
  ['7 30', 'duration'],
  ['1 h 1/2', 'duration'],
  ['7 ml', 'duration'],
])('the length %j is refused as %s', (typed, code) => expect(parseDuration(typed).problem?.code).toBe(code));
