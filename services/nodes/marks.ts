import { t } from '@/localization';
import { hasRoutes } from '@/services/routes/table';
import { timeAgo, timeUntil } from '@/services/time';
import type { TailnetNode } from '@/types/tailnet';
import type { NodeSort } from './listing';
import { routesOf } from './routes';
import { isExpiring } from './status';

export const MARK_KINDS = ['router', 'exitNode', 'pending', 'expiring', 'sortedBy'] as const;
export type MarkKind = (typeof MARK_KINDS)[number];

/** What sets a node apart, in a word or two each. */
export type Marks = Partial<Record<MarkKind, string>>;

const words = t.nodes.marks;

/** In a list that is sorted by something which its rows do not show, that is a mark too. */
export function marksOf(node: TailnetNode, now: number, sort?: NodeSort): Marks {
  const { expiry, createdAt } = node;
  const marks: Marks = {};
  for (const { isExit, advertised, approved } of hasRoutes(node) ? routesOf(node) : []) {
    if (!advertised) continue;
    const kind = isExit ? 'exitNode' : 'router';
    marks[kind] = words[kind];
    if (!approved) marks.pending = words.pending;
  }
  if (expiry !== null && isExpiring(node, now)) marks.expiring = words.expires(timeUntil(expiry, now));
  else if (expiry !== null && expiry > now && sort === 'expiry')
    marks.sortedBy = words.expires(timeUntil(expiry, now));
  if (createdAt !== null && sort === 'newest') marks.sortedBy = words.joined(timeAgo(createdAt, now));
  return marks;
}
