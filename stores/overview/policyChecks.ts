import { digestOf } from '@/services/digest';
import { abilitiesOf } from '@/services/headscale/releases';
import { basisOf, checkPolicy } from '@/services/overview/policyCheck';
import { policyCheckRecord } from '@/services/storage/overviewRecords';
import { reminders } from '@/stores/servers/serverRecords';
import type { Release } from '@/types/server';
import type { Tailnet } from '@/types/tailnet';
import { note } from './notes';

/** The last check of each server's saved policy. It is stored, because on a large tailnet it takes a second. */
export const policyChecks = reminders(policyCheckRecord);

interface Question extends Pick<Tailnet, 'nodes' | 'users'> {
  text: string;
  release: Release;
  /** A later version of the app may find more. */
  appVersion: string | undefined;
}

export async function keepPolicyChecked(
  serverId: string,
  { text, release, appVersion, ...network }: Question,
): Promise<void> {
  await policyChecks.load(serverId);
  const basis = [appVersion, release.version, digestOf(text), basisOf(network)].join(' ');
  if (policyChecks.get(serverId)?.basis === basis) return;
  await note(policyChecks, serverId, { ...checkPolicy(text, abilitiesOf(release), network), basis });
}
