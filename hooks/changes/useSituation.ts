import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { usePolicy } from '@/hooks/policy/usePolicy';
import { useAbilities, type TailnetView } from '@/hooks/servers/useServer';
import { useLastKnown } from '@/hooks/ui/useLastKnown';
import { unreadPolicy, type Situation } from '@/services/users/impact';

export interface SituationState {
  /** Null until the policy is known, or known to be out of reach. */
  situation: Situation | null;
  /** The policy text to check against before writing; undefined when it could not be read. */
  previewed: string | undefined;
  canEditPolicy: boolean;
}

/**
 * What a change is previewed against. It stands still once the change is sent, and while the screen is
 * behind another, so that no preview is worked out again for each write.
 */
export function useSituation({ tailnet }: TailnetView, isSent = false): SituationState {
  const { policy: read, error } = usePolicy();
  const abilities = useAbilities();
  const isInFront = useIsFocused();
  const current = useMemo(() => {
    const policy = error === null ? read : unreadPolicy(error);
    return {
      situation: policy ? { tailnet, abilities, policy } : null,
      previewed: error === null ? policy?.text : undefined,
      canEditPolicy: policy?.mode === 'database',
    };
  }, [tailnet, abilities, read, error]);
  return useLastKnown(isInFront && !isSent ? current : undefined) ?? current;
}
