import { router } from 'expo-router';
import { showNodes, type NodeView } from '@/stores/nodes/nodeViews';

/** From another tab. */
export function openNodes(serverId: string, view: Partial<NodeView>): void {
  showNodes(serverId, view);
  router.navigate(`/server/${serverId}/nodes`);
}

/** From a screen above the tabs, which it closes. */
export function returnToNodes(serverId: string, view: Partial<NodeView>): void {
  showNodes(serverId, view);
  router.dismissTo(`/server/${serverId}/nodes`);
}
