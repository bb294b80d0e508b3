import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { PolicyDraftState } from '@/hooks/policy/usePolicyDraft';
import { useAction } from '@/hooks/ui/useAction';
import { t } from '@/localization';

/** Throws the draft away, after asking. */
export function DiscardDraft({
  editor,
  asLink,
}: {
  editor: PolicyDraftState;
  asLink?: boolean;
}): ReactElement {
  const [isAsking, setAsking] = useState(false);
  const action = useAction();
  return (
    <>
      <Button
        kind={asLink ? 'link' : 'plain'}
        grows={!asLink}
        label={t.action.discard}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Dialog
          title={t.policy.discardTitle}
          body={t.policy.discardBody}
          action={action}
          onClose={() => setAsking(false)}
          confirm={{
            label: t.action.discard,
            kind: 'danger',
            onPress: () => void action.run(editor.discard),
          }}
        />
      )}
    </>
  );
}
