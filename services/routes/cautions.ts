import { t } from '@/localization';
import { targetOf } from '@/services/changes/targets';
import type { SwitchRoute } from '@/types/change';
import { liesInside, subnetBits } from './addresses';
import type { HostNames } from './hostNames';
import { isInEffect, isLive, routeKey, type RouteEntry, type Router } from './table';

const words = t.routes.caution;

/** The routes that lose their last router online, or their last of all, when these routers go. */
export function routesLostWith(table: RouteEntry[], isLeaving: (router: Router) => boolean): RouteEntry[] {
  return table.filter(({ routers }) => {
    const live = routers.filter(isLive);
    const needed = live.length > 0 ? live : routers.filter(isInEffect);
    return needed.length > 0 && needed.every(isLeaving);
  });
}

/** For use within a sentence. */
export const entryName = ({ key, isExit }: RouteEntry, hostNameOf: HostNames): string =>
  isExit ? t.nodes.exitRoute : t.routes.named(key, hostNameOf(key));

/** Another node's subnets, from which approving this one can take traffic. */
function approvalCautions({ node, route }: Router, table: RouteEntry[], hostNameOf: HostNames): string[] {
  if (route.isExit) return [];
  const own = subnetBits(routeKey(route));
  return table.flatMap((entry) => {
    const others = entry.routers.filter((other) => isInEffect(other) && other.node.id !== node.id);
    if (others.length === 0) return [];
    const routers = others.map((other) => other.node.givenName);
    const theirs = subnetBits(entry.key);
    if (entry.key === routeKey(route)) return [words.shared(routers, node.givenName)];
    if (liesInside(own, theirs)) return [words.inside(entryName(entry, hostNameOf), routers, node.givenName)];
    return liesInside(theirs, own) ? [words.around(entryName(entry, hostNameOf), routers)] : [];
  });
}

/** What flipping this router's switch does. */
export const switchOf = ({ node, route }: Router): SwitchRoute => ({
  kind: 'route',
  node: targetOf(node),
  prefixes: route.prefixes,
  approved: !route.approved,
});

/** Why the admin is asked before this router's switch is flipped. Empty when there is no need to ask. */
export function switchCautions(
  router: Router,
  table: RouteEntry[],
  hostNameOf: HostNames,
  isFresh: boolean,
): string[] {
  const { node, route } = router;
  if (!route.approved) return approvalCautions(router, table, hostNameOf);
  const entries = table.filter(({ key }) => key === routeKey(route));
  const [lost] = routesLostWith(entries, (other) => other.node.id === node.id);
  if (lost) return [words.noRouterLeft([entryName(lost, hostNameOf)])];
  return !isFresh && isInEffect(router) ? [words.othersUnchecked] : [];
}
