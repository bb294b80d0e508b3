/** Both ends are included. */
export type Span = [first: number, last: number];

/** A set of whole numbers, as spans in order with gaps between them. */
export type Spans = Span[];

export function joinSpans(spans: Span[]): Spans {
  const joined: Spans = [];
  const inOrder = spans.filter(([first, last]) => first <= last).sort((a, b) => a[0] - b[0]);
  for (const [first, last] of inOrder) {
    const previous = joined.at(-1);
    if (previous && first <= previous[1] + 1) previous[1] = Math.max(previous[1], last);
    else joined.push([first, last]);
  }
  return joined;
}

/** How many of the items, which are in order, come before the first for which `isBefore` fails. */
export function countBefore<T>(items: T[], isBefore: (item: T) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isBefore(items[middle] as T)) low = middle + 1;
    else high = middle;
  }
  return low;
}

const firstReaching = (spans: Spans, value: number): number => countBefore(spans, (span) => span[1] < value);

export function spansOverlap(a: Spans, b: Spans): boolean {
  if (a.length > b.length) return spansOverlap(b, a);
  return a.some((span) => (b[firstReaching(b, span[0])]?.[0] ?? Infinity) <= span[1]);
}

export function spansCover(whole: Spans, part: Spans): boolean {
  for (const inner of part) {
    const outer = whole[firstReaching(whole, inner[0])];
    if (!outer || outer[0] > inner[0] || outer[1] < inner[1]) return false;
  }
  return true;
}

export function spansWithout(spans: Spans, cuts: Spans): Spans {
  const left: Spans = [];
  for (const [first, last] of spans) {
    let next = first;
    let at = firstReaching(cuts, first);
    for (let cut = cuts[at]; cut && cut[0] <= last; cut = cuts[++at]) {
      if (cut[0] > next) left.push([next, cut[0] - 1]);
      next = cut[1] + 1;
    }
    if (next <= last) left.push([next, last]);
  }
  return left;
}

export const sharedSpans = (a: Spans, b: Spans): Spans => spansWithout(a, spansWithout(a, b));

export const lengthOf = (spans: Spans): number =>
  spans.reduce((length, [first, last]) => length + last - first + 1, 0);
