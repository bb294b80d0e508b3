import { useServer } from '@/hooks/servers/useServer';
import { useRunningChanges } from '@/stores/changes/runner';
import { policyDoubts } from '@/stores/policy/commit';
import type { PolicyDoubt } from '@/types/change';

/** Why the server may not be running on the policy that it shows, or null. */
export function usePolicyDoubt(): PolicyDoubt | null {
  const { id } = useServer();
  const doubt = policyDoubts.useReading(id)?.data ?? null;
  const runningKind = useRunningChanges((all) => all[id]?.kind);
  // Every upload is in doubt until its answer comes.
  const isUploading = runningKind !== undefined && runningKind !== 'restorePolicy';
  return doubt?.cause === 'unanswered' && isUploading ? null : doubt;
}
