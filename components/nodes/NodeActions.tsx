import { useState, type ReactElement } from 'react';
import { UnfinishedChanges } from '@/components/changes/UnfinishedChanges';
import { Button, LinkButton } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import type { ChangeRun } from '@/hooks/changes/useChange';
import { useAbilities, type TailnetView } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { nodesOf } from '@/services/changes/kinds';
import { statusOf } from '@/services/nodes/status';
import type { Change } from '@/types/change';
import type { TailnetNode } from '@/types/tailnet';
import { ExpiryDialog } from './dialogs/ExpiryDialog';
import { NodesDialog, type NodesQuestion } from './dialogs/NodesDialog';
import { RenameDialog } from './dialogs/RenameDialog';

interface NodeActionsProps {
  node: TailnetNode;
  view: TailnetView;
  run: ChangeRun;
  onDeleted: () => void;
}

type Question = NodesQuestion | { act: 'rename' | 'setExpiry'; node: TailnetNode };

export function NodeActions({ node, view, run, onDeleted }: NodeActionsProps): ReactElement {
  const { moveNodes, keepsChosenExpiry } = useAbilities();
  const { reset } = run;
  const [question, setQuestion] = useState<Question | null>(null);

  const ask = (next: Question | null): void => {
    reset();
    setQuestion(next);
  };
  const confirm = (change: Change): void =>
    run.start(change, { onDone: change.kind === 'delete' ? onDeleted : () => setQuestion(null) });
  const dialog = { view, run, onConfirm: confirm, onClose: () => ask(null) };
  const askToExpire = (): void => ask({ act: 'expire', nodes: [node] });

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
          {!isExpired && <LinkButton label={t.nodes.expireNow} disabled={isOff} onPress={askToExpire} />}
        </Notice>
      )}
      <Section title={t.nodes.actions}>
        <Row
          icon="create-outline"
          label={t.action.rename}
          disabled={isOff}
          onPress={() => ask({ act: 'rename', node })}
        />
        <Row
          icon="swap-horizontal"
          label={t.nodes.move}
          detail={whyNoMove}
          disabled={isOff || whyNoMove !== null}
          onPress={() => ask({ act: 'move', nodes: [node] })}
        />
        {keepsChosenExpiry && (
          <Row
            icon="calendar-outline"
            label={t.nodes.setExpiry.action}
            disabled={isOff}
            onPress={() => ask({ act: 'setExpiry', node })}
          />
        )}
        <Row
          icon="hourglass-outline"
          tone="warning"
          label={t.nodes.expire}
          detail={isExpired ? t.nodes.alreadyExpired : null}
          disabled={isOff || isExpired}
          onPress={askToExpire}
        />
      </Section>
      <Button
        kind="danger"
        icon="trash-outline"
        label={t.action.delete}
        disabled={isOff}
        onPress={() => ask({ act: 'delete', nodes: [node] })}
      />
      {question?.act === 'rename' && <RenameDialog node={question.node} {...dialog} />}
      {question?.act === 'setExpiry' && <ExpiryDialog node={question.node} {...dialog} />}
      {question && 'nodes' in question && <NodesDialog {...question} {...dialog} />}
    </>
  );
}
