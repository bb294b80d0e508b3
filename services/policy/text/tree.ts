import type { Node } from 'jsonc-parser';

export interface Member {
  key: string;
  property: Node;
  value: Node;
}

export const endOf = (node: Node): number => node.offset + node.length;

/** Headscale reads field names in any letter case, and from 0.27 ignores `_` and `-` in them. */
export const fieldId = (key: string): string => key.toLowerCase().replace(/[_-]/g, '');

export function membersOf(node: Node | undefined): Member[] {
  if (node?.type !== 'object') return [];
  return (node.children ?? []).map((property) => {
    const [key, value] = property.children as [Node, Node];
    return { key: key.value as string, property, value };
  });
}

export const itemsOf = (node: Node | undefined): Node[] =>
  node?.type === 'array' ? (node.children ?? []) : [];

export function fieldsNamed(node: Node | undefined, name: string): Member[] {
  const id = fieldId(name);
  return membersOf(node).filter(({ key }) => key === name || fieldId(key) === id);
}

/** Where a field is repeated, servers that accept that read the last. */
export const fieldOf = (node: Node | undefined, name: string): Node | undefined =>
  fieldsNamed(node, name).at(-1)?.value;

export const textOf = (node: Node | undefined): string =>
  node?.type === 'string' || node?.type === 'number' ? String(node.value) : '';

export const textsOf = (node: Node | undefined): string[] => itemsOf(node).map(textOf);

export function positionOf(text: string, offset: number): { line: number; column: number } {
  const lines = text.slice(0, offset).split('\n');
  return { line: lines.length, column: (lines.at(-1)?.length ?? 0) + 1 };
}
