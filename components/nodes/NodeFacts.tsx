import type { ReactElement } from 'react';
import { Section } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Row';
import type { TailnetView } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { canEnrol } from '@/services/nodes/joinKeys';
import { statusOf } from '@/services/nodes/status';
import { hasRoutes } from '@/services/routes/table';
import { formatDateTime } from '@/services/time';
import type { JoinKey, TailnetNode } from '@/types/tailnet';
import { lastSeenText } from './NodeBadge';

const truncated = (key: string): string =>
  key.length > 24 ? `${key.slice(0, 15)}…${key.slice(-6)}` : key || t.general.none;

function joinKeyText(key: JoinKey, { directory, now }: TailnetView): string {
  const words = t.nodes.joinKey;
  const owner = directory.user(key.ownerId);
  const summary = words.summary(key.id, owner && directory.labelOf(owner), key.isReusable, key.isEphemeral);
  if (!key.isReusable) return summary;
  const until = key.expiry === null ? null : formatDateTime(key.expiry);
  return `${summary} ${canEnrol(key, now) ? words.validUntil(until) : words.expired}`;
}

export function NodeFacts({ node, view }: { node: TailnetNode; view: TailnetView }): ReactElement {
  const { preAuthKey, lastSeen } = node;
  const status = statusOf(node, view.now);
  const seenAt = status !== 'online' && lastSeen !== null ? formatDateTime(lastSeen) : undefined;
  return (
    <>
      <Section title={t.nodes.identity}>
        <Fact label={t.nodes.givenName} value={node.givenName} />
        <Fact label={t.nodes.hostname} value={node.hostname || t.general.none} />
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
        {!hasRoutes(node) && <Fact label={t.nodes.routes} value={t.nodes.noRoutes} />}
      </Section>
      <Section title={t.nodes.activity}>
        <Fact label={t.nodes.lastSeen} value={lastSeenText(node, status, view)} note={seenAt} />
        <Fact label={t.nodes.expiry} value={formatDateTime(node.expiry, t.time.never)} />
        <Fact label={t.nodes.created} value={formatDateTime(node.createdAt)} />
        <Fact
          label={t.nodes.joinedBy.label}
          value={t.nodes.joinedBy[node.joinedBy]}
          note={preAuthKey ? joinKeyText(preAuthKey, view) : undefined}
        />
      </Section>
    </>
  );
}
