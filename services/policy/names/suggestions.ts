import { t } from '@/localization';
import type { PolicyDialect } from '@/services/headscale/policyDialect';
import type { PolicyModel } from '@/types/policy';
import type { Tailnet } from '@/types/tailnet';
import { identitiesOf, kindOf, spellIdentity, userSpeller, type AliasKind } from './aliases';

export interface Suggestion {
  value: string;
  kind: AliasKind;
  detail: string;
}

/** Everything that a rule can name. A node goes in by its host entry, or else its address. */
export function suggestAliases(
  model: PolicyModel,
  { users, nodes }: Tailnet,
  dialect: PolicyDialect,
): Suggestion[] {
  const spell = userSpeller(users, dialect);
  const hostByAddress = new Map(
    [...model.hosts].map(([name, address]) => [address.replace(/\/(32|128)$/, ''), name]),
  );
  const tags = new Set([...model.tagOwners.keys(), ...nodes.flatMap((node) => node.tags)]);
  const found = new Map<string, Suggestion>();
  const add = (value: string | null | undefined, kind: AliasKind, detail: string): void => {
    if (value) found.set(value, { value, kind, detail });
  };

  add('*', 'any', t.policy.everyone);
  for (const [name, members] of model.groups) add(name, 'group', t.policy.memberCount(members.length));
  for (const tag of tags) add(tag, 'tag', model.tagOwners.has(tag) ? t.policy.aTag : t.policy.undefinedTag);
  for (const user of users) add(spell(user), 'user', user.displayName || t.policy.aUser);
  for (const [name, address] of model.hosts) add(name, 'word', address);
  for (const { ipAddresses, givenName } of nodes) {
    const host = ipAddresses.map((address) => hostByAddress.get(address)).find(Boolean);
    add(host ?? ipAddresses[0], host ? 'word' : 'address', givenName);
  }
  return [...found.values()];
}

/** Spells a typed user as this release needs: `ana` or `ana@`. Anything else stays as typed. */
export function spellTyped(
  typed: string,
  model: PolicyModel,
  { users }: Tailnet,
  dialect: PolicyDialect,
  mustBeUser: boolean,
): string {
  const value = typed.trim();
  const identity = value.replace(/@$/, '');
  if (!mustBeUser && model.hosts.has(value)) return value;
  const isUser = users.some((user) => identitiesOf(user, dialect).includes(identity));
  return isUser || (mustBeUser && kindOf(identity) === 'word') ? spellIdentity(identity, dialect) : value;
}
