import type { Situation } from '@/services/users/impact';
import { usePolicy } from '@/hooks/policy/usePolicy';
import { useAbilities, type TailnetView } from '@/hooks/servers/useServer';

export interface SituationState {
  /** Null until the policy is known, or known to be out of reach. */
  situation: Situation | null;
  /** The policy text to check against before writing; undefined when it could not be read. */
  previewed: string | undefined;
  canEditPolicy: boolean;
}

/** What a change to a user is previewed against. */
export function useSituation({ tailnet }: TailnetView): SituationState {
  const { policy, error } = usePolicy();
  const dialect = useAbilities().policy;
  if (error !== null) {
    const unread = { mode: 'file', text: '', updatedAt: null, unreadable: error } as const;
    return { situation: { tailnet, dialect, policy: unread }, previewed: undefined, canEditPolicy: false };
  }
  return {
    situation: policy ? { tailnet, dialect, policy } : null,
    previewed: policy?.text,
    canEditPolicy: policy?.mode === 'database',
  };
}
