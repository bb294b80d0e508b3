import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, TAB_BAR_HEIGHT } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { usePaints } from '@/hooks/ui/usePalette';
import { t } from '@/localization';
import { useBottomBar } from '@/stores/device/bottomBar';
import { hideToast, useToast, type ToastMessage } from '@/stores/device/toast';
import { Button, IconButton } from './Button';
import { Text } from './Text';

const FADE_MS = 150;
const SHOWN_MS = 3500;
const SHOWN_WITH_ACTION_MS = 8000;

function Bar({ id, message, tone, action }: ToastMessage): ReactElement {
  const isFailure = tone === 'danger';
  const hide = (): void => hideToast(id);
  const [opacity] = useState(() => new Animated.Value(0));
  useAnnouncement(message);
  useEffect(() => {
    Animated.timing(opacity, {
      toValue: 1,
      duration: FADE_MS,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
    if (isFailure) return;
    const timer = setTimeout(hideToast, action ? SHOWN_WITH_ACTION_MS : SHOWN_MS, id);
    return () => clearTimeout(timer);
  }, [id, isFailure, action, opacity]);

  return (
    <Animated.View
      testID="toast"
      role={isFailure ? 'alert' : 'status'}
      aria-live="polite"
      // A tap goes through a passing message, and stops at one that has buttons.
      pointerEvents={isFailure || action ? 'auto' : 'none'}
      style={[styles.bar, usePaints().tint[tone ?? 'quiet'], { opacity }]}
    >
      <Text variant="label" numberOfLines={8} style={styles.message}>
        {message}
      </Text>
      {action && <Button kind="link" label={action.label} onPress={() => (hide(), action.onPress())} />}
      {isFailure && <IconButton icon="close" label={t.action.dismiss} onPress={hide} />}
    </Animated.View>
  );
}

function Bars({ toasts }: { toasts: ToastMessage[] }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const barHeight = useBottomBar(({ height }) => height);
  const isOverOverlay = useToast(({ overlays }) => overlays > 0);
  const clearance = Math.max(bottom, keyboardHeight) + Math.max(barHeight, TAB_BAR_HEIGHT);
  // Failures take turns, so that several cannot fill the screen.
  const failure = toasts.find(({ tone }) => tone === 'danger');
  return (
    <View style={[styles.place, isOverOverlay ? { top: top + space.sm } : { bottom: clearance }]}>
      {toasts.map((toast) => (toast === failure || !toast.tone) && <Bar key={toast.id} {...toast} />)}
    </View>
  );
}

/** Stands above the tab bar, the action bar and the keyboard, or at the top while a dialog or sheet is open. */
export function Toast(): ReactElement | null {
  const toasts = useToast((state) => state.toasts);
  return toasts.length > 0 ? <Bars toasts={toasts} /> : null;
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    marginHorizontal: space.edge,
    marginBottom: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  message: { flex: 1, paddingVertical: space.md },
});
