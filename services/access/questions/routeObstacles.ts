import type { AccessModel } from '@/services/access/model/model';
import { carriedBy, isVia, routerWith, type Router } from '@/services/access/model/routers';
import { INTERNET } from '@/services/access/model/rules';
import { covers, intersect, isEmpty, minus, overlaps, type PointSet } from '@/services/access/sets/pointSets';
import { statusOf } from '@/services/nodes/status';
import type { Clock, Obstacle } from '@/types/access';
import type { TailnetNode } from '@/types/tailnet';
import { allowedEnd, permitsNaming, type Answer } from './answer';
import { hidesCallers, peersOf } from './peers';

const carries = ({ subnets, exits }: Router, set: PointSet): boolean =>
  overlaps(subnets, set) || overlaps(exits, set);

/** Once a rule without `via` covers a route too, its sources use the router that serves everyone. */
function isSteeredAway(
  { asked, permits }: Answer,
  carriers: Router[],
  { points, permits: all }: AccessModel,
): boolean {
  if (permits.some(({ rule }) => rule.via.length === 0)) return false;
  const plain = all.filter(
    ({ rule, target, from }) =>
      rule.via.length === 0 && target !== '*' && target !== INTERNET && covers(from, asked.from),
  );
  const isTakenOver = (route: string): boolean =>
    plain.some(({ named }) => overlaps(named, points.stretchesOf(route)));
  return carriers.every(({ node, routes }) =>
    routes
      .filter((route) => carries(routerWith(node, [route], points), asked.to))
      .every((route) => !node.servedRoutes.includes(route) && isTakenOver(route)),
  );
}

function carrierObstacles(answer: Answer, carriers: Router[], model: AccessModel, clock: Clock): Obstacle[] {
  const nodes = carriers.map(({ node }) => node);
  const isAllRouted = covers(model.points.outside, answer.asked.to);
  const isDown = (node: TailnetNode): boolean =>
    clock.isStale ? statusOf(node, clock.now) === 'expired' : statusOf(node, clock.now) !== 'online';
  if (nodes.every(isDown)) return [{ kind: 'routersDown', nodes, isTotal: isAllRouted }];
  if (answer.permits.length === 0) return [];
  if (isSteeredAway(answer, carriers, model)) return [{ kind: 'otherRouter', nodes, isTotal: isAllRouted }];

  const allowed = intersect(allowedEnd('from', answer.asked, answer.permits), model.inside);
  let strangers = allowed;
  for (const { point } of carriers) {
    if (!isEmpty(strangers)) strangers = minus(strangers, peersOf(point, model));
  }
  if (isEmpty(strangers)) return [];
  const isExit = carriers.every(({ subnets }) => !overlaps(subnets, answer.asked.to));
  const kind = hidesCallers(model) ? 'callerHidden' : isExit ? 'exitNodeHidden' : 'routerHidden';
  return [{ kind, nodes, isTotal: isAllRouted && covers(strangers, allowed) }];
}

/** What keeps traffic from addresses outside the tailnet. */
export function routeObstacles(answer: Answer, model: AccessModel, clock: Clock): Obstacle[] {
  const { points, routers, nodes } = model;
  const wanted = intersect(answer.asked.to, points.outside);
  if (isEmpty(wanted)) return [];
  const naming = permitsNaming(answer.asked, model);
  const mayCarry = ({ node }: Router): boolean =>
    naming.length === 0 || naming.some(({ rule }) => isVia(node, rule.via));
  const carriers = routers.filter((router) => carries(router, wanted) && mayCarry(router));
  const obstacles = carriers.length > 0 ? carrierObstacles(answer, carriers, model, clock) : [];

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
