import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCardStyle } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/layout';
import type { NodeStatus } from '@/types/tailnet';
import { NodeBadge } from './NodeBadge';

/** Plain values only, so that a refresh redraws just the rows that it changes. */
interface NodeRowProps {
  serverId: string;
  nodeId: string;
  name: string;
  owner: string;
  address: string | undefined;
  status: NodeStatus;
  lastSeen: string;
}

export const NodeRow = memo(function NodeRow({
  serverId,
  nodeId,
  name,
  owner,
  address,
  status,
  lastSeen,
}: NodeRowProps): ReactElement {
  return (
    <Touchable
      testID="node-row"
      onPress={() => router.push(`/server/${serverId}/node/${nodeId}`)}
      style={[useCardStyle(), styles.row]}
    >
      <View style={styles.main}>
        <Text variant="name" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" tone="quiet" numberOfLines={1}>
          {owner}
        </Text>
        <Text variant="mono" tone="faint" numberOfLines={1}>
          {address}
        </Text>
      </View>
      <View style={styles.side}>
        <NodeBadge status={status} />
        <Text variant="caption" tone="faint" numberOfLines={1}>
          {lastSeen}
        </Text>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.gap, paddingVertical: space.md },
  main: { flex: 1, gap: 2 },
  side: { maxWidth: '50%', alignItems: 'flex-end', justifyContent: 'space-between' },
});
