import { createContext, use, useCallback, useSyncExternalStore } from 'react';

// Every screen behind the open one stays mounted. Drawing them all at each step of a write would
// take longer than the write.

/** True in a screen or tab behind the open one, and beneath the lock. */
export const OutOfViewContext = createContext(false);

const QUIET_MS = 600;

const heldRedraws = new Set<() => void>();
let lastHeldAt = 0;

function catchUpOnceQuiet(): void {
  const waitMs = lastHeldAt + QUIET_MS - performance.now();
  if (waitMs > 0) return void setTimeout(catchUpOnceQuiet, waitMs);
  for (const redraw of heldRedraws) redraw();
  heldRedraws.clear();
}

function hold(redraw: () => void): void {
  if (heldRedraws.size === 0) setTimeout(catchUpOnceQuiet, QUIET_MS);
  heldRedraws.add(redraw);
  lastHeldAt = performance.now();
}

interface Followed<State> {
  subscribe: (listener: () => void) => () => void;
  getState: () => State;
}

/** A part of a store. Out of view, it follows once things have gone quiet, or as its screen comes back. */
export function useFollowed<State, Part>(store: Followed<State>, partOf: (state: State) => Part): Part {
  const isOutOfView = use(OutOfViewContext);
  const subscribe = useCallback(
    (redraw: () => void) => store.subscribe(isOutOfView ? () => hold(redraw) : redraw),
    [store, isOutOfView],
  );
  return useSyncExternalStore(subscribe, () => partOf(store.getState()));
}
