import type { ReactElement } from 'react';
import { LinkButton } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { useAbilities } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { cleanTyped } from '@/services/typedText';
import { suggestUserName, userNameProblem } from '@/services/users/names';
import type { TailnetUser } from '@/types/tailnet';

interface NameFieldProps {
  value: string;
  onChange: (value: string) => void;
  /** The users that the name must not collide with. */
  others: TailnetUser[];
  /** Why the policy rules this name out, if it does. */
  clash: string | null;
}

/** A user's name, checked as it is typed. */
export function NameField({ value, onChange, others, clash }: NameFieldProps): ReactElement {
  const abilities = useAbilities();
  const name = cleanTyped(value);
  const problem = name === '' ? null : userNameProblem(name, others, abilities);
  const suggestion = problem && suggestUserName(name, others, abilities);
  return (
    <>
      <Field
        label={t.general.name}
        placeholder={t.users.nameExample}
        mono
        autoFocus
        value={value}
        onChangeText={onChange}
        error={problem ?? clash}
      />
      {!!suggestion && (
        <LinkButton
          icon="sparkles-outline"
          label={t.action.use(suggestion)}
          onPress={() => onChange(suggestion)}
        />
      )}
    </>
  );
}
