import { useState, type ReactElement } from 'react';
import { ChangeForm } from '@/components/changes/ChangeForm';
import { changeInProgress } from '@/components/changes/ChangeProgress';
import { Hero } from '@/components/ui/Hero';
import { Notice } from '@/components/ui/Notice';
import { useLeaveGuard } from '@/hooks/ui/useLeaveGuard';
import { usePolicyImpact } from '@/hooks/users/usePolicyImpact';
import { useAbilities, type TailnetView } from '@/hooks/servers/useServer';
import { useSituation } from '@/hooks/changes/useSituation';
import { useChange } from '@/hooks/changes/useChange';
import { useHeldBack } from '@/hooks/changes/useUnfinished';
import { t } from '@/localization';
import { cleanTyped } from '@/services/typedText';
import { hostClash, inheritedPlaces } from '@/services/users/impact';
import { isOidc, userNameProblem } from '@/services/users/names';
import type { RenameUser } from '@/types/change';
import type { TailnetUser } from '@/types/tailnet';
import { NameField } from './NameField';
import { InheritedAccess } from './PolicyPlaces';
import { PolicyPreview } from './PolicyPreview';

export function RenameUserForm({ user, view }: { user: TailnetUser; view: TailnetView }): ReactElement {
  const abilities = useAbilities();
  const known = useSituation(view);
  const policy = usePolicyImpact('rename', user, known);
  const run = useChange();
  const [typed, setTyped] = useState('');
  // Consent is to one name's access, and does not carry over to another.
  const [consentedTo, setConsentedTo] = useState<string | null>(null);
  const guard = useLeaveGuard(changeInProgress(run) === null && typed !== '');

  const newName = cleanTyped(typed);
  const { users } = view.tailnet;
  const sharedWith = users.filter(({ id, name }) => id !== user.id && name === user.name).map(({ id }) => id);
  const change: RenameUser = { kind: 'rename', user, newName, sharedWith, updatePolicy: policy.updatePolicy };
  const noRename = useHeldBack(change) ?? (isOidc(user) ? t.users.oidcRename : null);
  const clash = known.situation && hostClash(newName, known.situation);
  const isValid = userNameProblem(newName, users, abilities) === null && !clash;
  const inherited =
    known.situation && isValid ? inheritedPlaces({ name: newName }, user, known.situation) : [];
  const consent = {
    isGiven: consentedTo === newName,
    onChange: (isGiven: boolean) => setConsentedTo(isGiven ? newName : null),
  };
  const isReady =
    isValid && noRename === null && policy.mayProceed && (inherited.length === 0 || consent.isGiven);

  const rename = (): void => run.start(change, { previewed: known.previewed, onDone: guard.close });

  return (
    <ChangeForm
      run={run}
      view={view}
      guard={guard}
      onFinished={guard.close}
      submit={{ label: t.action.rename, disabled: !isReady, onPress: rename }}
    >
      <Hero
        icon="create"
        title={t.users.renameHeading(view.directory.labelOf(user))}
        hint={t.users.renameHint}
      />
      {noRename !== null && <Notice tone="warning" title={noRename} />}
      <NameField value={typed} onChange={setTyped} others={users} clash={clash} />
      <InheritedAccess places={inherited} consent={consent} />
      <PolicyPreview change="rename" state={policy} />
      {abilities.renameLags && <Notice tone="accent" title={t.users.renameLags} />}
    </ChangeForm>
  );
}
