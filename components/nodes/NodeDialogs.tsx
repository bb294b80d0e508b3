import { useState, type ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import type { ChangeRun } from '@/hooks/changes/useChange';
import { useSituation } from '@/hooks/changes/useSituation';
import { useAbilities, type TailnetView } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { targetOf } from '@/services/changes/targets';
import { nodeNameProblem } from '@/services/nodes/names';
import { cleanTyped } from '@/services/typedText';
import type { Change } from '@/types/change';
import type { TailnetNode, TailnetUser } from '@/types/tailnet';
import { MoveEffects } from './MoveEffects';

interface NodeDialogProps {
  /** As it was when the dialog opened, which is the node that the admin means. */
  node: TailnetNode;
  view: TailnetView;
  run: ChangeRun;
  onConfirm: (change: Change) => void;
  onClose: () => void;
}

export function RenameNodeDialog({ node, run, onConfirm, onClose }: NodeDialogProps): ReactElement {
  const [typed, setTyped] = useState(node.givenName);
  const newName = cleanTyped(typed);
  const problem = nodeNameProblem(newName, useAbilities());
  const save = (): void => {
    if (newName === node.givenName) onClose();
    else if (problem === null) onConfirm({ kind: 'renameNode', node: targetOf(node), newName });
  };
  return (
    <Dialog
      title={t.nodes.renameTitle}
      action={run}
      onClose={onClose}
      confirm={{ label: t.action.save, disabled: problem !== null, onPress: save }}
    >
      <Field
        label={t.general.name}
        mono
        autoFocus
        value={typed}
        onChangeText={setTyped}
        error={problem}
        hint={t.nodes.nameRule}
        onSubmitEditing={save}
      />
    </Dialog>
  );
}

export function ExpireNodeDialog({ node, run, onConfirm, onClose }: NodeDialogProps): ReactElement {
  const { restartUndoesRevoking } = useAbilities();
  const expire = (): void => onConfirm({ kind: 'expire', nodes: [targetOf(node)], user: null });
  return (
    <Dialog
      title={t.nodes.expireTitle(node.givenName)}
      body={t.nodes.expireBody}
      action={run}
      onClose={onClose}
      confirm={{ label: t.nodes.expireConfirm, kind: 'danger', onPress: expire }}
    >
      {restartUndoesRevoking && <Notice tone="warning" title={t.nodes.expiryNotKept} />}
    </Dialog>
  );
}

export function MoveNodeDialog({
  node,
  owner,
  view,
  run,
  onConfirm,
  onClose,
}: NodeDialogProps & { owner: TailnetUser }): ReactElement {
  const { situation } = useSituation(view);
  const [expireMoved, setExpireMoved] = useState(false);
  const move = (): void => onConfirm({ kind: 'move', nodes: [targetOf(node)], moveTo: owner, expireMoved });
  return (
    <Dialog
      title={t.nodes.moveTitle(node.givenName, view.directory.labelOf(owner))}
      body={t.nodes.moveBody(view.directory.ownerLabel(node))}
      action={run}
      onClose={onClose}
      confirm={{ label: t.nodes.moveConfirm, disabled: !situation, onPress: move }}
    >
      {situation && (
        <MoveEffects
          nodes={[node]}
          owner={owner}
          situation={situation}
          expireMoved={expireMoved}
          onExpireMoved={setExpireMoved}
        />
      )}
    </Dialog>
  );
}

export function DeleteNodeDialog({ node, run, onConfirm, onClose }: NodeDialogProps): ReactElement {
  return (
    <Dialog
      title={t.nodes.deleteTitle(node.givenName)}
      body={t.nodes.deleteBody}
      typedName={node.givenName}
      action={run}
      onClose={onClose}
      confirm={{
        label: t.action.delete,
        kind: 'danger',
        onPress: () => onConfirm({ kind: 'delete', nodes: [targetOf(node)] }),
      }}
    />
  );
}
