import type { ReactElement } from 'react';
import { DiscardDraft } from '@/components/policy/saving/DiscardDraft';
import { ButtonRow, LinkButton } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useChange } from '@/hooks/changes/useChange';
import { useKnownPolicy } from '@/hooks/policy/usePolicy';
import { usePolicyDoubt } from '@/hooks/policy/usePolicyDoubt';
import type { PolicyDraftState } from '@/hooks/policy/usePolicyDraft';
import { t } from '@/localization';
import type { PolicyDoubt } from '@/types/change';

/** Says that the server may not be running on the policy that it shows. */
function DoubtNotice({ doubt }: { doubt: PolicyDoubt }): ReactElement {
  const run = useChange();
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

/** The most pressing thing that is wrong with the policy as a whole, if anything is. */
export function PolicyNotice({ editor }: { editor: PolicyDraftState }): ReactElement | null {
  const { policy, error } = useKnownPolicy();
  const doubt = usePolicyDoubt();
  const isDraftStuck = editor.isUnreadable || (policy?.mode === 'file' && editor.hasDraft);

  if (doubt) return <DoubtNotice doubt={doubt} />;
  if (error !== null) return <Notice tone="warning" title={t.policy.loadFailed} body={error} />;
  if (!isDraftStuck) return null;
  return (
    <Notice
      tone="danger"
      title={editor.isUnreadable ? t.policy.draftUnreadable : t.policy.draftStranded}
      body={editor.isUnreadable ? t.policy.draftUnreadableHint : null}
    >
      <ButtonRow>
        <DiscardDraft editor={editor} asLink />
      </ButtonRow>
    </Notice>
  );
}
