import { perObject } from '@/services/collections';
import { recentResults } from '@/services/memo';
import type { NodeStatus, Tailnet, TailnetNode } from '@/types/tailnet';
import { pendingRouteCount } from './routes';

export const NODE_FILTERS = ['all', 'online', 'offline', 'expired', 'pending', 'unseen', 'routers'] as const;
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

const DAY_MS = 86_400_000;
const EXPIRING_WITHIN_MS = 7 * DAY_MS;
const UNSEEN_FOR_MS = 30 * DAY_MS;

export const isExpiring = ({ expiry }: TailnetNode, now: number): boolean =>
  expiry !== null && expiry >= now && expiry - now <= EXPIRING_WITHIN_MS;

/** Stays the same while time passes, until one of these nodes expires or comes close to it. */
function expiryStageOf(nodes: TailnetNode[], now: number): number {
  let stage = 0;
  for (const { expiry } of nodes) {
    if (expiry !== null) stage += Number(expiry < now) + Number(expiry - now <= EXPIRING_WITHIN_MS);
  }
  return stage;
}

type Judgement<T> = (tailnet: Tailnet, now: number) => T;

/** Remembers what `judge` makes of the nodes until they change, or one of them expires or comes close to it. */
export function perStateOfNodes<T>(judge: Judgement<T>): Judgement<T> {
  // Screens read the clock at different moments, and so can be a stage apart.
  const resultsFor = perObject((_nodes: TailnetNode[]) => recentResults<T>(2));
  return (tailnet, now) =>
    resultsFor(tailnet.nodes)([expiryStageOf(tailnet.nodes, now), tailnet.isProvisional], () =>
      judge(tailnet, now),
    );
}

/** A node that has never connected counts from when it was created. */
const isUnseen = ({ online, lastSeen, createdAt }: TailnetNode, now: number): boolean =>
  !online && now - (lastSeen ?? createdAt ?? now) >= UNSEEN_FOR_MS;

export function passesFilter(node: TailnetNode, filter: NodeFilter, now: number): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'pending':
      return pendingRouteCount(node) > 0;
    case 'unseen':
      return isUnseen(node, now);
    case 'routers':
      return node.availableRoutes.length > 0;
    default:
      return statusOf(node, now) === filter;
  }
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
