import { memo, useState, type ReactElement } from 'react';
import { PickerSheet, type PickerOption } from '@/components/ui/PickerSheet';
import { Choice, Choices } from '@/components/ui/Pill';
import { t } from '@/localization';
import { NODE_SORTS, tagCounts, type NodeSort } from '@/services/nodes/listing';
import { NODE_FILTERS } from '@/services/nodes/status';
import { changeNodeView, type NodeView } from '@/stores/nodes/nodeViews';
import type { TailnetNode } from '@/types/tailnet';

interface NodeFiltersProps extends Pick<NodeView, 'filter' | 'tag' | 'sort'> {
  serverId: string;
  nodes: TailnetNode[];
  /** The user whose nodes alone are listed. */
  owner: string | undefined;
}

const WITH_TAG = [...NODE_FILTERS, 'tag'] as const;

const tagOptions = (nodes: TailnetNode[]): PickerOption[] =>
  tagCounts(nodes).map(([tag, count]) => ({
    value: tag,
    label: tag,
    detail: t.nodes.count(count),
    icon: 'pricetag-outline',
    tone: 'tag',
  }));

const sortOptions = (chosen: NodeSort): PickerOption[] =>
  NODE_SORTS.map((sort) => ({
    value: sort,
    label: t.nodes.sorts[sort],
    icon: sort === chosen ? 'radio-button-on' : 'radio-button-off',
  }));

function Narrowing({ label, onClear }: { label: string; onClear: () => void }): ReactElement {
  return <Choice isChosen icon="close" label={label} name={t.nodes.clearFilter(label)} onPress={onClear} />;
}

/** The row of pills above the nodes. It takes no search text, so that a keystroke does not redraw it. */
export const NodeFilters = memo(function NodeFilters({
  serverId,
  nodes,
  owner,
  filter,
  tag,
  sort,
}: NodeFiltersProps): ReactElement {
  const [picking, setPicking] = useState<'sort' | 'tag' | null>(null);
  const change = (patch: Partial<NodeView>): void => changeNodeView(serverId, patch);
  const close = (): void => setPicking(null);
  return (
    <>
      <Choices
        // Scrolls back from the row's end, where a tag is picked.
        key={tag}
        scrolls
        label={t.nodes.filterLabel}
        options={nodes.some(({ tags }) => tags.length > 0) ? WITH_TAG : NODE_FILTERS}
        labels={t.nodes.filters}
        chosen={filter}
        onChoose={(option) => (option === 'tag' ? setPicking('tag') : change({ filter: option }))}
        before={
          <>
            {owner !== undefined && (
              <Narrowing label={t.nodes.ownedBy(owner)} onClear={() => change({ ownerId: null })} />
            )}
            {tag !== null && <Narrowing label={tag} onClear={() => change({ tag: null })} />}
            <Choice
              isChosen={false}
              icon="swap-vertical"
              label={t.nodes.sorts[sort]}
              name={t.nodes.sortedBy(t.nodes.sorts[sort])}
              onPress={() => setPicking('sort')}
            />
          </>
        }
      />
      {picking === 'sort' && (
        <PickerSheet
          title={t.nodes.sortBy}
          options={sortOptions(sort)}
          onPick={(value) => change({ sort: value as NodeSort })}
          onClose={close}
        />
      )}
      {picking === 'tag' && (
        <PickerSheet
          title={t.nodes.pickTag}
          options={tagOptions(nodes)}
          onPick={(value) => change({ tag: value })}
          onClose={close}
        />
      )}
    </>
  );
});
