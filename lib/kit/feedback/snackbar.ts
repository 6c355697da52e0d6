import { create } from 'zustand';
import type { Transaction } from '@/lib/core/db/store';
import { playHaptic } from '@/lib/core/device/haptics';
import { currentSession } from '@/lib/core/session/state';
import { t } from '@/lib/kit/text/i18n';

export interface SnackbarContent {
  message: string;
  failed?: boolean;
  action?: { label: string; run(): Promise<unknown> | void };
}

export const useShownSnackbar = create<{ snackbar: SnackbarContent | null }>(() => ({ snackbar: null }));

/** How much of the open screen's bottom is taken by controls that the snackbar must not cover. */
export const useSnackbarClearance = create<{ footer: number; inTabs: boolean }>(() => ({
  footer: 0,
  inTabs: false,
}));

/** Shows a message in the snackbar. */
export function showSnackbar(snackbar: SnackbarContent): void {
  playHaptic(snackbar.failed ? 'refused' : 'done');
  useShownSnackbar.setState({ snackbar });
}

export function hideSnackbar(): void {
  useShownSnackbar.setState({ snackbar: null });
}

/** An earlier Undo would cover part of a form, and could delete the entry from under it. */
export function withdrawOffer(): void {
  if (useShownSnackbar.getState().snackbar?.action) hideSnackbar();
}

/** Says what was done, with a button that makes the write which undoes it. */
export function offerUndo(message: string, undo: (tx: Transaction) => Promise<unknown>): void {
  const { store } = currentSession();
  showSnackbar({ message, action: { label: t('common.undo'), run: () => store.write(undo) } });
}
