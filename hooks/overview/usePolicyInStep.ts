import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useKnownPolicy } from '@/hooks/policy/usePolicy';
import { useServer } from '@/hooks/servers/useServer';
import { refreshPolicy } from '@/stores/servers/queries';

/** The policy, read again whenever the nodes have been and it has not, so that one verdict can cover both. */
export function usePolicyInStep(): ReturnType<typeof useKnownPolicy> {
  const { id, status, lastSyncAt, responseMs, policyReadAt } = useServer();
  const askedAt = (lastSyncAt ?? 0) - (responseMs ?? 0);
  const behindSince = status === 'ok' && (policyReadAt ?? 0) < askedAt ? askedAt : null;
  useFocusEffect(
    useCallback(() => {
      if (behindSince !== null) void refreshPolicy(id);
    }, [id, behindSince]),
  );
  return useKnownPolicy();
}
