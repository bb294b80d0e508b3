import { groupBy } from '@/services/collections';
import type { RulePlace } from '@/types/policy';
import type { TailnetUser } from '@/types/tailnet';
import { cached } from '@/services/memo';
import type { AccessModel } from './model/model';
import type { ModelNode } from './model/nodes';
import type { Permit } from './model/permits';
import { SELF } from './model/rules';
import { anyOf, covers, has, intersect, isEmpty, overlaps } from './sets/pointSets';
import { spansCover } from './sets/spans';

/** The users and nodes that a name in a rule stands for, or null if that cannot be told. */
export function coverageOf(
  alias: string,
  model: AccessModel,
): { users: TailnetUser[]; nodes: ModelNode[] } | null {
  const { points, unsure } = model.sideOf(alias);
  return unsure ? null : { users: model.points.usersIn(points), nodes: model.points.nodesIn(points) };
}

/** The rules that have the user, or one of their own devices, at either end. */
export function rulesCovering(user: TailnetUser, { permits, owners }: AccessModel): RulePlace[] {
  const own = owners.ownPoints(user);
  const covering = permits.filter(
    ({ from, named, target }) => overlaps(from, own) || (target !== SELF && overlaps(named, own)),
  );
  return [...new Set(covering.flatMap(({ rule }) => rule.place ?? []))];
}

/** The rules that are fully understood, each with its permits. */
function knownRules({ permits, unsure }: AccessModel): [RulePlace, Permit[]][] {
  const inDoubt = new Set(unsure.map(({ rule }) => rule));
  return [...groupBy(permits, ({ rule }) => rule)].flatMap(([rule, own]) =>
    rule.place && !inDoubt.has(rule) ? [[rule.place, own] as [RulePlace, Permit[]]] : [],
  );
}

const includes = (whole: Permit, part: Permit): boolean =>
  (whole.target !== SELF || part.target === SELF) &&
  (part.families & ~whole.families) === 0 &&
  spansCover(whole.traffic, part.traffic) &&
  covers(whole.named, part.named) &&
  covers(whole.from, part.from);

/**
 * The rules that allow nothing beyond what one other rule does, as the tailnet stands. All of them can
 * go together. SSH rules and grants with `via` do more than allow, and so take no part.
 */
export function needlessRules(model: AccessModel): { rule: RulePlace; coveredBy: RulePlace }[] {
  const isLive = ({ from, named, rule }: Permit): boolean =>
    !isEmpty(from) && !isEmpty(named) && rule.via.length === 0 && rule.place?.section !== 'ssh';
  const rules = knownRules(model).map(([place, own]) => ({ place, own: own.filter(isLive) }));
  const live = rules.flatMap((rule) => rule.own.map(({ from }) => ({ rule, from })));
  const rulesFrom = cached((point: number) =>
    live.filter(({ from }) => has(from, point)).map(({ rule }) => rule),
  );
  /** A wider rule has every one of the permit's sources, so the rarest leaves the fewest to compare. */
  const rivalsOf = ({ rule, from }: Permit): typeof rules =>
    rule.sources
      .flatMap((alias) => anyOf(intersect(model.sideOf(alias).points, from)) ?? [])
      .map(rulesFrom)
      .reduce((fewest, others) => (others.length < fewest.length ? others : fewest), rules);
  const coveredBy = new Map<RulePlace, RulePlace>();
  // From the end, so that of two equal rules the first stays.
  for (const { place, own } of [...rules].reverse()) {
    if (!own[0]) continue;
    const wider = rivalsOf(own[0]).find(
      (other) =>
        other.place !== place &&
        !coveredBy.has(other.place) &&
        own.every((part) => other.own.some((whole) => includes(whole, part))),
    );
    if (wider) coveredBy.set(place, wider.place);
  }
  return [...coveredBy].map(([rule, wider]) => ({ rule, coveredBy: wider })).reverse();
}
