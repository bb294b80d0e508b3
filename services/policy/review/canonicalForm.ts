import type { Node } from 'jsonc-parser';

/** A value without its comments and layout. Nothing in a policy depends on order, so that goes too. */
export function canonicalForm(node: Node): string {
  if (!node.children) return JSON.stringify(node.value);
  const parts = node.children.map(canonicalForm);
  return `${node.type}(${(node.type === 'property' ? parts : parts.sort()).join()})`;
}
