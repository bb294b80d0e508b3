import { useCallback, type ReactElement } from 'react';
import { openNode } from '@/components/links';
import { EmptyState, NoMatches } from '@/components/ui/Hero';
import { List } from '@/components/ui/List';
import type { Selection } from '@/hooks/nodes/useSelection';
import { useRefresh } from '@/hooks/servers/useRefresh';
import { useServerId, type TailnetView } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { marksOf } from '@/services/nodes/marks';
import { statusOf } from '@/services/nodes/status';
import type { NodeView } from '@/stores/nodes/nodeViews';
import type { TailnetNode } from '@/types/tailnet';
import { lastSeenText } from './NodeBadge';
import { NodeRow } from './NodeRow';

interface NodeListProps {
  nodes: TailnetNode[];
  nodeView: NodeView;
  view: TailnetView;
  selection: Selection;
}

function NoNodes({ ownerId, view }: { ownerId: string | null; view: TailnetView }): ReactElement {
  const owner = view.directory.user(ownerId);
  const scope = owner ? view.directory.nodesOf(owner) : view.tailnet.nodes;
  if (scope.length > 0) return <NoMatches />;
  return (
    <EmptyState
      icon="hardware-chip-outline"
      title={owner ? t.nodes.emptyForUser : t.nodes.empty}
      hint={t.nodes.emptyHint}
    />
  );
}

export function NodeList({ nodes, nodeView, view, selection }: NodeListProps): ReactElement {
  const { directory, now } = view;
  const { filter, ownerId, tag, query, sort } = nodeView;
  const id = useServerId();
  const pull = useRefresh();
  const open = useCallback((nodeId: string) => openNode(id, nodeId), [id]);
  return (
    <List
      items={nodes}
      view={`${ownerId} ${tag} ${filter} ${sort} ${query}`}
      pull={pull}
      keyExtractor={(node) => node.id}
      empty={<NoNodes ownerId={ownerId} view={view} />}
      renderItem={(node) => {
        const status = statusOf(node, now);
        return (
          <NodeRow
            nodeId={node.id}
            machineKey={node.machineKey}
            name={node.givenName}
            owner={node.userId === null && node.tags.length > 0 ? null : directory.ownerLabel(node)}
            tags={node.tags.join(', ')}
            address={node.ipAddresses[0]}
            status={status}
            lastSeen={lastSeenText(node, status, view)}
            {...marksOf(node, now, sort)}
            isSelected={selection.isOn ? selection.has(node) : undefined}
            onOpen={open}
            onToggle={selection.toggle}
          />
        );
      }}
    />
  );
}
