import { create } from 'zustand';
import type { NodeSort } from '@/services/nodes/listing';
import type { NodeFilter } from '@/services/nodes/status';

/** What a server's Nodes tab shows. Other screens set it before they open that tab. */
export interface NodeView {
  filter: NodeFilter;
  ownerId: string | null;
  tag: string | null;
  query: string;
  sort: NodeSort;
  /** Counts the times that another screen has set it, each of which empties the search field. */
  visit: number;
}

const EVERYTHING = { filter: 'all', ownerId: null, tag: null, query: '' } as const;
const AT_FIRST: NodeView = { ...EVERYTHING, sort: 'oldest', visit: 0 };

const useNodeViews = create<Record<string, NodeView>>(() => ({}));

const viewOf = (serverId: string): NodeView => useNodeViews.getState()[serverId] ?? AT_FIRST;

export const useNodeView = (serverId: string): NodeView =>
  useNodeViews((views) => views[serverId] ?? AT_FIRST);

export const changeNodeView = (serverId: string, patch: Partial<NodeView>): void =>
  useNodeViews.setState({ [serverId]: { ...viewOf(serverId), ...patch } });

/** Whatever `view` leaves out is cleared, but for the order. */
export const showNodes = (serverId: string, view: Partial<NodeView>): void =>
  changeNodeView(serverId, { ...EVERYTHING, ...view, visit: viewOf(serverId).visit + 1 });
