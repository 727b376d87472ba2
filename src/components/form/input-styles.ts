import { RADIUS } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/use-colors';

export const useInputStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderBottomWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  text: { fontFamily: FONT_FAMILIES.medium, fontSize: 16, color: colors.text },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.primaryBorder,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.primaryBorder,
  },
  invalid: { borderColor: colors.mealAccent, backgroundColor: colors.mealTint },
}));
