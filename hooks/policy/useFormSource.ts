import { createContext, use, useState } from 'react';
import { t } from '@/localization';
import type { NameScope } from '@/services/policy/names/meanings';
import { parseForCards } from '@/services/policy/outline/parseForCards';
import type { PolicyDocument } from '@/services/policy/text/document';
import type { PolicyProblem } from '@/types/policy';
import { useKnownPolicy } from './usePolicy';
import { usePolicyDraft, usePolicyText } from './usePolicyDraft';

/** The version of the policy that a form shows a part of. */
export interface FormSource {
  text: string;
  document?: PolicyDocument;
  /** Why the draft cannot be shown. */
  problem?: PolicyProblem;
  isEditable: boolean;
  /** Why this is not the version that the Policy tab shows. */
  note?: { title: string; body?: string };
  /** Keeps showing this version, so that a form does not react to its own edit while it closes. */
  hold: () => void;
}

/** The draft. While that has no cards, the saved policy, so that a name on another screen still opens. */
export function useFormSource(): FormSource {
  const current = usePolicyText();
  const { isEditable } = usePolicyDraft();
  const savedText = useKnownPolicy().policy?.text ?? '';
  const [held, setHeld] = useState<string>();
  const text = held ?? current;
  const hold = (): void => setHeld(text);

  const { document, problem } = parseForCards(text);
  if (document) return { text, document, isEditable, hold };
  const note = { title: t.policyForm.asSaved, body: t.policyForm.asSavedHint };
  return { text, document: parseForCards(savedText).document, problem, isEditable: false, note, hold };
}

export interface FormSetting extends Pick<FormSource, 'isEditable' | 'hold'> {
  serverId: string;
  document: PolicyDocument;
  scope: NameScope;
  /** Whether the Policy tab shows this version too, so that its offsets and numbers hold there. */
  isCurrent: boolean;
}

export const FormSettingContext = createContext<FormSetting | null>(null);

export function useFormSetting(): FormSetting {
  const setting = use(FormSettingContext);
  if (!setting) throw new Error(t.general.notFound);
  return setting;
}
