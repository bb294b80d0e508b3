import { isValid, isValidCIDR, parse, parseCIDR } from 'ipaddr.js';
import { decodePolicy, type FakePolicy } from './policyText';
import { addressesOf, type FakeNode, type FakeState, type FakeUser } from './state';

// Whom and what a name in a policy stands for, by what the policy engine last loaded.

export const isAddress = (alias: string): boolean =>
  /[.:]/.test(alias) && (isValid(alias) || isValidCIDR(alias));

function covers(prefix: string, address: string): boolean {
  const own = parse(address);
  if (!isValidCIDR(prefix)) return isValid(prefix) && parse(prefix).toString() === own.toString();
  const range = parseCIDR(prefix);
  return range[0].kind() === own.kind() && own.match(range);
}

/** A name that fits two users matches neither. */
export function userCalled({ minor, inForce }: FakeState, written: string): FakeUser | undefined {
  const alias = minor >= 29 ? written.trim() : written;
  if (minor >= 26 && !alias.includes('@')) return undefined;
  const token = minor >= 26 ? alias.replace(/@$/, '') : alias;
  const found = inForce.users.filter(
    ({ name, email, providerId }) => name === token || (minor >= 24 && [email, providerId].includes(token)),
  );
  return found.length === 1 ? found[0] : undefined;
}

/** The names that a group holds, or the alias itself. */
export function membersOf({ minor }: FakeState, { groups }: FakePolicy, alias: string): string[] {
  if (!alias.startsWith('group:')) return [alias];
  const members = groups[alias] ?? [];
  if (minor > 23) return members;
  return members.map((member) =>
    member
      .toLowerCase()
      .replace(/'|@.*/gs, '')
      .replace(/[^a-z0-9.-]+/g, '-'),
  );
}

export function policyInForce({ minor, inForce }: FakeState): FakePolicy | null {
  const policy = inForce.policy === '' ? '' : decodePolicy(minor, inForce.policy);
  return typeof policy === 'string' ? null : policy;
}

/** The tags that a node advertises and its owner owns. From 0.28 they became its own when it joined. */
export function permittedTags(state: FakeState, node: FakeNode): string[] {
  const policy = node.requestTags.length > 0 && state.minor <= 27 && policyInForce(state);
  if (!policy) return [];
  const owner = state.minor <= 25 ? node.owner : state.inForce.owners[node.id];
  return node.requestTags.filter((tag) =>
    (policy.tagowners[tag] ?? [])
      .flatMap((alias) => membersOf(state, policy, alias))
      .some((member) => userCalled(state, member)?.id === owner),
  );
}

const tagsOf = (state: FakeState, node: FakeNode): string[] => [...node.tags, ...permittedTags(state, node)];

export function nodesCalled(state: FakeState, policy: FakePolicy, written: string): FakeNode[] {
  const { minor, nodes, inForce } = state;
  const alias = minor >= 29 ? written.trim() : written;
  if (alias === '*') return nodes;
  if (alias.startsWith('tag:')) return nodes.filter((node) => tagsOf(state, node).includes(alias));
  if (alias === 'autogroup:member' || alias === 'autogroup:tagged')
    return nodes.filter((node) => tagsOf(state, node).length > 0 === (alias === 'autogroup:tagged'));

  const owners = membersOf(state, policy, alias).map((member) => userCalled(state, member)?.id);
  const includesTagged = minor <= 25 && alias.startsWith('group:');
  const isTagged = (node: FakeNode): boolean =>
    (minor >= 26 ? node.tags : tagsOf(state, node)).length > 0 ||
    (minor <= 25 && node.requestTags.some((tag) => tag in policy.tagowners));
  const owned = nodes.filter(
    (node) => owners.includes(inForce.owners[node.id] ?? node.owner) && (includesTagged || !isTagged(node)),
  );
  // Up to 0.25 a bare word is a host only if it is no user with nodes.
  const prefix = Object.hasOwn(policy.hosts, alias) ? (policy.hosts[alias] ?? '') : alias;
  if (owned.length > 0 || !isAddress(prefix)) return owned;
  return nodes.filter((node) => addressesOf(node).some((address) => covers(prefix, address)));
}
