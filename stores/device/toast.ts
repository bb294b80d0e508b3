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
  /** How many dialogs and sheets are open. */
  overlays: number;
}

export const useToast = create<Toasts>(() => ({ toasts: [], overlays: 0 }));

let lastId = 0;

export function showToast(message: string, options: ToastOptions = {}): void {
  const id = ++lastId;
  useToast.setState(({ toasts }) => ({
    toasts: [
      ...toasts.filter((toast) => (toast.tone ?? options.tone) === 'danger' && toast.message !== message),
      { ...options, id, message },
    ],
  }));
}

export const hideToast = (id: number): void =>
  useToast.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));

export const hidePassingToast = (): void =>
  useToast.setState(({ toasts }) => ({ toasts: toasts.filter(({ tone }) => tone === 'danger') }));

/** For when a dialog or sheet opens, whose buttons a message would cover. Gives what to call when it closes. */
export function makeWayForOverlay(): () => void {
  hidePassingToast();
  useToast.setState(({ overlays }) => ({ overlays: overlays + 1 }));
  return () => useToast.setState(({ overlays }) => ({ overlays: overlays - 1 }));
}
