import { useState, type ReactElement } from 'react';
import { AccessEffects } from '@/components/access/AccessEffects';
import { ChangeForm } from '@/components/changes/ChangeForm';
import { Capped } from '@/components/ui/Capped';
import { Checkbox, Field } from '@/components/ui/Field';
import { Notices } from '@/components/ui/Notices';
import { Text } from '@/components/ui/Text';
import { useAfterFirstPaint } from '@/hooks/ui/useAfterPaint';
import { useLeaveGuard } from '@/hooks/ui/useLeaveGuard';
import { useAbilities, useServerId, type TailnetView } from '@/hooks/servers/useServer';
import { useSituation } from '@/hooks/changes/useSituation';
import { isSent, useChange } from '@/hooks/changes/useChange';
import { useHeldBack } from '@/hooks/changes/useUnfinished';
import { t } from '@/localization';
import { parsePolicy } from '@/services/policy/text/document';
import { cleanTyped } from '@/services/typedText';
import { hostClash, inheritedPlaces } from '@/services/users/impact';
import { emailProblem, UNMENTIONED_NAME, userNameProblem } from '@/services/users/names';
import { showAllUsers } from '@/stores/users/userViews';
import type { AddUser } from '@/types/change';
import { NameField } from './NameField';
import { PolicyPlaces } from './PolicyPlaces';

const MAX_DISPLAY_NAME_LENGTH = 200;

export function AddUserForm({ view }: { view: TailnetView }): ReactElement {
  const { users } = view.tailnet;
  const serverId = useServerId();
  const abilities = useAbilities();
  const run = useChange();
  const { situation, previewed, canEditPolicy } = useSituation(view, isSent(run));
  const isPreviewDue = useAfterFirstPaint();
  const [typed, setTyped] = useState({ name: '', displayName: '', email: '' });
  const [chosen, setChosen] = useState<string[]>([]);
  const [isEmailLeft, setEmailLeft] = useState(false);
  const guard = useLeaveGuard(!isSent(run) && (chosen.length > 0 || Object.values(typed).some(Boolean)));

  const user = {
    name: cleanTyped(typed.name),
    displayName: cleanTyped(typed.displayName),
    email: cleanTyped(typed.email),
  };
  const emailError = emailProblem(user.email, users);
  const groups = canEditPolicy ? [...(parsePolicy(previewed ?? '').document?.model.groups.keys() ?? [])] : [];
  // A chosen group stays in sight when the policy no longer offers it, so that it is never dropped unseen.
  const missing = chosen.filter((group) => !groups.includes(group));
  const listed = [...groups, ...missing];
  const unread = situation?.policy.unreadable ?? null;
  const clash = situation && hostClash(user.name, situation);
  const isValid = userNameProblem(user.name, users, abilities) === null && emailError === null && !clash;
  const change: AddUser = { kind: 'add', user, groups: chosen, newestUserAt: null, created: null };
  const obstacle = useHeldBack(change) ?? (missing.length > 0 ? t.users.groupsMissing(missing) : null);
  const inherited = situation && isValid ? inheritedPlaces(user, null, situation) : [];
  const previewedUser =
    inherited.length > 0 ? { name: user.name, email: user.email } : { name: UNMENTIONED_NAME };
  const finish = (): void => {
    showAllUsers(serverId, user.name);
    guard.close();
  };
  const add = (): void => run.start(change, { previewed, onDone: finish });

  return (
    <ChangeForm
      run={run}
      view={view}
      guard={guard}
      onFinished={finish}
      submit={{ label: t.action.save, disabled: !isValid || !situation || obstacle !== null, onPress: add }}
    >
      <Text tone="quiet">{t.users.addHint}</Text>
      <NameField
        value={typed.name}
        onChange={(name) => setTyped({ ...typed, name })}
        others={users}
        clash={clash}
      />
      <Notices
        items={[
          obstacle !== null && { tone: 'warning', title: obstacle },
          unread !== null && { tone: 'warning', title: t.users.addUnread, body: unread },
          inherited.length > 0 && { tone: 'warning', title: t.users.inheritsTitle },
        ]}
      />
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
      {listed.length > 0 && (
        <Capped
          title={t.users.groups}
          items={listed}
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
      {isPreviewDue && situation && unread === null && (
        <AccessEffects
          change={{ ...change, user: previewedUser }}
          situation={situation}
          serverId={serverId}
        />
      )}
      <PolicyPlaces title={t.users.inherited} places={inherited} />
    </ChangeForm>
  );
}
