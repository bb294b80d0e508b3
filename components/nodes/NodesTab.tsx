import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChangeFailure } from '@/components/changes/ChangeFailure';
import { ChangeProgress } from '@/components/changes/ChangeProgress';
import { UnfinishedChanges } from '@/components/changes/UnfinishedChanges';
import { Button, LinkButton } from '@/components/ui/Button';
import { Pinned } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { space } from '@/constants/layout';
import { changeInProgress, useChange } from '@/hooks/changes/useChange';
import { useListedNodes } from '@/hooks/nodes/useListedNodes';
import { useSelection } from '@/hooks/nodes/useSelection';
import { useServerId, type TailnetView } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { nodesOf } from '@/services/changes/kinds';
import { changeNodeView, useNodeView } from '@/stores/nodes/nodeViews';
import type { Change } from '@/types/change';
import { NodeFilters } from './NodeFilters';
import { NodeList } from './NodeList';
import { SelectionBar } from './SelectionBar';

const isAboutNodes = (change: Change): boolean => nodesOf(change).length > 0;

export function NodesTab({ view }: { view: TailnetView }): ReactElement {
  const { tailnet, directory } = view;
  const id = useServerId();
  const nodeView = useNodeView(id);
  const { filter, ownerId, tag, query, sort, visit } = nodeView;
  const listed = useListedNodes(view, nodeView);
  const selection = useSelection();
  const run = useChange();

  const showList = (): void => {
    run.reset();
    selection.end();
  };
  // Another screen has sent the admin here, to see a list.
  const onVisit = useEffectEvent(showList);
  useEffect(() => onVisit(), [visit]);

  const change = changeInProgress(run);
  if (change) {
    return (
      <>
        <Pinned hidden={run.last?.result?.outcome === 'done'}>
          <LinkButton icon="arrow-back" label={t.nodes.selection.backToList} onPress={showList} />
        </Pinned>
        <ChangeProgress overTabs change={change} view={view} run={run} onClose={showList} />
      </>
    );
  }

  const owner = directory.user(ownerId);
  return (
    <>
      <Pinned>
        <UnfinishedChanges about={isAboutNodes} />
        <View style={styles.tools}>
          <View style={styles.search}>
            <SearchField
              key={visit}
              initial={query}
              onSearch={(text) => changeNodeView(id, { query: text })}
              prepare={() => tailnet.nodes.forEach(directory.nodeSearchText)}
              hint={t.nodes.searchHint}
            />
          </View>
          {selection.isOn ? (
            <Button kind="link" label={t.action.cancel} onPress={showList} />
          ) : (
            <Button
              kind="link"
              label={t.nodes.selection.start}
              disabled={tailnet.nodes.length === 0}
              onPress={() => selection.set([])}
            />
          )}
        </View>
        <NodeFilters
          serverId={id}
          nodes={tailnet.nodes}
          owner={owner && directory.labelOf(owner)}
          filter={filter}
          tag={tag}
          sort={sort}
        />
        <ChangeFailure run={run} />
      </Pinned>
      <NodeList nodes={listed} nodeView={nodeView} view={view} selection={selection} />
      {selection.isOn && <SelectionBar selection={selection} listed={listed} view={view} run={run} />}
    </>
  );
}

const styles = StyleSheet.create({ tools: { flexDirection: 'row', gap: space.md }, search: { flex: 1 } });
