import { useAction } from '../actions';
import { formatProblem } from '../text/format';
import { showToast } from '../toasts';
import { callProblem } from './problems';

/** `useAction` for a button whose work needs the server: a failure shows in the snackbar, with its cause. */
export function useCall<Arguments extends unknown[]>(
  work: (...args: Arguments) => Promise<unknown>,
): [run: (...args: Arguments) => void, busy: boolean] {
  return useAction((...args: Arguments) =>
    work(...args).catch((error) => showToast({ message: formatProblem(callProblem(error)), failed: true })),
  );
}
