import { router } from 'expo-router';
import { changeKey } from '@/services/changes/kinds';
import type { Change } from '@/types/change';

export const openChange = (serverId: string, change: Change): void =>
  router.push({ pathname: '/server/[serverId]/change', params: { serverId, change: changeKey(change) } });
