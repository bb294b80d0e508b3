import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { radius } from '@/constants/layout';
import { usePaints, usePalette } from '@/hooks/ui/usePalette';

/** Always decoration: the words beside it give the count. `share` runs from 0 to 1. */
export function ProgressBar({ share, tone }: { share: number; tone: Tone }): ReactElement {
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: usePalette().hairline }]}>
      <View style={[styles.bar, usePaints().fill[tone], { width: `${share * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radius.round } });
