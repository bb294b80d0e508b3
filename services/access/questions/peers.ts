import type { AccessModel } from '@/services/access/model/model';
import { spelledOut, type Permit } from '@/services/access/model/permits';
import { carries, isVia, type Router } from '@/services/access/model/routers';
import { SELF } from '@/services/access/model/rules';
import {
  covers,
  has,
  intersect,
  isEmpty,
  minus,
  NO_POINTS,
  overlaps,
  setOf,
  union,
  type PointSet,
} from '@/services/access/sets/pointSets';
import { perObject } from '@/services/collections';
import { EXIT_PREFIXES } from '@/services/nodes/routes';

// Two devices can talk only if the server shows each to the other. It works that out apart from the
// packet filter, and several releases leave out pairs that the filter would let through.

const pointsOf = (routers: Router[]): PointSet => setOf(routers.map(({ point }) => point));

/** The server knows nothing of the devices that users have yet to add. */
const hasAddresses = (set: PointSet, { people }: AccessModel): boolean => !covers(people, set);

function showsExitNodes({ named, rule }: Permit, model: AccessModel): boolean {
  const { abilities, points, permits } = model;
  if (abilities.access.exitNodesShowByAnyRule) return hasAddresses(named, model);
  if (EXIT_PREFIXES.some((prefix) => covers(named, points.stretchesOf(prefix)))) return true;
  if (!covers(named, points.internet)) return false;
  const addsToIt = (other: Permit): boolean =>
    other.rule === rule && other.target !== SELF && hasAddresses(minus(other.named, points.internet), model);
  return !abilities.access.exitNodesNeedOwnRule || !permits.some(addsToIt);
}

/** Whether a permit shows a router to its sources for the sake of its routes. */
function showsRouter(permit: Permit, router: Router, model: AccessModel): boolean {
  const { named, to, rule } = permit;
  if (rule.via.length > 0) return isVia(router.node, rule.via) && carries(router, to);
  if (model.abilities.access.routersShowByFirstAddress)
    return router.routes.some((route) =>
      overlaps(named, model.points.stretchesOf(route.replace(/\/\d+$/, ''))),
    );
  return overlaps(named, router.subnets) || (!isEmpty(router.exits) && showsExitNodes(permit, model));
}

/** The nodes that are shown every possible peer, because no rule at all is worked out for them. */
function unfiltered(permits: Permit[], model: AccessModel): PointSet {
  const { routers, owners, inside, sideOf } = model;
  const live = permits.filter(({ rule }) =>
    rule.sources.some((alias) => hasAddresses(sideOf(alias).points, model)),
  );
  const holders = live.map((permit) => {
    if (permit.target === SELF) return owners.pointsOf(owners.ownersIn(permit.from));
    if (permit.rule.via.length === 0) return hasAddresses(permit.named, model) ? inside : NO_POINTS;
    return pointsOf(routers.filter((router) => showsRouter(permit, router, model)));
  });
  return minus(inside, union(holders));
}

/** The permits that make peers. A grant with `via` is worked out for its routers alone, so few of its sources see it. */
const introductions = perObject((model: AccessModel): Permit[] => {
  const permits = [...model.permits, ...model.unsure].filter(({ rule }) => rule.place?.section !== 'ssh');
  if (!model.abilities.access.viaHidesRouter || permits.every(({ rule }) => rule.via.length === 0))
    return permits;
  const seeAll = unfiltered(permits, model);
  return permits.map((permit) =>
    permit.rule.via.length > 0 ? { ...permit, from: intersect(permit.from, seeAll) } : permit,
  );
});

/** This node, and those that are both shown it and shown to it. */
export function peersOf(point: number, model: AccessModel): PointSet {
  const { routers, owners, abilities } = model;
  const itself = setOf([point]);
  const household = owners.pointsOf(owners.ownersIn(itself));
  const permits = introductions(model).flatMap((permit) => spelledOut(permit, household, owners));
  const router = routers.find((each) => each.point === point);
  const spokesmen = abilities.access.routersSpeakForSubnets ? routers : [];
  const asSource = router && spokesmen.includes(router) ? union([itself, router.subnets]) : itself;

  const inward = permits.filter(
    (permit) => has(permit.to, point) || (router && showsRouter(permit, router, model)),
  );
  const sources = union(inward.map(({ from }) => from));
  const callers = union([sources, pointsOf(spokesmen.filter(({ subnets }) => overlaps(subnets, sources)))]);

  const outward = permits.filter(({ from }) => overlaps(from, asSource));
  const routersSeen = routers.filter((other) => outward.some((permit) => showsRouter(permit, other, model)));
  const called = union([...outward.map(({ to }) => to), pointsOf(routersSeen)]);
  return union([itself, callers, called]);
}
