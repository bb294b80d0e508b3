import { parsePolicy } from '@/services/policy/text/document';
import { bitsOf, subnetBits } from './addresses';

/** The name under which the policy's hosts list a subnet. */
export type HostNames = (subnet: string) => string | undefined;

export const NO_HOST_NAMES: HostNames = () => undefined;

export function hostNamesIn(policyText: string): HostNames {
  const names = new Map<string, string>();
  for (const [name, address] of parsePolicy(policyText).document?.model.hosts ?? []) {
    const bits = bitsOf(address);
    if (bits !== null && !names.has(bits)) names.set(bits, name);
  }
  return names.size === 0 ? NO_HOST_NAMES : (subnet) => names.get(subnetBits(subnet) ?? '');
}
