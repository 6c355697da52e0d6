import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { readValues, writeValue } from '@/lib/core/db/key-values';
import type { Transaction } from '@/lib/core/db/store';
import { currentSession, type Session } from '@/lib/core/session/state';
import { listsCaughtUp } from '@/lib/kit/live/queries';

const PREFIX = 'family.draft.';

// Held in memory too, so that a form has its draft at its first render.
let drafts: Record<string, unknown> = {};

/** Fields to change, or a function that gives them from the values as they are by then. */
export type Changes<Values> = Partial<Values> | ((current: Values) => Partial<Values>);

// The form last opened on each draft has its newest values, so work that outlasts an earlier form ends there.
const lastOpened = new Map<string, unknown>();

function startFrom(stored: Record<string, unknown>): void {
  drafts = stored;
  lastOpened.clear();
}

export async function loadDrafts({ store }: Session): Promise<void> {
  startFrom(await store.read((db) => readValues(db, PREFIX)));
  store.subscribe((topics) => {
    if (topics.has('familyCleared')) startFrom({});
  });
}

function persist(key: string): void {
  // The text is still on screen if this fails, and Save reports the same trouble.
  currentSession()
    .store.write((tx) => writeValue(tx, PREFIX + key, drafts[key]))
    .catch(() => undefined);
}

/** Hands the drafts whose keys start with `from` to the same keys under `to`, unless those have drafts of their own. */
export function moveDrafts(from: string, to: string): void {
  for (const key of Object.keys(drafts).filter((key) => key.startsWith(from))) {
    const target = to + key.slice(from.length);
    if (target in drafts) continue;
    drafts[target] = drafts[key];
    delete drafts[key];
    [key, target].forEach(persist);
  }
}

export interface Draft<Values> {
  values: Values;
  /** The form opened with what was typed on an earlier visit. */
  restored: boolean;
  /** May be called after the form has closed, or been opened again. */
  update(changes: Changes<Values>): void;
  /** Forgets the draft and starts again from `values`. */
  reset(values: Values): void;
  /**
   * Runs the write that saves the form, and forgets the draft in the same transaction.
   * Unless it fails, the form takes no more changes until `reset`.
   */
  commit<Result>(save: (tx: Transaction) => Promise<Result>): Promise<Result>;
}

/** A form's values, which survive leaving the form and losing the app. They must be plain JSON. */
export function useDraft<Values extends object>(key: string, initial: () => Values): Draft<Values> {
  const [restored, setRestored] = useState(() => key in drafts);
  const [values, setValues] = useState<Values>(() => ({
    ...initial(),
    ...(drafts[key] as Values | undefined),
  }));
  const latest = useRef(values);
  const isOpen = useRef(false);
  const committed = useRef(false);
  const firstRead = useRef<{ draft: unknown } | null>({ draft: drafts[key] });

  const apply = useCallback(
    (changes: Changes<Values>) => {
      // A late key would bring the draft back with the saved entry's id, and the next entry would replace that one.
      if (committed.current) return;
      const changed = typeof changes === 'function' ? changes(latest.current) : changes;
      drafts[key] = latest.current = { ...latest.current, ...changed };
      setValues(latest.current);
      persist(key);
    },
    [key],
  );

  useLayoutEffect(() => {
    // An earlier form may have written between this one's first render and now.
    if (firstRead.current && key in drafts && drafts[key] !== firstRead.current.draft)
      apply(drafts[key] as Values);
    firstRead.current = null;
    lastOpened.set(key, apply);
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, [key, apply]);

  const update = useCallback(
    (changes: Changes<Values>) => {
      // A child's effect may call this before the one above has run.
      if (isOpen.current || firstRead.current) apply(changes);
      else (lastOpened.get(key) as typeof apply | undefined)?.(changes);
    },
    [key, apply],
  );

  function reset(fresh: Values): void {
    committed.current = false;
    latest.current = fresh;
    setValues(fresh);
    setRestored(false);
    delete drafts[key];
    persist(key);
  }

  async function commit<Result>(save: (tx: Transaction) => Promise<Result>): Promise<Result> {
    committed.current = true;
    const result = await currentSession()
      .store.write(async (tx) => {
        if (key in drafts) await writeValue(tx, PREFIX + key, undefined);
        return save(tx);
      })
      .catch((error: unknown) => {
        committed.current = false;
        throw error;
      });
    delete drafts[key];
    await listsCaughtUp();
    return result;
  }

  return { values, restored, update, reset, commit };
}
