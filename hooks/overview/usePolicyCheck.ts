import Constants from 'expo-constants';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useServerField, useServerId } from '@/hooks/servers/useServer';
import { digestOf } from '@/services/digest';
import { recentResults } from '@/services/memo';
import { keepPolicyChecked, policyChecks } from '@/stores/overview/policyChecks';
import type { PolicyCheck } from '@/types/overview';
import type { Tailnet } from '@/types/tailnet';

/** An admin who is only passing through has left by then, and pays nothing for the check. */
const CHECK_AFTER_MS = 600;

interface LastCheck extends Pick<PolicyCheck, 'findings' | 'hosts'> {
  /** It is of this text, and not of an earlier one. */
  isCurrent: boolean;
}

const NO_POLICY: LastCheck = { findings: null, hosts: [], isCurrent: true };
const NOT_YET: LastCheck = { ...NO_POLICY, isCurrent: false };

// The Overview opens on what its card has worked out.
const knownDigests = recentResults<string>(4);

/** The last check of the saved policy, which is repeated once its outcome could be different. */
export function usePolicyCheck(text: string, { nodes, users }: Tailnet): LastCheck {
  const id = useServerId();
  const release = useServerField('release');
  const check = policyChecks.useReading(id)?.data;
  useFocusEffect(
    useCallback(() => {
      if (text === '') return;
      const question = { text, release, nodes, users, appVersion: Constants.expoConfig?.version };
      const timer = setTimeout(() => void keepPolicyChecked(id, question), CHECK_AFTER_MS);
      return () => clearTimeout(timer);
    }, [id, text, release, nodes, users]),
  );
  if (text === '') return NO_POLICY;
  return check
    ? { ...check, isCurrent: check.textDigest === knownDigests([text], () => digestOf(text)) }
    : NOT_YET;
}
