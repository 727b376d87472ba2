import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-colors';
import { Touchable } from './touchable';

const THUMB_TRAVEL = 20;

type Props = { label: string; value: boolean; onChange: (value: boolean) => unknown };

export function Toggle({ label, value, onChange }: Props) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 140 }) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.enabledTrack]}>
        <Animated.View style={[styles.thumb, value && styles.enabledThumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    width: 52,
    padding: 4,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.borderMuted,
    backgroundColor: colors.surfaceMuted,
  },
  enabledTrack: { borderColor: colors.primaryBorder, backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.full, backgroundColor: colors.borderMuted },
  enabledThumb: { backgroundColor: colors.onPrimary },
}));
