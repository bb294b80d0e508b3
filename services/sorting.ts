/** A copy in rising order of rank, which is worked out once for each item. Equals keep their order. */
export const sortedBy = <T>(items: T[], rankOf: (item: T) => number | string): T[] =>
  items
    .map((item) => ({ item, rank: rankOf(item) }))
    .sort((a, b) => Number(a.rank > b.rank) - Number(a.rank < b.rank))
    .map(({ item }) => item);
