import { create } from 'zustand';
import type { NodeFilter } from '@/services/nodes/status';

/** What a server's Nodes tab shows. Other screens set it before they open that tab. */
export interface NodeView {
  filter: NodeFilter;
  ownerId: string | null;
  query: string;
}

const EVERYTHING: NodeView = { filter: 'all', ownerId: null, query: '' };

const useNodeViews = create<Record<string, NodeView>>(() => ({}));

export const useNodeView = (serverId: string): NodeView =>
  useNodeViews((views) => views[serverId] ?? EVERYTHING);

/** Whatever `view` leaves out is cleared. */
export const showNodes = (serverId: string, view: Partial<NodeView>): void =>
  useNodeViews.setState({ [serverId]: { ...EVERYTHING, ...view } });
