import { create } from 'zustand';
import { feel } from './device/haptics';

export interface Toast {
  message: string;
  failed?: boolean;
  action?: { label: string; run(): Promise<unknown> | void };
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** How much of the open screen's bottom is taken by controls that the snackbar must not cover. */
export const useToastClearance = create<{ footer: number; inTabs: boolean }>(() => ({
  footer: 0,
  inTabs: false,
}));

/** Shows a message in the snackbar. */
export function showToast(toast: Toast): void {
  feel(toast.failed ? 'refused' : 'done');
  useToast.setState({ toast });
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
