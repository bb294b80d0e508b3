import type { ReactElement } from 'react';
import { Field } from '@/components/ui/Field';
import { t } from '@/localization';
import { writtenName } from '@/services/policy/names/naming';
import type { NamedSection } from '@/types/policy';

interface NameFieldProps {
  section: NamedSection;
  typed: string;
  objection: string | null;
  onChange: (typed: string) => void;
}

/** The name of a group, a tag or a host. The admin need not know of `group:` or `tag:`. */
export function NameField({ section, typed, objection, onChange }: NameFieldProps): ReactElement {
  const name = writtenName(section, typed);
  const isEmpty = typed === '';
  return (
    <Field
      label={t.general.name}
      placeholder={t.policyNames.examples[section]}
      mono
      value={typed}
      error={isEmpty ? null : objection}
      hint={isEmpty || name === typed ? t.policy.purposes[section] : t.policyNames.writtenAs(name)}
      onChangeText={onChange}
    />
  );
}
