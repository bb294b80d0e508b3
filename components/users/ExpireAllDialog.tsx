import type { ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { Notices } from '@/components/ui/Notices';
import { useAbilities } from '@/hooks/servers/useServer';
import { useNodeChoice } from '@/hooks/users/useNodeChoice';
import { t } from '@/localization';
import type { TailnetNode } from '@/types/tailnet';
import { NodeChecklist } from './NodeChecklist';

interface ExpireAllDialogProps {
  owner: string;
  nodes: TailnetNode[];
  now: number;
  onConfirm: (nodes: TailnetNode[]) => void;
  onClose: () => void;
}

export function ExpireAllDialog({
  owner,
  nodes,
  now,
  onConfirm,
  onClose,
}: ExpireAllDialogProps): ReactElement {
  const { restartUndoesRevoking } = useAbilities();
  const choice = useNodeChoice(({ tags }) => tags.length === 0);
  const chosen = nodes.filter(choice.isChosen);
  return (
    <Dialog
      title={t.users.expireAllTitle(chosen.length, owner)}
      body={t.users.expireAllBody}
      onClose={onClose}
      confirm={{
        label: t.nodes.expireConfirm,
        kind: 'danger',
        disabled: chosen.length === 0,
        onPress: () => onConfirm(chosen),
      }}
    >
      <NodeChecklist nodes={nodes} now={now} {...choice} />
      <Notices
        items={[
          nodes.some(({ tags }) => tags.length > 0) && { tone: 'warning', title: t.users.expireTagged },
          restartUndoesRevoking && { tone: 'warning', title: t.nodes.expiryNotKept },
        ]}
      />
    </Dialog>
  );
}
