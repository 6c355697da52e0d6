import { expect, test } from 'vitest';
import { parseNumber } from './number';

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
])('%j is 3.45', (typed) => expect(parseNumber(typed, ['kg'])).toEqual({ value: 3.45 }));

test.each([
  ['.5', 0.5],
  [',5', 0.5],
  ['4.', 4],
  ['−2', -2],
])('%j is %d', (typed, value) => expect(parseNumber(typed)).toEqual({ value }));

test.each([
  ['', 'required'],
  ['  ', 'required'],
  ['abc', 'number'],
  ['3.4.5', 'number'],
  ['1,234.5', 'number'],
  ['3 45', 'number'],
  ['1e3', 'number'],
  ['Infinity', 'number'],
  ['7 lb', 'unit'],
])('%j is refused as %s', (typed, code) => expect(parseNumber(typed, ['kg']).problem?.code).toBe(code));
