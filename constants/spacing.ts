export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { button: 12, card: 16, sheet: 24, pill: 999 } as const;
export const GUTTER = SPACING.lg;
export const BUTTON_HEIGHT = 52;
export const MIN_TARGET_SIZE = 44;
/** Wider than any phone held upright. */
export const MAX_CONTENT_WIDTH = 480;
