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

export function spansOverlap(a: Spans, b: Spans): boolean {
  for (const one of a) {
    for (const other of b) if (one[0] <= other[1] && other[0] <= one[1]) return true;
  }
  return false;
}

export const spansCover = (whole: Spans, part: Spans): boolean =>
  part.every((inner) => whole.some((outer) => outer[0] <= inner[0] && inner[1] <= outer[1]));

export function spansWithout(spans: Spans, cuts: Spans): Spans {
  const left: Spans = [];
  for (const [first, last] of spans) {
    let next = first;
    for (const [cutFirst, cutLast] of cuts) {
      if (cutLast < next || cutFirst > last) continue;
      if (cutFirst > next) left.push([next, cutFirst - 1]);
      next = cutLast + 1;
    }
    if (next <= last) left.push([next, last]);
  }
  return left;
}

export const sharedSpans = (a: Spans, b: Spans): Spans => spansWithout(a, spansWithout(a, b));

export const lengthOf = (spans: Spans): number =>
  spans.reduce((length, [first, last]) => length + last - first + 1, 0);
