import type { AccessModel } from '@/services/access/model/model';
import { spelledOut, type Permit } from '@/services/access/model/permits';
import { isVia, type Router } from '@/services/access/model/routers';
import { SELF, usesSelf } from '@/services/access/model/rules';
import {
  covers,
  has,
  intersect,
  isEmpty,
  overlaps,
  setOf,
  union,
  type PointSet,
} from '@/services/access/sets/pointSets';
import { EXIT_PREFIXES } from '@/services/nodes/routes';

// Two devices can talk only if the server shows each to the other. It works that out apart from the
// packet filter, and several releases leave out pairs that the filter would let through.

export const hidesCallers = ({ abilities, policy }: AccessModel): boolean =>
  abilities.access.selfHidesCallers && usesSelf(policy.rules);

function showsExitNodes(
  { named, rule }: Permit,
  { abilities: { access }, points, permits }: AccessModel,
): boolean {
  if (access.exitNodesShowByAnyRule)
    return points.nodesIn(named).length > 0 || overlaps(named, points.outside);
  if (EXIT_PREFIXES.some((prefix) => covers(named, points.stretchesOf(prefix)))) return true;
  if (!covers(named, points.internet)) return false;
  const addsToIt = (other: Permit): boolean =>
    other.target !== SELF &&
    (points.nodesIn(other.named).length > 0 ||
      !covers(points.internet, intersect(other.named, points.outside)));
  return !access.exitNodesNeedOwnRule || !permits.some((other) => other.rule === rule && addsToIt(other));
}

/** Whether a permit shows a router to its sources for the sake of its routes. */
function showsRouter(permit: Permit, { node, routes, subnets, exits }: Router, model: AccessModel): boolean {
  const { named, rule } = permit;
  if (!isVia(node, rule.via)) return false;
  if (model.abilities.access.routersShowByFirstAddress)
    return routes.some((route) => overlaps(named, model.points.stretchesOf(route.replace(/\/\d+$/, ''))));
  return overlaps(named, subnets) || (!isEmpty(exits) && showsExitNodes(permit, model));
}

/** This node, and those that are both shown it and shown to it. */
export function peersOf(point: number, model: AccessModel): PointSet {
  const { routers, owners } = model;
  const household = union(owners.ownersIn(setOf([point])).map(owners.ownPoints));
  const permits = [...model.permits, ...model.unsure]
    .filter(({ rule }) => rule.place?.section !== 'ssh')
    .flatMap((permit) => spelledOut(permit, household, owners));
  const router = routers.find((each) => each.point === point);
  const inward = permits.filter(
    (permit) => has(permit.to, point) || (router && showsRouter(permit, router, model)),
  );
  const outward = permits.filter(({ from }) => has(from, point));
  const routersSeen = routers.filter((other) => outward.some((permit) => showsRouter(permit, other, model)));

  const callers = union(inward.map(({ from }) => from));
  const called = union([...outward.map(({ to }) => to), setOf(routersSeen.map((other) => other.point))]);
  return union([setOf([point]), ...(hidesCallers(model) ? [intersect(callers, called)] : [callers, called])]);
}
