import { perObject } from '@/services/collections';

// These loops are most of the model's time, and a phone's engine inlines no call, so they make none.

/** A set of small whole numbers, one bit for each. It never changes. */
export interface PointSet {
  words: Int32Array;
  /** Where `words` is not zero, in any order, so that a small set costs little in a large tailnet. */
  used: number[];
}

export function setOf(points: number[]): PointSet {
  let highest = -1;
  for (const point of points) if (point > highest) highest = point;
  const words = new Int32Array((highest >> 5) + 1);
  const used: number[] = [];
  for (const point of points) {
    const at = point >> 5;
    const word = words[at] ?? 0;
    if (word === 0) used.push(at);
    words[at] = word | (1 << (point & 31));
  }
  return { words, used };
}

export const NO_POINTS = setOf([]);

/** From `first` up to, but without, `end`. */
export function runOf(first: number, end: number): PointSet {
  if (end <= first) return NO_POINTS;
  const words = new Int32Array(((end - 1) >> 5) + 1);
  const used: number[] = [];
  for (let at = first >> 5; at < words.length; at += 1) {
    const bitsBefore = Math.max(first - at * 32, 0);
    const bitsAfter = Math.max((at + 1) * 32 - end, 0);
    words[at] = (-1 << bitsBefore) & (-1 >>> bitsAfter);
    used.push(at);
  }
  return { words, used };
}

export const isEmpty = ({ used }: PointSet): boolean => used.length === 0;

export const has = ({ words }: PointSet, point: number): boolean =>
  ((words[point >> 5] ?? 0) & (1 << (point & 31))) !== 0;

export function overlaps(a: PointSet, b: PointSet): boolean {
  const used = a.used.length < b.used.length ? a.used : b.used;
  for (const at of used) if (((a.words[at] ?? 0) & (b.words[at] ?? 0)) !== 0) return true;
  return false;
}

export function covers(whole: PointSet, part: PointSet): boolean {
  if (whole === part) return true;
  if (part.used.length > whole.used.length) return false;
  for (const at of part.used) if (((part.words[at] ?? 0) & ~(whole.words[at] ?? 0)) !== 0) return false;
  return true;
}

export function union(sets: PointSet[]): PointSet {
  if (sets.length <= 1) return sets[0] ?? NO_POINTS;
  const longest = sets.reduce((a, b) => (b.words.length > a.words.length ? b : a));
  const words = longest.words.slice();
  const used = longest.used.slice();
  for (const set of sets) {
    if (set === longest) continue;
    for (const at of set.used) {
      const word = words[at] ?? 0;
      if (word === 0) used.push(at);
      words[at] = word | (set.words[at] ?? 0);
    }
  }
  return { words, used };
}

/** `flip` is -1 to keep what the mask lacks, and 0 to keep what it has. */
function masked(set: PointSet, mask: PointSet, flip: 0 | -1): PointSet {
  const words = new Int32Array(set.words.length);
  const used: number[] = [];
  for (const at of set.used) {
    words[at] = (set.words[at] ?? 0) & ((mask.words[at] ?? 0) ^ flip);
    if (words[at] !== 0) used.push(at);
  }
  return { words, used };
}

export const intersect = (a: PointSet, b: PointSet): PointSet => (covers(b, a) ? a : masked(a, b, 0));

export const minus = (a: PointSet, b: PointSet): PointSet => (overlaps(a, b) ? masked(a, b, -1) : a);

const inOrder = (used: number[]): number[] => [...used].sort((a, b) => a - b);

export function pointsIn({ words, used }: PointSet): number[] {
  const points: number[] = [];
  for (const at of inOrder(used)) {
    // Each turn takes the lowest bit that is left.
    for (let rest = words[at] ?? 0; rest !== 0; rest &= rest - 1)
      points.push(at * 32 + 31 - Math.clz32(rest & -rest));
  }
  return points;
}

export const anyOf = ({ words, used }: PointSet): number | undefined =>
  pointsIn({ words, used: used.slice(0, 1) })[0];

export const sizeOf = perObject(({ words, used }: PointSet): number => {
  let size = 0;
  for (const at of used) for (let rest = words[at] ?? 0; rest !== 0; rest &= rest - 1) size += 1;
  return size;
});

/** The same for equal sets, and for no others. */
export const keyOf = perObject(({ words, used }: PointSet) =>
  inOrder(used)
    .map((at) => `${at}:${words[at]}`)
    .join(),
);
