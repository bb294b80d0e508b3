import { useEffect, useState, type ReactElement } from 'react';
import { AccessEffects } from '@/components/access/AccessEffects';
import { moveNotices } from '@/components/nodes/moveNotices';
import { asWarnings } from '@/components/nodes/warnings';
import { Dialog } from '@/components/ui/Dialog';
import { Notices } from '@/components/ui/Notices';
import { OwnerPicker } from '@/components/users/OwnerPicker';
import { isSent } from '@/hooks/changes/useChange';
import { useSituation } from '@/hooks/changes/useSituation';
import { t } from '@/localization';
import { targetOf } from '@/services/changes/targets';
import { selectionCautions } from '@/services/nodes/cautions';
import type { MoveNodes } from '@/types/change';
import type { TailnetUser } from '@/types/tailnet';
import { NodeRoll } from './NodeRoll';
import type { ManyNodesProps } from './props';

function Confirmation({
  nodes,
  owner,
  view,
  run,
  onConfirm,
  onClose,
}: ManyNodesProps & { owner: TailnetUser }): ReactElement {
  const { directory, now } = view;
  const { situation } = useSituation(view, isSent(run));
  const [expireMoved, setExpireMoved] = useState(false);
  const change: MoveNodes = { kind: 'move', nodes: nodes.map(targetOf), moveTo: owner, expireMoved };
  const names = t.change.nodes(nodes.map(({ givenName }) => givenName));
  const owners = [...new Set(nodes.map(directory.ownerLabel))];
  const notices = situation
    ? moveNotices({ nodes, owner, situation, expireMoved, onExpireMoved: setExpireMoved })
    : [];
  return (
    <Dialog
      title={t.nodes.moveTitle(names, directory.labelOf(owner))}
      body={t.nodes.moveBody(nodes.length, owners)}
      action={run}
      onClose={onClose}
      confirm={{ label: t.nodes.moveConfirm, disabled: !situation, onPress: () => onConfirm(change) }}
    >
      <Notices items={[...asWarnings(selectionCautions(nodes, now)), ...notices]} />
      {situation && <AccessEffects change={{ ...change, expireMoved: false }} situation={situation} />}
      <NodeRoll nodes={nodes} view={view} />
    </Dialog>
  );
}

/** Asks for the new owner, and then whether to go ahead. */
export function MoveDialog(props: ManyNodesProps): ReactElement {
  const { nodes, view, onClose } = props;
  const [owner, setOwner] = useState<TailnetUser | null>(null);
  // The sheet closes in the same way whether or not someone was picked.
  const [isSheetClosed, setSheetClosed] = useState(false);
  useEffect(() => {
    if (isSheetClosed && !owner) onClose();
  }, [isSheetClosed, owner, onClose]);

  if (owner)
    return (
      <Confirmation {...props} owner={owner} nodes={nodes.filter(({ userId }) => userId !== owner.id)} />
    );
  const [onlyOwnerId = null, ...otherOwnerIds] = new Set(nodes.map(({ userId }) => userId));
  return (
    <OwnerPicker
      title={t.nodes.move}
      view={view}
      exceptId={otherOwnerIds.length === 0 ? onlyOwnerId : null}
      onPick={setOwner}
      onClose={() => setSheetClosed(true)}
    />
  );
}
