import { perObject } from '@/services/collections';
import { parsePolicy } from '@/services/policy/text/document';
import type { Host } from '@/types/overview';
import { bitsOf, subnetBits } from './addresses';

/** The name under which the policy's hosts list a subnet. */
export type HostNames = (subnet: string) => string | undefined;

export const hostsIn = (policyText: string): Host[] => [
  ...(parsePolicy(policyText).document?.model.hosts ?? []),
];

export const hostNamesOf = perObject((hosts: Host[]): HostNames => {
  const names = new Map<string | null, string>();
  for (const [name, address] of hosts) {
    const bits = bitsOf(address);
    if (bits !== null && !names.has(bits)) names.set(bits, name);
  }
  return (subnet) => names.get(subnetBits(subnet));
});

export const hostNamesIn = (policyText: string): HostNames => hostNamesOf(hostsIn(policyText));
