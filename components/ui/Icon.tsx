import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, View } from 'react-native';
import type { TextTone, Tone } from '@/constants/colors';
import { radius, TILE_SIZE } from '@/constants/layout';
import { usePaints } from '@/hooks/ui/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  tone?: TextTone;
  size?: number;
}

/** Always decoration: the words beside it, or its button's name, carry the meaning. */
export function Icon({ name, tone = 'quiet', size = 18 }: IconProps): ReactElement {
  // The glyph alone: the font is loaded at start-up, and the library's two wrappers add up in a list.
  return (
    <NativeText
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.glyph, usePaints().text[tone], { fontSize: size }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </NativeText>
  );
}

export function IconTile({ name, tone = 'accent' }: { name: IconName; tone?: Tone }): ReactElement {
  return (
    <View style={[styles.tile, usePaints().tint[tone]]}>
      <Icon name={name} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily() },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
