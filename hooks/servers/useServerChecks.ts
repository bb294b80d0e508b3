import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import pLimit from 'p-limit';
import { useEffect } from 'react';
import { refreshDelay } from '@/services/connection/refreshDelay';
import { restoreCopies } from '@/stores/servers/offlineData';
import { queryClient, refreshTailnet, tailnetQuery } from '@/stores/servers/queries';
import { savedServers } from '@/stores/servers/servers';
import { sessionOf } from '@/stores/servers/sessions';
import { useSettings } from '@/stores/device/settings';
import type { Server } from '@/types/server';
import { useOnReturn } from '@/hooks/device/useOnReturn';
import { useAfterFirstPaint } from '@/hooks/ui/useAfterPaint';

const CHECKS_AT_ONCE = 4;
/** A check that takes longer gives up its place and goes on by itself, so a hanging server delays no other. */
const PLACE_HELD_MS = 300;
const COPIES_READ_AHEAD = 4;
const LOOK_FOR_DUE_MS = 5000;

const checks = pLimit(CHECKS_AT_ONCE);

function isDue({ id, status }: Server): boolean {
  const query = queryClient.getQueryState(tailnetQuery(id).queryKey);
  if (status === 'unknown' || !query) return true;
  const delay = refreshDelay(sessionOf(id), useSettings.getState().refreshSeconds);
  return delay !== false && Date.now() - Math.max(query.dataUpdatedAt, query.errorUpdatedAt) >= delay;
}

function check(isWanted: (server: Server) => boolean): void {
  checks.clearQueue();
  for (const { id } of savedServers.getState().servers.filter(isWanted)) {
    void checks(() =>
      Promise.race([refreshTailnet(id), new Promise((resolve) => setTimeout(resolve, PLACE_HELD_MS))]),
    );
  }
}

/** Reads ahead the cached data of the servers at the top of the list, so that a tap shows it at once. */
async function restoreFirstCopies(): Promise<void> {
  for (const { id } of savedServers.getState().servers.slice(0, COPIES_READ_AHEAD)) await restoreCopies(id);
}

export const checkEveryServer = (): void => check(() => true);

/** Keeps the saved servers' statuses current while their list is in front. */
export function useServerChecks(): void {
  const isDrawn = useAfterFirstPaint();
  const isInFront = useIsFocused() && isDrawn;
  useEffect(() => {
    if (!isInFront) return;
    check(isDue);
    void restoreFirstCopies();
    const timer = setInterval(
      () => focusManager.isFocused() && checks.pendingCount === 0 && check(isDue),
      LOOK_FOR_DUE_MS,
    );
    return () => {
      clearInterval(timer);
      checks.clearQueue();
    };
  }, [isInFront]);
  useOnReturn(() => isInFront && checkEveryServer());
}
