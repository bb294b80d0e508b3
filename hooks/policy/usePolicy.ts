import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useWriteBlock } from '@/hooks/changes/useWriteBlock';
import { useServerId } from '@/hooks/servers/useServer';
import { messageOf } from '@/services/headscale/errors';
import { useFollowed } from '@/stores/device/following';
import { answers, policyQuery, refreshPolicy, shownPolicy } from '@/stores/servers/queries';
import { useSession } from '@/stores/servers/sessions';
import type { StoredPolicy } from '@/types/policy';

/** The policy as last read, without asking the server. */
export function useKnownPolicy(): { policy: StoredPolicy | undefined; error: string | null } {
  const id = useServerId();
  const data = useFollowed(answers, () => shownPolicy(id));
  const error = useFollowed(answers, (cache) => cache.getQueryState(policyQuery(id).queryKey)?.error ?? null);
  const { failure } = useSession(id);
  // While the server is down its banner explains a cached policy, and the outage explains a missing one.
  if (failure) return { policy: data, error: data ? null : failure.headline };
  return { policy: data, error: error && messageOf(error) };
}

/** The policy, refetched whenever the screen comes to the front or the server comes back. */
export function usePolicy(): ReturnType<typeof useKnownPolicy> {
  const id = useServerId();
  const isInFront = useIsFocused();
  const isReachable = useWriteBlock() === null;
  useEffect(() => {
    if (isInFront && isReachable) void refreshPolicy(id);
  }, [id, isInFront, isReachable]);
  return useKnownPolicy();
}
