import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { mapValues } from 'remeda';
import type { ColorName } from '@/constants/colors';
import { FONT_FAMILIES, MAX_FONT_SCALES, TEXT_VARIANTS } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/use-colors';

type Props = TextProps & {
  variant?: keyof typeof TEXT_VARIANTS;
  weight?: keyof typeof FONT_FAMILIES;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives every digit the same width, for quantities and timers. */
  isTabular?: boolean;
};

export function Text({ variant = 'body', weight, color = 'text', align, isTabular, style, ...props }: Props) {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES.body}
      {...props}
      style={[
        variantStyles[variant],
        colorStyles[color],
        weight && weightStyles[weight],
        align && styles[align],
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(TEXT_VARIANTS);
const weightStyles = StyleSheet.create(mapValues(FONT_FAMILIES, (fontFamily) => ({ fontFamily })));
const useColorStyles = createThemedStyles((colors) => mapValues(colors, (color) => ({ color })));
const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});
