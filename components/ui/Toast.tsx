import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, TAB_BAR_HEIGHT } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { usePaints } from '@/hooks/ui/usePalette';
import { t } from '@/localization';
import { useBottomBar } from '@/stores/device/bottomBar';
import { hideToast, useToast, type ToastMessage } from '@/stores/device/toast';
import { Button, IconButton } from './Button';
import { Text } from './Text';

const SHOWN_MS = 3500;
const SHOWN_WITH_ACTION_MS = 8000;

function Bar({ id, message, tone, action }: ToastMessage): ReactElement {
  const isFailure = tone === 'danger';
  const hide = (): void => hideToast(id);
  useAnnouncement(message);
  return (
    <Snackbar
      testID="toast"
      visible
      role={isFailure ? 'alert' : 'status'}
      duration={isFailure ? Infinity : action ? SHOWN_WITH_ACTION_MS : SHOWN_MS}
      onDismiss={hide}
      // A tap goes through a passing message, and stops at one that has buttons.
      pointerEvents={isFailure || action ? 'auto' : 'none'}
      wrapperStyle={styles.slot}
      style={[styles.bar, usePaints().tint[tone ?? 'quiet']]}
      contentStyle={styles.content}
    >
      <View style={styles.line}>
        <Text variant="label" numberOfLines={8} style={styles.message}>
          {message}
        </Text>
        {action && <Button kind="link" label={action.label} onPress={() => (hide(), action.onPress())} />}
        {isFailure && <IconButton icon="close" label={t.action.dismiss} onPress={hide} />}
      </View>
    </Snackbar>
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
  slot: { position: 'relative', paddingBottom: 0 },
  bar: { marginHorizontal: space.edge, marginTop: 0, borderWidth: 1, borderRadius: radius.field },
  content: { marginVertical: 0, marginRight: space.sm, justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  message: { flex: 1, paddingVertical: space.md },
});
