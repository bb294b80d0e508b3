import { useEffect, useState } from 'react';

const TICK_MS = 30_000;

/** The time, moving on slowly enough for "5 minutes ago", and never before `notBefore`. */
export function useNow(notBefore: number | null | undefined): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return Math.max(now, notBefore ?? 0);
}
