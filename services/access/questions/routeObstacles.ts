import type { AccessModel } from '@/services/access/model/model';
import type { ModelNode } from '@/services/access/model/nodes';
import { carriedBy, carries, isVia, routerWith, type Router } from '@/services/access/model/routers';
import { covers, intersect, isEmpty, minus, overlaps } from '@/services/access/sets/pointSets';
import { statusOf } from '@/services/nodes/status';
import type { Obstacle, Present } from '@/types/access';
import { allowedEnd, permitsNaming, type Answer } from './answer';
import { peersOf } from './peers';
import { steeredAway } from './steering';

function visibilityObstacles(
  { asked, permits }: Answer,
  carriers: Router[],
  model: AccessModel,
  { live }: Present,
): Obstacle[] {
  const steered = permits.filter(({ rule }) => rule.via.length > 0);
  const active = carriers.filter(({ node }) =>
    carries(routerWith(node, live(node).servedRoutes, model.points), asked.to),
  );
  const used = steered.length === 0 && active.length > 0 ? active : carriers;

  const allowed = intersect(allowedEnd('from', asked, permits), model.inside);
  let strangers = allowed;
  for (const { point } of used) {
    if (!isEmpty(strangers)) strangers = minus(strangers, peersOf(point, model));
  }
  if (isEmpty(strangers)) return [];

  const found = { nodes: used.map(({ node }) => node), isTotal: covers(strangers, allowed) };
  if (steered.length > 0) return [{ ...found, kind: 'viaRouterHidden' }];
  const isExit = used.every(({ subnets }) => !overlaps(subnets, asked.to));
  return [{ ...found, kind: isExit ? 'exitNodeHidden' : 'routerHidden' }];
}

function carrierObstacles(
  answer: Answer,
  carriers: Router[],
  model: AccessModel,
  present: Present,
): Obstacle[] {
  const nodes = carriers.map(({ node }) => node);
  const isAllRouted = covers(model.points.outside, answer.asked.to);
  const isDown = (node: ModelNode): boolean => {
    const status = statusOf(present.live(node), present.now);
    return present.isStale ? status === 'expired' : status !== 'online';
  };
  if (nodes.every(isDown)) return [{ kind: 'routersDown', nodes, isTotal: isAllRouted }];
  if (answer.permits.length === 0) return [];
  const allowed = intersect(allowedEnd('from', answer.asked, answer.permits), model.inside);
  const working = carriers.filter(({ node }) => !isDown(node));
  const astray = intersect(allowed, steeredAway(answer.asked.to, working, model, present));
  const found: Obstacle[] = isEmpty(astray)
    ? visibilityObstacles(answer, working, model, present)
    : [{ kind: 'otherRouter', nodes, isTotal: covers(astray, allowed) }];
  return found.map((obstacle) => ({ ...obstacle, isTotal: obstacle.isTotal && isAllRouted }));
}

/** What keeps traffic from addresses outside the tailnet. */
export function routeObstacles(answer: Answer, model: AccessModel, present: Present): Obstacle[] {
  const { points, routers, nodes } = model;
  const wanted = intersect(answer.asked.to, points.outside);
  if (isEmpty(wanted)) return [];
  const naming = permitsNaming(answer.asked, model);
  const mayCarry = ({ node }: Router): boolean =>
    naming.length === 0 || naming.some(({ rule }) => isVia(node, rule.via));
  const carriers = routers.filter((router) => carries(router, wanted) && mayCarry(router));
  const obstacles = carriers.length > 0 ? carrierObstacles(answer, carriers, model, present) : [];

  const unrouted = minus(wanted, carriedBy(carriers));
  if (isEmpty(unrouted)) return obstacles;
  const offering = nodes
    .filter(({ availableRoutes }) => availableRoutes.length > 0)
    .map((node) => routerWith(node, node.availableRoutes, points))
    .filter((router) => carries(router, unrouted));
  const pending = offering.filter(mayCarry).map(({ node }) => node);
  const nobodyOffers = covers(points.internet, unrouted) ? 'noExitNode' : 'noRoute';
  const lacking = offering.length > 0 ? 'noViaRouter' : nobodyOffers;
  const isTotal = covers(unrouted, answer.asked.to);
  return [{ kind: pending.length > 0 ? 'notApproved' : lacking, nodes: pending, isTotal }, ...obstacles];
}
