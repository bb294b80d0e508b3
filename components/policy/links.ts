import { router } from 'expo-router';
import type { Definition } from '@/types/policy';

export const openRule = (serverId: string, index?: number): void =>
  router.push({ pathname: '/server/[serverId]/rule', params: { serverId, index } });

export const openDefinition = (serverId: string, { section, name }: Definition): void =>
  router.push({ pathname: '/server/[serverId]/definition', params: { serverId, section, name } });
