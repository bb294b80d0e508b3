import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useAbilities, useServer } from '@/hooks/servers/useServer';
import { NO_HOST_NAMES } from '@/services/routes/hostNames';
import { checkPolicy, usePolicyChecks, type PolicyCheck } from '@/stores/overview/policyChecks';
import type { Tailnet } from '@/types/tailnet';

/** An admin who is only passing through has left by then, and pays nothing for the check. */
const CHECK_AFTER_MS = 600;

const NO_POLICY: PolicyCheck = { text: '', findings: [], hostNameOf: NO_HOST_NAMES };

/** The last check of the saved policy, which is of another text until this one has had its turn. */
export function usePolicyCheck(text: string, { nodes, users }: Tailnet): PolicyCheck {
  const { id } = useServer();
  const abilities = useAbilities();
  const check = usePolicyChecks((checks) => checks[id]);
  useFocusEffect(
    useCallback(() => {
      if (text === '') return;
      const timer = setTimeout(() => checkPolicy(id, text, abilities, { nodes, users }), CHECK_AFTER_MS);
      return () => clearTimeout(timer);
    }, [id, text, abilities, nodes, users]),
  );
  return text !== '' && check ? check : NO_POLICY;
}
