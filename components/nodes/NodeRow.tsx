import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCardStyle } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/layout';
import { usePalette } from '@/hooks/ui/usePalette';
import type { Marks } from '@/services/nodes/marks';
import type { NodeStatus } from '@/types/tailnet';
import { NodeBadge } from './NodeBadge';
import { NodeMarks } from './NodeMarks';

/** Plain values only, so that a refresh redraws just the rows that it changes. */
interface NodeRowProps extends Marks {
  nodeId: string;
  machineKey: string;
  name: string;
  /** Null for a node that belongs to its tags. */
  owner: string | null;
  tags: string;
  address: string | undefined;
  status: NodeStatus;
  lastSeen: string;
  /** Undefined unless nodes are being selected. */
  isSelected: boolean | undefined;
  onOpen: (nodeId: string) => void;
  onToggle: (node: { id: string; machineKey: string }) => void;
}

export const NodeRow = memo(function NodeRow({
  nodeId,
  machineKey,
  name,
  owner,
  tags,
  address,
  status,
  lastSeen,
  isSelected,
  onOpen,
  onToggle,
  ...marks
}: NodeRowProps): ReactElement {
  const { accent } = usePalette();
  const isSelecting = isSelected !== undefined;
  const toggle = (): void => onToggle({ id: nodeId, machineKey });
  return (
    <Touchable
      testID="node-row"
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      onPress={isSelecting ? toggle : () => onOpen(nodeId)}
      onLongPress={toggle}
      style={[useCardStyle(), styles.row, isSelected && { borderColor: accent }]}
    >
      {isSelecting && (
        <Icon
          name={isSelected ? 'checkbox' : 'square-outline'}
          tone={isSelected ? 'accent' : 'quiet'}
          size={22}
        />
      )}
      <View style={styles.main}>
        <Text variant="name" numberOfLines={3} style={styles.name}>
          {name}
        </Text>
        {owner !== null && (
          <Text variant="caption" tone="quiet" numberOfLines={1}>
            {owner}
          </Text>
        )}
        {tags !== '' && (
          <Text variant="caption" tone="tag" numberOfLines={1}>
            {tags}
          </Text>
        )}
        <Text variant="mono" tone="faint" style={styles.address}>
          {address}
        </Text>
      </View>
      <View style={styles.side}>
        <NodeBadge status={status} />
        <Text variant="caption" tone="faint" style={styles.lastSeen}>
          {lastSeen}
        </Text>
      </View>
      <NodeMarks {...marks} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm + 2,
    rowGap: 2,
    paddingHorizontal: space.gap,
    paddingVertical: space.sm + 1,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: 2,
  },
  name: { width: '100%' },
  address: { maxWidth: '100%' },
  lastSeen: { textAlign: 'right' },
  side: { maxWidth: '45%', alignItems: 'flex-end', gap: 2 },
});
