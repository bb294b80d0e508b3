import { groupBy, perObject } from '@/services/collections';
import type { RulePlace } from '@/types/policy';
import type { PolicyDocument } from '@/services/policy/text/document';
import { contentOf, rulesIn, type WrittenRule } from '@/services/policy/text/rules';

const keyOf = perObject((rule: WrittenRule) => JSON.stringify(contentOf(rule)));

/** The rules that `others` has no equal of. */
function unmatched(rules: WrittenRule[], others: WrittenRule[]): WrittenRule[] {
  const waiting = groupBy(others, keyOf);
  return rules.filter((rule) => !waiting.get(keyOf(rule))?.pop());
}

const traitsOf = ({ comment, src, dst }: WrittenRule): string[] => [
  ...(comment ? [`comment ${comment}`] : []),
  ...src.map((source) => `from ${source}`),
  // With and without its ports, as they are what changes most often.
  ...dst.flatMap((target) => [`to ${target}`, `towards ${target.replace(/:[\d*,-]+$/, '')}`]),
];

function mostLike(rule: WrittenRule, candidates: WrittenRule[]): WrittenRule | undefined {
  const traits = new Set(traitsOf(rule));
  let best: { rule?: WrittenRule; shared: number } = { shared: 0 };
  for (const candidate of candidates) {
    const shared = traitsOf(candidate).filter((trait) => traits.has(trait)).length;
    if (shared > best.shared) best = { rule: candidate, shared };
  }
  return best.rule;
}

function successorOf(
  rule: WrittenRule,
  earlier: WrittenRule[],
  later: WrittenRule[],
): WrittenRule | undefined {
  const isEqual = (other: WrittenRule): boolean => keyOf(other) === keyOf(rule);
  const equal = later.filter(isEqual)[earlier.filter(isEqual).indexOf(rule)];
  if (equal) return equal;
  const edited = mostLike(rule, unmatched(later, earlier));
  const origin = edited && mostLike(edited, unmatched(earlier, later));
  return origin && isEqual(origin) ? edited : undefined;
}

/** Where a rule of one version stands in another, though moved or edited. Null if it is gone. */
export function followRule(place: RulePlace, from: PolicyDocument, to: PolicyDocument): RulePlace | null {
  if (from.text === to.text) return place;
  const [earlier, later] = [rulesIn(from, place.section), rulesIn(to, place.section)];
  const rule = earlier[place.index];
  const successor = rule && successorOf(rule, earlier, later);
  return successor ? { ...place, index: later.indexOf(successor) } : null;
}
