import type { Directory } from '@/services/directory';
import { addressesIn, addressesInside } from '@/services/routes/search';
import { hasRoutes } from '@/services/routes/table';
import { sortedBy } from '@/services/sorting';
import { search } from '@/services/typedText';
import type { TailnetNode } from '@/types/tailnet';
import { routesOf } from './routes';

export const NODE_SORTS = ['name', 'lastSeen', 'expiry', 'newest', 'oldest'] as const;
export type NodeSort = (typeof NODE_SORTS)[number];

const NUMBER_WIDTH = 12;

const RANKS = {
  // Padded, so that web-2 comes before web-10.
  name: ({ givenName }) =>
    givenName.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0')),
  lastSeen: ({ online, lastSeen }) => (online ? -Infinity : -(lastSeen ?? 0)),
  expiry: ({ expiry }) => expiry ?? Infinity,
  newest: ({ createdAt }) => -(createdAt ?? 0),
  oldest: ({ createdAt }) => createdAt ?? 0,
} satisfies Record<NodeSort, (node: TailnetNode) => number | string>;

const isOldestFirst = (nodes: TailnetNode[]): boolean =>
  nodes.every((node, index) => RANKS.oldest(nodes[index - 1] ?? node) <= RANKS.oldest(node));

/** The server lists nodes as they joined, so the order that the tab opens in seldom costs a sort. */
export const sortNodes = (nodes: TailnetNode[], sort: NodeSort): TailnetNode[] =>
  sort === 'oldest' && isOldestFirst(nodes) ? nodes : sortedBy(nodes, RANKS[sort]);

/** A router is also found by its subnets, and by any address inside them. */
export function searchNodes(nodes: TailnetNode[], query: string, directory: Directory): TailnetNode[] {
  const addresses = addressesIn(query);
  return search(nodes, query, (node) => {
    const text = directory.nodeSearchText(node);
    if (!hasRoutes(node)) return text;
    const subnets = routesOf(node).flatMap(({ isExit, prefixes }) => (isExit ? [] : prefixes));
    return [text, ...subnets, ...addressesInside(addresses, subnets)].join(' ');
  });
}

/** Each tag in use, in order, with the number of its nodes. */
export function tagCounts(nodes: TailnetNode[]): [tag: string, count: number][] {
  const counts = new Map<string, number>();
  for (const { tags } of nodes) for (const tag of tags) counts.set(tag, (counts.get(tag) ?? 0) + 1);
  return sortedBy([...counts], ([tag]) => tag);
}
