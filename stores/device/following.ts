import { createContext, use, useCallback, useSyncExternalStore, type RefObject } from 'react';

// Every screen behind the open one stays mounted. Drawing them all at each step of a write would
// take longer than the write.

/** Whether the screen around a component is behind another. A ref, so that asking costs no redraw. */
export const IsBehindContext = createContext<RefObject<boolean>>({ current: false });

const QUIET_MS = 600;

const heldRedraws = new Map<() => void, RefObject<boolean>>();
let lastHeldAt = 0;
let timer: ReturnType<typeof setTimeout> | undefined;

function catchUp(isDue: (isBehind: boolean) => boolean): void {
  for (const [redraw, isBehind] of heldRedraws) {
    if (isDue(isBehind.current) && heldRedraws.delete(redraw)) redraw();
  }
}

/** For when a screen comes to the front, before it is shown. */
export const catchUpInFront = (): void => catchUp((isBehind) => !isBehind);

function catchUpOnceQuiet(): void {
  const waitMs = lastHeldAt + QUIET_MS - performance.now();
  timer = waitMs > 0 ? setTimeout(catchUpOnceQuiet, waitMs) : undefined;
  if (timer === undefined) catchUp(() => true);
}

function hold(redraw: () => void, isBehind: RefObject<boolean>): void {
  heldRedraws.set(redraw, isBehind);
  lastHeldAt = performance.now();
  timer ??= setTimeout(catchUpOnceQuiet, QUIET_MS);
}

interface Followed<State> {
  subscribe: (listener: () => void) => () => void;
  getState: () => State;
}

/** A part of a store. A screen that is behind another gets a change once things have gone quiet. */
export function useFollowed<State, Part>(store: Followed<State>, partOf: (state: State) => Part): Part {
  const isBehind = use(IsBehindContext);
  const subscribe = useCallback(
    (redraw: () => void) => {
      const unsubscribe = store.subscribe(() => (isBehind.current ? hold(redraw, isBehind) : redraw()));
      return () => {
        unsubscribe();
        heldRedraws.delete(redraw);
      };
    },
    [store, isBehind],
  );
  return useSyncExternalStore(subscribe, () => partOf(store.getState()));
}
