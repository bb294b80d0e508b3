import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useAbilities, useTailnet } from '@/hooks/servers/useServer';
import { useLastKnown } from '@/hooks/ui/useLastKnown';
import { useSettled } from '@/hooks/ui/useSettled';
import { findingsOf } from '@/services/policy/checks/findings';
import type { Finding } from '@/types/findings';

const CHECK_AFTER_MS = 150;

/** Findings, with the text that their places count in. */
export interface CheckedText {
  text: string;
  findings: Finding[];
}

/** Checks once the text has been in view and unchanged for a pause, so that it is drawn first. Null until then. */
export function useCheckedText(text: string): CheckedText | null {
  const abilities = useAbilities();
  const { nodes, users } = useTailnet()?.tailnet ?? {};
  const question = useMemo(
    () => ({ text, network: nodes && users ? { nodes, users } : null }),
    [text, nodes, users],
  );
  const isInFront = useIsFocused();
  const asked =
    useLastKnown(useSettled(isInFront ? question : null, CHECK_AFTER_MS, null) ?? undefined) ?? null;
  return useMemo(
    () => asked && { text: asked.text, findings: findingsOf(asked.text, abilities, asked.network) },
    [asked, abilities],
  );
}
