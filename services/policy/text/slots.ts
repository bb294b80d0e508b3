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
  before: Piece[];
  after: Piece[];
  isLast: boolean;
}

/** A line that holds no item. Without comments, it is blank. */
export interface Line {
  start: number;
  comments: Piece[];
}

const PIECES = /,|\r?\n|\/\/[^\n]*?(?=\r?\n)|\/\*[\s\S]*?\*\//g;

export const isComment = ({ kind }: Piece): boolean => kind === 'comment';
export const isNewline = ({ kind }: Piece): boolean => kind === 'newline';
export const isBlank = (line: Line | undefined): boolean => line?.comments.length === 0;

/** What stands between two items. Spaces and tabs are skipped. */
export function piecesBetween(text: string, from: number, to: number): Piece[] {
  const gap = text.slice(from, to);
  let reached = 0;
  return (gap.match(PIECES) ?? []).map((found) => {
    const start = gap.indexOf(found, reached);
    reached = start + found.length;
    const kind = found === ',' ? 'comma' : found.startsWith('/') ? 'comment' : 'newline';
    return { kind, start: from + start, end: from + reached };
  });
}

export function slotOf(text: string, list: Node, index: number): Slot {
  const items = list.children ?? [];
  const [previous, item, next] = [index > 0 ? items[index - 1] : undefined, items[index], items[index + 1]];
  if (!item) throw new RangeError(`No item ${index}`);
  const before = piecesBetween(text, previous ? endOf(previous) : list.offset + 1, item.offset);
  const after = piecesBetween(text, endOf(item), next ? next.offset : endOf(list) - 1);

  const opener = before.findLast((piece) => !isComment(piece));
  const lineStart = opener && isNewline(opener) ? opener.end : null;
  const comma = after.find(({ kind }) => kind === 'comma')?.start ?? null;
  const newline = after.find(isNewline);
  const lineEnd = newline && (comma === null || comma < newline.start) ? newline : null;
  return { start: item.offset, end: endOf(item), comma, lineEnd, lineStart, before, after, isLast: !next };
}

/** The whole lines between an item and the comma or bracket before it. */
export function linesAbove({ before }: Slot): Line[] {
  let lines: Line[] = [];
  for (const piece of before) {
    if (isComment(piece)) lines.at(-1)?.comments.push(piece);
    else if (isNewline(piece)) lines.push({ start: piece.end, comments: [] });
    else lines = [];
  }
  return lines.slice(0, -1);
}

export function hasBlankLineBelow({ after, lineEnd }: Slot): boolean {
  return lineEnd !== null && after[after.indexOf(lineEnd) + 1]?.kind === 'newline';
}

/** The leading white space of the line that holds this offset. */
export function indentAt(text: string, offset: number): string {
  return /^[ \t]*/.exec(text.slice(text.lastIndexOf('\n', offset - 1) + 1, offset))?.[0] ?? '';
}

export const indentUnitOf = (text: string): string => /^([ \t]+)"/m.exec(text)?.[1] ?? '  ';

const isSpace = (character: string | undefined): boolean => character === ' ' || character === '\t';

export function skipSpacesBack(text: string, offset: number): number {
  let reached = offset;
  while (isSpace(text[reached - 1])) reached -= 1;
  return reached;
}

export function skipSpaces(text: string, offset: number): number {
  let reached = offset;
  while (isSpace(text[reached])) reached += 1;
  return reached;
}
