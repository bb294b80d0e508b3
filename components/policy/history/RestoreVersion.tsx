import { useState, type ReactElement } from 'react';
import { openPolicy } from '@/components/policy/links';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Footer } from '@/components/ui/Screen';
import { usePolicyDraft } from '@/hooks/policy/usePolicyDraft';
import { useServerId } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { announceSuccess, copyText } from '@/stores/device/feedback';
import { moveDraft } from '@/stores/policy/drafts';
import { restorable } from '@/stores/policy/saves';
import type { StoredPolicy } from '@/types/policy';

interface RestoreVersionProps {
  text: string;
  policy: StoredPolicy | undefined;
}

/** Makes a version the draft. Where it cannot be, as with a policy file, its text can still be copied. */
export function RestoreVersion({ text, policy }: RestoreVersionProps): ReactElement {
  const id = useServerId();
  const { hasDraft, isEditable } = usePolicyDraft();
  const [isAsking, setAsking] = useState(false);
  const canRestore = isEditable && policy !== undefined && ![text, restorable(text)].includes(policy.text);

  const restore = (): void => {
    if (!canRestore) return;
    setAsking(false);
    moveDraft(id, policy, restorable(text));
    openPolicy(id);
    announceSuccess(t.history.restored);
  };
  return (
    <Footer>
      <Button grows label={t.history.copy} disabled={text === ''} onPress={() => void copyText(text)} />
      {canRestore && (
        <Button
          grows
          kind="main"
          label={t.history.restore}
          onPress={hasDraft ? () => setAsking(true) : restore}
        />
      )}
      {isAsking && (
        <Dialog
          title={t.history.replaceTitle}
          body={t.history.replaceBody}
          onClose={() => setAsking(false)}
          confirm={{ label: t.history.replace, kind: 'danger', onPress: restore }}
        />
      )}
    </Footer>
  );
}
