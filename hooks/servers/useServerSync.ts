import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { refreshDelay } from '@/services/connection/refreshDelay';
import { restoreCopies } from '@/stores/servers/offlineData';
import { policyQuery, reidentify, tailnetQuery } from '@/stores/servers/queries';
import { loadRecords } from '@/stores/changes/runner';
import { useSession } from '@/stores/servers/sessions';
import { useSettings } from '@/stores/device/settings';
import type { Server } from '@/types/server';
import { useOnReturn } from '@/hooks/device/useOnReturn';
import { useAfterFirstPaint } from '@/hooks/ui/useAfterPaint';

/** Keeps the open server's data coming: the cached copy first, then the server's, then auto-refresh. */
export function useServerSync({ id, status }: Server): void {
  const session = useSession(id);
  const refreshSeconds = useSettings((settings) => settings.refreshSeconds);
  const [hasAsked, setHasAsked] = useState(false);
  const isDrawn = useAfterFirstPaint();

  useEffect(() => void Promise.all([restoreCopies(id), loadRecords(id)]), [id]);
  useEffect(() => {
    if (isDrawn) void reidentify(id).then(() => setHasAsked(true));
  }, [id, isDrawn]);
  useOnReturn(() => void reidentify(id));

  const refetchInterval = refreshDelay(session, refreshSeconds);
  useQuery({ ...tailnetQuery(id), enabled: hasAsked, refetchInterval, notifyOnChangeProps: [] });
  useQuery({
    ...policyQuery(id),
    enabled: hasAsked && status === 'ok',
    refetchInterval,
    notifyOnChangeProps: [],
  });
}
