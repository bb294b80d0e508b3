import { cached } from '@/services/memo';
import {
  covers,
  has,
  intersect,
  NO_POINTS,
  overlaps,
  setOf,
  union,
  type PointSet,
} from '@/services/access/sets/pointSets';
import { isExitPrefix } from '@/services/nodes/routes';
import type { ModelNode } from './nodes';
import type { Ground } from './owners';
import { TAILNET_RANGES, type Points } from './points';
import { INTERNET } from './rules';

export interface Router {
  node: ModelNode;
  point: number;
  routes: string[];
  subnets: PointSet;
  /** What it carries as an exit node. A device never sends private addresses to one. */
  exits: PointSet;
}

export function routerWith(node: ModelNode, routes: string[], points: Points): Router {
  const stretches = (isExit: boolean): PointSet =>
    union(routes.filter((route) => isExitPrefix(route) === isExit).map(points.stretchesOf));
  const exits = intersect(stretches(true), points.internet);
  return { node, point: points.ofNode(node.id), routes, subnets: stretches(false), exits };
}

/** The nodes with a route that is both advertised and approved. */
export function findRouters({ nodes, points }: Ground): Router[] {
  return nodes
    .filter(({ approvedRoutes }) => approvedRoutes.length > 0)
    .map((node) => {
      const routes = node.approvedRoutes.filter((route) => node.availableRoutes.includes(route));
      return routerWith(node, routes, points);
    });
}

export const carriedBy = (routers: Router[]): PointSet =>
  union(routers.flatMap(({ subnets, exits }) => [subnets, exits]));

export const carries = ({ subnets, exits }: Router, set: PointSet): boolean =>
  overlaps(subnets, set) || overlaps(exits, set);

export const isVia = ({ tags }: ModelNode, via: string[]): boolean =>
  via.length === 0 || via.some((tag) => tags.includes(tag));

/** Makes a function that narrows what a destination names to what traffic can get to. */
export function routing(
  routers: Router[],
  inside: PointSet,
  { points, abilities }: Ground,
): (alias: string, named: PointSet, via: string[]) => PointSet {
  const withoutExits = union([inside, ...routers.map(({ subnets }) => subnets)]);
  const withExits = union([withoutExits, ...routers.map(({ exits }) => exits)]);

  function direct(named: PointSet): PointSet {
    const isMixed = overlaps(named, points.internet) && !covers(points.internet, named);
    if (!isMixed || !abilities.access.exitNodesSkipMixedRanges) return intersect(named, withExits);
    const told = routers.filter(({ point, subnets }) => has(named, point) || overlaps(named, subnets));
    return intersect(named, union([withoutExits, ...told.map(({ exits }) => exits)]));
  }

  function through({ point, subnets, exits }: Router, alias: string, named: PointSet): PointSet {
    if (alias === INTERNET) return exits;
    // Here `*` is the tailnet's own addresses, among which only 4via6 routes lie.
    if (alias === '*')
      return intersect(subnets, union(Object.values(TAILNET_RANGES).map(points.stretchesOf)));
    return overlaps(named, subnets) ? intersect(named, union([subnets, exits, setOf([point])])) : NO_POINTS;
  }

  const reachedDirectly = cached(direct);
  return (alias, named, via) => {
    if (via.length === 0) return reachedDirectly(named);
    return union(
      routers.filter(({ node }) => isVia(node, via)).map((router) => through(router, alias, named)),
    );
  };
}
