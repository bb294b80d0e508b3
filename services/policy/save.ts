import { t } from '@/localization';
import type { HeadscaleClient } from '@/services/headscale/HeadscaleClient';
import type { StoredPolicy } from '@/types/policy';
import { readyForUpload } from '@/services/policy/text/cleanText';

export type PolicyBase = Pick<StoredPolicy, 'text' | 'updatedAt'>;

/** Someone else saved the policy after the admin read it. */
export class PolicyConflict extends Error {
  constructor(readonly current: StoredPolicy) {
    super(t.policy.conflictTitle);
  }
}

const isSamePolicy = (a: PolicyBase, b: PolicyBase): boolean =>
  a.text === b.text && a.updatedAt === b.updatedAt;

/** Refetches the policy, and uploads `text` only if the server still holds `base`. */
export async function savePolicy(
  client: HeadscaleClient,
  base: PolicyBase,
  text: string,
): Promise<StoredPolicy> {
  const current = await client.readPolicy();
  if (!isSamePolicy(current, base)) throw new PolicyConflict(current);
  return client.writePolicy(readyForUpload(text), current);
}
