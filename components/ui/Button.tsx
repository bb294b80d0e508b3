import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { TextTone } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { usePaints, usePalette } from '@/hooks/ui/usePalette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonKind = 'main' | 'plain' | 'danger' | 'link';

interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: ButtonKind;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** Shares its row's width with its neighbours. */
  grows?: boolean;
}

const LABEL_TONE: Record<ButtonKind, TextTone> = {
  main: 'onAccent',
  plain: 'strong',
  danger: 'danger',
  link: 'accent',
};

export function Button({
  label,
  onPress,
  kind = 'plain',
  icon,
  disabled,
  busy,
  grows,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const paints = usePaints();
  const tone = LABEL_TONE[kind];
  const surface = {
    main: [styles.solid, { backgroundColor: palette.accent, borderWidth: 0 }],
    plain: [styles.solid, paints.card],
    danger: [styles.solid, paints.tint.danger],
    link: null,
  }[kind];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, surface, grows && styles.grows]}
    >
      {kind === 'main' && (
        <LinearGradient
          colors={[palette.accent, palette.accentFade]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.content}>
        {busy ? (
          <ActivityIndicator size="small" color={palette[tone]} aria-hidden />
        ) : (
          icon && <Icon name={icon} tone={tone} />
        )}
        <Text variant={kind === 'link' ? 'label' : 'name'} tone={tone} centered style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: TextTone;
  /** In a circle, as in headers. */
  framed?: boolean;
  /** In the accent colour, as a screen's main action. */
  filled?: boolean;
  disabled?: boolean;
  busy?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'quiet',
  framed,
  filled,
  disabled,
  busy,
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  const paints = usePaints();
  const frame = framed && [styles.frame, paints.card];
  return (
    <Touchable
      onPress={onPress}
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      style={[styles.iconButton, frame, filled && [styles.filled, { backgroundColor: palette.accent }]]}
    >
      {busy ? (
        <ActivityIndicator size="small" color={palette.accent} aria-hidden />
      ) : (
        <Icon name={icon} tone={filled ? 'onAccent' : tone} size={20} />
      )}
    </Touchable>
  );
}

/** Buttons side by side, wrapping when the text is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

/** A text button at the start of its own line. */
export function LinkButton(props: Omit<ButtonProps, 'kind'>): ReactElement {
  return (
    <ButtonRow>
      <Button kind="link" {...props} />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', maxWidth: '100%' },
  solid: {
    minHeight: 50,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.field,
    overflow: 'hidden',
  },
  grows: { flexGrow: 1 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  label: { flexShrink: 1 },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
  frame: { borderWidth: 1, borderRadius: radius.round },
  filled: { minWidth: 50, borderRadius: radius.field },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.sm },
});
