import { batchesOf } from '@/services/access/batches';
import { doubtsIn, type AccessModel } from '@/services/access/model/model';
import type { Permit } from '@/services/access/model/permits';
import { SELF, type AccessRule } from '@/services/access/model/rules';
import { BOTH_FAMILIES } from '@/services/access/sets/addresses';
import { possiblePart, widestFirst, type Flow } from '@/services/access/sets/flows';
import { intersect, keyOf, overlaps, union, type PointSet } from '@/services/access/sets/pointSets';
import { spansOverlap } from '@/services/access/sets/spans';
import { ANY_TRAFFIC, trafficOf } from '@/services/access/sets/traffic';
import type { Question } from '@/types/access';
import { endOf } from './parties';

/** What one rule allows of what was asked. */
export interface ReachLine extends Flow {
  rule: AccessRule;
  targets: string[];
}

export interface Reach {
  /** Widest first. */
  lines: ReachLine[];
  doubts: string[];
  /** The ends that were given. */
  from: PointSet | undefined;
  to: PointSet | undefined;
}

/** Everything that is allowed from one party, to one, or between two. */
export function reachOf(ends: Partial<Question>, model: AccessModel): Reach {
  const { owners, points } = model;
  const [source, target] = [ends.from && endOf(ends.from, model), ends.to && endOf(ends.to, model)];
  const [from, to] = [source?.points, target?.points];
  const families = (source?.families ?? BOTH_FAMILIES) & (target?.families ?? BOTH_FAMILIES);
  const wanted = ends.service ? trafficOf(ends.service) : ANY_TRAFFIC;
  const households = (set: PointSet): PointSet => owners.pointsOf(owners.ownersIn(set));

  function narrowed(permit: Permit): Permit | null {
    const part = {
      ...permit,
      from: intersect(from ?? permit.from, permit.from),
      to: intersect(to ?? permit.to, permit.to),
      families: permit.families & families,
    };
    if (permit.target === SELF) {
      part.to = intersect(part.to, households(part.from));
      part.from = intersect(part.from, households(part.to));
    }
    return possiblePart(part, points.speakers) && part;
  }
  const permits = model.policy.rules
    .filter(model.nearness({ from, to }))
    .flatMap(model.permitsOf)
    .filter((permit) => (!from || overlaps(permit.from, from)) && (!to || overlaps(permit.to, to)))
    .filter(({ traffic }) => spansOverlap(traffic, wanted))
    .flatMap((permit) => narrowed(permit) ?? []);
  const sure = permits.filter(({ doubt }) => !doubt);
  const lines = batchesOf(sure, ({ rule }) => rule).flatMap(linesOfRule);
  return { lines: widestFirst(lines), doubts: doubtsIn(permits), from, to };
}

function merge(lines: ReachLine[], keyFor: (line: ReachLine) => string): ReachLine[] {
  return batchesOf(lines, keyFor).map((alike) => ({
    ...alike[0],
    to: union(alike.map(({ to }) => to)),
    families: alike.reduce((all, { families }) => all | families, 0),
    targets: [...new Set(alike.flatMap(({ targets }) => targets))],
  }));
}

/** Joins the two address families, and then the destinations that have the same ports. */
function linesOfRule(permits: Permit[]): ReachLine[] {
  const lines = permits.map((permit): ReachLine => ({ ...permit, targets: [permit.target] }));
  if (lines.length === 1) return lines;
  const common = ({ from, traffic, targets }: ReachLine): string =>
    `${keyOf(from)} ${traffic} ${targets.includes(SELF)}`;
  const overBoth = merge(lines, (line) => `${common(line)} ${keyOf(line.to)}`);
  return merge(overBoth, (line) => `${common(line)} ${line.families}`);
}
