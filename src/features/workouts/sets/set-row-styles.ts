import type { ColorName } from '@/constants/colors';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import type { RowState } from '@/domain/training/set-rows';
import { createThemedStyles } from '@/hooks/use-colors';

export const CHECK_ICON_COLORS: Record<RowState, ColorName> = {
  saved: 'background',
  active: 'onPrimary',
  upcoming: 'textSecondary',
};

export const useSetRowStyles = createThemedStyles((colors) => ({
  row: { gap: 4, paddingVertical: 5 },
  savedRow: { backgroundColor: colors.workoutTint },
  target: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  lastTimeLine: { paddingLeft: MIN_TOUCH_SIZE },
  errors: { gap: 2, paddingHorizontal: 14 },

  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: 4,
    textAlign: 'center',
    fontFamily: FONT_FAMILIES.bold,
    fontVariant: ['tabular-nums'],
  },
  savedInput: { borderColor: 'transparent', backgroundColor: 'transparent' },
  activeInput: { backgroundColor: colors.background },
  upcomingInput: {
    borderBottomWidth: 1,
    borderColor: colors.borderMuted,
    backgroundColor: colors.background,
    fontFamily: FONT_FAMILIES.medium,
    color: colors.textSecondary,
  },

  check: { borderRadius: 14, borderWidth: 1 },
  savedCheck: { borderColor: colors.workoutAccent, backgroundColor: colors.workoutAccent },
  activeCheck: { borderBottomWidth: 2, borderColor: colors.primaryBorder, backgroundColor: colors.primary },
  upcomingCheck: { borderColor: colors.borderMuted },
}));
