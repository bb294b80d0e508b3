import { groupBy } from '@/services/collections';
import { routesOf, type NodeRoute } from '@/services/nodes/routes';
import { perStateOfNodes, statusOf } from '@/services/nodes/status';
import type { NodeStatus, Tailnet, TailnetNode } from '@/types/tailnet';

/** `checking` lasts from a write until the read that says who serves the route now. */
export type RouterState = 'serving' | 'standby' | 'checking' | 'offline' | 'pending' | 'unadvertised';

export interface Router {
  node: TailnetNode;
  route: NodeRoute;
  status: NodeStatus;
  state: RouterState;
}

/** A `stalled` route has a router online, to which the server has not handed it. */
export type RouteState = 'up' | 'lastRouter' | 'stalled' | 'down' | 'checking' | 'pending' | 'unused';

/** A subnet, or the way out to the internet, with every node that advertises it or is approved for it. */
export interface RouteEntry {
  /** The subnet, or `EXIT_KEY`. */
  key: string;
  isExit: boolean;
  routers: Router[];
  state: RouteState;
}

const EXIT_KEY = 'exit';

export const routeKey = ({ isExit, prefixes }: NodeRoute): string => (isExit ? EXIT_KEY : prefixes.join());

/** Advertised and approved, so that it carries traffic whenever it is online. */
export const isInEffect = ({ route }: Router): boolean => route.advertised && route.approved;

export const isLive = (router: Router): boolean => isInEffect(router) && router.status === 'online';

export const hasRoutes = ({ availableRoutes, approvedRoutes }: TailnetNode): boolean =>
  availableRoutes.length > 0 || approvedRoutes.length > 0;

function routerState(node: TailnetNode, route: NodeRoute, status: NodeStatus): RouterState {
  if (!route.advertised) return 'unadvertised';
  if (!route.approved) return 'pending';
  // Most releases go on naming a router as the one that serves after it has gone offline or expired.
  if (status !== 'online') return 'offline';
  // Each device picks its own exit node, so none stands by for another.
  return route.isExit || node.servedRoutes.includes(routeKey(route)) ? 'serving' : 'standby';
}

function routeState(routers: Router[], isExit: boolean): RouteState {
  const inEffect = routers.filter(isInEffect).length;
  const live = routers.filter(isLive).length;
  if (inEffect === 0) return routers.some(({ state }) => state === 'pending') ? 'pending' : 'unused';
  if (live === 0) return 'down';
  if (!routers.some(({ state }) => state === 'serving')) return 'stalled';
  return live === 1 && inEffect > 1 && !isExit ? 'lastRouter' : 'up';
}

const beingChecked = (entry: RouteEntry): RouteEntry => ({
  ...entry,
  state: 'checking',
  routers: entry.routers.map((router) => (isLive(router) ? { ...router, state: 'checking' } : router)),
});

function buildTable({ nodes, isProvisional }: Tailnet, now: number): RouteEntry[] {
  const all = nodes.filter(hasRoutes).flatMap((node) => {
    const status = statusOf(node, now);
    return routesOf(node).map((route) => ({ node, route, status, state: routerState(node, route, status) }));
  });
  const byKey = groupBy(all, ({ route }) => routeKey(route));
  return [...byKey].map(([key, routers]) => {
    const isExit = key === EXIT_KEY;
    const entry = { key, isExit, routers, state: routeState(routers, isExit) };
    return isProvisional && entry.state === 'stalled' ? beingChecked(entry) : entry;
  });
}

/** In no order, so that what only counts them parses no address. */
export const routeTableOf = perStateOfNodes(buildTable);
