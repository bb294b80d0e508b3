import { router } from 'expo-router';

/** Without a draft, both show the saved policy's problems. */
export const openProblems = (serverId: string, of: 'draft' | 'saved' = 'draft'): void =>
  router.push({ pathname: '/server/[serverId]/problems', params: { serverId, of } });
