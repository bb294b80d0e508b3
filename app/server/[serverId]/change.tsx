import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ServerScreen } from '@/components/servers/ServerScreen';
import { EmptyState } from '@/components/ui/Hero';
import { ChangeReview } from '@/components/users/ChangeReview';
import { useLastKnown } from '@/hooks/ui/useLastKnown';
import { useServer } from '@/hooks/servers/useServer';
import { t } from '@/localization';
import { userChanges } from '@/stores/servers/serverRecords';
import { changeKey } from '@/stores/changes/userChangeRuns';

export default function ChangeRoute(): ReactElement {
  const key = useLocalSearchParams<{ change: string }>().change;
  const change = useLastKnown(
    userChanges.useReading(useServer().id)?.data?.find((each) => changeKey(each) === key),
  );
  return (
    <ServerScreen title={t.change.review}>
      {(view) =>
        change ? (
          <ChangeReview change={change} view={view} />
        ) : (
          <EmptyState icon="checkmark-done" title={t.general.notFound} />
        )
      }
    </ServerScreen>
  );
}
