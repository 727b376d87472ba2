import { Text as NativeText, type TextProps } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';

type Props = TextProps & {
  variant?: keyof typeof TEXT_VARIANTS;
  weight?: keyof typeof FONT_FAMILIES;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives every digit the same width, for quantities and timers. */
  isTabular?: boolean;
};

export function Text({ variant = 'body', weight, color = 'text', align, isTabular, style, ...props }: Props) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
