import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ServerScreen } from '@/components/servers/ServerScreen';
import { EmptyState } from '@/components/ui/Hero';
import { ChangeReview } from '@/components/changes/ChangeReview';
import { useLastKnown } from '@/hooks/ui/useLastKnown';
import { useUnfinished } from '@/hooks/changes/useUnfinished';
import { t } from '@/localization';
import { changeKey } from '@/services/changes/kinds';

export default function ChangeRoute(): ReactElement {
  const key = useLocalSearchParams<{ change: string }>().change;
  const change = useLastKnown(useUnfinished().find((entry) => changeKey(entry.change) === key)?.change);
  return (
    <ServerScreen title={t.change.review}>
      {(view) =>
        change ? (
          <ChangeReview change={change} view={view} />
        ) : (
          <EmptyState icon="checkmark-done" title={t.general.notFound} hint={t.change.noneUnfinished} />
        )
      }
    </ServerScreen>
  );
}
