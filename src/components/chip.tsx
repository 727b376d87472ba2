import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/use-colors';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

type Props = Omit<TouchableProps, 'children' | 'role'> & {
  label: string;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  /** Shares the spare width of its row with its siblings, instead of having padding. */
  isStretched?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
};

/** The touch target is taller than the pill, so rows of chips need no vertical gap. */
export function Chip({
  label,
  role = 'button',
  isSelected = false,
  isStretched,
  icon,
  trailingIcon,
  style,
  ...props
}: Props) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      {...props}
      style={[styles.target, isStretched && styles.stretchedTarget, props.disabled && styles.disabled, style]}
    >
      <View style={[styles.pill, isStretched && styles.stretchedPill, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text
          variant="bodySmall"
          weight="bold"
          color={color}
          maxFontSizeMultiplier={isStretched ? MAX_FONT_SCALES.fixedSize : MAX_FONT_SCALES.body}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minWidth: MIN_TOUCH_SIZE, maxWidth: '100%', paddingVertical: 4 },
  disabled: { opacity: 0.45 },
  pill: {
    minHeight: MIN_TOUCH_SIZE - 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 12,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderBottomWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  stretchedTarget: { flexGrow: 1, paddingHorizontal: 2 },
  stretchedPill: { paddingHorizontal: 0 },
  selected: { borderColor: colors.primaryBorder, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
