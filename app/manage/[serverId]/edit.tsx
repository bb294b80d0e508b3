import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ServerFormScreen } from '@/components/servers/ServerFormScreen';
import { NotFoundScreen } from '@/components/ui/Fallbacks';
import { useSavedServer } from '@/hooks/servers/useServer';

export default function EditServerRoute(): ReactElement {
  const server = useSavedServer(useLocalSearchParams<{ serverId: string }>().serverId);
  return server && !server.isDemo ? <ServerFormScreen serverId={server.id} /> : <NotFoundScreen />;
}
