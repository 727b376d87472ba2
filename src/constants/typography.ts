export const FONT_FAMILIES = { medium: 'Figtree-Medium', bold: 'Figtree-Bold', black: 'Figtree-Black' };

/** How far the system's font size may enlarge text. The less its container can grow, the lower the limit. */
export const MAX_FONT_SCALES = { body: 2, control: 1.5, table: 1.4, compact: 1.3, fixedSize: 1.2, tabBar: 1.15 };

export const TEXT_VARIANTS = {
  headingLarge: { fontSize: 32, lineHeight: 38, letterSpacing: -0.5, fontFamily: FONT_FAMILIES.black },
  heading: { fontSize: 24, lineHeight: 29, letterSpacing: -0.3, fontFamily: FONT_FAMILIES.black },
  headingSmall: { fontSize: 20, lineHeight: 24, letterSpacing: -0.2, fontFamily: FONT_FAMILIES.black },
  bodyLarge: { fontSize: 18, lineHeight: 24, fontFamily: FONT_FAMILIES.medium },
  body: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.medium },
  bodySmall: { fontSize: 14, lineHeight: 19, fontFamily: FONT_FAMILIES.medium },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.medium },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
    fontFamily: FONT_FAMILIES.bold,
  },
} as const;
