import { router } from 'expo-router';

export const openHistory = (serverId: string): void => router.push(`/server/${serverId}/history`);

export const openVersion = (serverId: string, versionId: number): void =>
  router.push(`/server/${serverId}/history/${versionId}`);
