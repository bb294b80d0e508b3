import type { ReactElement } from 'react';
import { LinkButton } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Field';
import { Loading } from '@/components/ui/Hero';
import { Notice } from '@/components/ui/Notice';
import { Remark, SwitchRow } from '@/components/ui/Row';
import type { PolicyImpact } from '@/hooks/users/usePolicyImpact';
import { useRefresh } from '@/hooks/servers/useRefresh';
import { t } from '@/localization';
import { PolicyPlaces } from './PolicyPlaces';

const WORDS = {
  rename: {
    update: t.users.updatePolicy,
    leftBehind: t.users.renameLeftBehind,
    shared: `${t.users.sharedBody} ${t.users.sharedRename}`,
  },
  remove: {
    update: t.users.takeOutOfPolicy,
    leftBehind: t.users.removeLeftBehind,
    shared: t.users.sharedBody,
  },
};

export function PolicyPreview({
  change,
  state,
}: {
  change: keyof typeof WORDS;
  state: PolicyImpact;
}): ReactElement {
  const { impact, isAutomatic, updatePolicy, setUpdatePolicy, isAccepted, setAccepted } = state;
  const { refresh, isRefreshing } = useRefresh(true);
  if (!impact) return <Loading />;
  const { places, unknown, blocker, hazard, isShared, untouchedCount } = impact;
  const isFatal = hazard !== null;
  if (blocker !== null) return <Notice tone="danger" title={blocker} />;
  if (places.length === 0 && unknown === null) {
    return (
      <Section title={t.server.tabs.policy}>
        <Remark>{untouchedCount > 0 ? t.users.namedOtherwise(untouchedCount) : t.users.notInPolicy}</Remark>
      </Section>
    );
  }

  const words = WORDS[change];
  return (
    <>
      {isAutomatic ? (
        <Section title={t.server.tabs.policy}>
          <SwitchRow
            icon="shield-checkmark-outline"
            label={words.update}
            detail={hazard}
            isOn={updatePolicy}
            disabled={isFatal}
            onChange={setUpdatePolicy}
          />
        </Section>
      ) : (
        <Notice
          tone="warning"
          title={unknown === null ? t.users.byHandTitle : t.users.policyUnknown}
          body={unknown ?? t.users.byHandBody}
        >
          {!isFatal && (
            <Checkbox label={t.users.acceptByHand} isChecked={isAccepted} onChange={setAccepted} />
          )}
          <LinkButton icon="refresh" label={t.users.checkAgain} busy={isRefreshing} onPress={refresh} />
        </Notice>
      )}
      {!isAutomatic && isFatal && <Notice tone="danger" title={hazard} />}
      {isAutomatic && !updatePolicy && <Notice tone="warning" title={words.leftBehind} />}
      {isShared && <Notice tone="warning" title={t.users.sharedTitle} body={words.shared} />}
      <PolicyPlaces title={t.users.inPolicy(places.length)} places={places} marksLostRules={updatePolicy} />
    </>
  );
}
