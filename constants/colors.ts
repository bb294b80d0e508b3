export type Tone = 'accent' | 'good' | 'danger' | 'warning' | 'tag' | 'quiet';

export type TextTone = Tone | 'strong' | 'faint' | 'onAccent';

export interface Palette extends Record<Tone, string> {
  isDark: boolean;
  page: string;
  pageFade: string;
  card: string;
  /** Fields, the tab bar and sheets. */
  field: string;
  hairline: string;
  scrim: string;
  /** Laid over what is pressed. */
  ripple: string;
  strong: string;
  faint: string;
  accentFade: string;
  onAccent: string;
  /** The background that goes with each tone. The tone's own text keeps 4.5:1 on it. */
  wash: Record<Tone, string>;
}

export const darkPalette: Palette = {
  isDark: true,
  page: '#060914',
  pageFade: '#0A1025',
  card: '#0D1421',
  field: '#0A0F1C',
  hairline: '#1A2540',
  scrim: '#000000B3',
  ripple: '#FFFFFF24',
  strong: '#FFFFFF',
  quiet: '#8B9CC8',
  faint: '#7686AD',
  accent: '#00D4FF',
  accentFade: '#0080FF',
  onAccent: '#000000',
  good: '#00E5A0',
  danger: '#FF4560',
  warning: '#F59E0B',
  tag: '#A78BFA',
  wash: {
    accent: '#0B2B3B',
    good: '#0B2D30',
    danger: '#2A1A29',
    warning: '#29241E',
    tag: '#20223B',
    quiet: '#1C2435',
  },
};

export const lightPalette: Palette = {
  isDark: false,
  page: '#F3F6FB',
  pageFade: '#F3F6FB',
  card: '#FFFFFF',
  field: '#FFFFFF',
  hairline: '#DCE3F0',
  scrim: '#0B122080',
  ripple: '#0B12201F',
  strong: '#0B1220',
  quiet: '#44527A',
  faint: '#5A6788',
  accent: '#00708F',
  accentFade: '#00708F',
  onAccent: '#FFFFFF',
  good: '#00794F',
  danger: '#C81E3A',
  warning: '#9A5B00',
  tag: '#6D3FE0',
  wash: {
    accent: '#E2F3F8',
    good: '#E2F5EC',
    danger: '#FDECEF',
    warning: '#FFF3DE',
    tag: '#F0EBFD',
    quiet: '#ECF0F7',
  },
};
