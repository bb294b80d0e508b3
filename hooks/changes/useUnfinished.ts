import { useShallow } from 'zustand/react/shallow';
import { useServerId } from '@/hooks/servers/useServer';
import { heldBackBy } from '@/stores/changes/admission';
import { isUnfinished, journal } from '@/stores/changes/journal';
import { isRunning, runningChanges } from '@/stores/changes/runner';
import { useFollowed } from '@/stores/device/following';
import type { Change, JournalEntry } from '@/types/change';

/** The open server's changes that were cut short, oldest first. */
export function useUnfinished(): JournalEntry[] {
  const id = useServerId();
  const entries = journal.useReading(id)?.data ?? [];
  return useFollowed(
    runningChanges,
    useShallow((running) =>
      entries.filter((entry) => isUnfinished(entry) && !isRunning(running[id], entry.change)),
    ),
  );
}

/** Why this change has to wait for an unfinished one, or null. */
export const useHeldBack = (change: Change): string | null => heldBackBy(useUnfinished(), change);
