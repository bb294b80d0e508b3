import type { Edit, Node } from 'jsonc-parser';
import { lineEndAt } from './cleanText';
import { entryOf, type Entry } from './comments';
import { hasBlankLineBelow, indentAt, indentUnitOf, isBlank } from './slots';
import { applyEdits, insertAt, replaceRange } from './splices';
import { endOf } from './tree';

const hasComments = ({ above, leading, trailing }: Entry): boolean =>
  above.length + leading.length + trailing.length > 0;

/** Gives two neighbours lines of their own when either has a comment, so that each keeps its own. */
export function separateNeighbours(text: string, list: Node, index: number): string {
  const entries = [entryOf(text, list, index), entryOf(text, list, index + 1)];
  if (!entries.some(hasComments)) return text;
  const breaks = new Set<number>();
  for (const { before, comma, lineStart, lineEnd, isLast } of entries) {
    if (lineStart === null) breaks.add(before.find(({ kind }) => kind === 'comma')?.end ?? list.offset + 1);
    if (!lineEnd) breaks.add(comma === null || isLast ? endOf(list) - 1 : comma + 1);
  }
  const lineBreak = lineEndAt(text, list.offset) + indentAt(text, list.offset) + indentUnitOf(text);
  return applyEdits(
    text,
    [...breaks].map((offset) => insertAt(offset, lineBreak)),
  );
}

const topOf = ({ above, leading, start }: Entry): number =>
  above[0]?.comments[0]?.start ?? leading[0]?.start ?? start;

/** What follows an item up to the end of its own comments, without its comma. */
function notesAfter(text: string, { end, comma, trailing }: Entry): string {
  const last = trailing.at(-1)?.end ?? end;
  return comma !== null && comma < last
    ? text.slice(end, comma) + text.slice(comma + 1, last)
    : text.slice(end, last);
}

function put(text: string, moved: Entry, place: Entry, setsApart: boolean): Edit {
  const end = place.trailing.at(-1)?.end ?? place.end;
  const takesComma =
    place.comma !== null && (place.comma < end || (place.lineEnd !== null && hasComments(moved)));
  const gap = setsApart && moved.above.length > 0 ? lineEndAt(text, place.end) : '';
  const isUnderComment = place.apart.length > 0 && !isBlank(place.apart.at(-1));
  const start = place.lineStart === null ? topOf(place) : (place.above[0]?.start ?? place.lineStart);
  const content = [
    isUnderComment ? gap : '',
    text.slice(start, topOf(place)),
    text.slice(topOf(moved), moved.end),
    takesComma ? ',' : '',
    notesAfter(text, moved),
    place.isLast || hasBlankLineBelow(place) ? '' : gap,
  ];
  return replaceRange(start, takesComma ? Math.max(end, (place.comma ?? 0) + 1) : end, content.join(''));
}

/**
 * Swaps an item with the next. Comments go with their item; commas and headings stay with their place.
 * `setsApart` puts blank lines round an item whose comment could be taken for a heading where it lands.
 */
export function swapNeighbours(text: string, list: Node, index: number, setsApart: boolean): string {
  const [first, second] = [entryOf(text, list, index), entryOf(text, list, index + 1)];
  return applyEdits(text, [put(text, second, first, setsApart), put(text, first, second, setsApart)]);
}
