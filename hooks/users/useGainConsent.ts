import { useState } from 'react';
import { useAfterFirstPaint } from '@/hooks/ui/useAfterPaint';
import { effectsOf, signatureOf } from '@/services/access/changes/effects';
import { accessLeakIn } from '@/services/access/changes/planCheck';
import type { Situation } from '@/services/users/impact';
import type { RemoveUser, RenameUser } from '@/types/change';

export interface GainConsent {
  /** What to preview against. Null until the form has been drawn once and the policy is known. */
  shownAgainst: Situation | null;
  /** Access that a step on the way would give, to which there is no agreeing. */
  leak: string | null;
  isNeeded: boolean;
  isGiven: boolean;
  setGiven: (isGiven: boolean) => void;
  mayProceed: boolean;
}

/**
 * A rename or removal is not meant to give anyone access, so the admin has to agree to any that it gives,
 * unless they chose a new owner. `inheritedName` is a new name that the policy already mentions.
 */
export function useGainConsent(
  change: RenameUser | RemoveUser | null,
  situation: Situation | null,
  inheritedName = '',
): GainConsent {
  const isDue = useAfterFirstPaint();
  // Consent is to the access that was shown, and does not carry over to any other.
  const [agreedTo, setAgreedTo] = useState('');
  const shownAgainst = isDue && change ? situation : null;
  const isMove = change?.kind === 'remove' && change.moveTo !== null;
  const effects = change && shownAgainst && !isMove ? (effectsOf(change, shownAgainst)?.effects ?? []) : [];
  const terms = inheritedName + signatureOf(effects.filter(({ kind }) => kind === 'gain'));
  const leak = change && shownAgainst && accessLeakIn(change, shownAgainst);
  return {
    shownAgainst,
    leak,
    isNeeded: terms !== '',
    isGiven: agreedTo === terms,
    setGiven: (isGiven) => setAgreedTo(isGiven ? terms : ''),
    mayProceed: shownAgainst !== null && leak === null && (terms === '' || agreedTo === terms),
  };
}
