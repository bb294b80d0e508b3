import type { ReactElement } from 'react';
import { NodeCautions } from '@/components/nodes/NodeCautions';
import { Dialog } from '@/components/ui/Dialog';
import { isSent } from '@/hooks/changes/useChange';
import { useSituation } from '@/hooks/changes/useSituation';
import { useServerField } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { targetOf } from '@/services/changes/targets';
import { cutOffCautions, selectionCautions } from '@/services/nodes/cautions';
import type { CutOff } from '@/services/nodes/handOver';
import type { Change } from '@/types/change';
import type { TailnetNode } from '@/types/tailnet';
import { NodeRoll } from './NodeRoll';
import type { ManyNodesProps } from './props';

interface CutOffDialogProps extends ManyNodesProps {
  change: Change & { kind: CutOff };
  label: string;
  words: { title: string; body: string; typedName?: string };
}

function CutOffDialog({
  change,
  label,
  words,
  nodes,
  view,
  run,
  onConfirm,
  onClose,
}: CutOffDialogProps): ReactElement {
  const release = useServerField('release');
  const { situation } = useSituation(view, isSent(run));
  const { lines, openKeys } = cutOffCautions(change.kind, nodes, situation, release);
  const hasMoreToRead = nodes.length > 1 || lines.length > 0 || openKeys.length > 0;
  return (
    <Dialog
      {...words}
      action={run}
      onClose={onClose}
      confirm={{ label, kind: 'danger', disabled: !situation, onPress: () => onConfirm(change) }}
    >
      {hasMoreToRead && (
        <NodeCautions lines={[...selectionCautions(nodes, view.now), ...lines]} openKeys={openKeys}>
          <NodeRoll nodes={nodes} view={view} />
        </NodeCautions>
      )}
    </Dialog>
  );
}

const namesOf = (nodes: TailnetNode[]): string[] => nodes.map(({ givenName }) => givenName);

const onlyName = ([first, second]: TailnetNode[]): string | undefined =>
  second ? undefined : first?.givenName;

export function ExpireDialog(props: ManyNodesProps): ReactElement {
  const { nodes } = props;
  const name = onlyName(nodes);
  const words = name
    ? { title: t.nodes.expireTitle(name), body: t.nodes.expireBody }
    : { title: t.nodes.expireManyTitle(nodes.length), body: t.nodes.expireManyBody(namesOf(nodes)) };
  const change = { kind: 'expire', nodes: nodes.map(targetOf), user: null } satisfies Change;
  return <CutOffDialog {...props} change={change} label={t.nodes.expireConfirm} words={words} />;
}

export function DeleteDialog(props: ManyNodesProps): ReactElement {
  const { nodes } = props;
  const name = onlyName(nodes);
  const words = {
    title: t.nodes.deleteTitle(name ?? t.nodes.count(nodes.length)),
    body: name ? t.nodes.deleteBody : t.nodes.deleteManyBody(namesOf(nodes)),
    typedName: name ?? t.nodes.deleteManyPhrase(nodes.length),
  };
  const change = { kind: 'delete', nodes: nodes.map(targetOf) } satisfies Change;
  return <CutOffDialog {...props} change={change} label={t.action.delete} words={words} />;
}
