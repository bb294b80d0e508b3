import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/constants/layout';
import { useServer, useTailnet } from '@/hooks/useServer';
import { t } from '@/localization';
import { formatRecent } from '@/services/time';
import { noteSession, useSession } from '@/stores/sessions';
import { AskForKeyContext } from './OpenServer';

/** Says, on every screen of a server, why its data is old and its writes are off. */
export function ServerBanner(): ReactElement | null {
  const { id, status, release } = useServer();
  const { failure, changedFrom } = useSession(id);
  const view = useTailnet();
  const askForKey = use(AskForKeyContext);
  if (!failure && changedFrom === null) return null;

  const since = view && formatRecent(view.tailnet.fetchedAt, view.now);
  const isOffline = status === 'unreachable';
  return (
    <View style={styles.banners}>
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
            <ButtonRow>
              <Button kind="link" icon="key-outline" label={t.serverDetails.replaceKey} onPress={askForKey} />
            </ButtonRow>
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
          <ButtonRow>
            <Button
              kind="link"
              label={t.action.dismiss}
              onPress={() => noteSession(id, { changedFrom: null })}
            />
          </ButtonRow>
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: space.sm, paddingHorizontal: space.edge, paddingBottom: space.sm },
});
