import { useEffect, useMemo } from 'react';
import type { TailnetView } from '@/hooks/servers/useServer';
import { searchNodes, sortNodes } from '@/services/nodes/listing';
import { passesFilter } from '@/services/nodes/status';
import type { NodeView } from '@/stores/nodes/nodeViews';
import type { TailnetNode } from '@/types/tailnet';

/** After the first rows are drawn, and before anyone can have reached the search field and typed. */
const PREPARE_SEARCH_AFTER_MS = 300;

/** What the Nodes tab lists. Each stage is kept, so that a keystroke repeats only the search. */
export function useListedNodes(
  { tailnet: { nodes }, directory, now }: TailnetView,
  { filter, ownerId, tag, query, sort }: NodeView,
): TailnetNode[] {
  useEffect(() => {
    const timer = setTimeout(() => nodes.forEach(directory.nodeSearchText), PREPARE_SEARCH_AFTER_MS);
    return () => clearTimeout(timer);
  }, [nodes, directory]);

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
