import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  configureFonts,
  DefaultTheme as PaperTheme,
  ThemeProvider as PaperThemeProvider,
  type MD3Theme,
} from 'react-native-paper';
import type { Palette } from '@/constants/colors';
import { font } from '@/constants/typography';
import { PaletteContext, useChosenPalette } from '@/hooks/ui/usePalette';

/** Paper's Babel plugin cannot single out its dark theme, whose import would bring in every component. */
function paperThemeOf(palette: Palette): MD3Theme {
  return {
    ...PaperTheme,
    dark: palette.isDark,
    fonts: configureFonts({ config: { fontFamily: font.medium } }),
    colors: {
      ...PaperTheme.colors,
      primary: palette.accent,
      onPrimary: palette.onAccent,
      background: palette.page,
      surface: palette.card,
      onSurface: palette.strong,
      onSurfaceVariant: palette.quiet,
      outline: palette.hairline,
      outlineVariant: palette.hairline,
      error: palette.danger,
      backdrop: palette.scrim,
    },
  };
}

/** Hands the palette to the kit, to Paper, to the navigator and to the system's bars. */
export function Themed({ children }: { children: ReactNode }): ReactElement {
  const palette = useChosenPalette();
  const navigation = palette.isDark ? DarkTheme : DefaultTheme;
  useEffect(() => void setBackgroundColorAsync(palette.page), [palette]);
  return (
    <PaletteContext value={palette}>
      <PaperThemeProvider theme={paperThemeOf(palette)}>
        <ThemeProvider value={{ ...navigation, colors: { ...navigation.colors, background: palette.page } }}>
          <StatusBar style={palette.isDark ? 'light' : 'dark'} />
          {children}
        </ThemeProvider>
      </PaperThemeProvider>
    </PaletteContext>
  );
}
