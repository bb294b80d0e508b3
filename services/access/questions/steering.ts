import type { AccessModel } from '@/services/access/model/model';
import type { Permit } from '@/services/access/model/permits';
import { isVia, type Router } from '@/services/access/model/routers';
import { INTERNET } from '@/services/access/model/rules';
import {
  intersect,
  minus,
  NO_POINTS,
  overlaps,
  union,
  type PointSet,
} from '@/services/access/sets/pointSets';
import { isExitPrefix } from '@/services/nodes/routes';
import type { Present } from '@/types/access';

function sourcesOf(permits: Permit[], { owners, sideOf, abilities }: AccessModel): PointSet {
  const aliases = permits
    .flatMap(({ rule }) => rule.sources)
    .filter((alias) => !abilities.access.viaSkipsBrokenGroups || owners.strayIn(alias) === undefined);
  return union(aliases.map((alias) => sideOf(alias).points));
}

/**
 * A grant with `via` takes a whole route from every router but the oldest that has its tag. Its sources
 * go back to the active router if a rule without `via` covers the route too, though not through `*`.
 */
function deniedRoute({ node }: Router, route: string, model: AccessModel, { live }: Present): PointSet {
  const { points, permits, routers } = model;
  const stretches = points.stretchesOf(route);
  const covering = permits.filter(({ target, named }) => target !== '*' && overlaps(named, stretches));
  const steering = covering.filter(({ rule, target }) => rule.via.length > 0 && target !== INTERNET);
  const plain = sourcesOf(
    covering.filter(({ rule }) => rule.via.length === 0),
    model,
  );

  const older = routers.filter(
    (other) => other.routes.includes(route) && Number(other.node.id) < Number(node.id),
  );
  const electing = steering.filter(
    ({ rule: { via } }) => isVia(node, via) && !older.some((other) => isVia(other.node, via)),
  );
  const sentHere = sourcesOf(electing, model);
  const served = live(node).servedRoutes.includes(route) ? union([sentHere, plain]) : minus(sentHere, plain);
  return minus(sourcesOf(steering, model), served);
}

/** The sources that grants with `via` keep from every one of these routers. */
export function steeredAway(
  to: PointSet,
  carriers: Router[],
  model: AccessModel,
  present: Present,
): PointSet {
  if (model.policy.rules.every(({ via }) => via.length === 0)) return NO_POINTS;
  if (carriers.some(({ exits }) => overlaps(exits, to))) return NO_POINTS;
  return carriers
    .flatMap((router) =>
      router.routes
        .filter((route) => !isExitPrefix(route) && overlaps(model.points.stretchesOf(route), to))
        .map((route) => deniedRoute(router, route, model, present)),
    )
    .reduce(intersect, model.inside);
}
