export const space = { xs: 4, sm: 8, md: 12, gap: 14, lg: 16, edge: 20 } as const;

export const radius = { tile: 10, field: 14, card: 16, sheet: 20, round: 999 } as const;

export const TOUCH_SIZE = 44;
export const TILE_SIZE = 36;
export const TAB_BAR_HEIGHT = 64;
export const PRESSED = { opacity: 0.6 } as const;
export const DISABLED = { opacity: 0.45 } as const;

/** A tap this near the last one, and this soon after it, is the second half of a double tap. */
export const DOUBLE_TAP = { reach: 32, ms: 550 } as const;
/** A tap that comes sooner after a control appears or changes was meant for what was there before. */
export const STEADY_AFTER_MS = 300;
