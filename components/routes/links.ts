import { router } from 'expo-router';

/** With `only`, the key of the one entry to show. */
export const openRoutes = (serverId: string, only?: string): void =>
  router.push({ pathname: '/server/[serverId]/routes', params: { serverId, only } });
