import { replaceEqualDeep } from '@tanstack/react-query';
import { t } from '@/localization';
import {
  dependsOnNodes,
  dependsOnPolicy,
  editsNames,
  isAboutOneThing,
  isLong,
} from '@/services/changes/kinds';
import { withProofs } from '@/services/changes/proofs';
import { abilitiesOf } from '@/services/headscale/releases';
import { unreadPolicy, type Situation } from '@/services/users/impact';
import { clientOf } from '@/stores/servers/clients';
import {
  queryClient,
  rereadPolicy,
  rereadTailnet,
  shownPolicy,
  shownTailnet,
  tailnetQuery,
} from '@/stores/servers/queries';
import { serverById } from '@/stores/servers/servers';
import type { Change } from '@/types/change';
import type { StoredPolicy } from '@/types/policy';
import type { Server } from '@/types/server';
import type { Proof, Tailnet } from '@/types/tailnet';

export function situationOf(
  serverId: string,
  tailnet: Tailnet | null | undefined,
  policy: StoredPolicy | null | undefined,
): Situation | null {
  const server = serverById(serverId);
  if (!server || !tailnet) return null;
  return {
    tailnet,
    policy: policy ?? unreadPolicy(t.failure.unreachable),
    abilities: abilitiesOf(server.release),
  };
}

/** What the screens show. Null when that is not enough for this change. */
export function shownSituation(serverId: string, change: Change): Situation | null {
  const policy = shownPolicy(serverId);
  return policy || !dependsOnPolicy(change) ? situationOf(serverId, shownTailnet(serverId), policy) : null;
}

/** What the server holds, as far as this change depends on it. Null when it does not answer. */
export async function readSituation(serverId: string, change: Change): Promise<Situation | null> {
  const [tailnet, policy] = await Promise.all([
    rereadTailnet(serverId),
    dependsOnPolicy(change) ? rereadPolicy(serverId) : null,
  ]);
  return situationOf(serverId, tailnet, policy);
}

/** What the screens show, if a fresh read of the users and the policy bears it out. */
async function confirmedSituation(server: Server, change: Change): Promise<Situation | null> {
  const readUsers = clientOf(server).readUsers();
  const [users, policy] = await Promise.all([readUsers.catch(() => null), rereadPolicy(server.id)]);
  const shown = shownSituation(server.id, change);
  return shown && policy && replaceEqualDeep(shown.tailnet.users, users) === shown.tailnet.users
    ? shown
    : null;
}

/** What a new change is planned against. Reading every node takes far longer than most writes. */
export async function startingSituation(server: Server, change: Change): Promise<Situation | null> {
  const { id, release } = server;
  if (isAboutOneThing(change)) return shownSituation(id, change) ?? readSituation(id, change);
  const confirmed = dependsOnNodes(change, abilitiesOf(release))
    ? null
    : await confirmedSituation(server, change);
  return confirmed ?? readSituation(id, change);
}

/** What the screens show, with what the replies have proved since. An upload's reply is already among it. */
export async function provenSituation(
  serverId: string,
  change: Change,
  proofs: Proof[],
): Promise<Situation | null> {
  // Another admin's save can have crossed the edit, which would leave the user and the policy at odds.
  if (isLong(change) && editsNames(change)) await rereadPolicy(serverId);
  // A read under way may predate the writes.
  await queryClient.cancelQueries(tailnetQuery(serverId));
  const shown = shownSituation(serverId, change);
  return shown && { ...shown, tailnet: withProofs(shown.tailnet, proofs) };
}
