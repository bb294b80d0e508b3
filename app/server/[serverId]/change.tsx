import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ServerScreen } from '@/components/servers/ServerScreen';
import { EmptyState } from '@/components/ui/Hero';
import { ChangeReview } from '@/components/users/ChangeReview';
import { useLastKnown } from '@/hooks/useLastKnown';
import { useServer } from '@/hooks/useServer';
import { t } from '@/localization';
import { userChanges } from '@/stores/serverRecords';
import { changeKey } from '@/stores/userChangeRuns';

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
