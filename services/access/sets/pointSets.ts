import { perObject } from '@/services/collections';

/** A set of small whole numbers, one bit for each. It never changes. */
export interface PointSet {
  words: Int32Array;
  /** Where `words` is not zero, so that a small set costs little in a large tailnet. */
  used: number[];
}

function fromWords(words: Int32Array): PointSet {
  const used: number[] = [];
  for (let at = 0; at < words.length; at += 1) if (words[at] !== 0) used.push(at);
  return { words, used };
}

const wordAt = (words: Int32Array, at: number): number => (at < words.length ? (words[at] as number) : 0);

export function setOf(points: number[]): PointSet {
  let highest = -1;
  for (const point of points) if (point > highest) highest = point;
  const words = new Int32Array((highest >> 5) + 1);
  for (const point of points) words[point >> 5] = wordAt(words, point >> 5) | (1 << (point & 31));
  return fromWords(words);
}

export const NO_POINTS = setOf([]);

/** From `first` up to, but without, `end`. */
export function runOf(first: number, end: number): PointSet {
  const points: number[] = [];
  for (let point = first; point < end; point += 1) points.push(point);
  return setOf(points);
}

export const isEmpty = ({ used }: PointSet): boolean => used.length === 0;

export const has = ({ words }: PointSet, point: number): boolean =>
  (wordAt(words, point >> 5) & (1 << (point & 31))) !== 0;

export function overlaps(a: PointSet, b: PointSet): boolean {
  const used = a.used.length < b.used.length ? a.used : b.used;
  for (const at of used) if ((wordAt(a.words, at) & wordAt(b.words, at)) !== 0) return true;
  return false;
}

export function covers(whole: PointSet, part: PointSet): boolean {
  if (whole === part) return true;
  if (part.used.length > whole.used.length) return false;
  for (const at of part.used) if ((wordAt(part.words, at) & ~wordAt(whole.words, at)) !== 0) return false;
  return true;
}

export function union(sets: PointSet[]): PointSet {
  if (sets.length <= 1) return sets[0] ?? NO_POINTS;
  const words = new Int32Array(sets.reduce((longest, set) => Math.max(longest, set.words.length), 0));
  for (const set of sets) {
    for (const at of set.used) words[at] = wordAt(words, at) | wordAt(set.words, at);
  }
  return fromWords(words);
}

function masked(set: PointSet, maskAt: (at: number) => number): PointSet {
  const words = new Int32Array(set.words.length);
  for (const at of set.used) words[at] = wordAt(set.words, at) & maskAt(at);
  return { words, used: set.used.filter((at) => words[at] !== 0) };
}

export const intersect = (a: PointSet, b: PointSet): PointSet =>
  covers(b, a) ? a : masked(a, (at) => wordAt(b.words, at));

export const minus = (a: PointSet, b: PointSet): PointSet =>
  overlaps(a, b) ? masked(a, (at) => ~wordAt(b.words, at)) : a;

export function pointsIn({ words, used }: PointSet): number[] {
  const points: number[] = [];
  for (const at of used) {
    // Each turn takes the lowest bit that is left.
    for (let rest = wordAt(words, at); rest !== 0; rest &= rest - 1)
      points.push(at * 32 + 31 - Math.clz32(rest & -rest));
  }
  return points;
}

export const firstOf = ({ words, used }: PointSet): number | undefined =>
  pointsIn({ words, used: used.slice(0, 1) })[0];

export function sizeOf({ words, used }: PointSet): number {
  let size = 0;
  for (const at of used) for (let rest = wordAt(words, at); rest !== 0; rest &= rest - 1) size += 1;
  return size;
}

/** The same for equal sets, and for no others. */
export const keyOf = perObject(({ words, used }: PointSet) => used.map((at) => `${at}:${words[at]}`).join());
