import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AccessCheck } from '@/components/access/AccessCheck';
import { ServerScreen } from '@/components/servers/ServerScreen';
import { t } from '@/localization';
import { readParty } from '@/services/access/questions/parties';

export default function AccessRoute(): ReactElement {
  const { from, to } = useLocalSearchParams<{ from?: string; to?: string }>();
  const given = { from: readParty(from), to: readParty(to) };
  return (
    <ServerScreen title={t.access.check}>{(view) => <AccessCheck view={view} given={given} />}</ServerScreen>
  );
}
