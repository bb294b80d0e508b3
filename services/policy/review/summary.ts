import type { Node } from 'jsonc-parser';
import type { PolicyDialect } from '@/services/headscale/policyDialect';
import type { Rule } from '@/types/policy';
import { parsePolicy, toRule, type PolicyDocument } from '@/services/policy/text/document';
import { fieldId, fieldOf, itemsOf, membersOf, textsOf } from '@/services/policy/text/tree';

export type Traffic = 'all' | 'listed' | 'none';

export interface PolicySummary {
  added: Rule[];
  removed: Rule[];
  changed: { before: Rule; after: Rule }[];
  reordered: boolean;
  otherSections: string[];
  trafficBefore: Traffic;
  trafficAfter: Traffic;
}

/** What a policy lets through. Having no rules means all or nothing, depending on the release. */
export function trafficUnder(document: PolicyDocument | undefined, dialect: PolicyDialect): Traffic {
  if (!document) return 'all';
  const { root, model } = document;
  const grants = dialect.hasGrants ? fieldOf(root, 'grants') : undefined;
  const hasRuleList = fieldOf(root, 'acls')?.type === 'array' || grants?.type === 'array';
  if (!hasRuleList) return dialect.allowsAllWithoutRules ? 'all' : 'none';

  const rules = [...model.acls, ...itemsOf(grants).map(toRule)];
  const opensAll =
    model.acls.some(({ src, dst, proto }) => !proto && src.includes('*') && dst.includes('*:*')) ||
    itemsOf(grants).some((grant) =>
      ['src', 'dst', 'ip'].every((name) => textsOf(fieldOf(grant, name)).includes('*')),
    );
  if (opensAll) return 'all';
  return rules.some(({ src, dst }) => src.length > 0 && dst.length > 0) ? 'listed' : 'none';
}

/** A value without its comments and layout. */
function meaningOf(node: Node): string {
  return node.children ? `${node.type}(${node.children.map(meaningOf).join()})` : JSON.stringify(node.value);
}

interface KeyedRule {
  rule: Rule;
  meaning: string;
}

const rulesOf = (document: PolicyDocument | undefined): KeyedRule[] =>
  itemsOf(fieldOf(document?.root, 'acls')).map((node) => ({
    rule: toRule(node),
    meaning: membersOf(node)
      .map(({ key, value }) => fieldId(key) + meaningOf(value))
      .sort()
      .join(),
  }));

/** Pairs off rules that share a key, and gives the pairs and what is left on each side. */
function pairOff(
  before: KeyedRule[],
  after: KeyedRule[],
  keyOf: (rule: KeyedRule) => string,
): { pairs: [KeyedRule, KeyedRule][]; before: KeyedRule[]; after: KeyedRule[] } {
  const waiting = new Map<string, KeyedRule[]>();
  for (const rule of before) waiting.set(keyOf(rule), [...(waiting.get(keyOf(rule)) ?? []), rule]);
  const pairs: [KeyedRule, KeyedRule][] = [];
  for (const rule of after) {
    const twin = waiting.get(keyOf(rule))?.shift();
    if (twin) pairs.push([twin, rule]);
  }
  const paired = new Set(pairs.flat());
  return {
    pairs,
    before: before.filter((rule) => !paired.has(rule)),
    after: after.filter((rule) => !paired.has(rule)),
  };
}

function changedSections(before: PolicyDocument | undefined, after: PolicyDocument | undefined): string[] {
  const sectionsOf = (document: PolicyDocument | undefined): Map<string, { key: string; meaning: string }> =>
    new Map(
      membersOf(document?.root)
        .filter(({ key }) => fieldId(key) !== 'acls')
        .map(({ key, value }) => [fieldId(key), { key, meaning: meaningOf(value) }]),
    );
  const [old, next] = [sectionsOf(before), sectionsOf(after)];
  return [...new Map([...old, ...next])]
    .filter(([id]) => old.get(id)?.meaning !== next.get(id)?.meaning)
    .map(([, { key }]) => key);
}

/** A rule counts as changed when it keeps its sources or its destinations. */
export function summariseChange(
  beforeText: string,
  afterText: string,
  dialect: PolicyDialect,
): PolicySummary {
  const before = parsePolicy(beforeText).document;
  const after = parsePolicy(afterText).document;
  const oldRules = rulesOf(before);
  const same = pairOff(oldRules, rulesOf(after), ({ meaning }) => meaning);
  const sameSources = pairOff(same.before, same.after, ({ rule }) => JSON.stringify(rule.src));
  const sameTargets = pairOff(sameSources.before, sameSources.after, ({ rule }) => JSON.stringify(rule.dst));
  const kept = new Set(same.pairs.map(([old]) => old));
  return {
    added: sameTargets.after.map(({ rule }) => rule),
    removed: sameTargets.before.map(({ rule }) => rule),
    changed: [...sameSources.pairs, ...sameTargets.pairs].map(([old, next]) => ({
      before: old.rule,
      after: next.rule,
    })),
    reordered: oldRules
      .filter((rule) => kept.has(rule))
      .some((rule, index) => rule !== same.pairs[index]?.[0]),
    otherSections: changedSections(before, after),
    trafficBefore: trafficUnder(before, dialect),
    trafficAfter: trafficUnder(after, dialect),
  };
}
