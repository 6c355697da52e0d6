import { useAction } from '../actions';
import { t } from '../text/i18n';
import { showToast } from '../toasts';

/** `useAction` for work that makes a file, with the message that fits its failure. */
export function useExport<Arguments extends unknown[]>(
  work: (...args: Arguments) => Promise<unknown>,
): [run: (...args: Arguments) => void, busy: boolean] {
  return useAction(async (...args: Arguments) => {
    try {
      await work(...args);
    } catch (error) {
      console.error(error);
      showToast({ message: t('keepsakes.exportFailed'), failed: true });
    }
  });
}
