import { batchesOf } from '@/services/access/batches';
import { doubtsIn, permitsTouching, type AccessModel } from '@/services/access/model/model';
import { spelledOut, type Permit } from '@/services/access/model/permits';
import { SELF } from '@/services/access/model/rules';
import {
  flowCovers,
  joinTraffic,
  piecesOf,
  possiblePart,
  sourcesLeft,
  split,
  trim,
  type Flow,
} from '@/services/access/sets/flows';
import {
  covers,
  keyOf,
  minus,
  NO_POINTS,
  overlaps,
  sizeOf,
  union,
  type PointSet,
} from '@/services/access/sets/pointSets';
import { portCount, worthNaming, type Traffic } from '@/services/access/sets/traffic';
import { perObject } from '@/services/collections';
import { HIGHEST_PORT } from '@/services/policy/names/ports';

/** Access that one model has and others lack. */
export interface Surplus extends Permit {
  /** The others allow a part of it, in a shape that would take many lines to spell out. Each source still has more. */
  isPartial: boolean;
}

const MOST_PIECES = 6;

const keyOfTraffic = perObject<Traffic, string>(String);

const spellingOf = ({ rule, target, families, traffic }: Permit): string =>
  `${rule.sources} ${target} ${rule.via} ${families} ${keyOfTraffic(traffic)}`;

const bySpelling = perObject((permits: Permit[]) => new Map(permits.map((each) => [spellingOf(each), each])));

const SPELLED_FIELDS = ['rule', 'target', 'families', 'traffic'] as const;

const isOfSameRule = (permit: Permit, other: Permit | undefined): boolean =>
  SPELLED_FIELDS.every((field) => permit[field] === other?.[field]);

/** The devices of every user who has one in `model` that is not theirs in `other`. */
function regrouped(model: AccessModel, other: AccessModel): PointSet {
  if (model.nodes === other.nodes) return NO_POINTS;
  const grown = model.users.filter(
    (user) => !covers(other.owners.ownPoints(user), model.owners.ownPoints(user)),
  );
  return model.owners.pointsOf(grown);
}

/** Sets each permit against the one that is written alike in the other model, which settles nearly all of them. */
function unmatched(permits: Permit[], others: Permit[], model: AccessModel, other: AccessModel): Permit[] {
  const { speakers } = model.points;
  const moved = permits.some(({ target }) => target === SELF) ? regrouped(model, other) : NO_POINTS;
  return permits.flatMap((whole, at) => {
    const twin = isOfSameRule(whole, others[at]) ? others[at] : bySpelling(others).get(spellingOf(whole));
    const isOwn = whole.target === SELF;
    if (twin && !isOwn && flowCovers(twin, whole)) return [];
    const permit = { ...whole, traffic: worthNaming(whole.traffic) };
    if (twin && !isOwn) return split(permit, twin, speakers);
    const near = twin ? union([minus(permit.from, twin.from), moved]) : permit.from;
    return spelledOut(permit, near, model.owners).flatMap((flow) => possiblePart(flow, speakers) ?? []);
  });
}

function beyond(candidate: Permit, cuts: Flow[], { points }: AccessModel): Surplus[] {
  const rest = trim(candidate, cuts, points.speakers);
  if (!rest) return [];
  // "All ports but these, on all devices but those" says less than "everything that is new to them".
  const limit = portCount(rest.flow.traffic) > HIGHEST_PORT ? 1 : MOST_PIECES;
  const taken = sizeOf(candidate.to) - sizeOf(rest.flow.to);
  const hasManyExceptions = taken > MOST_PIECES && taken < sizeOf(rest.flow.to);
  const pieces = hasManyExceptions ? null : piecesOf(rest, limit, points.speakers);
  if (pieces) return pieces.map((piece) => ({ ...piece, isPartial: false }));
  const from = sourcesLeft(rest.flow, rest.cuts, points.speakers);
  const { to } = hasManyExceptions ? candidate : rest.flow;
  const partial = possiblePart({ ...rest.flow, from, to, isPartial: true }, points.speakers);
  return partial ? [partial] : [];
}

/** A device needs no rule to reach itself. */
const isLoop = ({ from, to }: Permit, { points }: AccessModel): boolean =>
  sizeOf(from) === 1 && covers(from, to) && points.usersIn(from).length === 0;

function without(candidates: Permit[], model: AccessModel, others: AccessModel[]): Surplus[] {
  const to = union(candidates.map((candidate) => candidate.to));
  const rivals = others.map(({ permits, owners }) => ({
    owners,
    permits: permits.filter((permit) => overlaps(permit.to, to)),
  }));
  return batchesOf(candidates, ({ from }) => keyOf(from)).flatMap((sameSources) => {
    const [{ from }] = sameSources;
    const theirs = rivals.flatMap(({ permits, owners }) =>
      permits
        .filter((permit) => overlaps(permit.from, from))
        .flatMap((permit) => spelledOut(permit, from, owners)),
    );
    const cuts = joinTraffic(theirs);
    return sameSources
      .flatMap((candidate) => beyond(candidate, cuts, model))
      .filter((flow) => !isLoop(flow, model));
  });
}

/** What `model` allows and none of the others does. */
export function surplusOf(model: AccessModel, other: AccessModel, ...more: AccessModel[]): Surplus[] {
  return without(unmatched(model.permits, other.permits, model, other), model, [other, ...more]);
}

/** Why a surplus may be more or less than it seems. */
export function doubtsAbout(surplus: Surplus[], model: AccessModel, other: AccessModel): string[] {
  const mayBeMore = without(unmatched(model.unsure, other.unsure, model, other), model, [other]);
  const mayBeLess = surplus.flatMap((flow) => permitsTouching(flow, other.unsure, other));
  return doubtsIn([...mayBeMore, ...mayBeLess]);
}
