import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
  type ViewProps,
} from 'react-native';
import type { Tone } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { usePaints } from '@/hooks/ui/usePalette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  tone: Tone;
  /** A status has a dot; a policy name is monospaced. */
  look?: 'status' | 'plain' | 'code';
}

export function Pill({ label, tone, look = 'plain' }: PillProps): ReactElement {
  const paints = usePaints();
  return (
    <View style={[styles.pill, paints.tint[tone]]}>
      {look === 'status' && <View style={[styles.dot, paints.fill[tone]]} />}
      <Text variant={look === 'code' ? 'mono' : 'pill'} tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function Wrap({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.wrap}>{children}</View>;
}

interface ChoiceProps {
  label: string;
  isChosen: boolean;
  onPress: () => void;
  role?: 'button' | 'checkbox';
  icon?: IconName;
  name?: string;
  onLayout?: ViewProps['onLayout'];
}

/** A pill that can be tapped. It is drawn smaller than the area that takes the tap. */
export function Choice({
  label,
  isChosen,
  onPress,
  role = 'button',
  icon,
  name,
  onLayout,
}: ChoiceProps): ReactElement {
  const paints = usePaints();
  const tone = isChosen ? 'accent' : 'quiet';
  const surface = isChosen ? paints.tint.accent : paints.card;
  const state =
    role === 'checkbox'
      ? { 'aria-checked': isChosen }
      : !icon && { 'aria-pressed': isChosen, accessibilityState: { selected: isChosen } };
  return (
    <Touchable
      role={role}
      aria-label={name}
      {...state}
      onPress={onPress}
      onLayout={onLayout}
      style={styles.target}
    >
      <View style={[styles.choice, surface]}>
        {isChosen && !icon && <Icon name="checkmark" tone={tone} size={14} />}
        <Text variant="pill" tone={tone} style={styles.label}>
          {label}
        </Text>
        {icon && <Icon name={icon} tone={tone} size={14} />}
      </View>
    </Touchable>
  );
}

interface ChoicesProps<T> {
  label: string;
  options: readonly T[];
  labels: Record<T & PropertyKey, string>;
  chosen: T;
  onChoose: (option: T) => void;
  /** One line that scrolls to the screen's edges, for above a list. */
  scrolls?: boolean;
  before?: ReactNode;
}

export function Choices<T extends string | number>({
  label,
  options,
  labels,
  chosen,
  onChoose,
  scrolls,
  before,
}: ChoicesProps<T>): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  // The chosen option gains a tick, and so is laid out anew.
  const reveal = (option: T, { x, width: own }: LayoutRectangle): void => {
    // What stands before the options is a chosen filter too, and the first option narrows nothing.
    if (option === chosen)
      scroller.current?.scrollTo({ x: option === options[0] ? 0 : Math.max(0, x + (own - width) / 2) });
  };
  const row = (
    <View role="group" aria-label={label} style={[styles.choices, scrolls ? styles.inset : styles.wrapping]}>
      {before}
      {options.map((option) => (
        <Choice
          key={option}
          label={labels[option]}
          isChosen={option === chosen}
          onPress={() => onChoose(option)}
          onLayout={scrolls ? ({ nativeEvent }) => reveal(option, nativeEvent.layout) : undefined}
        />
      ))}
    </View>
  );
  if (!scrolls) return row;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {row}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radius.tile,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
  label: { flexShrink: 1 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  target: { justifyContent: 'center', maxWidth: '100%', borderRadius: radius.sheet },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.gap,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.sheet,
  },
  choices: { flexDirection: 'row', columnGap: space.sm },
  wrapping: { flexWrap: 'wrap' },
  inset: { paddingHorizontal: space.edge },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.edge },
});
