import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { VersionDetails } from '@/components/policy/history/VersionDetails';
import { ServerScreen } from '@/components/servers/ServerScreen';
import { t } from '@/localization';

export default function VersionRoute(): ReactElement {
  const versionId = Number(useLocalSearchParams<{ versionId: string }>().versionId);
  return (
    <ServerScreen title={t.history.version}>{() => <VersionDetails versionId={versionId} />}</ServerScreen>
  );
}
