import { useState, type ReactElement } from 'react';
import { Hero } from '@/components/ui/Hero';
import { Notice } from '@/components/ui/Notice';
import { useLeaveGuard } from '@/hooks/ui/useLeaveGuard';
import { usePolicyImpact } from '@/hooks/users/usePolicyImpact';
import { useAbilities, type TailnetView } from '@/hooks/servers/useServer';
import { useSituation } from '@/hooks/users/useSituation';
import { useUserChange } from '@/hooks/changes/useUserChange';
import { useUserLimits } from '@/hooks/users/useUserLimits';
import { t } from '@/localization';
import { cleanTyped } from '@/services/typedText';
import { inheritedPlaces } from '@/services/users/impact';
import { userNameProblem } from '@/services/users/names';
import { showToast } from '@/stores/device/toast';
import type { TailnetUser } from '@/types/tailnet';
import { ChangeForm } from './ChangeForm';
import { NameField } from './NameField';
import { InheritedAccess } from './PolicyPlaces';
import { PolicyPreview } from './PolicyPreview';

export function RenameUserForm({ user, view }: { user: TailnetUser; view: TailnetView }): ReactElement {
  const abilities = useAbilities();
  const { noRename } = useUserLimits(user);
  const known = useSituation(view);
  const policy = usePolicyImpact('rename', user, known);
  const run = useUserChange();
  const [typed, setTyped] = useState('');
  // Consent is to one name's access, and does not carry over to another.
  const [consentedTo, setConsentedTo] = useState<string | null>(null);
  const guard = useLeaveGuard(run.change === null && typed !== '');

  const newName = cleanTyped(typed);
  const { users } = view.tailnet;
  const isValid = userNameProblem(newName, users, abilities) === null;
  const inherited =
    known.situation && isValid ? inheritedPlaces({ name: newName }, user, known.situation) : [];
  const consent = {
    isGiven: consentedTo === newName,
    onChange: (isGiven: boolean) => setConsentedTo(isGiven ? newName : null),
  };
  const isReady =
    isValid && noRename === null && policy.mayProceed && (inherited.length === 0 || consent.isGiven);

  const rename = async (): Promise<void> => {
    const sharedWith = users
      .filter(({ id, name }) => id !== user.id && name === user.name)
      .map(({ id }) => id);
    const change = { kind: 'rename' as const, user, newName, sharedWith, updatePolicy: policy.updatePolicy };
    const outcome = await run.start(change, { isNew: true, previewed: known.previewed });
    if (outcome !== 'done' && outcome !== 'parked') return;
    showToast(t.change.renamed(newName));
    guard.close();
  };

  return (
    <ChangeForm
      run={run}
      guard={guard}
      onFinished={guard.close}
      submit={{ label: t.action.rename, disabled: !isReady, onPress: () => void rename() }}
    >
      <Hero
        icon="create"
        title={t.users.renameHeading(view.directory.labelOf(user))}
        hint={t.users.renameHint}
      />
      {noRename !== null && <Notice tone="warning" title={noRename} />}
      <NameField value={typed} onChange={setTyped} others={users} />
      <InheritedAccess places={inherited} consent={consent} />
      {abilities.renameLags && !!policy.impact?.places.length && (
        <Notice tone="accent" title={policy.updatePolicy ? t.users.renameLags : t.users.renameLagsByHand} />
      )}
      <PolicyPreview change="rename" state={policy} />
    </ChangeForm>
  );
}
