import { useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Button } from '@/components/button';
import { CountdownRing } from '@/components/countdown-ring';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { formatClockDuration } from '@/domain/training/measure-format';
import { calculateRemainingSec, extendRestTimer, REST_STEP_SEC, type RestTimer } from '@/domain/training/rest-timer';
import { useSecondClock } from '@/hooks/use-clock';
import { createThemedStyles } from '@/hooks/use-colors';
import { useWrite } from '@/hooks/use-write';
import { updateRunningTimer } from './stored-rest-timer';

const MIN_LARGE_BAR_WINDOW_WIDTH = 360;

type Props = {
  timer: RestTimer;
  size: 'regular' | 'small';
  /** Tells screen readers what a tap on the countdown does. */
  actionLabel: string;
  onPress: () => void;
};

/** Renders nothing once the rest has ended. */
export function RestTimerBar({ timer, size, actionLabel, onPress }: Props) {
  const styles = useStyles();
  const write = useWrite();
  const { width } = useWindowDimensions();
  const remainingSec = useSecondClock((now) => calculateRemainingSec(timer, now.getTime()));
  if (remainingSec === 0) return null;

  const isLarge = size === 'regular' && width >= MIN_LARGE_BAR_WINDOW_WIDTH;
  const remainingText = formatClockDuration(remainingSec);
  return (
    <Animated.View role="timer" entering={FadeIn.duration(150)} style={[styles.bar, isLarge && styles.largeBar]}>
      <Touchable aria-label={`Rest ${remainingText}. ${actionLabel}`} onPress={onPress} style={styles.countdown}>
        <CountdownRing
          fraction={remainingSec / calculateRemainingSec(timer, timer.startedAt)}
          size={isLarge ? 52 : 40}
          strokeWidth={isLarge ? 7 : 5}
          color="primary"
          trackColor="onTabBar"
        />
        <View>
          <Text variant="overline" color="onTabBar" maxFontSizeMultiplier={MAX_FONT_SCALES.fixedSize}>
            Rest
          </Text>
          <Text
            variant={isLarge ? 'headingLarge' : 'headingSmall'}
            color="onTabBar"
            isTabular
            maxFontSizeMultiplier={MAX_FONT_SCALES.fixedSize}
          >
            {remainingText}
          </Text>
        </View>
      </Touchable>
      <Touchable
        onPress={() => write((writer) => updateRunningTimer(writer, extendRestTimer))}
        style={styles.extendButton}
      >
        <Text variant="bodySmall" weight="bold" color="onTabBar" maxFontSizeMultiplier={MAX_FONT_SCALES.fixedSize}>
          +{REST_STEP_SEC} s
        </Text>
      </Touchable>
      <Button
        label="Skip"
        aria-label="Skip rest"
        size="small"
        onPress={() => write((writer) => updateRunningTimer(writer, () => null))}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 8,
    paddingVertical: 5,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tabBar,
  },
  largeBar: { paddingHorizontal: 16, paddingVertical: 12 },
  countdown: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 12 },
  extendButton: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderBottomWidth: 2,
    borderColor: colors.onTabBar,
  },
}));
