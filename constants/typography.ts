export const font = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  // The cut without ligatures, which would draw the "//" and "--" of policies and keys as other signs.
  mono: 'JetBrainsMonoNL_400Regular',
} as const;

export const FONT_FILES = {
  [font.regular]: require('@/assets/fonts/Inter_400Regular.ttf'),
  [font.medium]: require('@/assets/fonts/Inter_500Medium.ttf'),
  [font.semibold]: require('@/assets/fonts/Inter_600SemiBold.ttf'),
  [font.bold]: require('@/assets/fonts/Inter_700Bold.ttf'),
  [font.mono]: require('@/assets/fonts/JetBrainsMonoNL_400Regular.ttf'),
};

export const typeScale = {
  title: { fontFamily: font.bold, fontSize: 24, lineHeight: 30 },
  figure: { fontFamily: font.bold, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: font.bold, fontSize: 18, lineHeight: 24 },
  name: { fontFamily: font.semibold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: font.medium, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: font.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: font.regular, fontSize: 12.5, lineHeight: 17 },
  pill: { fontFamily: font.semibold, fontSize: 12, lineHeight: 16 },
  section: {
    fontFamily: font.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
  mono: { fontFamily: font.mono, fontSize: 13, lineHeight: 19 },
} as const;
