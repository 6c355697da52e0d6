import { getLocales } from 'expo-localization';
import { sharePdf } from '@/lib/core/device/share';
import { useAction } from '@/lib/kit/feedback/actions';
import { showSnackbar } from '@/lib/kit/feedback/snackbar';
import { t } from '@/lib/kit/text/i18n';
import { PAGE_MARGIN, pageSource, paperOf, type Printable } from './page';

/** `useAction` for work that makes a file, with the message that fits its failure. */
export function useExport<Arguments extends unknown[]>(
  work: (...args: Arguments) => Promise<unknown>,
): [run: (...args: Arguments) => void, busy: boolean] {
  return useAction(async (...args: Arguments) => {
    try {
      await work(...args);
    } catch (error) {
      console.error(error);
      showSnackbar({ message: t('keepsakes.exportFailed'), failed: true });
    }
  });
}

/** Shares it as a PDF, on the paper of the phone's region. */
export function shareDocument(printable: Printable): Promise<void> {
  const paper = paperOf(getLocales()[0].regionCode);
  const html = (margin: number): string => pageSource(printable, paper, margin);
  return sharePdf({ title: printable.title, paper, margin: PAGE_MARGIN, html });
}
