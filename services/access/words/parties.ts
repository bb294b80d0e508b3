import { t } from '@/localization';
import type { AccessModel } from '@/services/access/model/model';
import { INTERNET } from '@/services/access/model/rules';
import { rangeOf } from '@/services/access/sets/addresses';
import { directoryOf } from '@/services/directory';
import type { Party } from '@/types/access';
import type { Tailnet } from '@/types/tailnet';

export const THE_INTERNET: Party = { kind: 'internet', id: '' };

export function partyName({ kind, id }: Party, tailnet: Tailnet): string {
  if (kind === 'internet') return t.access.internet;
  if (kind === 'node') return tailnet.nodes.find((node) => node.id === id)?.givenName ?? t.access.gone;
  if (kind !== 'user') return id;
  const directory = directoryOf(tailnet);
  const user = directory.user(id);
  return user ? directory.labelOf(user) : t.access.gone;
}

/** The party that a name in a rule is, if it is one. */
export function partyCalled(alias: string, { policy, owners }: AccessModel): Party | undefined {
  const user = owners.userNamed(alias, 'acls');
  if (user) return { kind: 'user', id: user.id };
  if (alias === INTERNET) return THE_INTERNET;
  if (policy.groups.has(alias)) return { kind: 'group', id: alias };
  if (policy.hosts.has(alias)) return { kind: 'host', id: alias };
  if (alias.startsWith('tag:')) return { kind: 'tag', id: alias };
  return rangeOf(alias) ? { kind: 'address', id: alias } : undefined;
}
