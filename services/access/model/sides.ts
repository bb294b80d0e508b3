import { t } from '@/localization';
import { cached } from '@/services/memo';
import { groupBy } from '@/services/collections';
import { IPV4, IPV6, rangeOf, type AddressRange, type Family } from '@/services/access/sets/addresses';
import {
  covers,
  intersect,
  minus,
  NO_POINTS,
  setOf,
  union,
  type PointSet,
} from '@/services/access/sets/pointSets';
import type { Flow } from '@/services/access/sets/flows';
import type { ModelNode } from './nodes';
import { asksForDefinedTag, hasForcedTag, type Ground, type Owners } from './owners';
import { TAILNET_RANGES } from './points';
import { INTERNET } from './rules';

/** What a name in a rule stands for. */
export interface Side {
  points: PointSet;
  /** Set where some of `points` are named by only one of their two addresses. */
  byFamily?: Record<Family, PointSet>;
  /** As a source: those whom `byFamily` leaves out, and the few destinations where they count all the same. */
  exceptions?: Omit<Flow, 'traffic'>[];
  /** What it may stand for besides, and why that is not known. */
  unsure?: { points: PointSet; doubt: string };
}

export interface Sides {
  sideOf: (alias: string) => Side;
  people: PointSet;
  /** Every node and user. */
  inside: PointSet;
}

export function resolveSides({ nodes, users, policy, abilities, points }: Ground, owners: Owners): Sides {
  const { access, policy: dialect } = abilities;
  const setOfNodes = (some: ModelNode[]): PointSet => setOf(some.map(({ id }) => points.ofNode(id)));
  const people = setOf(users.map(({ id }) => points.ofUser(id)));
  const inside = union([setOfNodes(nodes), people]);
  const everything = union([inside, points.outside]);
  const withTags = nodes.filter(({ tags }) => tags.length > 0);
  const tagged = setOfNodes(withTags.filter((node) => hasForcedTag(node) || asksForDefinedTag(node, policy)));
  const bearers = groupBy(
    withTags.flatMap((node) => node.tags.map((tag) => ({ tag, node }))),
    ({ tag }) => tag,
  );
  const builtIn = new Map([
    ['*', everything],
    ['autogroup:danger-all', everything],
    ['autogroup:tagged', tagged],
    ['autogroup:member', minus(inside, tagged)],
    [INTERNET, points.internet],
  ]);

  const unknown = (name: string): Side => ({
    points: NO_POINTS,
    unsure: { points: everything, doubt: t.access.doubt.unknownName(name) },
  });

  function groupSide(group: string): Side {
    const members = policy.groups.get(group);
    if (!members) return unknown(group);
    const isOdd = (member: string): boolean =>
      dialect.strictNames ? !member.includes('@') || member === '@' : member.startsWith('group:');
    const odd = members.find(isOdd);
    if (odd !== undefined) return unknown(odd);
    return { points: owners.pointsOf(owners.membersOf(group), access.groupsCoverTaggedNodes) };
  }

  function tagSide(tag: string): Side {
    const mayHave = ({ advertisedTags, userId }: ModelNode): boolean =>
      !advertisedTags.includes(tag) || owners.ownersOfTag(tag).some(({ id }) => id === userId);
    return { points: setOfNodes((bearers.get(tag) ?? []).map(({ node }) => node).filter(mayHave)) };
  }

  function namedInFull(range: AddressRange, within: PointSet, isHost: boolean): PointSet {
    if (!access.addressesCoverBothFamilies) return NO_POINTS;
    if (access.rangesCoverBothFamilies || isHost) return within;
    return points.nodesWithin({ ...range, first: range.written, end: range.written + 1n });
  }

  function addressSide(prefix: string, isHost: boolean): Side {
    const range = rangeOf(prefix);
    if (!range) return unknown(prefix);
    const stretches = points.stretchesOf(prefix);
    const takesNewcomers = covers(stretches, points.stretchesOf(TAILNET_RANGES[range.family]));
    const present = intersect(points.nodesWithin(range), inside);
    const within = takesNewcomers ? union([present, people]) : present;
    const all = union([within, stretches]);
    const otherFamily = range.family === IPV4 ? IPV6 : IPV4;
    const halfNamed = minus(
      intersect(within, points.speakers[otherFamily]),
      namedInFull(range, within, isHost),
    );
    const rest = minus(all, halfNamed);
    return rest === all
      ? { points: all }
      : { points: all, byFamily: { [IPV4]: all, [IPV6]: all, [otherFamily]: rest } };
  }

  function resolve(alias: string): Side {
    const known = builtIn.get(alias);
    if (known) return { points: known };
    if (alias.startsWith('autogroup:') || alias === '@') return unknown(alias);
    const isUser = dialect.strictNames && alias.includes('@');
    if (!isUser && alias.startsWith('group:')) return groupSide(alias);
    if (!isUser && alias.startsWith('tag:')) return tagSide(alias);

    const user = owners.userNamed(alias, 'acls');
    const asUser = { points: user ? owners.ownPoints(user) : NO_POINTS };
    // Where a bare word can be a user, it is a host only if no such user has a device.
    if (isUser || (user && owners.devicesOf(user.id).length > 0)) return asUser;
    const host = policy.hosts.get(alias);
    if (host !== undefined) return addressSide(host, true);
    return dialect.strictNames || rangeOf(alias) ? addressSide(alias, false) : asUser;
  }

  return { sideOf: cached(resolve), people, inside };
}
