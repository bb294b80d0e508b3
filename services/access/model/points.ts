import { cached } from '@/services/memo';
import {
  addressValue,
  byValue,
  countBelow,
  familyOf,
  formatRange,
  IPV4,
  IPV6,
  rangeOf,
  type AddressRange,
  type Family,
} from '@/services/access/sets/addresses';
import type { Speakers } from '@/services/access/sets/flows';
import {
  intersect,
  minus,
  NO_POINTS,
  pointsIn,
  runOf,
  setOf,
  union,
  type PointSet,
} from '@/services/access/sets/pointSets';
import { joinSpans } from '@/services/access/sets/spans';
import { EXIT_PREFIXES } from '@/services/nodes/routes';
import type { TailnetUser } from '@/types/tailnet';
import type { ModelNode } from './nodes';

export const TAILNET_RANGES = { [IPV4]: '100.64.0.0/10', [IPV6]: 'fd7a:115c:a1e0::/48' };
const PUBLIC_RANGES = ['0.0.0.0/0', '2000::/3'];
const PRIVATE_RANGES = [
  '10.0.0.0/8',
  '172.16.0.0/12',
  '192.168.0.0/16',
  '169.254.0.0/16',
  TAILNET_RANGES[IPV4],
];

/**
 * Numbers everything that traffic can come from or go to. First come the nodes. Then each user has a
 * point, which stands for a device that they have yet to add. Last come the addresses outside the
 * tailnet, in stretches so short that no rule or route begins or ends within one.
 */
export interface Points {
  ofNode: (id: string) => number;
  ofUser: (id: string) => number;
  hasUser: (id: string) => boolean;
  nodesIn: (set: PointSet) => ModelNode[];
  usersIn: (set: PointSet) => TailnetUser[];
  nodesWithin: (range: Omit<AddressRange, 'written'>) => PointSet;
  /** The stretches that an address or a subnet touches. */
  stretchesOf: (prefix: string) => PointSet;
  /** The stretches in a set, written as addresses. */
  rangesIn: (set: PointSet) => string[];
  outside: PointSet;
  internet: PointSet;
  speakers: Speakers;
}

function addressBook(nodes: ModelNode[], family: Family): { values: bigint[]; holders: number[] } {
  const entries: { value: bigint; point: number }[] = [];
  nodes.forEach(({ ipAddresses }, point) => {
    const value = addressValue(ipAddresses.find((address) => familyOf(address) === family) ?? '');
    if (value !== null) entries.push({ value, point });
  });
  entries.sort((a, b) => byValue(a.value, b.value));
  return { values: entries.map(({ value }) => value), holders: entries.map(({ point }) => point) };
}

/** `prefixes` are all that a policy names. Whatever else is among them is passed over. */
export function numberPoints(nodes: ModelNode[], users: TailnetUser[], prefixes: string[]): Points {
  const firstStretch = nodes.length + users.length;
  const [allNodes, allUsers] = [runOf(0, nodes.length), runOf(nodes.length, firstStretch)];
  const nodePoints = new Map<string, number>();
  const userPoints = new Map(users.map(({ id }, at) => [id, nodes.length + at]));
  const holders: Record<Family, number[]> = { [IPV4]: [], [IPV6]: [] };
  const firstOctets = new Set<number>();
  const known = new Set([
    ...prefixes,
    ...EXIT_PREFIXES,
    ...PUBLIC_RANGES,
    ...PRIVATE_RANGES,
    TAILNET_RANGES[IPV6],
  ]);
  nodes.forEach(({ id, ipAddresses, availableRoutes }, point) => {
    nodePoints.set(id, point);
    for (const address of ipAddresses) {
      const family = familyOf(address);
      holders[family].push(point);
      if (family === IPV4) firstOctets.add(parseInt(address));
    }
    for (const route of availableRoutes) known.add(route);
  });

  const parsed = cached(rangeOf);
  const ranges = [...known].flatMap((prefix) => parsed(prefix) ?? []);
  const edges = [...new Set(ranges.flatMap(({ first, end }) => [first, end]))].sort(byValue);
  const edgeAt = (point: number): bigint => edges[point - firstStretch] ?? 0n;
  const stretchesOf = cached((prefix: string) => {
    const range = parsed(prefix);
    if (!range) return NO_POINTS;
    const first = countBelow(edges, range.first + 1n) - 1;
    return runOf(firstStretch + first, firstStretch + countBelow(edges, range.end));
  });
  const outside = union(EXIT_PREFIXES.map(stretchesOf));
  const bookOf = cached((family: Family) => addressBook(nodes, family));
  // Most subnets lie far from any node, which is known without reading every address in full.
  const mayHoldIpv4 = (first: bigint, end: bigint): boolean =>
    [...firstOctets].some((octet) => first >> 24n <= octet && octet <= (end - 1n) >> 24n);
  const speakersOf = (family: Family, everything: string): PointSet => {
    const isHandedOut = holders[family].length > 0 || nodes.length === 0;
    const newcomers = isHandedOut ? allUsers : NO_POINTS;
    return union([setOf(holders[family]), newcomers, stretchesOf(everything)]);
  };

  return {
    ofNode: (id) => nodePoints.get(id) as number,
    ofUser: (id) => userPoints.get(id) as number,
    hasUser: (id) => userPoints.has(id),
    nodesIn: (set) => pointsIn(intersect(set, allNodes)).map((point) => nodes[point] as ModelNode),
    usersIn: (set) =>
      pointsIn(intersect(set, allUsers)).map((point) => users[point - nodes.length] as TailnetUser),
    nodesWithin({ family, first, end }) {
      if (family === IPV4 && !mayHoldIpv4(first, end)) return NO_POINTS;
      const book = bookOf(family);
      return setOf(book.holders.slice(countBelow(book.values, first), countBelow(book.values, end)));
    },
    stretchesOf,
    rangesIn(set) {
      const runs = joinSpans(pointsIn(intersect(set, outside)).map((point) => [point, point]));
      return runs.map(([first, last]) => formatRange(edgeAt(first), edgeAt(last + 1)));
    },
    outside,
    internet: minus(union(PUBLIC_RANGES.map(stretchesOf)), union(PRIVATE_RANGES.map(stretchesOf))),
    speakers: { [IPV4]: speakersOf(IPV4, '0.0.0.0/0'), [IPV6]: speakersOf(IPV6, '::/0') },
  };
}
