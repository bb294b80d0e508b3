import { useState } from 'react';
import { impactOf, type Impact } from '@/services/users/impact';
import type { TailnetUser } from '@/types/tailnet';
import type { SituationState } from '@/hooks/changes/useSituation';

export interface PolicyImpact {
  /** Null while the policy is loading. */
  impact: Impact | null;
  /** The app can make the edits itself. Otherwise the admin has to say that they will. */
  isAutomatic: boolean;
  updatePolicy: boolean;
  setUpdatePolicy: (update: boolean) => void;
  isAccepted: boolean;
  setAccepted: (isAccepted: boolean) => void;
  mayProceed: boolean;
}

/** What renaming or deleting a user means for the policy, and what the admin has chosen to do about it. */
export function usePolicyImpact(
  change: 'rename' | 'remove',
  user: TailnetUser,
  { situation, canEditPolicy }: SituationState,
): PolicyImpact {
  const [wantsUpdate, setUpdatePolicy] = useState(true);
  const [isAccepted, setAccepted] = useState(false);
  const impact = situation && impactOf(change, user, situation);
  const isAffected = impact !== null && (impact.places.length > 0 || impact.unknown !== null);
  const isAutomatic = canEditPolicy && impact?.unknown === null;
  return {
    impact,
    isAutomatic,
    updatePolicy: isAffected && isAutomatic && (wantsUpdate || impact.hazard !== null),
    setUpdatePolicy,
    isAccepted,
    setAccepted,
    mayProceed:
      impact !== null &&
      impact.blocker === null &&
      (!isAffected || isAutomatic || (isAccepted && impact.hazard === null)),
  };
}
