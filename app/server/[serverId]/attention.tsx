import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ConcernList } from '@/components/overview/ConcernList';
import { ServerScreen } from '@/components/servers/ServerScreen';
import { t } from '@/localization';

export default function AttentionRoute(): ReactElement {
  const { show } = useLocalSearchParams<{ show: string }>();
  return (
    <ServerScreen title={show === 'muted' ? t.attention.muted : t.attention.title}>
      {(view) => <ConcernList show={show} view={view} />}
    </ServerScreen>
  );
}
