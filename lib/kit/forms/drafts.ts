import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import type { CalendarDate } from '@/domain/calendar';
import {
  acknowledge,
  contestedFields,
  draftFrom,
  openedOf,
  touch,
  type Draft,
  type FieldOf,
  type FormShape,
} from '@/domain/drafts';
import type { Problems } from '@/domain/input/parsed';
import type { Transaction } from '@/lib/core/db/store';
import { currentSession } from '@/lib/core/session/state';
import { offerUndo } from '@/lib/kit/feedback/snackbar';
import { today } from '@/lib/kit/live/clock';
import { listsCaughtUp } from '@/lib/kit/live/queries';
import { t } from '@/lib/kit/text/i18n';
import {
  isWorthKeeping,
  putDraft,
  readDraft,
  showDraft,
  storeDraft,
  watchDrafts,
  type FormPlace,
  type StoredDraft,
} from './draft-store';
import { useProblems } from './field-problems';
import { bringBack, discardDraft } from './recently-deleted';

export interface FormSpec<Values, Saved> extends FormShape<Values, Saved>, FormPlace {
  /** Starts with the entity's name, and holds the id of the entry or else of the baby. */
  key: string;
}

/** Fields to change, or a function that gives them from the values as they are by then. */
export type Changes<Values> = Partial<Values> | ((current: Values) => Partial<Values>);

export interface FormDraft<Values, Saved = unknown> {
  values: Values;
  touched: Partial<Values>;
  /** What the fields would show without the draft. */
  untouched: Values;
  /** The entry as the user knows it, for `editEntry`. */
  opened: Saved | undefined;
  /** The touched fields that someone else has changed too. */
  contested: FieldOf<Values>[];
  /** The form opened with what was typed on an earlier visit. */
  restored: boolean;
  begun?: CalendarDate;
  problems: Problems<string>;
  refuse(problems: Problems<string>): void;
  /** Takes away the problems of these fields, and of `mended`. May be called after the form has closed. */
  update(changes: Changes<Values>, mended?: string[]): void;
  /** The user has seen the other version of these fields. */
  acknowledge(fields: FieldOf<Values>[]): void;
  /** Empties the form. What it held goes to Recently deleted. */
  startOver(): Promise<void>;
  /** Hands a new entry's draft to another baby's form, unless that has its own. */
  carryTo(babyId: string): void;
  /**
   * Runs the write that saves the form, and forgets the draft in the same transaction.
   * Unless it fails, the form stays as it is until `reopen`.
   */
  commit<Result>(save: (tx: Transaction) => Promise<Result>): Promise<Result>;
  /** Starts on the next entry after a commit. */
  reopen(changes: Partial<Values>): void;
}

/** A form's values and problems. What was touched survives leaving the form and losing the app. */
export function useDraft<Values extends object, Saved>(
  spec: FormSpec<Values, Saved>,
): FormDraft<Values, Saved> {
  const { key, href, babyId } = spec;
  const committed = useRef<StoredDraft>(undefined);
  const stored = useSyncExternalStore(watchDrafts, () => committed.current ?? readDraft(key));
  const draft = draftFrom(stored, spec);
  const [restored, setRestored] = useState(draft.content.length > 0);
  const { problems, show, clear } = useProblems<string>();
  const untouched = spec.typed(spec.entry);

  const latest = (): Draft<Values, Saved> => draftFrom(readDraft(key), spec);
  const placed = (next: Draft<Values, Saved>): StoredDraft => ({ ...next, href, babyId }) as StoredDraft;

  useEffect(
    () => () => {
      if (!isWorthKeeping(readDraft(key))) showDraft(key, undefined);
    },
    [key],
  );

  function update(changes: Changes<Values>, mended: string[] = []): void {
    // A late key would bring back a draft of what has just been saved.
    if (committed.current) return;
    const before = latest();
    const changed = typeof changes === 'function' ? changes({ ...untouched, ...before.touched }) : changes;
    putDraft(key, placed(touch(before, changed, spec, today())));
    clear({ ...changed, ...Object.fromEntries(mended.map((field) => [field, true])) });
  }

  async function startOver(): Promise<void> {
    const id = await discardDraft(key, placed(latest()));
    setRestored(false);
    clear(problems);
    if (!id) return;
    offerUndo(t('common.draft.discarded'), async (tx) => {
      await bringBack(tx, id);
      setRestored(true);
    });
  }

  function carryTo(otherId: string): void {
    const target = babyId ? key.replace(babyId, otherId) : key;
    if (target === key || draftFrom(readDraft(target), spec).content.length > 0) return;
    putDraft(target, { ...placed(latest()), babyId: otherId });
    putDraft(key, undefined);
  }

  async function commit<Result>(save: (tx: Transaction) => Promise<Result>): Promise<Result> {
    const saving = readDraft(key);
    // Without `opened`, the form cannot take its own save for someone else's change.
    committed.current = saving && !spec.entry ? saving : { ...placed(latest()), opened: undefined };
    const result = await currentSession()
      .store.write(async (tx) => {
        if (isWorthKeeping(saving)) await storeDraft(tx, key, undefined);
        return save(tx);
      })
      .catch((error: unknown) => {
        committed.current = undefined;
        showDraft(key, saving);
        throw error;
      });
    showDraft(key, undefined);
    await listsCaughtUp();
    return result;
  }

  return {
    values: { ...untouched, ...draft.touched },
    touched: draft.touched,
    untouched,
    opened: openedOf(draft, spec),
    contested: contestedFields(draft, spec),
    restored,
    begun: draft.begun,
    problems,
    refuse: show,
    update,
    acknowledge: (fields) => putDraft(key, placed(acknowledge(latest(), fields, spec))),
    startOver,
    carryTo,
    commit,
    reopen(changes) {
      committed.current = undefined;
      setRestored(false);
      update(changes);
    },
  };
}
