import { t } from '@/localization';
import type { AccessModel } from '@/services/access/model/model';
import { carriedBy } from '@/services/access/model/routers';
import { INTERNET } from '@/services/access/model/rules';
import {
  covers,
  has,
  intersect,
  isEmpty,
  minus,
  overlaps,
  sizeOf,
  union,
  type PointSet,
} from '@/services/access/sets/pointSets';
import { NEW_USER_ID } from '@/services/changes/foresight';
import { directoryOf } from '@/services/directory';
import type { Tailnet, TailnetUser } from '@/types/tailnet';

type End = 'sources' | 'targets';

/** Each says a set of points as a person would, with those of the rule's names that fit. */
export type Namer = Record<End, (set: PointSet, aliases: string[]) => string>;

/** Up to so many names read better than a group with exceptions. */
export const FEW = 3;
/** So many points are not worth naming just to count the names. */
const MANY = 200;

export function namerFor(model: AccessModel, tailnet: Tailnet): Namer {
  const { points, owners, policy, routers, inside } = model;
  const labelOf = (user: TailnetUser): string =>
    user.id === NEW_USER_ID ? t.access.newUser : directoryOf(tailnet).labelOf(user);

  function oneByOne(set: PointSet, end: End): string[] {
    const words = t.access[end];
    const people = points.usersIn(set);
    const isWhole = ({ id }: TailnetUser): boolean =>
      owners.devicesOf(id).every((node) => has(set, points.ofNode(node.id)));
    const whole = people.filter(isWhole);
    const internet = Object.values(points.speakers)
      .map((speakers) => intersect(points.internet, speakers))
      .filter((half) => covers(set, half));
    return [
      ...whole.map((user) => words.user(labelOf(user))),
      ...points.nodesIn(minus(set, owners.pointsOf(whole))).map(({ givenName }) => givenName),
      ...people.filter((user) => !isWhole(user)).map((user) => t.access.futureDevices(labelOf(user))),
      ...(internet.length > 0 ? [t.access.internet] : []),
      ...points.rangesIn(minus(set, union(internet))),
    ];
  }

  /** A name that stands for many, with what it has to hold for that name to be true. */
  function collective(alias: string, end: End): { label: string; whole: PointSet } | null {
    const words = t.access[end];
    const named = model.sideOf(alias).points;
    if (alias === '*') {
      const beyond = end === 'targets' ? [carriedBy(routers)] : routers.map(({ subnets }) => subnets);
      return { label: words.any, whole: union([inside, ...beyond]) };
    }
    if (alias === 'autogroup:member') return { label: words.members, whole: named };
    if (alias === 'autogroup:tagged') return { label: t.access.allTagged, whole: named };
    if (alias === INTERNET) return { label: t.access.internet, whole: named };
    if (policy.groups.has(alias)) return { label: words.group(alias), whole: named };
    if (!policy.hosts.has(alias) && !alias.startsWith('tag:')) return null;
    return { label: alias, whole: overlaps(named, inside) ? intersect(named, inside) : named };
  }

  function isShorterToExcept(present: PointSet, missing: PointSet, end: End): boolean {
    if (sizeOf(present) > MANY || sizeOf(missing) > MANY) return sizeOf(missing) < sizeOf(present);
    return oneByOne(present, end).length > Math.max(FEW, oneByOne(missing, end).length);
  }

  const describe = (end: End) => (set: PointSet, aliases: string[]) => {
    const names: string[] = [];
    let rest = set;
    for (const alias of aliases.includes('*') ? ['*'] : aliases) {
      const found = collective(alias, end);
      if (!found || !overlaps(found.whole, rest)) continue;
      const { label, whole } = found;
      const missing = minus(whole, set);
      if (isEmpty(missing)) names.push(label);
      else if (isShorterToExcept(intersect(whole, rest), missing, end))
        names.push(t.access.except(label, oneByOne(missing, end)));
      else continue;
      rest = minus(rest, whole);
    }
    return t.listed([...names, ...oneByOne(rest, end)]);
  };
  return { sources: describe('sources'), targets: describe('targets') };
}
