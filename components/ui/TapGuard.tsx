import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { DOUBLE_TAP } from '@/constants/layout';
import { useIsSteady } from '@/hooks/ui/useIsSteady';
import { isSecondTap, rememberTap, useTappedSpot } from '@/stores/device/tapGuard';

type OnPress = (event: GestureResponderEvent) => void;

/** Drops the second half of a double tap. A press by keyboard or screen reader has no place, and passes. */
export function guarded(onPress: OnPress | null | undefined, repeats = false): OnPress {
  return (event?: GestureResponderEvent) => {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    if (x && y) {
      if (isSecondTap({ x, y })) return;
      if (!repeats) rememberTap({ x, y });
    }
    onPress?.(event as GestureResponderEvent);
  };
}

interface SteadyProps extends ViewProps {
  /** Changes when the controls inside move, or come to mean something else. */
  look: string;
  /** Appearing counts as a change. */
  isNew?: boolean;
}

/** Its controls take no tap just after they change. */
export function Steady({ look, isNew = false, style, ...props }: SteadyProps): ReactElement {
  return <View {...props} collapsable={false} style={[style, !useIsSteady(look, isNew) && styles.waiting]} />;
}

/**
 * In a browser, covers the spot where a tap would be dropped, so that whatever drives the page sees
 * that it has to wait. On a phone it would only hold up a scroll.
 */
export function TapShield(): ReactElement | null {
  const spot = useTappedSpot((state) => (Platform.OS === 'web' ? state.spot : null));
  return spot && <View testID="tap-shield" style={[styles.shield, { left: spot.x, top: spot.y }]} />;
}

const styles = StyleSheet.create({
  waiting: { pointerEvents: 'none' },
  shield: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP.reach + 2,
    height: 2 * DOUBLE_TAP.reach + 2,
    margin: -DOUBLE_TAP.reach - 1,
  },
});
