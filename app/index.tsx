import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { NoServers, UnreadableServers } from '@/components/servers/NoServers';
import { ServerList } from '@/components/servers/ServerList';
import { IconButton } from '@/components/ui/Button';
import { Header, Screen } from '@/components/ui/Screen';
import { useServerChecks } from '@/hooks/servers/useServerChecks';
import { t } from '@/localization';
import { useFollowed } from '@/stores/device/following';
import { savedServers } from '@/stores/servers/servers';

export default function ServersRoute(): ReactElement {
  const { state, servers } = useFollowed(savedServers, (all) => all);
  useServerChecks();
  const hasServers = servers.length > 0;
  return (
    <Screen>
      <Header isRoot title={t.servers.title}>
        <IconButton
          framed
          icon="settings-outline"
          label={t.settings.title}
          onPress={() => router.push('/settings')}
        />
        {hasServers && (
          <IconButton filled icon="add" label={t.action.add} onPress={() => router.push('/add')} />
        )}
      </Header>
      {state === 'unreadable' ? (
        <UnreadableServers />
      ) : hasServers ? (
        <ServerList servers={servers} />
      ) : (
        <NoServers />
      )}
    </Screen>
  );
}
