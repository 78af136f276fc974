import { create } from 'zustand';
import { announce } from '@/core/announce';
import { messageOf } from '@/core/format';
import type { Action } from '../Button';

export interface Toast {
  message: string;
  actions?: Action[];
  failed?: boolean;
}

/** Long enough to dry a hand. */
const SHOWN_MS = 12_000;

export const useToast = create<Toast | null>(() => null);

let timer: ReturnType<typeof setTimeout> | undefined;

function spoken({ message, actions }: Toast): string {
  return actions?.length
    ? `${message}. Actions: ${actions.map(({ label }) => label).join(', ')}`
    : message;
}

export function showToast(toast: Toast | null): void {
  clearTimeout(timer);
  useToast.setState(toast, true);
  // Said here, since the bar is drawn afresh on each screen that the keeper goes to.
  if (toast) announce(spoken(toast));
  // A failure stays until it has been seen and dismissed.
  if (toast && !toast.failed) timer = setTimeout(() => showToast(null), SHOWN_MS);
}

/** Runs what a tap started, and shows the reason if it fails. */
export function attempt(work: () => unknown): void {
  void (async () => {
    try {
      await work();
    } catch (error) {
      showToast({ message: messageOf(error), failed: true });
    }
  })();
}
