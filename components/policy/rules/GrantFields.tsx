import type { ReactElement } from 'react';
import { NameList } from '@/components/policy/forms/NameList';
import { WordList } from '@/components/policy/forms/WordList';
import type { DraftFormState } from '@/hooks/policy/useDraftForm';
import { t } from '@/localization';
import type { RuleValue } from '@/services/policy/edits/ruleValues';
import { tidyTraffic } from '@/services/policy/names/ports';

/** What a grant has beside its sources and destinations. */
export function GrantFields({ form: { value, change } }: { form: DraftFormState<RuleValue> }): ReactElement {
  return (
    <>
      <WordList
        title={t.policyForm.traffic}
        addLabel={t.policyForm.addTraffic}
        icon="pulse"
        entries={value.ip}
        onChange={(ip) => change({ ip })}
        suggestions={Object.keys(t.policyForm.commonTraffic)}
        hints={t.policyForm.commonTraffic}
        fromTyped={tidyTraffic}
        isComplete={(typed) => /\d/.test(typed)}
      />
      <NameList
        title={t.policyForm.via}
        addLabel={t.policyForm.addVia}
        place="grants.via"
        entries={value.via}
        onChange={(via) => change({ via })}
      />
    </>
  );
}
