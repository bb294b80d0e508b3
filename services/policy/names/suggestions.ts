import { t } from '@/localization';
import { groupBy } from '@/services/collections';
import type { PolicyDialect } from '@/services/headscale/policyDialect';
import type { AliasPlace } from '@/services/headscale/policyGrammar';
import { isExitPrefix } from '@/services/nodes/routes';
import type { PolicyDocument } from '@/services/policy/text/document';
import { rulesIn } from '@/services/policy/text/rules';
import type { TailnetNode } from '@/types/tailnet';
import { kindOf, spellIdentity, userSpeller, type AliasKind } from './aliases';
import { meaningOf, nodeAt, usersKnownAs, type Meaning, type NameScope } from './meanings';

interface Suggestion extends Pick<Meaning, 'kind' | 'label' | 'detail'> {
  value: string;
  keywords?: string;
}

/** Other names find it, and a description does not: "eve" must never pick Everyone. */
function keywordsOf({ kind, detail }: Meaning): string {
  return kind === 'word' || (kind === 'user' && detail !== t.policyNames.aUser) ? detail : '';
}

/** A policy cannot name a node, so it goes in by its host entry, or else its address. */
function suggestNodes({ model, nodes }: NameScope): Suggestion[] {
  const hosts = new Map([...model.hosts].map(([name, address]) => [nodeAt(nodes, address), name]));
  return nodes.flatMap((node) => {
    const [host, address] = [hosts.get(node), node.ipAddresses[0]];
    if (address === undefined) return [];
    const detail = host === undefined ? address : t.policyNames.asHost(host, address);
    return { value: host ?? address, kind: 'address', label: node.givenName, detail };
  });
}

/** Everything that this release takes in this place. */
export function suggestAliases(place: AliasPlace, scope: NameScope): Suggestion[] {
  const { model, nodes, users, dialect } = scope;
  const { kinds, autogroups } = dialect.places[place];
  const suggestionOf = (value: string): Suggestion => {
    const meaning = meaningOf(value, place, scope);
    return { ...meaning, value, keywords: keywordsOf(meaning) };
  };
  const suggest = (kind: AliasKind, values: Iterable<string>): Suggestion[] =>
    kinds.includes(kind) ? [...values].map(suggestionOf) : [];

  const byNode = kinds.includes('address') ? suggestNodes(scope) : [];
  const offeredAsNodes = new Set(byNode.map(({ value }) => value));
  const spellings = users.map(userSpeller(users, dialect)).filter((spelling) => spelling !== null);
  return [
    ...suggest('any', ['*']),
    ...suggest('group', model.groups.keys()),
    ...suggest('tag', new Set([...model.tagOwners.keys(), ...nodes.flatMap(({ tags }) => tags)])),
    ...suggest('autogroup', autogroups),
    ...suggest('word', model.hosts.keys()).filter(({ value }) => !offeredAsNodes.has(value)),
    ...suggest('user', spellings),
    ...byNode,
  ];
}

/** Spells a typed user as this release needs: `ana` or `ana@`. Anything else stays as typed. */
export function spellTyped(typed: string, place: AliasPlace, scope: NameScope): string {
  const takesHosts = scope.dialect.places[place].kinds.includes('word');
  if (takesHosts && scope.model.hosts.has(typed)) return typed;
  const identity = typed.replace(/@$/, '');
  const isUser = usersKnownAs(scope, identity).length > 0 || (!takesHosts && kindOf(identity) === 'word');
  return isUser ? spellIdentity(identity, scope.dialect) : typed;
}

/** Root, the login names that the policy already has, and any but root where the release has autogroups for SSH. */
export function suggestLogins(document: PolicyDocument, dialect: PolicyDialect): string[] {
  const anyButRoot = dialect.places['ssh.src'].autogroups.length > 0 ? ['autogroup:nonroot'] : [];
  return [...new Set([...anyButRoot, 'root', ...rulesIn(document, 'ssh').flatMap(({ users }) => users)])];
}

/** Each advertised subnet, with the nodes that advertise it. */
export function suggestRoutes(nodes: TailnetNode[]): Omit<Suggestion, 'kind'>[] {
  const adverts = nodes
    .flatMap(({ givenName, availableRoutes }) => availableRoutes.map((route) => ({ route, givenName })))
    .filter(({ route }) => !isExitPrefix(route));
  return [...groupBy(adverts, ({ route }) => route)].map(([route, own]) => ({
    value: route,
    label: route,
    detail: t.policyNames.advertisedBy(own.map(({ givenName }) => givenName)),
  }));
}
