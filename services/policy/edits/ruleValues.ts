import { t } from '@/localization';
import type { PolicyDialect } from '@/services/headscale/policyDialect';
import { hasPorts } from '@/services/policy/checks/traffic';
import { arePortsValid, destinationIn, tidyPorts } from '@/services/policy/names/ports';
import { openPolicy } from '@/services/policy/text/document';
import { EMPTY_RULE, ruleAt } from '@/services/policy/text/rules';
import { cleanTyped } from '@/services/typedText';
import type { ListEntry, RuleContent, RulePlace, RuleSection } from '@/types/policy';
import { addRule, updateRule } from './edits';
import { entriesOf } from './fields';

/** A rule while it is in its form. */
export type RuleValue = {
  [Name in keyof RuleContent]: RuleContent[Name] extends string ? string : ListEntry[];
} & { writtenProto: string };

function withPortsApart(entry: ListEntry): ListEntry {
  const { alias, ports } = destinationIn(entry.value);
  return { ...entry, value: alias, ports, written: entry.value };
}

export function ruleValueOf(rule: RuleContent, section: RuleSection): RuleValue {
  const { comment, action, proto, checkPeriod } = rule;
  const targets = entriesOf(rule.dst);
  return {
    ...{ comment, action, proto, checkPeriod },
    writtenProto: proto,
    src: entriesOf(rule.src),
    dst: section === 'acls' ? targets.map(withPortsApart) : targets,
    users: entriesOf(rule.users),
    ip: entriesOf(rule.ip),
    via: entriesOf(rule.via),
  };
}

export const newRuleValue = (filledIn: Partial<RuleContent> | undefined, section: RuleSection): RuleValue =>
  ruleValueOf({ ...EMPTY_RULE, action: 'accept', ...filledIn }, section);

const isAsWritten = ({ ports, written }: ListEntry): boolean =>
  written !== undefined && ports === destinationIn(written).ports;

/** What the rule already held is left to the server, which has accepted it. */
export const hasBadPorts = (target: ListEntry): boolean =>
  !isAsWritten(target) && !arePortsValid(tidyPorts(target.ports ?? ''));

/** A protocol such as ICMP has none. Where a rule was written with some all the same, they are shown and kept. */
export function asksForPorts({ proto, writtenProto, dst }: RuleValue, dialect: PolicyDialect): boolean {
  const wasWrittenWithPorts = dst.some(({ written }) => written !== undefined && !written.endsWith(':*'));
  return hasPorts(proto.toLowerCase(), dialect) || (proto === writtenProto && wasWrittenWithPorts);
}

/** `otherFields` are those of the written rule that its form does not show. */
export function ruleObjection(
  value: RuleValue,
  section: RuleSection,
  otherFields: string[],
  dialect: PolicyDialect,
): string | null {
  if (value.src.length === 0 || value.dst.length === 0) return t.policyForm.needsBothEnds;
  if (section === 'ssh') return value.users.length === 0 ? t.policyForm.needsLogin : null;
  // A grant can give capabilities, in `app`, in place of ports.
  if (section === 'grants')
    return value.ip.length + otherFields.length === 0 ? t.policyForm.needsTraffic : null;
  const target = asksForPorts(value, dialect) ? value.dst.find(hasBadPorts) : undefined;
  return target ? t.policyForm.needsPorts(target.value) : null;
}

/** Updates the rule at this place, or adds one if the place is past the last. */
export function writeRule(text: string, place: RulePlace, value: RuleValue, dialect: PolicyDialect): string {
  const isAskedForPorts = asksForPorts(value, dialect);
  const withPorts = (target: ListEntry): string => {
    const { value: alias, ports, written = '' } = target;
    if (ports === undefined) return alias;
    if (!isAskedForPorts) return `${alias}:*`;
    return isAsWritten(target) ? written : `${alias}:${tidyPorts(ports)}`;
  };
  const changes = {
    ...value,
    checkPeriod: cleanTyped(value.checkPeriod),
    dst: value.dst.map((target) => ({ ...target, value: withPorts(target) })),
  };
  return ruleAt(openPolicy(text), place)
    ? updateRule(text, place, changes)
    : addRule(text, changes, place.section);
}
