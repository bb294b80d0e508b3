import { replaceEqualDeep } from '@tanstack/react-query';

/** `fresh`, with the very objects of `shown` wherever nothing differs, so that what was built on them stands. */
export function keepUnchanged<Item extends { id: string }>(shown: Item[] | undefined, fresh: Item[]): Item[] {
  if (!shown) return fresh;
  const byId = new Map(shown.map((item) => [item.id, item]));
  const kept = fresh.map((item) => replaceEqualDeep(byId.get(item.id), item));
  return kept.length === shown.length && kept.every((item, index) => item === shown[index]) ? shown : kept;
}
