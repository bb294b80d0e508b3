import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { lastSeenText } from '@/components/nodes/NodeBadge';
import { Capped } from '@/components/ui/Capped';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import type { TailnetView } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { statusOf } from '@/services/nodes/status';
import type { TailnetNode } from '@/types/tailnet';

const FIRST_LINES = 25;

function Line({ node, view }: { node: TailnetNode; view: TailnetView }): ReactElement {
  const status = statusOf(node, view.now);
  const isOnline = status === 'online' && !view.isStale;
  return (
    <View style={styles.line}>
      <Text variant="label" style={styles.name}>
        {node.givenName}
      </Text>
      <Text variant="caption" tone={isOnline ? 'good' : 'faint'}>
        {isOnline ? t.nodes.status.online : lastSeenText(node, status, view)}
      </Text>
    </View>
  );
}

/** The nodes that a dialog is about, unless its title names the only one. */
export function NodeRoll({ nodes, view }: { nodes: TailnetNode[]; view: TailnetView }): ReactElement | null {
  if (nodes.length === 1) return null;
  return (
    <Capped
      first={FIRST_LINES}
      items={nodes}
      renderItem={(node) => <Line key={node.id} node={node} view={view} />}
    />
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingVertical: space.sm,
  },
  name: { maxWidth: '100%' },
});
