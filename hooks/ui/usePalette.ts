import { createContext, use } from 'react';
import { StyleSheet, useColorScheme, type TextStyle, type ViewStyle } from 'react-native';
import { darkPalette, lightPalette, type Palette, type TextTone, type Tone } from '@/constants/colors';
import { useSettings } from '@/stores/device/settings';

export const PaletteContext = createContext<Palette>(darkPalette);

export const usePalette = (): Palette => use(PaletteContext);

/** What the Appearance setting and the system ask for. Only the root reads it. */
export function useChosenPalette(): Palette {
  const theme = useSettings((settings) => settings.theme);
  const system = useColorScheme();
  return (theme === 'system' ? system : theme) === 'dark' ? darkPalette : lightPalette;
}

interface Paints {
  text: Record<TextTone, TextStyle>;
  fill: Record<Tone, ViewStyle>;
  /** A tone as a background with a matching edge. */
  tint: Record<Tone, ViewStyle>;
  card: ViewStyle;
}

function paintsOf(palette: Palette): Paints {
  const tones = Object.keys(palette.wash) as Tone[];
  const sheet = <K extends string, S extends TextStyle>(keys: K[], styleOf: (key: K) => S): Record<K, S> =>
    StyleSheet.create(Object.fromEntries(keys.map((key) => [key, styleOf(key)]))) as Record<K, S>;
  return {
    text: sheet<TextTone, TextStyle>([...tones, 'strong', 'faint', 'onAccent'], (tone) => ({
      color: palette[tone],
    })),
    fill: sheet(tones, (tone) => ({ backgroundColor: palette[tone] })),
    tint: sheet(tones, (tone) => ({
      backgroundColor: palette.wash[tone],
      borderColor: `${palette[tone]}40`,
    })),
    ...sheet(['card'], () => ({ backgroundColor: palette.card, borderColor: palette.hairline })),
  };
}

const DARK_PAINTS = paintsOf(darkPalette);
const LIGHT_PAINTS = paintsOf(lightPalette);

/** The palette as ready-made styles, which cost far less to draw than new objects. */
export const usePaints = (): Paints => (usePalette().isDark ? DARK_PAINTS : LIGHT_PAINTS);
