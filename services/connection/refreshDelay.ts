import type { ServerStatus } from '@/types/server';

const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 5 * 60_000;

/**
 * Milliseconds until the next refresh, or false for none. A server that is down is tried less and
 * less often, even with auto-refresh off, so that its banner clears by itself.
 */
export function refreshDelay(
  status: ServerStatus,
  refreshSeconds: number,
  failuresInARow: number,
): number | false {
  // Asking again cannot mend a key, and some proxies ban an address that keeps trying.
  if (status === 'unauthorized') return false;
  if (failuresInARow > 0) return Math.min(FIRST_RETRY_MS * 2 ** (failuresInARow - 1), LONGEST_RETRY_MS);
  return refreshSeconds > 0 && refreshSeconds * 1000;
}
