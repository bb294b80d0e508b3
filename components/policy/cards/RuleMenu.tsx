import type { ReactElement } from 'react';
import { openNewRule } from '@/components/policy/links';
import { DELETE_LOOK, TEXT_LOOK } from '@/components/policy/looks';
import { DeleteRuleDialog } from '@/components/policy/rules/DeleteRuleDialog';
import { PickerSheet, type PickerOption } from '@/components/ui/PickerSheet';
import type { PolicyDraftState } from '@/hooks/policy/usePolicyDraft';
import { useServerId } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { swapRuleWithNext } from '@/services/policy/edits/edits';
import type { NameScope } from '@/services/policy/names/meanings';
import type { PolicyDocument } from '@/services/policy/text/document';
import { contentOf, ruleAt, ruleName, ruleNoun } from '@/services/policy/text/rules';
import { showPolicy } from '@/stores/policy/policyViews';
import type { RulePlace } from '@/types/policy';

export interface ChosenRule {
  place: RulePlace;
  /** The text that it was chosen in, as a refetch could put another rule at its place. */
  text: string;
  isDeleting?: boolean;
}

interface RuleMenuProps {
  chosen: ChosenRule;
  document: PolicyDocument;
  scope: NameScope;
  editor: PolicyDraftState;
  onChange: (chosen: ChosenRule | null) => void;
  /** Says where the rule has gone, or that it is deleted. */
  onMoved: (place: RulePlace | null) => void;
}

type Action = Omit<PickerOption, 'value'> & { run: () => void };

/** A rule's rarer actions. */
export function RuleMenu({
  chosen,
  document,
  scope,
  editor,
  onChange,
  onMoved,
}: RuleMenuProps): ReactElement | null {
  const id = useServerId();
  const close = (): void => onChange(null);

  if (chosen.isDeleting) {
    const remove = (edit: (text: string) => string): void => {
      editor.remove(edit);
      onMoved(null);
    };
    return (
      <DeleteRuleDialog {...{ document, scope }} place={chosen.place} onDelete={remove} onClose={close} />
    );
  }

  const rule = ruleAt(document, chosen.place);
  if (!rule) return null;
  const { section, index } = chosen.place;
  const noun = ruleNoun(chosen.place);
  const move = (to: number, look: Omit<Action, 'run'>): Action[] => {
    const run = (): void => {
      editor.edit((text) => swapRuleWithNext(text, { section, index: Math.min(index, to) }));
      onMoved({ section, index: to });
    };
    return ruleAt(document, { section, index: to }) ? [{ ...look, run }] : [];
  };
  const actions: Action[] = [
    ...move(index - 1, { icon: 'arrow-up', label: t.policy.moveUp(noun) }),
    ...move(index + 1, { icon: 'arrow-down', label: t.policy.moveDown(noun) }),
    {
      icon: 'copy-outline',
      label: t.policy.duplicate(noun),
      run: () => openNewRule(id, contentOf(rule), section),
    },
    {
      ...TEXT_LOOK,
      label: t.problems.showInText,
      run: () => showPolicy(id, { editor: 'text', spot: { offset: rule.node.offset } }),
    },
    { ...DELETE_LOOK, label: t.policy.delete(noun), run: () => onChange({ ...chosen, isDeleting: true }) },
  ];
  return (
    <PickerSheet
      title={ruleName(chosen.place)}
      options={actions.map(({ run: _run, ...option }) => ({ ...option, value: option.label }))}
      onPick={(picked) => actions.find(({ label }) => label === picked)?.run()}
      onClose={close}
    />
  );
}
