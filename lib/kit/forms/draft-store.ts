import type { Draft } from '@/domain/drafts';
import type { Payload } from '@/domain/entities';
import { readValues, writeValue } from '@/lib/core/db/key-values';
import type { Transaction } from '@/lib/core/db/store';
import { currentSession, type Session } from '@/lib/core/session/state';

export const DRAFTS = 'family.draft.';

/** The way back to a draft's form. */
export interface FormPlace {
  href: string;
  /** The baby of a new entry. */
  babyId?: string;
}

/** One that release 0.1.1 left has none of these parts, and only its form can read it. */
export type StoredDraft = Partial<Draft<Record<string, unknown>, Payload & { id: string }> & FormPlace>;

// Held in memory too, so that a form has its draft at its first render.
let drafts: Record<string, StoredDraft | undefined> = {};
const watchers = new Set<() => void>();

export async function loadDrafts({ store }: Session): Promise<void> {
  drafts = await store.read((db) => readValues<StoredDraft>(db, DRAFTS));
  store.subscribe((topics) => {
    if (topics.has('familyCleared')) drafts = {};
  });
}

export function readDraft(key: string): StoredDraft | undefined {
  return drafts[key];
}

export function watchDrafts(watcher: () => void): () => void {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
}

/** A draft without content lasts only as long as its form is open, and is never stored. */
export function isWorthKeeping(draft: StoredDraft | undefined): draft is StoredDraft {
  return draft !== undefined && draft.content?.length !== 0;
}

/** Changes what forms show, and stores nothing. */
export function showDraft(key: string, draft: StoredDraft | undefined): void {
  drafts[key] = draft;
  watchers.forEach((watcher) => watcher());
}

export function storeDraft(tx: Transaction, key: string, draft: StoredDraft | undefined): Promise<void> {
  return writeValue(tx, DRAFTS + key, isWorthKeeping(draft) ? draft : undefined);
}

export function putDraft(key: string, draft: StoredDraft | undefined): void {
  const concernsStorage = isWorthKeeping(drafts[key]) || isWorthKeeping(draft);
  showDraft(key, draft);
  if (!concernsStorage) return;
  // The text is still on screen if this fails, and Save reports the same trouble.
  currentSession()
    .store.write((tx) => storeDraft(tx, key, drafts[key]))
    .catch(() => undefined);
}
