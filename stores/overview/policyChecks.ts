import { create } from 'zustand';
import type { Abilities } from '@/services/headscale/releases';
import { messagesOf } from '@/services/overview/concerns';
import { findingsOf } from '@/services/policy/checks/findings';
import { hostNamesIn, type HostNames } from '@/services/routes/hostNames';
import type { Finding } from '@/types/findings';
import type { Tailnet } from '@/types/tailnet';

export interface PolicyCheck {
  text: string;
  findings: Finding[];
  hostNameOf: HostNames;
}

/** The last check of each server's saved policy, so that the Overview opens on what its card found. */
export const usePolicyChecks = create<Record<string, PolicyCheck | undefined>>(() => ({}));

export function checkPolicy(
  serverId: string,
  text: string,
  abilities: Abilities,
  tailnet: Pick<Tailnet, 'nodes' | 'users'>,
): void {
  const last = usePolicyChecks.getState()[serverId];
  const findings = findingsOf(text, abilities, tailnet);
  // A check that finds the same again redraws nothing.
  if (last?.text === text && messagesOf(last.findings) === messagesOf(findings)) return;
  usePolicyChecks.setState({ [serverId]: { text, findings, hostNameOf: hostNamesIn(text) } });
}
