import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { ledger } from '../entities/ledger';
import { centsOf, parseMoney } from './amount';

test.each([
  ['1,234.50', 1234.5],
  ['1.234,50', 1234.5],
  ['12,5', 12.5],
  [' 1\u00a0234,5 ', 1234.5],
  ["1'234.50", 1234.5],
  ['1,23,456.78', 123456.78],
  ['25 000', 25000],
  ['１２３４．５０', 1234.5],
  ['١٬٢٣٤٫٥٠', 1234.5],
  ['$1200', 1200],
  ['R$ 12,50', 12.5],
  ['12,50 €', 12.5],
  ['CHF 12.', 12],
  ['￥300', 300],
  ['300元', 300],
  ['.5', 0.5],
  ['0.01', 0.01],
  ['999,999.99', 999999.99],
])('%s is %d', (typed, value) => {
  expect(parseMoney(typed)).toEqual({ value });
});

test.each([
  ['  ', 'required'],
  ['1,234', 'ambiguous'],
  ['€25.000', 'ambiguous'],
  ['0.125', 'decimals'],
  ['1234.567', 'decimals'],
  ['1,234.567', 'decimals'],
  ['0', 'range'],
  ['1000000', 'range'],
  ['1.000.000', 'range'],
  ['-5', 'negative'],
  ['−$5', 'negative'],
  ['1,2,3', 'amount'],
  ['1.234.50', 'amount'],
  ['12,34.50', 'amount'],
  ['12 50', 'amount'],
  ['12k', 'amount'],
  ['50¢', 'amount'],
  ['1.2E+03', 'amount'],
  ['about 12', 'amount'],
  ['$', 'amount'],
  ['.', 'amount'],
])('%s is refused as %s', (typed, cause) => {
  expect(parseMoney(typed).problem?.code.split('.').pop()).toBe(cause);
});

test('an ambiguous amount is answered with both readings', () => {
  expect(parseMoney('1,200', '.').problem.offers).toEqual(['1200', '1,20']);
});

test("thousands are read where the phone's region writes them so", () => {
  expect([parseMoney('1,000', ','), parseMoney('1.000', '.')]).toEqual([{ value: 1000 }, { value: 1000 }]);
});

test('every amount, as eight countries write it, is read to the cent and may be stored', () => {
  const locales = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'pt-BR', 'zh-CN', 'sv-SE'];
  const formats = locales.map(
    (locale) => new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' }),
  );
  const entry = { familyId: crypto.randomUUID(), kind: 'expense', category: 'food', date: '2024-03-06' };
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 99_999_999 }), fc.constantFrom(...formats), (cents, format) => {
      const { value } = parseMoney(format.format(cents / 100));
      expect(centsOf(ledger.schema.parse({ ...entry, amount: value }).amount)).toBe(cents);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
