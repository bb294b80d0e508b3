import { useEffect } from 'react';
import { restoreCopies } from '@/stores/servers/offlineData';
import type { Server } from '@/types/server';

/** The list reads ahead only its first servers' copies. Any other's card needs them once its check has failed. */
export function useCopyWhenDown({ id, status }: Server): void {
  const isDown = status !== 'ok' && status !== 'unknown';
  useEffect(() => {
    if (isDown) void restoreCopies(id);
  }, [id, isDown]);
}
