import type { ReactElement } from 'react';
import { NodeCautions } from '@/components/nodes/NodeCautions';
import { Dialog } from '@/components/ui/Dialog';
import { useSituation } from '@/hooks/changes/useSituation';
import { useServerField, type TailnetView } from '@/hooks/servers/useServer';
import { useNodeChoice } from '@/hooks/users/useNodeChoice';
import { t } from '@/localization';
import { cutOffCautions } from '@/services/nodes/cautions';
import type { TailnetNode } from '@/types/tailnet';
import { NodeChecklist } from './NodeChecklist';

interface ExpireAllDialogProps {
  owner: string;
  nodes: TailnetNode[];
  view: TailnetView;
  onConfirm: (nodes: TailnetNode[]) => void;
  onClose: () => void;
}

export function ExpireAllDialog({
  owner,
  nodes,
  view,
  onConfirm,
  onClose,
}: ExpireAllDialogProps): ReactElement {
  const release = useServerField('release');
  const { situation } = useSituation(view);
  const choice = useNodeChoice(({ tags }) => tags.length === 0);
  const chosen = nodes.filter(choice.isChosen);
  const { lines, openKeys } = cutOffCautions('expire', chosen, situation, release);
  const aboutTagged = nodes.some(({ tags }) => tags.length > 0) ? [t.users.expireTagged] : [];
  return (
    <Dialog
      title={t.users.expireAllTitle(chosen.length, owner)}
      body={t.users.expireAllBody}
      onClose={onClose}
      confirm={{
        label: t.nodes.expireConfirm,
        kind: 'danger',
        disabled: chosen.length === 0 || !situation,
        onPress: () => onConfirm(chosen),
      }}
    >
      <NodeChecklist nodes={nodes} now={view.now} {...choice} />
      <NodeCautions openKeys={openKeys} lines={[...aboutTagged, ...lines]} />
    </Dialog>
  );
}
