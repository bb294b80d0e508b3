import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { DISABLED, PRESSED, TOUCH_SIZE } from '@/constants/layout';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** False for a control that explains, in text that has to stay readable, why it is off. */
  dimsWhenDisabled?: boolean;
}

/** Everything that can be tapped: large enough for a thumb, and showing that it was pressed. */
export function Touchable({
  style,
  disabled,
  dimsWhenDisabled = true,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && PRESSED,
        disabled && dimsWhenDisabled && DISABLED,
      ]}
    />
  );
}

const styles = StyleSheet.create({ target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE } });
