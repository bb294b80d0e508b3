import { groupBy, perObject } from '@/services/collections';
import type { RuleContent, RuleSection } from '@/types/policy';
import { likeness, traitsOf, type Traits } from './likeness';
import { changedRuns } from './runs';

export interface NumberedRule extends RuleContent {
  index: number;
  /** Stands for the fields that have an effect and that no form shows, such as a grant's `app`. */
  rest: string;
}

export interface RulePair {
  before: NumberedRule;
  after: NumberedRule;
}

export interface RuleChanges {
  added: NumberedRule[];
  removed: NumberedRule[];
  changed: RulePair[];
  /** As few as explain the new order. A rule can be both changed and moved. */
  moved: RulePair[];
}

/** A rule that is not where it was, as it was. Those of one `run` lie between the same untouched rules. */
interface Stray {
  rule: NumberedRule;
  run: number;
  placeInRun: number;
}

/** An edit in place is likelier than an edit and a move. */
const BONUS = { sameRun: 0.1, samePlace: 0.01 };
/** What more rules than this have in common tells none of them apart. */
const MOST_SHARERS = 30;

const meaningOf = perObject(
  ({ action, proto, src, dst, users, checkPeriod, ip, via, rest }: NumberedRule) => {
    const lists = [src, dst, users, ip, via].map((list) => (list.length > 1 ? [...list].sort() : list));
    return JSON.stringify([action, proto, checkPeriod, lists, rest]);
  },
);

/** Every pairing that is worth weighing, best first. */
function candidatePairs(olds: Stray[], news: Stray[], section: RuleSection): RulePair[] {
  const describe = (stray: Stray): Stray & { traits: Traits; clues: string[] } => {
    const traits = traitsOf(stray.rule, section);
    return { ...stray, traits, clues: [...traits.all, `place ${stray.run} ${stray.placeInRun}`] };
  };
  const sightings = olds.map(describe).flatMap((old) => old.clues.map((clue) => ({ clue, old })));
  const byClue = groupBy(sightings, ({ clue }) => clue);

  const weighed = news.map(describe).flatMap((next) => {
    const sharers = next.clues.map((clue) => byClue.get(clue) ?? []);
    const telling = sharers.filter(({ length }) => length <= MOST_SHARERS).flat();
    return [...new Set(telling.map(({ old }) => old))].flatMap((old) => {
      let score = likeness(old.traits, next.traits);
      if (score === 0) return [];
      if (old.run === next.run) score += BONUS.sameRun;
      if (old.placeInRun === next.placeInRun) score += BONUS.samePlace;
      return { before: old.rule, after: next.rule, score };
    });
  });
  return weighed.sort((a, b) => b.score - a.score);
}

/** For each rule of `after` that is not new, the rule that it was. */
function originsOf(
  before: NumberedRule[],
  after: NumberedRule[],
  section: RuleSection,
): Map<NumberedRule, NumberedRule> {
  const origins = new Map<NumberedRule, NumberedRule>();
  const paired = new Set<NumberedRule>();
  const pair = (old: NumberedRule | undefined, next: NumberedRule): void => {
    if (!old || paired.has(old) || paired.has(next)) return;
    origins.set(next, old);
    paired.add(old).add(next);
  };
  const unpaired = (strays: Stray[]): Stray[] => strays.filter(({ rule }) => !paired.has(rule));

  // Equal rules are told apart by their comments.
  const equals = groupBy([...before, ...after], meaningOf);
  const wordingOf = (rule: NumberedRule): string => {
    const meaning = meaningOf(rule);
    return (equals.get(meaning)?.length ?? 0) > 2 ? meaning + rule.comment : meaning;
  };
  const runs = changedRuns(before.map(wordingOf), after.map(wordingOf));
  const straysOf = (rules: NumberedRule[], run: number, start: number, count: number): Stray[] =>
    rules.slice(start, start + count).map((rule, placeInRun) => ({ rule, run, placeInRun }));
  const olds = runs.flatMap(({ oldStart, removed }, run) => straysOf(before, run, oldStart, removed.length));
  const news = runs.flatMap(({ newStart, added }, run) => straysOf(after, run, newStart, added.length));

  const strays = new Set([...olds, ...news].map(({ rule }) => rule));
  const untouched = before.filter((rule) => !strays.has(rule));
  after.filter((rule) => !strays.has(rule)).forEach((rule, at) => pair(untouched[at], rule));

  for (const keyOf of [wordingOf, meaningOf]) {
    const twins = groupBy(unpaired(olds).reverse(), ({ rule }) => keyOf(rule));
    for (const { rule } of unpaired(news)) pair(twins.get(keyOf(rule))?.pop()?.rule, rule);
  }
  for (const edit of candidatePairs(unpaired(olds), unpaired(news), section)) pair(edit.before, edit.after);
  return origins;
}

export function compareRules(
  before: NumberedRule[],
  after: NumberedRule[],
  section: RuleSection,
): RuleChanges {
  const origins = originsOf(before, after, section);
  const kept = new Set(origins.values());
  const pairs = after.flatMap((rule) => {
    const old = origins.get(rule);
    return old ? { before: old, after: rule } : [];
  });
  const order = pairs.map((pair) => pair.before.index);
  const jumps = changedRuns(
    [...order].sort((a, b) => a - b),
    order,
  );
  return {
    added: after.filter((rule) => !origins.has(rule)),
    removed: before.filter((rule) => !kept.has(rule)),
    changed: pairs.filter((pair) => meaningOf(pair.before) !== meaningOf(pair.after)),
    moved: jumps.flatMap(({ newStart, added }) => pairs.slice(newStart, newStart + added.length)),
  };
}
