import type { Node } from 'jsonc-parser';
import type { PolicyDialect } from '@/services/headscale/policyDialect';
import type { AliasPlace } from '@/services/headscale/policyGrammar';
import { aliasAsRead, kindOf, type AliasKind } from '@/services/policy/names/aliases';
import { splitPorts, type Section } from '@/services/policy/names/mentions';
import { itemsOf, textOf } from '@/services/policy/text/tree';
import type { Entry, PolicyReading } from './reading';

/** One name in one place, as the release reads it. */
export interface NameUse {
  place: AliasPlace;
  section: Section;
  /** The group, tag or route that it is listed under, or the field of its entry. */
  under: string;
  node: Node;
  alias: string;
  kind: AliasKind;
  /** With the leading colon, or "". */
  ports: string;
  entry?: Entry;
}

type Source = Pick<NameUse, 'place' | 'section' | 'under' | 'entry'>;

const ENTRY_PLACES: [section: Entry['section'], field: string, place: AliasPlace][] = [
  ['acls', 'src', 'acls.src'],
  ['acls', 'dst', 'acls.dst'],
  ['ssh', 'src', 'ssh.src'],
  ['ssh', 'dst', 'ssh.dst'],
  ['grants', 'src', 'grants.src'],
  ['grants', 'dst', 'grants.dst'],
  ['grants', 'via', 'grants.via'],
  ['nodeAttrs', 'target', 'nodeAttrs.target'],
  ['tests', 'src', 'tests'],
  ['tests', 'accept', 'tests'],
  ['tests', 'deny', 'tests'],
  ['sshTests', 'src', 'tests'],
  ['sshTests', 'dst', 'tests'],
];

function kindAsRead(alias: string, hasPorts: boolean, dialect: PolicyDialect): AliasKind {
  // Up to 0.25 the prefix decides, and from 0.26 the `@`.
  const prefix = dialect.strictNames ? undefined : /^(group|tag|autogroup):/.exec(alias)?.[0];
  const kind = kindOf(prefix ?? alias);
  const isBracketed = kind === 'address' && alias.startsWith('[');
  const takesBrackets = hasPorts && dialect.acceptsBrackets && !/\/.*\]/.test(alias);
  return isBracketed && !takesBrackets ? 'word' : kind;
}

export function usesIn(policy: PolicyReading, dialect: PolicyDialect): NameUse[] {
  const uses: NameUse[] = [];
  const add = (nodes: Node[], { place, section, under, entry }: Source): void => {
    const hasPorts = place === 'acls.dst' || (section === 'tests' && under !== 'src');
    for (const node of nodes) {
      // A null in a list is read as an empty name.
      if (node.type !== 'string' && node.type !== 'null') continue;
      const { alias: written, ports } = hasPorts
        ? splitPorts(textOf(node))
        : { alias: textOf(node), ports: '' };
      const alias = under === 'via' ? written : aliasAsRead({ alias: written, section, under }, dialect);
      const kind = kindAsRead(alias, hasPorts, dialect);
      uses.push({ place, section, under, entry, node, alias, ports, kind });
    }
  };

  for (const section of ['groups', 'tagOwners'] as const) {
    for (const [under, { value }] of policy[section]) add(itemsOf(value), { place: section, section, under });
  }
  const approvers = { place: 'autoApprovers', section: 'autoApprovers' } as const;
  for (const [under, { value }] of policy.routes) add(itemsOf(value), { ...approvers, under });
  add(itemsOf(policy.exitNode), { ...approvers, under: 'exitNode' });

  for (const [section, under, place] of ENTRY_PLACES) {
    if (place === 'tests' && !dialect.needsKnownUsers) continue;
    for (const entry of policy[section]) {
      const value = entry.fields.get(under);
      const isSingle = place === 'tests' && under === 'src';
      add(value && isSingle ? [value] : itemsOf(value), { place, section, under, entry });
    }
  }
  return uses;
}

/** It stands for addresses, whether or not any node has them. */
export const namesAddresses = ({ kind, alias }: NameUse, policy: PolicyReading): boolean =>
  kind === 'any' || kind === 'address' || (kind === 'word' && policy.hosts.has(alias));
