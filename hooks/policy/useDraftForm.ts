import { router, useNavigation } from 'expo-router';
import { getFocusedRouteNameFromRoute } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useAbilities } from '@/hooks/servers/useServer';
import { useLeaveGuard, type LeaveGuard } from '@/hooks/ui/useLeaveGuard';
import { t } from '@/localization';
import type { Abilities } from '@/services/headscale/releases';
import { refusalsOf } from '@/services/policy/checks/refusals';
import { showToast } from '@/stores/device/toast';
import { changePolicyView } from '@/stores/policy/policyViews';
import { useFormSetting } from './useFormSource';
import { usePolicyDraft } from './usePolicyDraft';

type TextEdit = (text: string) => string;

interface FormRules<T> {
  /** Why the value cannot go into the draft yet. */
  objection: (value: T) => string | null;
  apply: (text: string, value: T) => string;
  cardKey: (value: T) => string;
}

/** What the buttons and dialogs of a form need of it. */
export interface DraftFormControls {
  guard: LeaveGuard;
  /** Its part of the policy has changed, or gone, since the admin began to edit it. */
  isOutdated: boolean;
  /** Puts the value into the draft and closes the form, or throws why not. `further` is an edit on top of it. */
  submit: (further?: { edit: TextEdit; cardKey: string }) => void;
  remove: (edit: TextEdit) => void;
}

export interface DraftFormState<T> extends DraftFormControls {
  value: T;
  change: (patch: Partial<T>) => void;
}

/** The screens that show that there is a draft. */
const EDITOR_SCREENS = ['policy', 'rule', 'definition', 'approval', 'problems'];

const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

/** A name that is not defined yet is let through: it can be defined next, and Save asks for it. */
function refusalAdded(before: string, after: string, abilities: Abilities): string | undefined {
  const messagesOf = (text: string): string[] =>
    refusalsOf(text, abilities).flatMap(({ message, missing }) => (missing ? [] : message));
  const messages = messagesOf(after);
  const earlier = new Set(messages.length > 0 ? messagesOf(before) : []);
  return messages.find((message) => !earlier.has(message));
}

/** A form for one part of the policy. It follows that part until the admin changes something. */
export function useDraftForm<T extends object>(current: T, rules: FormRules<T>): DraftFormState<T> {
  const { serverId, document, hold } = useFormSetting();
  const abilities = useAbilities();
  const draft = usePolicyDraft();
  const navigation = useNavigation();
  const [edited, setEdited] = useState<{ from: T; value: T } | null>(null);
  const value = edited?.value ?? current;
  const guard = useLeaveGuard(edited !== null && !isSame(edited.from, edited.value));
  const isOutdated = edited !== null && !isSame(edited.from, current);

  /** A form's places count in the text that it shows, and in any other would hit the wrong rule. */
  const onShownText =
    (edit: TextEdit): TextEdit =>
    (text) => {
      if (text !== document.text) throw new Error(t.policyForm.changedMeanwhile);
      return edit(text);
    };
  const close = (cardKey?: string): void => {
    hold();
    changePolicyView(serverId, { card: cardKey === undefined ? undefined : { key: cardKey } });
    guard.close();
  };
  const goToPolicyTab = (): void => {
    const isAboveTabs = (navigation.getState()?.index ?? 0) > 0;
    (isAboveTabs ? router.dismissTo : router.navigate)(`/server/${serverId}/policy`);
  };
  const remindToSave = (): void => {
    const below = navigation.getState()?.routes.at(-2);
    if (below && EDITOR_SCREENS.includes(getFocusedRouteNameFromRoute(below) ?? below.name)) return;
    showToast(t.policyForm.inDraft, { action: { label: t.policyForm.review, onPress: goToPolicyTab } });
  };

  return {
    value,
    guard,
    isOutdated,
    change: (patch) =>
      setEdited((last) => ({
        from: last?.from ?? current,
        value: { ...(last?.value ?? current), ...patch },
      })),
    submit(further) {
      const objection = isOutdated ? t.policyForm.changedMeanwhile : rules.objection(value);
      if (objection !== null) throw new Error(objection);
      draft.edit(
        onShownText((text) => {
          const applied = rules.apply(text, value);
          const refusal = refusalAdded(text, applied, abilities);
          if (refusal !== undefined) throw new Error(refusal);
          const next = further?.edit(applied) ?? applied;
          if (next !== text) remindToSave();
          return next;
        }),
      );
      close(further?.cardKey ?? rules.cardKey(value));
    },
    remove(edit) {
      draft.remove(onShownText(edit));
      remindToSave();
      close();
    },
  };
}
