import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { radius } from '@/constants/layout';
import { usePaints } from '@/hooks/ui/usePalette';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  tone: Tone;
  large?: boolean;
}

function initialsOf(name: string): string {
  const words =
    name
      .split('@')[0]
      ?.split(/[\s._-]+|#\d+$/)
      .filter(Boolean) ?? [];
  return words
    .slice(0, 2)
    .map(([first]) => first?.toUpperCase())
    .join('');
}

export function Avatar({ name, tone, large }: AvatarProps): ReactElement {
  return (
    <View aria-hidden style={[styles.circle, large ? styles.large : styles.small, usePaints().tint[tone]]}>
      <Text variant={large ? 'title' : 'name'} tone={tone} allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderRadius: radius.round },
  small: { width: 42, height: 42 },
  large: { width: 68, height: 68 },
});
