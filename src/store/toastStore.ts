import { createStore } from 'zustand/vanilla';

import type { CancelTimer, Clock } from '@/src/utils/clock';

const TOAST_DURATION_MS = { success: 3000, danger: 6000 };

export interface Toast {
  tone: 'success' | 'danger';
  message: string;
}

interface ToastState {
  toast: Toast | null;
  showToast(toast: Toast): void;
}

export function createToastStore(clock: Clock) {
  let cancelTimer: CancelTimer | undefined;
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast(toast) {
      cancelTimer?.();
      cancelTimer = clock.startTimer(() => set({ toast: null }), TOAST_DURATION_MS[toast.tone]);
      set({ toast });
    },
  }));
}
