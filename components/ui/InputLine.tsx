import type { ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { radius, space, TOUCH_SIZE } from '@/constants/layout';
import { font } from '@/constants/typography';
import { usePalette } from '@/hooks/ui/usePalette';
import { Icon, type IconName } from './Icon';

/** Names, addresses, keys and policies are typed exactly, so the keyboard must not help. */
const VERBATIM = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
  importantForAutofill: 'no',
} as const;

export const OUTLINE: ViewStyle = { borderWidth: 1.5, borderRadius: radius.field };

export interface InputProps extends TextInputProps {
  label: string;
  error?: string | null;
  mono?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
}

/** What is inside a field's outline. */
export function InputLine({
  label,
  error,
  mono,
  icon,
  trailing,
  frame,
  ...input
}: InputProps & { frame?: StyleProp<ViewStyle> }): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.box, frame]}>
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
        style={[
          styles.input,
          input.multiline && styles.multiline,
          mono && !!input.value && styles.mono,
          { color: palette.strong },
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.gap,
    paddingRight: 2,
  },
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
  multiline: { paddingTop: space.gap, paddingBottom: space.gap, textAlignVertical: 'top' },
  mono: { fontFamily: font.mono, fontSize: 14 },
});
