import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/layout';
import { usePaints } from '@/hooks/ui/usePalette';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<T extends string> {
  label: string;
  options: readonly T[];
  labels: Record<T, string>;
  /** What a screen reader says, where the labels are cut short. */
  names: Record<T, string>;
  chosen: T;
  onChoose: (option: T) => void;
}

/** Switches between views of one thing. It is drawn smaller than the area that takes the tap. */
export function Segments<T extends string>({
  label,
  options,
  labels,
  names,
  chosen,
  onChoose,
}: SegmentsProps<T>): ReactElement {
  const paints = usePaints();
  return (
    <View role="group" aria-label={label} style={styles.segments}>
      <View style={[styles.track, paints.card]} />
      {options.map((option) => (
        <Touchable
          key={option}
          repeats
          aria-label={names[option]}
          aria-pressed={option === chosen}
          accessibilityState={{ selected: option === chosen }}
          onPress={() => onChoose(option)}
          style={styles.target}
        >
          <View style={[styles.face, option === chosen && paints.tint.accent]}>
            <Text variant="pill" tone={option === chosen ? 'accent' : 'quiet'} maxFontSizeMultiplier={1.3}>
              {labels[option]}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const INSET = 3;

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', paddingHorizontal: INSET },
  track: {
    position: 'absolute',
    top: INSET,
    bottom: INSET,
    left: 0,
    right: 0,
    borderWidth: 1,
    borderRadius: radius.round,
  },
  target: { justifyContent: 'center', borderRadius: radius.round },
  face: {
    minHeight: 32,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.round,
  },
});
