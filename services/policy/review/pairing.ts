import { groupBy, perObject } from '@/services/collections';
import type { PolicyDocument } from '@/services/policy/text/document';
import { rulesIn } from '@/services/policy/text/rules';
import type { RuleContent, RulePlace, RuleSection } from '@/types/policy';
import { likeness, traitsOf, type Traits } from './likeness';
import { changedRuns } from './runs';

// Which rule of one version became which of another, for the summary, the forms and the merge alike.

export interface ComparedRule extends RuleContent {
  /** Stands for the fields that have an effect and that no form shows, such as a grant's `app`. */
  rest?: string;
}

/** A rule that is not where it was, as it was. Those of one `run` lie between the same untouched rules. */
interface Stray<Rule> {
  rule: Rule;
  run: number;
  placeInRun: number;
}

/** An edit in place is likelier than an edit and a move. */
const BONUS = { sameRun: 0.1, samePlace: 0.01 };
/** What more rules than this have in common tells none of them apart. */
const MOST_SHARERS = 30;

/** The same for rules that allow the same, in whatever order they list it. */
export const effectOf = perObject(
  ({ action, proto, src, dst, users, checkPeriod, ip, via, rest }: ComparedRule) => {
    const lists = [src, dst, users, ip, via].map((list) => (list.length > 1 ? [...list].sort() : list));
    return JSON.stringify([action, proto, checkPeriod, lists, rest]);
  },
);

/** Every pairing that is worth weighing, best first. */
function candidatePairs<Rule extends ComparedRule>(
  olds: Stray<Rule>[],
  news: Stray<Rule>[],
  section: RuleSection,
): { before: Rule; after: Rule }[] {
  const describe = (stray: Stray<Rule>): Stray<Rule> & { traits: Traits; clues: string[] } => {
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
export function originsOf<Rule extends ComparedRule>(
  before: Rule[],
  after: Rule[],
  section: RuleSection,
): Map<Rule, Rule> {
  const origins = new Map<Rule, Rule>();
  const paired = new Set<Rule>();
  const pair = (old: Rule | undefined, next: Rule): void => {
    if (!old || paired.has(old) || paired.has(next)) return;
    origins.set(next, old);
    paired.add(old).add(next);
  };
  const unpaired = (strays: Stray<Rule>[]): Stray<Rule>[] => strays.filter(({ rule }) => !paired.has(rule));

  // Equal rules are told apart by their comments.
  const equals = groupBy([...before, ...after], effectOf);
  const wordingOf = (rule: Rule): string => {
    const effect = effectOf(rule);
    return (equals.get(effect)?.length ?? 0) > 2 ? effect + rule.comment : effect;
  };
  const runs = changedRuns(before.map(wordingOf), after.map(wordingOf));
  const straysOf = (rules: Rule[], run: number, start: number, count: number): Stray<Rule>[] =>
    rules.slice(start, start + count).map((rule, placeInRun) => ({ rule, run, placeInRun }));
  const olds = runs.flatMap(({ oldStart, removed }, run) => straysOf(before, run, oldStart, removed.length));
  const news = runs.flatMap(({ newStart, added }, run) => straysOf(after, run, newStart, added.length));

  const strays = new Set([...olds, ...news].map(({ rule }) => rule));
  const untouched = before.filter((rule) => !strays.has(rule));
  after.filter((rule) => !strays.has(rule)).forEach((rule, at) => pair(untouched[at], rule));

  for (const keyOf of [wordingOf, effectOf]) {
    const twins = groupBy(unpaired(olds).reverse(), ({ rule }) => keyOf(rule));
    for (const { rule } of unpaired(news)) pair(twins.get(keyOf(rule))?.pop()?.rule, rule);
  }
  for (const edit of candidatePairs(unpaired(olds), unpaired(news), section)) pair(edit.before, edit.after);
  return origins;
}

/** Where a rule of one version stands in another, though moved or edited. Null if it is gone. */
export function followRule(place: RulePlace, from: PolicyDocument, to: PolicyDocument): RulePlace | null {
  if (from.text === to.text) return place;
  const [before, after] = [rulesIn(from, place.section), rulesIn(to, place.section)];
  const origins = originsOf(before, after, place.section);
  const index = after.findIndex((rule) => origins.has(rule) && origins.get(rule) === before[place.index]);
  return index < 0 ? null : { ...place, index };
}
