import type { Node } from 'jsonc-parser';
import { recentResults } from '@/services/memo';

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

/** Beside `acls`, `_acls` is a note of the admin's: the releases that would read it as a field refuse the pair. */
export function fieldsAmong(members: Member[], name: string): Member[] {
  const id = name.toLowerCase();
  const plain = members.filter(({ key }) => key.length === id.length && key.toLowerCase() === id);
  return plain.length > 0
    ? plain
    : members.filter(({ key }) => key.length > id.length && fieldId(key) === id);
}

export const fieldsNamed = (node: Node | undefined, name: string): Member[] =>
  fieldsAmong(membersOf(node), name);

/** Where a field is repeated, servers that accept that read the last. */
export const fieldOf = (node: Node | undefined, name: string): Node | undefined =>
  fieldsNamed(node, name).at(-1)?.value;

export const textOf = (node: Node | undefined): string =>
  node?.type === 'string' || node?.type === 'number' ? String(node.value) : '';

export const textsOf = (node: Node | undefined): string[] => itemsOf(node).map(textOf);

// Every problem of a text asks for its line.
const knownLineStarts = recentResults<number[]>(1);

export function positionOf(text: string, offset: number): { line: number; column: number } {
  const lineStarts = knownLineStarts([text], () => [
    0,
    ...Array.from(text.matchAll(/\n/g), ({ index }) => index + 1),
  ]);
  let [line, beyond] = [0, lineStarts.length];
  while (beyond - line > 1) {
    const middle = (line + beyond) >> 1;
    if ((lineStarts[middle] ?? 0) <= offset) line = middle;
    else beyond = middle;
  }
  return { line: line + 1, column: offset - (lineStarts[line] ?? 0) + 1 };
}
