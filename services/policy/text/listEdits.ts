import type { Edit, Node } from 'jsonc-parser';
import { lineEndOf, STRING_OR_COMMENT } from './cleanText';
import { indentAt, indentUnitOf, piecesBetween, slotOf, type Slot } from './slots';
import { applyEdits, cut, insertAt, replaceRange } from './splices';
import { endOf } from './tree';

// jsonc-parser's own modify() corrupts deletes and hands comments to the wrong item, so these
// edits of an array's or object's items are worked out from its tree.

const isSpace = (character: string | undefined): boolean => character === ' ' || character === '\t';

/** Adds an item at the end, laid out like the one before it. `ownLine` is for a list that has none. */
export function appendItem(
  text: string,
  list: Node,
  render: (indent: string) => string,
  ownLine: boolean,
): string {
  const eol = lineEndOf(text);
  const count = list.children?.length ?? 0;
  if (count === 0) {
    const outer = indentAt(text, list.offset);
    const inner = outer + indentUnitOf(text);
    const close = endOf(list) - 1;
    const lastLine = piecesBetween(text, list.offset + 1, close).findLast(({ kind }) => kind === 'newline');
    if (lastLine) return applyEdits(text, [insertAt(lastLine.start, eol + inner + render(inner))]);
    return applyEdits(text, [
      insertAt(close, ownLine ? eol + inner + render(inner) + eol + outer : render(outer)),
    ]);
  }

  const last = slotOf(text, list, count - 1);
  const indent = indentAt(text, last.start);
  const { lineEnd } = last;
  const hasNote =
    lineEnd && last.after.some(({ kind, start }) => kind === 'comment' && start < lineEnd.start);
  if (!lineEnd || (last.lineStart === null && !hasNote)) {
    return applyEdits(text, [insertAt(last.end, `, ${render(indent)}`)]);
  }
  const restOfLine = text.slice(last.end, lineEnd.start);
  const line = eol + indent + render(indent);
  const content = last.comma === null ? `,${restOfLine}${line}` : `${restOfLine}${line},`;
  return applyEdits(text, [replaceRange(last.end, lineEnd.start, content)]);
}

function commentsWithin(text: string, { start, end }: Slot): string {
  const found = text.slice(start, end).match(new RegExp(STRING_OR_COMMENT, 'g')) ?? [];
  const lineBreak = lineEndOf(text) + indentAt(text, start);
  return found
    .filter((token) => token.startsWith('/'))
    .map((comment) => comment + lineBreak)
    .join('');
}

function removeSlot(text: string, slot: Slot, keepComments: boolean, keptItemFollows: boolean): Edit[] {
  const { start, end, comma, lineStart, lineEnd, headingStart } = slot;
  const kept = keepComments ? commentsWithin(text, slot) : '';
  if (lineStart !== null && lineEnd) {
    if (!keepComments) return [cut(headingStart ?? lineStart, lineEnd.end)];
    const isBare = /^[\s,]*$/.test(text.slice(lineStart, start) + text.slice(end, lineEnd.start));
    if (isBare)
      return [
        replaceRange(lineStart, lineEnd.end, kept && indentAt(text, start) + kept.replace(/[ \t]*$/, '')),
      ];
  }

  // One of the two runs of spaces beside the item goes with it.
  const closesUp = comma !== null && (lineStart !== null || (keptItemFollows && !lineEnd));
  let from = start;
  while (!closesUp && !kept && isSpace(text[from - 1])) from -= 1;
  if (comma === null) return [replaceRange(from, end, kept)];
  let to = comma + 1;
  while (closesUp && isSpace(text[to])) to += 1;
  return [replaceRange(from, end, kept), cut(comma, to)];
}

/**
 * Removes items with their commas. An item on lines of its own takes its comments along,
 * unless `keepComments` is set; no other comment is touched.
 */
export function removalEdits(
  text: string,
  list: Node,
  doomed: ReadonlySet<Node>,
  keepComments: boolean,
): Edit[] {
  const items = list.children ?? [];
  const lastKept = items.findLastIndex((item) => !doomed.has(item));
  const edits = items.flatMap((item, index) => {
    if (!doomed.has(item)) return [];
    const slot = slotOf(text, list, index);
    const [previous, next] = [items[index - 1], items[index + 1]];
    const isAlone = previous !== undefined && !doomed.has(previous) && !(next && doomed.has(next));
    // An item appended in line came with the comma before it, when its own stands further off.
    const wasAppended =
      isAlone && text.slice(endOf(previous), slot.start) === ', ' && (slot.comma ?? 0) > slot.end;
    if (wasAppended && !(keepComments && commentsWithin(text, slot))) return [cut(endOf(previous), slot.end)];
    return removeSlot(text, slot, keepComments, index < lastKept);
  });
  // A list that had no trailing comma gets none.
  if (lastKept >= 0 && lastKept < items.length - 1 && slotOf(text, list, items.length - 1).comma === null) {
    const { comma } = slotOf(text, list, lastKept);
    if (comma !== null) edits.push(cut(comma, comma + 1));
  }
  // Neighbours can both claim the spaces between them.
  let claimed = 0;
  return edits
    .sort((a, b) => a.offset - b.offset)
    .map(({ offset, length, content }) => {
      const edit = replaceRange(Math.max(offset, claimed), offset + length, content);
      claimed = offset + length;
      return edit;
    });
}

/** Gives two neighbours lines of their own when comments stand among them, so that each keeps its own. */
export function separateNeighbours(text: string, list: Node, index: number): string {
  const slots = [slotOf(text, list, index), slotOf(text, list, index + 1)];
  if (!slots.some(({ before, after }) => [...before, ...after].some(({ kind }) => kind === 'comment')))
    return text;
  const breaks = new Set<number>();
  for (const { before, comma, lineStart, lineEnd } of slots) {
    if (lineStart === null) breaks.add(before.find(({ kind }) => kind === 'comma')?.end ?? list.offset + 1);
    if (!lineEnd) breaks.add(comma === null ? endOf(list) - 1 : comma + 1);
  }
  const lineBreak = lineEndOf(text) + indentAt(text, list.offset) + indentUnitOf(text);
  return applyEdits(
    text,
    [...breaks].map((offset) => insertAt(offset, lineBreak)),
  );
}

/** Swaps an item with the next. Comments go with their item; commas stay with their place. */
export function swapNeighbours(text: string, list: Node, index: number): string {
  const first = slotOf(text, list, index);
  const second = slotOf(text, list, index + 1);
  const byLines = [first, second].every((slot) => slot.headingStart !== null && slot.lineEnd);
  const put = (moved: Slot, place: Slot): Edit => {
    if (!byLines) return replaceRange(place.start, place.end, text.slice(moved.start, moved.end));
    const tailEnd = moved.lineEnd?.start;
    const tail =
      moved.comma === null
        ? text.slice(moved.end, tailEnd)
        : text.slice(moved.end, moved.comma) + text.slice(moved.comma + 1, tailEnd);
    const content =
      text.slice(moved.headingStart ?? moved.start, moved.end) + (place.comma === null ? '' : ',') + tail;
    return replaceRange(place.headingStart ?? place.start, place.lineEnd?.start ?? place.end, content);
  };
  return applyEdits(text, [put(second, first), put(first, second)]);
}
