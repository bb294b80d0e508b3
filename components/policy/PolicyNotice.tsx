import type { ReactElement } from 'react';
import { ButtonRow } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useKnownPolicy } from '@/hooks/policy/usePolicy';
import type { PolicyDraftState } from '@/hooks/policy/usePolicyDraft';
import { useServer } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { policyDoubts } from '@/stores/policy/commit';
import { DiscardDraft } from './DraftActions';
import { PolicyDoubtNotice } from './PolicyDoubtNotice';

/** The most pressing thing that is wrong with the policy as a whole, if anything is. */
export function PolicyNotice({ editor }: { editor: PolicyDraftState }): ReactElement | null {
  const { policy, error } = useKnownPolicy();
  const isInDoubt = policyDoubts.useState(useServer().id) === 'found';
  const isDraftStuck = editor.isUnreadable || (policy?.mode === 'file' && editor.hasDraft);

  if (isInDoubt) return <PolicyDoubtNotice />;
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
