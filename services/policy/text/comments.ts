import type { Node } from 'jsonc-parser';
import { isBlank, isComment, isNewline, linesAbove, slotOf, type Line, type Piece, type Slot } from './slots';

// Decides which comments are about one item, and so title it, move with it and go with it.
// Where that is in doubt a comment belongs to the list, and no edit touches it.

/** An item with the comments that are its own. */
export interface Entry extends Slot {
  above: Line[];
  /** On its first line, before it. */
  leading: Piece[];
  /** On its last line, after it. */
  trailing: Piece[];
  /** The lines above those: blank ones, headings and what is commented out. */
  apart: Line[];
}

/** What a user's rename leaves in the policy while it runs. */
export const RENAME_MARK = /^\/\* (?:added|standing in|paused) for a rename(?: of \S* to \S|: )/;

const CODE = /^[{}[\]](?:[\s,{}[\]"]|$)|^"[^"\n]*" *(?:[:,]|$)|"\w+" *: *["[{]/m;
const RULED_OFF = /^[-=#*~_+/─━═]{2}|[-=#*~_+/─━═]{3}$|^# |^section\b/im;
const isInCapitals = (words: string): boolean =>
  !/[a-z]/.test(words) && words.replace(/[^A-Z]/g, '').length > 'HTTPS'.length;

/** What comments say, a line for each of theirs. */
export function wordsOf(text: string, comments: Piece[]): string {
  const linesOf = ({ start, end }: Piece): string[] =>
    text.startsWith('//', start)
      ? [text.slice(start + 2, end)]
      : text
          .slice(start + 2, end - 2)
          .split('\n')
          .map((line) => line.trim().replace(/^\*(?!\*)/, ''));
  return comments
    .flatMap(linesOf)
    .map((line) => line.trim())
    .join('\n')
    .trim();
}

export const commentsOn = (lines: Line[]): Piece[] => lines.flatMap(({ comments }) => comments);

const isMark = (text: string, { start, end }: Piece): boolean => RENAME_MARK.test(text.slice(start, end));

export function kindOfComments(text: string, comments: Piece[]): 'blank' | 'code' | 'heading' | 'prose' {
  if (comments.length === 0) return 'blank';
  const words = wordsOf(text, comments);
  if (CODE.test(words) || comments.some((comment) => isMark(text, comment))) return 'code';
  return RULED_OFF.test(words) || isInCapitals(words) ? 'heading' : 'prose';
}

export function commentsBeforeFirst(pieces: Piece[], isEnd: (piece: Piece) => boolean): Piece[] {
  const end = pieces.findIndex(isEnd);
  return (end < 0 ? pieces : pieces.slice(0, end)).filter(isComment);
}

const hasEndNote = ({ after, lineEnd }: Slot): boolean =>
  lineEnd !== null && commentsBeforeFirst(after, isNewline).length > 0;

const hasParagraphs = (text: string, list: Node): boolean =>
  (list.children ?? []).some((_, at) => at > 0 && linesAbove(slotOf(text, list, at)).some(isBlank));

/** Whether the comment above this item heads the items after it too. */
function headsSeveral(text: string, list: Node, index: number, slot: Slot, apart: Line[]): boolean {
  if (slot.isLast) return false;
  const next = slotOf(text, list, index + 1);
  if (linesAbove(next).length > 0) return false;
  if (hasEndNote(slot) && hasEndNote(next)) return true;
  return index === 0 ? hasParagraphs(text, list) : isBlank(apart.at(-1));
}

export function entryOf(text: string, list: Node, index: number): Entry {
  const slot = slotOf(text, list, index);
  const { before, after, isLast } = slot;
  const lines = linesAbove(slot);
  if (!before.some(isComment) && !after.some(isComment))
    return { ...slot, above: [], leading: [], trailing: [], apart: lines };

  // A comment above a line of several items, or at its end, is about them all.
  const isOneLine = !text.slice(slot.start, slot.end).includes('\n');
  const followsInLine = isOneLine && index > 0 && !before.some(isNewline);
  const endsItsLine = isLast || after.some(isNewline);

  const firstProse = lines.findLastIndex(({ comments }) => kindOfComments(text, comments) !== 'prose') + 1;
  const ownsProse =
    firstProse < lines.length &&
    (endsItsLine || !isOneLine) &&
    !headsSeveral(text, list, index, slot, lines.slice(0, firstProse));
  const firstOwn = ownsProse ? firstProse : lines.length;

  const leading = before.slice(before.findLastIndex((piece) => !isComment(piece)) + 1);
  const trailing =
    endsItsLine && !followsInLine
      ? commentsBeforeFirst(after, isNewline)
      : commentsBeforeFirst(after, ({ start }) => !text.startsWith('/*', start));
  return {
    ...slot,
    above: lines.slice(firstOwn),
    apart: lines.slice(0, firstOwn),
    leading: leading.filter((comment) => kindOfComments(text, [comment]) !== 'code'),
    trailing: trailing.filter((comment) => kindOfComments(text, [comment]) !== 'code'),
  };
}

/** The words of a heading above an item. What describes a commented-out item is none. */
export function headingOf(text: string, { apart }: Entry): string {
  const kinds = apart.map(({ comments }) => kindOfComments(text, comments));
  const lastCode = kinds.lastIndexOf('code');
  const lines = apart.filter((_, at) => at > lastCode || kinds[at] === 'heading');
  return wordsOf(text, commentsOn(lines))
    .replace(/[-=#*~_+─━═]{2,}|^[#/]+/gm, '')
    .replace(/\s+/g, ' ')
    .trim();
}
