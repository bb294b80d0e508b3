import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/constants/layout';
import { useServer, useTailnet } from '@/hooks/servers/useServer';
import { useSettled } from '@/hooks/ui/useSettled';
import { t } from '@/localization';
import { formatRecent } from '@/services/time';
import { noteSession, useSession } from '@/stores/servers/sessions';
import { AskForKeyContext } from './OpenServer';

/** A check that ends sooner is over before a banner could be read. */
const SLOW_CHECK_MS = 1500;

/** Says, on every screen of a server, why its data is old and its writes are off. */
export function ServerBanner(): ReactElement | null {
  const { id, status, release } = useServer();
  const { failure, changedFrom, isIdentified } = useSession(id);
  const isChecking = !isIdentified && !failure;
  const isSlow = useSettled(isChecking, SLOW_CHECK_MS, false) && isChecking;
  const view = useTailnet();
  const askForKey = use(AskForKeyContext);
  if (!failure && !isSlow && changedFrom === null) return null;

  const since = view && formatRecent(view.tailnet.fetchedAt, view.now);
  const isOffline = status === 'unreachable';
  return (
    <View style={styles.banners}>
      {isSlow && (
        <Notice
          tone="accent"
          icon="sync"
          title={t.server.writesOff.unknown}
          body={since && t.server.staleSince(since)}
        />
      )}
      {failure && status !== 'ok' && (
        <Notice
          tone={isOffline ? 'warning' : 'danger'}
          icon={isOffline ? 'cloud-offline' : undefined}
          title={isOffline && since ? t.server.offline(since) : failure.headline}
          body={[!isOffline && since && t.server.staleSince(since), t.server.writesOff[status]]
            .filter(Boolean)
            .join(' ')}
        >
          {status === 'unauthorized' && (
            <LinkButton icon="key-outline" label={t.serverDetails.replaceKey} onPress={askForKey} />
          )}
        </Notice>
      )}
      {changedFrom !== null && (
        <Notice
          tone="accent"
          icon="arrow-up-circle"
          title={t.server.changed(changedFrom, release.version)}
          body={t.server.changedHint}
        >
          <LinkButton label={t.action.dismiss} onPress={() => noteSession(id, { changedFrom: null })} />
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: space.sm, paddingHorizontal: space.edge, paddingBottom: space.sm },
});
