import { isSameDevice, nodeAt, targetOf } from '@/services/changes/targets';
import type { ExpireNodes, Revocation, SwitchRoute } from '@/types/change';
import type { Tailnet, TailnetNode } from '@/types/tailnet';
import { isApproved } from './routes';
import { statusOf } from './status';

export const revocationKey = ({ node, prefixes }: Pick<Revocation, 'node' | 'prefixes'>): string =>
  `${node.id} ${prefixes}`;

/** The node, unless it is gone or, having been expired, has logged in again. */
export function revokedNode(
  { node: target, nodeKey, prefixes }: Revocation,
  tailnet: Tailnet,
): TailnetNode | undefined {
  const node = nodeAt(target, tailnet);
  return node && isSameDevice(target, node) && (prefixes !== null || node.nodeKey === nodeKey)
    ? node
    : undefined;
}

export interface Comeback {
  revocation: Revocation;
  node: TailnetNode;
  /** Revokes it again. */
  change: ExpireNodes | SwitchRoute;
}

/** What the admin revoked, and the server allows again. */
export function comebacksIn(revocations: Revocation[], tailnet: Tailnet): Comeback[] {
  return revocations.flatMap((revocation): Comeback[] => {
    const node = revokedNode(revocation, tailnet);
    if (!node) return [];
    const { prefixes } = revocation;
    const isBack = prefixes ? isApproved(node, prefixes) : statusOf(node, tailnet.serverTime) !== 'expired';
    const change: Comeback['change'] = prefixes
      ? { kind: 'route', node: targetOf(node), prefixes, approved: false }
      : { kind: 'expire', nodes: [targetOf(node)], user: null };
    return isBack ? [{ revocation, node, change }] : [];
  });
}
