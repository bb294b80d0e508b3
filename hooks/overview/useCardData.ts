import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { refreshPolicy, restoreCopies } from '@/stores/servers/queries';
import type { Server } from '@/types/server';

/** Fetches what a card's count needs beyond the list's own check: the policy, or the copies if there is no answer. */
export function useCardData({ id, status, lastSyncAt, policyReadAt }: Server): void {
  const isInFront = useIsFocused();
  const isPolicyBehind = (policyReadAt ?? 0) < (lastSyncAt ?? 0);
  useEffect(() => {
    if (!isInFront || status === 'unknown') return;
    if (status !== 'ok') void restoreCopies(id);
    else if (isPolicyBehind) void refreshPolicy(id);
  }, [id, isInFront, status, isPolicyBehind, lastSyncAt]);
}
