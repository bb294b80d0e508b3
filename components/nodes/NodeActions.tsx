import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { OwnerPicker } from '@/components/users/OwnerPicker';
import { deleteNode, expireNode, moveNode, renameNode } from '@/hooks/changes/nodeWrites';
import { useAbilities, type TailnetView } from '@/hooks/servers/useServer';
import { useWrite } from '@/hooks/changes/useWrite';
import { t } from '@/localization';
import { nodeNameProblem } from '@/services/nodes/names';
import { statusOf } from '@/services/nodes/status';
import { cleanTyped } from '@/services/typedText';
import type { Server } from '@/types/server';
import type { TailnetNode } from '@/types/tailnet';

interface NodeActionsProps {
  node: TailnetNode;
  view: TailnetView;
  onDeleted: () => void;
}

export function NodeActions({ node, view, onDeleted }: NodeActionsProps): ReactElement {
  const abilities = useAbilities();
  const write = useWrite();
  const [open, setOpen] = useState<'rename' | 'expire' | 'move' | 'delete' | null>(null);
  const [typedName, setTypedName] = useState('');

  const show = (dialog: typeof open): void => {
    write.clearError();
    setTypedName(node.givenName);
    setOpen(dialog);
  };
  const close = (): void => show(null);
  const submit = (work: (server: Server) => Promise<void>) => (): void =>
    void write.run(work).then((isDone) => isDone && setOpen(null));

  const name = cleanTyped(typedName);
  const nameProblem = nodeNameProblem(name, abilities);
  const isOff = write.blockedBy !== null || write.isBusy;
  const isExpired = statusOf(node, view.now) === 'expired';
  const hasOtherUser = view.tailnet.users.some(({ id }) => id !== node.userId);
  const whyNoMove = abilities.moveNodes
    ? hasOtherUser
      ? null
      : t.nodes.nobodyToMoveTo
    : t.failure.cannotMove;
  const rename = nameProblem
    ? undefined
    : name === node.givenName
      ? close
      : submit((server) => renameNode(server, node, name));

  return (
    <>
      <Section title={t.nodes.actions}>
        <Row icon="create-outline" label={t.action.rename} disabled={isOff} onPress={() => show('rename')} />
        <Row
          icon="swap-horizontal"
          label={t.nodes.move}
          detail={whyNoMove}
          disabled={isOff || whyNoMove !== null}
          onPress={() => show('move')}
        />
        <Row
          icon="hourglass-outline"
          tone="warning"
          label={t.nodes.expire}
          detail={isExpired ? t.nodes.alreadyExpired : null}
          disabled={isOff || isExpired}
          onPress={() => show('expire')}
        />
      </Section>
      {open === null && write.error !== null && <Notice tone="danger" title={write.error} />}
      <Button
        kind="danger"
        icon="trash-outline"
        label={t.action.delete}
        disabled={isOff}
        onPress={() => show('delete')}
      />

      {open === 'rename' && (
        <Dialog
          title={t.nodes.renameTitle}
          action={write}
          onClose={close}
          confirm={{ label: t.action.save, disabled: !rename, onPress: () => rename?.() }}
        >
          <Field
            label={t.general.name}
            mono
            autoFocus
            value={typedName}
            onChangeText={setTypedName}
            error={nameProblem}
            hint={t.nodes.nameRule}
            onSubmitEditing={rename}
          />
        </Dialog>
      )}
      {open === 'expire' && (
        <Dialog
          title={t.nodes.expireTitle(node.givenName)}
          body={t.nodes.expireBody}
          action={write}
          onClose={close}
          confirm={{
            label: t.nodes.expireConfirm,
            kind: 'danger',
            onPress: submit((server) => expireNode(server, node)),
          }}
        >
          {abilities.restartUndoesRevoking && <Notice tone="warning" title={t.nodes.expiryNotKept} />}
        </Dialog>
      )}
      {open === 'move' && (
        <OwnerPicker
          title={t.nodes.move}
          view={view}
          exceptId={node.userId}
          onClose={() => setOpen(null)}
          onPick={(owner) =>
            void write.run((server) => moveNode(server, node, owner, view.directory.labelOf(owner)))
          }
        />
      )}
      {open === 'delete' && (
        <Dialog
          title={t.nodes.deleteTitle(node.givenName)}
          body={t.nodes.deleteBody}
          typedName={node.givenName}
          action={write}
          onClose={close}
          confirm={{
            label: t.action.delete,
            kind: 'danger',
            onPress: submit((server) => deleteNode(server, node).then(onDeleted)),
          }}
        />
      )}
    </>
  );
}
