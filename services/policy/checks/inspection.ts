import type { Node } from 'jsonc-parser';
import { t } from '@/localization';
import type { ModelNode } from '@/services/access/model/nodes';
import { cached } from '@/services/memo';
import { accessModelOf, type AccessModel } from '@/services/access/model/model';
import { coverageOf } from '@/services/access/ruleUse';
import { groupBy } from '@/services/collections';
import type { PolicyDialect } from '@/services/headscale/policyDialect';
import type { Abilities } from '@/services/headscale/releases';
import type { PolicyDocument } from '@/services/policy/text/document';
import type { Finding } from '@/types/findings';
import { NAMED_SECTIONS, RULE_SECTIONS, type Definition, type RulePlace } from '@/types/policy';
import type { Tailnet } from '@/types/tailnet';
import { readPolicy, type Entry, type PolicyReading } from './reading';
import { usesIn, type NameUse } from './uses';

export type Network = Pick<Tailnet, 'nodes' | 'users'>;

/** What a check has to say of one place. */
export interface Remark {
  message: string;
  /** Only where the release is sure to refuse it. */
  isRefused: boolean;
  missing?: Definition;
  coveredBy?: RulePlace;
  likely?: string;
  /** What follows the likely name in its place: a destination's ports. */
  suffix?: string;
}

export type Report = (node: Node, remark: Remark) => void;

/** What every check works from. */
export interface Inspection {
  document: PolicyDocument;
  dialect: PolicyDialect;
  /** Without it, nothing that depends on the users and nodes counts as refused. */
  network: Network | null;
  policy: PolicyReading;
  uses: NameUse[];
  namesIn: (entry: Entry, field: string) => NameUse[];
  /** Built only when it is asked for. */
  accessModel: () => AccessModel | null;
  /** Undefined where that cannot be told. */
  nodesCalled: (alias: string) => ModelNode[] | undefined;
  report: Report;
  findings: Finding[];
}

type Holder = Pick<Finding, 'rule' | 'definition'>;

function holdersIn(policy: PolicyReading): Map<Node, Holder> {
  const holders = new Map<Node, Holder>();
  for (const section of RULE_SECTIONS) {
    for (const { node, index } of policy[section]) holders.set(node, { rule: { section, index } });
  }
  for (const section of NAMED_SECTIONS) {
    for (const [name, { property }] of policy[section])
      holders.set(property, { definition: { section, name } });
  }
  return holders;
}

function toFinding({ offset, length }: Node, remark: Remark, holder: Holder | undefined): Finding {
  const { message, isRefused, missing, coveredBy, likely, suffix = '' } = remark;
  return {
    message: likely ? t.policyProblem.didYouMean(message, likely) : message,
    severity: isRefused ? 'refusal' : 'advice',
    offset,
    length,
    missing,
    coveredBy,
    rule: holder?.rule,
    definition: holder?.definition,
    likely: likely ? { name: likely, replacement: JSON.stringify(likely + suffix) } : undefined,
  };
}

export function startInspection(
  document: PolicyDocument,
  abilities: Abilities,
  network: Network | null,
): Inspection {
  const dialect = abilities.policy;
  const policy = readPolicy(document.root, dialect);
  const uses = usesIn(policy, dialect);
  const usesByEntry = groupBy(uses, ({ entry }) => entry);
  const holders = holdersIn(policy);
  const holderOf = (node: Node | undefined): Holder | undefined =>
    node && (holders.get(node) ?? holderOf(node.parent));
  const accessModel = (): AccessModel | null =>
    network &&
    accessModelOf({ tailnet: network, policy: { text: document.text, unreadable: null }, abilities });
  const findings: Finding[] = [];
  return {
    document,
    dialect,
    network,
    policy,
    uses,
    findings,
    accessModel,
    nodesCalled: cached((alias: string) => {
      const model = accessModel();
      return model ? coverageOf(alias, model)?.nodes : undefined;
    }),
    namesIn: (entry, field) => usesByEntry.get(entry)?.filter(({ under }) => under === field) ?? [],
    report(node, remark) {
      // Such a server checks a policy itself, and changes nothing by it.
      const judged = dialect.isUncharted && !remark.missing ? { ...remark, isRefused: false } : remark;
      findings.push(toFinding(node, judged, holderOf(node)));
    },
  };
}

export const refusal = (message: string): Remark => ({ message, isRefused: true });
export const advice = (message: string): Remark => ({ message, isRefused: false });
