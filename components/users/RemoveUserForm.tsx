import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { LinkButton } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Hero } from '@/components/ui/Hero';
import { Notice } from '@/components/ui/Notice';
import { Choices } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { useHiddenNodes } from '@/hooks/users/useHiddenNodes';
import { useLeaveGuard } from '@/hooks/ui/useLeaveGuard';
import { usePolicyImpact } from '@/hooks/users/usePolicyImpact';
import { useAbilities, useServer, type TailnetView } from '@/hooks/servers/useServer';
import { useSituation } from '@/hooks/users/useSituation';
import { useUserChange } from '@/hooks/changes/useUserChange';
import { useUserLimits } from '@/hooks/users/useUserLimits';
import { t } from '@/localization';
import { nameOf } from '@/services/directory';
import { isOidc } from '@/services/users/names';
import { showToast } from '@/stores/device/toast';
import type { TailnetNode, TailnetUser } from '@/types/tailnet';
import type { RemoveUser } from '@/types/userChange';
import { ChangeForm } from './ChangeForm';
import { NodeChecklist } from './NodeChecklist';
import { OwnerPicker } from './OwnerPicker';
import { PolicyPreview } from './PolicyPreview';

const FATES = ['move', 'delete'] as const;

function submitLabel(count: number, moves: boolean, deleteUser: boolean): string {
  if (!deleteUser) return (moves ? t.users.moveOnly : t.users.deleteOnly)(count);
  return count === 0 ? t.action.delete : (moves ? t.users.moveAndDelete : t.users.deleteAll)(count);
}

export function RemoveUserForm({ user, view }: { user: TailnetUser; view: TailnetView }): ReactElement {
  const { tailnet, directory, now } = view;
  const { id: serverId } = useServer();
  const abilities = useAbilities();
  const { midRename } = useUserLimits(user);
  const known = useSituation(view);
  const policy = usePolicyImpact('remove', user, known);
  const hidden = useHiddenNodes(user, tailnet);
  const run = useUserChange();
  const guard = useLeaveGuard(false);
  const [fate, setFate] = useState<(typeof FATES)[number]>('move');
  const [moveTo, setMoveTo] = useState<TailnetUser | null>(null);
  const [isPicking, setPicking] = useState(false);
  const [confirming, setConfirming] = useState<RemoveUser | null>(null);
  const [choices, setChoices] = useState<Record<string, boolean>>({});

  const owned = directory.nodesOf(user);
  const tagged = hidden.nodes ?? [];
  const blocking = [...owned, ...tagged];
  // Tagged nodes are often servers that others rely on, so they are never chosen unless the admin does it.
  const isChosen = (node: TailnetNode): boolean => choices[node.id] ?? node.tags.length === 0;
  const choose = (nodes: TailnetNode[], value: boolean): void =>
    setChoices({ ...choices, ...Object.fromEntries(nodes.map(({ id }) => [id, value])) });
  const chosen = blocking.filter(isChosen);
  const canMove = abilities.moveNodes && tailnet.users.length > 1;
  const moves = canMove && fate === 'move' && blocking.length > 0;
  const deleteUser = chosen.length === blocking.length;
  const isReady =
    hidden.nodes !== null &&
    (!moves || moveTo !== null) &&
    (deleteUser ? policy.mayProceed && midRename === null : chosen.length > 0 && !policy.impact?.blocker);

  const label = directory.labelOf(user);
  const leave = (): void => router.dismissTo(`/server/${serverId}/users`);
  const start = async (change: RemoveUser): Promise<void> => {
    setConfirming(null);
    const outcome = await run.start(change, {
      isNew: true,
      previewed: change.deleteUser ? known.previewed : undefined,
    });
    // With nodes involved, the results stay on screen.
    if (outcome !== 'done' || change.nodes.length > 0) return;
    showToast(t.change.deleted(label));
    guard.closeWith(leave);
  };
  const submit = (): void => {
    const nodes = chosen.map(({ id, givenName }) => ({ id, name: givenName }));
    const change: RemoveUser = {
      kind: 'remove',
      user,
      nodes,
      moveTo: moves ? moveTo : null,
      deleteUser,
      updatePolicy: deleteUser && policy.updatePolicy,
    };
    if (nodes.length > 0 && !moves) setConfirming(change);
    else void start(change);
  };

  return (
    <ChangeForm
      run={run}
      guard={guard}
      onFinished={leave}
      submit={{
        label: submitLabel(chosen.length, moves, deleteUser),
        kind: 'danger',
        disabled: !isReady,
        onPress: submit,
      }}
    >
      <Hero
        icon="person-remove"
        tone="danger"
        title={t.users.removeHeading(label)}
        hint={t.users.removeHint}
      />
      {midRename !== null && <Notice tone="warning" title={midRename} />}
      {blocking.length > 0 && (
        <Notice
          tone="warning"
          title={t.users.ownsNodes}
          body={abilities.moveNodes ? t.users.ownsNodesMovable : t.users.ownsNodesFixed}
        />
      )}
      {owned.length > 0 && (
        <NodeChecklist title={t.users.nodes} nodes={owned} now={now} isChosen={isChosen} onChoose={choose} />
      )}
      {owned.length > 0 && canMove && (
        <Choices
          label={t.users.nodeFate}
          options={FATES}
          labels={t.users.fates}
          chosen={fate}
          onChoose={setFate}
        />
      )}
      {moves && (
        <Section>
          <Row
            icon="person-outline"
            label={t.users.newOwner}
            detail={t.users.moveNote}
            value={moveTo ? directory.labelOf(moveTo) : t.users.choose}
            onPress={() => setPicking(true)}
          />
        </Section>
      )}
      {tagged.length > 0 && (
        <>
          <Notice tone="warning" icon="pricetag" title={t.users.taggedTitle} body={t.users.taggedBody} />
          <NodeChecklist nodes={tagged} now={now} isChosen={isChosen} onChoose={choose} />
        </>
      )}
      {hidden.error !== null && (
        <Notice tone="danger" title={t.users.taggedUnknown} body={hidden.error}>
          <LinkButton label={t.action.retry} onPress={hidden.retry} />
        </Notice>
      )}
      {deleteUser || policy.impact?.blocker ? (
        <PolicyPreview change="remove" state={policy} />
      ) : (
        <Notice tone="accent" title={t.users.userStays} />
      )}
      {isOidc(user) && <Notice tone="warning" title={t.users.oidcReturns} />}
      {abilities.userDeleteErasesAllPreAuthKeys && (
        <Notice tone="danger" title={t.users.erasesKeysTitle} body={t.users.erasesKeysBody} />
      )}

      {isPicking && (
        <OwnerPicker
          title={t.users.newOwner}
          view={view}
          exceptId={user.id}
          onPick={setMoveTo}
          onClose={() => setPicking(false)}
        />
      )}
      {confirming && (
        <Dialog
          title={t.users.deleteNodesTitle(confirming.nodes.length)}
          body={t.users.deleteNodesBody}
          typedName={nameOf(user)}
          action={{ ...run, error: null }}
          onClose={() => setConfirming(null)}
          confirm={{ label: t.action.delete, kind: 'danger', onPress: () => void start(confirming) }}
        />
      )}
    </ChangeForm>
  );
}
