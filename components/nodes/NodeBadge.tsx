import type { ReactElement } from 'react';
import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/constants/colors';
import { useIsStale } from '@/hooks/servers/useIsStale';
import type { TailnetView } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { timeAgo } from '@/services/time';
import type { NodeStatus, TailnetNode } from '@/types/tailnet';

const TONES: Record<NodeStatus, Tone> = { online: 'good', offline: 'quiet', expired: 'danger' };

export function NodeBadge({ status }: { status: NodeStatus }): ReactElement {
  if (useIsStale() && status === 'online')
    return <Pill look="status" tone="quiet" label={t.server.wasOnline} />;
  return <Pill look="status" tone={TONES[status]} label={t.nodes.status[status]} />;
}

export function lastSeenText(
  { lastSeen }: TailnetNode,
  status: NodeStatus,
  { tailnet, now, isStale }: TailnetView,
): string {
  if (status === 'online') return isStale ? timeAgo(tailnet.serverTime, now) : t.time.now;
  return lastSeen === null ? t.nodes.neverSeen : timeAgo(lastSeen, now);
}
