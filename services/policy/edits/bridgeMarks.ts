import type { Edit, Node } from 'jsonc-parser';
import { commentsIn, STRING_OR_COMMENT } from '@/services/policy/text/cleanText';
import { RENAME_MARK } from '@/services/policy/text/comments';
import { slotOf } from '@/services/policy/text/slots';
import { insertAt, replaceRange } from '@/services/policy/text/splices';
import { listsHolding } from './withdrawals';

// Whatever a rename's bridge changes carries a comment that names the rename, so the text alone
// says what to take out again. These comments are on servers: their wording must stay readable.

export interface Names {
  from: string;
  to: string;
}

/** A `twin` is the new name beside the old. A `standIn` does a group's work while the group cannot. */
export type Addition = 'twin' | 'standIn';

/** The start of a pause by version 1.0.0, which does not say whose it is. */
export const UNNAMED_PAUSE = '/* paused for a rename: ';

const TOKENS = new RegExp(`${STRING_OR_COMMENT}|[^\\s"/]`, 'g');

// Encoded, so that no name can end the comment.
const label = ({ from, to }: Names): string =>
  `for a rename of ${encodeURIComponent(from)} to ${encodeURIComponent(to)}`;

export const markOf = (addition: Addition, names: Names): string =>
  `/* ${addition === 'twin' ? 'added' : 'standing in'} ${label(names)} */`;
export const pauseOf = (names: Names): string => `/* paused ${label(names)}: `;

/** Whether any rename has left a mark or a pause in the text. */
export const hasBridge = (text: string): boolean =>
  text.includes(' for a rename') && commentsIn(text).some((comment) => RENAME_MARK.test(comment));

export const hasMarksOf = (text: string, names: Names): boolean =>
  [markOf('twin', names), markOf('standIn', names), pauseOf(names)].some((mark) => text.includes(mark));

export function addBefore(node: Node, values: string[], addition: Addition, names: Names): Edit {
  const mark = markOf(addition, names);
  return insertAt(node.offset, values.map((value) => `${JSON.stringify(value)} ${mark}, `).join(''));
}

/** Takes out each item that carries the mark, with its comma. */
export function dropMarked(text: string, mark: string): string {
  if (!text.includes(mark)) return text;
  const literal = mark.replace(/[*.()]/g, '\\$&');
  const markedItem = String.raw`((?:"(?:[^"\\\n]|\\.)*"\s*)?${literal}(?:\s*, ?)?)`;
  return text.replace(new RegExp(`${markedItem}|${STRING_OR_COMMENT}`, 'g'), (token, marked?: string) =>
    marked ? '' : token,
  );
}

/** Comments items out, with their commas, in a way that `resume` undoes to the byte. */
export function pause(text: string, nodes: Set<Node>, names: Names): Edit[] {
  return listsHolding(nodes).flatMap((list) =>
    (list.children ?? []).flatMap((node, index) => {
      if (!nodes.has(node)) return [];
      const { start, end, comma } = slotOf(text, list, index);
      const stop = comma === null ? end : comma + 1;
      const escaped = text.slice(start, stop).replace(/\*(\\*\/)/g, '*\\$1');
      return replaceRange(start, stop, `${pauseOf(names)}${escaped} */`);
    }),
  );
}

export interface Resumed {
  text: string;
  /** Where each item that came back starts. */
  starts: Set<number>;
}

/** Brings back what is paused under this opening, with the commas that edits made since then call for. */
export function resume(text: string, opening: string): Resumed {
  const starts = new Set<number>();
  if (!text.includes(opening)) return { text, starts };
  let [last, growth, owesComma] = ['', 0, false];
  const resumed = text.replace(TOKENS, (token: string, offset: number) => {
    const isPause = token.startsWith(opening);
    if (token.startsWith('/') && !isPause) return token;
    const item = isPause ? token.slice(opening.length, -' */'.length).replace(/\*\\(\\*\/)/g, '*$1') : token;
    const lacksComma = isPause ? !'[{,'.includes(last) : owesComma && !']},'.includes(token);
    const comma = lacksComma ? ', ' : '';
    if (isPause) starts.add(offset + growth + comma.length);
    growth += comma.length + item.length - token.length;
    last = item.slice(-1);
    owesComma = isPause && last !== ',';
    return comma + item;
  });
  return { text: resumed, starts };
}
