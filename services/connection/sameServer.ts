import type { Tailnet } from '@/types/tailnet';

/** How far a server that has just answered looks like the one that an entry was saved for. */
export type Likeness = 'same' | 'different' | 'unknown';

// Headscale has no id of its own. A database hands out the same ids as any other, and a device has
// one machine key for all servers, but only a copy of it also has the same creation times.
const marksOf = ({ nodes, users }: Tailnet): string[] => [
  ...nodes.map(({ id, createdAt, machineKey }) => `node ${id} ${createdAt} ${machineKey}`),
  ...users.map(({ id, createdAt, name }) => `user ${id} ${createdAt} ${name}`),
];

/** Evidence, and no proof: a staging copy looks the same, and a server whose every record is new does not. */
export function likenessOf(known: Tailnet | undefined, found: Tailnet): Likeness {
  const marks = new Set(known && marksOf(known));
  if (marks.size === 0) return 'unknown';
  return marksOf(found).some((mark) => marks.has(mark)) ? 'same' : 'different';
}
