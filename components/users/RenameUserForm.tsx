import { useState, type ReactElement } from 'react';
import { AccessEffects } from '@/components/access/AccessEffects';
import { ChangeForm } from '@/components/changes/ChangeForm';
import { Notices } from '@/components/ui/Notices';
import { Text } from '@/components/ui/Text';
import { useLeaveGuard } from '@/hooks/ui/useLeaveGuard';
import { useGainConsent } from '@/hooks/users/useGainConsent';
import { usePolicyImpact } from '@/hooks/users/usePolicyImpact';
import { useAbilities, useServerId, type TailnetView } from '@/hooks/servers/useServer';
import { useSituation } from '@/hooks/changes/useSituation';
import { isSent, useChange } from '@/hooks/changes/useChange';
import { useHeldBack } from '@/hooks/changes/useUnfinished';
import { t } from '@/localization';
import { cleanTyped } from '@/services/typedText';
import { hostClash, inheritedPlaces } from '@/services/users/impact';
import { isOidc, UNMENTIONED_NAME, userNameProblem } from '@/services/users/names';
import type { RenameUser } from '@/types/change';
import type { TailnetUser } from '@/types/tailnet';
import { NameField } from './NameField';
import { gainNotice, PolicyChoice, policyNotices } from './PolicyChoice';
import { PolicyPlaces } from './PolicyPlaces';

export function RenameUserForm({ user, view }: { user: TailnetUser; view: TailnetView }): ReactElement {
  const serverId = useServerId();
  const abilities = useAbilities();
  const run = useChange();
  const known = useSituation(view, isSent(run));
  const policy = usePolicyImpact('rename', user, known);
  const [typed, setTyped] = useState('');
  const guard = useLeaveGuard(!isSent(run) && typed !== '');

  const newName = cleanTyped(typed);
  const { users } = view.tailnet;
  const sharedWith = users.filter(({ id, name }) => id !== user.id && name === user.name).map(({ id }) => id);
  const change: RenameUser = { kind: 'rename', user, newName, sharedWith, updatePolicy: policy.updatePolicy };
  const noRename = useHeldBack(change) ?? (isOidc(user) ? t.users.oidcRename : null);
  const clash = known.situation && hostClash(newName, known.situation);
  const isValid = userNameProblem(newName, users, abilities) === null && !clash;
  const inherited =
    known.situation && isValid && !isSent(run)
      ? inheritedPlaces({ name: newName }, user, known.situation)
      : [];
  const isInherited = inherited.length > 0;
  const shown = isInherited ? change : { ...change, newName: UNMENTIONED_NAME };
  const consent = useGainConsent(isSent(run) ? null : shown, known.situation, isInherited ? newName : '');
  const isReady = isValid && noRename === null && policy.mayProceed && consent.mayProceed;
  const places = policy.impact?.places ?? [];

  const rename = (): void => run.start(change, { previewed: known.previewed, onDone: guard.close });

  return (
    <ChangeForm
      run={run}
      view={view}
      guard={guard}
      onFinished={guard.close}
      submit={{ label: t.action.rename, disabled: !isReady, onPress: rename }}
    >
      <NameField value={typed} onChange={setTyped} others={users} clash={clash} />
      <Notices
        items={[
          noRename !== null && { tone: 'warning', title: noRename },
          ...policyNotices(policy),
          gainNotice(consent, isInherited),
        ]}
      />
      <PolicyChoice change="rename" state={policy} />
      {consent.shownAgainst && (
        <AccessEffects change={shown} situation={consent.shownAgainst} serverId={serverId} />
      )}
      <PolicyPlaces title={t.users.inherited} places={inherited} />
      <PolicyPlaces title={t.users.inPolicy(places.length)} places={places} />
      {abilities.renameLags && (
        <Text variant="caption" tone="faint">
          {t.users.renameLags}
        </Text>
      )}
    </ChangeForm>
  );
}
