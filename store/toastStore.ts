import { createStore, type StoreApi } from 'zustand/vanilla';

interface Toast {
  message: string;
  kind: 'info' | 'success' | 'error';
}

interface ToastState {
  toast: Toast | null;
  showToast(message: string, kind?: Toast['kind']): void;
  hideToast(): void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (message, kind = 'info') => set({ toast: { message, kind } }),
    hideToast: () => set({ toast: null }),
  }));
}
