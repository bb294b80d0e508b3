import type { Node } from 'jsonc-parser';
import { perObject } from '@/services/collections';
import type { PolicyDocument } from '@/services/policy/text/document';
import { fieldId, fieldsNamed, itemsOf, membersOf } from '@/services/policy/text/tree';

/** The fields of each list section that name users, groups, tags or hosts. SSH login names are not among them. */
const ENTRY_FIELDS = {
  acls: { src: 'alias', dst: 'aliasWithPorts' },
  ssh: { src: 'alias', dst: 'alias' },
  grants: { src: 'alias', dst: 'alias', via: 'alias' },
  nodeAttrs: { target: 'alias' },
  tests: { src: 'alias', accept: 'aliasWithPorts', deny: 'aliasWithPorts' },
  sshTests: { src: 'alias', dst: 'alias' },
} as const;

export type Section = keyof typeof ENTRY_FIELDS | 'groups' | 'tagOwners' | 'autoApprovers';

/** One place where the policy names a user, group, tag, host or address. */
export interface Mention {
  section: Section;
  /** The group, tag or route that it is listed under, or the field of its rule. */
  under: string;
  node: Node;
  alias: string;
  /** With the leading colon, or "". */
  ports: string;
  /** The rule or test that holds it, and its place in the section. */
  entry?: { node: Node; index: number };
}

/** Splits at the last colon, as tags, groups and IPv6 addresses hold colons of their own. */
export function splitPorts(destination: string): { alias: string; ports: string } {
  const at = destination.lastIndexOf(':');
  return at < 0
    ? { alias: destination, ports: '' }
    : { alias: destination.slice(0, at), ports: destination.slice(at) };
}

function collect({ root }: PolicyDocument): Mention[] {
  const mentions: Mention[] = [];
  const add = (
    section: Section,
    under: string,
    value: Node,
    hasPorts = false,
    entry?: Mention['entry'],
  ): void => {
    for (const node of value.type === 'array' ? itemsOf(value) : [value]) {
      if (node.type !== 'string') continue;
      const { alias, ports } = hasPorts ? splitPorts(node.value) : { alias: node.value as string, ports: '' };
      mentions.push({ section, under, node, alias, ports, entry });
    }
  };
  const valuesNamed = (parent: Node, name: string): Node[] =>
    fieldsNamed(parent, name).map(({ value }) => value);

  for (const section of ['groups', 'tagOwners'] as const) {
    for (const { key, value } of valuesNamed(root, section).flatMap(membersOf)) add(section, key, value);
  }
  for (const approvers of valuesNamed(root, 'autoApprovers')) {
    for (const { key, value } of valuesNamed(approvers, 'routes').flatMap(membersOf))
      add('autoApprovers', key, value);
    for (const value of valuesNamed(approvers, 'exitNode')) add('autoApprovers', 'exitNode', value);
  }
  for (const section of Object.keys(ENTRY_FIELDS) as (keyof typeof ENTRY_FIELDS)[]) {
    const kinds = new Map<string, string>(Object.entries(ENTRY_FIELDS[section]));
    for (const list of valuesNamed(root, section)) {
      itemsOf(list).forEach((node, index) => {
        for (const { key, value } of membersOf(node)) {
          const field = fieldId(key);
          if (kinds.has(field))
            add(section, field, value, kinds.get(field) === 'aliasWithPorts', { node, index });
        }
      });
    }
  }
  return mentions.sort((a, b) => a.node.offset - b.node.offset);
}

/** In the order of the text. */
export const mentionsIn = perObject(collect);
