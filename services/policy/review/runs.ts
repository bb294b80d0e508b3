import { diffIndices } from 'node-diff3';

/** Beyond this many items between the first and the last difference, they count as one run. */
const MOST_COMPARED = 40_000;

/** Neighbouring items that differ. */
export interface Run<T> {
  oldStart: number;
  removed: T[];
  newStart: number;
  added: T[];
}

/** Each line keeps its line end, so that joining them gives the text back. */
export const linesOf = (text: string): string[] => text.match(/[^\n]*\n|[^\n]+/g) ?? [];

/** How many items the two have in common at their start, and of the rest, at their end. */
export function commonEnds<T>(a: ArrayLike<T>, b: ArrayLike<T>): { head: number; tail: number } {
  const most = Math.min(a.length, b.length);
  let [head, tail] = [0, 0];
  while (head < most && a[head] === b[head]) head += 1;
  while (head + tail < most && a[a.length - 1 - tail] === b[b.length - 1 - tail]) tail += 1;
  return { head, tail };
}

export function changedRuns<T extends string | number>(before: T[], after: T[]): Run<T>[] {
  const { head, tail } = commonEnds(before, after);
  const removed = before.slice(head, before.length - tail);
  const added = after.slice(head, after.length - tail);
  if (Math.min(removed.length, added.length) > MOST_COMPARED)
    return [{ oldStart: head, removed, newStart: head, added }];
  return diffIndices(removed, added).map(({ buffer1, buffer1Content, buffer2, buffer2Content }) => ({
    oldStart: head + buffer1[0],
    removed: buffer1Content,
    newStart: head + buffer2[0],
    added: buffer2Content,
  }));
}
