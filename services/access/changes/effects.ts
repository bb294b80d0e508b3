import { batchesOf } from '@/services/access/batches';
import { recentResults } from '@/services/memo';
import {
  comparableModels,
  doubtsIn,
  modelInputsOf,
  withPolicyText,
  type AccessModel,
} from '@/services/access/model/model';
import { SELF, type AccessRule } from '@/services/access/model/rules';
import { flowCovers, widestFirst, type Flow } from '@/services/access/sets/flows';
import {
  covers,
  isEmpty,
  keyOf,
  minus,
  overlaps,
  union,
  type PointSet,
} from '@/services/access/sets/pointSets';
import { joinSpans } from '@/services/access/sets/spans';
import type { Situation } from '@/services/users/impact';
import type { Change } from '@/types/change';
import { doubtsAbout, surplusOf, type Surplus } from './difference';
import { sideEffectsOf } from './sideEffects';
import { outcomeOf } from './stages';

export interface EffectLine extends Flow {
  rules: AccessRule[];
  /** The destinations that it comes from, as the rules write them. */
  targets: string[];
  /** Each user's devices among themselves, and no other pair. */
  isOwn: boolean;
  /** Without a part that is allowed both before and after. */
  isPartial: boolean;
}

/** What the same people and devices gain, or lose. */
export interface Effect {
  kind: 'gain' | 'loss';
  from: PointSet;
  lines: EffectLine[];
  /** The one in which this is allowed: after the change for a gain, before it for a loss. */
  model: AccessModel;
  /** Its rules have the numbers that they have in the server's policy. */
  isNumberedAsSaved: boolean;
}

export interface Effects {
  /** The gains and then the losses, each with the widest first, after any user who comes or goes. */
  effects: Effect[];
  /** Why there may be more to it, or less. */
  doubts: string[];
  /** One of the two policies cannot be read, so nothing is known. */
  isUnknown: boolean;
}

/** Few lines are wide enough to hold another, and comparing them all would cost their number squared. */
const WIDEST_COMPARED = 20;

const isOwn = ({ target, to, named }: Surplus): boolean => target === SELF && covers(to, named);

function toLines(surplus: Surplus[]): EffectLine[] {
  const alike = batchesOf(surplus, (flow) => {
    const shared = isOwn(flow) ? String(flow.traffic) : `${keyOf(flow.from)} ${keyOf(flow.to)}`;
    return `${flow.families} ${flow.isPartial} ${shared}`;
  });
  const lines = widestFirst(
    alike.map((flows): EffectLine => ({
      from: isOwn(flows[0]) ? union(flows.map(({ from }) => from)) : flows[0].from,
      to: flows[0].to,
      traffic: joinSpans(flows.flatMap(({ traffic }) => traffic)),
      families: flows[0].families,
      rules: [...new Set(flows.map(({ rule }) => rule))],
      targets: [...new Set(flows.map(({ target }) => target))],
      isOwn: isOwn(flows[0]),
      isPartial: flows[0].isPartial,
    })),
  );
  const widest = lines.slice(0, WIDEST_COMPARED);
  const isRepeat = (line: EffectLine, at: number): boolean =>
    !line.isOwn && widest.some((wider, place) => place < at && !wider.isOwn && flowCovers(wider, line));
  return lines.filter((line, at) => !isRepeat(line, at));
}

function oneWay(kind: Effect['kind'], model: AccessModel, other: AccessModel): Omit<Effects, 'isUnknown'> {
  // The user who is being added or deleted. Nobody misses the devices that a deleted user never added.
  const subject = minus(model.people, other.people);
  const surplus = surplusOf(model, other)
    .map((flow) => (kind === 'loss' ? { ...flow, to: minus(flow.to, subject) } : flow))
    .filter(({ to }) => !isEmpty(to));
  const isNumberedAsSaved = kind === 'loss' || model.policy.rules.length === other.policy.rules.length;
  const bySources = batchesOf(toLines(surplus), ({ from }) => keyOf(from)).sort(
    ([a], [b]) => Number(overlaps(b.from, subject)) - Number(overlaps(a.from, subject)),
  );
  return {
    effects: bySources.map((lines) => ({ kind, from: lines[0].from, lines, model, isNumberedAsSaved })),
    doubts: doubtsAbout(surplus, model, other),
  };
}

function effectsBetween(start: Situation, outcome: Situation): Effects {
  const modelOf = comparableModels(start, outcome);
  const [before, after] = [modelOf(start), modelOf(outcome)];
  const unread = doubtsIn([...before.unsure, ...after.unsure].filter(({ rule }) => rule.place === null));
  if (unread.length > 0) return { effects: [], doubts: unread, isUnknown: true };

  const [gains, losses] = [oneWay('gain', after, before), oneWay('loss', before, after)];
  const { text } = outcome.policy;
  const sideEffects = text === start.policy.text ? [] : sideEffectsOf(text, before, after);
  return {
    effects: [...gains.effects, ...losses.effects],
    doubts: [...new Set([...gains.doubts, ...losses.doubts, ...sideEffects])],
    isUnknown: false,
  };
}

const remembered = recentResults<Effects | null>(2);

/** Who gains and who loses what by a change. Null if the change cannot be made. */
export function effectsOf(change: Change, situation: Situation): Effects | null {
  const isSave = change.kind === 'policy';
  const start = isSave ? withPolicyText(situation, change.base.text) : situation;
  return remembered([...modelInputsOf(start), isSave ? change.text : JSON.stringify(change)], () => {
    const outcome = outcomeOf(change, start);
    return outcome && effectsBetween(start, outcome);
  });
}

/** The same for the same effects. */
export const signatureOf = (effects: Effect[]): string =>
  effects
    .flatMap(({ lines }) => lines.map(({ from, to, traffic }) => `${keyOf(from)} ${keyOf(to)} ${traffic}`))
    .join();

/** True also where that cannot be ruled out. */
export function altersAccess(change: Change, situation: Situation): boolean {
  const found = effectsOf(change, situation);
  return found !== null && found.effects.length + found.doubts.length > 0;
}
