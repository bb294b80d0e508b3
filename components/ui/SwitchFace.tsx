import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { inert } from './inert';

/** The platform's switch, as a picture: its whole row is the control. */
export function SwitchFace({ isOn, disabled }: { isOn: boolean; disabled?: boolean }): ReactElement {
  return (
    <View {...inert(true)} style={styles.face}>
      <Switch value={isOn} disabled={disabled} />
    </View>
  );
}

const styles = StyleSheet.create({ face: { pointerEvents: 'none' } });
