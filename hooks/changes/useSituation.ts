import { usePolicy } from '@/hooks/policy/usePolicy';
import { useAbilities, type TailnetView } from '@/hooks/servers/useServer';
import { unreadPolicy, type Situation } from '@/services/users/impact';

export interface SituationState {
  /** Null until the policy is known, or known to be out of reach. */
  situation: Situation | null;
  /** The policy text to check against before writing; undefined when it could not be read. */
  previewed: string | undefined;
  canEditPolicy: boolean;
}

/** What a change is previewed against. */
export function useSituation({ tailnet }: TailnetView): SituationState {
  const { policy: read, error } = usePolicy();
  const abilities = useAbilities();
  const policy = error === null ? read : unreadPolicy(error);
  return {
    situation: policy ? { tailnet, abilities, policy } : null,
    previewed: error === null ? policy?.text : undefined,
    canEditPolicy: policy?.mode === 'database',
  };
}
