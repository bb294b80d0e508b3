import type { Position, Range, TextChange } from '@/types/codeView';
import { lineEndAt } from './cleanText';
import { applyEdits, replaceRange } from './splices';
import { positionOf } from './tree';

const withLineFeeds = (text: string): string => text.replaceAll('\r\n', '\n');

/** Makes a function that gives the offsets of positions, which must be asked for in order. */
function offsetFinder(text: string): (position: Position) => number {
  let [reached, lineStart] = [1, 0];
  return ({ line, column }) => {
    for (; reached < line; reached += 1) lineStart = text.indexOf('\n', lineStart) + 1;
    return lineStart + column - 1;
  };
}

/** Applies what was typed. Each line keeps its own line end, and a new line gets its neighbour's. */
export function applyTyping(text: string, changes: TextChange[], baseText: string): string {
  const offsetOf = offsetFinder(text);
  const edits = changes.map(({ from, to, insert }) => {
    const start = offsetOf(from);
    const lineEnd = text.includes('\n') ? lineEndAt(text, start) : lineEndAt(baseText, 0);
    return replaceRange(start, offsetOf(to), insert.replaceAll('\n', lineEnd));
  });
  const typed = applyEdits(text, edits);
  // A line break that was deleted and put back must not count as a change.
  const isRestored =
    changes.some(({ insert }) => insert.includes('\n')) && withLineFeeds(typed) === withLineFeeds(baseText);
  return isRestored ? baseText : typed;
}

/** What to underline for a problem: its length if it has one, or else the string or character that it starts at. */
export function rangeOf(text: string, { offset, length }: { offset: number; length?: number }): Range {
  const end = offset + (length ?? /^"[^"\r\n]*"/.exec(text.slice(offset, offset + 200))?.[0].length ?? 1);
  return { from: positionOf(text, offset), to: positionOf(text, Math.min(end, text.length)) };
}
