import { createStore } from 'zustand';
import type { Clock } from '../services/clock';
import type { Tone } from '../theme/themes';

const TOAST_MS = 4500;

interface ToastMessage {
  text: string;
  tone: Tone;
  action?: { label: string; run: () => void };
  /** Stays until it is dismissed or replaced, for news that an instructor watching the road must not miss. */
  stays?: boolean;
}

export interface ToastState {
  toast: ToastMessage | null;
  show: (toast: ToastMessage) => void;
  dismiss: () => void;
}

export function createToastStore(clock: Clock) {
  let cancelTimer: (() => void) | undefined;
  return createStore<ToastState>((set) => {
    function replace(toast: ToastMessage | null) {
      cancelTimer?.();
      cancelTimer = toast && !toast.stays ? clock.after(TOAST_MS, () => replace(null)) : undefined;
      set({ toast });
    }
    return { toast: null, show: replace, dismiss: () => replace(null) };
  });
}
