import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { inert } from '@/components/ui/inert';

/** Tabs are see-through to the page's gradient, and a browser leaves the others stacked beneath the open one. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const isHidden = !useIsFocused();
  return (
    <View {...inert(isHidden)} style={[styles.scene, isHidden && styles.hidden]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 }, hidden: { opacity: 0 } });
