import { Stack, useIsFocused } from 'expo-router';
import { use, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { OutOfViewContext } from '@/stores/device/following';
import { inert } from './inert';

function Scene({ children }: { children: ReactNode }): ReactElement {
  const isBehind = !useIsFocused();
  const isOutOfView = use(OutOfViewContext) || isBehind;
  return (
    <View {...inert(isBehind)} style={[styles.scene, isBehind && styles.behind]}>
      <OutOfViewContext value={isOutOfView}>{children}</OutOfViewContext>
    </View>
  );
}

/** A phone takes the screens behind the open one out of view itself; in a browser this does. */
export const sceneLayout = ({ children }: { children: ReactNode }): ReactElement => <Scene>{children}</Scene>;

// In a browser a covered card loses its size, and a list with no size draws every row.
// On a phone no screen is a modal, which would stand above the app lock.
const STACK_OPTIONS = {
  headerShown: false,
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;

export function ScreenStack(): ReactElement {
  return <Stack screenOptions={STACK_OPTIONS} screenLayout={sceneLayout} />;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  behind: Platform.select({ web: { visibility: 'hidden' } as ViewStyle, default: {} }),
});
