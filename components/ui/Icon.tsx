import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tinted, type Tone } from '@/constants/colors';
import { radius, TILE_SIZE } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';
import type { TextTone } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  tone?: TextTone;
  size?: number;
}

/** Always decoration: the words beside it, or its button's name, carry the meaning. */
export function Icon({ name, tone = 'quiet', size = 18 }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}

export function IconTile({ name, tone = 'accent' }: { name: IconName; tone?: Tone }): ReactElement {
  return (
    <View style={[styles.tile, tinted(usePalette(), tone)]}>
      <Icon name={name} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
