import type { Step } from '@/services/changes/steps';
import { revocationKey, revokedNode } from '@/services/nodes/revocations';
import { revocationsRecord } from '@/services/storage/changeRecords';
import { reminders } from '@/stores/servers/serverRecords';
import type { Revocation } from '@/types/change';
import type { Tailnet } from '@/types/tailnet';

/** What the admin revoked on a release that forgets that at a restart. */
export const revocations = reminders(revocationsRecord);

const keep = (serverId: string, all: Revocation[]): Promise<void> =>
  revocations.keep(serverId, all.length > 0 ? all : null);

export async function noteRevocations(serverId: string, steps: Step[]): Promise<void> {
  const made = steps.flatMap(({ isDone, revokes }) => (isDone && revokes ? [revokes] : []));
  if (made.length === 0) return;
  const byKey = new Map(
    [...(revocations.get(serverId) ?? []), ...made].map((each) => [revocationKey(each), each]),
  );
  await keep(serverId, [...byKey.values()]);
}

async function keepOnly(serverId: string, isKept: (revocation: Revocation) => boolean): Promise<void> {
  const all = revocations.get(serverId) ?? [];
  if (!all.every(isKept)) await keep(serverId, all.filter(isKept));
}

export const forgetRevocation = (
  serverId: string,
  revocation: Pick<Revocation, 'node' | 'prefixes'>,
): Promise<void> => keepOnly(serverId, (each) => revocationKey(each) !== revocationKey(revocation));

export const pruneRevocations = (serverId: string, tailnet: Tailnet): Promise<void> =>
  keepOnly(serverId, (each) => revokedNode(each, tailnet) !== undefined);
