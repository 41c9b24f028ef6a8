import { useStore } from 'zustand';

import type { Toast } from '@/src/store/toastStore';

import { useApp } from './useApp';

export function useShowToast(): (toast: Toast) => void {
  return useStore(useApp().toastStore, (state) => state.showToast);
}

export function useVisibleToast(): Toast | null {
  return useStore(useApp().toastStore, (state) => state.toast);
}
