import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AccessEffects } from '@/components/access/AccessEffects';
import { ChangeForm } from '@/components/changes/ChangeForm';
import { NodeCautions } from '@/components/nodes/NodeCautions';
import { Dialog } from '@/components/ui/Dialog';
import { Notices } from '@/components/ui/Notices';
import { Text } from '@/components/ui/Text';
import { isSent, useChange } from '@/hooks/changes/useChange';
import { useAbilities, useServerField, useServerId, type TailnetView } from '@/hooks/servers/useServer';
import { useLeaveGuard } from '@/hooks/ui/useLeaveGuard';
import { useGainConsent } from '@/hooks/users/useGainConsent';
import { useRemoval } from '@/hooks/users/useRemoval';
import { t } from '@/localization';
import { nameOf } from '@/services/directory';
import { cutOffCautions } from '@/services/nodes/cautions';
import { isOidc } from '@/services/users/names';
import type { RemoveUser } from '@/types/change';
import type { TailnetUser } from '@/types/tailnet';
import { gainNotice, PolicyChoice, policyNotices } from './PolicyChoice';
import { PolicyPlaces } from './PolicyPlaces';
import { nodeNotices, RemovalNodes } from './RemovalNodes';
import { UserGone } from './UserScreen';

function submitLabel({ nodes: { length }, deleteUser }: RemoveUser, moves: boolean): string {
  if (!deleteUser) return (moves ? t.users.moveOnly : t.users.deleteOnly)(length);
  return length === 0 ? t.action.delete : (moves ? t.users.moveAndDelete : t.users.deleteAll)(length);
}

export function RemoveUserForm({ user, view }: { user: TailnetUser; view: TailnetView }): ReactElement {
  const serverId = useServerId();
  const release = useServerField('release');
  const { userDeleteErasesAllPreAuthKeys } = useAbilities();
  const run = useChange();
  const removal = useRemoval(user, view, isSent(run));
  const { change, moves, policy, heldBack } = removal;
  const guard = useLeaveGuard(false);
  const [confirming, setConfirming] = useState<RemoveUser | null>(null);
  const isDecided = (!moves || change.moveTo !== null) && (change.deleteUser || change.nodes.length > 0);
  const consent = useGainConsent(isDecided && !isSent(run) ? change : null, removal.situation);
  if (!isSent(run) && !view.directory.user(user.id)) return <UserGone />;

  const places = change.deleteUser ? (policy.impact?.places ?? []) : [];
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
        disabled: !removal.isReady || !consent.mayProceed,
        onPress: submit,
      }}
    >
      <RemovalNodes removal={removal} view={view} />
      {change.deleteUser && <PolicyChoice change="remove" state={policy} />}
      {consent.shownAgainst && (
        <AccessEffects change={change} situation={consent.shownAgainst} serverId={serverId} />
      )}
      <PolicyPlaces
        title={t.users.inPolicy(places.length)}
        places={places}
        marksLostRules={change.updatePolicy}
      />
      <Notices
        items={[
          heldBack !== null && { tone: 'warning', title: heldBack },
          ...nodeNotices(removal),
          ...(change.deleteUser || policy.impact?.blocker ? policyNotices(policy) : []),
          gainNotice(consent),
          isOidc(user) && { tone: 'warning', title: t.users.oidcReturns },
          userDeleteErasesAllPreAuthKeys && {
            tone: 'danger',
            title: t.users.erasesKeysTitle,
            body: t.users.erasesKeysBody,
          },
        ]}
      />
      <Text tone="quiet">{change.deleteUser ? t.users.removeHint : t.users.userStays}</Text>
      {confirming && (
        <Dialog
          title={t.users.deleteNodesTitle(confirming.nodes.length, confirming.deleteUser ? label : null)}
          body={t.nodes.deleteManyBody(confirming.nodes.map(({ name }) => name))}
          typedName={nameOf(user)}
          action={{ ...run, error: null }}
          onClose={() => setConfirming(null)}
          confirm={{ label: t.action.delete, kind: 'danger', onPress: () => start(confirming) }}
        >
          <NodeCautions {...cutOffCautions('delete', removal.chosen, removal.situation, release)} />
        </Dialog>
      )}
    </ChangeForm>
  );
}
