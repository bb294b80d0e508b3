import { router, type ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { t } from '@/localization';
import { Button } from './Button';
import { EmptyState } from './Hero';
import { Screen } from './Screen';
import { Text } from './Text';
import { Themed } from './Themed';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  // A crash at start-up would otherwise stay behind the splash screen.
  useEffect(() => void hideAsync(), []);
  return (
    <Themed>
      <Screen>
        <EmptyState icon="bug" tone="danger" title={t.general.crashTitle} hint={t.general.crashHint}>
          <Text variant="mono" tone="quiet" centered selectable>
            {error.message}
          </Text>
          <Button kind="main" label={t.action.retry} onPress={() => void retry()} />
        </EmptyState>
      </Screen>
    </Themed>
  );
}

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        tone="quiet"
        title={t.general.notFound}
        hint={t.general.notFoundHint}
      >
        <Button kind="main" label={t.general.toServers} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
