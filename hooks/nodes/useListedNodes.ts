import { useMemo } from 'react';
import type { TailnetView } from '@/hooks/servers/useServer';
import { searchNodes, sortNodes } from '@/services/nodes/listing';
import { passesFilter } from '@/services/nodes/status';
import type { NodeView } from '@/stores/nodes/nodeViews';
import type { TailnetNode } from '@/types/tailnet';

/** What the Nodes tab lists. Each stage is kept, so that a keystroke repeats only the search. */
export function useListedNodes(
  { tailnet: { nodes }, directory, now }: TailnetView,
  { filter, ownerId, tag, query, sort }: NodeView,
): TailnetNode[] {
  // The filter of a user who has since been deleted no longer applies.
  const userId = directory.user(ownerId)?.id;
  const sorted = useMemo(() => sortNodes(nodes, sort), [nodes, sort]);
  const filtered = useMemo(
    () =>
      sorted.filter(
        (node) =>
          (userId === undefined || node.userId === userId) &&
          (tag === null || node.tags.includes(tag)) &&
          passesFilter(node, filter, now),
      ),
    [sorted, userId, tag, filter, now],
  );
  return useMemo(() => searchNodes(filtered, query, directory), [filtered, query, directory]);
}
