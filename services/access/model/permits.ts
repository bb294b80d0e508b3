import { BOTH_FAMILIES, FAMILIES, IPV4, IPV6, type Family } from '@/services/access/sets/addresses';
import type { Flow } from '@/services/access/sets/flows';
import { intersect, NO_POINTS, overlaps, union, type PointSet } from '@/services/access/sets/pointSets';
import { perObject } from '@/services/collections';
import { cached } from '@/services/memo';
import type { Ground, Owners } from './owners';
import { routing, type Router } from './routers';
import { SELF, type AccessRule, type Target } from './rules';
import type { Side, Sides } from './sides';
import { asSshSource } from './sshSources';

/** What one destination of one rule allows. For `autogroup:self`, only between one user's devices. */
export interface Permit extends Flow {
  rule: AccessRule;
  target: string;
  /** All that the destination names, of which `to` is the part that has an approved route or needs none. */
  named: PointSet;
  /** Why it is only what may be allowed. */
  doubt: string | undefined;
}

export interface Resolved extends Ground, Sides {
  owners: Owners;
  routers: Router[];
}

/** Makes a function that gives the member for whose sake the server leaves a group out of its rules. */
export function groupBreakers({
  policy,
  abilities,
  owners,
}: Resolved): (alias: string) => string | undefined {
  return abilities.policy.dropsBrokenGroups && policy.usesSelf ? owners.strayIn : () => undefined;
}

const inFamily = ({ points, byFamily }: Side, family: Family): PointSet => byFamily?.[family] ?? points;

function joinSides(sides: Side[]): Side {
  if (sides[0] && sides.length === 1) return sides[0];
  const joined: Side = {
    points: union(sides.map(({ points }) => points)),
    exceptions: sides.flatMap(({ exceptions }) => exceptions ?? []),
  };
  if (sides.some(({ byFamily }) => byFamily)) {
    const across = (family: Family): PointSet => union(sides.map((side) => inFamily(side, family)));
    joined.byFamily = { [IPV4]: across(IPV4), [IPV6]: across(IPV6) };
  }
  const doubt = sides.find(({ unsure }) => unsure)?.unsure?.doubt;
  if (doubt) joined.unsure = { doubt, points: union(sides.map(({ unsure }) => unsure?.points ?? NO_POINTS)) };
  return joined;
}

const sourceSpelling = ({ place, sources }: AccessRule): string =>
  JSON.stringify([place?.section === 'ssh', sources]);

function narrowedTo(within: PointSet, { points, byFamily, exceptions, unsure }: Side): Side {
  const narrow = (set: PointSet): PointSet => intersect(set, within);
  return {
    points: narrow(points),
    byFamily: byFamily && { [IPV4]: narrow(byFamily[IPV4]), [IPV6]: narrow(byFamily[IPV6]) },
    exceptions,
    unsure: unsure && { ...unsure, points: narrow(unsure.points) },
  };
}

export interface RuleCompiler {
  permitsOf: (rule: AccessRule) => Permit[];
  /** Makes a test that every rule with a permit between these ends passes, at far less cost than its permits. */
  nearness: (ends: Partial<Pick<Flow, 'from' | 'to'>>) => (rule: AccessRule) => boolean;
}

export function ruleCompiler(resolved: Resolved): RuleCompiler {
  const { users, owners, routers, inside, sideOf } = resolved;
  const routed = routing(routers, inside, resolved);
  const senders = union([inside, ...routers.map(({ subnets }) => subnets)]);
  const breakerOf = groupBreakers(resolved);
  const packetSide = (alias: string): Side =>
    breakerOf(alias) === undefined ? sideOf(alias) : { points: NO_POINTS };
  const destinationOf = cached((alias: string): Side =>
    alias === SELF ? { points: owners.pointsOf(users) } : packetSide(alias),
  );
  const packetSource = cached((alias: string) => narrowedTo(senders, packetSide(alias)));
  const sshSource = cached((alias: string) =>
    narrowedTo(senders, asSshSource(alias, sideOf(alias), resolved, owners)),
  );
  const sourcesOf = ({ place, sources }: AccessRule): Side[] =>
    sources.map(place?.section === 'ssh' ? sshSource : packetSource);

  function permitsTo({ alias, traffic, doubt }: Target, rule: AccessRule, source: Side): Permit[] {
    const permits: Permit[] = [];
    const destination = destinationOf(alias);
    const add = (sources: PointSet, named: PointSet, families: number, why = doubt): void => {
      const from = alias === SELF ? intersect(sources, destination.points) : sources;
      const to = routed(alias, named, rule.via);
      permits.push({ from, to, traffic, families, rule, target: alias, named, doubt: why });
    };
    if (alias !== SELF && (source.byFamily || destination.byFamily)) {
      for (const family of FAMILIES) add(inFamily(source, family), inFamily(destination, family), family);
    } else add(source.points, destination.points, BOTH_FAMILIES);
    for (const { from, to, families } of source.exceptions ?? []) {
      if (overlaps(to, destination.points)) add(from, intersect(to, destination.points), families);
    }

    const mayBeNamed = destination.unsure?.points ?? destination.points;
    if (destination.unsure) add(source.points, mayBeNamed, BOTH_FAMILIES, destination.unsure.doubt);
    if (source.unsure) add(source.unsure.points, mayBeNamed, BOTH_FAMILIES, source.unsure.doubt);
    return permits;
  }

  const joined = new Map<string, Side>();
  return {
    permitsOf: perObject((rule) => {
      const spelling = sourceSpelling(rule);
      const source = joined.get(spelling) ?? joinSides(sourcesOf(rule));
      joined.set(spelling, source);
      return rule.targets.flatMap((target) => permitsTo(target, rule, source));
    }),
    nearness({ from, to }) {
      const touches = (end: PointSet): ((side: Side) => boolean) =>
        cached(({ points, unsure }) => unsure !== undefined || overlaps(points, end));
      const [isSource, isDestination] = [from && touches(from), to && touches(to)];
      return (rule) =>
        (!isSource || sourcesOf(rule).some(isSource)) &&
        (!isDestination || rule.targets.some(({ alias }) => isDestination(destinationOf(alias))));
    },
  };
}

/** A permit as plain flows: one for `autogroup:self` becomes one for each user who has a source in `near`. */
export function spelledOut(permit: Permit, near: PointSet, owners: Owners): Permit[] {
  if (permit.target !== SELF) return [permit];
  return owners.ownersIn(intersect(near, permit.from)).map((user) => {
    const own = owners.ownPoints(user);
    return { ...permit, from: intersect(own, permit.from), to: intersect(own, permit.to), named: own };
  });
}
