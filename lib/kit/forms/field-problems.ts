import { useState } from 'react';
import type { Problems } from '@/domain/input/parsed';
import { playHaptic } from '@/lib/core/device/haptics';

export interface FormProblems<Field extends string> {
  problems: Problems<Field>;
  show(problems: Problems<Field>): void;
  /** Takes away the problems of the fields that are being changed. */
  clear(changes: object): void;
}

export function useProblems<Field extends string>(): FormProblems<Field> {
  const [problems, setProblems] = useState<Problems<Field>>({});
  return {
    problems,
    show(found) {
      playHaptic('refused');
      setProblems(found);
    },
    clear: (changes) =>
      setProblems(
        (shown) =>
          Object.fromEntries(
            Object.entries(shown).filter(([field]) => !(field in changes)),
          ) as Problems<Field>,
      ),
  };
}
