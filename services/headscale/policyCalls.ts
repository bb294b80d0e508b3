import { t } from '@/localization';
import type { StoredPolicy } from '@/types/policy';
import type { Release } from '@/types/server';
import { HeadscaleError, reasonOf } from './errors';
import type { HeadscaleClient } from './HeadscaleClient';
import { beforeWriting } from './notSent';
import { anyObjectReply, policyReply, toMoment } from './replies';
import { api, type Transport } from './transport';

/** The server refused a policy, and yet runs on it until another is uploaded. It goes on showing the old text. */
export class PolicyLeftInForce extends HeadscaleError {}

// Later checks quote "parsing policy" too, further in.
const REFUSED_AFTER_PARSING = /^(verifying|setting policy: (?!parsing policy))/;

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
  return {
    readPolicy: (signal) =>
      call({ path: api`/policy`, signal }, policyReply).then(toStoredPolicy, policyFromError),

    async writePolicy(policy) {
      // The server would store it and, at its next restart, allow all traffic.
      if (policy.trim() === '') throw new Error(t.failure.emptyPolicy);
      const current = await release();
      const body = { policy };
      if (current.oldest >= 29)
        await beforeWriting(call({ method: 'POST', path: api`/policy/check`, body }, anyObjectReply));
      try {
        return toStoredPolicy(await call({ method: 'PUT', path: api`/policy`, body }, policyReply));
      } catch (error) {
        const stays = current.oldest >= 24 && REFUSED_AFTER_PARSING.test(reasonOf(error));
        throw stays && error instanceof HeadscaleError
          ? new PolicyLeftInForce('refused', error.evidence)
          : error;
      }
    },
  };
}
