import { router, useSegments } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { PickerSheet, type PickerOption } from '@/components/ui/PickerSheet';
import { Header } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/layout';
import { useRefresh } from '@/hooks/servers/useRefresh';
import { useServerField, useServerId } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { withoutScheme } from '@/services/connection/address';
import { useFollowed } from '@/stores/device/following';
import { savedServers } from '@/stores/servers/servers';
import { STATUS_TONE } from './ServerPills';

const TABS_WITH_POLICY = ['overview', 'policy'];

function RefreshButton(): ReactElement {
  const { refresh, isRefreshing } = useRefresh(TABS_WITH_POLICY.includes(useSegments().at(-1) ?? ''));
  return <IconButton framed icon="refresh" label={t.action.refresh} busy={isRefreshing} onPress={refresh} />;
}

function switchTo(serverId: string): void {
  router.dismissTo('/');
  router.push(`/server/${serverId}/overview`);
}

function OtherServers({ onClose }: { onClose: () => void }): ReactElement {
  const id = useServerId();
  const options = useFollowed(savedServers, ({ servers }) => servers)
    .filter((server) => server.id !== id)
    .map((other): PickerOption => ({
      value: other.id,
      label: other.label,
      detail: `${withoutScheme(other.baseUrl)} · ${t.server.status[other.status]}`,
      icon: 'server',
      tone: STATUS_TONE[other.status],
    }));
  return <PickerSheet title={t.servers.switch} options={options} onPick={switchTo} onClose={onClose} />;
}

export function ServerHeader(): ReactElement {
  const label = useServerField('label');
  const baseUrl = useServerField('baseUrl');
  const isDemo = useServerField('isDemo');
  const hasOthers = useFollowed(savedServers, ({ servers }) => servers.length > 1);
  const [isPicking, setPicking] = useState(false);

  const place = isDemo ? t.server.demoHost : withoutScheme(baseUrl);
  const name = (
    <>
      <View style={styles.line}>
        <Text variant="heading" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {hasOthers && <Icon name="chevron-down" size={16} />}
      </View>
      <Text variant="caption" tone={isDemo ? 'tag' : 'faint'} numberOfLines={1}>
        {place}
      </Text>
    </>
  );
  const title = hasOthers ? (
    <Touchable
      aria-label={t.servers.switchFrom(`${label} ${place}`)}
      onPress={() => setPicking(true)}
      style={styles.title}
    >
      {name}
    </Touchable>
  ) : (
    <View style={styles.title}>{name}</View>
  );

  return (
    <Header title={title} onBack={() => router.dismissTo('/')}>
      <RefreshButton />
      {isPicking && <OtherServers onClose={() => setPicking(false)} />}
    </Header>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { flexShrink: 1 },
});
