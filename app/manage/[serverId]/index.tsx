import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ServerDetails } from '@/components/servers/ServerDetails';
import { NotFoundScreen } from '@/components/ui/Fallbacks';
import { useSavedServer } from '@/hooks/servers/useServer';

export default function ServerDetailsRoute(): ReactElement {
  const server = useSavedServer(useLocalSearchParams<{ serverId: string }>().serverId);
  return server ? <ServerDetails server={server} /> : <NotFoundScreen />;
}
