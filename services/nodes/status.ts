import type { NodeStatus, Tailnet, TailnetNode } from '@/types/tailnet';
import { pendingRouteCount } from './routes';

export const NODE_FILTERS = ['all', 'online', 'offline', 'expired', 'pending'] as const;
export type NodeFilter = (typeof NODE_FILTERS)[number];

export interface TailnetCounts extends Record<NodeStatus, number> {
  nodes: number;
  users: number;
  pendingRoutes: number;
}

/** Badges, counts and filters all go by this, so an expired node is never also online. */
export function statusOf({ expiry, online }: TailnetNode, now: number): NodeStatus {
  if (expiry !== null && expiry < now) return 'expired';
  return online ? 'online' : 'offline';
}

export function passesFilter(node: TailnetNode, filter: NodeFilter, now: number): boolean {
  if (filter === 'all') return true;
  return filter === 'pending' ? pendingRouteCount(node) > 0 : statusOf(node, now) === filter;
}

export function countTailnet({ nodes, users }: Tailnet, now: number): TailnetCounts {
  const counts = {
    nodes: nodes.length,
    users: users.length,
    online: 0,
    offline: 0,
    expired: 0,
    pendingRoutes: 0,
  };
  for (const node of nodes) {
    counts[statusOf(node, now)] += 1;
    counts.pendingRoutes += pendingRouteCount(node);
  }
  return counts;
}
