import type { Edit } from 'jsonc-parser';
import { commentsIn, lineEndAt } from '@/services/policy/text/cleanText';
import { commentsOn, entryOf, type Entry } from '@/services/policy/text/comments';
import { openPolicy } from '@/services/policy/text/document';
import { ruleAt, ruleTitle, titleComments } from '@/services/policy/text/rules';
import { indentAt, skipSpaces, skipSpacesBack, type Piece } from '@/services/policy/text/slots';
import { applyEdits, cut, insertAt, replaceRange } from '@/services/policy/text/splices';
import { fieldOf, itemsOf } from '@/services/policy/text/tree';
import type { RulePlace } from '@/types/policy';
import { need, sectionNamed, type Locate } from './fields';

export const locateRule =
  ({ section, index }: RulePlace): Locate =>
  (root) =>
    itemsOf(fieldOf(root, section))[index];

export const entryOfRule = (text: string, { section, index }: RulePlace): Entry =>
  entryOf(text, need(text, sectionNamed(section), 'array'), index);

const linesOf = (comment: string): string[] =>
  comment
    .trim()
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map((line) => line.trim());

const asLine = (words: string): string => `// ${words}`.trimEnd();
const asBlock = (lines: string[]): string => `/* ${lines.join(' ').replaceAll('*/', '* /')} */`;

/** Cuts the comments, and their line too if it holds nothing else. */
function cutComments(text: string, first: Piece, last: Piece): Edit {
  const [from, to] = [skipSpacesBack(text, first.start), skipSpaces(text, last.end)];
  const lineEnd = lineEndAt(text, to);
  if (!text.startsWith(lineEnd, to)) return cut(first.start, to);
  return cut(from, text[from - 1] === '\n' ? to + lineEnd.length : to);
}

/** Writes the lines in the place and style of the rule's comment, or above a rule that has none. */
function rewrite(text: string, place: RulePlace, lines: string[]): string {
  const entry = entryOfRule(text, place);
  const comments = titleComments(text, need(text, locateRule(place), 'object'), entry);
  const lineBreak = lineEndAt(text, entry.start) + indentAt(text, entry.start);
  const stacked = lines.map(asLine).join(lineBreak);
  const [first, last] = [comments[0], comments.at(-1)];
  if (!first || !last) {
    const hasRoom = lines.length > 0 && entry.lineStart !== null;
    return hasRoom
      ? applyEdits(text, [insertAt(skipSpaces(text, entry.lineStart ?? 0), stacked + lineBreak)])
      : text;
  }
  // The rule's comma can stand between two comments that follow it.
  const comma = entry.comma !== null && first.start < entry.comma && entry.comma < last.end ? ',' : '';
  if (lines.length === 0) return applyEdits(text, [{ ...cutComments(text, first, last), content: comma }]);
  const asLines = entry.above.length > 0 ? stacked : asLine(lines.join(' '));
  const written = text.startsWith('//', last.start) ? asLines : asBlock(lines);
  return applyEdits(text, [replaceRange(first.start, last.end, comma + written)]);
}

export function setRuleComment(text: string, place: RulePlace, comment: string): string {
  if (ruleAt(openPolicy(text), place)?.comment === comment) return text;
  if (comment.trim() === '') return rewrite(text, place, []);
  const lines = linesOf(comment);
  const rewritten = rewrite(text, place, lines);
  if (ruleTitle(openPolicy(rewritten), place) === lines.join(' ').replace(/\s+/g, ' ')) return rewritten;
  // There it would be read as a heading or as code. Inside the braces it can only be this rule's.
  const bare = rewrite(text, place, []);
  return applyEdits(bare, [insertAt(entryOfRule(bare, place).start + 1, asBlock(lines))]);
}

/** Every comment that goes when the rule is deleted, as it is written. */
export function commentsOfRule(text: string, place: RulePlace): { above: string[]; others: string[] } {
  const { above, leading, trailing, start, end } = entryOfRule(text, place);
  const written = (comments: Piece[]): string[] =>
    comments.map((piece) => text.slice(piece.start, piece.end));
  const inside = commentsIn(text.slice(start, end));
  return {
    above: written(commentsOn(above)),
    others: [...written(leading), ...inside, ...written(trailing)],
  };
}
