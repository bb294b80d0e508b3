import { create } from 'zustand';

export interface ToastOptions {
  /** A failure, which stays until it is dismissed. */
  tone?: 'danger';
  action?: { label: string; onPress: () => void };
}

export interface ToastMessage extends ToastOptions {
  id: number;
  message: string;
}

interface Toasts {
  /** Oldest first: every failure not yet dismissed, and the latest other message. */
  toasts: ToastMessage[];
}

export const useToast = create<Toasts>(() => ({ toasts: [] }));

let lastId = 0;

export function showToast(message: string, options: ToastOptions = {}): void {
  const id = ++lastId;
  useToast.setState(({ toasts }) => ({
    toasts: [
      ...toasts.filter((toast) => toast.tone === 'danger' && toast.message !== message),
      { ...options, id, message },
    ],
  }));
}

export const hideToast = (id: number): void =>
  useToast.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));

/** For when a dialog or sheet opens, whose buttons the message would cover. */
export const hidePassingToast = (): void =>
  useToast.setState(({ toasts }) => ({ toasts: toasts.filter(({ tone }) => tone === 'danger') }));
