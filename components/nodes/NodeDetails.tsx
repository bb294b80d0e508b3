import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/Hero';
import { Pill, Wrap } from '@/components/ui/Pill';
import { Fact } from '@/components/ui/Row';
import { ScrollBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLeaveGuard } from '@/hooks/ui/useLeaveGuard';
import { useRefresh } from '@/hooks/servers/useRefresh';
import type { TailnetView } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { statusOf } from '@/services/nodes/status';
import { formatDateTime } from '@/services/time';
import { NodeActions } from './NodeActions';
import { lastSeenText, NodeBadge } from './NodeBadge';
import { NodeRoutes } from './NodeRoutes';

const truncated = (key: string): string =>
  key.length > 24 ? `${key.slice(0, 15)}…${key.slice(-6)}` : key || t.general.none;

export function NodeDetails({ nodeId, view }: { nodeId: string; view: TailnetView }): ReactElement {
  const { tailnet, directory, now } = view;
  const { close } = useLeaveGuard(false);
  const pull = useRefresh();
  const node = tailnet.nodes.find(({ id }) => id === nodeId);
  if (!node) {
    return (
      <EmptyState icon="trash-outline" tone="quiet" title={t.nodes.gone} hint={t.nodes.goneHint}>
        <Button label={t.action.close} onPress={close} />
      </EmptyState>
    );
  }

  const status = statusOf(node, now);
  const seenAt = status !== 'online' && node.lastSeen !== null ? formatDateTime(node.lastSeen) : undefined;
  return (
    <ScrollBody pull={pull}>
      <Card>
        <Text variant="title" role="heading" selectable>
          {node.givenName}
        </Text>
        <Wrap>
          <NodeBadge status={status} />
          {node.tags.map((tag) => (
            <Pill key={tag} tone="tag" label={tag} />
          ))}
        </Wrap>
      </Card>
      <Section title={t.nodes.identity}>
        <Fact label={t.nodes.hostname} value={node.hostname || t.general.none} />
        <Fact label={t.nodes.owner} value={directory.ownerLabel(node)} />
        {node.ipAddresses.map((address) => (
          <Fact
            key={address}
            label={address.includes(':') ? t.nodes.ipv6 : t.nodes.ipv4}
            value={address}
            mono
            copies={address}
          />
        ))}
        <Fact label={t.nodes.machineKey} value={truncated(node.machineKey)} mono copies={node.machineKey} />
        {node.tags.length === 0 && <Fact label={t.nodes.tags} value={t.general.none} />}
      </Section>
      <NodeRoutes node={node} />
      <Section title={t.nodes.activity}>
        <Fact label={t.nodes.lastSeen} value={lastSeenText(node, status, view)} note={seenAt} />
        <Fact label={t.nodes.created} value={formatDateTime(node.createdAt)} />
        <Fact label={t.nodes.expiry} value={formatDateTime(node.expiry, t.time.never)} />
      </Section>
      <NodeActions node={node} view={view} onDeleted={close} />
    </ScrollBody>
  );
}
