import { useIsFocused } from 'expo-router';
import { useDeferredValue, useMemo } from 'react';
import { useAbilities, useTailnet } from '@/hooks/servers/useServer';
import { useLastKnown } from '@/hooks/ui/useLastKnown';
import { findingsOf } from '@/services/policy/checks/findings';
import type { Finding } from '@/types/findings';

/** Findings, with the text that their places count in. */
export interface CheckedText {
  text: string;
  findings: Finding[];
}

/** Checks after the editor has been drawn, and not while another screen is in front. Null until then. */
export function useCheckedText(text: string): CheckedText | null {
  const abilities = useAbilities();
  const { nodes, users } = useTailnet()?.tailnet ?? {};
  const question = useMemo(
    () => ({ text, network: nodes && users ? { nodes, users } : null }),
    [text, nodes, users],
  );
  const isInFront = useIsFocused();
  const asked = useDeferredValue(useLastKnown(isInFront ? question : undefined) ?? null, null);
  return useMemo(
    () => asked && { text: asked.text, findings: findingsOf(asked.text, abilities, asked.network) },
    [asked, abilities],
  );
}
