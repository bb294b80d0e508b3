import type { Edit, Node } from 'jsonc-parser';
import type { Mention } from '@/services/policy/names/mentions';
import { removalEdits } from '@/services/policy/text/listEdits';
import { fieldOf, itemsOf } from '@/services/policy/text/tree';

/** What has to go for these mentions to go: each one, or its whole rule if that would be left one-sided. */
export function nodesToWithdraw(mentions: Mention[]): Set<Node> {
  const named = new Set(mentions.map(({ node }) => node));
  const keepsAnItem = (list: Node | undefined): boolean => itemsOf(list).some((item) => !named.has(item));
  const onePerList = new Map(mentions.map((mention) => [mention.node.parent, mention]));
  const emptiedEntries = new Set<Node>();
  for (const [list, { entry, under }] of onePerList) {
    // A test still stands on its other list.
    const otherHalf = under === 'accept' ? 'deny' : under === 'deny' ? 'accept' : null;
    const hasOtherHalf = otherHalf && keepsAnItem(fieldOf(entry?.node, otherHalf));
    if (entry && !keepsAnItem(list) && !hasOtherHalf) emptiedEntries.add(entry.node);
  }
  return new Set(
    mentions.map(({ node, entry }) => (entry && emptiedEntries.has(entry.node) ? entry.node : node)),
  );
}

export const listsHolding = (nodes: Set<Node>): Node[] => [
  ...new Set([...nodes].flatMap(({ parent }) => parent ?? [])),
];

/** Takes items out of their lists. Each takes its own comments along. */
export const removeNodes = (text: string, nodes: Set<Node>): Edit[] =>
  listsHolding(nodes)
    .filter(({ type }) => type === 'array')
    .flatMap((list) => removalEdits(text, list, nodes));
