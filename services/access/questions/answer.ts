import { doubtsIn, permitsTouching, type AccessModel } from '@/services/access/model/model';
import type { Permit } from '@/services/access/model/permits';
import { FAMILIES } from '@/services/access/sets/addresses';
import { possiblePart, sourcesLeft, type Flow } from '@/services/access/sets/flows';
import {
  intersect,
  isEmpty,
  minus,
  NO_POINTS,
  overlaps,
  sizeOf,
  union,
  type PointSet,
} from '@/services/access/sets/pointSets';
import { trafficOf } from '@/services/access/sets/traffic';
import type { Question, Verdict } from '@/types/access';
import type { Tailnet } from '@/types/tailnet';
import { endOf } from './parties';

/** What the policy and the approved routes make of a question. */
export interface Answer {
  verdict: Verdict;
  asked: Flow;
  /** Each allows some of what was asked, by itself. */
  permits: Permit[];
  /** The sources that are not allowed all of it. */
  refused: PointSet;
  /** Why the verdict is `unknown`. */
  doubts: string[];
  /** The answer is for IPv4 where both ends have it. This is set if IPv6 fares otherwise. */
  overIpv6?: Answer;
}

/** A question with its answer, and what it takes to put them into words. */
export interface Inquiry {
  question: Question;
  answer: Answer;
  model: AccessModel;
  tailnet: Tailnet;
}

function judge(asked: Flow, model: AccessModel): Answer {
  const { speakers } = model.points;
  const permits = permitsTouching(asked, model.permits, model);
  const refused = sourcesLeft(asked, permits, speakers);
  const known = { asked, permits, refused, doubts: [] };
  if (isEmpty(refused)) return { ...known, verdict: 'allowed' };

  const couldAdd = ({ from, to }: Permit): boolean => {
    const part = { ...asked, from: intersect(asked.from, from), to: intersect(asked.to, to) };
    return !isEmpty(sourcesLeft(part, permits, speakers));
  };
  const doubts = doubtsIn(permitsTouching(asked, model.unsure, model).filter(couldAdd));
  if (doubts.length > 0) return { ...known, verdict: 'unknown', doubts };
  return { ...known, verdict: permits.length > 0 ? 'partial' : 'blocked' };
}

/** A device needs no rule to reach itself, so one that is alone at an end is taken out of the other. */
export function withoutLoop(flow: Flow, { points }: AccessModel): Flow {
  const loneNode = (set: PointSet): PointSet =>
    sizeOf(set) === 1 && points.nodesIn(set).length === 1 ? set : NO_POINTS;
  return { ...flow, from: minus(flow.from, loneNode(flow.to)), to: minus(flow.to, loneNode(flow.from)) };
}

/** Those at one end of a flow for whom the permits allow any of it. */
export const allowedEnd = (end: 'from' | 'to', asked: Flow, permits: Permit[]): PointSet =>
  intersect(asked[end], union(permits.map((permit) => permit[end])));

export function answerTo(question: Question, model: AccessModel): Answer {
  const { points } = model;
  const [source, target] = [endOf(question.from, model), endOf(question.to, model)];
  const families = source.families & target.families;
  const traffic = trafficOf(question.service);
  const whole = withoutLoop({ from: source.points, to: target.points, traffic, families }, model);
  // Only a node runs Tailscale SSH.
  if (question.service.kind === 'login') whole.to = minus(whole.to, points.outside);

  const [answer, overIpv6] = FAMILIES.flatMap((family) => {
    const asked = possiblePart({ ...whole, families: whole.families & family }, points.speakers);
    return asked ? judge(asked, model) : [];
  });
  if (!answer) return { verdict: 'nobody', asked: whole, permits: [], refused: NO_POINTS, doubts: [] };
  return overIpv6 && overIpv6.verdict !== answer.verdict ? { ...answer, overIpv6 } : answer;
}

function withEveryRoute(permit: Permit, { points }: AccessModel): Permit {
  const isSteered = permit.rule.via.length > 0;
  if (permit.to === permit.named || (isSteered && permit.target === '*')) return permit;
  return { ...permit, to: isSteered ? intersect(permit.named, points.outside) : permit.named };
}

/** The permits that would allow some of a flow if every route were there and approved. */
export function permitsNaming(asked: Flow, model: AccessModel): Permit[] {
  const naming = model.permits.filter(({ named }) => overlaps(named, asked.to));
  return permitsTouching(
    asked,
    naming.map((permit) => withEveryRoute(permit, model)),
    model,
  );
}
