import type { ReactElement } from 'react';
import { LinkButton } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useChange } from '@/hooks/changes/useChange';
import { usePolicyDoubt } from '@/hooks/policy/usePolicyDoubt';
import { t } from '@/localization';

/** Says that the server may not be running on the policy that it shows, for as long as that is so. */
export function PolicyDoubtNotice(): ReactElement | null {
  const run = useChange();
  const doubt = usePolicyDoubt();
  if (!doubt) return null;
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
