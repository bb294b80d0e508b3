import { router } from 'expo-router';

export const openUser = (serverId: string, userId: string): void =>
  router.push(`/server/${serverId}/user/${userId}`);

export const openNode = (serverId: string, nodeId: string): void =>
  router.push(`/server/${serverId}/node/${nodeId}`);
