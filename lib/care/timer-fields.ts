import { useRef, useState } from 'react';
import type { Timer } from '@/domain/care/timers';
import type { Problem } from '@/domain/input/parsed';
import { useSession } from '@/lib/core/session/state';
import { attempt } from '@/lib/kit/feedback/actions';
import { useProblems } from '@/lib/kit/forms/field-problems';
import { noteTimer } from './timer-notes';
import { correctTimer, type Correction } from './timers';

/** `before` is the timer as it was when the user began on the field, so that each key replaces the last. */
export interface FieldRules<Typed> {
  correction(typed: Typed, before: Timer): Correction;
  /** Takes back the keys that led up to text which is refused. */
  putBack(before: Timer): Correction;
}

export interface CorrectedField<Typed> {
  /** What the user is typing. Without it, the field follows the timer. */
  held: Typed | undefined;
  problem: Problem | undefined;
  focus(shown: Typed): void;
  change(typed: Typed): void;
  /** A correction by a button, which replaces what was typed. */
  apply(correction: Correction): void;
  /** Shows the problem of what was typed, or else lets go of it. Returns whether it was right. */
  finish(): boolean;
}

/** A field of a running timer. Text that can be read applies at once, and a problem waits until the field is left. */
export function useCorrectedField<Typed>(timer: Timer, rules: FieldRules<Typed>): CorrectedField<Typed> {
  const { store } = useSession();
  const [held, hold] = useState<Typed>();
  const { problems, show, clear } = useProblems<'field'>();
  const edit = useRef<{ before?: Timer; refused?: Correction; focused?: boolean }>({});

  const write = (correction: Correction): void =>
    void attempt(() => store.write((tx) => correctTimer(tx, timer, correction)));

  function finish(): boolean {
    const { before, refused } = edit.current;
    // A change to another field may have made room for it since.
    const problem = refused?.(timer, store.now()).problem;
    edit.current = problem ? { before, refused } : {};
    if (problem) {
      show({ field: problem });
      return false;
    }
    if (refused) write(refused);
    hold(undefined);
    clear(problems);
    return true;
  }

  return {
    held,
    problem: problems.field,
    finish,
    focus(shown) {
      edit.current.focused = true;
      hold(shown);
    },
    change(typed) {
      const { before = timer, focused } = edit.current;
      const correction = rules.correction(typed, before);
      const refused = correction(timer, store.now()).problem && correction;
      edit.current = { before, refused, focused };
      hold(typed);
      clear(problems);
      write(refused ? rules.putBack(before) : correction);
      if (!focused) finish();
    },
    apply(correction) {
      const { problem } = correction(timer, store.now());
      edit.current = { focused: edit.current.focused };
      hold(undefined);
      if (problem) return show({ field: problem });
      clear(problems);
      write(correction);
    },
  };
}

interface Typing {
  text: string;
  /** What the stored note may still read while it catches up. */
  earlier: string[];
  stored?: boolean;
}

/** A running timer's note, stored at each key. It follows the other phones whenever no key is on its way. */
export function useTimerNote(timer: Timer): [note: string, change: (note: string) => void] {
  const { store } = useSession();
  const [typing, setTyping] = useState<Typing>();
  if (typing?.stored && (timer.note === typing.text || !typing.earlier.includes(timer.note)))
    setTyping(undefined);
  const note = typing?.text ?? timer.note;

  function change(text: string): void {
    const typed = { text, earlier: [...(typing?.earlier ?? []), note] };
    setTyping(typed);
    void attempt(async () => {
      await store.write((tx) => noteTimer(tx, { ...timer, note }, text));
      setTyping((latest) => (latest === typed ? { ...typed, stored: true } : latest));
    });
  }

  return [note, change];
}
