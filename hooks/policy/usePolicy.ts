import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { t } from '@/localization';
import { mayHaveLanded, messageOf } from '@/services/headscale/errors';
import { PolicyRefused } from '@/services/headscale/policyCalls';
import { readyForUpload } from '@/services/policy/text/cleanText';
import { PolicyConflict, savePolicy, type PolicyBase } from '@/services/policy/save';
import { clientOf } from '@/stores/servers/clients';
import {
  notePolicy,
  policyQuery,
  queryClient,
  refreshPolicy,
  rereadPolicy,
  rereadTailnet,
} from '@/stores/servers/queries';
import { useSession } from '@/stores/servers/sessions';
import type { StoredPolicy } from '@/types/policy';
import type { Server } from '@/types/server';
import { useServer } from '@/hooks/servers/useServer';
import { useWriteBlock } from '@/hooks/changes/useWrite';

/** The policy as last read, without asking the server. */
export function useKnownPolicy(): { policy: StoredPolicy | undefined; error: string | null } {
  const { id } = useServer();
  const { data, error } = useQuery({ ...policyQuery(id), enabled: false });
  const { failure } = useSession(id);
  // While the server is down its banner explains a cached policy, and the outage explains a missing one.
  if (failure) return { policy: data, error: data ? null : failure.headline };
  return { policy: data, error: error && messageOf(error) };
}

/** The policy, refetched whenever the screen comes to the front or the server comes back. */
export function usePolicy(): ReturnType<typeof useKnownPolicy> {
  const { id } = useServer();
  const isInFront = useIsFocused();
  const isReachable = useWriteBlock() === null;
  useEffect(() => {
    if (isInFront && isReachable) void refreshPolicy(id);
  }, [id, isInFront, isReachable]);
  return useKnownPolicy();
}

/** Uploads with the conflict check, once. If the answer is lost, what the server then holds decides. */
export async function uploadPolicy(server: Server, base: PolicyBase, text: string): Promise<void> {
  const outcome = await savePolicy(clientOf(server), base, text).catch((error: Error) => error);
  const held =
    outcome instanceof PolicyConflict
      ? outcome.current
      : outcome instanceof PolicyRefused
        ? outcome.inForce
        : outcome;
  await queryClient.cancelQueries(policyQuery(server.id));
  if (!(held instanceof Error)) notePolicy(server.id, held);
  if (outcome instanceof PolicyConflict) throw outcome;

  // Auto-approvers in the policy can change routes, and a failure may mean that the server is down.
  const [, after] = await Promise.all([
    rereadTailnet(server.id),
    mayHaveLanded(outcome) && rereadPolicy(server.id),
  ]);
  if (!(outcome instanceof Error) || (after && after.text === readyForUpload(text))) return;
  if (!mayHaveLanded(outcome)) throw outcome;
  throw new Error(after ? t.failure.notApplied : t.failure.unconfirmed);
}
