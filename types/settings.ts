export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export const REFRESH_CHOICES = [0, 30, 60, 300] as const;

export interface Settings {
  theme: (typeof THEME_CHOICES)[number];
  haptics: boolean;
  refreshSeconds: (typeof REFRESH_CHOICES)[number];
  appLock: boolean;
}
