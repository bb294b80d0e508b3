import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '@/constants/layout';
import { usePalette } from '@/hooks/ui/usePalette';
import { t } from '@/localization';
import { cleanTyped } from '@/services/typedText';
import { useIsLocked } from '@/stores/device/lock';
import { makeWayForOverlay } from '@/stores/device/toast';
import { Button, ButtonRow, type ButtonKind } from './Button';
import { EditContext, ErrorLine, Field } from './Field';
import { Steady } from './TapGuard';
import { Text } from './Text';

interface DialogProps {
  title: string;
  body?: string;
  /** Drawn outside the screen, so they cannot use the open server's hooks. */
  children?: ReactNode;
  confirm: { label: string; onPress: () => void; kind?: ButtonKind; disabled?: boolean };
  /** Other ways to go on. */
  alternatives?: { label: string; onPress: () => void; kind?: ButtonKind }[];
  cancelLabel?: string;
  onClose: () => void;
  /** The work that confirming sets off. */
  action?: { isBusy: boolean; error: string | null; blockedBy?: string | null };
  /** What the admin has to type before they can confirm. */
  typedName?: string;
}

/** Open for as long as it is rendered. It stays open while its work runs, unless the admin leaves. */
export function Dialog({
  title,
  body,
  children,
  confirm,
  alternatives,
  cancelLabel,
  onClose,
  action,
  typedName,
}: DialogProps): ReactElement {
  const { card, hairline } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const isLocked = useIsLocked();
  const scroller = useRef<ScrollView>(null);
  const [typed, setTyped] = useState('');
  const [height, setHeight] = useState(0);
  useEffect(() => makeWayForOverlay(), []);
  const isBusy = action?.isBusy ?? false;
  // An outcome is about what was sent, so the next edit puts it away.
  const [stage, setStage] = useState<'opened' | 'sent' | 'edited'>('opened');
  if (isBusy && stage !== 'sent') setStage('sent');
  const isOff =
    confirm.disabled || !!action?.blockedBy || (typedName !== undefined && cleanTyped(typed) !== typedName);
  const problem = (stage === 'edited' ? null : action?.error) ?? action?.blockedBy;
  return (
    <Portal>
      <Modal
        visible
        dismissable={false}
        dismissableBackButton
        onDismiss={() => !isLocked && onClose()}
        style={[styles.place, { marginBottom: Math.max(bottom, keyboardHeight) }]}
        contentContainerStyle={[styles.dialog, { backgroundColor: card, borderColor: hairline }]}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          style={styles.frame}
        >
          <ScrollView
            ref={scroller}
            // In a browser, so that a keyboard can scroll text that holds no control.
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            // A result that the children show comes last.
            onContentSizeChange={() => stage === 'sent' && scroller.current?.scrollToEnd()}
          >
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {body !== undefined && <Text tone="quiet">{body}</Text>}
            <EditContext value={() => setStage('edited')}>{children}</EditContext>
          </ScrollView>
          {typedName !== undefined && (
            <Field
              label={t.general.typeToConfirm(typedName)}
              value={typed}
              onChangeText={setTyped}
              mono
              // The keyboard would hide what there is to read first.
              autoFocus={!children}
            />
          )}
          {!!problem && (
            <ScrollView style={styles.problem}>
              <ErrorLine>{problem}</ErrorLine>
            </ScrollView>
          )}
          <Steady isNew look={`${title} ${height}`}>
            <ButtonRow>
              <Button grows label={cancelLabel ?? t.action.cancel} onPress={onClose} />
              {alternatives?.map((each) => (
                <Button key={each.label} grows {...each} disabled={isBusy} />
              ))}
              <Button
                grows
                kind="main"
                {...confirm}
                onPress={() => (setStage('opened'), confirm.onPress())}
                disabled={isOff}
                busy={isBusy}
              />
            </ButtonRow>
          </Steady>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  place: { padding: space.edge, alignItems: 'center' },
  dialog: { width: '100%', maxWidth: 440, maxHeight: '100%', borderWidth: 1, borderRadius: radius.sheet },
  frame: { flexShrink: 1, padding: space.edge, gap: space.lg },
  problem: { flexGrow: 0, flexShrink: 0, maxHeight: 120 },
  content: { gap: space.md },
});
