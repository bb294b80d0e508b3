import { useEffect, useState } from 'react';

/** Follows a value one drawn frame behind, so that slow work on it never holds up a screen. Null at first. */
export function useAfterPaint<T>(value: T): T | null {
  const [painted, setPainted] = useState<T | null>(null);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    // A frame's callback runs before that frame is drawn.
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => setPainted(value))));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]);
  return painted;
}

export const useAfterFirstPaint = (): boolean => useAfterPaint(true) ?? false;
