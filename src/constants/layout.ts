export const GUTTER = 20;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const TAB_BAR_HEIGHT = 66;
/** The height of a pinned footer with one button, and a gap above it. */
export const FOOTER_CLEARANCE = CONTROL_HEIGHT + 36;
export const RADIUS = { input: 8, card: 12, sheet: 28, full: 999 };
