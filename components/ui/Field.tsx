import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type TextInputProps } from 'react-native';
import { TextInput as PaperTextInput } from 'react-native-paper';
import { radius, space } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { usePalette } from '@/hooks/ui/usePalette';
import { useTypedValue } from '@/hooks/ui/useTypedValue';
import { Icon } from './Icon';
import { InputLine, OUTLINE, type InputProps } from './InputLine';
import { Text } from './Text';
import { Ripple } from './Touchable';

/** Android keyboards learn from, and suggest in, every field but a password field. */
export const secretInput = (isMasked: boolean): TextInputProps => ({
  secureTextEntry: isMasked,
  keyboardType: Platform.OS === 'android' ? (isMasked ? 'default' : 'visible-password') : 'ascii-capable',
  // Keeps iOS from offering to save it as a password.
  textContentType: 'oneTimeCode',
});

/** Hears of every edit in the fields beneath it. */
export const EditContext = createContext<() => void>(() => undefined);

export function Input({ value: given, onChangeText, onFocus, onBlur, ...line }: InputProps): ReactElement {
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
      error={!!line.error}
      onFocus={onFocus}
      onBlur={onBlur}
      outlineStyle={[OUTLINE, { backgroundColor: palette.field }]}
      // Paper's own layout has a fixed height, and room for one icon at each end.
      render={(paper) => (
        <InputLine
          {...line}
          value={value}
          onChangeText={change}
          onFocus={paper.onFocus}
          onBlur={paper.onBlur}
        />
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
  error: { flexDirection: 'row', gap: 6 },
  spaced: { paddingBottom: space.md },
  fill: { flex: 1 },
  pressable: { justifyContent: 'center', borderRadius: radius.tile },
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
});
