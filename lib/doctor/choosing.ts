import { useState } from 'react';
import type { ParsedForm, Problems } from '@/domain/input/parsed';
import type { Baby } from '@/lib/family/babies';
import { useProblems } from '@/lib/kit/forms/field-problems';
import { useToday } from '@/lib/kit/live/clock';
import { useStored } from '@/lib/kit/live/queries';
import { daysOf, parseDays, type Days, type PeriodChoice } from './period';
import { logStart } from './queries';

type TypedDays = Record<keyof Days, string>;

export interface ChosenPeriod {
  choice: PeriodChoice;
  choose(choice: PeriodChoice): void;
  typed: TypedDays;
  type(changes: Partial<TypedDays>): void;
  problems: Problems<keyof Days>;
  /** Undefined while the typed dates make no period. */
  days: Days | undefined;
  /** The days; or null, after showing what is wrong with them. */
  confirm(): Days | null;
}

export function useChosenPeriod(baby: Baby): ChosenPeriod {
  const today = useToday();
  const start = useStored(['record'], ['logStart', baby], (db) => logStart(db, baby)) ?? baby.birthDate;
  const [choice, setChoice] = useState<PeriodChoice>('week');
  const [edits, setEdits] = useState<Partial<TypedDays>>({});
  const { problems, show, clear } = useProblems<keyof Days>();

  const typed = { ...daysOf('week', start, today), ...edits };
  const parsed: ParsedForm<Days> =
    choice === 'custom' ? parseDays(typed, today) : { values: daysOf(choice, start, today) };
  return {
    choice,
    choose: setChoice,
    typed,
    type(changes) {
      setEdits((earlier) => ({ ...earlier, ...changes }));
      // Either date can mend a period that runs backwards.
      clear(typed);
    },
    problems,
    days: parsed.values,
    confirm() {
      if (parsed.problems) show(parsed.problems);
      return parsed.values ?? null;
    },
  };
}
