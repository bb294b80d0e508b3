import type { ReactElement } from 'react';
import { LinkButton } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useChange } from '@/hooks/changes/useChange';
import { useServer } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { useRunningChanges } from '@/stores/changes/runner';
import { policyDoubts } from '@/stores/policy/commit';

/** Says that the server may not be running on the policy that it shows, for as long as that is so. */
export function PolicyDoubtNotice(): ReactElement | null {
  const { id } = useServer();
  const run = useChange();
  const doubt = policyDoubts.useReading(id)?.data;
  // Every upload is in doubt until its answer comes.
  const isUploading = useRunningChanges((all) => all[id] !== undefined) && !run.isBusy;
  if (!doubt || (doubt.cause === 'unanswered' && isUploading)) return null;
  return (
    <Notice tone="danger" title={t.policyDoubt[doubt.cause]} body={run.error ?? t.policyDoubt.hint}>
      <LinkButton
        icon="arrow-undo-outline"
        label={t.policyDoubt.restore}
        busy={run.isBusy}
        disabled={run.blockedBy !== null}
        onPress={() => run.start({ kind: 'restorePolicy' })}
      />
    </Notice>
  );
}
