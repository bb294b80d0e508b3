import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { TextInput as PaperTextInput } from 'react-native-paper';
import { radius, space, TOUCH_SIZE } from '@/constants/layout';
import { font } from '@/constants/typography';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { usePalette } from '@/hooks/ui/usePalette';
import { useTypedValue } from '@/hooks/ui/useTypedValue';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Ripple } from './Touchable';

/** Names, addresses, keys and policies are typed exactly, so the keyboard must not help. */
export const VERBATIM = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
  importantForAutofill: 'no',
} as const;

/** Android keyboards learn from, and suggest in, every field but a password field. */
export const secretInput = (isMasked: boolean): TextInputProps => ({
  secureTextEntry: isMasked,
  keyboardType: Platform.OS === 'android' ? (isMasked ? 'default' : 'visible-password') : 'ascii-capable',
  // Keeps iOS from offering to save it as a password.
  textContentType: 'oneTimeCode',
});

interface InputProps extends TextInputProps {
  label: string;
  error?: string | null;
  mono?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
}

/** Hears of every edit in the fields beneath it. */
export const EditContext = createContext<() => void>(() => undefined);

export function Input({
  label,
  error,
  mono,
  icon,
  trailing,
  value: given,
  onChangeText,
  onFocus,
  onBlur,
  ...input
}: InputProps): ReactElement {
  const palette = usePalette();
  const onEdit = use(EditContext);
  const [value, showTyped] = useTypedValue(given);
  const change = (text: string): void => {
    showTyped(text);
    onEdit();
    onChangeText?.(text);
  };
  return (
    <PaperTextInput
      mode="outlined"
      dense
      error={!!error}
      onFocus={onFocus}
      onBlur={onBlur}
      outlineStyle={[styles.outline, { backgroundColor: palette.field }]}
      // Paper's own layout has a fixed height, and room for one icon at each end.
      render={(paper) => (
        <View style={styles.box}>
          {icon && <Icon name={icon} tone="faint" />}
          <TextInput
            {...VERBATIM}
            aria-label={label}
            aria-invalid={!!error}
            placeholderTextColor={palette.faint}
            selectionColor={palette.accent}
            keyboardAppearance={palette.isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={2}
            {...input}
            value={value}
            onChangeText={change}
            onFocus={paper.onFocus}
            onBlur={paper.onBlur}
            style={[styles.input, mono && !!value && styles.mono, { color: palette.strong }]}
          />
          {trailing}
        </View>
      )}
    />
  );
}

/** `spaced` is for under a row of a section. */
export function ErrorLine({ children, spaced }: { children: string; spaced?: boolean }): ReactElement {
  useAnnouncement(children);
  return (
    <View role="alert" style={[styles.error, spaced && styles.spaced]}>
      <Icon name="alert-circle" tone="danger" size={16} />
      <Text variant="caption" tone="danger" selectable style={styles.fill}>
        {children}
      </Text>
    </View>
  );
}

export function Field({ hint, ...input }: InputProps & { hint?: string | null }): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="label" tone="quiet" aria-hidden>
        {input.label}
      </Text>
      <Input {...input} />
      {!!input.error && <ErrorLine>{input.error}</ErrorLine>}
      {!input.error && !!hint && (
        <Text variant="caption" tone="faint">
          {hint}
        </Text>
      )}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  trailing?: ReactNode;
}

export function Checkbox({ label, isChecked, onChange, trailing }: CheckboxProps): ReactElement {
  return (
    <Ripple
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.pressable}
    >
      <View style={styles.checkbox}>
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          tone={isChecked ? 'accent' : 'quiet'}
          size={24}
        />
        <Text variant="label" style={styles.fill}>
          {label}
        </Text>
        {trailing}
      </View>
    </Ripple>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.gap,
    paddingRight: 2,
  },
  outline: { borderWidth: 1.5, borderRadius: radius.field },
  // The outline shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE + 5,
    paddingRight: space.sm,
    fontFamily: font.regular,
    fontSize: 15,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  mono: { fontFamily: font.mono, fontSize: 14 },
  error: { flexDirection: 'row', gap: 6 },
  spaced: { paddingBottom: space.md },
  fill: { flex: 1 },
  pressable: { justifyContent: 'center', borderRadius: radius.tile },
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
});
