export const GUTTER = 20;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const TAB_BAR_HEIGHT = 66;
export const RADIUS = { input: 8, card: 12, sheet: 28, full: 999 };
