import type { RuleSection } from '@/types/policy';
import { effectOf, originsOf, type ComparedRule } from './pairing';
import { changedRuns } from './runs';

export interface NumberedRule extends ComparedRule {
  index: number;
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
    changed: pairs.filter((pair) => effectOf(pair.before) !== effectOf(pair.after)),
    moved: jumps.flatMap(({ newStart, added }) => pairs.slice(newStart, newStart + added.length)),
  };
}
