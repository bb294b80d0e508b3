import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { space } from '@/constants/layout';
import { hideToast, useToast } from '@/stores/device/toast';

const SHOWN_MS = 3500;

export function Toast(): ReactElement | null {
  const { message, shown } = useToast();
  if (message === null) return null;
  return (
    <Snackbar
      key={shown}
      testID="toast"
      visible
      duration={SHOWN_MS}
      onDismiss={hideToast}
      wrapperStyle={styles.place}
      style={styles.bar}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // Above the tab bar, and never in the way of a tap.
  place: { bottom: 64, pointerEvents: 'none' },
  bar: { marginHorizontal: space.edge, borderRadius: space.md },
});
