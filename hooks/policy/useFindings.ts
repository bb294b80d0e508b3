import { useAbilities, useTailnet } from '@/hooks/servers/useServer';
import { findingsOf } from '@/services/policy/checks/findings';
import type { Finding } from '@/types/findings';

/** What is wrong with a policy on the open server. */
export function useFindings(text: string): Finding[] {
  return findingsOf(text, useAbilities(), useTailnet()?.tailnet ?? null);
}
