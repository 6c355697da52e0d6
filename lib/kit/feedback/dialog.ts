import { create } from 'zustand';
import { t } from '@/lib/kit/text/i18n';

export interface DialogContent<Answer> {
  title: string;
  message?: string;
  /** Cancel is always added. */
  choices: { label: string; answer: Answer; destructive?: boolean }[];
}

interface OpenDialog extends DialogContent<unknown> {
  settle(answer: unknown): void;
}

export const useOpenDialog = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

/** Shows the app's dialog. Resolves with the chosen answer, or undefined on Cancel. */
export function ask<const Answer>(dialog: DialogContent<Answer>): Promise<Answer | undefined> {
  useOpenDialog.getState().dialog?.settle(undefined);
  return new Promise((resolve) => {
    const settle = (answer: unknown): void => {
      useOpenDialog.setState({ dialog: null });
      resolve(answer as Answer | undefined);
    };
    useOpenDialog.setState({ dialog: { ...dialog, settle } });
  });
}

export async function confirmDestroying(
  title: string,
  message?: string,
  label: string = t('common.delete'),
): Promise<boolean> {
  return (await ask({ title, message, choices: [{ label, answer: true, destructive: true }] })) === true;
}
