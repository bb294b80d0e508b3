import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { OpenServer } from '@/components/servers/OpenServer';
import { NotFoundScreen } from '@/components/ui/Fallbacks';
import { ScreenStack } from '@/components/ui/Scene';
import { useSavedServer } from '@/hooks/servers/useServer';

export const unstable_settings = { anchor: '(tabs)' };

export default function ServerLayout(): ReactElement {
  const server = useSavedServer(useLocalSearchParams<{ serverId: string }>().serverId);
  if (!server) return <NotFoundScreen />;
  return (
    <OpenServer key={server.id} server={server}>
      <ScreenStack />
    </OpenServer>
  );
}
