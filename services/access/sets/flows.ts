import { batchesOf } from '@/services/access/batches';
import { FAMILIES, type Family } from './addresses';
import { covers, intersect, minus, NO_POINTS, overlaps, sizeOf, union, type PointSet } from './pointSets';
import { joinSpans, sharedSpans, spansCover, spansOverlap, spansWithout } from './spans';
import { portCount, type Traffic } from './traffic';

/** This traffic, from each of these points to each of those, over these address families. */
export interface Flow {
  from: PointSet;
  to: PointSet;
  traffic: Traffic;
  families: number;
}

/** The points that have an address of each family. */
export type Speakers = Record<Family, PointSet>;

export const flowsOverlap = (a: Flow, b: Flow): boolean =>
  (a.families & b.families) !== 0 &&
  overlaps(a.from, b.from) &&
  overlaps(a.to, b.to) &&
  spansOverlap(a.traffic, b.traffic);

export const flowCovers = (whole: Flow, part: Flow): boolean =>
  (part.families & ~whole.families) === 0 &&
  covers(whole.from, part.from) &&
  covers(whole.to, part.to) &&
  spansCover(whole.traffic, part.traffic);

export const reversed = (flow: Flow): Flow => ({ ...flow, from: flow.to, to: flow.from });

/** Many ports count for less than many devices. */
const widthOf = ({ from, to, traffic }: Flow): number =>
  sizeOf(from) * sizeOf(to) * Math.log2(1 + portCount(traffic));

export const widestFirst = <F extends Flow>(flows: F[]): F[] =>
  flows
    .map((flow) => ({ flow, width: widthOf(flow) }))
    .sort((a, b) => b.width - a.width)
    .map(({ flow }) => flow);

/** Flows between the very same sets become one, since taking away ports one by one costs their number squared. */
export const joinTraffic = (flows: Flow[]): Flow[] =>
  batchesOf(flows, ({ from }) => from)
    .flatMap((sameSources) => batchesOf(sameSources, ({ to }) => to))
    .flatMap((sameEnds) => batchesOf(sameEnds, ({ families }) => families))
    .map((alike) =>
      alike.length === 1
        ? alike[0]
        : { ...alike[0], traffic: joinSpans(alike.flatMap(({ traffic }) => traffic)) },
    );

/** The part of a flow that packets can take, since both ends need an address of one family. */
export function possiblePart<F extends Flow>(flow: F, speakers: Speakers): F | null {
  const { from, to, families, traffic } = flow;
  const [family, otherFamily] = FAMILIES.filter(
    (each) => families & each && overlaps(from, speakers[each]) && overlaps(to, speakers[each]),
  );
  if (family === undefined || traffic.length === 0) return null;
  if (otherFamily !== undefined) return flow;
  const able = speakers[family];
  return { ...flow, from: intersect(from, able), to: intersect(to, able), families: family };
}

/** What is left of a flow without another, in up to four pieces that do not overlap. */
export function split<F extends Flow>(flow: F, cut: Flow, speakers: Speakers): F[] {
  const from = intersect(flow.from, cut.from);
  const to = intersect(flow.to, cut.to);
  const traffic = sharedSpans(flow.traffic, cut.traffic);
  return [
    { ...flow, from: minus(flow.from, cut.from) },
    { ...flow, from, to: minus(flow.to, cut.to) },
    { ...flow, from, to, traffic: spansWithout(flow.traffic, cut.traffic) },
    { ...flow, from, to, traffic, families: flow.families & ~cut.families },
  ].flatMap((piece) => possiblePart(piece, speakers) ?? []);
}

function leavesOnePiece(flow: Flow, cut: Flow): boolean {
  const coveredSides = [
    covers(cut.from, flow.from),
    covers(cut.to, flow.to),
    spansCover(cut.traffic, flow.traffic),
    (flow.families & ~cut.families) === 0,
  ];
  return coveredSides.filter((isCovered) => !isCovered).length <= 1;
}

/** A flow, less the cuts that would break it into pieces. */
interface Remainder<F extends Flow> {
  flow: F;
  cuts: Flow[];
}

/** Takes away every cut that leaves the flow in one piece. Null if that leaves nothing. */
export function trim<F extends Flow>(whole: F, cuts: Flow[], speakers: Speakers): Remainder<F> | null {
  let flow = whole;
  const awkward: Flow[] = [];
  for (const cut of cuts) {
    if (!flowsOverlap(flow, cut)) continue;
    if (leavesOnePiece(flow, cut)) {
      const [rest] = split(flow, cut, speakers);
      if (!rest) return null;
      flow = rest;
    } else awkward.push(cut);
  }
  return flow === whole ? { flow, cuts: awkward } : trim(flow, awkward, speakers);
}

function splitAtFirstCut<F extends Flow>({ flow, cuts }: Remainder<F>, speakers: Speakers): Remainder<F>[] {
  const [cut, ...others] = cuts;
  return cut ? split(flow, cut, speakers).flatMap((piece) => trim(piece, others, speakers) ?? []) : [];
}

/** The remainder as whole flows, or null if that takes more than `limit`. */
export function piecesOf<F extends Flow>(whole: Remainder<F>, limit: number, speakers: Speakers): F[] | null {
  const pieces: F[] = [];
  const waiting = [whole];
  for (let next = waiting.pop(); next; next = waiting.pop()) {
    if (next.cuts.length === 0) pieces.push(next.flow);
    waiting.push(...splitAtFirstCut(next, speakers));
    if (pieces.length + waiting.length > limit) return null;
  }
  return pieces;
}

/** Some destination, or some traffic, is in none of the cuts. */
const hasGap = ({ flow, cuts }: Remainder<Flow>): boolean =>
  !covers(union(cuts.map(({ to }) => to)), flow.to) ||
  !spansCover(joinSpans(cuts.flatMap(({ traffic }) => traffic)), flow.traffic);

/** The sources for which the cuts leave any of the flow over. */
export function sourcesLeft(flow: Flow, cuts: Flow[], speakers: Speakers): PointSet {
  let found = NO_POINTS;
  const waiting = [trim(flow, cuts, speakers)];
  for (let next = waiting.pop(); next; next = waiting.pop()) {
    if (covers(found, next.flow.from)) continue;
    if (hasGap(next)) found = union([found, next.flow.from]);
    else waiting.push(...splitAtFirstCut(next, speakers));
  }
  return found;
}
