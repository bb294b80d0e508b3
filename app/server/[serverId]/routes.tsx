import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RouteList } from '@/components/routes/RouteList';
import { ServerScreen } from '@/components/servers/ServerScreen';
import { t } from '@/localization';

export default function RoutesRoute(): ReactElement {
  const { only } = useLocalSearchParams<{ only?: string }>();
  return (
    <ServerScreen title={t.routes.title}>{(view) => <RouteList only={only} view={view} />}</ServerScreen>
  );
}
