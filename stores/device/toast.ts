import { create } from 'zustand';

export const useToast = create<{ message: string | null; shown: number }>(() => ({
  message: null,
  shown: 0,
}));

export const showToast = (message: string): void =>
  useToast.setState(({ shown }) => ({ message, shown: shown + 1 }));

export const hideToast = (): void => useToast.setState({ message: null });
