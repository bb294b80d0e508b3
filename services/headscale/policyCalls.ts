import { t } from '@/localization';
import { starterPolicy } from '@/services/policy/edits/edits';
import type { StoredPolicy } from '@/types/policy';
import type { Release } from '@/types/server';
import { HeadscaleError, reasonOf } from './errors';
import type { HeadscaleClient } from './HeadscaleClient';
import { anyObjectReply, policyReply, toMoment } from './replies';
import { api, type Transport } from './transport';

/** The server refused a policy. `inForce` is what it holds now, which has the same effect as before. */
export class PolicyRefused extends HeadscaleError {
  constructor(
    refusal: HeadscaleError,
    readonly inForce: StoredPolicy,
  ) {
    super('refused', refusal.evidence);
  }
}

/** Headscale answers "there is no policy" with an error. */
function policyFromError(error: unknown): StoredPolicy {
  const reason = reasonOf(error);
  const none = { text: '', updatedAt: null, unreadable: null };
  if (reason.includes('acl policy not found')) return { ...none, mode: 'database' };
  if (reason.includes('reading policy from path ""')) return { ...none, mode: 'file' };
  if (reason.includes('reading policy from')) return { ...none, mode: 'file', unreadable: reason };
  throw error;
}

function toStoredPolicy(reply: { policy: string; updatedAt?: unknown }): StoredPolicy {
  const updatedAt = toMoment(reply.updatedAt);
  return { mode: updatedAt === null ? 'file' : 'database', text: reply.policy, updatedAt, unreadable: null };
}

export function policyCalls(
  call: Transport,
  release: () => Promise<Release>,
): Pick<HeadscaleClient, 'readPolicy' | 'writePolicy'> {
  const put = async (policy: string): Promise<StoredPolicy> =>
    toStoredPolicy(await call({ method: 'PUT', path: api`/policy`, body: { policy } }, policyReply));

  return {
    readPolicy: (signal) =>
      call({ path: api`/policy`, signal }, policyReply).then(toStoredPolicy, policyFromError),

    async writePolicy(text, previous) {
      // The server would store it and, at its next restart, allow all traffic.
      if (text.trim() === '') throw new Error(t.failure.emptyPolicy);
      const { oldest } = await release();
      if (oldest >= 29)
        await call({ method: 'POST', path: api`/policy/check`, body: { policy: text } }, anyObjectReply);
      try {
        return await put(text);
      } catch (error) {
        // From 0.24 a policy that parses is put in force before the checks that can still refuse it.
        const reason = reasonOf(error);
        const leftInForce =
          oldest >= 24 && /^(setting policy|verifying)/.test(reason) && !reason.includes('parsing policy');
        if (!(error instanceof HeadscaleError) || !leftInForce) throw error;
        throw new PolicyRefused(error, await put(previous.text || starterPolicy()).catch(() => previous));
      }
    },
  };
}
