import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { Icon } from './icon';
import { Touchable, type TouchableProps } from './touchable';

type Props = Omit<TouchableProps, 'children'> & {
  icon: LucideIcon;
  label: string;
  iconSize?: number;
  color?: ColorName;
  fill?: ColorName;
};

/** A bare icon in a full touch target. `Button` with `isIconOnly` is the outlined or filled form. */
export function IconButton({ icon, label, iconSize = 24, color, fill, style, ...props }: Props) {
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, props.disabled && styles.disabled, style]}>
      <Icon icon={icon} size={iconSize} color={color} fill={fill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 },
});
