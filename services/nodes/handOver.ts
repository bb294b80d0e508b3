import { t } from '@/localization';
import type { Step } from '@/services/changes/steps';
import { nodeAt, nodeChange } from '@/services/changes/targets';
import { groupBy } from '@/services/collections';
import { hasRoutes, isLive, routeKey, routeTableOf, type Router } from '@/services/routes/table';
import type { Situation } from '@/services/users/impact';
import type { NodeTarget } from '@/types/change';
import type { TailnetNode } from '@/types/tailnet';

// Headscale goes on sending a subnet's traffic to a router that has expired, and some releases do so to one
// that was deleted while it was connected. No other router can then take over, unless the route was withdrawn.

/** The two ways to cut a node off. */
export type CutOff = 'expire' | 'delete';

const isPrimary = ({ node, route }: Router): boolean => node.servedRoutes.includes(routeKey(route));

interface HandOver {
  node: TailnetNode;
  /** Empty once they have been withdrawn. */
  subnets: string[];
}

/** The subnets to withdraw from these nodes before they are cut off. */
export function handOversBefore(
  act: CutOff,
  nodes: TailnetNode[],
  { tailnet, abilities }: Situation,
): HandOver[] {
  if (!nodes.some(hasRoutes) || (act === 'delete' && !abilities.deletedRouterKeepsSubnets)) return [];
  const ids = new Set(nodes.map(({ id }) => id));
  const isLeaving = ({ node }: Router): boolean => ids.has(node.id);
  const isInTheWay = (router: Router): boolean => {
    const { node, route } = router;
    if (!isLeaving(router) || !route.advertised) return false;
    // One that has been withdrawn stays in the plan, which is how a later read shows that step as done.
    return isPrimary(router) || (node.online && (act === 'delete' || !route.approved));
  };
  const inTheWay = routeTableOf(tailnet, tailnet.serverTime).flatMap(({ isExit, routers }) => {
    // An expired router can log in again, so it keeps a subnet that no other could take.
    const hasSuccessor = act === 'delete' || routers.some((other) => isLive(other) && !isLeaving(other));
    return isExit || !hasSuccessor ? [] : routers.filter(isInTheWay);
  });
  return [...groupBy(inTheWay, ({ node }) => node)].map(([node, routers]) => ({
    node,
    subnets: routers.flatMap(({ route }) => (route.approved ? route.prefixes : [])),
  }));
}

/** `newOwnerId` is a change of owner that the admin asked for. */
export function handOverSteps(
  act: CutOff,
  targets: NodeTarget[],
  situation: Situation,
  newOwnerId?: string,
): Step[] {
  const { tailnet } = situation;
  const nodes = targets
    .filter((target) => nodeChange(target, tailnet, newOwnerId) === undefined)
    .flatMap((target) => nodeAt(target, tailnet) ?? []);
  return handOversBefore(act, nodes, situation).map(({ node, subnets }) => ({
    id: `hand-over-${node.id}`,
    label: t.steps.handOver(node.givenName),
    isDone: subnets.length === 0,
    needs: 'none',
    // After a delete it is too late. An expiry can be urgent, and the route can still be withdrawn afterwards.
    guardsTheRest: act === 'delete',
    run: ({ client }) => client.setRouteApproval(node.id, subnets, false),
  }));
}
