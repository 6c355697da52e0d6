import { addDays, addMonths, type CalendarDate } from '../calendar';
import type { PayloadOf } from '../entities';
import { LEDGER_NOTE, type LedgerCategory, type LedgerKind } from '../entities/ledger';
import { parsePastDate } from '../input/date';
import { parseChoice, parseForm, type ParsedForm } from '../input/parsed';
import { parseText } from '../input/text';
import { parseMoney } from './amount';

export type LedgerDetails = Omit<PayloadOf<'ledger'>, 'familyId' | 'authorId'>;

export interface TypedLedger {
  kind: LedgerKind;
  amount: string;
  category: LedgerCategory | null;
  date: string;
  note: string;
}

/** An entry begun from an earlier month starts on that month's last day. */
export function blankLedger(month: CalendarDate, today: CalendarDate): TypedLedger {
  const lastDay = addDays(addMonths(month, 1), -1);
  return { kind: 'expense', amount: '', category: null, date: lastDay < today ? lastDay : today, note: '' };
}

export function typedLedger({ kind, amount, category, date, note }: LedgerDetails): TypedLedger {
  return { kind, amount: amount.toFixed(2), category, date, note };
}

/** `storedDate` stays valid even if it is still tomorrow here, as for an entry from a zone further east. */
export function parseLedger(
  typed: TypedLedger,
  today: CalendarDate,
  storedDate?: CalendarDate,
  thousandsMark?: string | null,
): ParsedForm<LedgerDetails> {
  return parseForm<LedgerDetails>({
    kind: { value: typed.kind },
    amount: parseMoney(typed.amount, thousandsMark),
    category: parseChoice(typed.category),
    date: typed.date === storedDate ? { value: storedDate } : parsePastDate(typed.date, today),
    note: parseText(typed.note, LEDGER_NOTE),
  });
}
