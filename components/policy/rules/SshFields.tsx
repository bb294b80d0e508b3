import type { ReactElement } from 'react';
import { WordList } from '@/components/policy/forms/WordList';
import { Labelled, Section } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Choices } from '@/components/ui/Pill';
import { Fact } from '@/components/ui/Row';
import type { DraftFormState } from '@/hooks/policy/useDraftForm';
import { useFormSetting } from '@/hooks/policy/useFormSource';
import { t } from '@/localization';
import type { RuleValue } from '@/services/policy/edits/ruleValues';
import { suggestLogins } from '@/services/policy/names/suggestions';

const USUAL_CHECK_PERIOD = '12h';

function SshAction({ form: { value, change } }: { form: DraftFormState<RuleValue> }): ReactElement {
  const { action, checkPeriod } = value;
  if (!useFormSetting().isEditable)
    return (
      <Section>
        <Fact label={t.policyForm.action} value={action} />
        {checkPeriod !== '' && <Fact label={t.policyForm.checkPeriod} value={checkPeriod} />}
      </Section>
    );

  // Some releases refuse a check without a period, and some a period without a check.
  const choose = (chosen: string): void =>
    change({ action: chosen, checkPeriod: chosen === 'check' ? checkPeriod || USUAL_CHECK_PERIOD : '' });
  return (
    <Labelled title={t.policyForm.action}>
      <Choices
        label={t.policyForm.action}
        options={Object.keys(t.policyForm.actions)}
        labels={t.policyForm.actions}
        chosen={action}
        onChoose={choose}
      />
      {action === 'check' && (
        <Field
          label={t.policyForm.checkPeriod}
          hint={t.policyForm.checkPeriodHint}
          mono
          value={checkPeriod}
          onChangeText={(typed) => change({ checkPeriod: typed })}
        />
      )}
    </Labelled>
  );
}

/** What an SSH rule has beside its sources and destinations. */
export function SshFields({ form }: { form: DraftFormState<RuleValue> }): ReactElement {
  const { document, scope } = useFormSetting();
  return (
    <>
      <WordList
        title={t.policyForm.logins}
        addLabel={t.policyForm.addLogin}
        icon="terminal-outline"
        entries={form.value.users}
        onChange={(users) => form.change({ users })}
        suggestions={suggestLogins(document, scope.dialect)}
        hints={t.policyNames.autogroups}
        fromTyped={(typed) => typed}
        // Any word can be a login, so a short one is never taken for the start of root.
        isComplete={() => true}
      />
      <SshAction form={form} />
    </>
  );
}
