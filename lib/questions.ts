import { create } from 'zustand';
import { t } from './text/i18n';

export interface Question<Answer> {
  title: string;
  message?: string;
  /** Cancel is always added. */
  choices: { label: string; answer: Answer; destructive?: boolean }[];
}

interface OpenQuestion extends Question<unknown> {
  settle(answer: unknown): void;
}

export const useQuestion = create<{ question: OpenQuestion | null }>(() => ({ question: null }));

/** Shows the app's dialog. Resolves with the chosen answer, or undefined on Cancel. */
export function ask<const Answer>(question: Question<Answer>): Promise<Answer | undefined> {
  useQuestion.getState().question?.settle(undefined);
  return new Promise((resolve) => {
    const settle = (answer: unknown): void => {
      useQuestion.setState({ question: null });
      resolve(answer as Answer | undefined);
    };
    useQuestion.setState({ question: { ...question, settle } });
  });
}

export async function confirmDestroying(
  title: string,
  message?: string,
  label: string = t('common.delete'),
): Promise<boolean> {
  return (await ask({ title, message, choices: [{ label, answer: true, destructive: true }] })) === true;
}
