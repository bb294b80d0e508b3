import { router } from 'expo-router';
import { openChange } from '@/components/changes/links';
import { openNode } from '@/components/links';
import { openProblems } from '@/components/policy/problems/links';
import { openRoutes } from '@/components/routes/links';
import type { Concern, ConcernKind } from '@/services/overview/concerns';
import { showAllUsers } from '@/stores/users/userViews';

export const openConcerns = (serverId: string, show: ConcernKind | 'muted'): void =>
  router.push({ pathname: '/server/[serverId]/attention', params: { serverId, show } });

export const openServerDetails = (serverId: string): void => router.push(`/manage/${serverId}`);

export function openUsers(serverId: string): void {
  showAllUsers(serverId);
  router.navigate(`/server/${serverId}/users`);
}

/** Goes to where it is mended. */
export function openConcern(serverId: string, concern: Concern): void {
  switch (concern.kind) {
    case 'routeDown':
    case 'lastRouter':
      return openRoutes(serverId, concern.entry.key);
    case 'taggedOffline':
    case 'expiring':
    case 'pending':
      return openNode(serverId, concern.node.id);
    case 'comeback':
      return openNode(serverId, concern.comeback.node.id);
    case 'policyFindings':
      return openProblems(serverId, 'saved');
    case 'policyDoubt':
    case 'policyUnreadable':
      return router.navigate(`/server/${serverId}/policy`);
    case 'unfinished':
      return openChange(serverId, concern.change);
    case 'journalUnreadable':
      return openUsers(serverId);
    case 'apiKey':
      return openServerDetails(serverId);
  }
}
