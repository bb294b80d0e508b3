import { useState, type ReactElement } from 'react';
import { Capped } from '@/components/ui/Capped';
import { Checkbox, Field } from '@/components/ui/Field';
import { Hero } from '@/components/ui/Hero';
import { useLeaveGuard } from '@/hooks/ui/useLeaveGuard';
import { useAbilities, type TailnetView } from '@/hooks/servers/useServer';
import { useSituation } from '@/hooks/users/useSituation';
import { useUserChange } from '@/hooks/changes/useUserChange';
import { t } from '@/localization';
import { parsePolicy } from '@/services/policy/text/document';
import { cleanTyped } from '@/services/typedText';
import { inheritedPlaces } from '@/services/users/impact';
import { emailProblem, userNameProblem } from '@/services/users/names';
import { showToast } from '@/stores/device/toast';
import { ChangeForm } from './ChangeForm';
import { NameField } from './NameField';
import { InheritedAccess } from './PolicyPlaces';

const MAX_DISPLAY_NAME_LENGTH = 200;

export function AddUserForm({ view }: { view: TailnetView }): ReactElement {
  const { users } = view.tailnet;
  const abilities = useAbilities();
  const { situation, previewed, canEditPolicy } = useSituation(view);
  const run = useUserChange();
  const [typed, setTyped] = useState({ name: '', displayName: '', email: '' });
  const [chosen, setChosen] = useState<string[]>([]);
  const [isEmailLeft, setEmailLeft] = useState(false);
  const guard = useLeaveGuard(
    run.change === null && (chosen.length > 0 || Object.values(typed).some(Boolean)),
  );

  const user = {
    name: cleanTyped(typed.name),
    displayName: cleanTyped(typed.displayName),
    email: cleanTyped(typed.email),
  };
  const emailError = emailProblem(user.email, users);
  const groups = canEditPolicy ? [...(parsePolicy(previewed ?? '').document?.model.groups.keys() ?? [])] : [];
  const isValid = userNameProblem(user.name, users, abilities) === null && emailError === null;

  const add = async (): Promise<void> => {
    const change = { kind: 'add' as const, user, groups: groups.filter((group) => chosen.includes(group)) };
    if ((await run.start(change, { isNew: true, previewed })) !== 'done') return;
    showToast(t.change.added(user.name));
    guard.close();
  };

  return (
    <ChangeForm
      run={run}
      guard={guard}
      onFinished={guard.close}
      submit={{ label: t.action.save, disabled: !isValid || !situation, onPress: () => void add() }}
    >
      <Hero icon="person-add" title={t.users.addTitle} hint={t.users.addHint} />
      <NameField value={typed.name} onChange={(name) => setTyped({ ...typed, name })} others={users} />
      {abilities.userProfiles && (
        <>
          <Field
            label={t.users.displayName}
            hint={t.users.optional}
            autoCapitalize="words"
            maxLength={MAX_DISPLAY_NAME_LENGTH}
            value={typed.displayName}
            onChangeText={(displayName) => setTyped({ ...typed, displayName })}
          />
          <Field
            label={t.users.email}
            hint={t.users.optional}
            inputMode="email"
            value={typed.email}
            // Half an address is not a mistake while it is being typed.
            error={isEmailLeft || user.email.includes('.') ? emailError : null}
            onBlur={() => setEmailLeft(true)}
            onChangeText={(email) => setTyped({ ...typed, email })}
          />
        </>
      )}
      {groups.length > 0 && (
        <Capped
          title={t.users.groups}
          items={groups}
          renderItem={(group) => (
            <Checkbox
              key={group}
              label={group}
              isChecked={chosen.includes(group)}
              onChange={(isChecked) =>
                setChosen(isChecked ? [...chosen, group] : chosen.filter((other) => other !== group))
              }
            />
          )}
        />
      )}
      {situation && isValid && <InheritedAccess places={inheritedPlaces(user, null, situation)} />}
    </ChangeForm>
  );
}
