import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ChangeForm } from '@/components/changes/ChangeForm';
import { Dialog } from '@/components/ui/Dialog';
import { Hero } from '@/components/ui/Hero';
import { Notice } from '@/components/ui/Notice';
import { useChange } from '@/hooks/changes/useChange';
import { useAbilities, useServer, type TailnetView } from '@/hooks/servers/useServer';
import { useLeaveGuard } from '@/hooks/ui/useLeaveGuard';
import { useRemoval } from '@/hooks/users/useRemoval';
import { t } from '@/localization';
import { nameOf } from '@/services/directory';
import { isOidc } from '@/services/users/names';
import type { RemoveUser } from '@/types/change';
import type { TailnetUser } from '@/types/tailnet';
import { PolicyPreview } from './PolicyPreview';
import { RemovalNodes } from './RemovalNodes';

function submitLabel({ nodes: { length }, deleteUser }: RemoveUser, moves: boolean): string {
  if (!deleteUser) return (moves ? t.users.moveOnly : t.users.deleteOnly)(length);
  return length === 0 ? t.action.delete : (moves ? t.users.moveAndDelete : t.users.deleteAll)(length);
}

export function RemoveUserForm({ user, view }: { user: TailnetUser; view: TailnetView }): ReactElement {
  const { id: serverId } = useServer();
  const { userDeleteErasesAllPreAuthKeys } = useAbilities();
  const removal = useRemoval(user, view);
  const { change, moves, policy, heldBack } = removal;
  const run = useChange();
  const guard = useLeaveGuard(false);
  const [confirming, setConfirming] = useState<RemoveUser | null>(null);

  const label = view.directory.labelOf(user);
  const leave = (): void => router.dismissTo(`/server/${serverId}/users`);
  const start = (confirmed: RemoveUser): void => {
    setConfirming(null);
    run.start(confirmed, {
      previewed: confirmed.deleteUser ? removal.previewed : undefined,
      // With nodes involved, the results stay on screen.
      onDone: confirmed.nodes.length === 0 ? () => guard.closeWith(leave) : undefined,
    });
  };
  const submit = (): void => (change.nodes.length > 0 && !moves ? setConfirming(change) : start(change));

  return (
    <ChangeForm
      run={run}
      view={view}
      guard={guard}
      onFinished={leave}
      submit={{
        label: submitLabel(change, moves),
        kind: 'danger',
        disabled: !removal.isReady,
        onPress: submit,
      }}
    >
      <Hero
        icon="person-remove"
        tone="danger"
        title={t.users.removeHeading(label)}
        hint={t.users.removeHint}
      />
      {heldBack !== null && <Notice tone="warning" title={heldBack} />}
      <RemovalNodes removal={removal} view={view} />
      {change.deleteUser || policy.impact?.blocker ? (
        <PolicyPreview change="remove" state={policy} />
      ) : (
        <Notice tone="accent" title={t.users.userStays} />
      )}
      {isOidc(user) && <Notice tone="warning" title={t.users.oidcReturns} />}
      {userDeleteErasesAllPreAuthKeys && (
        <Notice tone="danger" title={t.users.erasesKeysTitle} body={t.users.erasesKeysBody} />
      )}
      {confirming && (
        <Dialog
          title={t.users.deleteNodesTitle(confirming.nodes.length, confirming.deleteUser ? label : null)}
          body={t.users.deleteNodesBody(confirming.nodes.map(({ name }) => name))}
          typedName={nameOf(user)}
          action={{ ...run, error: null }}
          onClose={() => setConfirming(null)}
          confirm={{ label: t.action.delete, kind: 'danger', onPress: () => start(confirming) }}
        />
      )}
    </ChangeForm>
  );
}
