import { useColorScheme } from 'react-native';
import { darkPalette, lightPalette, type Palette } from '@/constants/colors';
import { useSettings } from '@/stores/settings';
import { createContext, use } from 'react';

export const PaletteContext = createContext<Palette>(darkPalette);

export const usePalette = (): Palette => use(PaletteContext);

/** What the Appearance setting and the system ask for. Only the root reads it. */
export function useChosenPalette(): Palette {
  const theme = useSettings((settings) => settings.theme);
  const system = useColorScheme();
  return (theme === 'system' ? system : theme) === 'dark' ? darkPalette : lightPalette;
}
