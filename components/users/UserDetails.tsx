import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChangeFailure } from '@/components/changes/ChangeFailure';
import { ChangeProgress } from '@/components/changes/ChangeProgress';
import { UnfinishedChanges } from '@/components/changes/UnfinishedChanges';
import { openNode } from '@/components/links';
import { NodeBadge } from '@/components/nodes/NodeBadge';
import { Button } from '@/components/ui/Button';
import { Capped } from '@/components/ui/Capped';
import { Card, Section } from '@/components/ui/Card';
import { DrawnLast } from '@/components/ui/DrawnLast';
import { Pill, Wrap } from '@/components/ui/Pill';
import { Fact, Remark, Row } from '@/components/ui/Row';
import { ScrollBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useRefresh } from '@/hooks/servers/useRefresh';
import { useServerId, type TailnetView } from '@/hooks/servers/useServer';
import { changeInProgress, useChange } from '@/hooks/changes/useChange';
import { t } from '@/localization';
import { userIdOf } from '@/services/changes/kinds';
import { targetOf } from '@/services/changes/targets';
import { statusOf } from '@/services/nodes/status';
import { formatDateTime } from '@/services/time';
import { isOidc } from '@/services/users/names';
import type { TailnetNode, TailnetUser } from '@/types/tailnet';
import { ExpireAllDialog } from './ExpireAllDialog';
import { UserInPolicy } from './UserInPolicy';
import { UserAvatar } from './UserRow';

interface UserDetailsProps {
  user: TailnetUser;
  view: TailnetView;
}

function Profile({ user, view: { directory } }: UserDetailsProps): ReactElement {
  const label = directory.labelOf(user);
  return (
    <Card style={styles.profile}>
      <UserAvatar user={user} label={label} large />
      <View style={styles.names}>
        <Text variant="heading" role="heading" selectable>
          {label}
        </Text>
        {user.displayName !== '' && user.displayName !== label && (
          <Text tone="quiet">{user.displayName}</Text>
        )}
        <Wrap>
          <Pill
            tone={isOidc(user) ? 'tag' : 'quiet'}
            label={isOidc(user) ? t.users.oidc : user.provider || t.users.local}
          />
          {directory.sharesName(user) && <Pill tone="warning" label={t.users.sharedName} />}
        </Wrap>
      </View>
    </Card>
  );
}

function Identity({ user }: { user: TailnetUser }): ReactElement {
  const fields = [
    [t.general.name, user.name],
    [t.users.email, user.email],
    [t.users.provider, user.provider],
    [t.users.providerId, user.providerId],
    [t.users.id, user.id],
  ] as const;
  return (
    <Section title={t.users.identity}>
      {fields.map(
        ([label, value]) =>
          value !== '' && <Fact key={label} label={label} value={value} mono copies={value} />,
      )}
      <Fact label={t.users.created} value={formatDateTime(user.createdAt)} />
    </Section>
  );
}

export function UserDetails({ user, view }: UserDetailsProps): ReactElement {
  const { directory, now } = view;
  const serverId = useServerId();
  const noRename = isOidc(user) ? t.users.oidcRename : null;
  const pull = useRefresh(true);
  const run = useChange();
  const [isConfirming, setConfirming] = useState(false);
  const running = changeInProgress(run);
  if (running) return <ChangeProgress change={running} view={view} run={run} onClose={run.reset} />;

  const nodes = directory.nodesOf(user);
  const live = nodes.filter((node) => statusOf(node, now) !== 'expired');
  const isOff = run.blockedBy !== null;
  const expire = (chosen: TailnetNode[]): void => {
    setConfirming(false);
    run.start({ kind: 'expire', user, nodes: chosen.map(targetOf) });
  };

  return (
    <ScrollBody pull={pull}>
      <UnfinishedChanges about={(change) => userIdOf(change) === user.id} />
      <ChangeFailure run={run} />
      <Profile user={user} view={view} />
      <Capped
        title={t.users.nodes}
        items={nodes}
        renderItem={(node) => (
          <Row
            key={node.id}
            label={node.givenName}
            detail={node.ipAddresses[0]}
            trailing={<NodeBadge status={statusOf(node, now)} />}
            onPress={() => openNode(serverId, node.id)}
          />
        )}
      >
        {nodes.length === 0 && <Remark>{t.nodes.emptyForUser}</Remark>}
      </Capped>
      <UserInPolicy user={user} view={view} />
      <DrawnLast>
        <Identity user={user} />
        <Section title={t.users.actions}>
          <Row
            icon="phone-portrait-outline"
            label={t.devices.connect}
            onPress={() => router.push(`/server/${serverId}/user/${user.id}/connect`)}
          />
          <Row
            icon="create-outline"
            label={t.action.rename}
            detail={noRename}
            disabled={isOff || noRename !== null}
            onPress={() => router.push(`/server/${serverId}/user/${user.id}/rename`)}
          />
          <Row
            icon="hourglass-outline"
            tone="warning"
            label={t.users.expireAll}
            detail={live.length > 0 ? t.users.expireAllHint : t.users.nothingToExpire}
            disabled={isOff || live.length === 0}
            onPress={() => setConfirming(true)}
          />
        </Section>
        <Button
          kind="danger"
          icon="trash-outline"
          label={t.action.delete}
          disabled={isOff}
          onPress={() => router.push(`/server/${serverId}/user/${user.id}/remove`)}
        />
      </DrawnLast>
      {isConfirming && (
        <ExpireAllDialog
          owner={directory.labelOf(user)}
          nodes={live}
          view={view}
          onConfirm={expire}
          onClose={() => setConfirming(false)}
        />
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'center', gap: space.lg, padding: space.edge },
  names: { flex: 1, gap: space.xs },
});
