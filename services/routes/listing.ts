import { perObject } from '@/services/collections';
import { sortedBy } from '@/services/sorting';
import { foldText, search } from '@/services/typedText';
import { subnetBits } from './addresses';
import { addressesIn, addressesInside } from './search';
import type { RouteEntry, RouteState } from './table';

export const ROUTE_FILTERS = ['all', 'trouble', 'pending'] as const;
export type RouteFilter = (typeof ROUTE_FILTERS)[number];

const TROUBLE: RouteState[] = ['down', 'stalled', 'lastRouter'];

const PASSES: Record<RouteFilter, (entry: RouteEntry) => boolean> = {
  all: () => true,
  trouble: ({ state }) => TROUBLE.includes(state),
  pending: ({ routers }) => routers.some(({ state }) => state === 'pending'),
};

/** IPv4, then IPv6, with a subnet before those inside it. The exit nodes come last. */
export const inAddressOrder = perObject((table: RouteEntry[]): RouteEntry[] =>
  sortedBy(table, ({ key }) => subnetBits(key) ?? key),
);

/** Finds an entry by its subnet, its name, its routers or any address inside it. */
export function listRoutes(
  table: RouteEntry[],
  { filter, query }: { filter: RouteFilter; query: string },
  nameOf: (entry: RouteEntry) => string | undefined,
): RouteEntry[] {
  const addresses = addressesIn(query);
  return search(table.filter(PASSES[filter]), query, (entry) => {
    const routers = entry.routers.map(({ node }) => node.givenName);
    const inside = addressesInside(addresses, [entry.key]);
    return foldText([entry.key, nameOf(entry), ...routers, ...inside].join(' '));
  });
}
