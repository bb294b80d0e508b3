import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openUser } from '@/components/links';
import { Section } from '@/components/ui/Card';
import { Wrap } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useServerId, type TailnetView } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { marksOf } from '@/services/nodes/marks';
import { statusOf } from '@/services/nodes/status';
import type { TailnetNode } from '@/types/tailnet';
import { returnToNodes } from './links';
import { lastSeenText, NodeBadge } from './NodeBadge';
import { NodeMarks } from './NodeMarks';

/** How a node is, and whose. */
export function NodeSummary({ node, view }: { node: TailnetNode; view: TailnetView }): ReactElement {
  const { tailnet, directory, now } = view;
  const id = useServerId();
  const status = statusOf(node, now);
  const marks = marksOf(node, now);
  const owner = directory.user(node.userId);
  const seen = lastSeenText(node, status, view);
  return (
    <Section>
      <View style={styles.status}>
        <Wrap>
          <NodeBadge status={status} />
          <Text variant="caption" tone="quiet" style={styles.seen}>
            {status === 'online' || node.lastSeen === null ? seen : t.routes.seen(seen)}
          </Text>
          <Text variant="mono" tone="quiet" selectable>
            {node.ipAddresses[0]}
          </Text>
        </Wrap>
        <NodeMarks {...marks} />
        {(status === 'expired' || marks.expiring !== undefined) && (
          <Text variant="caption" tone="faint">
            {t.nodes.renewHint}
          </Text>
        )}
      </View>
      <Row
        icon="person-outline"
        label={t.nodes.owner}
        value={directory.ownerLabel(node)}
        onPress={owner && (() => openUser(id, owner.id))}
      />
      {node.tags.map((tag) => (
        <Row
          key={tag}
          icon="pricetag-outline"
          tone="tag"
          label={tag}
          detail={t.nodes.count(tailnet.nodes.filter(({ tags }) => tags.includes(tag)).length)}
          onPress={() => returnToNodes(id, { tag })}
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  status: { gap: space.sm, paddingVertical: space.gap },
  seen: { flexGrow: 1 },
});
