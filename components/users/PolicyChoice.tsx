import type { ReactElement } from 'react';
import { LinkButton } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Field';
import { Loading } from '@/components/ui/Hero';
import type { NoticeItem } from '@/components/ui/Notices';
import { Remark, SwitchRow } from '@/components/ui/Row';
import { useRefresh } from '@/hooks/servers/useRefresh';
import type { GainConsent } from '@/hooks/users/useGainConsent';
import type { PolicyImpact } from '@/hooks/users/usePolicyImpact';
import { t } from '@/localization';

const WORDS = {
  rename: { update: t.users.updatePolicy, leftBehind: t.users.renameLeftBehind },
  remove: { update: t.users.takeOutOfPolicy, leftBehind: t.users.removeLeftBehind },
};

interface PolicyChoiceProps {
  change: keyof typeof WORDS;
  state: PolicyImpact;
}

function ByHand({ state: { impact, isAccepted, setAccepted } }: { state: PolicyImpact }): ReactElement {
  const { refresh, isRefreshing } = useRefresh(true);
  return (
    <>
      {impact?.hazard === null && (
        <Checkbox label={t.users.acceptByHand} isChecked={isAccepted} onChange={setAccepted} />
      )}
      <LinkButton icon="refresh" label={t.users.checkAgain} busy={isRefreshing} onPress={refresh} />
    </>
  );
}

/** What the admin has to know about the policy before renaming or deleting a user. */
export function policyNotices(state: PolicyImpact): (NoticeItem | false)[] {
  const { impact, isAutomatic } = state;
  if (!impact) return [];
  const { places, unknown, blocker, hazard, isShared } = impact;
  if (blocker !== null) return [{ tone: 'danger', title: blocker }];
  if (places.length === 0 && unknown === null) return [];
  return [
    !isAutomatic && hazard !== null && { tone: 'danger', title: hazard },
    !isAutomatic && {
      tone: 'warning',
      title: unknown === null ? t.users.byHandTitle : t.users.policyUnknown,
      body: unknown ?? t.users.byHandBody,
      control: <ByHand state={state} />,
    },
    isShared && { tone: 'warning', title: t.users.sharedTitle, body: t.users.sharedBody },
  ];
}

export function gainNotice(consent: GainConsent, isInherited = false): NoticeItem | false {
  const { leak, isNeeded, isGiven, setGiven } = consent;
  if (leak !== null) return { tone: 'danger', title: leak };
  if (!isNeeded) return false;
  return {
    tone: 'warning',
    title: isInherited ? t.users.inheritsTitle : t.users.gainsTitle,
    control: <Checkbox label={t.users.acceptInherited} isChecked={isGiven} onChange={setGiven} />,
  };
}

/** Whether the app is to update the places that name the user. */
export function PolicyChoice({ change, state }: PolicyChoiceProps): ReactElement | null {
  const { impact, isAutomatic, updatePolicy, setUpdatePolicy } = state;
  if (!impact) return <Loading />;
  const { places, unknown, blocker, hazard, untouchedCount } = impact;
  if (blocker !== null || unknown !== null) return null;
  if (places.length === 0) {
    return (
      <Section title={t.server.tabs.policy}>
        <Remark>{untouchedCount > 0 ? t.users.namedOtherwise(untouchedCount) : t.users.notInPolicy}</Remark>
      </Section>
    );
  }
  if (!isAutomatic) return null;
  return (
    <Section title={t.server.tabs.policy}>
      <SwitchRow
        icon="shield-checkmark-outline"
        label={WORDS[change].update}
        detail={updatePolicy ? hazard && t.users.mustUpdate : WORDS[change].leftBehind}
        isOn={updatePolicy}
        disabled={hazard !== null}
        onChange={setUpdatePolicy}
      />
    </Section>
  );
}
