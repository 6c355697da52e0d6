import { useRef, useState } from 'react';
import { callProblem } from '@/lib/core/api/trouble';
import { formatProblem } from '@/lib/kit/text/format';
import { t } from '@/lib/kit/text/i18n';
import { showSnackbar } from './snackbar';

/** `useAction` for a button whose work needs the server: a failure shows in the snackbar, with its cause. */
export function useCall<Arguments extends unknown[]>(
  work: (...args: Arguments) => Promise<unknown>,
): [run: (...args: Arguments) => void, busy: boolean] {
  return useAction((...args: Arguments) =>
    work(...args).catch((error) =>
      showSnackbar({ message: formatProblem(callProblem(error)), failed: true }),
    ),
  );
}

/** Runs a write, and tells the user if it fails. */
export async function attempt(work: () => Promise<unknown> | void): Promise<void> {
  try {
    await work();
  } catch (error) {
    console.error(error);
    showSnackbar({ message: t('common.saveFailed'), failed: true });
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
