import type { ReactElement } from 'react';
import { DraftForm } from '@/components/policy/forms/DraftForm';
import { FormEnd } from '@/components/policy/forms/FormEnd';
import { NameList } from '@/components/policy/forms/NameList';
import { Section } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Fact } from '@/components/ui/Row';
import { useDraftForm } from '@/hooks/policy/useDraftForm';
import { useFormSetting } from '@/hooks/policy/useFormSource';
import { t } from '@/localization';
import { newRuleValue, ruleObjection, ruleValueOf, writeRule } from '@/services/policy/edits/ruleValues';
import { cardKey } from '@/services/policy/outline/outline';
import { otherFieldsOf, ruleAt, ruleCount } from '@/services/policy/text/rules';
import type { RuleContent, RuleSection } from '@/types/policy';
import { AclFields } from './AclFields';
import { DeleteRuleDialog } from './DeleteRuleDialog';
import { GrantFields } from './GrantFields';
import { SshFields } from './SshFields';

const SECTION_FIELDS = { acls: AclFields, grants: GrantFields, ssh: SshFields };

interface RuleFormProps {
  section: RuleSection;
  /** Without it, a new rule. */
  index?: number;
  /** What a new rule starts with. */
  filledIn?: Partial<RuleContent>;
}

export function RuleForm({ section, index, filledIn }: RuleFormProps): ReactElement {
  const { document, scope, isEditable } = useFormSetting();
  const place = { section, index: index ?? ruleCount(document, section) };
  const rule = ruleAt(document, place);
  const otherFields = rule ? otherFieldsOf(rule, section) : [];
  const form = useDraftForm(rule ? ruleValueOf(rule, section) : newRuleValue(filledIn, section), {
    objection: (value) => ruleObjection(value, section, otherFields, scope.dialect),
    apply: (text, value) => writeRule(text, place, value, scope.dialect),
    cardKey: () => cardKey.rule(place),
  });
  const { value, change } = form;
  const SectionFields = SECTION_FIELDS[section];

  return (
    <DraftForm form={form}>
      {isEditable && (
        <Field
          label={t.policyForm.comment}
          placeholder={t.policyForm.commentHint}
          multiline
          autoCapitalize="sentences"
          value={value.comment}
          onChangeText={(comment) => change({ comment })}
        />
      )}
      {!isEditable && value.comment !== '' && (
        <Section>
          <Fact label={t.policyForm.comment} value={value.comment} />
        </Section>
      )}
      <NameList
        title={t.policyForm.sources}
        addLabel={t.policyForm.addSource}
        place={`${section}.src`}
        entries={value.src}
        onChange={(src) => change({ src })}
      />
      {section !== 'acls' && (
        <NameList
          title={t.policyForm.destinations}
          addLabel={t.policyForm.addDestination}
          place={`${section}.dst`}
          entries={value.dst}
          onChange={(dst) => change({ dst })}
        />
      )}
      <SectionFields form={form} />
      {rule && (
        <FormEnd
          offset={rule.node.offset}
          textNote={otherFields.length > 0 ? t.policyForm.otherFields(otherFields) : null}
          renderDeleteDialog={(close) => (
            <DeleteRuleDialog {...{ place, document, scope }} onDelete={form.remove} onClose={close} />
          )}
        />
      )}
    </DraftForm>
  );
}
