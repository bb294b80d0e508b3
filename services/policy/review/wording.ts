import { t } from '@/localization';
import { EXIT_NODE } from '@/services/policy/text/approvers';
import { RULE_SECTIONS, type RuleSection } from '@/types/policy';
import type { NumberedRule, RuleChanges, RulePair } from './ruleChanges';
import { LISTED_SECTIONS, type NameChange, type PolicySummary } from './summary';

const MOST_LISTED = 10;

interface SummaryLine {
  /** As the policy writes it. */
  text: string;
  notes: string[];
}

export interface SummaryBlock {
  kind: keyof RuleChanges;
  title: string;
  /** The title, naming its subject if there is only one. */
  headline: string;
  lines: SummaryLine[];
  unlisted: number;
}

function describeRule(rule: NumberedRule, section: RuleSection): string {
  const { action, src, dst, proto, users, checkPeriod, ip, via } = rule;
  const { names } = t.saving;
  const details = [
    action !== 'accept' && section !== 'grants' && [action, checkPeriod].join(' ').trim(),
    proto,
    names(ip),
    users.length > 0 && t.saving.asLogins(names(users)),
    via.length > 0 && t.saving.via(names(via)),
  ].filter(Boolean);
  const ends = `${names(src) || t.policy.nobody} → ${names(dst) || t.policy.nothing}`;
  return details.length > 0 ? `${ends} (${details.join('; ')})` : ends;
}

function blockOf<T>(
  kind: SummaryBlock['kind'],
  section: keyof typeof t.saving.nouns,
  items: T[],
  lineOf: (item: T) => SummaryLine,
): SummaryBlock {
  const title = t.saving.counted(items.length, t.saving.nouns[section], t.saving.verbs[kind]);
  const lines = items.slice(0, MOST_LISTED).map(lineOf);
  return { kind, title, headline: title, lines, unlisted: items.length - lines.length };
}

function ruleBlocks(section: RuleSection, { added, removed, changed, moved }: RuleChanges): SummaryBlock[] {
  const lineOf = (rule: NumberedRule, note = ''): SummaryLine => ({
    text: describeRule(rule, section),
    notes: [note, rule.comment && t.saving.titled(rule.comment)].filter(Boolean),
  });
  const editOf = ({ before, after }: RulePair): SummaryLine => {
    const was = describeRule(before, section);
    return lineOf(after, was === describeRule(after, section) ? t.saving.seeLines : t.saving.was(was));
  };
  const moveOf = ({ before, after }: RulePair): SummaryLine =>
    lineOf(after, t.saving.moved(before.index + 1, after.index + 1));
  const reordered = t.saving.reordered[section];
  return [
    blockOf('added', section, added, (rule) => lineOf(rule)),
    blockOf('removed', section, removed, (rule) => lineOf(rule)),
    blockOf('changed', section, changed, editOf),
    { ...blockOf('moved', section, moved, moveOf), title: reordered, headline: reordered },
  ];
}

function nameLine({ section, name, kind, gained, lost }: NameChange): SummaryLine {
  const text = section === 'autoApprovers' && name === EXIT_NODE ? t.saving.exitNodes : name;
  const [now, before] = [t.saving.names(gained), t.saving.names(lost)];
  if (kind !== 'changed') return { text, notes: [now || before].filter(Boolean) };
  if (section === 'hosts') return { text, notes: [now, t.saving.was(before)] };
  return { text, notes: [now && t.saving.gains(now), before && t.saving.loses(before)].filter(Boolean) };
}

function nameBlocks(section: NameChange['section'], names: NameChange[]): SummaryBlock[] {
  return (['added', 'removed', 'changed'] as const).map((kind) => {
    const changes = names.filter((change) => change.section === section && change.kind === kind);
    const block = blockOf(kind, section, changes, nameLine);
    const only = changes.length === 1 && section !== 'autoApprovers' ? changes[0] : undefined;
    return only ? { ...block, headline: t.saving.named(only.name, t.saving.verbs[kind]) } : block;
  });
}

export const blocksOf = ({ rules, names }: PolicySummary): SummaryBlock[] =>
  [
    ...RULE_SECTIONS.flatMap((section) => ruleBlocks(section, rules[section])),
    ...LISTED_SECTIONS.flatMap((section) => nameBlocks(section, names)),
  ].filter(({ lines }) => lines.length > 0);

/** The whole summary in a line. */
export function headlineOf(summary: PolicySummary): string {
  const others = summary.otherSections.map((section) => t.saving.named(section, t.saving.verbs.changed));
  const parts = [...blocksOf(summary).map(({ headline }) => headline), ...others];
  if (parts.length > 0) return t.saving.names(parts);
  // An empty list of rules that comes or goes is all it takes.
  const { trafficBefore, trafficAfter } = summary;
  return trafficAfter === trafficBefore ? t.saving.onlyLayout : t.saving.trafficNow[trafficAfter];
}
