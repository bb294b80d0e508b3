import { getNodeValue, type Node } from 'jsonc-parser';
import { t } from '@/localization';
import { cached, recentResults } from '@/services/memo';
import { PREFIX_FORM } from '@/services/access/sets/addresses';
import { joinSpans } from '@/services/access/sets/spans';
import { ANY_LOGIN, ANY_TRAFFIC, appTraffic, type Traffic } from '@/services/access/sets/traffic';
import { perObject } from '@/services/collections';
import type { Abilities } from '@/services/headscale/releases';
import { aliasAsRead } from '@/services/policy/names/aliases';
import { splitPorts } from '@/services/policy/names/mentions';
import { describeProblem, parsePolicy, type PolicyDocument } from '@/services/policy/text/document';
import { endOf, fieldId, itemsOf, membersOf, textOf, textsOf } from '@/services/policy/text/tree';
import {
  NAMED_SECTIONS,
  type PolicyModel,
  type RulePlace,
  type RuleSection,
  type StoredPolicy,
} from '@/types/policy';
import { OPEN_TRAFFIC, readLogins, readTraffic } from './ruleTraffic';

export const SELF = 'autogroup:self';
export const INTERNET = 'autogroup:internet';

export interface Target {
  alias: string;
  traffic: Traffic;
  /** Why this is only what the rule may allow. */
  doubt?: string;
}

/** A rule of any section, in one shape. */
export interface AccessRule {
  /** Null for what holds without any rule. */
  place: RulePlace | null;
  sources: string[];
  targets: Target[];
  via: string[];
  /** The server changes its ways for this even if the rule allows nothing. */
  namesSelf?: boolean;
}

/** All of a policy that bears on what one of its rules means. */
export interface Vocabulary extends Pick<PolicyModel, 'groups' | 'tagOwners' | 'hosts'> {
  usesSelf: boolean;
}

export interface AccessPolicy extends Vocabulary {
  rules: AccessRule[];
}

type Fields = Map<string, Node>;

const forEveryone = (target: Omit<Target, 'alias'>): AccessRule[] => [
  { place: null, sources: ['*'], targets: [{ alias: '*', ...target }], via: [] },
];
const OPEN_RULES = forEveryone({ traffic: OPEN_TRAFFIC });
const unknownRules = (doubt: string): AccessRule[] => forEveryone({ traffic: ANY_TRAFFIC, doubt });

const FIELDS_READ = /^(groups|tagowners|hosts|acls|grants|ssh|src|dst|proto|users|ip|via|app)$/;

function readRules({ root }: PolicyDocument, { policy: dialect, access }: Abilities): AccessRule[] {
  const idOf = cached(fieldId);
  let unclearField: string | undefined;
  // Releases differ in what they make of a field that is repeated, or spelled with `_` or `-`.
  const fieldsOf = (node: Node): Fields => {
    const fields: Fields = new Map();
    for (const { key, value } of membersOf(node)) {
      const id = idOf(key);
      const isUnclear = fields.has(id) || (id.length !== key.length && !dialect.refusesDuplicateKeys);
      if (isUnclear && FIELDS_READ.test(id)) unclearField = key;
      if (value.type !== 'null') fields.set(id, value);
    }
    return fields;
  };

  const packets = cached((written: string): Omit<Target, 'alias'> => {
    const traffic = readTraffic(written, access);
    return traffic ? { traffic } : { traffic: ANY_TRAFFIC, doubt: t.access.doubt.unknownPorts };
  });
  const targetsIn: Record<RuleSection, (destinations: string[], fields: Fields) => Target[]> = {
    acls: (destinations, fields) =>
      destinations
        .map(splitPorts)
        .filter(({ ports }) => ports !== '')
        .map(({ alias, ports }) => ({ alias, ...packets(textOf(fields.get('proto')) + ports) })),
    grants(destinations, fields) {
      const parts = textsOf(fields.get('ip')).map(packets);
      const ports = parts.find(({ doubt }) => doubt) ?? {
        traffic: joinSpans(parts.flatMap(({ traffic }) => traffic)),
      };
      const app = fields.get('app');
      const given = parts.length > 0 ? [ports] : [];
      if (app)
        given.push({ traffic: appTraffic(JSON.stringify(getNodeValue(app))), doubt: t.access.doubt.app });
      return destinations.flatMap((alias) => given.map((target) => ({ alias, ...target })));
    },
    ssh(destinations, fields) {
      const logins = textsOf(fields.get('users')).map((alias) =>
        aliasAsRead({ alias, section: 'ssh' }, dialect),
      );
      const traffic = readLogins(logins, access);
      // Such a rule also opens its sources' own devices to them.
      const byEmail = logins.some((login) => login.startsWith('localpart:')) ? [...destinations, SELF] : [];
      return [
        ...(traffic.length > 0 ? destinations.map((alias) => ({ alias, traffic })) : []),
        ...byEmail.map((alias) => ({ alias, traffic: ANY_LOGIN, doubt: t.access.doubt.localpart })),
      ];
    },
  };

  const top = fieldsOf(root);
  const packetSections: RuleSection[] = dialect.hasGrants ? ['acls', 'grants'] : ['acls'];
  const rules = [...packetSections, 'ssh' as const].flatMap((section) =>
    itemsOf(top.get(section)).map((node, index): AccessRule => {
      const fields = fieldsOf(node);
      const aliases = (under: string): string[] =>
        textsOf(fields.get(under)).map((alias) => aliasAsRead({ alias, section, under }, dialect));
      const destinations = aliases('dst');
      return {
        place: { section, index },
        sources: aliases('src'),
        targets: targetsIn[section](destinations, fields),
        namesSelf: destinations.some((destination) => destination.startsWith(SELF)),
        via: section === 'grants' ? aliases('via') : [],
      };
    }),
  );
  if (unclearField !== undefined) return unknownRules(t.access.doubt.unclearField(unclearField));
  const isOpen = dialect.allowsAllWithoutRules && !packetSections.some((section) => top.has(section));
  if (!isOpen) return rules;
  // With `autogroup:self`, each device gets a filter of its own, which is made of the rules alone.
  return usesSelf(rules) && access.selfClosesOpenPolicy ? rules : [...OPEN_RULES, ...rules];
}

/** All that the rules are read from. Most changes to a user leave it as it is. */
function withoutDefinitions({ text, root }: PolicyDocument): string {
  const isNamed = (key: string): boolean => NAMED_SECTIONS.some((section) => section === key);
  return membersOf(root)
    .map(({ key, property }) => (isNamed(key) ? key : text.slice(property.offset, endOf(property))))
    .join();
}

const knownRules = recentResults<AccessRule[]>(3);

const usesSelf = (rules: AccessRule[]): boolean => rules.some(({ namesSelf }) => namesSelf);

/** What cannot be read becomes one rule that may allow anything, so that every answer says why it is unknown. */
export function readPolicy(
  { text, unreadable }: Pick<StoredPolicy, 'text' | 'unreadable'>,
  abilities: Abilities,
): AccessPolicy {
  const only = (rules: AccessRule[]): AccessPolicy => ({
    groups: new Map(),
    tagOwners: new Map(),
    hosts: new Map(),
    usesSelf: false,
    rules,
  });
  if (unreadable !== null) return only(unknownRules(t.access.doubt.unreadable(unreadable)));
  if (text === '') return only(OPEN_RULES);
  if (!abilities.access.isKnown) return only(unknownRules(t.access.doubt.release));
  const { document, problem } = parsePolicy(text);
  if (problem) return only(unknownRules(t.access.doubt.unreadable(describeProblem(text, problem))));

  const { groups, tagOwners, hosts } = document.model;
  const asRead = (address: string): string =>
    abilities.access.hostsDefaultTo32Bits && !address.includes('/') ? `${address}/32` : address;
  const rules = knownRules([withoutDefinitions(document), abilities], () => readRules(document, abilities));
  return {
    groups,
    tagOwners,
    hosts: new Map([...hosts].map(([name, address]) => [name, asRead(address)])),
    usesSelf: usesSelf(rules),
    rules,
  };
}

/** Everything in a policy that may be an address or a subnet. */
export const prefixesIn = perObject(({ hosts, rules }: AccessPolicy): string[] => {
  const names = new Set(hosts.values());
  for (const { sources, targets } of rules) {
    for (const alias of sources) names.add(alias);
    for (const { alias } of targets) names.add(alias);
  }
  return [...names].filter((name) => PREFIX_FORM.test(name));
});
