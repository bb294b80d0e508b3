import { create } from 'zustand';

/** The room that the open screen's action bar takes above the home bar, for toasts to keep clear of. */
export const useBottomBar = create<{ height: number }>(() => ({ height: 0 }));
