import type { PolicyDialect } from '@/services/headscale/policyDialect';
import { recentResults } from '@/services/memo';
import { keyAsRead, readPolicy, type Entry, type PolicyReading } from '@/services/policy/checks/reading';
import { EXIT_NODE } from '@/services/policy/text/approvers';
import { parsePolicy, type PolicyDocument } from '@/services/policy/text/document';
import { ruleTitle } from '@/services/policy/text/rules';
import { membersOf, textOf, textsOf } from '@/services/policy/text/tree';
import { NAMED_SECTIONS, RULE_SECTIONS, type RuleSection } from '@/types/policy';
import { canonicalForm } from './canonicalForm';
import { compareRules, type NumberedRule, type RuleChanges } from './ruleChanges';

export type Traffic = 'all' | 'listed' | 'none';

export const LISTED_SECTIONS = [...NAMED_SECTIONS, 'autoApprovers'] as const;

/** What became of a group, a tag, a host or an auto-approved route. */
export interface NameChange {
  section: (typeof LISTED_SECTIONS)[number];
  name: string;
  kind: 'added' | 'removed' | 'changed';
  gained: string[];
  lost: string[];
}

export interface PolicySummary {
  rules: Record<RuleSection, RuleChanges>;
  names: NameChange[];
  otherSections: string[];
  trafficBefore: Traffic;
  trafficAfter: Traffic;
}

export function opensEverything({ section, fields }: Entry): boolean {
  const has = (field: string, value: string): boolean => textsOf(fields.get(field)).includes(value);
  if (section === 'grants') return has('src', '*') && has('dst', '*') && has('ip', '*');
  return has('src', '*') && has('dst', '*:*') && textOf(fields.get('proto')) === '';
}

/** What a policy lets through. Having no rules means all or nothing, depending on the release. */
export function trafficUnder(document: PolicyDocument | undefined, dialect: PolicyDialect): Traffic {
  if (!document) return 'all';
  const { acls, grants, hasRuleList } = readPolicy(document.root, dialect);
  if (!hasRuleList) return dialect.allowsAllWithoutRules ? 'all' : 'none';
  const rules = [...acls, ...grants];
  if (rules.some(opensEverything)) return 'all';
  const hasEnds = ({ fields }: Entry): boolean =>
    ['src', 'dst'].every((end) => textsOf(fields.get(end)).length > 0);
  return rules.some(hasEnds) ? 'listed' : 'none';
}

interface Side {
  document: PolicyDocument | undefined;
  policy: PolicyReading;
}

const rulesOf = ({ document, policy }: Side, section: RuleSection): NumberedRule[] =>
  policy[section].map(({ index, fields }) => ({
    index,
    // Reading every rule's comment would take most of the time.
    get comment() {
      return document ? ruleTitle(document, { section, index }) : '';
    },
    action: textOf(fields.get('action')),
    proto: textOf(fields.get('proto')),
    checkPeriod: textOf(fields.get('checkperiod')),
    src: textsOf(fields.get('src')),
    dst: textsOf(fields.get('dst')),
    users: section === 'ssh' ? textsOf(fields.get('users')) : [],
    ip: textsOf(fields.get('ip')),
    via: textsOf(fields.get('via')),
    rest: [...fields]
      .flatMap(([name, value]) => (['app', 'acceptenv'].includes(name) ? canonicalForm(value) : []))
      .join(),
  }));

function listsOf({ policy }: Side, section: NameChange['section']): Map<string, string[]> {
  const members = [...policy[section === 'autoApprovers' ? 'routes' : section].values()];
  const lists = new Map(
    members.map(({ key, value }) => [key, section === 'hosts' ? [textOf(value)] : textsOf(value)]),
  );
  if (section === 'autoApprovers' && policy.exitNode) lists.set(EXIT_NODE, textsOf(policy.exitNode));
  return lists;
}

function without(items: string[] = [], others: string[] = []): string[] {
  const excluded = new Set(others);
  return [...new Set(items)].filter((item) => !excluded.has(item));
}

function compareNames(before: Side, after: Side, section: NameChange['section']): NameChange[] {
  const [olds, news] = [listsOf(before, section), listsOf(after, section)];
  return [...new Set([...olds.keys(), ...news.keys()])].flatMap((name) => {
    const [old, next] = [olds.get(name), news.get(name)];
    const [gained, lost] = [without(next, old), without(old, next)];
    if (old && next && gained.length + lost.length === 0) return [];
    return { section, name, kind: !old ? 'added' : next ? 'changed' : 'removed', gained, lost };
  });
}

function otherChangedSections(before: Side, after: Side, dialect: PolicyDialect): string[] {
  const described = [...RULE_SECTIONS, ...LISTED_SECTIONS]
    .filter((section) => dialect.sections.includes(section))
    .map((section) => section.toLowerCase());
  const sectionsOf = ({ document }: Side): Map<string, string> =>
    new Map(
      membersOf(document?.root)
        .filter(({ key }) => !described.includes(keyAsRead(key, dialect)))
        .map(({ key, value }) => [key, canonicalForm(value)]),
    );
  const [olds, news] = [sectionsOf(before), sectionsOf(after)];
  return [...new Set([...olds.keys(), ...news.keys()])].filter((key) => olds.get(key) !== news.get(key));
}

function summarise(beforeText: string, afterText: string, dialect: PolicyDialect): PolicySummary {
  const sideOf = (text: string): Side => {
    const { document } = parsePolicy(text);
    return { document, policy: readPolicy(document?.root, dialect) };
  };
  const [before, after] = [sideOf(beforeText), sideOf(afterText)];
  const changesIn = (section: RuleSection): RuleChanges =>
    compareRules(rulesOf(before, section), rulesOf(after, section), section);
  return {
    rules: { acls: changesIn('acls'), grants: changesIn('grants'), ssh: changesIn('ssh') },
    names: LISTED_SECTIONS.flatMap((section) => compareNames(before, after, section)),
    otherSections: otherChangedSections(before, after, dialect),
    trafficBefore: trafficUnder(before.document, dialect),
    trafficAfter: trafficUnder(after.document, dialect),
  };
}

// What a dialog has shown, the history asks for again.
const remembered = recentResults<PolicySummary>(2);

/** What differs between two policies, as this release reads them. A text that does not parse counts as none. */
export const summariseChange = (before: string, after: string, dialect: PolicyDialect): PolicySummary =>
  remembered([dialect, before, after], () => summarise(before, after, dialect));
