import type { ReactElement } from 'react';
import { EmptyState, NoMatches } from '@/components/ui/Hero';
import { List } from '@/components/ui/List';
import { Choice, Choices } from '@/components/ui/Pill';
import { Pinned } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useRefresh } from '@/hooks/servers/useRefresh';
import { useServer, type TailnetView } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { NODE_FILTERS, passesFilter, statusOf } from '@/services/nodes/status';
import { search } from '@/services/typedText';
import { changeNodeView, useNodeView, type NodeView } from '@/stores/nodes/nodeViews';
import { lastSeenText } from './NodeBadge';
import { NodeRow } from './NodeRow';

export function NodeList({ view }: { view: TailnetView }): ReactElement {
  const { tailnet, directory, now } = view;
  const { id } = useServer();
  const { filter, ownerId, query, visit } = useNodeView(id);
  const change = (patch: Partial<NodeView>): void => changeNodeView(id, patch);
  const pull = useRefresh();

  // The filter of a user who has since been deleted no longer applies.
  const owner = directory.user(ownerId);
  const scope = owner ? directory.nodesOf(owner) : tailnet.nodes;
  const filtered = scope.filter((node) => passesFilter(node, filter, now));
  const shown = search(filtered, query, directory.nodeSearchText);
  const ownerLabel = owner && t.nodes.ownedBy(directory.labelOf(owner));

  return (
    <>
      <Pinned>
        <SearchField
          key={visit}
          initial={query}
          onSearch={(text) => change({ query: text })}
          hint={t.nodes.searchHint}
        />
        <Choices
          scrolls
          label={t.nodes.filterLabel}
          options={NODE_FILTERS}
          labels={t.nodes.filters}
          chosen={filter}
          onChoose={(chosen) => change({ filter: chosen })}
          before={
            ownerLabel && (
              <Choice
                isChosen
                icon="close"
                label={ownerLabel}
                name={t.nodes.clearFilter(ownerLabel)}
                onPress={() => change({ ownerId: null })}
              />
            )
          }
        />
      </Pinned>
      <List
        items={shown}
        view={`${ownerId} ${filter} ${query}`}
        pull={pull}
        keyExtractor={(node) => node.id}
        empty={
          scope.length > 0 ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon="hardware-chip-outline"
              title={owner ? t.nodes.emptyForUser : t.nodes.empty}
              hint={t.nodes.emptyHint}
            />
          )
        }
        renderItem={(node) => {
          const status = statusOf(node, now);
          return (
            <NodeRow
              serverId={id}
              nodeId={node.id}
              name={node.givenName}
              owner={directory.ownerLabel(node)}
              address={node.ipAddresses[0]}
              status={status}
              lastSeen={lastSeenText(node, status, view)}
            />
          );
        }}
      />
    </>
  );
}
