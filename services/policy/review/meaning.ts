import type { Node } from 'jsonc-parser';

/** A value without its comments and layout. Nothing in a policy depends on order, so that goes too. */
export function meaningOf(node: Node): string {
  if (!node.children) return JSON.stringify(node.value);
  const parts = node.children.map(meaningOf);
  return `${node.type}(${(node.type === 'property' ? parts : parts.sort()).join()})`;
}
