import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { CardVerdict } from '@/components/overview/CardVerdict';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/layout';
import { t } from '@/localization';
import { withoutScheme } from '@/services/connection/address';
import { isStale, timeAgo } from '@/services/time';
import type { Server } from '@/types/server';
import { ServerPills, STATUS_TONE } from './ServerPills';

interface ServerCardProps {
  server: Server;
  now: number;
  onDelete: (server: Server) => void;
}

export function ServerCard({ server, now, onDelete }: ServerCardProps): ReactElement {
  const { id, label, baseUrl, status, lastSyncAt, onlineCount, isDemo } = server;
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiped, setSwiped] = useState(false);
  const closing = (act: () => void) => (): void => {
    swipeable.current?.close();
    act();
  };
  const isCurrent = status === 'ok' && lastSyncAt !== null && !isStale(lastSyncAt, now);
  const facts = [
    onlineCount !== null && (isCurrent ? t.servers.onlineCount : t.servers.wereOnline)(onlineCount),
    lastSyncAt !== null && t.servers.synced(timeAgo(lastSyncAt, now)),
  ];

  // The actions are drawn only while swiped; the details screen has them for everyone else.
  const actions = (): ReactElement => (
    <View style={[styles.actions, { width: isDemo ? ACTION_WIDTH : ACTION_WIDTH * 2 }]}>
      {isSwiped && !isDemo && (
        <Button grows label={t.action.edit} onPress={closing(() => router.push(`/manage/${id}/edit`))} />
      )}
      {isSwiped && (
        <Button grows kind="danger" label={t.action.delete} onPress={closing(() => onDelete(server))} />
      )}
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      renderRightActions={actions}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
    >
      <Card padded={false} style={styles.card}>
        <Touchable
          onPress={() => (isSwiped ? undefined : router.push(`/server/${id}/overview`))}
          style={styles.main}
        >
          <View style={styles.top}>
            <IconTile name="server" tone={STATUS_TONE[status]} />
            <View style={styles.fill}>
              <Text variant="name" numberOfLines={2}>
                {label}
              </Text>
              <Text variant="caption" tone="quiet" numberOfLines={1}>
                {withoutScheme(baseUrl)}
              </Text>
            </View>
          </View>
          <ServerPills server={server} />
          <CardVerdict server={server} />
          <Text variant="caption" tone="faint">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </Touchable>
        <View style={styles.more}>
          <IconButton
            icon="ellipsis-horizontal"
            label={t.action.details(label)}
            onPress={() => router.push(`/manage/${id}`)}
          />
        </View>
      </Card>
    </ReanimatedSwipeable>
  );
}

const ACTION_WIDTH = 104;

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  main: { flex: 1, gap: space.sm + 2, padding: space.gap },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingRight: 36 },
  fill: { flex: 1 },
  more: { position: 'absolute', top: space.sm + 2, right: space.xs },
  actions: { flexDirection: 'row', gap: space.sm, paddingLeft: space.sm },
});
