import { useServerId } from '@/hooks/servers/useServer';
import { runningChanges } from '@/stores/changes/runner';
import { useFollowed } from '@/stores/device/following';
import { policyDoubts } from '@/stores/policy/commit';
import type { PolicyDoubt } from '@/types/change';

/** Why the server may not be running on the policy that it shows, or null. */
export function usePolicyDoubt(): PolicyDoubt | null {
  const id = useServerId();
  const doubt = policyDoubts.useReading(id)?.data ?? null;
  return useFollowed(runningChanges, (running) => {
    // Every upload is in doubt until its answer comes.
    const isUploading = running[id] !== undefined && running[id].kind !== 'restorePolicy';
    return doubt?.cause === 'unanswered' && isUploading ? null : doubt;
  });
}
