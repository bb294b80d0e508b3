import { router } from 'expo-router';
import { openNode, openUser } from '@/components/links';
import { openDefinition } from '@/components/policy/links';
import { writeParty } from '@/services/access/questions/parties';
import type { Party } from '@/types/access';

/** Opens Check access with whichever ends are given. */
export const openAccessCheck = (serverId: string, { from, to }: { from?: Party; to?: Party } = {}): void =>
  router.push({
    pathname: '/server/[serverId]/access',
    params: { serverId, from: from && writeParty(from), to: to && writeParty(to) },
  });

const SECTIONS = { group: 'groups', tag: 'tagOwners', host: 'hosts' } as const;

/** What opens a party's own screen, if it has one. */
export function openerFor(serverId: string, { kind, id }: Party): (() => void) | undefined {
  if (kind === 'address' || kind === 'internet') return undefined;
  if (kind === 'user') return () => openUser(serverId, id);
  if (kind === 'node') return () => openNode(serverId, id);
  return () => openDefinition(serverId, { section: SECTIONS[kind], name: id });
}
