import type { LucideIcon } from 'lucide-react-native';
import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { createThemedStyles, useColors } from '@/hooks/use-colors';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  outline: 'text',
  workout: 'background',
  destructive: 'mealAccent',
  plain: 'textSecondary',
} satisfies Record<string, ColorName>;

export type ButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Shows `icon` in a circle, with `label` for screen readers only. */
  isIconOnly?: boolean;
  isLoading?: boolean;
};

/** While a promise returned by `onPress` is pending, the button shows a spinner and ignores taps. */
export function Button(props: ButtonProps) {
  const { label, variant = 'primary', size = 'regular', icon, trailingIcon, isIconOnly, isLoading, ...rest } = props;
  const styles = useStyles();
  const colors = useColors();
  const [isPending, setIsPending] = useState(false);
  // State would miss a second tap that arrives before the next render.
  const isPendingRef = useRef(false);
  const isBusy = isLoading || isPending;
  const contentColor = CONTENT_COLORS[variant];

  function updatePending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function handlePress(): void {
    if (isLoading || isPendingRef.current) return;
    const result = rest.onPress();
    if (!(result instanceof Promise)) return;
    updatePending(true);
    void result.finally(() => updatePending(false));
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...rest}
      onPress={handlePress}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        isIconOnly && styles.iconOnly,
        rest.disabled && styles.disabled,
        rest.style,
      ]}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon icon={icon} size={isIconOnly ? 22 : 18} color={contentColor} />}
        {!isIconOnly && (
          <Text
            variant={size === 'small' ? 'bodySmall' : 'body'}
            weight="bold"
            color={contentColor}
            maxFontSizeMultiplier={MAX_FONT_SCALES.control}
            style={styles.label}
          >
            {label}
          </Text>
        )}
        {trailingIcon && <Icon icon={trailingIcon} size={18} color={contentColor} />}
      </View>
      {isBusy && <ActivityIndicator color={colors[contentColor]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { justifyContent: 'center', paddingVertical: 4, borderRadius: RADIUS.full },
  regular: {
    minHeight: CONTROL_HEIGHT,
    minWidth: CONTROL_HEIGHT,
    paddingHorizontal: 18,
    borderWidth: 2,
    borderBottomWidth: 3,
  },
  small: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderBottomWidth: 2,
  },
  primary: { backgroundColor: colors.primary, borderColor: colors.primaryBorder },
  outline: { backgroundColor: colors.surface, borderColor: colors.border },
  workout: { backgroundColor: colors.workoutAccent, borderColor: colors.border },
  destructive: { backgroundColor: colors.surface, borderColor: colors.mealAccent },
  plain: { borderColor: 'transparent' },
  iconOnly: { paddingHorizontal: 0 },
  disabled: { opacity: 0.45 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1, textAlign: 'center' },
  hidden: { opacity: 0 },
}));
