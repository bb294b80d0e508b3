import type { Edit, Node } from 'jsonc-parser';
import { endOf } from './tree';

export const replaceRange = (start: number, end: number, content: string): Edit => ({
  offset: start,
  length: end - start,
  content,
});
export const insertAt = (offset: number, content: string): Edit => replaceRange(offset, offset, content);
export const replaceNode = (node: Node, content: string): Edit =>
  replaceRange(node.offset, endOf(node), content);
export const cut = (start: number, end: number): Edit => replaceRange(start, end, '');

/** In one pass: jsonc-parser's own copies the whole text for each edit. */
export function applyEdits(text: string, edits: Edit[]): string {
  let copied = 0;
  const parts = [...edits]
    .sort((a, b) => a.offset - b.offset || a.length - b.length)
    .map(({ offset, length, content }) => {
      if (offset < copied) throw new RangeError('Overlapping edits');
      const part = text.slice(copied, offset) + content;
      copied = offset + length;
      return part;
    });
  return parts.join('') + text.slice(copied);
}
