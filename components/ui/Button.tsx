import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';
import type { TextTone } from '@/constants/colors';
import { DISABLED, radius, space, TOUCH_SIZE } from '@/constants/layout';
import { usePaints, usePalette } from '@/hooks/ui/usePalette';
import { Icon, type IconName } from './Icon';
import { guarded, Steady } from './TapGuard';
import { Text } from './Text';
import { Ripple, Touchable } from './Touchable';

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

/** Paper's own Button holds its label to one line, which cuts it short at large text sizes. */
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
    link: styles.link,
  }[kind];
  return (
    <Steady
      look={label}
      isNew={kind === 'main' || kind === 'danger'}
      style={[styles.place, grows && styles.grows]}
    >
      <Ripple onPress={onPress} disabled={disabled || busy} aria-busy={busy} style={[styles.grows, surface]}>
        <View style={[styles.content, kind !== 'link' && styles.padded]}>
          {kind === 'main' && (
            <LinearGradient
              colors={[palette.accent, palette.accentFade]}
              start={{ x: 0, y: 0 }}
              end={{ x: 1, y: 0 }}
              style={StyleSheet.absoluteFill}
            />
          )}
          {busy ? (
            <ActivityIndicator size="small" color={palette[tone]} aria-hidden />
          ) : (
            icon && <Icon name={icon} tone={tone} />
          )}
          <Text variant={kind === 'link' ? 'label' : 'name'} tone={tone} centered style={styles.label}>
            {label}
          </Text>
        </View>
      </Ripple>
    </Steady>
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
  /** Takes taps in quick succession. Never for a control that writes. */
  repeats?: boolean;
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
  repeats,
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  const paints = usePaints();
  const face = busy ? (
    <ActivityIndicator size="small" color={palette.accent} aria-hidden />
  ) : (
    <Icon name={icon} tone={filled ? 'onAccent' : tone} size={20} />
  );
  const control = { 'aria-label': label, 'aria-busy': busy, disabled };
  // The bare kind stands in every row of a long list.
  if (!framed && !filled)
    return (
      <Touchable {...control} onPress={onPress} repeats={repeats} style={styles.bare}>
        {face}
      </Touchable>
    );
  return (
    <PaperIconButton
      {...control}
      icon={() => face}
      onPress={guarded(onPress, repeats)}
      rippleColor={palette.ripple}
      hitSlop={0}
      contentStyle={styles.target}
      style={[
        styles.raised,
        filled ? [styles.filled, { backgroundColor: palette.accent }] : [styles.frame, paints.card],
        disabled && DISABLED,
      ]}
    />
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
  place: { maxWidth: '100%' },
  solid: { minHeight: 50, borderWidth: 1, borderRadius: radius.field },
  link: { borderRadius: radius.tile },
  grows: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  padded: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  label: { flexShrink: 1 },
  bare: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.field },
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
  raised: { margin: 0, width: 'auto', height: 'auto' },
  frame: { borderWidth: 1, borderRadius: radius.round },
  filled: { minWidth: 50, borderRadius: radius.field },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.sm },
});
