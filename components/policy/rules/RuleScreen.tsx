import { useState, type ReactElement } from 'react';
import { DraftScreen, Gone } from '@/components/policy/forms/DraftScreen';
import { useFormSource } from '@/hooks/policy/useFormSource';
import { useKnownPolicy } from '@/hooks/policy/usePolicy';
import { usePolicyDraft } from '@/hooks/policy/usePolicyDraft';
import { useServerId } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { followRule } from '@/services/policy/review/pairing';
import { parsePolicy, type PolicyDocument } from '@/services/policy/text/document';
import { ruleAt, ruleName } from '@/services/policy/text/rules';
import { usePolicyView } from '@/stores/policy/policyViews';
import type { RulePlace, RuleSection } from '@/types/policy';
import { RuleForm } from './RuleForm';

export function NewRuleScreen({ section }: { section: RuleSection }): ReactElement {
  const [filledIn] = useState(usePolicyView(useServerId()).newRule);
  return (
    <DraftScreen title={t.policy.add[section]} source={useFormSource()}>
      <RuleForm section={section} filledIn={filledIn} />
    </DraftScreen>
  );
}

interface RuleScreenProps extends RulePlace {
  /** The index counts in the saved policy, and not in the draft. */
  isAsSaved: boolean;
}

/** Stays with one rule, wherever the draft or a refetch puts it. */
export function RuleScreen({ section, index, isAsSaved }: RuleScreenProps): ReactElement {
  const source = useFormSource();
  const { hasDraft } = usePolicyDraft();
  const savedText = useKnownPolicy().policy?.text ?? '';
  const [origin, setOrigin] = useState<PolicyDocument>();
  const opened = origin ?? (isAsSaved ? parsePolicy(savedText).document : source.document);
  if (opened !== origin) setOrigin(opened);

  const asked = { section, index };
  const exists = opened !== undefined && ruleAt(opened, asked) !== undefined;
  const place = exists && source.document ? followRule(asked, opened, source.document) : asked;
  const note = { title: hasDraft ? t.policyForm.goneFromDraft : t.policyForm.gone };
  const shownIndex = place?.index ?? index;
  return (
    <DraftScreen
      title={ruleName({ section, index: shownIndex })}
      source={place ? source : { ...source, document: opened, isEditable: false, note }}
    >
      {exists ? <RuleForm section={section} index={shownIndex} /> : <Gone />}
    </DraftScreen>
  );
}
