import { t } from '@/localization';
import { perObject } from '@/services/collections';
import type { PolicyDialect } from '@/services/headscale/policyDialect';
import type { AliasPlace } from '@/services/headscale/policyGrammar';
import type { Definition, NamedSection, PolicyModel } from '@/types/policy';
import type { Tailnet, TailnetNode, TailnetUser } from '@/types/tailnet';
import { aliasAsRead, identitiesOf, identityIn, kindOf, type AliasKind } from './aliases';
import type { Section } from './mentions';

/** What the names in a policy are read against. */
export interface NameScope extends Pick<Tailnet, 'nodes' | 'users'> {
  model: PolicyModel;
  dialect: PolicyDialect;
}

/** What a name in the policy stands for. */
export interface Meaning {
  kind: AliasKind;
  /** The name itself, or for a node's address the node's name. */
  label: string;
  detail: string;
  definition?: Definition;
  userId?: string;
  nodeId?: string;
  /** It should be a definition or a user, and there is none. */
  isMissing?: boolean;
}

/** Makes a look-up of the items that have a key, which is built once for each list. */
function indexBy<T>(keysOf: (item: T) => string[]): (items: T[], key: string) => T[] {
  const indexOf = perObject((items: T[]) => {
    const index = new Map<string, T[]>();
    for (const item of items) {
      for (const key of keysOf(item)) {
        if (!index.has(key)) index.set(key, []);
        index.get(key)?.push(item);
      }
    }
    return index;
  });
  return (items, key) => indexOf(items).get(key) ?? [];
}

export const nodesWithTag = indexBy<TailnetNode>(({ tags }) => tags);
const nodesWithAddress = indexBy<TailnetNode>(({ ipAddresses }) => ipAddresses);
const usersWithIdentity = indexBy<TailnetUser>(({ name, email, providerId }) => [
  ...new Set([name, email, providerId]),
]);

export const nodeAt = (nodes: TailnetNode[], address: string): TailnetNode | undefined =>
  nodesWithAddress(nodes, address.replace(address.includes(':') ? /\/128$/ : /\/32$/, ''))[0];

export const usersKnownAs = ({ users, dialect }: NameScope, identity: string): TailnetUser[] =>
  usersWithIdentity(users, identity).filter((user) => identitiesOf(user, dialect).includes(identity));

export function describeDefinition({ section, name }: Definition, { model, nodes }: NameScope): string {
  if (section === 'groups') return t.policy.memberCount(model.groups.get(name)?.length ?? 0);
  return section === 'hosts'
    ? (model.hosts.get(name) ?? '')
    : t.policyNames.carriedBy(nodesWithTag(nodes, name).length);
}

export const KIND_DEFINED_IN: Record<NamedSection, AliasKind> = {
  groups: 'group',
  tagOwners: 'tag',
  hosts: 'word',
};

function definitionMeaning(definition: Definition, scope: NameScope): Meaning {
  const isMissing = !scope.model[definition.section].has(definition.name);
  const detail = isMissing ? t.policyNames.notDefined : describeDefinition(definition, scope);
  return { kind: KIND_DEFINED_IN[definition.section], label: definition.name, detail, definition, isMissing };
}

function userMeaning(label: string, [user, ...namesakes]: TailnetUser[]): Meaning {
  if (!user) return { kind: 'user', label, detail: t.policyNames.noSuchUser, isMissing: true };
  if (namesakes.length > 0)
    return { kind: 'user', label, detail: t.policyNames.severalUsers, isMissing: true };
  return { kind: 'user', label, detail: user.displayName || t.policyNames.aUser, userId: user.id };
}

export function meaningOf(written: string, place: AliasPlace, scope: NameScope): Meaning {
  const { model, nodes, dialect } = scope;
  const [section, under] = place.split('.') as [Section, string?];
  const alias = aliasAsRead({ alias: written, section, under }, dialect);
  const kind = kindOf(alias);
  if (kind === 'any')
    return { kind, label: alias, detail: t.policyNames.any[under === 'dst' ? 'dst' : 'src'] };
  if (kind === 'autogroup') return { kind, label: alias, detail: t.policyNames.autogroups[alias] ?? '' };
  if (kind === 'group') return definitionMeaning({ section: 'groups', name: alias }, scope);
  if (kind === 'tag') return definitionMeaning({ section: 'tagOwners', name: alias }, scope);
  if (kind === 'address') {
    const node = nodeAt(nodes, alias);
    if (node) return { kind, label: node.givenName, detail: alias, nodeId: node.id };
    return {
      kind,
      label: alias,
      detail: alias.includes('/') ? t.policyNames.aNetwork : t.policyNames.anAddress,
    };
  }
  const mayBeHost = kind === 'word' && dialect.places[place].kinds.includes('word');
  if (mayBeHost && (dialect.strictNames || model.hosts.has(alias)))
    return definitionMeaning({ section: 'hosts', name: alias }, scope);
  return userMeaning(alias, usersKnownAs(scope, identityIn({ alias, section, under }, dialect) ?? ''));
}
