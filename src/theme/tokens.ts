/** All lengths are in points. */
export const SPACING = { xs: 4, sm: 8, md: 14, lg: 20, xl: 28, xxl: 40, card: 16, screen: 18 } as const;

export const RADII = { sheet: 28, card: 22, tile: 14, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const PRIMARY_BUTTON_HEIGHT = 52;

export const FADE_DURATION_MS = 260;
export const PULSE_DURATION_MS = 1800;
