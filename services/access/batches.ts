import { groupBy } from '@/services/collections';

/** The items that have the same key, together. No batch is empty. */
export const batchesOf = <T>(items: T[], keyOf: (item: T) => unknown): [T, ...T[]][] =>
  [...groupBy(items, keyOf).values()] as [T, ...T[]][];
