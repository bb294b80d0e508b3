import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { LockGate } from '@/components/ui/LockGate';
import { ScreenStack } from '@/components/ui/Scene';
import { TapShield } from '@/components/ui/TapGuard';
import { Themed } from '@/components/ui/Themed';
import { Toast } from '@/components/ui/Toast';
import { useStartup } from '@/hooks/device/useStartup';
import { queryClient } from '@/stores/servers/queries';

export { CrashScreen as ErrorBoundary } from '@/components/ui/Fallbacks';

/** A deep link has the server list beneath it. */
export const unstable_settings = { anchor: 'index' };

void preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  if (!useStartup()) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <Themed>
            <LockGate>
              <Portal.Host>
                <ScreenStack />
              </Portal.Host>
              <Toast />
              <TapShield />
            </LockGate>
          </Themed>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
