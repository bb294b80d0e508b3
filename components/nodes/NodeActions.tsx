import { useState, type ReactElement } from 'react';
import { UnfinishedChanges } from '@/components/changes/UnfinishedChanges';
import { Button, LinkButton } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { OwnerPicker } from '@/components/users/OwnerPicker';
import { useChange } from '@/hooks/changes/useChange';
import { useAbilities, type TailnetView } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { nodesOf } from '@/services/changes/kinds';
import { statusOf } from '@/services/nodes/status';
import type { Change } from '@/types/change';
import type { TailnetNode, TailnetUser } from '@/types/tailnet';
import { DeleteNodeDialog, ExpireNodeDialog, MoveNodeDialog, RenameNodeDialog } from './NodeDialogs';

interface NodeActionsProps {
  node: TailnetNode;
  view: TailnetView;
  onDeleted: () => void;
}

type Asking = { about: 'rename' | 'expire' | 'delete' } | { about: 'move'; owner: TailnetUser };

export function NodeActions({ node, view, onDeleted }: NodeActionsProps): ReactElement {
  const { moveNodes } = useAbilities();
  const run = useChange();
  const [open, setOpen] = useState<(Asking & { node: TailnetNode }) | null>(null);
  const [isPicking, setPicking] = useState(false);

  const close = (): void => {
    run.reset();
    setOpen(null);
  };
  const ask = (asking: Asking): void => {
    run.reset();
    setOpen({ ...asking, node });
  };
  const confirm = (change: Change): void =>
    run.start(change, { onDone: change.kind === 'delete' ? onDeleted : () => setOpen(null) });

  const dialog = { view, run, onConfirm: confirm, onClose: close };

  const isOff = run.blockedBy !== null;
  const isExpired = statusOf(node, view.now) === 'expired';
  const hasOtherUser = view.tailnet.users.some(({ id }) => id !== node.userId);
  const whyNoMove = moveNodes ? (hasOtherUser ? null : t.nodes.nobodyToMoveTo) : t.failure.cannotMove;
  const caveat = run.last?.result?.caveat;
  return (
    <>
      <UnfinishedChanges about={(change) => nodesOf(change).some(({ id }) => id === node.id)} />
      {!!caveat && (
        <Notice tone="warning" title={caveat}>
          {!isExpired && (
            <LinkButton label={t.nodes.expireNow} disabled={isOff} onPress={() => ask({ about: 'expire' })} />
          )}
        </Notice>
      )}
      <Section title={t.nodes.actions}>
        <Row
          icon="create-outline"
          label={t.action.rename}
          disabled={isOff}
          onPress={() => ask({ about: 'rename' })}
        />
        <Row
          icon="swap-horizontal"
          label={t.nodes.move}
          detail={whyNoMove}
          disabled={isOff || whyNoMove !== null}
          onPress={() => setPicking(true)}
        />
        <Row
          icon="hourglass-outline"
          tone="warning"
          label={t.nodes.expire}
          detail={isExpired ? t.nodes.alreadyExpired : null}
          disabled={isOff || isExpired}
          onPress={() => ask({ about: 'expire' })}
        />
      </Section>
      <Button
        kind="danger"
        icon="trash-outline"
        label={t.action.delete}
        disabled={isOff}
        onPress={() => ask({ about: 'delete' })}
      />
      {isPicking && (
        <OwnerPicker
          title={t.nodes.move}
          view={view}
          exceptId={node.userId}
          onPick={(owner) => ask({ about: 'move', owner })}
          onClose={() => setPicking(false)}
        />
      )}
      {open?.about === 'rename' && <RenameNodeDialog {...open} {...dialog} />}
      {open?.about === 'move' && <MoveNodeDialog {...open} {...dialog} />}
      {open?.about === 'expire' && <ExpireNodeDialog {...open} {...dialog} />}
      {open?.about === 'delete' && <DeleteNodeDialog {...open} {...dialog} />}
    </>
  );
}
