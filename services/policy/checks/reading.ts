import type { Node } from 'jsonc-parser';
import { perObject } from '@/services/collections';
import type { PolicyDialect } from '@/services/headscale/policyDialect';
import { fieldId, itemsOf, membersOf, type Member } from '@/services/policy/text/tree';

// The parts of a policy that one release reads. Which keys count as a field differs between them.

const LIST_SECTIONS = ['acls', 'grants', 'ssh', 'nodeAttrs', 'tests', 'sshTests'] as const;
type ListSection = (typeof LIST_SECTIONS)[number];

/** A rule, a node attribute or a test. */
export interface Entry<Section = ListSection> {
  section: Section;
  index: number;
  node: Node;
  /** By lower-case name. */
  fields: Map<string, Node>;
}

type Lists = { [Section in ListSection]: Entry<Section>[] };

export interface PolicyReading extends Lists {
  groups: Map<string, Member>;
  tagOwners: Map<string, Member>;
  hosts: Map<string, Member>;
  routes: Map<string, Member>;
  exitNode: Node | undefined;
  /** `acls` or `grants` is there, if only as an empty list. */
  hasRuleList: boolean;
}

export const keyAsRead = (key: string, dialect: Pick<PolicyDialect, 'ignoresFieldSeparators'>): string =>
  dialect.ignoresFieldSeparators ? fieldId(key) : key.toLowerCase();

/** From 0.29.4 a key that starts with `#` is a note, wherever it stands. */
export function membersAsRead(node: Node, { isUncharted }: Pick<PolicyDialect, 'isUncharted'>): Member[] {
  return isUncharted ? membersOf(node).filter(({ key }) => !key.startsWith('#')) : membersOf(node);
}

export const keyNodeOf = ({ property }: Member): Node => property.children?.[0] ?? property;

function read(root: Node | undefined, dialect: PolicyDialect): PolicyReading {
  const valuesOf = (parent: Node | undefined, field: string): Node[] =>
    membersOf(parent).flatMap(({ key, value }) =>
      keyAsRead(key, dialect) === field.toLowerCase() ? value : [],
    );
  // Where a release takes a section twice, the last list counts and the names of both do.
  const listOf = (section: ListSection): Node | undefined =>
    dialect.sections.includes(section) ? valuesOf(root, section).at(-1) : undefined;
  const namesIn = (sections: Node[]): Map<string, Member> =>
    new Map(
      sections.flatMap((section) => membersAsRead(section, dialect)).map((member) => [member.key, member]),
    );
  const entriesOf = (section: ListSection): Entry[] =>
    itemsOf(listOf(section)).flatMap((node, index) => {
      const fields = new Map(membersOf(node).map(({ key, value }) => [keyAsRead(key, dialect), value]));
      return node.type === 'object' || node.type === 'null' ? { section, index, node, fields } : [];
    });
  const approvers = (field: string): Node[] =>
    valuesOf(root, 'autoApprovers').flatMap((section) => valuesOf(section, field));

  const lists = Object.fromEntries(LIST_SECTIONS.map((section) => [section, entriesOf(section)]));
  return {
    ...(lists as Lists),
    groups: namesIn(valuesOf(root, 'groups')),
    tagOwners: namesIn(valuesOf(root, 'tagOwners')),
    hosts: namesIn(valuesOf(root, 'hosts')),
    routes: namesIn(approvers('routes')),
    exitNode: approvers('exitNode').at(-1),
    hasRuleList: listOf('acls')?.type === 'array' || listOf('grants')?.type === 'array',
  };
}

const readings = perObject((dialect: PolicyDialect) => perObject((root: Node) => read(root, dialect)));

/** Without a root, a policy that has nothing. */
export const readPolicy = (root: Node | undefined, dialect: PolicyDialect): PolicyReading =>
  root ? readings(dialect)(root) : read(root, dialect);
