import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { DISABLED, PRESSED, TOUCH_SIZE } from '@/constants/layout';
import { usePalette } from '@/hooks/ui/usePalette';
import { guarded } from './TapGuard';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** False for a control that explains, in text that has to stay readable, why it is off. */
  dimsWhenDisabled?: boolean;
  /** Takes taps in quick succession, as a tab or a key does. Never for a control that writes. */
  repeats?: boolean;
}

const HAS_RIPPLE = Platform.OS === 'android';

/** `Ripple` for the rows of long lists and whatever else is drawn by the dozen, where Paper's costs too much. */
export function Touchable({
  style,
  disabled,
  dimsWhenDisabled = true,
  role = 'button',
  repeats,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const { ripple } = usePalette();
  return (
    <Pressable
      {...props}
      role={role}
      disabled={disabled}
      onPress={guarded(onPress, repeats ?? role === 'tab')}
      android_ripple={{ color: ripple, foreground: true }}
      style={({ pressed }) => [
        styles.target,
        HAS_RIPPLE ? styles.clipped : pressed && PRESSED,
        style,
        disabled && dimsWhenDisabled && DISABLED,
      ]}
    />
  );
}

interface RippleProps extends Omit<TouchableProps, 'children' | 'onPressIn' | 'onPressOut' | 'onLongPress'> {
  children: ReactElement;
}

/** Something that can be tapped: large enough for a thumb, and showing the press as its platform does. */
export function Ripple({
  style,
  disabled,
  dimsWhenDisabled = true,
  repeats,
  onPress,
  ...props
}: RippleProps): ReactElement {
  const { ripple } = usePalette();
  return (
    <TouchableRipple
      role="button"
      {...props}
      borderless
      rippleColor={ripple}
      underlayColor={ripple}
      disabled={!!disabled}
      onPress={guarded(onPress, repeats)}
      style={[styles.target, style, disabled && dimsWhenDisabled && DISABLED]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  // Keeps the ripple inside rounded corners.
  clipped: { overflow: 'hidden' },
});
