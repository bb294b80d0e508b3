import { useEffect, useRef, useState } from 'react';
import { checkConnection, type ConnectionCheck, type Findings } from '@/services/connection/check';
import type { Endpoint } from '@/services/headscale/http';
import { buzz } from '@/stores/device/feedback';

export interface Checker {
  check: ConnectionCheck | null;
  /** Gives nothing when the check fails or is cancelled. */
  start: (endpoint: Endpoint) => Promise<Findings | undefined>;
  /** Stops a check that is running, and clears the list. */
  reset: () => void;
}

export function useConnectionCheck(): Checker {
  const [check, setCheck] = useState<ConnectionCheck | null>(null);
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function start(endpoint: Endpoint): Promise<Findings | undefined> {
    running.current = new AbortController();
    const { signal } = running.current;
    const result = await checkConnection(
      endpoint,
      signal,
      (progress) => !signal.aborted && setCheck(progress),
    ).catch((error: unknown) => (signal.aborted ? null : Promise.reject(error)));
    if (!result || signal.aborted) return undefined;
    setCheck(result);
    buzz(result.findings ? 'success' : 'failure');
    return result.findings;
  }

  function reset(): void {
    running.current?.abort();
    setCheck(null);
  }

  return { check, start, reset };
}
