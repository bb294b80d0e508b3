import type { Cause } from './diagnosis';

const FIRST_RETRY_MS = 2000;
/** Writes are off until a try succeeds, so this is the longest that they stay off for nothing. */
const LONGEST_RETRY_MS = 30_000;

/** Asking again cannot mend a key. A proxy's refusal may pass, but some ban an address that keeps trying. */
const MOST_RETRIES: Partial<Record<Cause, number>> = {
  keyRejected: 0,
  keyMissing: 0,
  basicChallenge: 0,
  proxyRefused: 3,
};

/**
 * Milliseconds until the next refresh, or false for none. A server that is down is tried less and
 * less often, even with auto-refresh off, so that its banner clears by itself.
 */
export function refreshDelay(
  { failure, failuresInARow }: { failure: { cause: Cause } | null; failuresInARow: number },
  refreshSeconds: number,
): number | false {
  if (!failure) return refreshSeconds > 0 && refreshSeconds * 1000;
  if (failuresInARow > (MOST_RETRIES[failure.cause] ?? Infinity)) return false;
  if (failure.cause === 'rateLimited') return LONGEST_RETRY_MS;
  return Math.min(FIRST_RETRY_MS * 2 ** (failuresInARow - 1), LONGEST_RETRY_MS);
}
