import { useDeferredValue } from 'react';
import { useAbilities, useTailnet } from '@/hooks/servers/useServer';
import { findingsOf } from '@/services/policy/checks/findings';
import type { Finding } from '@/types/findings';

const NONE: Finding[] = [];

/** What is wrong with a policy on the open server. */
export function useFindings(text: string): Finding[] {
  return findingsOf(text, useAbilities(), useTailnet()?.tailnet ?? null);
}

/**
 * The same, worked out after the screen has been drawn: null at first, and for a moment after an edit
 * still those of the earlier text. A server with no policy has none.
 */
export function useLateFindings(text: string): Finding[] | null {
  const abilities = useAbilities();
  const lateText = useDeferredValue<string | null>(text, null);
  const tailnet = useDeferredValue(useTailnet()?.tailnet ?? null);
  if (lateText === null) return null;
  return lateText === '' ? NONE : findingsOf(lateText, abilities, tailnet);
}
