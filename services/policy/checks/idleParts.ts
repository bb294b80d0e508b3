import { t } from '@/localization';
import { needlessRules } from '@/services/access/ruleUse';
import { opensEverything } from '@/services/policy/review/summary';
import { ruleName } from '@/services/policy/text/rules';
import { itemsOf } from '@/services/policy/text/tree';
import { NAMED_SECTIONS, RULE_SECTIONS, type RuleSection } from '@/types/policy';
import { advice, type Inspection, type Remark } from './inspection';
import { keyNodeOf, type Entry } from './reading';
import { namesAddresses, type NameUse } from './uses';

// Parts of a policy that are in order, and do nothing.

/** Each is set beside every other. */
const MOST_COMPARED_RULES = 2000;

export function checkIdleNames({ policy, uses, network, report }: Inspection): void {
  const used = new Set(uses.map(({ alias }) => alias));
  for (const { tags } of network?.nodes ?? []) for (const tag of tags) used.add(tag);
  for (const section of NAMED_SECTIONS) {
    for (const [name, member] of policy[section]) {
      const isEmpty = section === 'groups' && itemsOf(member.value).length === 0;
      if (isEmpty) report(keyNodeOf(member), advice(t.policyProblem.emptyGroup(name)));
      else if (!used.has(name)) report(keyNodeOf(member), advice(t.policyProblem.unused[section](name)));
    }
  }
}

/** A rule that already has a finding is left alone: that is the likely cause. */
export function checkIdleRules(inspection: Inspection): void {
  const { policy, network, findings, namesIn, nodesCalled, accessModel, report } = inspection;
  const model = accessModel();
  if (!model) return;
  const faulted = new Set(findings.flatMap(({ rule }) => (rule ? ruleName(rule) : [])));
  const needless =
    policy.acls.length + policy.grants.length <= MOST_COMPARED_RULES ? needlessRules(model) : [];
  const widerRules = new Map(needless.map(({ rule, coveredBy }) => [ruleName(rule), coveredBy]));
  const allowAll = [...policy.acls, ...policy.grants].find(opensEverything);

  const isVacant = (use: NameUse): boolean =>
    use.kind !== 'autogroup' && !namesAddresses(use, policy) && nodesCalled(use.alias)?.length === 0;

  function remarkOn(entry: Entry<RuleSection>): Remark | null {
    const coveredBy = widerRules.get(ruleName(entry));
    const idleEnd = (['src', 'dst'] as const).find((end) => namesIn(entry, end).every(isVacant));
    if (allowAll && entry.section !== 'ssh' && (coveredBy || idleEnd)) {
      const place = { section: allowAll.section, index: allowAll.index };
      return { ...advice(t.policyProblem.besideAllowAll(ruleName(place))), coveredBy: place };
    }
    if (coveredBy) return { ...advice(t.policyProblem.needless(ruleName(coveredBy))), coveredBy };
    // On a new server no rule has nodes yet.
    return idleEnd && network?.nodes.length ? advice(t.policyProblem.idle[idleEnd]) : null;
  }

  for (const entry of RULE_SECTIONS.flatMap((section): Entry<RuleSection>[] => policy[section])) {
    const remark =
      entry === allowAll || faulted.has(ruleName(entry)) || entry.fields.has('app') ? null : remarkOn(entry);
    if (remark) report(entry.node, remark);
  }
}
