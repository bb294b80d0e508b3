import { t } from '@/localization';
import { perObject } from '@/services/collections';
import type { TailnetNode } from '@/types/tailnet';

export const EXIT_PREFIXES = ['0.0.0.0/0', '::/0'];

export const isExitPrefix = (prefix: string): boolean => EXIT_PREFIXES.includes(prefix);

/** One toggle: a subnet, or the pair of prefixes that make an exit node. */
export interface NodeRoute {
  prefixes: string[];
  isExit: boolean;
  advertised: boolean;
  approved: boolean;
}

export const isApproved = ({ approvedRoutes }: TailnetNode, prefixes: string[]): boolean =>
  prefixes.some((prefix) => approvedRoutes.includes(prefix));

/** For use within a sentence. */
export const routeName = (prefixes: string[]): string =>
  prefixes.some(isExitPrefix) ? t.nodes.exitRoute : prefixes.join();

function readRoutes(node: TailnetNode): NodeRoute[] {
  const { availableRoutes, approvedRoutes } = node;
  const all = [...new Set([...availableRoutes, ...approvedRoutes])].sort();
  const subnets = all.filter((prefix) => !isExitPrefix(prefix));
  const toggles = [
    ...subnets.map((prefix) => [prefix]),
    ...(subnets.length < all.length ? [EXIT_PREFIXES] : []),
  ];
  return toggles.map((prefixes) => ({
    prefixes,
    isExit: prefixes === EXIT_PREFIXES,
    advertised: prefixes.some((prefix) => availableRoutes.includes(prefix)),
    approved: isApproved(node, prefixes),
  }));
}

export const routesOf = perObject(readRoutes);

export function pendingRouteCount(node: TailnetNode): number {
  if (node.availableRoutes.length === 0) return 0;
  return routesOf(node).filter(({ advertised, approved }) => advertised && !approved).length;
}
