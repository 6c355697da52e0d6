import { z } from 'zod';
import { defineEntity } from './definition';
import { authorField, dateField, idField, numberField, optional, textField } from './fields';

export const LEDGER_KINDS = ['expense', 'income'] as const;
export const LEDGER_CATEGORIES = [
  'baby goods',
  'medical',
  'outings',
  'food',
  'education',
  'gift money',
  'other',
] as const;

export type LedgerKind = (typeof LEDGER_KINDS)[number];
export type LedgerCategory = (typeof LEDGER_CATEGORIES)[number];

export const LEDGER_AMOUNT = { min: 0.01, max: 999_999.99 } as const;
export const LEDGER_NOTE = { min: 0, max: 200 } as const;

export const ledger = defineEntity({
  schema: z.object({
    familyId: idField,
    kind: z.enum(LEDGER_KINDS),
    amount: numberField(LEDGER_AMOUNT).refine(
      (amount) => Number(amount.toFixed(2)) === amount,
      'must have at most 2 decimals',
    ),
    category: z.enum(LEDGER_CATEGORIES),
    date: dateField,
    note: optional(textField(LEDGER_NOTE), ''),
    authorId: authorField,
  }),
  typedFields: ['note'],
  sortKey: (payload) => payload.date,
  kind: (payload) => payload.kind,
});
