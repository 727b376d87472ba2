import GlassWater from 'lucide-react-native/icons/glass-water';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { AMOUNT_LIMITS } from '@/domain/check-in/measures';
import { createThemedStyles } from '@/hooks/use-colors';

type Props = { glassCount: number; onPress: () => unknown };

export function WaterButton({ glassCount, onPress }: Props) {
  const styles = useStyles();
  const isAtLimit = glassCount >= AMOUNT_LIMITS.waterGlasses.max;
  return (
    <Touchable
      aria-label={`Add a glass of water, ${glassCount} so far`}
      disabled={isAtLimit}
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.pill}>
        <Icon icon={GlassWater} size={16} color="checkInAccent" />
        <Text variant="bodySmall" weight="bold" color="checkInAccent" isTabular>
          {glassCount}
        </Text>
        {!isAtLimit && <Icon icon={Plus} size={16} color="checkInAccent" />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { paddingVertical: 4 },
  pill: {
    minHeight: MIN_TOUCH_SIZE - 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.checkInAccent,
    backgroundColor: colors.checkInTint,
  },
}));
