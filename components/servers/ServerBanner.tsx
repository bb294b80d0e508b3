import { useSegments } from 'expo-router';
import { use, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/constants/layout';
import { useRefresh } from '@/hooks/servers/useRefresh';
import { useServerField, useServerId, useTailnet } from '@/hooks/servers/useServer';
import { useNow } from '@/hooks/ui/useNow';
import { useSettled } from '@/hooks/ui/useSettled';
import { t } from '@/localization';
import type { Diagnosis } from '@/services/connection/diagnosis';
import { formatRecent, isStale } from '@/services/time';
import { useSession } from '@/stores/servers/sessions';
import { AskForKeyContext } from './OpenServer';
import { UpgradeNotice } from './UpgradeNotice';

/** A check that ends sooner is over before a banner could be read. */
const SLOW_CHECK_MS = 1500;

/** On a shorter screen, or with larger text, the whole notice would leave little room for what is beneath it. */
const ROOMY_HEIGHT = 660;

interface DataAge {
  /** When what the screen shows was read, or null if it shows nothing. */
  since: string | null;
  policyRemark: string | null;
}

/** The policy is read apart from the nodes and users, and can be older. */
function useDataAge(): DataAge {
  const policyReadAt = useServerField('policyReadAt');
  const fetchedAt = useTailnet()?.tailnet.fetchedAt;
  const now = useNow(null);
  const isOnPolicy = useSegments().at(-1) === 'policy';
  const policySince = policyReadAt === null ? null : formatRecent(policyReadAt, now);
  if (fetchedAt === undefined) return { since: null, policyRemark: null };
  if (isOnPolicy) return { since: policySince ?? t.server.earlierVisit, policyRemark: null };
  const isPolicyOlder = policyReadAt !== null && isStale(policyReadAt, fetchedAt);
  return {
    since: formatRecent(fetchedAt, now),
    policyRemark: isPolicyOlder && policySince ? t.server.policySince(policySince) : null,
  };
}

const sentences = (...parts: (string | false | null)[]): string => parts.filter(Boolean).join(' ');

function SlowCheckNotice(): ReactElement {
  const { since, policyRemark } = useDataAge();
  const body = sentences(since && t.server.staleSince(since), policyRemark);
  return <Notice tone="accent" icon="sync" title={t.server.writesOff.unknown} body={body} />;
}

function FailureNotice({ failure: { cause, headline, step } }: { failure: Diagnosis }): ReactElement {
  const status = useServerField('status');
  const { since, policyRemark } = useDataAge();
  const { refresh, isRefreshing } = useRefresh();
  const askForKey = use(AskForKeyContext);
  const { height, fontScale } = useWindowDimensions();
  const [isAskedWhy, setAskedWhy] = useState(false);
  const showsCause = isAskedWhy || height / fontScale >= ROOMY_HEIGHT;
  const isOffline = step === 'reach';
  const explanation = sentences(
    t.cause[cause].what,
    !isOffline && since && t.server.staleSince(since),
    policyRemark,
    status !== 'ok' && t.server.writesOff[status],
  );
  return (
    <Notice
      tone={isOffline ? 'warning' : 'danger'}
      icon={isOffline ? 'cloud-offline' : undefined}
      title={isOffline && since ? t.server.offline(since) : headline}
      body={showsCause ? explanation : null}
    >
      <ButtonRow>
        <Button kind="link" icon="refresh" label={t.server.tryNow} busy={isRefreshing} onPress={refresh} />
        {(status === 'unauthorized' || step === 'key') && (
          <Button kind="link" icon="key-outline" label={t.serverDetails.replaceKey} onPress={askForKey} />
        )}
        {!showsCause && <Button kind="link" label={t.server.why} onPress={() => setAskedWhy(true)} />}
      </ButtonRow>
    </Notice>
  );
}

/** Says, on every screen of a server, why its data is old and its writes are off. One thing at a time. */
export function ServerBanner(): ReactElement | null {
  const { failure, changedFrom, isIdentified } = useSession(useServerId());
  const isChecking = !isIdentified && !failure;
  const isSlow = useSettled(isChecking, SLOW_CHECK_MS, false) && isChecking;
  const notice =
    (failure && <FailureNotice failure={failure} />) ||
    (isSlow && <SlowCheckNotice />) ||
    (changedFrom && <UpgradeNotice from={changedFrom} />);
  return notice && <View style={styles.banner}>{notice}</View>;
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.edge, paddingBottom: space.sm },
});
