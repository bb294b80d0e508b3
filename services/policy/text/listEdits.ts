import type { Edit, Node } from 'jsonc-parser';
import { lineEndAt } from './cleanText';
import { commentsBeforeFirst, entryOf, type Entry } from './comments';
import {
  hasBlankLineBelow,
  indentAt,
  indentUnitOf,
  isBlank,
  isComment,
  isNewline,
  piecesBetween,
  skipSpaces,
  skipSpacesBack,
  slotOf,
} from './slots';
import { applyEdits, cut, insertAt, replaceRange } from './splices';
import { endOf } from './tree';

// jsonc-parser's own modify() corrupts deletes and hands comments to the wrong item, so these
// edits of an array's or object's items are worked out from its tree.

/** How the lines of a new item start and end. */
export interface Layout {
  indent: string;
  lineEnd: string;
}

type Render = (layout: Layout) => string[];

const onOwnLines = (render: Render, layout: Layout): string =>
  render(layout)
    .map((item) => layout.lineEnd + layout.indent + item)
    .join(',');

function firstItems(text: string, list: Node, render: Render, wantsLines: boolean): Edit {
  const lineEnd = lineEndAt(text, list.offset);
  const indent = indentAt(text, list.offset);
  const close = endOf(list) - 1;
  const firstBreak = piecesBetween(text, list.offset + 1, close).find(isNewline);
  if (!firstBreak && !wantsLines) return insertAt(close, render({ indent, lineEnd }).join(', '));
  const lines = onOwnLines(render, { indent: indent + indentUnitOf(text), lineEnd });
  if (!firstBreak) return insertAt(close, lines + lineEnd + indent);
  // Above any comment that the list holds, which would otherwise come to be about the new item.
  return insertAt(firstBreak.start, lines);
}

function furtherItems(text: string, last: Entry, render: Render): Edit {
  const layout = { indent: indentAt(text, last.start), lineEnd: lineEndAt(text, last.end) };
  const inLine = (): string => render(layout).join(', ');
  if (!last.lineEnd || (last.lineStart === null && last.trailing.length === 0)) {
    const note = last.trailing.at(-1);
    if (!note) return insertAt(last.end, `, ${inLine()}`);
    // Past the last item's comments, which would otherwise come to be about the new one.
    if (last.comma === null) return insertAt(note.end, `, ${inLine()}`);
    const { comma } = last;
    const later = commentsBeforeFirst(
      last.after.filter(({ start }) => start > comma),
      isNewline,
    ).at(-1);
    return later
      ? insertAt(later.end, `${onOwnLines(render, layout)},`)
      : insertAt(comma + 1, ` ${inLine()},`);
  }
  const standsApart = isBlank(last.apart.at(-1));
  const lines = (standsApart ? layout.lineEnd : '') + onOwnLines(render, layout);
  const restOfLine = text.slice(last.end, last.lineEnd.start);
  const content = last.comma === null ? `,${restOfLine}${lines}` : `${restOfLine}${lines},`;
  return replaceRange(last.end, last.lineEnd.start, content);
}

/** Adds items at the end, laid out like the one before them. `wantsLines` is for a list that has none. */
export function appendItems(text: string, list: Node, render: Render, wantsLines: boolean): string {
  const count = list.children?.length ?? 0;
  return applyEdits(text, [
    count === 0
      ? firstItems(text, list, render, wantsLines)
      : furtherItems(text, entryOf(text, list, count - 1), render),
  ]);
}

/** Whether its lines hold nothing but the item, its comma and its own comments. */
function fillsItsLines({ lineStart, lineEnd, before, after, leading, trailing }: Entry): boolean {
  if (lineStart === null || !lineEnd) return false;
  const beside = [...before, ...after].filter(
    (piece) => isComment(piece) && piece.start >= lineStart && piece.start < lineEnd.start,
  );
  return beside.length === leading.length + trailing.length;
}

function removeEntry(text: string, entry: Entry, keptItemFollows: boolean): Edit[] {
  const { start, end, comma, lineStart, lineEnd, above, apart, leading, trailing } = entry;
  const top = above[0]?.start ?? lineStart ?? start;
  if (lineEnd && fillsItsLines(entry)) {
    const gap = apart.at(-1);
    const leavesGapTooMany = gap && isBlank(gap) && (entry.isLast || hasBlankLineBelow(entry));
    return [cut(leavesGapTooMany ? gap.start : top, lineEnd.end)];
  }

  // One of the two runs of spaces beside the item goes with it.
  const closesUp = comma !== null && (lineStart !== null || (keptItemFollows && !lineEnd));
  const withSpaces = (from: number, to: number): Edit =>
    closesUp ? cut(from, skipSpaces(text, to)) : cut(skipSpacesBack(text, from), to);
  return [
    cut(top, lineStart ?? start),
    ...[...leading, { start, end }, ...trailing].map((part) => withSpaces(part.start, part.end)),
    ...(comma === null ? [] : [withSpaces(comma, comma + 1)]),
  ];
}

/** Neighbours can both claim the spaces between them. */
function withoutOverlaps(cuts: Edit[]): Edit[] {
  let claimed = 0;
  return cuts
    .sort((a, b) => a.offset - b.offset)
    .map(({ offset, length }) => {
      const from = Math.max(offset, claimed);
      claimed = Math.max(from, offset + length);
      return cut(from, claimed);
    });
}

/** Removes items with their commas and their own comments. No other comment is touched. */
export function removalEdits(text: string, list: Node, doomed: ReadonlySet<Node>): Edit[] {
  const items = list.children ?? [];
  const lastKept = items.findLastIndex((item) => !doomed.has(item));
  const cuts = items.flatMap((item, index) => {
    if (!doomed.has(item)) return [];
    const entry = entryOf(text, list, index);
    const previous = index === lastKept + 1 && entry.isLast ? items[lastKept] : undefined;
    // An item appended in line came with the comma before it.
    if (previous && text.slice(endOf(previous), entry.start) === ', ' && entry.trailing.length === 0)
      return [cut(endOf(previous), entry.end)];
    return removeEntry(text, entry, index < lastKept);
  });
  // A list that had no trailing comma gets none.
  if (lastKept >= 0 && lastKept < items.length - 1 && slotOf(text, list, items.length - 1).comma === null) {
    const { comma } = slotOf(text, list, lastKept);
    if (comma !== null) cuts.push(cut(comma, comma + 1));
  }
  return withoutOverlaps(cuts);
}
