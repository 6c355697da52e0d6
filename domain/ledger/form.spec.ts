import { expect, test } from 'vitest';
import { blankLedger, parseLedger, typedLedger } from './form';
import { linkedMonth } from './month';

const TODAY = '2024-03-06';
const entry = { kind: 'income', amount: 1.2, category: 'other', date: '2024-03-07', note: 'Hi' } as const;

test('a new entry starts on today, or on the last day of the earlier month that it was begun from', () => {
  const dateFor = (link) => blankLedger(linkedMonth(link, TODAY), TODAY).date;
  expect(dateFor('2024-02-01')).toBe('2024-02-29');
  expect(['2024-03-01', '2024-04-01', 'nonsense', undefined].map(dateFor)).toEqual(Array(4).fill(TODAY));
});

test('tomorrow is refused, unless the entry came with it from a zone further east', () => {
  expect(parseLedger(typedLedger(entry), TODAY).problems).toEqual({ date: { code: 'dateFuture' } });
  expect(parseLedger(typedLedger(entry), TODAY, entry.date).values).toEqual(entry);
});
