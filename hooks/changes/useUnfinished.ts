import { useServer } from '@/hooks/servers/useServer';
import { heldBackBy } from '@/stores/changes/admission';
import { isUnfinished, journal } from '@/stores/changes/journal';
import { isRunning, useRunningChanges } from '@/stores/changes/runner';
import type { Change, JournalEntry } from '@/types/change';

/** The open server's changes that were cut short, oldest first. */
export function useUnfinished(): JournalEntry[] {
  const { id } = useServer();
  const running = useRunningChanges((all) => all[id]);
  const entries = journal.useReading(id)?.data ?? [];
  return entries.filter((entry) => isUnfinished(entry) && !isRunning(running, entry.change));
}

/** Why this change has to wait for an unfinished one, or null. */
export const useHeldBack = (change: Change): string | null => heldBackBy(useUnfinished(), change);
