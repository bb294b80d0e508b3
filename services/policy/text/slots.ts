import type { Node } from 'jsonc-parser';
import { endOf } from './tree';

export interface Piece {
  kind: 'comma' | 'newline' | 'comment';
  start: number;
  end: number;
}

/** An item of an array or object, with the punctuation and comments around it. */
export interface Slot {
  start: number;
  end: number;
  comma: number | null;
  /** Where its line ends, unless the next item or the closing bracket comes first. */
  lineEnd: Piece | null;
  /** Where its line starts, unless an earlier item, a comma or the opening bracket is on it. */
  lineStart: number | null;
  /** Where the comment lines directly above it start. */
  headingStart: number | null;
  before: Piece[];
  after: Piece[];
}

/** What stands between two items. Spaces and tabs are skipped. */
export function piecesBetween(text: string, from: number, to: number): Piece[] {
  return [...text.slice(from, to).matchAll(/,|\r?\n|\/\/[^\r\n]*|\/\*[\s\S]*?\*\//g)].map(
    ({ 0: found, index }) => ({
      kind: found === ',' ? 'comma' : found.startsWith('/') ? 'comment' : 'newline',
      start: from + index,
      end: from + index + found.length,
    }),
  );
}

export function slotOf(text: string, list: Node, index: number): Slot {
  const { [index - 1]: previous, [index]: item, [index + 1]: next } = list.children ?? [];
  if (!item) throw new RangeError(`No item ${index}`);
  const before = piecesBetween(text, previous ? endOf(previous) : list.offset + 1, item.offset);
  const after = piecesBetween(text, endOf(item), next ? next.offset : endOf(list) - 1);

  let lineStart: number | null = null;
  let headingStart: number | null = null;
  before.forEach(({ kind, end }, at) => {
    if (kind === 'comma') lineStart = headingStart = null;
    if (kind !== 'newline') return;
    lineStart = end;
    // A blank line ends a heading: what is above it is about the section.
    if (headingStart === null || before[at - 1]?.kind === 'newline') headingStart = end;
  });

  const comma = after.find(({ kind }) => kind === 'comma')?.start ?? null;
  const newline = after.find(({ kind }) => kind === 'newline');
  const lineEnd = newline && (comma === null || comma < newline.start) ? newline : null;
  return { start: item.offset, end: endOf(item), comma, lineEnd, lineStart, headingStart, before, after };
}

/** The leading white space of the line that holds this offset. */
export function indentAt(text: string, offset: number): string {
  return /^[ \t]*/.exec(text.slice(text.lastIndexOf('\n', offset - 1) + 1, offset))?.[0] ?? '';
}

export const indentUnitOf = (text: string): string => /^([ \t]+)"/m.exec(text)?.[1] ?? '  ';
