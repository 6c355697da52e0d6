import { useRef, useState } from 'react';
import { t } from './text/i18n';
import { showToast } from './toasts';

/** Runs a write, and tells the user if it fails. */
export async function attempt(work: () => Promise<unknown> | void): Promise<void> {
  try {
    await work();
  } catch (error) {
    console.error(error);
    showToast({ message: t('common.saveFailed'), failed: true });
  }
}

/** Makes a button's work run once at a time, however quickly the button is tapped. */
export function useAction<Arguments extends unknown[]>(
  work: (...args: Arguments) => Promise<unknown>,
): [run: (...args: Arguments) => void, busy: boolean] {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(...args: Arguments): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    await attempt(() => work(...args));
    running.current = false;
    setBusy(false);
  }

  return [run, busy];
}
